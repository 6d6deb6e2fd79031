import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { briStatement } from '../../../sandbox/src/bank/transfers';
import { PIN } from '../../../sandbox/src/testing/client';
import { auditMoney } from '../books/audit';
import { jakartaDate } from '../util/time';
import { DAY, HOUR, useCounter } from './testing/useCounter';

const CREDITED = 'payment credited';
const {
  sandbox,
  office,
  outcomesOf,
  pageOf,
  read,
  record,
  load,
  creditByPhone,
} = useCounter();
const midnight = async () => `${jakartaDate(await sandbox.now())}T00:00`;

describe.each([
  ['the time 00:00', async () => ({ paidAt: await midnight() })],
  ['the wrong bank', async () => ({ method: 'bank_bni' })],
])('a transfer recorded by hand with %s', (_, mistake) => {
  test.each(['reference', 'phone', 'phone, with no deposit'])(
    'and credited by %s is not credited again when the listener reports it',
    async (naming) => {
      const user = await sandbox.signUp();
      const deposit = await user.deposit(210_000);
      const { path } = await record(deposit, await mistake());
      if (naming === 'reference') {
        await (
          await office()
        ).act(path, CREDITED, { beneficiary: deposit.reference });
      } else {
        await creditByPhone(
          path,
          user,
          naming === 'phone' ? {} : { deposit: 'none' }
        );
      }
      expect(await sandbox.pay(deposit)).toEqual({ status: 'unmatched' });

      const held = await pageOf(deposit.payAmount);
      const refused = await (await office()).act(held, CREDITED);
      expect(refused.text).toMatch(
        /Nothing was changed.*May be credited already.*Payments like it.*Credited/
      );
      expect(await user.balance()).toBe(deposit.payAmount);
    }
  );
});

test('a second record of a paid deposit is refused, unless staff state that it is other money', async () => {
  const user = await sandbox.signUp();
  const deposit = await user.deposit(220_000);
  await sandbox.pay(deposit);
  const { path } = await record(deposit, { method: 'bank_bni' });
  const staff = await office();
  const beneficiary = deposit.reference;

  expect((await staff.act(path, CREDITED, { beneficiary })).text).toContain(
    'is already paid'
  );
  expect((await creditByPhone(path, user)).done.text).toContain(
    'already credited to this user'
  );
  const stranger = await sandbox.signUp();
  expect((await creditByPhone(path, stranger)).done.text).toContain(
    'already credited to another user'
  );
  expect(await user.balance()).toBe(deposit.payAmount);

  await staff.act(path, CREDITED, { beneficiary, ifCredited: 'other' });
  expect(await user.balance()).toBe(2 * deposit.payAmount);
  expect((await read(user, deposit)).creditedPayments).toHaveLength(2);
});

test.each([
  ['the listener', 23_000, (late) => sandbox.pay(late)],
  ['hand', 24_000, (late) => record(late, { reference: late.reference })],
  ['hand with no reference', 25_000, (late) => record(late)],
])(
  'a late QRIS payment from %s does not hold back the next of that amount',
  async (_, amount, report) => {
    const user = await sandbox.signUp();
    const late = await user.deposit(amount, 'qris');
    await sandbox.advance(32 * 60);
    await report(late);
    await creditByPhone(await pageOf(amount), user);
    expect(await sandbox.pay(await user.deposit(amount, 'qris'))).toEqual({
      status: 'credited',
    });
    expect(await user.balance()).toBe(2 * amount);
  }
);

test('a user sees a short payment, also once its deposit has expired', async () => {
  const user = await sandbox.signUp();
  const deposit = await user.deposit(26_000, 'qris');
  await sandbox.pay(deposit, { amount: 20_500 });
  await sandbox.advance(HOUR);
  expect(await read(user, deposit)).toMatchObject({
    status: 'expired',
    heldPayments: [{ amount: 20_500, reason: 'wrong_amount' }],
  });
});

