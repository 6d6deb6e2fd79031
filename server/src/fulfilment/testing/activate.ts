import type { Transaction } from '@topup/contract';
import { PIN, withKey } from '../../../../sandbox/src/testing/client';
import type { Customer } from '../../../../sandbox/src/testing/client';

let serialsUsed = 100_000_000_000;

export async function activate(
  shop: Customer,
  count: number
): Promise<Transaction[]> {
  const destinations = Array.from({ length: count }, () =>
    String((serialsUsed += 1))
  );
  const batch = { productCode: 'TSELVOUCHER', destinations, pin: PIN };
  return (await shop.call('POST', '/orders/batch', batch, withKey()))
    .transactions;
}
