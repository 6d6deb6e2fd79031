import { beforeEach, expect, it } from 'vitest';
import { PIN } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();
let office;
let user;
let path;
beforeEach(async () => {
  office = await signInToOffice(sandbox.url);
  user = await sandbox.signUp({ balance: 100_000 });
  path = `/users/${(await user.me()).id}`;
});

const EXPLANATION = 'Pesanan 100123 ternyata gagal';
const adjustment = (direction, amount, explanation = EXPLANATION) =>
  office.fill(path, 'balance adjusted', { direction, amount, explanation });

it('finds a user by phone in any spelling, name or reference', async () => {
  await user.call('PATCH', '/me', { name: 'Budi 100% Asli' });
  const searches = [
    user.phone,
    `+62 ${user.phone.slice(1, 4)}-${user.phone.slice(4)}`,
    'budi 100%',
    (await user.buy()).reference,
    (await user.deposit(10_000)).reference.toLowerCase(),
  ];
  for (const q of searches) {
    const { markup } = await office.open(`/users?q=${encodeURIComponent(q)}`);
    expect([q, markup.includes(path)]).toEqual([q, true]);
  }
  expect((await office.open('/users?q=B_di')).text).toContain(
    'No user matches'
  );
});

it('adjusts a balance once for a form that is sent three times', async () => {
  const form = await adjustment('subtract', 'Rp 25.000');
  await Promise.all([1, 2, 3].map(() => office.post(path, form)));
  expect(await user.balance()).toBe(75_000);
  expect((await user.call('GET', '/ledger')).items[0]).toMatchObject({
    type: 'adjustment',
    amount: -25_000,
  });
  expect((await office.post(path, form)).text).toContain(
    'Nothing more was done'
  );
});

it('tells the user why, and keeps staff’s own reason from them', async () => {
  const form = await adjustment('add', '1000');
  await office.post(path, form);
  const { items } = await user.call('GET', '/ledger');
  expect(items.map((row) => row.explanation)).toEqual([EXPLANATION, null]);
  expect(JSON.stringify(items)).not.toContain(form.reason);
});

it('holds back a second tab’s adjustment until it is sent again', async () => {
  const [first, second] = [
    await adjustment('add', '1000'),
    await adjustment('add', '1000'),
  ];
  await office.post(path, first);
  const refused = await office.post(path, second);
  expect(refused.text).toContain('adjusted after you opened the page');
  expect(await user.balance()).toBe(101_000);

  await office.post(path, refused.form('balance adjusted'));
  expect(await user.balance()).toBe(102_000);
});

it.each([
  ['subtract', '100.001', 'The balance is only Rp100,000'],
  ['add', '-5000', 'Give a whole amount'],
  ['add', '0', 'Give a whole amount'],
  ['', '5000', 'Choose a direction'],
])('refuses to adjust by "%s" %s', async (direction, amount, problem) => {
  const { text } = await office.post(path, await adjustment(direction, amount));
  expect(text).toContain(problem);
  expect(await user.balance()).toBe(100_000);
});

it('lets a user choose a new PIN only once staff approve', async () => {
  await user.call('POST', '/me/pin-reset');
  expect((await office.open('/users')).markup).toContain(path);
  const approval = await office.fill(path, 'PIN reset approved');
  await office.act(path, 'PIN reset declined');
  expect((await office.post(path, approval)).text).toContain('is not waiting');
  expect((await user.me()).pinReset).toBe('declined');

  expect((await user.call('POST', '/me/pin-reset')).pinReset).toBe('requested');
  await office.act(path, 'PIN reset approved');
  await sandbox.advance(61);
  await sandbox.call('POST', '/auth/otp', { phone: user.phone });
  const code = await sandbox.codeFor(user.phone);
  await user.call('POST', '/me/pin-reset/complete', { code, newPin: '905172' });
  expect((await user.order({ pin: '905172' })).code).toBe('ok');
  expect((await user.me()).pinReset).toBe('none');
});

it('pays a deleted account out once, and erases staff’s notes with it', async () => {
  const late = await adjustment('add', '1000');
  const { payout } = await user.call('DELETE', '/me', {
    pin: PIN,
    acknowledgedBalance: 100_000,
  });
  expect((await office.post(path, late)).text).toContain('has been deleted');
  expect((await office.open('/payouts')).text).toContain(
    `${payout.reference}: Rp100,000`
  );

  const again = await office.fill('/payouts', 'payout marked as paid');
  await office.act('/payouts', 'payout marked as paid', {
    reason: 'Sent to Siti’s BCA',
  });
  expect((await office.post('/payouts', again)).text).toContain(
    'already marked as paid'
  );
  expect((await office.open('/audit')).text).toContain('Siti’s BCA');

  await sandbox.advance(28 * 86_400);
  office = await signInToOffice(sandbox.url);
  expect((await office.open('/audit')).text).not.toContain('Siti’s BCA');
  expect((await office.open(path)).text).toContain('Account Erased');
});

it('gives a payout 14 days, shows staff when it is late, and erases explanations', async () => {
  await office.post(path, await adjustment('add', '1000', 'Untuk Bu Siti'));
  const { payout } = await user.call('DELETE', '/me', {
    pin: PIN,
    acknowledgedBalance: 101_000,
  });
  const msLeft = Date.parse(payout.dueAt) - (await sandbox.now());
  expect(msLeft / 86_400_000).toBeCloseTo(14);
  expect((await office.open('/payouts')).text).not.toContain('Overdue');

  await sandbox.advance(28 * 86_400);
  office = await signInToOffice(sandbox.url);
  expect((await office.open('/payouts')).text).toContain('Overdue');
  const kept = await sandbox.context.db
    .selectFrom('adjustmentExplanations')
    .select('text')
    .execute();
  expect(kept).toContainEqual({ text: EXPLANATION });
  expect(kept).not.toContainEqual({ text: 'Untuk Bu Siti' });
});

it('freezes an account once, and unfreezes it', async () => {
  const again = await office.fill(path, 'account frozen');
  expect((await office.act(path, 'account frozen')).text).toMatch(
    /Account Frozen .* Frozen since/
  );
  expect((await office.post(path, again)).text).toContain('already frozen');
  expect((await office.act(path, 'account unfrozen')).text).toContain(
    'Account Open'
  );
});

it('moves an account to a number that is free, and signs it out', async () => {
  const move = async (phone, phoneAgain = phone) =>
    (
      await office.act(path, 'account moved to a new number', {
        phone,
        phoneAgain,
      })
    ).text;
  expect(await move((await sandbox.signIn()).phone)).toContain(
    'Another account has that number'
  );
  expect(await move('021 555 1234')).toContain(
    'Give an Indonesian mobile number'
  );
  expect(await move('085700011122', '085700011123')).toContain(
    'numbers differ'
  );
  expect(await user.balance()).toBe(100_000);

  await move('0857-0001-1122', '+62 857 0001 1122');
  expect((await user.send('GET', '/me')).code).toBe('session_invalid');
  expect(await (await sandbox.signIn('085700011122')).balance()).toBe(100_000);
  await sandbox.advance(61);
  expect(await (await sandbox.signIn(user.phone)).balance()).toBe(0);
});
