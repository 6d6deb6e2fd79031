import { beforeAll, expect, test } from 'vitest';
import { randomPhone } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { suggestLinks } from '../catalogue/suggestLinks';
import { signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();
let office, otherId;

const OTHERS = [
  ['S10', 'credit', 'Telkomsel', 'TSEL REGULER 10rb', 10_150],
  ['S5', 'credit', 'Telkomsel', 'Telkomsel 5', 5200],
  ['S20', 'credit', 'Telkomsel', 'Telkomsel 20.000', 31_000],
  ['S11', 'credit', 'Telkomsel', 'Telkomsel 11.000', 10_900],
  ['D20', 'e_wallet', 'DANA', 'H2H Saldo Dana 20.000', 20_100],
  ['BPLN', 'bills', 'PLN', 'Bayar Tagihan PLN', -1500],
];

beforeAll(async () => {
  const { db } = sandbox.context;
  office = await signInToOffice(sandbox.url);
  ({ id: otherId } = await db
    .insertInto('suppliers')
    .values({ name: 'other' })
    .returning('id')
    .executeTakeFirst());
  for (const [code, categoryCode, operator, name, cost] of OTHERS) {
    await db
      .insertInto('products')
      .values({
        code,
        categoryCode,
        operator,
        name,
        basePrice: Math.max(cost, 0),
      })
      .execute();
    const inquiryCode = cost < 0 ? code : null;
    await db
      .insertInto('offers')
      .values({
        productCode: code,
        supplierId: otherId,
        supplierCode: code,
        cost,
        inquiryCode,
      })
      .execute();
  }
});

const suggested = async () =>
  Object.fromEntries(
    (await suggestLinks(sandbox.context.db)).map(({ offer, beside }) => [
      offer.productCode,
      beside.productCode,
    ])
  );
const shown = async (code) =>
  (
    await sandbox.context.db
      .selectFrom('products')
      .select('active')
      .where('code', '=', code)
      .executeTakeFirst()
  ).active;
const linkByHand = (from, to) =>
  office.act(`/offers?q=${from}`, 'offers changed', {
    change: 'link',
    to,
    [`ticked:${from} ${otherId}`]: 'on',
  });

test('suggests the products whose kind, figures and cost agree', async () => {
  expect(await suggested()).toEqual({
    S10: 'TSEL10',
    S5: 'TSEL5',
    D20: 'DANA20',
    BPLN: 'PLNBILL',
  });
});

test('a ticked suggestion is linked, and can be linked back', async () => {
  await office.act('/offers/suggestions', 'offers linked', {
    [`ticked:S10 ${otherId} TSEL10`]: 'on',
  });
  expect((await office.open('/offers?q=TSEL10')).text).toMatch(
    /TSEL10 Telkomsel 10.000 other S10 Rp10,150/
  );
  expect([await shown('S10'), (await suggested()).S10]).toEqual([
    false,
    undefined,
  ]);

  await linkByHand('TSEL10', 's10');
  expect([
    await shown('S10'),
    await shown('TSEL10'),
    (await suggested()).S10,
  ]).toEqual([true, true, 'TSEL10']);
});

test('a price that follows its mark-up moves up while the cheaper offer is paused', async () => {
  const { db } = sandbox.context;
  const priceOf = async () =>
    (
      await db
        .selectFrom('products')
        .select('basePrice')
        .where('code', '=', 'TSEL5')
        .executeTakeFirst()
    ).basePrice;
  const change = (what) =>
    office.act('/offers?q=TSEL5', 'offers changed', {
      change: what,
      [`ticked:TSEL5 ${otherId}`]: 'on',
    });
  const ownMarkup = { basisPoints: 0, amount: 50, roundUpTo: 1 };
  await db
    .updateTable('suppliers')
    .set({ position: 2 })
    .where('id', '=', otherId)
    .execute();
  await db
    .updateTable('products')
    .set({ followsMarkup: true, ownMarkup })
    .where('code', '=', 'TSEL5')
    .execute();
  await db
    .updateTable('offers')
    .set({ cost: 5400 })
    .where('productCode', '=', 'TSEL5')
    .execute();

  await linkByHand('S5', 'TSEL5');
  expect(await priceOf()).toBe(5250);
  await change('pause');
  expect(await priceOf()).toBe(5450);
  await change('resume');
  expect(await priceOf()).toBe(5250);
});

test.each([
  ['S10', 'NOSUCH', 'There is no product NOSUCH'],
  ['S10', 'S11', 'S11 already has an offer from other'],
  ['S10', 'DANA10', 'differ in category'],
  ['D20', 'DANABEBAS', 'differ in category'],
])('linking %s to %s is refused', async (from, to, cause) => {
  const { status, text } = await linkByHand(from, to);
  expect([status, text]).toEqual([422, expect.stringContaining(cause)]);
});

test('staff give a wallet a name look-up, and take it away', async () => {
  const user = await sandbox.signUp();
  const save = (operator, code) =>
    office.act(
      `/suppliers/${sandbox.context.suppliers[0].id}`,
      'look-up saved',
      { category: 'e_wallet', operator, code }
    );
  const lookUp = async () =>
    (
      await user.send('POST', '/lookups', {
        categoryCode: 'e_wallet',
        operator: 'GoPay',
        destination: randomPhone(),
      })
    ).code;
  await save('gopay', '');
  expect(await lookUp()).toBe('not_found');
  expect((await save('Gojek', 'CEKGOPAY')).text).toContain(
    'It has: DANA, GoPay'
  );
  await save(' GOPAY ', 'CEKGOPAY');
  expect(await lookUp()).toBe('ok');
});