test.each([
  ['rounded down', 270_000, () => ({ amount: 270_000 }), 'rounded or mistyped'],
  ['rounded up', 280_000, () => ({ amount: 281_000 }), 'rounded or mistyped'],
  [
    'paid at another bank',
    290_000,
    () => ({ method: 'bank_bni' }),
    'at another bank',
  ],
  [
    'dated another day',
    300_000,
    (at) => ({ paidAt: new Date(at - 2 * DAY * 1000) }),
    'at another time',
  ],
])(
  'a total that is %s is suggested, and not credited',
  async (_, amount, miss, why) => {
    const user = await sandbox.signUp({ name: 'Wati Lestari' });
    const deposit = await user.deposit(amount);
    const changes = { reference: null, ...miss(await sandbox.now()) };
    await sandbox.pay(deposit, changes);
    const { text } = await (
      await office()
    ).open(await pageOf(changes.amount ?? deposit.payAmount));
    expect(text).toMatch(
      new RegExp(
        `Suggested deposits.*Wati Lestari ${deposit.reference}.*${why}`
      )
    );
    expect(await user.balance()).toBe(0);
  }
);

test('the total of a deposit that closed 200 days ago matches nothing', async () => {
  const deposit = await (await sandbox.signUp()).deposit(310_000);
  await sandbox.advance(201 * DAY);
  await sandbox.pay(deposit, { reference: null });
  const { text } = await (await office()).open(await pageOf(deposit.payAmount));
  expect(text).toContain('No deposit matches');
  expect(text).not.toContain(deposit.reference);
});

test('a credit by phone number shows the name first, and closes the deposit', async () => {
  const user = await sandbox.signUp({ name: 'Budi Santoso' });
  const [deposit, other] = [
    await user.deposit(320_000),
    await user.deposit(900_000),
  ];
  await sandbox.pay(deposit, { amount: 320_000 });
  const [path, staff] = [await pageOf(320_000), await office()];

  const asked = await staff.act(path, CREDITED, { beneficiary: user.phone });
  expect(asked.text).toContain('That number belongs to Budi Santoso');
  const stranger = await sandbox.signUp({ name: 'Orang Lain' });
  const changed = await staff.post(path, {
    ...asked.form(CREDITED),
    beneficiary: stranger.phone,
  });
  expect(changed.text).toContain('That number belongs to Orang Lain');
  expect([await user.balance(), await stranger.balance()]).toEqual([0, 0]);

  await staff.post(path, asked.form(CREDITED));
  expect(await read(user, deposit)).toMatchObject({
    status: 'paid',
    creditedAmount: 320_000,
  });
  expect((await read(user, other)).status).toBe('waiting');
});

describe('a payment made before a deletion', () => {
  async function deleteAfterPaying(amount, balance) {
    const user = await sandbox.signUp({ balance });
    const deposit = await user.deposit(amount);
    const paidAt = await sandbox.now();
    await sandbox.advance(60);
    const { payout } = await user.call('DELETE', '/me', {
      pin: PIN,
      acknowledgedBalance: balance,
    });
    return { deposit, paidAt, payout };
  }
  const payoutsOf = ({ userId }) =>
    sandbox.context.db
      .selectFrom('payouts')
      .select(['reference', 'amount'])
      .where('userId', '=', userId)
      .execute();

  test('joins the payout, which cannot be marked as paid at its old amount', async () => {
    const { deposit, paidAt, payout } = await deleteAfterPaying(
      330_000,
      15_000
    );
    const staff = await office();
    const stale = await staff.fill('/payouts', 'payout marked as paid');
    await sandbox.pay(deposit, { paidAt });
    expect(await payoutsOf(deposit)).toEqual([
      { reference: payout.reference, amount: 15_000 + deposit.payAmount },
    ]);
    expect((await staff.post('/payouts', stale)).text).toContain(
      'Transfer the rest'
    );
  });

  test('makes a payout where there was none, and one made after it waits', async () => {
    const { deposit, paidAt } = await deleteAfterPaying(340_000, 0);
    await sandbox.pay(deposit, { paidAt, payer: 'SITI RAHASIA' });
    await sandbox.pay(deposit);
    expect(await payoutsOf(deposit)).toMatchObject([
      { amount: deposit.payAmount },
    ]);
    expect(await outcomesOf(deposit.payAmount)).toEqual([
      'credited',
      'account_closed',
    ]);

    await sandbox.advance(28 * DAY);
    const { rows } =
      await sql`select payer from payments union select payer from sightings`.execute(
        sandbox.context.db
      );
    expect(JSON.stringify(rows)).not.toContain('RAHASIA');
  });
});

