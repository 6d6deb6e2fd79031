import { beforeEach, describe, expect, test } from 'vitest';
import { HOOK_SECRET } from '../../../sandbox/src/demoSettings';
import { postPayment } from '../../../sandbox/src/paymentListener';
import { withKey } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { holdTotals } from './testing/holdTotals';

const HOUR = 3600;
const sandbox = useSandbox();
let user;
beforeEach(async () => {
  user = await sandbox.signUp();
});

const create = (amount, method = 'bank_bca', key) =>
  user.send('POST', '/deposits', { amount, method }, withKey(key));
const read = ({ id }) => user.call('GET', `/deposits/${id}`);
const cancel = ({ id }) => user.send('POST', `/deposits/${id}/cancel`);
const recorded = (key) =>
  sandbox.context.db
    .selectFrom('payments')
    .innerJoin('sightings', 'paymentId', 'payments.id')
    .selectAll('payments')
    .where('key', 'like', `${key}%`)
    .orderBy('key')
    .execute();

/** Leaves `requested + 1` as the only free total. */
const holdAllButOne = (method, requested) =>
  holdTotals(sandbox, method, requested + 2, requested + 999);

describe('creating', () => {
  test.each([
    ['bank_bris', 24 * HOUR, 'accountNumber'],
    ['qris', HOUR / 2, 'qrString'],
    ['store_cash', 24 * HOUR, 'payCode'],
  ])(
    '%s lasts %i s, shows %s only while waiting, and is credited in full',
    async (method, seconds, instruction) => {
      const deposit = await user.deposit(10_000_000, method);
      expect(deposit.uniqueCode > 0).toBe(method === 'bank_bris');
      expect(deposit.payAmount).toBe(10_000_000 + deposit.uniqueCode);
      expect(
        Date.parse(deposit.expiresAt) - Date.parse(deposit.createdAt)
      ).toBe(seconds * 1000);
      expect(deposit[instruction]).toBeTruthy();
      await sandbox.pay(deposit);
      expect(await read(deposit)).toMatchObject({
        status: 'paid',
        [instruction]: null,
      });
      expect((await user.call('GET', '/ledger')).items).toMatchObject([
        {
          type: 'deposit',
          amount: deposit.payAmount,
          balanceAfter: deposit.payAmount,
          refKind: 'deposit',
          refId: deposit.id,
        },
      ]);
    }
  );

  test.each([9999, 10_000_001, 0, -50_000])(
    '%i is out of range',
    async (amount) => {
      expect((await create(amount)).code).toBe('amount_out_of_range');
    }
  );

  test('a repeated key gives the same deposit, and a fourth must wait', async () => {
    const { body } = await create(50_000, 'bank_bca', 'key');
    expect((await create(50_000, 'bank_bca', 'key')).body.id).toBe(body.id);
    expect((await create(60_000, 'bank_bca', 'key')).code).toBe('key_reused');
    await create(50_000);
    await create(50_000);
    expect((await create(50_000)).code).toBe('too_many_deposits');
    await cancel(body);
    expect((await create(50_000)).code).toBe('ok');
    const first = await user.call('GET', '/deposits?limit=3');
    expect(
      (await user.call('GET', `/deposits?cursor=${first.nextCursor}`)).items
    ).toMatchObject([{ id: body.id, status: 'cancelled' }]);
  });

  test('a round total is never asked for', async () => {
    await holdAllButOne('bank_bni', 70_999);
    expect((await create(70_999, 'bank_bni')).code).toBe('no_unique_code');
  });

  test('once the totals run out, the nearest free amount is offered, or the next account used', async () => {
    await holdTotals(sandbox, 'bank_bca', 100_001, 101_999);
    const { error } = (await create(100_000)).body;
    expect(error).toMatchObject({
      code: 'no_unique_code',
      nearestAmount: 99_000,
    });
    expect((await create(error.nearestAmount)).code).toBe('ok');

    const accounts = sandbox.context.settings.deposits.banks.bank_bca;
    accounts.push({ accountNumber: '0007770001', accountHolder: 'PT KEDUA' });
    const deposit = await user.deposit(100_000);
    accounts.pop();
    expect(deposit).toMatchObject({
      accountNumber: '0007770001',
      accountHolder: 'PT KEDUA',
    });
    expect(await sandbox.pay(deposit, { account: '0001234561' })).toEqual({
      status: 'unmatched',
    });
    expect(await sandbox.pay(deposit, { account: '000-777-0001' })).toEqual({
      status: 'credited',
    });
  });

  test('only the methods that are set up are offered', async () => {
    delete sandbox.context.settings.deposits.banks.bank_bri;
    expect((await user.call('GET', '/catalogue')).depositMethods).not.toContain(
      'bank_bri'
    );
    expect((await create(50_000, 'bank_bri')).code).toBe('method_unavailable');
  });
});

