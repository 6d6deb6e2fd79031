import { CUSTOMER_NAMES_MAX, searchText } from '@topup/contract';
import type { CustomerName } from '@topup/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { findSale } from '../history/sales';
import { Refusal } from '../util/errors';

function namesOf(db: Database, userId: string) {
  return db.selectFrom('customerNames').where('userId', '=', userId);
}

export function listCustomerNames(
  db: Database,
  userId: string
): Promise<CustomerName[]> {
  return namesOf(db, userId)
    .select(['destination', 'name'])
    .orderBy('name')
    .execute();
}

/** Names the sale's destination, and so every other sale to it. An empty name removes it. */
export async function nameCustomer(
  db: Database,
  sale: { userId: string; id: string },
  name: string
): Promise<CustomerName> {
  const [{ userId, destination }] = await findSale(db, sale);
  if (name === '') {
    await db
      .deleteFrom('customerNames')
      .where((eb) => eb.and({ userId, destination }))
      .execute();
    return { destination, name };
  }
  const { others } = await namesOf(db, userId)
    .where('destination', '<>', destination)
    .select(({ fn }) => fn.countAll<number>().as('others'))
    .executeTakeFirstOrThrow();
  if (others >= CUSTOMER_NAMES_MAX) throw new Refusal('too_many_names');
  const naming = { name, searchText: searchText(name, null) };
  await db
    .insertInto('customerNames')
    .values({ userId, destination, ...naming })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'destination']).doUpdateSet(naming)
    )
    .execute();
  return { destination, name };
}

/** To select from sales. */
export const CUSTOMER_NAME = sql<string | null>`(
  select name from customer_names c
  where c.user_id = sales.user_id and c.destination = sales.destination
)`.as('customerName');
