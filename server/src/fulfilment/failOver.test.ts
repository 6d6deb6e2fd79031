import { DAY_MS } from '@topup/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { eventually, randomPhone } from '../../../sandbox/src/testing/client';
import { sendCallback } from '../../../sandbox/src/testing/supplierLink';
import { readBooks } from '../books/readBooks';
import { signInToOffice } from '../office/testing/staffClient';
import { later } from '../util/time';
import { useMarket } from './testing/useMarket';
import { openAlertKinds } from './testing/useShop';

const { sandbox, user, suppliers, sent, finish, stateOf, purchasesFor } =
  await useMarket('h2h', 'json', 'irs');
const [first, second, third] = suppliers;
const PRICE = 25_000;

const db = () => sandbox.context.db;
const soldOut = (...some) =>
  Promise.all(some.map((it) => it.set({ supplierMode: 'sold_out' })));
const attemptsOf = ({ id }) =>
  db()
    .selectFrom('attempts')
    .selectAll()
    .where('saleId', '=', id)
    .orderBy('reference')
    .execute();

async function changeOffer(place, changes) {
  const where = (eb) =>
    eb.and({
      productCode: 'TSELDATA25',
      supplierId: sandbox.context.suppliers[place].id,
    });
  const before = await db()
    .selectFrom('offers')
    .selectAll()
    .where(where)
    .executeTakeFirst();
  const set = (values) =>
    db().updateTable('offers').set(values).where(where).execute();
  await set(changes);
  onTestFinished(() => set(before));
}

async function takeAway(...places) {
  for (const place of places) await suppliers[place].link.setOpen(false);
  await sandbox.advance(11);
  await sandbox.advance(6);
}

/** The first supplier says this of a purchase that it holds. */
async function firstSays(sale, message) {
  const [{ reference }] = await attemptsOf(sale);
  await sendCallback(sandbox.url, { refid: String(reference), message }, 'h2h');
  await sandbox.workers.runDue();
}

describe('a sale goes to the cheapest offer that is', () => {
  test('sound', async () => {
    await changeOffer(2, { cost: 20_000 });
    expect(await stateOf(await sent())).toEqual(['pending', PRICE, [0, 0, 1]]);
  });

  test.each([
    ['in stock', { inStock: false }],
    ['not paused', { isPaused: true }],
    ['open', { closedHours: { from: '00:30', until: '02:00' } }],
  ])('%s, under that supplier’s own code', async (_, changes) => {
    await changeOffer(0, changes);
    const [atFirst, atSecond] = await purchasesFor(await sent());
    expect([atFirst, atSecond.map(({ product }) => product)]).toEqual([
      [],
      ['tseldata25'],
    ]);
  });

  test('not above the price', async () => {
    await changeOffer(0, { inStock: false });
    await changeOffer(1, { cost: PRICE + 1 });
    await changeOffer(2, { cost: PRICE + 1 });
    expect((await user.order()).code).toBe('out_of_stock');
    const { products } = await user.call('GET', '/catalogue?category=data');
    expect(products.find(({ code }) => code === 'TSELDATA25').inStock).toBe(
      false
    );
  });
});

test('a product is closed only while all its offers are', async () => {
  await changeOffer(0, { closedHours: { from: '23:00', until: '01:30' } });
  await changeOffer(1, { closedHours: { from: '00:15', until: '03:00' } });
  await changeOffer(2, { inStock: false });
  const { products } = await user.call('GET', '/catalogue?category=data');
  expect(
    products.find(({ code }) => code === 'TSELDATA25').closedHours
  ).toEqual({ from: '00:15', until: '01:30' });
  expect((await user.order()).code).toBe('product_closed');
});

test('with no stock at the first, it succeeds at the second for one debit, and the books have that cost', async () => {
  await soldOut(first);
  const sale = await sent();
  expect(await stateOf(sale)).toEqual(['pending', PRICE, [0, 1, 0]]);
  await finish(1, sale, { status: 'success', cost: 24_700 });

  expect(await stateOf(sale)).toEqual(['success', PRICE, [0, 1, 0]]);
  const rows = await db()
    .selectFrom('ledgerEntries')
    .select('type')
    .where('refId', '=', sale.id)
    .execute();
  expect(rows).toEqual([{ type: 'purchase' }]);
  const from = new Date(sale.createdAt);
  expect(
    await readBooks(db(), { from, to: later(from, DAY_MS) })
  ).toMatchObject({ orders: 1, cost: 24_700 });
  const office = await signInToOffice(sandbox.url);
  expect((await office.open(`/orders/${sale.reference}`)).text).toMatch(
    /h2h TSELDATA25 .* Failed .* json tseldata25 .* Success/
  );
});

test('with no stock anywhere, each is asked once and the sale is refunded', async () => {
  await soldOut(first, second, third);
  const sale = await sent();
  expect(await user.transaction(sale.id)).toMatchObject({
    status: 'refunded',
    failReason: 'out_of_stock',
  });
  expect(suppliers.map(({ link }) => link.calls.length)).toEqual([1, 1, 1]);
  expect(await user.balance()).toBe(500_000);
});

