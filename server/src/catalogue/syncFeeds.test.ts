import { afterAll, expect, test } from 'vitest';
import { serveLocally } from '../../../sandbox/src/serveLocally';
import { useMarket } from '../fulfilment/testing/useMarket';
import { openAlertKinds } from '../fulfilment/testing/useShop';
import { signInToOffice } from '../office/testing/staffClient';
import { feedPartsOf } from './feedParts';
import { syncNow } from './syncFeeds';

const { sandbox, user, suppliers } = await useMarket('json');

let published;
const page = await serveLocally(() => published);
afterAll(() => page.setOpen(false));

const feeder = () => sandbox.context.suppliers[0];
const readFrom = (feedUrl) =>
  Object.assign(feeder().settings, { readsFeed: true, feedUrl });
const listed = async (code) =>
  (await user.call('GET', '/catalogue?category=credit')).products.find(
    (it) => it.code === code
  );
const list = (cost) => ({
  text: JSON.stringify([
    {
      kode: 'QX10',
      keterangan: 'XL 10.000',
      produk: 'XL',
      kategori: 'PULSA',
      harga: String(cost),
      status: '1',
    },
  ]),
});

test('each part of a feed is read every 15 minutes, and never within the supplier’s five', async () => {
  readFrom(null);
  const readings = new Set();
  const startMs = sandbox.context.now().getTime() + 60_000;
  for (let minute = 0; minute <= 21; minute += 1) {
    if (minute === 10) await suppliers[0].set({ supplierMode: 'sold_out' });
    await sandbox.advance(60);
    for (const { part, triedAt, fault } of await feedPartsOf(
      sandbox.context.db,
      feeder().id
    )) {
      readings.add(`${(triedAt - startMs) / 60_000} ${part} ${fault}`);
    }
    expect((await listed('TSEL10')).inStock).toBe(minute < 15);
  }
  expect([...readings]).toEqual([
    '0 prepaid null',
    '5 postpaid null',
    '15 prepaid null',
    '20 postpaid null',
  ]);
});

test('a sync just after a dry run applies what that read, since the supplier refuses another', async () => {
  Object.assign(feeder().settings, { readsFeed: false });
  await suppliers[0].set({ supplierMode: 'sold_out' });
  await sandbox.advance(301);
  await syncNow(sandbox.context, feeder(), false);
  await suppliers[0].set({ supplierMode: 'hold' });
  await sandbox.advance(301);

  expect((await syncNow(sandbox.context, feeder(), true)).outcome).toBe(
    'previewed'
  );
  expect((await listed('TSEL10')).inStock).toBe(false);
  const { outcome, lines } = await syncNow(sandbox.context, feeder(), false);
  expect([outcome, lines[0]]).toEqual([
    'applied',
    expect.stringMatching(/could not be read.*rc 83.*stands/),
  ]);
  expect((await listed('TSEL10')).inStock).toBe(true);
});

test('a price follows its cost, and an order at the old price is refused', async () => {
  await sandbox.context.db.deleteFrom('feeds').execute();
  await sandbox.context.db
    .insertInto('markupRules')
    .values({ markup: { basisPoints: 0, amount: 500, roundUpTo: 1 } })
    .execute();
  readFrom(page.url);
  published = list(10_100);
  await sandbox.advance(901);
  expect((await listed('QX10')).basePrice).toBe(10_600);
  published = list(10_300);
  await sandbox.advance(901);
  const { code, body } = await user.order({
    productCode: 'QX10',
    expectedPrice: 10_600,
  });
  expect([code, body.error.price]).toEqual(['price_changed', 10_800]);
});

test('a feed that can’t be fetched changes nothing, and reaches staff after an hour', async () => {
  published = { status: 503, text: '[]' };
  await expect(syncNow(sandbox.context, feeder(), false)).rejects.toThrow(
    /HTTP 503.*Nothing was changed/s
  );
  await sandbox.advance(901);
  expect(await openAlertKinds(sandbox.context.db)).toEqual([]);
  await sandbox.advance(2700);
  expect(await openAlertKinds(sandbox.context.db)).toEqual(['feed_unreadable']);
  const office = await signInToOffice(sandbox.url);
  expect((await office.open(`/suppliers/${feeder().id}`)).text).toContain(
    'The supplier answered HTTP 503'
  );
  expect((await listed('QX10')).inStock).toBe(true);

  published = { text: ' '.repeat(11 * 2 ** 20) };
  await expect(syncNow(sandbox.context, feeder(), false)).rejects.toThrow(
    'larger than 10 MB'
  );
});
