import { describe, expect, test } from 'vitest';
import { httpClient, randomPhone } from '../../../sandbox/src/testing/client';
import { useMarket } from './testing/useMarket';
import { openAlertKinds } from './testing/useShop';

const { sandbox, user, suppliers, sent, finish, stateOf, purchasesFor } =
  await useMarket('json');
const [{ link }] = suppliers;
const PRICE = 25_000;

const answer = (call, rc, more = {}) => ({
  status: 400,
  text: JSON.stringify({
    data: {
      ref_id: call.ref_id,
      status: 'Gagal',
      rc,
      message: 'Gagal',
      ...more,
    },
  }),
});
const loseReply = (_, deliver) => deliver().then(() => undefined);
const pass = async (...gaps) => {
  for (const seconds of gaps) await sandbox.advance(seconds);
};
const commands = () => link.calls.map((call) => call.commands);
const inquire = (customerId) =>
  user.call('POST', '/inquiries', { billerCode: 'PLNBILL', customerId });
const pay = ({ id, customerId }) =>
  sent({ productCode: 'PLNBILL', destination: customerId, inquiryId: id });

test('an order is settled by its signed webhook, and by no unsigned one', async () => {
  const sale = await sent();
  const [[{ reference }]] = await purchasesFor(sale);
  const data = { ref_id: String(reference), status: 'Gagal', rc: '02' };
  expect(
    (
      await httpClient(sandbox.url).send('POST', '/hooks/supplier/json', {
        data,
      })
    ).status
  ).toBe(401);
  await finish(0, sale, { status: 'success', sn: '0412345678' });
  expect(await user.transaction(sale.id)).toMatchObject({
    status: 'success',
    sn: '0412345678',
  });
  expect(link.calls).toMatchObject([{ max_price: PRICE }]);
});

test('a lost webhook is made up for by a check, a minute later at the soonest, and even the next day', async () => {
  await sandbox.advanceToMidnight(-80);
  const sale = await sent();
  await pass(30, 29);
  expect(link.calls).toHaveLength(1);
  await pass(2);
  await finish(0, sale, { status: 'success', notify: false });
  await pass(130);
  expect([link.calls.length, ...(await stateOf(sale))]).toEqual([
    3,
    'success',
    PRICE,
    [1],
  ]);
});

describe('an order that was never acknowledged', () => {
  test('is sent again after a minute, and bought once', async () => {
    link.meddle = loseReply;
    const sale = await sent();
    link.meddle = (_, deliver) => deliver();
    await finish(0, sale, { status: 'success', notify: false });
    await pass(59);
    expect(link.calls).toHaveLength(1);
    await pass(2);
    expect(await stateOf(sale)).toEqual(['success', PRICE, [1]]);
  });

  test('is sent again twice and no more, and a refusal then decides nothing', async () => {
    link.meddle = (call) =>
      link.calls.length === 1 ? undefined : answer(call, '68');
    const sale = await sent();
    await pass(61, 61, 61, 200, 1800, 700);
    expect([link.calls.length, ...(await stateOf(sale))]).toEqual([
      3,
      'pending',
      PRICE,
      [0],
    ]);
  });

  test('is not sent again after midnight', async () => {
    await sandbox.advanceToMidnight(-40);
    link.meddle = () => undefined;
    await sent();
    await pass(61, 61, 200);
    expect(link.calls).toHaveLength(1);
  });

  test('is not asked about after a restore, since that could buy it', async () => {
    link.meddle = () => undefined;
    const sale = await sent();
    await sandbox.context.db
      .updateTable('attempts')
      .set({ lineage: 0 })
      .where('saleId', '=', sale.id)
      .execute();
    await pass(61, 61, 200);
    expect([link.calls.length, ...(await stateOf(sale))]).toEqual([
      1,
      'pending',
      PRICE,
      [0],
    ]);
  });
});

test('a refunded order is never asked about', async () => {
  link.meddle = (call) => answer(call, '44');
  const sale = await sent();
  await pass(61, 200);
  expect([link.calls.length, ...(await stateOf(sale))]).toEqual([
    1,
    'refunded',
    0,
    [0],
  ]);
});

test('a taken reference goes to staff, even beside an earlier sale', async () => {
  const earlier = await sent();
  link.meddle = (call) => answer(call, '49');
  const sale = await sent({
    destination: earlier.destination,
    repeatOf: earlier.id,
  });
  expect((await user.transaction(sale.id)).status).toBe('pending');
  expect(await openAlertKinds(sandbox.context.db, sale)).toEqual([
    'duplicate_notice',
  ]);
});