test.each([
  ['GAGAL. Produk sedang gangguan', 'pending', [1, 1, 0]],
  ['GAGAL. Sedang cut off', 'pending', [1, 1, 0]],
  ['GAGAL. Saldo tidak cukup', 'pending', [1, 1, 0]],
  ['GAGAL. Nomor tujuan salah', 'refunded', [1, 0, 0]],
  ['GAGAL. Timeout', 'refunded', [1, 0, 0]],
  ['GAGAL', 'refunded', [1, 0, 0]],
  ['Mohon hubungi CS', 'pending', [1, 0, 0]],
])('after "%s" it is %s, and was taken %j', async (message, status, taken) => {
  const sale = await sent();
  await firstSays(sale, message);
  expect(await stateOf(sale)).toEqual([
    status,
    status === 'pending' ? PRICE : 0,
    taken,
  ]);
});

test('repeats are numbered in the order that they reach a supplier', async () => {
  await changeOffer(1, { inStock: false });
  const earlier = await sent();
  const again = await sent({
    destination: earlier.destination,
    repeatOf: earlier.id,
  });
  for (const sale of [again, earlier])
    await firstSays(sale, 'GAGAL. Stok kosong');
  expect((await purchasesFor(again))[2].map(({ counter }) => counter)).toEqual([
    1, 2,
  ]);
});

test('silence never moves a sale', async () => {
  first.link.meddle = () => undefined;
  const sale = await sent();
  for (const seconds of [61, 130, 190, 1800]) await sandbox.advance(seconds);
  expect(await stateOf(sale)).toEqual(['pending', PRICE, [0, 0, 0]]);
  expect(await attemptsOf(sale)).toHaveLength(1);
});

test('a flagged sale that fails is refunded, since its customer has left', async () => {
  const sale = await sent();
  await sandbox.advance(1801);
  await firstSays(sale, 'GAGAL. Stok kosong');
  expect(await stateOf(sale)).toEqual(['refunded', 0, [1, 0, 0]]);
});

test('a sale that finds no connection moves on, and later ones go straight there', async () => {
  await first.link.setOpen(false);
  const sale = await sent();
  expect(await stateOf(sale)).toEqual(['pending', PRICE, [0, 0, 0]]);
  await sandbox.advance(6);
  expect(await stateOf(sale)).toEqual(['pending', PRICE, [0, 1, 0]]);
  expect(await attemptsOf(await sent())).toHaveLength(1);
});

test('with all gone, nothing is debited', async () => {
  await takeAway(0, 1, 2);
  expect((await user.order()).code).toBe('service_busy');
  expect(await user.balance()).toBe(500_000);
});

describe('an abandoned attempt that succeeds after all', () => {
  test('is the seller’s cost, and staff are told once', async () => {
    const sale = await sent();
    await firstSays(sale, 'GAGAL. Stok kosong');
    await finish(1, sale, { status: 'success', sn: '2222222222' });
    for (let times = 0; times < 2; times += 1)
      await firstSays(sale, 'SUKSES. SN: 1111111111. Hrg 24.600');

    expect(await user.transaction(sale.id)).toMatchObject({
      status: 'success',
      sn: '2222222222',
    });
    expect(await user.balance()).toBe(500_000 - PRICE);
    expect(await openAlertKinds(db(), sale)).toEqual(['abandoned_delivered']);
    const from = new Date(sale.createdAt);
    expect(
      await readBooks(db(), { from, to: later(from, DAY_MS) })
    ).toMatchObject({ orders: 1, deliveredTwice: 24_600 });
  });

  test('is the sale’s delivery while the next attempt has not left', async () => {
    const sale = await sent();
    await second.link.setOpen(false);
    await firstSays(sale, 'GAGAL. Stok kosong');
    await firstSays(sale, 'SUKSES. SN: 1111111115. Hrg 24.600');
    await second.link.setOpen(true);
    await sandbox.advance(60);

    expect(await stateOf(sale)).toEqual(['success', PRICE, [1, 0, 0]]);
    expect((await user.transaction(sale.id)).sn).toBe('1111111115');
    expect(await attemptsOf(sale)).toMatchObject([
      { status: 'success', cost: 24_600 },
      { status: 'failed', cost: null },
    ]);
    expect(await openAlertKinds(db(), sale)).toEqual([]);
  });

  test('stops the sale from going to a third', async () => {
    const sale = await sent({ destination: '081212399902' });
    await firstSays(sale, 'GAGAL. Stok kosong');
    await firstSays(sale, 'SUKSES. SN: 1111111112');
    await finish(1, sale, { status: 'failed' });
    expect(await stateOf(sale)).toEqual(['refunded', 0, [1, 1, 0]]);
    expect(await openAlertKinds(db(), sale)).toEqual([
      'abandoned_delivered',
      'contradiction',
    ]);
  });

  test('contradicts a refund, and once accepted is the sale’s delivery', async () => {
    const sale = await sent();
    await firstSays(sale, 'GAGAL. Stok kosong');
    await finish(1, sale, { status: 'failed' });
    await firstSays(sale, 'SUKSES. SN: 1111111113');
    const office = await signInToOffice(sandbox.url);
    await office.act(`/orders/${sale.reference}`, 'later report accepted');

    expect(await stateOf(sale)).toEqual(['success', PRICE, [1, 1, 0]]);
    expect((await attemptsOf(sale)).map(({ status }) => status)).toEqual([
      'success',
      'failed',
    ]);
  });
});

