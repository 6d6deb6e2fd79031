import { beforeAll, expect, test } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();
beforeAll(() => sandbox.setSupplier('hold'));
const funded = () => sandbox.signUp({ balance: 1_000_000 });
const ask = (user, customerId, billerCode = 'PLNBILL') =>
  user.send('POST', '/inquiries', { billerCode, customerId });
const inquire = async (...question) => (await ask(...question)).body;
const pay = (user, { id, billerCode, customerId }) =>
  user.order({
    productCode: billerCode,
    destination: customerId,
    inquiryId: id,
  });

test('a bill in arrears adds up, and paying debits its total', async () => {
  const user = await funded();
  const bill = await inquire(user, '5300 0009 9908');
  expect(bill).toMatchObject({
    months: 3,
    penalty: 6000,
    adminFee: 9000,
    total: bill.amount + 9000,
  });
  await user.call('PUT', '/selling-prices/PLNBILL', { sellPrice: 2000 });
  expect((await pay(user, bill)).body).toMatchObject({
    price: bill.total,
    sellPrice: bill.total + 2000,
    bill: { months: 3 },
  });
  expect(await user.balance()).toBe(1_000_000 - bill.total);
});

test.each([
  ['530000099905', 'customer_unknown'],
  ['530000099906', 'no_bill'],
  ['530000099907', 'bill_already_paid'],
  ['530000099909', 'service_busy'],
  ['5300', 'destination_invalid'],
])('an inquiry for %s is refused as %s', async (customerId, code) => {
  expect((await ask(await funded(), customerId)).code).toBe(code);
});

test('nobody can pay a bill again unless its payment failed', async () => {
  const [user, other] = [await funded(), await funded()];
  const [mine, theirs] = [
    await inquire(user, '530000000001'),
    await inquire(other, '530000000001'),
  ];
  expect((await pay(other, mine)).code).toBe('not_found');
  const { body: payment } = await pay(user, mine);
  expect((await pay(user, mine)).body.error).toMatchObject({
    code: 'bill_payment_pending',
    transactionId: payment.id,
  });
  const refused = (await pay(other, theirs)).body.error;
  expect([refused.code, refused.transactionId]).toEqual([
    'bill_payment_pending',
    undefined,
  ]);
  expect((await ask(other, '530000000001')).code).toBe('bill_payment_pending');

  await sandbox.sendResult(payment.id, 'failed');
  expect((await pay(user, mine)).code).toBe('inquiry_expired');
  await sandbox.sendResult((await pay(other, theirs)).body.id, 'success');
  expect((await ask(user, '530000000001')).code).toBe('bill_already_paid');
});

test('a bill whose period is only a count is guarded for that day alone', async () => {
  const user = await funded();
  const member = [user, '0000000001201', 'BPJSBILL'];
  for (let payment = 0; payment < 2; payment += 1) {
    const { body } = await pay(user, await inquire(...member));
    await sandbox.sendResult(body.id, 'success');
    expect((await ask(...member)).code).toBe('bill_already_paid');
    await sandbox.advanceToMidnight(1);
  }
});

test("an inquiry pays only its own customer's bill", async () => {
  const user = await funded();
  const bill = await inquire(user, '530000000002');
  expect((await pay(user, { ...bill, customerId: '530000000003' })).code).toBe(
    'inquiry_required'
  );
});

test('a payment that the supplier charges differently is raised to staff', async () => {
  const user = await funded();
  const { body } = await pay(user, await inquire(user, '530000000004'));
  await sandbox.sendResult(body.id, 'success', {
    sn: 'SITI/TAG:900000/ADMIN:3000/TTAG:903000',
  });
  const alerts = await sandbox.context.db
    .selectFrom('alerts')
    .selectAll()
    .execute();
  expect(alerts).toMatchObject([
    { kind: 'bill_amount_differs', saleId: body.id },
  ]);
});

test("a paid bill shows its reference, and nothing of the supplier's amounts", async () => {
  const user = await funded();
  const { body } = await pay(user, await inquire(user, '530000000006'));
  await sandbox.sendResult(body.id, 'success', {
    sn: `SITI/ADMIN:1750/TTAG:${body.price}/REF:0PLN210Z88AB12`,
  });
  const found = async (q) =>
    (await user.call('GET', `/transactions?q=${q}`)).items;
  expect(await found('z88ab')).toMatchObject([{ sn: '0PLN210Z88AB12' }]);
  expect(await found('ADMIN:1750')).toEqual([]);
});

test('an inquiry ends after ten minutes, or at midnight in Jakarta', async () => {
  const user = await funded();
  const old = await inquire(user, '530000000005');
  await sandbox.advance(601);
  expect((await pay(user, old)).code).toBe('inquiry_expired');
  await sandbox.advanceToMidnight(-60);
  const late = await inquire(user, '530000000005');
  expect(late.expiresAt).toMatch(/T17:00:00.000Z$/);
  await sandbox.advance(61);
  expect((await pay(user, late)).code).toBe('inquiry_expired');
  expect(await user.balance()).toBe(1_000_000);
});

test("a meter's owner is looked up", async () => {
  const user = await funded();
  const lookUp = (destination) =>
    user.send('POST', '/lookups', {
      categoryCode: 'electricity_token',
      destination,
    });
  expect((await lookUp('5300 0000 001')).body).toEqual({
    customerName: 'SITI CONTOH',
    tariff: 'R1M',
    power: '900VA',
  });
  expect((await lookUp('53000099905')).code).toBe('customer_unknown');
  expect((await lookUp('53000099909')).code).toBe('service_busy');
});
