import { ALL_PRODUCTS } from '@topup/contract';
import type { SellingRule } from '@topup/contract';
import type { Database } from '../db/database';
import { notFound } from '../util/errors';

export async function listSellingRules(
  db: Database,
  userId: string
): Promise<SellingRule[]> {
  const rows = await db
    .selectFrom('sellingRules')
    .select(['scope', 'rule'])
    .where('userId', '=', userId)
    .orderBy('scope')
    .execute();
  return rows.map(({ scope, rule }) => ({ scope, ...rule }));
}

export async function saveSellingRule(
  db: Database,
  userId: string,
  { scope, ...rule }: SellingRule
): Promise<SellingRule> {
  if (scope !== ALL_PRODUCTS) {
    await db
      .selectFrom('categories')
      .select('code')
      .where('code', '=', scope)
      .executeTakeFirstOrThrow(notFound);
  }
  await db
    .insertInto('sellingRules')
    .values({ userId, scope, rule })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'scope']).doUpdateSet({ rule })
    )
    .execute();
  return { scope, ...rule };
}

export async function removeSellingRule(
  db: Database,
  userId: string,
  scope: string
): Promise<void> {
  await db
    .deleteFrom('sellingRules')
    .where((eb) => eb.and({ userId, scope }))
    .execute();
}
