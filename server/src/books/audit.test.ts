import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { auditMoney } from './audit';

const sandbox = useSandbox();

beforeAll(async () => {
  const user = await sandbox.signUp({ balance: 100_000 });
  await user.settled((await user.buy()).id);
});

test.each([
  ['update users set balance = balance + 1', /balance equals/],
  ['update sales set price = price + 1', /taken or owed/],
  [
    "update sales set status = 'refunded', fail_reason = 'rejected'",
    /taken or owed/,
  ],
  ["update payments set status = 'unmatched', credit_ref = null", /one credit/],
  [
    "insert into debts (user_id, sale_id, kind, amount, created_at) select user_id, id, 'incurred', 1, now() from sales",
    /owes anything/,
  ],
  ["update attempts set status = 'failed'", /one attempt/],
  ['update deposits set credited_amount = 1', /paid deposit/],
  ["insert into payouts select id, id, 'P', 1, now() from users", /payout/],
  [
    "insert into ledger_entries select gen_random_uuid(), id, 9, 'adjustment', 1, id, 0, now() from users",
    /follows from/,
  ],
])('the audit notices: %s', async (damage, rule) => {
  const trx = await sandbox.context.db.startTransaction().execute();
  onTestFinished(() => trx.rollback().execute());
  await sql.raw(damage).execute(trx);
  const findings = await auditMoney(trx);
  expect(findings.find((finding) => rule.test(finding.rule)).breaches).toBe(1);
});

test.each([
  ['update ledger_entries set amount = 1', /only ever added/],
  ['delete from ledger_entries', /only ever added/],
  ['delete from debts', /only ever added/],
  [
    "insert into attempts (reference, sale_id, supplier_id, supplier_code, lineage, lane, turn, expires_at) select 1, id, 1, 'S10', 1, 'single', 1, now() from sales",
    /unique/,
  ],
  ['truncate ledger_entries', /only ever added/],
  ['update users set balance = -1', /check constraint/],
  [
    'insert into ledger_entries select id, user_id, position + 9, type, amount, ref_id, 0, now() from ledger_entries',
    /unique/,
  ],
])('the database itself refuses: %s', async (damage, refusal) => {
  await expect(sql.raw(damage).execute(sandbox.context.db)).rejects.toThrow(
    refusal
  );
});
