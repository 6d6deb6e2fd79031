import { expect, test } from 'vitest';
import { randomPhone } from '../../../sandbox/src/testing/client';
import { useMarket } from './testing/useMarket';

const { sandbox, user, suppliers, sent, finish, stateOf, purchasesFor } =
  await useMarket('irs');
const [{ link, set }] = suppliers;
const PRICE = 25_000;

test('an order whose reply is lost is never asked about, and waits for its callback', async () => {
  link.meddle = (_, deliver) => deliver().then(() => undefined);
  const sale = await sent();
  for (const seconds of [61, 130, 1800]) await sandbox.advance(seconds);
  expect(link.calls).toHaveLength(1);
  expect((await user.transaction(sale.id)).flaggedAt).not.toBeNull();
  await finish(0, sale, { status: 'success', sn: '0412345678' });
  expect(await stateOf(sale)).toEqual(['success', PRICE, [1]]);
});

test('"buy again" is numbered', async () => {
  const earlier = await sent();
  const again = await sent({
    destination: earlier.destination,
    repeatOf: earlier.id,
  });
  expect((await purchasesFor(again))[0].map(({ counter }) => counter)).toEqual([
    1, 2,
  ]);
});

test('a code that is not known decides nothing, but five in a row stop the orders', async () => {
  await set({ balance: 0 });
  expect(await stateOf(await sent())).toEqual(['pending', PRICE, [0]]);
  for (let more = 0; more < 4; more += 1) await sent();
  expect(sandbox.context.suppliers[0].health.isSound).toBe(false);
});

test('a bill is asked and paid under two references', async () => {
  const inquiry = await user.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId: '530000099908',
  });
  expect(inquiry).toMatchObject({ months: 3, penalty: 6000, adminFee: 9000 });
  const sale = await sent({
    productCode: 'PLNBILL',
    destination: inquiry.customerId,
    inquiryId: inquiry.id,
  });
  await finish(0, sale, { status: 'success' });
  expect(await stateOf(sale)).toEqual(['success', inquiry.total, [1]]);
  expect(link.calls.map(({ jenis }) => jenis)).toEqual(['5', '6']);
  expect(link.calls[0].idtrx).not.toBe(link.calls[1].idtrx);
});

test('a wallet is named, and then gets an odd amount', async () => {
  const destination = randomPhone();
  const { customerName } = await user.call('POST', '/lookups', {
    categoryCode: 'e_wallet',
    operator: 'DANA',
    destination,
  });
  expect(customerName).toMatch(/^\w+ CONTOH$/);
  const sale = await sent({
    productCode: 'DANABEBAS',
    destination,
    amount: 37_501,
  });
  expect((await purchasesFor(sale))[0]).toMatchObject([{ cost: 37_701 }]);
});

test('its absence is noticed with no order, though it has no balance route', async () => {
  await link.setOpen(false);
  for (const seconds of [11, 6]) await sandbox.advance(seconds);
  expect((await user.order()).code).toBe('service_busy');
  await link.setOpen(true);
  await sandbox.advance(1);
  expect((await user.order()).code).toBe('ok');
});