describe('payments', () => {
  test('a repeat is credited once, and a second payment waits for staff', async () => {
    const deposit = await user.deposit(50_000);
    await Promise.all(
      [1, 2, 3].map(() => sandbox.pay(deposit, { id: 'twice-1' }))
    );
    await sandbox.pay(deposit, { id: 'twice-2' });
    expect(await user.balance()).toBe(deposit.payAmount);
    expect(await recorded('twice')).toMatchObject([
      { status: 'credited' },
      { status: 'unmatched', unmatchedReason: 'already_paid' },
    ]);
  });

  test.each([
    ['rounded', 'bank_bca', { amount: 50_000 }, 'no_deposit'],
    ['other-bank', 'bank_bca', { method: 'bank_bris' }, 'no_deposit'],
    [
      'too-early',
      'bank_bca',
      { paidAt: '2020-01-01T00:00:00+07:00' },
      'no_deposit',
    ],
    ['short', 'qris', { amount: 49_000 }, 'wrong_amount'],
    ['unreferenced', 'qris', { reference: null }, 'no_deposit'],
  ])(
    'a %s payment is kept and not credited',
    async (id, method, changes, unmatchedReason) => {
      const deposit = await user.deposit(50_000, method);
      await sandbox.pay(deposit, { id, ...changes });
      expect([(await read(deposit)).status, await user.balance()]).toEqual([
        'waiting',
        0,
      ]);
      expect(await recorded(id)).toMatchObject([
        { status: 'unmatched', unmatchedReason },
      ]);
    }
  );

  test('other money under a known id is kept too', async () => {
    await sandbox.pay({ method: 'qris', payAmount: 11_000 }, { id: 'reused' });
    await sandbox.pay({ method: 'qris', payAmount: 12_000 }, { id: 'reused' });
    expect(await recorded('reused')).toMatchObject([
      { amount: 11_000 },
      { amount: 12_000, unmatchedReason: 'id_reused' },
    ]);
  });

  test('lateness goes by when the money was paid, not by when the notice came', async () => {
    const [timely, late] = [
      await user.deposit(50_000),
      await user.deposit(60_000),
    ];
    const paidAt = await sandbox.now();
    await sandbox.advance(24 * HOUR + 1);
    expect(await read(late)).toMatchObject({
      status: 'expired',
      accountNumber: null,
    });
    expect((await cancel(late)).code).toBe('not_cancellable');
    await sandbox.pay(late, { id: 'late' });
    await sandbox.pay(timely, { paidAt });
    expect(await user.balance()).toBe(timely.payAmount);
    expect(await recorded('late')).toMatchObject([
      { unmatchedReason: 'late', depositId: late.id },
    ]);
  });

  test('a payment after a cancel waits for staff, and one before it is credited', async () => {
    const [before, after] = [
      await user.deposit(50_000),
      await user.deposit(60_000),
    ];
    const paidAt = await sandbox.now();
    await sandbox.advance(5);
    await cancel(before);
    await cancel(after);
    expect(await sandbox.pay(before, { paidAt })).toEqual({
      status: 'credited',
    });
    expect(await sandbox.pay(after)).toEqual({ status: 'unmatched' });
    expect(await user.balance()).toBe(before.payAmount);
  });

  test('a payment racing a cancel is credited or kept, and the deposit says which', async () => {
    for (let round = 0; round < 10; round += 1) {
      const deposit = await user.deposit(50_000, 'qris');
      const before = await user.balance();
      const [payment] = await Promise.all([
        sandbox.pay(deposit),
        cancel(deposit),
      ]);
      expect([
        ['credited', 'paid', 50_000],
        ['unmatched', 'cancelled', 0],
      ]).toContainEqual([
        payment.status,
        (await read(deposit)).status,
        (await user.balance()) - before,
      ]);
    }
  });

  test('an amount is held for 72 hours, and a late notice never credits its next holder', async () => {
    await holdAllButOne('bank_mandiri', 80_000);
    const first = await user.deposit(80_000, 'bank_mandiri');
    const paidAt = await sandbox.now();
    await sandbox.advance((24 + 71) * HOUR);
    expect((await create(80_000, 'bank_mandiri')).code).toBe('no_unique_code');
    await sandbox.advance(2 * HOUR);
    const stranger = await sandbox.signUp();
    expect((await stranger.deposit(80_000, 'bank_mandiri')).payAmount).toBe(
      first.payAmount
    );
    await sandbox.pay(first, { paidAt });
    expect([await user.balance(), await stranger.balance()]).toEqual([
      80_001, 0,
    ]);
  });

  test('with unique amounts, QRIS is matched without its reference', async () => {
    sandbox.context.settings.deposits.qris.uniqueAmounts = true;
    const deposit = await user.deposit(50_000, 'qris');
    sandbox.context.settings.deposits.qris.uniqueAmounts = false;
    expect(deposit.qrString).toContain(`5405${deposit.payAmount}`);
    await sandbox.pay(deposit, { reference: 'ACQUIRER-1' });
    expect(await user.balance()).toBe(50_000 + deposit.uniqueCode);
  });

  test('a badly signed payment is refused and not recorded', async () => {
    const { method, payAmount: amount } = await user.deposit(50_000);
    const payment = {
      id: 'forged',
      method,
      amount,
      paidAt: await sandbox.now(),
    };
    expect(
      (
        await postPayment(
          sandbox.url,
          `whsec_${btoa('another secret')}`,
          payment
        )
      ).status
    ).toBe(401);
    expect(
      (await sandbox.send('POST', '/hooks/payments', payment)).status
    ).toBe(401);
    expect(await recorded('forged')).toEqual([]);
  });

  test('a signed payment that cannot be read names the field, and staff are told', async () => {
    const answer = await postPayment(sandbox.url, HOOK_SECRET, {
      id: 'odd',
      method: 'qris',
      amount: '50.000',
      paidAt: new Date(),
    });
    expect((await answer.json()).error).toMatchObject({
      code: 'invalid_request',
      field: 'amount',
    });
    expect(
      await sandbox.context.db.selectFrom('alerts').select('kind').execute()
    ).toContainEqual({ kind: 'payment_unreadable' });
  });
});