test('a dismissed payment can be reopened and credited', async () => {
  const user = await sandbox.signUp();
  await sandbox.pay(await user.deposit(35_000, 'qris'), { amount: 35_500 });
  const [path, staff] = [await pageOf(35_500), await office()];
  const ticked = { [`ticked:${path.split('/').at(-1)}`]: 'on' };
  await staff.act('/payments', 'payments dismissed', ticked);
  expect(
    (await staff.open('/payments?status=dismissed&q=35.500')).markup
  ).toContain(path);
  await staff.act(path, 'payment reopened');
  await staff.act(path, CREDITED);
  expect(await user.balance()).toBe(35_500);
});

test('a dismissed payment comes back when another source names its deposit', async () => {
  const deposit = await (await sandbox.signUp()).deposit(35_700, 'qris');
  const { path } = await record(deposit);
  await (await office()).act(path, 'payment dismissed');
  await sandbox.pay(deposit);
  expect(await outcomesOf(35_700)).toEqual(['reopened']);
});

test('a moved credit is owed where it was spent, and the statement does not bring it back', async () => {
  const [wrong, right] = [await sandbox.signUp(), await sandbox.signUp()];
  const deposit = await wrong.deposit(36_000, 'bank_bri');
  const meant = await right.deposit(37_000, 'bank_bri');
  const { payAmount: amount } = deposit;
  const paidAt = await sandbox.now();
  await sandbox.pay(deposit);
  await wrong.settled((await wrong.buy()).id);
  const path = await pageOf(amount);
  const staff = await office();
  const stale = await staff.fill(path, 'credit taken back');

  await creditByPhone(path, right, {}, 'credit moved');
  expect((await staff.post(path, stale)).text).toContain('was moved after');
  await load(briStatement(deposit.accountNumber, [{ amount, paidAt }]));
  expect(await wrong.me()).toMatchObject({ balance: 0, owed: 25_000 });
  expect(await right.balance()).toBe(amount);
  expect([
    (await read(wrong, deposit)).status,
    (await read(right, meant)).status,
  ]).toEqual(['waiting', 'paid']);

  expect(await sandbox.pay(deposit)).toEqual({ status: 'credited' });
  expect(await wrong.me()).toMatchObject({ balance: amount - 25_000, owed: 0 });
});

test('the office finds a deposit by its reference, phone number, amount or status', async () => {
  const user = await sandbox.signUp();
  const { reference, payAmount } = await user.deposit(380_000);
  const staff = await office();
  for (const query of [
    `q=${reference.toLowerCase()}`,
    `q=${user.phone}`,
    `q=${payAmount}`,
    'status=waiting',
  ]) {
    expect((await staff.open(`/deposits?${query}`)).text).toContain(reference);
  }
  expect((await staff.open('/deposits?status=paid')).text).not.toContain(
    reference
  );
});

test('the audit finds a payment that was credited twice', async () => {
  const deposit = await (await sandbox.signUp()).deposit(390_000);
  await sandbox.pay(deposit);
  const { path } = await record(deposit, {
    paidAt: await midnight(),
    method: 'bank_bni',
  });
  await (
    await office()
  ).act(path, CREDITED, {
    beneficiary: deposit.reference,
    ifCredited: 'other',
  });

  const trx = await sandbox.context.db.startTransaction().execute();
  onTestFinished(() => trx.rollback().execute());
  await trx
    .updateTable('payments')
    .set({ isOtherMoney: false })
    .where('amount', '=', deposit.payAmount)
    .execute();
  expect(
    (await auditMoney(trx)).filter(({ breaches }) => breaches > 0)
  ).toEqual([
    {
      rule: 'No payment is credited twice',
      breaches: 1,
      examples: [path.split('/').at(-1)],
    },
  ]);
});
