import { beforeEach, expect, it } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { rupiah, signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();
let office;
let user;
beforeEach(async () => {
  await sandbox.setSupplier('hold');
  user = await sandbox.signUp({ balance: 100_000 });
  office = await signInToOffice(sandbox.url);
});

async function flaggedOrder(fields = {}) {
  const order = await user.buy(fields);
  await sandbox.advance(31 * 60);
  return { ...order, path: `/orders/${order.reference}` };
}

it('refunds a flagged order once, and not after it was settled elsewhere', async () => {
  const { id, reference, path } = await flaggedOrder();
  expect((await office.open('/orders')).text).toContain(reference);
  const success = await office.fill(path, 'order settled as successful');
  const refund = await office.fill(path, 'order refunded', {
    cause: 'wrong_destination',
  });

  await Promise.all([office.post(path, refund), office.post(path, refund)]);
  expect((await office.post(path, success)).text).toContain(
    'already been settled'
  );
  expect(await user.transaction(id)).toMatchObject({
    status: 'refunded',
    failReason: 'wrong_destination',
  });
  expect(await user.balance()).toBe(100_000);
  expect((await office.open('/orders')).text).not.toContain(reference);
});

it('leaves an order that is not yet flagged to the supplier', async () => {
  const refund = await office.fill(
    (await flaggedOrder()).path,
    'order refunded'
  );
  const young = await user.buy();
  const answer = await office.post(`/orders/${young.reference}`, refund);
  expect(answer.text).toContain('only once it is flagged');
  expect((await user.transaction(young.id)).status).toBe('pending');
});

it('takes an electricity SN only with its token, at once or later', async () => {
  const { id, path } = await flaggedOrder({
    productCode: 'PLN20',
    destination: '14000000001',
  });
  const short = await office.act(path, 'order settled as successful', {
    sn: '1234-5678',
  });
  expect(short.text).toContain('a token of 20 digits');

  await office.act(path, 'order settled as successful');
  await office.act(path, 'SN added', { sn: '0123 4567 8901 2345 6789' });
  expect(await user.transaction(id)).toMatchObject({
    status: 'success',
    token: '01234567890123456789',
  });
});

it('shows a contradicted order with both messages until its alert is closed', async () => {
  const { id, reference } = await user.buy();
  await sandbox.sendResult(id, 'failed');
  await sandbox.sendResult(id, 'success', { sn: 'LATE123' });
  expect((await office.open('/orders')).text).toMatch(
    new RegExp(`Contradicted.*${reference}`)
  );
  const page = await office.open(`/orders/${reference}`);
  expect(page.text).toMatch(/callback success .*LATE123.* callback failed/);

  await office.act('/alerts', 'alert closed');
  expect((await office.open('/orders')).text).toContain(
    'No order is contradicted'
  );
  expect(await user.balance()).toBe(100_000);
});

it('adds up a Jakarta day’s successful sales and margin', async () => {
  await sandbox.advanceToMidnight(60);
  const outcomes = ['success', 'success', 'failed'];
  for (const outcome of outcomes)
    await sandbox.sendResult((await user.buy()).id, outcome);
  await user.buy();
  const { cost } = await sandbox.context.db
    .selectFrom('offers')
    .select('cost')
    .where('productCode', '=', 'TSELDATA25')
    .executeTakeFirst();

  office = await signInToOffice(sandbox.url);
  expect((await office.open('')).text).toContain(
    `Total 2 Rp50,000 ${rupiah(2 * cost)} ${rupiah(50_000 - 2 * cost)}`
  );
  expect((await office.open('?day=2020-01-01')).text).toContain(
    'No sales on this day'
  );
});

it('warns when the balance at the supplier is low', async () => {
  const [supplier] = sandbox.context.settings.suppliers;
  expect((await office.open('')).text).not.toContain('is low');
  supplier.lowBalance = 1e12;
  expect((await office.open('')).text).toContain('The balance at main is low');
});
