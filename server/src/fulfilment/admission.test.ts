import { describe, expect, onTestFinished, test } from 'vitest';
import { eventually } from '../../../sandbox/src/testing/client';
import { startTestSandbox } from '../../../sandbox/src/testing/startTestSandbox';
import { FAITHFUL } from '../../../sandbox/src/testing/supplierLink';
import { signInToOffice } from '../office/testing/staffClient';
import { activate } from './testing/activate';
import { held, useShop } from './testing/useShop';

const { link, sandbox, user, sent, stateOf, callsFor, alertsFor } =
  await useShop({ maxCalls: 2 });

const CHEAP = { productCode: 'TSEL5' };
const richUser = () => sandbox.signUp({ balance: 10_000_000 });

/** Orders one at a time until one is refused, and gives those that were debited. */
async function buyUntilRefused(buyer, between = sandbox.workers.runDue) {
  const debited = [];
  for (;;) {
    const { code, body } = await buyer.order(CHEAP);
    if (code !== 'ok') {
      expect(body.error.message).toBe(
        'Service busy, your balance was not charged'
      );
      return debited;
    }
    debited.push(body);
    await between();
  }
}

async function cutLink() {
  await link.setOpen(false);
  // Gives the server time to see its idle connections close.
  await sandbox.now();
}

describe('while the balance route answers', () => {
  test.each([
    ['serves a page', () => sandbox.setSupplier('maintenance'), 'with errors'],
    ['gives no answer', () => (link.meddle = () => undefined), 'Not answering'],
    [
      'refuses our login',
      () => (link.meddle = () => 'R#0 GAGAL. Pin Salah'),
      'our login',
    ],
  ])(
    'an order route that %s stops sales until it is cured',
    async (_, fallIll, state) => {
      await sent();
      await fallIll();
      expect(await buyUntilRefused(await richUser())).toHaveLength(5);
      const office = await signInToOffice(sandbox.url);
      expect((await office.open('')).text).toContain(state);
      const inquiry = { billerCode: 'PLNBILL', customerId: '530000000001' };
      expect((await user.send('POST', '/inquiries', inquiry)).code).toBe(
        'service_busy'
      );

      link.meddle = FAITHFUL;
      await sandbox.world.store
        .updateTable('sandboxState')
        .set({ supplierMode: 'hold' })
        .execute();
      await sandbox.advance(3);
      expect((await user.order()).code).toBe('ok');
    }
  );

  test('an empty deposit stops sales until it is refilled', async () => {
    await sent();
    await sandbox.setSupplier('hold', { balance: 900 });
    const buyer = await richUser();
    expect(await buyUntilRefused(buyer)).toHaveLength(5);
    expect(await buyer.balance()).toBe(10_000_000);
    expect(await alertsFor()).toContain('supplier_balance_empty');
    await sandbox.setSupplier('hold', { balance: 900_000_000 });
    expect((await user.order()).code).toBe('ok');
  });

  test('a fault that no probe can see is retried with a trickle of orders', async () => {
    await sent();
    link.meddle = ({ check }, deliver) => (check ? deliver() : '<h1>Oops</h1>');
    await buyUntilRefused(await richUser());
    link.meddle = FAITHFUL;
    await eventually(async () => (await user.order(CHEAP)).code === 'ok');
    await sandbox.workers.runDue();
    expect(sandbox.context.suppliers[0].health.isSound).toBe(true);
  });
});

describe('a supplier that gives no connection', () => {
  test('for three seconds, again and again, only delays sales', async () => {
    const sales = [];
    for (let flap = 0; flap < 3; flap += 1) {
      await cutLink();
      sales.push(await sent());
      await sandbox.advance(3);
      sales.push(await sent(CHEAP));
      await link.setOpen(true);
      await sandbox.advance(1);
    }
    for (const sale of sales)
      expect(await stateOf(sale)).toEqual(['pending', 25_000 - 3 * 5400, 1]);
  });

  test('for longer has the waiting sale refunded, and the next refused until it is back', async () => {
    await cutLink();
    const sale = await sent();
    await sandbox.advance(19);
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 0]);
    await sandbox.advance(1);
    await user.settled(sale.id);
    expect((await user.order()).status).toBe(503);
    expect((await user.call('GET', '/transactions')).items).toHaveLength(1);
    await link.setOpen(true);
    await sandbox.advance(1);
    expect(await stateOf(sale)).toEqual(['refunded', 100_000, 0]);
    expect((await user.order()).code).toBe('ok');
  });

  test("keeps a batch's unsent serials for 30 minutes", async () => {
    await cutLink();
    const [serial] = await activate(user, 3);
    await sandbox.advance(29 * 60);
    expect(await stateOf(serial)).toEqual(['pending', 73_000, 0]);
    await sandbox.advance(60);
    expect(await stateOf(serial)).toEqual(['refunded', 100_000, 0]);
  });

  test('never fails a sale that was already sent', async () => {
    const sale = await sent();
    await cutLink();
    await sandbox.advance(3600);
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 1]);
  });
});

test('orders beyond what a hanging supplier can take are refused, and those queued expire unsent', async () => {
  const buyer = await richUser();
  const hang = held();
  onTestFinished(hang.release);
  link.meddle = (_, deliver) => hang.promise.then(deliver);
  const debited = await buyUntilRefused(buyer, () => {});
  await eventually(() => link.calls.length === 2);
  await sandbox.world.clock.advance(120_000);
  await eventually(
    async () => (await buyer.balance()) === 10_000_000 - 2 * 5400
  );
  hang.release();
  await sandbox.workers.runDue();
  expect(debited.length).toBeGreaterThan(2);
  expect(link.calls.filter(({ check }) => !check)).toHaveLength(2);
});

test('sends that get 429 slow down and heal, and none is bought twice', async () => {
  const { pace } = sandbox.context.suppliers[0];
  const tooMany = { status: 429, text: 'Too Many Requests' };
  link.meddle = () => tooMany;
  const turnedAway = await sent();
  expect(pace.callsAtOnce).toBe(1);
  link.meddle = (_, deliver) => deliver().then(() => tooMany);
  const taken = await sent();
  link.meddle = FAITHFUL;
  await sandbox.sendResult(taken.id, 'success', { notify: false });
  await sandbox.advance(1);
  expect(await stateOf(turnedAway)).toEqual(['pending', 50_000, 1]);
  expect(await stateOf(taken)).toEqual(['success', 50_000, 1]);
  expect(new Set(callsFor(taken).map(({ refID }) => refID)).size).toBe(1);
  expect(pace.callsAtOnce).toBe(2);
});

test('with no worker running, orders are refused', async () => {
  const idle = await startTestSandbox({
    adjust: (settings) => ({ ...settings, runsWorkers: false }),
  });
  onTestFinished(idle.stop);
  const buyer = await idle.signUp({ balance: 100_000 });
  expect((await buyer.order()).code).toBe('service_busy');
  expect(await buyer.balance()).toBe(100_000);
  const office = await signInToOffice(idle.url);
  expect((await office.open('')).text).toContain('No worker is running');
});

test('a repeated request still gets its sale while new orders are refused', async () => {
  const fields = { destination: '081200000777' };
  const { body } = await user.order(fields, 'key');
  await sandbox.workers.runDue();
  await cutLink();
  await sandbox.advance(10);
  await sandbox.advance(5);
  expect((await user.order()).code).toBe('service_busy');
  expect((await user.order(fields, 'key')).body.id).toBe(body.id);
});
