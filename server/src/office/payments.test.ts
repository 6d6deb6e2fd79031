import { beforeEach, expect, it } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { jakartaTime } from '../util/time';
import { rupiah, signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();
let office;
beforeEach(async () => {
  office = await signInToOffice(sandbox.url);
});

async function pageOf(amount) {
  const { markup } = await office.open('/payments');
  const link = new RegExp(`/office(/payments/[^"]+)">${rupiah(amount)}<`);
  return link.exec(markup)[1];
}

async function byHand(deposit, changes = {}) {
  const paidAt = jakartaTime(await sandbox.now())
    .slice(0, 16)
    .replace(' ', 'T');
  return office.act('/payments', 'payment recorded', {
    method: deposit.method,
    amount: rupiah(deposit.payAmount),
    paidAt,
    statementId: `TX ${deposit.reference}`,
    ...changes,
  });
}

it('credits a wrong amount once, as received, however many forms race', async () => {
  const user = await sandbox.signUp();
  const deposit = await user.deposit(50_000, 'qris');
  await sandbox.pay(deposit, { amount: 45_000 });
  const path = await pageOf(45_000);
  const first = await office.fill(path, 'payment credited');
  const second = await office.fill(path, 'payment credited');

  const answers = await Promise.all(
    [first, first, second, second].map((form) => office.post(path, form))
  );
  expect(
    answers.filter(({ text }) => text.includes('Payment credited.'))
  ).toHaveLength(1);
  expect(await user.balance()).toBe(45_000);
  expect(await user.call('GET', `/deposits/${deposit.id}`)).toMatchObject({
    status: 'paid',
    creditedAmount: 45_000,
  });
  const log = await office.open(`/audit?user=${deposit.userId}`);
  expect(
    log.text.match(
      /demo Payment credited .*? Amount: Rp45,000 Checked by phone/g
    )
  ).toHaveLength(1);
});

it('credits an unknown payment by phone number, and only with a reason', async () => {
  const user = await sandbox.signUp({ phone: '081255500011' });
  await sandbox.call('POST', '/sandbox/payments', {
    method: 'bank_bni',
    amount: 70_000,
  });
  const path = await pageOf(70_000);
  const beneficiary = '+62 812-5550-0011';

  const refused = await office.act(path, 'payment credited', {
    beneficiary,
    reason: ' ',
  });
  expect(refused.text).toContain('Give a reason.');
  expect(refused.form('payment credited').beneficiary).toBe(beneficiary);
  const stranger = await office.act(path, 'payment credited', {
    beneficiary: '081200000000',
  });
  expect(stranger.text).toContain('No deposit or open account matches');
  expect(await user.balance()).toBe(0);

  const asked = await office.act(path, 'payment credited', { beneficiary });
  await office.post(path, asked.form('payment credited'));
  expect(await user.balance()).toBe(70_000);
});

it('does not credit a payment that was dismissed in another tab', async () => {
  const user = await sandbox.signUp();
  await sandbox.pay(await user.deposit(20_000, 'qris'), { amount: 21_000 });
  const path = await pageOf(21_000);
  const credit = await office.fill(path, 'payment credited');
  await office.act(path, 'payment dismissed');
  expect((await office.post(path, credit)).text).toContain(
    'already been dealt with'
  );
  expect(await user.balance()).toBe(0);
});

it('credits a payment recorded by hand, and takes the listener’s later report for the same money', async () => {
  const user = await sandbox.signUp();
  const deposit = await user.deposit(300_000);
  const { text, path } = await byHand(deposit);
  expect(text).toContain('Status Credited');
  expect((await byHand(deposit)).text).toContain('id is already recorded');

  expect(await sandbox.pay(deposit)).toEqual({ status: 'credited' });
  expect((await office.open(path)).text).toMatch(/Seen by.*By hand.*Listener/);
  expect(await user.balance()).toBe(deposit.payAmount);
});

it('stops before recording by hand what the listener has reported', async () => {
  const user = await sandbox.signUp();
  const deposit = await user.deposit(400_000);
  await sandbox.pay(deposit);
  expect((await byHand(deposit)).text).toContain('already recorded (credited)');
  const forced = await byHand(deposit, { lookAlike: 'record' });
  expect(forced.text).toContain('Deposit was already paid');
  expect(await user.balance()).toBe(deposit.payAmount);
});

it.each([
  [{ amount: '12.500,75' }, 'Give a whole amount'],
  [{ paidAt: '2999-01-01T10:00' }, 'in the past'],
  [{ paidAt: '2026-02-30T10:00' }, 'in the past'],
  [{ method: 'cheque' }, 'Choose a method'],
])('refuses to record %o', async (changes, problem) => {
  const notice = { method: 'bank_bri', payAmount: 12_500, reference: 'X1' };
  expect((await byHand(notice, changes)).text).toContain(problem);
});
