import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { eventually } from '../../../sandbox/src/testing/client';
import {
  FAITHFUL,
  sendCallback,
} from '../../../sandbox/src/testing/supplierLink';
import { activate } from './testing/activate';
import { held, useShop } from './testing/useShop';

const { link, sandbox, user, sent, stateOf, callsFor, alertsFor } =
  await useShop();

const sendsFor = (sale) => callsFor(sale).filter(({ check }) => !check);

async function minutesPass(count) {
  for (let minute = 0; minute < count; minute += 1) await sandbox.advance(60);
}

describe('callbacks', () => {
  test('a repeated failure refunds once', async () => {
    const sale = await sent();
    await Promise.all(
      [1, 2, 3].map(() => sandbox.sendResult(sale.id, 'failed'))
    );
    expect(await stateOf(sale)).toEqual(['refunded', 100_000, 1]);
  });

  test('a lost one is made up for by a check', async () => {
    const sale = await sent();
    await sandbox.sendResult(sale.id, 'success', {
      sn: 'ABC.123',
      notify: false,
    });
    await sandbox.advance(30);
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 1]);
    await sandbox.advance(31);
    expect(await stateOf(sale)).toEqual(['success', 75_000, 1]);
    expect((await user.transaction(sale.id)).sn).toBe('ABC.123');
    expect(sendsFor(sale)).toHaveLength(1);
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
    const sale = await sent();
    expect(await stateOf(sale)).toEqual(['success', 75_000, 1]);
    expect(await alertsFor(sale)).toEqual([]);
  });

  test.each([
    ['success', 'failed', ['success', 75_000, 1]],
    ['failed', 'success', ['refunded', 100_000, 1]],
  ])(
    '%s and then %s moves no more money, and is raised',
    async (first, second, state) => {
      const sale = await sent();
      await sandbox.sendResult(sale.id, first);
      await sandbox.sendResult(sale.id, second);
      expect(await stateOf(sale)).toEqual(state);
      expect(await alertsFor(sale)).toEqual(['contradiction']);
    }
  );

  test('one with a wrong secret is refused, and one about no order is acknowledged', async () => {
    const sale = await sent();
    const failure = { refid: callsFor(sale)[0].refID, message: 'GAGAL' };
    expect(await sendCallback(sandbox.url, failure, 'guess')).toBe(401);
    expect(await sendCallback(sandbox.url, { message: 'Tiket SUKSES' })).toBe(
      200
    );
    expect(
      await sendCallback(sandbox.url, { ...failure, refid: sale.reference })
    ).toBe(200);
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 1]);
  });

  test.each([true, false])(
    'a missing SN is filled in later (by callback: %s)',
    async (notify) => {
      const sale = await sent();
      const sn = `LATE-${sale.reference}`;
      await sandbox.sendResult(sale.id, 'success', { sn: '' });
      expect(await user.transaction(sale.id)).toMatchObject({
        status: 'success',
        sn: null,
      });
      await sandbox.sendResult(sale.id, 'success', { sn, notify });
      if (!notify) await sandbox.advance(61);
      expect(
        (await user.call('GET', '/transactions?q=late1')).items
      ).toMatchObject([{ sn }]);
    }
  );
});

describe('replies', () => {
  test.each([
    ['lost', undefined],
    ['unreadable', '<h1>502 Bad Gateway</h1>'],
    ['mere receipt of a', 'Request berhasil diterima'],
    ['misdirected', 'S10.081299990000 SUKSES. SN: 77'],
  ])(
    'a %s one leaves the sale pending until a check settles it',
    async (_, reply) => {
      link.meddle = (__, deliver) => deliver().then(() => reply);
      const sale = await sent();
      expect(await stateOf(sale)).toEqual(['pending', 75_000, 1]);
      link.meddle = FAITHFUL;
      await sandbox.sendResult(sale.id, 'failed', { notify: false });
      await sandbox.advance(61);
      expect(await stateOf(sale)).toEqual(['refunded', 100_000, 1]);
      expect(sendsFor(sale)).toHaveLength(1);
    }
  );

  test('a check that itself fails refunds nothing', async () => {
    const sale = await sent();
    link.meddle = () => 'Cek status gagal, silakan ulangi';
    await sandbox.advance(61);
    expect(callsFor(sale)).toHaveLength(2);
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 1]);
  });

  test('a partial delivery goes to staff', async () => {
    link.meddle = ({ refID }) => `R#${refID}, status SUKSES SEBAGIAN. SN: 1`;
    const sale = await sent();
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 0]);
    expect(await alertsFor(sale)).toEqual(['partly_delivered']);
  });

  test("the seller's empty balance refunds, and never reads as the user's", async () => {
    link.meddle = ({ refID }) =>
      `R#${refID} GAGAL. Saldo tidak cukup. Hrg 24.625, Saldo 900`;
    const refunded = await user.transaction((await sent()).id);
    expect(refunded).toMatchObject({
      status: 'refunded',
      failReason: 'unavailable',
    });
    expect(JSON.stringify(refunded)).not.toMatch(/Saldo|\b24\.?625\b/);
    expect(await alertsFor()).toEqual(['supplier_balance_empty']);
  });
});

