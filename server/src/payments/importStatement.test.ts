import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  bcaStatement,
  briStatement,
  wib,
} from '../../../sandbox/src/bank/transfers';
import { readStatement } from '../banks/statements/readStatement';
import { holdTotals } from '../deposits/testing/holdTotals';
import { forOwnAccounts, importStatement } from './importStatement';
import { DAY, HOUR, useCounter } from './testing/useCounter';

const BCA = '0001234561';
const BRI = '0001234564';
const { sandbox, office, outcomesOf, pageOf, load, read } = useCounter();
const sample = (name) =>
  readFileSync(
    new URL(`../banks/testing/statements/${name}`, import.meta.url),
    'utf8'
  );
const countPayments = async () =>
  (await sandbox.context.db.selectFrom('payments').select('id').execute())
    .length;

async function paying(requested, method = 'bank_bca') {
  const user = await sandbox.signUp();
  const deposit = await user.deposit(requested, method);
  await sandbox.advance(60);
  const transfer = { amount: deposit.payAmount, paidAt: await sandbox.now() };
  return { user, deposit, transfer, amount: deposit.payAmount };
}

test.each([
  ['in order', 'bca-personal.csv', 'bca-personal-later.csv', '4170001'],
  ['in reverse', 'bca-personal-later.csv', 'bca-personal.csv', '4170002'],
])(
  'overlapping and repeated files, %s, hold each payment once',
  async (_, first, second, account) => {
    const before = await countPayments();
    const parts = { db: sandbox.context.db, now: () => new Date('2027-01-08') };
    for (const name of [first, second, first, second]) {
      const file = Buffer.from(sample(name).replace('0000417726', account));
      const statement = await readStatement(file, parts.now());
      await importStatement(
        parts,
        forOwnAccounts(statement, [{ method: 'bank_bca', account }])
      );
    }
    expect((await countPayments()) - before).toBe(8 + 4);
  }
);

test('a preview changes nothing, and the import credits once however it races', async () => {
  const { user, deposit, transfer } = await paying(41_000);
  const file = bcaStatement(BCA, [transfer, { ...transfer, amount: 41_000 }]);
  const staff = await office();
  const preview = await staff.upload(file, {}, '/statements');
  expect(preview.text).toContain('1 credited, 1 left for staff');
  expect(preview.text).toContain(deposit.reference);
  expect(await user.balance()).toBe(0);

  await Promise.all([load(file), load(file), sandbox.pay(deposit)]);
  expect((await load(file)).done).toContain('2 already imported');
  expect(await outcomesOf(deposit.payAmount)).toEqual(['credited']);
  expect(await user.balance()).toBe(deposit.payAmount);
});

test.each([
  [
    'for another account',
    (file) => file.replace(BCA, '0009990001'),
    'another account',
  ],
  [
    'whose totals disagree',
    (file) => file.replace('Kredit,=,', 'Kredit,=,1'),
    'totals disagree',
  ],
])('a file %s is refused, and changes nothing', async (_, spoil, cause) => {
  const { user, transfer } = await paying(42_000);
  const file = spoil(bcaStatement(BCA, [transfer]));
  const staff = await office();
  const before = await countPayments();
  const preview = await staff.upload(file, {}, '/statements');
  const forced = await staff.post('/statements', {
    action: 'statement imported',
    carried: Buffer.from(file).toString('base64url'),
    csrf: preview.csrf,
    formId: crypto.randomUUID(),
    reason: 'Daily',
  });
  expect([preview.text, forced.text]).toEqual([
    expect.stringContaining(cause),
    expect.stringContaining(cause),
  ]);
  expect([await user.balance(), await countPayments()]).toEqual([0, before]);
});

test('a file that names no account needs one, where the bank has several', async () => {
  const statement = await readStatement(
    Buffer.from(sample('bni.csv')),
    new Date()
  );
  const accounts = ['11', '22'].map((account) => ({
    method: 'bank_bni',
    account,
  }));
  expect(() => forOwnAccounts(statement, accounts)).toThrow('Name the account');
  expect(() => forOwnAccounts(statement, accounts, '33')).toThrow(
    'another account'
  );
  expect(forOwnAccounts(statement, accounts, '0022').credits[0].account).toBe(
    '22'
  );
});

