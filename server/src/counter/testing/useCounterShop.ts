import type { OrderRequest, Transaction } from '@topup/contract';
import { beforeEach } from 'vitest';
import { PIN, withKey } from '../../../../sandbox/src/testing/client';
import type { Customer } from '../../../../sandbox/src/testing/client';
import { useSandbox } from '../../../../sandbox/src/testing/useSandbox';

/** A supplier that waits to be told each result. Each test starts a new day and a shop with Rp1,000,000. */
export function useCounterShop() {
  const sandbox = useSandbox();
  const shop = {} as Customer;
  beforeEach(async () => {
    await sandbox.setSupplier('hold');
    await sandbox.advanceToMidnight(8 * 3600);
    Object.assign(shop, await sandbox.signUp({ balance: 1_000_000 }));
  });
  return {
    sandbox,
    shop,
    async sell(
      fields?: Partial<OrderRequest>,
      status: 'success' | 'failed' = 'success'
    ) {
      const { id } = await shop.buy(fields);
      await sandbox.sendResult(id, status);
      return shop.transaction(id);
    },
    activate: (destinations: string[], more: object = {}) =>
      shop.send(
        'POST',
        '/orders/batch',
        { productCode: 'TSELVOUCHER', destinations, pin: PIN, ...more },
        withKey()
      ),
    async inquiryFor(customerId: string) {
      const productCode = 'PLNBILL';
      const { id } = await shop.call('POST', '/inquiries', {
        billerCode: productCode,
        customerId,
      });
      return { productCode, destination: customerId, inquiryId: id };
    },
    list: async (filters: Record<string, string>): Promise<Transaction[]> =>
      (await shop.call('GET', `/transactions?${new URLSearchParams(filters)}`))
        .items,
  };
}
