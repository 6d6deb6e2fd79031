import {
  DAY_MS,
  nextJakartaMidnightMs,
  PROBLEMS_PER_SALE,
} from '@topup/contract';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { PIN, withKey } from '../../../sandbox/src/testing/client';
import { eraseAccounts } from '../deletion/eraseAccounts';
import { later } from '../util/time';
import { useCounterShop } from './testing/useCounterShop';

const { sandbox, shop, sell, activate, inquiryFor, list } = useCounterShop();
const db = () => sandbox.context.db;
const name = ({ id }, text) =>
  shop.send('PUT', `/transactions/${id}/customer`, { name: text });
const mark = (sales, isUnpaid = true, who = shop) =>
  who.send('PATCH', '/unpaid', { ids: sales.map(({ id }) => id), isUnpaid });
const report = ({ id }, text) =>
  shop.send('POST', `/transactions/${id}/problems`, { text });
const found = async (q) => (await list({ q })).map(({ id }) => id);

async function today() {
  const toMs = nextJakartaMidnightMs((await sandbox.now()).getTime());
  return new URLSearchParams({
    from: new Date(toMs - DAY_MS).toISOString(),
    to: new Date(toMs).toISOString(),
  });
}

describe('History finds', () => {
  test('a receipt’s reference, but not another user’s', async () => {
    const [sale] = [await sell(), await sell()];
    for (const q of [sale.reference, ` #${sale.reference} `])
      expect(await found(q)).toContain(sale.id);
    const other = await sandbox.signUp();
    expect(
      (await other.call('GET', `/transactions?q=${sale.reference}`)).items
    ).toEqual([]);
  });

  test('every sale to a named number, until the name is removed', async () => {
    const first = await sell();
    const second = await shop.buy({
      destination: first.destination,
      repeatOf: first.id,
    });
    await sell();
    expect((await name(first, '  Bu  Ani\n')).body).toEqual({
      destination: first.destination,
      name: 'Bu Ani',
    });
    for (const q of ['bu ani', 'ANI'])
      expect(await found(q)).toEqual([second.id, first.id]);
    expect(await found('%')).toEqual([]);
    await name(second, '');
    expect(await found('ani')).toEqual([]);
    expect((await shop.call('GET', '/customers')).items).toEqual([]);
  });

  test('the name on a bill', async () => {
    const bill = await sell(await inquiryFor('530000044444'));
    expect(await found(bill.bill.customerName.toLowerCase())).toEqual([
      bill.id,
    ]);
  });
});

test('unpaid sales follow refunds, and belong to their shop', async () => {
  const [paid, owed, pending] = [await sell(), await sell(), await shop.buy()];
  await name(owed, 'Pak Budi');
  await mark([paid, owed, pending]);
  expect((await mark([paid], false)).body.transactions).toMatchObject([
    { isUnpaid: false },
  ]);
  const unpaid = async () => (await shop.call('GET', '/unpaid')).items;
  expect(await unpaid()).toMatchObject([
    { id: owed.id, customerName: 'Pak Budi' },
    { id: pending.id, status: 'pending' },
  ]);

  await sandbox.sendResult(pending.id, 'failed');
  expect((await mark([owed], false, await sandbox.signUp())).code).toBe(
    'not_found'
  );
  expect(await unpaid()).toMatchObject([{ id: owed.id }]);
  expect(await shop.balance()).toBe(950_000);
});

test('two days close to the rupiah, with a refund across midnight', async () => {
  await shop.call('PUT', '/selling-rules/all', { amount: 2000 });
  await mark([await sell()]);
  await sell({ productCode: 'PLN20', destination: '14000007352' });
  await sell({}, 'failed');
  const overnight = await shop.buy();
  const first = await today();
  const close = (day) => shop.call('GET', `/reports/close?${day}`);
  const firstDay = {
    openingBalance: 0,
    deposits: 1_000_000,
    adjustments: 0,
    count: 2,
    cost: 45_500,
    sales: 49_500,
    profit: 4000,
    unpaid: 27_000,
    pendingCost: 25_000,
    carried: 0,
    closingBalance: 929_500,
  };
  expect(await close(first)).toEqual(firstDay);

  await sandbox.advanceToMidnight(2 * 3600);
  await sandbox.sendResult(overnight.id, 'failed');
  await shop.fund(10_001);
  await sell();
  expect(await close(await today())).toEqual({
    openingBalance: 929_500,
    deposits: 10_001,
    adjustments: 0,
    count: 1,
    cost: 25_000,
    sales: 27_000,
    profit: 2000,
    unpaid: 0,
    pendingCost: 0,
    carried: 25_000,
    closingBalance: await shop.balance(),
  });
  expect(await close(first)).toEqual({
    ...firstDay,
    pendingCost: 0,
    carried: -25_000,
  });
});

