import { DAY_MS } from '@topup/contract';
import type { Database, DbAndClock } from '../../db/database';
import type { ListChoices } from '../../db/tables';

const UPLOADS_KEPT = 20;

export async function keepUpload(
  { db, now }: DbAndClock,
  file: Buffer,
  choices: ListChoices
): Promise<string> {
  const newest = db
    .selectFrom('uploadedLists')
    .select('id')
    .orderBy('createdAt', 'desc')
    .limit(UPLOADS_KEPT - 1);
  await db
    .deleteFrom('uploadedLists')
    .where((eb) =>
      eb('createdAt', '<', new Date(now().getTime() - DAY_MS)).or(
        'id',
        'not in',
        newest
      )
    )
    .execute();
  const { id } = await db
    .insertInto('uploadedLists')
    .values({ file, choices, createdAt: now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findUpload(db: Database, id: string) {
  return db
    .selectFrom('uploadedLists')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}
