import { describe, expect, test } from 'vitest';
import { useCounterShop } from './testing/useCounterShop';

const { sandbox, shop, sell, activate, inquiryFor, list } = useCounterShop();
const setRule = (scope, body) =>
  shop.send('PUT', `/selling-rules/${scope}`, body);
const nextPrice = async (fields) => (await shop.buy(fields)).sellPrice;

describe('selling rules', () => {
  test('give way to the category’s, then to a saved price, and leave earlier sales', async () => {
    const earlier = await sell();
    await setRule('all', { amount: 1200, roundTo: 500 });
    expect(await nextPrice()).toBe(26_500);
    await setRule('data', { percent: 10 });
    expect(await nextPrice()).toBe(27_500);
    expect(
      await nextPrice({ productCode: 'PLN20', destination: '14000007351' })
    ).toBe(22_000);
    await shop.call('PUT', '/selling-prices/TSELDATA25', { sellPrice: 26_000 });
    expect(await nextPrice()).toBe(26_000);

    await shop.call('DELETE', '/selling-prices/TSELDATA25');
    await shop.call('DELETE', '/selling-rules/data');
    expect(await nextPrice()).toBe(26_500);
    expect((await shop.call('GET', '/selling-rules')).items).toEqual([
      { scope: 'all', amount: 1200, percent: 0, roundTo: 500 },
    ]);
    expect((await shop.transaction(earlier.id)).sellPrice).toBe(25_000);
    expect(await shop.balance()).toBe(1_000_000 - 5 * 25_000 - 20_500);
    const other = await sandbox.signUp({ balance: 25_000 });
    expect((await other.buy()).sellPrice).toBe(25_000);
  });

  test('add to a bill without rounding it', async () => {
    await setRule('all', { amount: 2001, roundTo: 1000 });
    const bill = await shop.buy(await inquiryFor('530000011111'));
    expect(bill.sellPrice).toBe(bill.price + 2001);
  });

  test('name the field that is wrong', async () => {
    for (const body of [
      { amount: -1 },
      { amount: 1.5 },
      { percent: 101 },
      { percent: 2.555 },
      { roundTo: -5 },
      { fee: 1 },
    ]) {
      expect((await setRule('all', body)).body.error.field).toBe(
        Object.keys(body)[0]
      );
    }
    expect((await setRule('no_such', {})).code).toBe('not_found');
    expect(
      (await setRule('all', { percent: 1.15, roundTo: 0 })).body
    ).toMatchObject({ percent: 1.15, roundTo: 1 });
  });
});

test('the catalogue is searched by every word, in any spelling of a figure', async () => {
  const found = async (q) =>
    (
      await shop.call('GET', `/products?${new URLSearchParams({ q })}`)
    ).products.map(({ code }) => code);
  for (const q of ['pln 20.000', '20,000 PLN', ' Pln  20000'])
    expect(await found(q)).toContain('PLN20');
  expect(await found('tseldata25')).toEqual(['TSELDATA25']);
  expect(await found('tsel_ata%')).toEqual([]);
  expect(await found('a')).toHaveLength(50);
});

describe('a batch', () => {
  let next = 520_000_000_000;
  /** Its serials are a success, pending and refunded. */
  async function mixedBatch() {
    const serials = [1, 2, 3].map(() => String((next += 100)));
    const { transactions } = (await activate(serials)).body;
    await sandbox.sendResult(transactions[0].id, 'success');
    await sandbox.sendResult(transactions[2].id, 'failed');
    return { serials, transactions, batchId: transactions[0].batchId };
  }

  test('gives its price to pending and retried serials', async () => {
    const { serials, transactions, batchId } = await mixedBatch();
    await shop.call('PATCH', `/batches/${batchId}`, { sellPrice: 15_000 });
    await sandbox.sendResult(transactions[1].id, 'success');
    await setRule('all', { amount: 1 });
    await activate([serials[2]], { retryOf: batchId });

    expect(
      (await shop.call('GET', `/batches/${batchId}`)).transactions
    ).toMatchObject(
      ['success', 'success', 'refunded', 'pending'].map((status) => ({
        status,
        sellPrice: 15_000,
      }))
    );
  });

  test('takes back only its own refunded serials, each once', async () => {
    const { serials, batchId } = await mixedBatch();
    const retry = (some) => activate(some, { retryOf: batchId });
    const before = await shop.balance();
    expect((await retry([serials[2], '529999999999'])).body.error.field).toBe(
      'retryOf'
    );
    expect(await shop.balance()).toBe(before);
    expect((await retry([serials[2]])).code).toBe('ok');
    expect((await retry([serials[2]])).code).toBe('serial_used');
  });

  test('is one row in a grouped list, under any filter and across pages', async () => {
    const older = await sell();
    const { serials, transactions, batchId } = await mixedBatch();
    const newer = await sell();
    await activate([serials[2]], { retryOf: batchId });
    const figures = {
      batch: { success: 1, pending: 2, refunded: 0 },
      batchSales: 3 * transactions[0].price,
    };

    const rows = [
      { id: newer.id, batch: null },
      { batchId, ...figures },
      { id: older.id },
    ];
    expect(await list({ batches: 'grouped' })).toMatchObject(rows);
    expect(await list({ batches: 'grouped', status: 'pending' })).toMatchObject(
      [rows[1]]
    );
    const { nextCursor } = await shop.call(
      'GET',
      '/transactions?batches=grouped&limit=2'
    );
    expect(
      await list({ batches: 'grouped', cursor: nextCursor })
    ).toMatchObject([rows[2]]);
    expect((await shop.call('GET', '/overview')).recent).toMatchObject([
      {},
      figures,
      {},
    ]);
    expect(await list({})).toHaveLength(6);
    expect(await list({ batches: 'grouped', q: serials[1] })).toMatchObject([
      { id: transactions[1].id },
    ]);
  });
});