test('an export keeps text as text, and leaves voucher codes out', async () => {
  await shop.call('PUT', '/selling-rules/all', { amount: 2000 });
  const sale = await sell({ destination: '081234500001' });
  await name(sale, '=1+1;@x, "Ani"');
  await mark([sale]);
  await sell({}, 'failed');
  const { products } = await shop.call(
    'GET',
    '/catalogue?category=internet_voucher'
  );
  const voucher = await sell({
    productCode: products.find((it) => it.operator === 'Telkomsel').code,
  });
  expect(voucher).toMatchObject({
    snIsRedeemable: true,
    sn: expect.any(String),
  });

  const { headers, body } = await shop.send(
    'GET',
    `/reports/sales.csv?${await today()}&language=id&utcOffsetMinutes=480`
  );
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(parse(body, { columns: true })).toMatchObject([
    {
      'Waktu': expect.stringMatching(/^\d{4}-\d\d-\d\d 09:0\d:\d\d$/),
      'No. referensi': sale.reference,
      'Tujuan': "'081234500001",
      'Pelanggan': `'=1+1;'@x, "Ani"`,
      'SN': expect.stringContaining(sale.sn),
      'Modal': '25000',
      'Harga jual': '27000',
      'Untung': '2000',
      'Belum dibayar': '27000',
    },
    { Status: 'Dikembalikan', Modal: '', Untung: '' },
    { Status: 'Berhasil', SN: '' },
  ]);
});

test('a long export has each sale once, in order', async () => {
  await shop.fund(2_000_000);
  const serials = Array.from({ length: 300 }, (_, at) =>
    String(530_000_000_000 + at * 100)
  );
  await activate(serials.slice(0, 200));
  await activate(serials.slice(200));
  const rows = parse(await shop.call('GET', '/reports/sales.csv'), {
    columns: true,
  });
  expect(rows.map((row) => row.Destination)).toEqual(
    serials.map((serial) => `'${serial}`)
  );
});

test('a report is kept once however often it is sent, and a sale takes only a few', async () => {
  const sale = await sell();
  expect((await report(sale, ' \n')).body.error.field).toBe('text');
  await report(sale, 'Belum masuk');
  expect((await report(sale, 'Belum masuk')).body.problems).toMatchObject([
    { text: 'Belum masuk', answer: null },
  ]);
  for (let n = 1; n < PROBLEMS_PER_SALE; n += 1)
    expect((await report(sale, `Lagi ${n}`)).code).toBe('ok');
  expect((await report(sale, 'Terakhir')).code).toBe('too_many_reports');
});

test('deletion erases rules, names, marks and reports', async () => {
  const sale = await sell();
  await shop.call('PUT', '/selling-rules/all', { amount: 2000 });
  await name(sale, 'Bu Ani');
  await mark([sale]);
  await report(sale, 'Nomor saya 0812');
  const kept = () =>
    Promise.all(
      ['sellingRules', 'customerNames', 'sales'].map((table) =>
        db()
          .selectFrom(table)
          .selectAll()
          .where('userId', '=', sale.userId)
          .execute()
      )
    );
  expect(await kept()).toMatchObject([
    [{}],
    [{}],
    [{ isUnpaid: true, problems: [{}] }],
  ]);

  await shop.call('DELETE', '/me', { pin: PIN, acknowledgedBalance: 975_000 });
  await eraseAccounts({
    db: db(),
    now: () => later(sandbox.context.now(), 28 * DAY_MS),
  });
  expect(await kept()).toMatchObject([
    [],
    [],
    [{ isUnpaid: false, problems: null, reportedAt: null }],
  ]);
});

test('a frozen account spends nothing, and still hears of its earlier order', async () => {
  const earlier = (await shop.order({ destination: '081234500002' }, 'before'))
    .body;
  const freeze = (frozenAt) =>
    db()
      .updateTable('users')
      .set({ frozenAt })
      .where('id', '=', earlier.userId)
      .execute();
  await sandbox.sendResult(earlier.id, 'success');
  await freeze(new Date());
  const answers = [
    await shop.order(),
    await shop.send(
      'POST',
      '/deposits',
      { amount: 50_000, method: 'qris' },
      withKey()
    ),
    await shop.send('POST', '/me/pin', { currentPin: PIN, newPin: '739182' }),
    await shop.send('DELETE', '/me', {
      pin: PIN,
      acknowledgedBalance: 975_000,
    }),
  ];
  expect(answers.map(({ code }) => code)).toEqual(
    Array(4).fill('account_frozen')
  );
  expect(await shop.me()).toMatchObject({ isFrozen: true, balance: 975_000 });
  expect(
    (await shop.order({ destination: '081234500002' }, 'before')).body.id
  ).toBe(earlier.id);
  await freeze(null);
  expect((await shop.order()).code).toBe('ok');
});
