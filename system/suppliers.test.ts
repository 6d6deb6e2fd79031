import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { eventually, randomPhone } from '../sandbox/src/testing/client';
import { spawnTopup } from '../sandbox/src/testing/launch';
import { openDatabase } from '../server/src/db/open';
import { startLiveShop, waitOutMidnight } from './testing/liveShop';
import { copyOffers } from './testing/separateSupplier';
import { usePostgres } from './testing/usePostgres';

vi.setConfig({ testTimeout: 180_000, hookTimeout: 180_000 });

const DIALECTS = ['h2h', 'json', 'irs'];
const postgres = usePostgres();
let shop, database, user;

beforeAll(async () => {
  const url = await postgres.createDatabase();
  shop = await startLiveShop(url, { SUPPLIER_2_SYNC: 'off' }, DIALECTS);
  database = await openDatabase({ url }, {});
  await copyOffers(database.db);
  user = await shop.signUp(3_000_000);
});
afterAll(() => Promise.all([shop.stop(), database.close()]));

const pauseAllBut = (...positions) =>
  database.db
    .updateTable('suppliers')
    .set((eb) => ({ isPaused: eb('position', 'not in', positions) }))
    .execute();
const sell = async (fields) => user.settled((await user.buy(fields)).id);
const deliveries = () =>
  Promise.all(
    shop.suppliers.map(async (it) =>
      (await it.purchases()).filter(({ status }) => status === 'success')
    )
  );

async function topup(...args) {
  const run = spawnTopup(args, shop.env);
  return [await run.exited, run.output()];
}

test.each(DIALECTS)(
  'topup serve sells credit, a token, a bill and an open amount through %s',
  async (dialect) => {
    const place = DIALECTS.indexOf(dialect);
    await pauseAllBut(place + 1);
    await waitOutMidnight();
    const before = await user.balance();
    const [meter, wallet, customerId] = [
      `1400000000${place}`,
      randomPhone(),
      `53000${place}099908`,
    ];
    const lookUp = async (request) =>
      (await user.call('POST', '/lookups', request)).customerName;
    expect(
      await lookUp({ categoryCode: 'electricity_token', destination: meter })
    ).toMatch(/^\w+ CONTOH$/);
    expect(
      await lookUp({
        categoryCode: 'e_wallet',
        operator: 'DANA',
        destination: wallet,
      })
    ).toMatch(/^\w+ CONTOH$/);
    const inquiry = await user.call('POST', '/inquiries', {
      billerCode: 'PLNBILL',
      customerId,
    });

    const sales = await Promise.all([
      sell({ productCode: 'TSEL10' }),
      sell({ productCode: 'PLN20', destination: meter }),
      sell({
        productCode: 'PLNBILL',
        destination: customerId,
        inquiryId: inquiry.id,
      }),
      sell({ productCode: 'DANABEBAS', destination: wallet, amount: 37_000 }),
      sell({ productCode: 'TSEL10', destination: `0812345${place}99901` }),
    ]);
    const [credit, token, bill, open, wrong] = sales;
    expect(sales.map(({ status }) => status)).toEqual([
      'success',
      'success',
      'success',
      'success',
      'refunded',
    ]);
    const delivered = (await deliveries())[place];
    const deliveryOf = ({ destination }) =>
      delivered.find((it) => it.destination === destination);
    expect(delivered).toHaveLength(4);
    expect(credit.sn).toBe(deliveryOf(credit).sn);
    expect(token.token).toBe(
      deliveryOf(token).sn.split('/')[0].replaceAll('-', '')
    );
    expect(bill.bill).toMatchObject({
      months: 3,
      penalty: 6000,
      adminFee: 9000,
    });
    expect(bill.sn).toMatch(/^\d{16}$/);
    expect(deliveryOf(open).cost).toBe(37_200);
    expect(wrong.failReason).toBe('wrong_destination');
    expect(await user.balance()).toBe(
      before - credit.price - token.price - bill.price - 38_000
    );
  }
);

test('topup catalogue sync reads a feed, and names a supplier that has none', async () => {
  expect(
    await topup('catalogue', 'sync', '--supplier', 'supplier-2', '--dry-run')
  ).toEqual([0, expect.stringContaining('Nothing was saved')]);
  expect(await topup('catalogue', 'sync')).toEqual([
    1,
    expect.stringContaining('main has no price feed'),
  ]);
});

test('with the first out of stock, and then gone, the second sells; with all gone, nothing is debited', async () => {
  await pauseAllBut(1, 2, 3);
  const [first] = shop.suppliers;
  for (const trouble of [
    () => first.set({ supplierMode: 'sold_out' }),
    () => first.setOpen(false),
  ]) {
    await trouble();
    const before = await user.balance();
    const sale = await sell();
    expect([sale.status, await user.balance()]).toEqual([
      'success',
      before - sale.price,
    ]);
    const times = (await deliveries()).map(
      (all) => all.filter((it) => it.destination === sale.destination).length
    );
    expect(times).toEqual([0, 1, 0]);
  }

  await Promise.all(shop.suppliers.map((it) => it.setOpen(false)));
  await eventually(
    async () =>
      (
        await database.db.selectFrom('suppliers').select('fault').execute()
      ).every(({ fault }) => fault),
    60_000
  );
  const ledger = await user.call('GET', '/ledger');
  expect((await user.order()).code).toBe('service_busy');
  expect(await user.call('GET', '/ledger')).toEqual(ledger);

  const [status, books] = await topup(
    'books',
    '--from',
    '2020-01-01',
    '--json'
  );
  const cost = (await deliveries())
    .flat()
    .reduce((sum, it) => sum + it.cost, 0);
  expect([status, books]).toEqual([
    0,
    expect.stringContaining(`"cost": ${cost},`),
  ]);
  expect((await topup('audit'))[0]).toBe(0);
});
