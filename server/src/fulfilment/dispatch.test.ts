import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { eventually, PIN, withKey } from '../../../sandbox/src/testing/client';
import {
  FAITHFUL,
  sendCallback,
  startSupplierLink,
} from '../../../sandbox/src/testing/supplierLink';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const link = await startSupplierLink();
const sandbox = useSandbox({ adjust: link.attach });
afterAll(() => link.setOpen(false));

let user;
beforeEach(async () => {
  link.meddle = FAITHFUL;
  await link.setOpen(true);
  await sandbox.setSupplier('hold');
  user = await sandbox.signUp({ balance: 100_000 });
});

async function sent(fields) {
  const order = await user.buy(fields);
  await sandbox.workers.runDue();
  return order;
}

/** The order's status, the balance, and how often the supplier was told to buy it. */
async function stateOf({ id }) {
  const bought = (await sandbox.purchases()).filter(
    ({ transactionId }) => transactionId === id
  );
  const sends = bought.reduce((sum, purchase) => sum + purchase.sends, 0);
  return [(await user.transaction(id)).status, await user.balance(), sends];
}

const callsFor = ({ reference }) =>
  link.calls.filter(({ refID }) => refID === reference);

async function alertsFor({ id }) {
  const alerts = await sandbox.context.db
    .selectFrom('alerts')
    .select('kind')
    .where('transactionId', '=', id)
    .execute();
  return alerts.map(({ kind }) => kind);
}

function held() {
  let release;
  const promise = new Promise((resolve) => (release = resolve));
  return { promise, release };
}

describe('callbacks', () => {
  test('a repeated failure refunds once', async () => {
    const order = await sent();
    await Promise.all(
      [1, 2, 3].map(() => sandbox.sendResult(order.id, 'failed'))
    );
    expect(await stateOf(order)).toEqual(['refunded', 100_000, 1]);
  });

  test('a lost one is made up for by a check', async () => {
    const order = await sent();
    await sandbox.sendResult(order.id, 'success', {
      sn: 'ABC.123',
      notify: false,
    });
    await sandbox.advance(30);
    expect(await stateOf(order)).toEqual(['pending', 75_000, 1]);
    await sandbox.advance(31);
    expect(await stateOf(order)).toEqual(['success', 75_000, 1]);
    expect((await user.transaction(order.id)).sn).toBe('ABC.123');
  });

  test('one that comes before the reply stands', async () => {
    link.meddle = async ({ refID }, deliver) => {
      const reply = await deliver();
      await sendCallback(sandbox.url, {
        refid: refID,
        message: 'SUKSES. SN: EARLY',
      });
      return reply;
    };
    const order = await sent();
    expect(await stateOf(order)).toEqual(['success', 75_000, 1]);
    expect(await alertsFor(order)).toEqual([]);
  });

  test.each([
    ['success', 'failed', ['success', 75_000, 1]],
    ['failed', 'success', ['refunded', 100_000, 1]],
  ])(
    '%s and then %s moves no more money, and is raised',
    async (first, second, state) => {
      const order = await sent();
      await sandbox.sendResult(order.id, first);
      await sandbox.sendResult(order.id, second);
      expect(await stateOf(order)).toEqual(state);
      expect(await alertsFor(order)).toEqual(['contradiction']);
    }
  );

  test('one with a wrong secret is refused', async () => {
    const order = await sent();
    expect(
      await sendCallback(
        sandbox.url,
        { refid: order.reference, message: 'GAGAL' },
        'guess'
      )
    ).toBe(401);
    expect(await stateOf(order)).toEqual(['pending', 75_000, 1]);
  });

  test.each([true, false])(
    'a missing SN is filled in later (by callback: %s)',
    async (notify) => {
      const order = await sent();
      await sandbox.sendResult(order.id, 'success', { sn: '' });
      expect(await user.transaction(order.id)).toMatchObject({
        status: 'success',
        sn: null,
      });
      await sandbox.sendResult(order.id, 'success', { sn: 'LATE-1', notify });
      if (!notify) await sandbox.advance(61);
      expect(
        (await user.call('GET', '/transactions?q=late1')).items
      ).toMatchObject([{ sn: 'LATE-1' }]);
    }
  );
});

