import { parseRupiah } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { Context } from '../context';

export function readBalance(body: string): Rupiah | null {
  const figure =
    /\b(?:saldo|sal|stok|balance)\b[^\d-]{0,20}(\d(?:[\d.,]*\d)?)/i;
  return parseRupiah(figure.exec(body)?.[1] ?? '');
}

/** A finding that began earlier never overwrites a later one. */
export async function recordSupplierState(
  { db }: Context,
  state: { isDown: boolean; balance?: Rupiah | null; checkedAt: Date }
): Promise<void> {
  await db
    .updateTable('supplierState')
    .set(state)
    .where((eb) =>
      eb.or([
        eb('checkedAt', 'is', null),
        eb('checkedAt', '<=', state.checkedAt),
      ])
    )
    .execute();
}

/** While the supplier is known to be down, orders are refused before any debit. */
export async function checkSupplierHealth(context: Context): Promise<void> {
  const checkedAt = context.now();
  const exchange = await context.supplier.balance();
  await recordSupplierState(
    context,
    exchange.kind === 'answered'
      ? { isDown: false, balance: readBalance(exchange.body), checkedAt }
      : { isDown: true, checkedAt }
  );
}