test('one supplier’s callback can’t settle another’s attempt', async () => {
  await changeOffer(0, { inStock: false });
  const sale = await sent();
  await firstSays(sale, 'SUKSES. SN: 1111111114');
  expect(await stateOf(sale)).toEqual(['pending', PRICE, [0, 1, 0]]);
});

test('an offer that charged more than the price is paused, and the others sell on', async () => {
  await changeOffer(0, { isPaused: false });
  await finish(0, await sent(), { status: 'success', cost: PRICE + 500 });
  expect(await openAlertKinds(db())).toContain('cost_above_price');
  expect((await stateOf(await sent()))[2]).toEqual([0, 1, 0]);
});

describe('a bill', () => {
  const inquire = (customerId) =>
    user.call('POST', '/inquiries', { billerCode: 'PLNBILL', customerId });
  const pay = ({ id, customerId }) =>
    sent({ productCode: 'PLNBILL', destination: customerId, inquiryId: id });

  test('is asked of the next supplier when the first can’t tell, and paid there', async () => {
    first.link.meddle = ({ refID }) =>
      `R#${refID} GAGAL. Produk sedang gangguan`;
    const inquiry = await inquire('530000000001');
    first.link.meddle = (_, deliver) => deliver();
    expect(await stateOf(await pay(inquiry))).toEqual([
      'pending',
      inquiry.total,
      [0, 1, 0],
    ]);
  });

  test('is never paid elsewhere than where it was quoted', async () => {
    const inquiry = await inquire('530000000002');
    await soldOut(first);
    expect(await stateOf(await pay(inquiry))).toEqual([
      'refunded',
      0,
      [0, 0, 0],
    ]);
  });
});

test('an inquiry whose code would pay the bill is not sent', async () => {
  const setCode = (inquiryCode) =>
    db()
      .updateTable('offers')
      .set({ inquiryCode })
      .where('supplierCode', '=', 'PLNBILL')
      .execute();
  await setCode('plnbill');
  onTestFinished(() => setCode('CEKPLNBILL'));
  await user.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId: '530000000006',
  });
  expect(suppliers.map(({ link }) => link.calls.length)).toEqual([0, 1, 0]);
  expect(await openAlertKinds(db())).toContain('question_would_buy');
});

test('a supplier that has left orders in doubt gets a trial only once a minute, while another can sell', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  first.link.meddle = (call, deliver) => (call.refID ? undefined : deliver());
  for (let lost = 0; lost < 5; lost += 1) await sent();
  first.link.meddle = (_, deliver) => deliver();
  // Until the queues are read again, the last of those still fills the trial's one place.
  const stale = await sandbox.context.admission.queues();
  await eventually(
    async () => (await sandbox.context.admission.queues()) !== stale
  );
  vi.setSystemTime(Date.now() + 59_000);
  expect((await stateOf(await sent()))[2]).toEqual([0, 1, 0]);
  vi.setSystemTime(Date.now() + 1000);
  expect((await stateOf(await sent()))[2]).toEqual([1, 0, 0]);
});

test('a name is looked up at the next supplier when the first is gone', async () => {
  await takeAway(0);
  const request = {
    categoryCode: 'e_wallet',
    operator: 'DANA',
    destination: randomPhone(),
  };
  expect((await user.call('POST', '/lookups', request)).customerName).toMatch(
    /^\w+ CONTOH$/
  );
});

test('staff pause and resume a supplier, and an offer', async () => {
  const office = await signInToOffice(sandbox.url);
  const [{ id: firstId }, { id: secondId }] = sandbox.context.suppliers;
  const changeSecond = (change) =>
    office.act('/offers?q=TSELDATA25', 'offers changed', {
      change,
      [`ticked:TSELDATA25 ${secondId}`]: 'on',
    });
  const takenBy = async () => (await stateOf(await sent()))[2];

  await office.act(`/suppliers/${firstId}`, 'supplier paused');
  expect((await office.open('/suppliers')).text).toMatch(
    /h2h Paused .* json Answering .* irs Answering/
  );
  expect(await takenBy()).toEqual([0, 1, 0]);
  await changeSecond('pause');
  expect(await takenBy()).toEqual([0, 0, 1]);
  await changeSecond('resume');
  expect(await takenBy()).toEqual([0, 1, 0]);
  await office.act(`/suppliers/${firstId}`, 'supplier resumed');
  expect(await takenBy()).toEqual([1, 0, 0]);
});
