import { expect, test } from 'vitest';
import {
  bcaStatement,
  forwardNotice,
  NOTIFICATIONS,
  wib,
} from '../../../sandbox/src/bank/transfers';
import { NOTICE_SECRET } from '../../../sandbox/src/demoSettings';
import cases from '../banks/testing/notices.json';
import { DAY, HOUR, useCounter } from './testing/useCounter';

const { sandbox, office, notify, outcomesOf, pageOf, load, read, record } =
  useCounter({
    adjust(settings) {
      settings.deposits.listenedMethods = [];
      settings.deposits.notices.apps = [
        ...new Set(cases.map(({ app }) => app)),
      ].filter((app) => !['com.whatsapp', 'id.bni.wondr'].includes(app));
      return settings;
    },
  });

async function paying(requested, method = 'bank_bca', who = undefined) {
  const user = who ?? (await sandbox.signUp());
  const deposit = await user.deposit(requested, method);
  const transfer = { amount: deposit.payAmount, paidAt: await sandbox.now() };
  const notice = NOTIFICATIONS[method](transfer, deposit.accountNumber);
  return { user, deposit, transfer, notice, amount: deposit.payAmount };
}
const openAlerts = async () => (await (await office()).open('/alerts')).text;

test.each(['bank_bca', 'bank_bri', 'qris'])(
  'a notification credits %s once, though it is posted again and the listener reports it',
  async (method) => {
    const { user, deposit, notice, amount } = await paying(61_000, method);
    expect([deposit.isAutomatic, deposit.uniqueCode > 0]).toEqual([true, true]);
    const answers = await Promise.all([notify(notice), notify(notice)]);
    await sandbox.advance(5 * 60);
    await notify(notice);
    await sandbox.pay(deposit);
    expect(answers).toEqual([{ status: 'credited' }, { status: 'credited' }]);
    expect([await user.balance(), await outcomesOf(amount)]).toEqual([
      amount,
      ['credited'],
    ]);
  }
);

test('both of BCA’s apps tell of one payment, and the same words an hour on of another', async () => {
  const { notice, amount } = await paying(62_000);
  await notify(notice);
  await notify({
    app: 'com.bca',
    title: 'BCA mobile',
    text: `Financial Diary: ${notice.text}`,
  });
  await sandbox.advance(HOUR);
  await notify(notice);
  expect(await outcomesOf(amount)).toEqual(['credited', 'already_paid']);
});

test('no trap is a payment, and only wording that is not known reaches staff', async () => {
  for (const notice of cases.filter(({ right }) => !right.amount)) {
    expect(await notify(notice)).toEqual({ status: 'ignored' });
  }
  expect(await openAlerts()).toMatch(
    /could not be read.*co\.id\.bankbsi\.superapp/
  );
  const { text } = await (await office()).open('/payments/sources');
  expect(text).toContain('pada rekening ****4417');
  expect(text).not.toContain('GILANG TARUNA');
});

test('the wrong token, an unlisted app and another account credit nothing', async () => {
  const { user, transfer, notice, amount } = await paying(63_000, 'bank_bri');
  expect((await forwardNotice(sandbox.url, 'wrong', notice)).status).toBe(401);
  expect(await notify(cases.find(({ id }) => id === 'wondr-in'))).toEqual({
    status: 'ignored',
  });
  await notify(NOTIFICATIONS.bank_bri(transfer, '000009990001'));
  expect([await user.balance(), await outcomesOf(amount)]).toEqual([
    0,
    ['no_deposit'],
  ]);
});

test('a masked account is known by its ending, and raw line breaks are taken', async () => {
  const user = await sandbox.signUp();
  const { payAmount } = await user.deposit(64_000, 'bank_mandiri');
  await fetch(`${sandbox.url}/hooks/notices`, {
    method: 'POST',
    headers: { authorization: `Bearer ${NOTICE_SECRET}` },
    body: `{"app":"id.bmri.livin","title":"Ini Dia Transaksi Terbaru Anda","text":"Dana Rp ${payAmount.toLocaleString('de')},00\nmasuk ke rek. ****4562","at":"%time"}`,
  });
  expect(await user.balance()).toBe(payAmount);
});

