import type { Deposit } from '@topup/contract';
import { expect } from 'vitest';
import { bcaStatement, wib } from '../../sandbox/src/bank/transfers';
import { customerClient } from '../../sandbox/src/testing/client';
import { spawnTopup } from '../../sandbox/src/testing/launch';
import type { LaunchedSandbox } from '../../sandbox/src/testing/launch';
import {
  rupiah,
  signInToOffice,
} from '../../server/src/office/testing/staffClient';

type Office = Awaited<ReturnType<typeof signInToOffice>>;

async function pageOf(office: Office, amount: number, query = '') {
  const { markup } = await office.open(`/payments${query}`);
  const link = new RegExp(`/office(/payments/[^"]+)">${rupiah(amount)}<`);
  return link.exec(markup)?.[1] as string;
}

/** Has the release write payments in every state, and credit one transfer twice as it could. */
export async function payInEveryWay(old: LaunchedSandbox) {
  const user = await old.signUp();
  const office = await signInToOffice(old.url);
  const paidAt = await old.now();
  async function pay(amount: number, method: Deposit['method'], changes = {}) {
    const deposit = await user.deposit(amount, method);
    await old.pay(deposit, {
      id: `old-${amount}`,
      payer: 'WATI LAMA',
      ...changes,
    });
    return deposit;
  }
  const credited = await pay(61_000, 'bank_bca');
  await old.pay(credited, { id: 'old-61000', amount: 61_000 });
  await pay(62_000, 'qris', { amount: 62_500 });
  await office.act(await pageOf(office, 62_500), 'payment credited');
  await old.pay(credited, { id: 'old-stray', amount: 63_000 });
  await office.act(await pageOf(office, 63_000), 'payment dismissed');
  const short = await pay(64_000, 'store_cash', { amount: 60_000 });

  const twice = await pay(65_000, 'bank_bca');
  const { path: second } = await office.act('/payments', 'payment recorded', {
    method: 'bank_bni',
    amount: String(twice.payAmount),
    paidAt: wib(paidAt).slice(0, 16),
    statementId: 'OLD-1',
  });
  await office.act(second, 'payment credited', {
    beneficiary: twice.reference,
  });
  const waiting = await user.deposit(66_000);
  return {
    user,
    credited,
    short,
    twice,
    second,
    waiting,
    paidAt,
    balance: await user.balance(),
  };
}

export async function checkOldPayments(
  sandbox: LaunchedSandbox,
  old: Awaited<ReturnType<typeof payInEveryWay>>,
  env: Record<string, string>
) {
  const { credited, short, twice, second, waiting, paidAt } = old;
  const user = customerClient(sandbox.url, old.user.token, old.user.phone);
  const office = await signInToOffice(sandbox.url);
  const textOf = async (amount: number) =>
    (await office.open(await pageOf(office, amount, '?status=any'))).text;
  expect(await textOf(credited.payAmount)).toMatch(
    /Credited.*Listener.*old-61000.*WATI LAMA/
  );
  expect(await textOf(61_000)).toContain('The listener reused an id');
  expect(await textOf(62_500)).toContain('Status Credited');
  expect(await textOf(63_000)).toContain('Status Dismissed');
  expect((await office.open(second)).text).toMatch(/By hand.*OLD1/);
  expect(
    (await user.call('GET', `/deposits/${short.id}`)).heldPayments
  ).toEqual([{ amount: 60_000, reason: 'wrong_amount' }]);

  // An embedded database has no room for a second process.
  if (env.DATABASE_URL) {
    const audit = spawnTopup(['audit'], env);
    expect(await audit.exited).toBe(1);
    expect(audit.output()).toContain('BREACH  No payment is credited twice: 1');
  }
  await office.act(second, 'credit taken back');

  expect(await sandbox.pay(credited, { id: 'old-61000' })).toEqual({
    status: 'credited',
  });
  await sandbox.pay(waiting);
  const file = bcaStatement(credited.accountNumber as string, [
    { amount: credited.payAmount, paidAt },
  ]);
  expect((await office.upload(file, {}, '/statements')).text).toContain(
    '1 already reported by another source'
  );
  expect(await user.balance()).toBe(
    old.balance - twice.payAmount + waiting.payAmount
  );
}
