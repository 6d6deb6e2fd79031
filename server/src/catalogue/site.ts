import type { SellerSite } from '@topup/contract';
import type { Database } from '../db/database';

export async function readSite(db: Database): Promise<SellerSite> {
  const { content } = await db
    .selectFrom('site')
    .select('content')
    .executeTakeFirstOrThrow();
  return content;
}

export async function saveSite(db: Database, content: SellerSite) {
  await db.updateTable('site').set({ content }).execute();
}