test('a payer’s note cannot break out of a template that escapes nothing', async () => {
  const { user, transfer, notice, deposit } = await paying(640_000, 'bank_bri');
  const small = NOTIFICATIONS.bank_bri(
    { ...transfer, amount: 1 },
    deposit.accountNumber
  );
  const answer = await fetch(`${sandbox.url}/hooks/notices`, {
    method: 'POST',
    headers: { authorization: `Bearer ${NOTICE_SECRET}` },
    body: `{"app":"${small.app}","title":"BRImo","text":"${small.text}","te\\u0078t":"${notice.text}"}`,
  });
  expect([answer.status, await user.balance()]).toEqual([400, 0]);
  expect(await openAlerts()).toContain('Its JSON is broken');
});

test.each([
  ['+0700', (at) => `${wib(at)}+0700`],
  ['no zone', (at) => wib(at).replace('T', ' ')],
  ['seconds', (at) => String(Math.floor(at / 1000))],
  ['milliseconds', (at) => +at],
])(
  'a notification that comes days late goes by its time, with %s',
  async (_, written) => {
    const { user, transfer, notice, amount } = await paying(65_000, 'qris');
    await sandbox.advance(2 * DAY);
    await notify({ ...notice, at: written(transfer.paidAt) });
    expect(await user.balance()).toBe(amount);
  }
);

test('notifications alone credit a user Rp2,000,000 a day, and a statement the rest', async () => {
  const first = await paying(1_200_000);
  const { user } = first;
  const second = await paying(900_000, 'bank_bca', user);
  await notify(first.notice);
  expect(await notify(second.notice)).toEqual({ status: 'unmatched' });
  expect((await read(user, second.deposit)).heldPayments).toEqual([
    { amount: second.amount, reason: 'unconfirmed' },
  ]);
  const large = await user.deposit(800_000, 'bank_mandiri');
  expect(large.isAutomatic).toBe(false);

  await load(bcaStatement(second.deposit.accountNumber, [second.transfer]));
  expect(await user.balance()).toBe(first.amount + second.amount);
  await sandbox.advance(DAY);
  expect(
    await notify((await paying(1_900_000, 'bank_bca', user)).notice)
  ).toEqual({ status: 'credited' });
});

test('a notification that staff dismissed comes back when the statement shows it', async () => {
  const { user, deposit, transfer, notice, amount } = await paying(3_000_000);
  await notify(notice);
  await (await office()).act(await pageOf(amount), 'payment dismissed');
  await load(bcaStatement(deposit.accountNumber, [transfer]));
  expect([await user.balance(), await outcomesOf(amount)]).toEqual([
    0,
    ['reopened'],
  ]);
});

test('a method is automatic only while a source works, and staff hear when three users have waited for one in vain', async () => {
  const user = await sandbox.signUp();
  const cash = await user.deposit(66_000, 'store_cash');
  expect(cash.isAutomatic).toBe(false);
  await sandbox.pay(cash);
  expect((await user.deposit(66_000, 'store_cash')).isAutomatic).toBe(true);

  await notify((await paying(67_000, 'bank_bri')).notice);
  await sandbox.advance(5 * HOUR);
  expect(await openAlerts()).not.toContain('notice bank_bri');
  const waiting = await paying(68_000, 'bank_bri');
  await waiting.user.deposit(68_000, 'bank_bri');
  await paying(68_000, 'bank_bri');
  await sandbox.advance(HOUR + 60);
  expect(await openAlerts()).not.toContain('notice bank_bri');
  expect((await read(waiting.user, waiting.deposit)).isAutomatic).toBe(true);

  await paying(68_000, 'bank_bri');
  await sandbox.advance(HOUR + 60);
  expect(await openAlerts()).toMatch(/fallen quiet.*notice bank_bri/);
  expect((await read(waiting.user, waiting.deposit)).isAutomatic).toBe(false);

  await notify(waiting.notice);
  expect(await openAlerts()).not.toContain('notice bank_bri');
  expect((await user.deposit(69_000, 'bank_bri')).isAutomatic).toBe(true);
});

test('a source is quiet once it has missed a single payment that did come', async () => {
  await notify((await paying(71_000, 'bank_bri')).notice);
  await sandbox.advance(60);
  await record((await paying(72_000, 'bank_bri')).deposit);
  await sandbox.advance(HOUR - 120);
  expect(await openAlerts()).not.toContain('notice bank_bri');
  await sandbox.advance(180);
  expect(await openAlerts()).toContain('notice bank_bri');
});