test('rows that a spreadsheet has saved again, or another layout words, are the same payments', async () => {
  const { amount, transfer } = await paying(42_500, 'bank_mandiri');
  const [year, month, day, time] = wib(transfer.paidAt).split(/[-T]/);
  const timed = (at, text) =>
    `AccountNo;Ccy;PostDate;Remarks;AdditionalDesc;Credit Amount;Debit Amount;Close Balance\n1234562;IDR;${year}-${month}-${day} ${at};${text};;${amount};0;${amount}`;
  await load(timed(time, 'MCM  DARI SITI'));
  expect(
    (await load(timed(time.slice(0, 5), 'MCM DARI SITI '))).preview
  ).toContain('1 already imported');
  await load(
    `Account No,Date,Description,Debit,Credit\n0001234562,${day}/${month}/${year},DARI SITI,.00,${amount}.00`
  );
  expect(await outcomesOf(amount)).toEqual(['credited']);
});

test('a pending row credits, and its booking days later does not', async () => {
  const { user, transfer, amount } = await paying(43_000);
  await load(bcaStatement(BCA, [{ ...transfer, bookedAt: null }]));
  expect(await user.balance()).toBe(amount);
  await sandbox.advance(3 * DAY);
  await load(
    bcaStatement(BCA, [
      { ...transfer, bookedAt: await sandbox.now(), isBiFast: true },
    ])
  );
  expect(await outcomesOf(amount)).toEqual(['credited']);
});

test('a payment and its twin are two, beside the listener’s report of one', async () => {
  const { deposit, transfer, amount } = await paying(44_000);
  await sandbox.pay(deposit);
  await load(bcaStatement(BCA, [transfer, transfer]));
  expect(await outcomesOf(amount)).toEqual(['credited', 'already_paid']);
});

test('rows pair nearest first, whatever their order', async () => {
  const { deposit, transfer, amount } = await paying(45_000, 'bank_bri');
  await sandbox.pay(deposit);
  await sandbox.advance(2 * DAY);
  await load(
    briStatement(BRI, [{ amount, paidAt: await sandbox.now() }, transfer])
  );
  const { text } = await (await office()).open(await pageOf(amount));
  expect(text).toContain(
    `Statement ${(await sandbox.now()).toISOString().slice(0, 10)}`
  );
  expect(await outcomesOf(amount)).toEqual(['credited', 'already_paid']);
});

test('a day-only row of the day before expiry is credited, however late it comes', async () => {
  const { user, transfer, amount } = await paying(46_000);
  await sandbox.advance(10 * DAY);
  await load(bcaStatement(BCA, [transfer]));
  expect(await user.balance()).toBe(amount);
});

test('a day-only row of the closing day is credited if seen in time, and else waits for a time', async () => {
  const [early, late] = [await paying(47_000), await paying(48_000)];
  await sandbox.advance(23 * HOUR);
  const paidAt = await sandbox.now();
  await load(bcaStatement(BCA, [{ amount: early.amount, paidAt }]));
  await sandbox.advance(2 * HOUR);
  await load(
    bcaStatement(
      BCA,
      [early, late].map(({ amount }) => ({ amount, paidAt }))
    )
  );
  expect(await outcomesOf(early.amount)).toEqual(['credited']);
  expect((await read(late.user, late.deposit)).heldPayments).toEqual([
    { amount: late.amount, reason: 'maybe_late' },
  ]);

  await sandbox.pay(late.deposit, { paidAt });
  expect(await outcomesOf(late.amount)).toEqual(['credited']);
});

test.each([
  [
    'a day-only row may be a late booking, and waits',
    'bank_bca',
    49_000,
    'maybe_reported',
  ],
  ['a row with its time is the new holder’s', 'bank_bri', 51_000, 'credited'],
])(
  'once a total has passed to another deposit, %s',
  async (_, method, requested, outcome) => {
    await holdTotals(sandbox, method, requested + 2, requested + 999);
    const first = await paying(requested, method);
    await sandbox.pay(first.deposit);
    await sandbox.advance(4 * DAY);
    const { transfer, amount } = await paying(requested, method);
    await load(
      method === 'bank_bca'
        ? bcaStatement(BCA, [{ ...transfer, isBiFast: true }])
        : briStatement(BRI, [transfer])
    );
    expect(await outcomesOf(amount)).toEqual(['credited', outcome]);
  }
);

test('what an import left unmatched when it was cut short is finished', async () => {
  const { user, transfer, amount } = await paying(52_000);
  const statement = await readStatement(
    Buffer.from(bcaStatement(BCA, [transfer])),
    await sandbox.now()
  );
  const { db, now } = sandbox.context;
  let commits = 0;
  const dying = {
    transaction: () =>
      (commits += 1) > 1
        ? { execute: () => Promise.reject(new Error('Killed')) }
        : db.transaction(),
  };
  await expect(importStatement({ db: dying, now }, statement)).rejects.toThrow(
    'Killed'
  );
  await sandbox.advance(61);
  expect(await user.balance()).toBe(amount);
});
