import type { Database, DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import type { Report } from '../suppliers/port';

/** A supplier that can be asked, and its code for the question. */
export type Route = Pick<
  Row<'supplierQuestions'>,
  'supplierId' | 'supplierCode'
>;

export function findUnanswered(db: Database, reference: number) {
  return db
    .selectFrom('supplierQuestions')
    .select([
      'reference',
      'supplierId',
      'supplierCode',
      'destination',
      'expects',
    ])
    .where('reference', '=', reference)
    .where('answer', 'is', null)
    .executeTakeFirst();
}

export async function turnTo(
  db: Database,
  reference: number,
  { supplierId, supplierCode }: Route
): Promise<void> {
  await db
    .updateTable('supplierQuestions')
    .set({ supplierId, supplierCode })
    .where('reference', '=', reference)
    .where('answer', 'is', null)
    .execute();
}

export async function recordAnswer(
  { db, now }: DbAndClock,
  reference: number,
  supplierId: number,
  answer: Report
): Promise<void> {
  // A duplicate notice repeats what an earlier question cost.
  if (answer.cost && answer.evidence === 'status') {
    await db
      .insertInto('questionFees')
      .values({ reference, cost: answer.cost, createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await db
    .updateTable('supplierQuestions')
    .set({ answer })
    .where('reference', '=', reference)
    .where('supplierId', '=', supplierId)
    .where('answer', 'is', null)
    .execute();
}
