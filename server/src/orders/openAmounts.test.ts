import { expect, test } from 'vitest';
import { randomPhone } from '../../../sandbox/src/testing/client';
import { useShop } from '../fulfilment/testing/useShop';

const { sandbox, user, sent, callsFor } = await useShop();
const DANA = { productCode: 'DANABEBAS' };

test('an open amount costs itself and the fee, and is sent and checked as the quantity', async () => {
  const sale = await sent({ ...DANA, amount: 37_501, expectedPrice: 38_501 });
  expect(sale).toMatchObject({
    amount: 37_501,
    price: 38_501,
    productName: 'DANA Bebas Nominal 37.501',
  });
  expect(await user.balance()).toBe(100_000 - 38_501);
  await sandbox.advance(61);
  expect(callsFor(sale)).toMatchObject([
    { qty: '37501' },
    { qty: '37501', check: '1' },
  ]);
});

test.each([
  [DANA],
  [{ ...DANA, amount: 9999 }],
  [{ ...DANA, amount: 2_000_001 }],
  [{ ...DANA, amount: -20_000 }],
  [{ productCode: 'DANA20', amount: 20_000 }],
])('%j is refused with no debit', async (fields) => {
  expect([(await user.order(fields)).code, await user.balance()]).toEqual([
    'amount_invalid',
    100_000,
  ]);
});

test('another amount is another purchase, to the key and to the guard against repeats', async () => {
  const order = { ...DANA, destination: randomPhone(), amount: 10_000 };
  const key = crypto.randomUUID();
  const codeOf = async (...request) => (await user.order(...request)).code;
  expect(await codeOf(order, key)).toBe('ok');
  expect(await codeOf({ ...order, amount: 11_000 }, key)).toBe('key_reused');
  expect(await codeOf(order)).toBe('duplicate_order');
  expect(await codeOf({ ...order, amount: 11_000 })).toBe('ok');
});

test('a saved price is the shop’s fee on top', async () => {
  expect(
    await user.call('PUT', '/selling-prices/DANABEBAS', { sellPrice: 2000 })
  ).toMatchObject({ isFee: true });
  expect((await user.buy({ ...DANA, amount: 15_000 })).sellPrice).toBe(18_000);
});

test('a wallet’s owner is told only for the wallets that have a look-up', async () => {
  await sandbox.context.db
    .deleteFrom('lookups')
    .where('operator', 'not in', ['DANA', 'OVO'])
    .execute();
  const { categories } = await user.call('GET', '/catalogue');
  expect(
    categories
      .filter(({ hasNameLookup }) => hasNameLookup)
      .map((it) => [it.code, it.lookupOperators])
  ).toEqual([
    ['electricity_token', null],
    ['e_wallet', ['DANA', 'OVO']],
  ]);
  const lookUp = (operator) =>
    user.send('POST', '/lookups', {
      categoryCode: 'e_wallet',
      operator,
      destination: randomPhone(),
    });
  expect((await lookUp('DANA')).body.customerName).toMatch(/^\w+ CONTOH$/);
  expect((await lookUp('GoPay')).code).toBe('not_found');
});