describe('a send that is lost', () => {
  test('is sent again under its reference once a check finds nothing', async () => {
    link.meddle = () => undefined;
    const sale = await sent();
    link.meddle = FAITHFUL;
    await sandbox.advance(61);
    const [first, again] = sendsFor(sale);
    expect(again).toEqual(first);
    await sandbox.sendResult(sale.id, 'success');
    expect(await stateOf(sale)).toEqual(['success', 75_000, 1]);
  });

  test('is sent again at most twice, then flagged after 30 minutes and checked less often', async () => {
    link.meddle = ({ check }, deliver) => (check ? deliver() : undefined);
    const sale = await sent();
    await minutesPass(29);
    expect((await user.transaction(sale.id)).flaggedAt).toBeNull();
    const callsBefore = callsFor(sale).length;
    await minutesPass(30);
    expect(callsFor(sale).length - callsBefore).toBe(3);
    expect(sendsFor(sale)).toHaveLength(3);
    expect((await user.transaction(sale.id)).flaggedAt).not.toBeNull();
    expect(await stateOf(sale)).toEqual(['pending', 75_000, 0]);
  });

  test('is not failed by a refusal of its resend', async () => {
    await sent({ productCode: 'TSEL5' });
    link.meddle = () => undefined;
    const sale = await sent();
    link.meddle = ({ check }, deliver) =>
      check ? deliver() : 'R#0 GAGAL. Pin Salah';
    await sandbox.advance(61);
    expect(sendsFor(sale)).toHaveLength(2);
    expect((await stateOf(sale))[0]).toBe('pending');
  });

  test('is not sent again after 30 minutes', async () => {
    link.meddle = () => undefined;
    const sale = await sent();
    link.meddle = FAITHFUL;
    await sandbox.advance(30 * 60);
    expect(callsFor(sale).map(({ check }) => check)).toEqual([undefined, '1']);
  });
});

describe('midnight in Jakarta', () => {
  test.each([
    ['23:57', -180, 60],
    ['23:58:30', -90, 30],
  ])(
    'a sale that goes pending at %s is asked about before it',
    async (_, offset, wait) => {
      await sandbox.advanceToMidnight(offset);
      const sale = await sent();
      await sandbox.sendResult(sale.id, 'success', { notify: false });
      await sandbox.advance(wait);
      expect(await stateOf(sale)).toEqual(['success', 75_000, 1]);
    }
  );

  test('no sale is asked about across it', async () => {
    await sandbox.advanceToMidnight(-100);
    const sale = await sent();
    await sandbox.advance(3600);
    expect(callsFor(sale)).toHaveLength(1);
    await sandbox.sendResult(sale.id, 'success');
    expect(await stateOf(sale)).toEqual(['success', 75_000, 1]);
  });
});

describe('turns', () => {
  test("neither a slow order nor 200 serials hold up another user's order", async () => {
    const shop = await sandbox.signUp({ balance: 2_000_000 });
    const slow = held();
    link.meddle = async ({ product }, deliver) => {
      if (product !== 'TSELDATA25') await slow.promise;
      return deliver();
    };
    const serialsSent = () =>
      link.calls.filter(({ product }) => product === 'TSELVOUCHER').length;
    await activate(shop, 200);
    const stuck = await shop.buy({ productCode: 'TSEL5' });
    await eventually(() => callsFor(stuck).length > 0 && serialsSent() >= 8);

    const sale = await user.buy();
    await sandbox.sendResult(sale.id, 'success');
    expect(await stateOf(sale)).toEqual(['success', 75_000, 1]);
    expect(serialsSent()).toBe(8);
    slow.release();
    await sandbox.workers.runDue();
    expect(serialsSent()).toBe(200);
  });

  test("shops' batches take turns, however many one shop has queued", async () => {
    const [busy, other] = [
      await sandbox.signUp({ balance: 2_000_000 }),
      await sandbox.signUp({ balance: 2_000_000 }),
    ];
    const gate = held();
    link.meddle = (_, deliver) => gate.promise.then(deliver);
    for (let batch = 0; batch < 3; batch += 1) await activate(busy, 50);
    const late = await activate(other, 30);
    gate.release();
    await sandbox.workers.runDue();
    const places = late.map((sale) => link.calls.indexOf(callsFor(sale)[0]));
    // Every other serial is theirs, give or take the eight that go at once.
    expect(Math.max(...places)).toBeGreaterThan(60 - 16);
    expect(Math.max(...places)).toBeLessThan(60 + 16);
  });

  test('a new sale is checked before 5,000 old ones', async () => {
    const { db } = sandbox.context;
    const old = await sent();
    const fresh = await sent();
    const gate = held();
    link.meddle = (_, deliver) => gate.promise.then(deliver);
    await sql`
      insert into attempts (reference, sale_id, supplier_id, supplier_code, lineage, status, lane, turn, step, calls, due_at, expires_at, first_sent_at)
      select n, sale_id, supplier_id, supplier_code, lineage, 'failed', lane, 0, step, 1, due_at - interval '30 seconds', expires_at, first_sent_at
      from attempts, generate_series(1, 5000) n where sale_id = ${old.id}
    `.execute(db);
    const advancing = sandbox.advance(61);
    await eventually(
      () => link.calls.filter(({ check }) => check).length === 16
    );
    const firstChecks = callsFor(fresh).length;
    await db.deleteFrom('attempts').where('reference', '<=', 5000).execute();
    gate.release();
    await advancing;
    expect(firstChecks).toBe(2);
  });
});