describe('replies', () => {
  test.each([
    ['lost', undefined],
    ['unreadable', '<h1>502 Bad Gateway</h1>'],
  ])(
    'a %s one leaves the order pending until a check settles it',
    async (_, reply) => {
      link.meddle = (__, deliver) => deliver().then(() => reply);
      const order = await sent();
      expect(await stateOf(order)).toEqual(['pending', 75_000, 1]);
      link.meddle = FAITHFUL;
      await sandbox.sendResult(order.id, 'failed', { notify: false });
      await sandbox.advance(61);
      expect(await stateOf(order)).toEqual(['refunded', 100_000, 1]);
    }
  );

  test('"not found" is no failure: the order is flagged after 30 minutes and checked less often', async () => {
    link.meddle = () => undefined;
    const order = await sent();
    link.meddle = FAITHFUL;
    const checksDuring = async (minutes) => {
      const before = callsFor(order).length;
      for (let minute = 0; minute < minutes; minute += 1)
        await sandbox.advance(60);
      return callsFor(order).length - before;
    };
    expect(await checksDuring(29)).toBe(10);
    expect((await user.transaction(order.id)).flaggedAt).toBeNull();
    expect(await checksDuring(30)).toBe(3);
    expect((await user.transaction(order.id)).flaggedAt).not.toBeNull();
    expect(await stateOf(order)).toEqual(['pending', 75_000, 0]);
  });

  test('"already done" to a first send is not taken for a success, then or later', async () => {
    link.meddle = ({ refID }) =>
      `R#${refID} sdh pernah jam 10:15, status Sukses. SN: OLD`;
    const order = await sent();
    await sandbox.advance(600);
    expect(await stateOf(order)).toEqual(['pending', 75_000, 0]);
    expect(await alertsFor(order)).toEqual(['reference_reused']);
  });

  test("the seller's empty balance refunds, and never reads as the user's", async () => {
    link.meddle = ({ refID }) =>
      `R#${refID} GAGAL. Saldo tidak cukup. Hrg 24.625, Saldo 900`;
    const refunded = await user.transaction((await sent()).id);
    expect(refunded).toMatchObject({
      status: 'refunded',
      failReason: 'unavailable',
    });
    expect(JSON.stringify(refunded)).not.toMatch(/Saldo|24\.?625/);
  });

  test('an inquiry that is pending is answered by its callback', async () => {
    link.meddle = async ({ refID }, deliver) => {
      const message = await deliver();
      setTimeout(
        () => sendCallback(sandbox.url, { refid: refID, message }),
        50
      );
      return `R#${refID} akan diproses`;
    };
    const { body } = await user.send('POST', '/inquiries', {
      billerCode: 'PLNBILL',
      customerId: '530000000001',
    });
    expect(body.total).toBeGreaterThan(60_000);
  });
});

describe('an unreachable supplier', () => {
  test('refunds the order that could not leave, and refuses the next until it is back', async () => {
    await link.setOpen(false);
    // Gives the server time to see its idle connections close.
    await sandbox.now();
    const order = await sent();
    expect(await stateOf(order)).toEqual(['refunded', 100_000, 0]);
    const { status, body } = await user.order();
    expect([status, body.error.message]).toEqual([
      503,
      'Service busy, your balance was not charged',
    ]);
    expect((await user.call('GET', '/transactions')).items).toHaveLength(1);
    await link.setOpen(true);
    await sandbox.advance(16);
    expect((await user.order()).code).toBe('ok');
  });

  test('never fails an order that was already sent', async () => {
    const order = await sent();
    await link.setOpen(false);
    await sandbox.advance(120);
    expect(await stateOf(order)).toEqual(['pending', 75_000, 1]);
  });
});

test('an order is never asked about across midnight in Jakarta', async () => {
  await sandbox.advanceToMidnight(-30);
  const order = await sent();
  await sandbox.advance(3600);
  expect(callsFor(order)).toHaveLength(1);
  await sandbox.sendResult(order.id, 'success');
  expect(await stateOf(order)).toEqual(['success', 75_000, 1]);
});

test("neither a slow order nor 200 serials hold up another user's order", async () => {
  const shop = await sandbox.signUp({ balance: 2_000_000 });
  const slow = held();
  link.meddle = async ({ product }, deliver) => {
    if (product !== 'TSELDATA25') await slow.promise;
    return deliver();
  };
  const destinations = Array.from({ length: 200 }, (_, at) =>
    String(100_000_000_000 + at)
  );
  await shop.call(
    'POST',
    '/orders/batch',
    { productCode: 'TSELVOUCHER', destinations, pin: PIN },
    withKey()
  );
  const stuck = await shop.buy({ productCode: 'TSEL5' });
  await eventually(() => callsFor(stuck).length > 0);

  const order = await user.buy();
  await sandbox.sendResult(order.id, 'success');
  expect(await stateOf(order)).toEqual(['success', 75_000, 1]);
  const serialsSent = () =>
    link.calls.filter(
      ({ product, check }) => product === 'TSELVOUCHER' && !check
    ).length;
  expect(serialsSent()).toBe(8);
  slow.release();
  await sandbox.workers.runDue();
  expect(serialsSent()).toBe(200);
});
