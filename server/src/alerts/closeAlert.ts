import type { Trx } from '../db/database';
import { StaffProblem } from '../util/errors';

/** Closing a contradiction rejects it. */
export async function closeAlert(trx: Trx, id: number, now: Date) {
  const { kind, saleId } = await trx
    .updateTable('alerts')
    .set({ resolvedAt: now })
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .returning(['kind', 'saleId'])
    .executeTakeFirstOrThrow(alreadyClosed);
  const sale = await trx
    .selectFrom('sales')
    .select(['userId', 'reference'])
    .where('id', '=', saleId)
    .executeTakeFirst();
  return { kind, sale };
}

export function alreadyClosed(): StaffProblem {
  return new StaffProblem({
    en: 'That alert has already been closed.',
    id: 'Peringatan itu sudah ditutup.',
  });
}
