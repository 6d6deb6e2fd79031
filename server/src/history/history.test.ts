import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();
beforeAll(() => sandbox.setSupplier('hold'));
let shop;
beforeEach(async () => {
  shop = await sandbox.signUp({ balance: 1_000_000 });
});

async function sell(fields, status = 'success', sn) {
  const order = await shop.buy(fields);
  await sandbox.sendResult(order.id, status, { sn });
  return order;
}
const list = (filters) =>
  shop.call('GET', `/transactions?${new URLSearchParams(filters)}`);
const idsOf = async (filters) =>
  (await list(filters)).items.map(({ id }) => id);
const edit = ({ id }, body) => shop.send('PATCH', `/transactions/${id}`, body);

describe('selling prices', () => {
  test('run from 0 to 100,000,000 and never touch the balance', async () => {
    const sale = await sell();
    for (const sellPrice of [0, 100_000_000, 27_000]) {
      expect((await edit(sale, { sellPrice })).body.sellPrice).toBe(sellPrice);
    }
    for (const sellPrice of [-1, 100_000_001, 1.5, '27000', null]) {
      expect((await edit(sale, { sellPrice })).body.error.field).toBe(
        'sellPrice'
      );
    }
    expect(
      (await edit(sale, { sellPrice: 1, price: 1 })).body.error.field
    ).toBe('price');
    expect(await shop.balance()).toBe(975_000);
  });

  test('cannot be set on a pending or refunded transaction', async () => {
    for (const order of [await shop.buy(), await sell({}, 'failed')]) {
      expect((await edit(order, { sellPrice: 1 })).code).toBe('not_editable');
    }
  });

  test('once saved, start later sales and leave earlier ones', async () => {
    const earlier = await sell();
    await shop.call('PUT', '/selling-prices/TSELDATA25', { sellPrice: 0 });
    expect((await shop.buy()).sellPrice).toBe(0);
    expect((await shop.transaction(earlier.id)).sellPrice).toBe(25_000);
    expect((await shop.call('GET', '/selling-prices')).items).toMatchObject([
      { productCode: 'TSELDATA25', isFee: false },
    ]);
    await shop.call('DELETE', '/selling-prices/TSELDATA25');
    expect((await shop.buy()).sellPrice).toBe(25_000);
  });
});

test('filters by status and category, and totals only successes', async () => {
  const [success, failed, pending] = [
    await sell(),
    await sell({}, 'failed'),
    await shop.buy({ productCode: 'TSEL5' }),
  ];
  await edit(success, { sellPrice: 27_000 });
  expect(await idsOf({ status: '', category: '', q: '', cursor: '' })).toEqual([
    pending.id,
    failed.id,
    success.id,
  ]);
  expect(await idsOf({ status: 'failed' })).toEqual([failed.id]);
  expect(await idsOf({ category: 'credit' })).toEqual([pending.id]);
  expect(await idsOf({ ids: `${success.id},${pending.id}` })).toEqual([
    pending.id,
    success.id,
  ]);
  expect(await shop.call('GET', '/reports/sales')).toEqual({
    count: 1,
    cost: 25_000,
    sales: 27_000,
    profit: 2000,
  });
});

test('a sale at 16:30 UTC is in that day in WIB, and the next in WITA and WIT', async () => {
  await sandbox.advanceToMidnight(86_400 - 1800);
  const { createdAt } = await sell();
  const counts = [];
  for (const zone of ['+07:00', '+08:00', '+09:00']) {
    const from = `${createdAt.slice(0, 10)}T00:00:00${zone}`;
    const day = {
      from,
      to: new Date(Date.parse(from) + 86_400_000).toISOString(),
    };
    const { count } = await shop.call(
      'GET',
      `/reports/sales?${new URLSearchParams(day)}`
    );
    counts.push([count, (await idsOf(day)).length]);
  }
  expect(counts).toEqual([
    [1, 1],
    [0, 0],
    [0, 0],
  ]);
  expect(await idsOf({ to: createdAt })).toEqual([]);
  expect(await idsOf({ from: createdAt })).toHaveLength(1);
});

test('paging while orders arrive neither repeats nor skips a row', async () => {
  const placed = [];
  for (let count = 0; count < 7; count += 1)
    placed.unshift((await shop.buy()).id);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list({ limit: 2, cursor });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await shop.buy();
  }
  expect(seen).toEqual(placed);
});

test('search finds part of a destination or SN in any spelling, and symbols are only text', async () => {
  const phone = await sell(
    { destination: '081234567890' },
    'success',
    "a%b_c'd\\e"
  );
  const meter = await sell(
    { productCode: 'PLN20', destination: '53000000001' },
    'success',
    '1111-2222-3333-4444-5555/SITI/R1/900/10'
  );
  const pending = await shop.buy({ destination: '081355557890' });
  const searches = {
    '7890': [pending, phone],
    '+62 812-3456': [phone],
    '89': [pending, phone],
    '2222 3333': [meter],
    'siti': [meter],
    '%': [phone],
    '_': [phone],
    "C'D\\E": [phone],
    '08%90': [],
    '0812_4': [],
    '-': [],
    "') | !a:*": [],
    '7890A': [],
  };
  for (const [q, found] of Object.entries(searches)) {
    expect([q, await idsOf({ q })]).toEqual([q, found.map(({ id }) => id)]);
  }
  const first = await list({ q: '7890', limit: 1 });
  expect(await idsOf({ q: '7890', cursor: first.nextCursor })).toEqual([
    phone.id,
  ]);
});

test('recent destinations are distinct, newest first, without wrong numbers', async () => {
  await sell({ destination: '081200000001' });
  await sell({ destination: '081200000002' });
  await sell({ destination: '081200000001', productCode: 'TSELDATA50' });
  await sell({ destination: '081200099901' }, 'failed');
  expect(
    (await shop.call('GET', '/recent-destinations?category=data')).items
  ).toMatchObject([
    { destination: '081200000001', productCode: 'TSELDATA50' },
    { destination: '081200000002' },
  ]);
});

test('what a destination last bought is never a sale that failed', async () => {
  const destination = '081200000003';
  await sell({ destination });
  await sell({ destination, productCode: 'TSELDATA50' }, 'failed');
  expect(
    (await shop.call('GET', '/recent-destinations?category=data')).items
  ).toMatchObject([{ destination, productCode: 'TSELDATA25' }]);
});

test('each biller has its own recent customers', async () => {
  const customerId = '530000000012';
  const { products } = await shop.call('GET', '/catalogue?category=bills');
  const water = products.find(({ code }) => code.startsWith('PDAM')).code;
  for (const billerCode of ['PLNBILL', water]) {
    const bill = await shop.call('POST', '/inquiries', {
      billerCode,
      customerId,
    });
    await sell({
      productCode: billerCode,
      destination: customerId,
      inquiryId: bill.id,
    });
  }
  const billersIn = async (query) =>
    (
      await shop.call('GET', `/recent-destinations?category=bills${query}`)
    ).items.map(({ productCode }) => productCode);
  expect(await billersIn('')).toEqual([water, 'PLNBILL']);
  expect(await billersIn('&product=PLNBILL')).toEqual(['PLNBILL']);
});

test('a statement row names the destination of its purchase or refund', async () => {
  const player = { destination: '12345678', zoneId: '2001' };
  await sell({ productCode: 'ML28', ...player }, 'failed');
  expect((await shop.call('GET', '/ledger')).items).toMatchObject([
    { type: 'refund', ...player },
    { type: 'purchase', ...player },
    { type: 'deposit', destination: null, zoneId: null },
  ]);
});