test('after its throttle, it gets no order for a minute', async () => {
  link.meddle = (call) => answer(call, '85');
  expect((await stateOf(await sent()))[0]).toBe('refunded');
  link.meddle = (_, deliver) => deliver();
  await pass(59);
  expect((await user.order()).code).toBe('service_busy');
  await pass(2);
  expect(await stateOf(await sent())).toEqual(['pending', PRICE, [1]]);
});

describe('a bill', () => {
  test('is asked, paid and checked under one reference', async () => {
    const inquiry = await inquire('530000099908');
    expect(inquiry).toMatchObject({ months: 3, penalty: 6000, adminFee: 9000 });
    const sale = await pay(inquiry);
    await finish(0, sale, { status: 'success', notify: false });
    await pass(61);
    expect(await stateOf(sale)).toEqual(['success', inquiry.total, [1]]);
    expect(commands()).toEqual(['inq-pasca', 'pay-pasca', 'status-pasca']);
    expect(new Set(link.calls.map(({ ref_id }) => ref_id)).size).toBe(1);
  });

  test('is not taken as paid when a check repeats its inquiry', async () => {
    let quote;
    link.meddle = async (_, deliver) => (quote = await deliver());
    const inquiry = await inquire('530000000003');
    link.meddle = (call) => (call.commands === 'pay-pasca' ? undefined : quote);
    const sale = await pay(inquiry);
    await pass(61);
    expect([commands().at(-1), ...(await stateOf(sale))]).toEqual([
      'status-pasca',
      'pending',
      inquiry.total,
      [0],
    ]);
  });

  test('whose payment never arrived is paid again', async () => {
    const inquiry = await inquire('530000000004');
    link.meddle = (_, deliver) =>
      link.calls.length === 2 ? undefined : deliver();
    const sale = await pay(inquiry);
    await pass(61, 61);
    expect(commands()).toEqual([
      'inq-pasca',
      'pay-pasca',
      'status-pasca',
      'pay-pasca',
    ]);
    expect((await stateOf(sale))[2]).toEqual([1]);
  });

  test('needs a new inquiry after a failure, even for a request that shared the first', async () => {
    link.meddle = async (_, deliver) => (
      await new Promise((go) => setTimeout(go, 300)),
      deliver()
    );
    const [one, other] = await Promise.all(
      [1, 2].map(() => inquire('530000000005'))
    );
    await finish(0, await pay(one), { status: 'failed' });
    expect(commands()).toEqual(['inq-pasca', 'pay-pasca']);
    await expect(pay(other)).rejects.toThrow('inquiry_expired');
  });
});

describe('an open amount', () => {
  const topUp = (amount) => sent({ productCode: 'DANABEBAS', amount });

  test('is asked about and then paid', async () => {
    const sale = await topUp(37_000);
    await finish(0, sale, { status: 'success' });
    expect(await stateOf(sale)).toEqual(['success', 38_000, [1]]);
    expect(commands()).toEqual(['inq-pasca', 'pay-pasca']);
    expect((await purchasesFor(sale))[0][0].cost).toBe(37_200);
  });

  test('is refunded unpaid when its inquiry is refused or lost', async () => {
    const refused = await topUp(37_500);
    link.meddle = loseReply;
    const lost = await topUp(37_000);
    expect([await stateOf(refused), await stateOf(lost)]).toEqual([
      ['refunded', 0, [0]],
      ['refunded', 0, [0]],
    ]);
    expect(commands()).toEqual(['inq-pasca', 'inq-pasca']);
  });
});

test('a wallet’s owner is a product, and a meter’s has a route of its own', async () => {
  const lookUp = (request) => user.call('POST', '/lookups', request);
  expect(
    (
      await lookUp({
        categoryCode: 'e_wallet',
        operator: 'OVO',
        destination: randomPhone(),
      })
    ).customerName
  ).toMatch(/^\w+ CONTOH$/);
  await sandbox.context.db
    .updateTable('lookups')
    .set({ supplierCode: 'inquiry-pln' })
    .where('operator', 'is', null)
    .execute();
  expect(
    await lookUp({
      categoryCode: 'electricity_token',
      destination: '14000000001',
    })
  ).toMatchObject({ tariff: 'R1M', power: '900VA' });
  expect(link.calls).toHaveLength(1);
});
