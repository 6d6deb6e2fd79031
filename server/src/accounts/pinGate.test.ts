import { expect, test } from 'vitest';
import { PIN } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();
const WRONG = '000000';

async function lockOut(user) {
  for (let guess = 0; guess < 2; guess += 1) await user.order({ pin: WRONG });
  return (await user.order({ pin: WRONG })).body.error;
}

test('one counter covers every route, and the lock refuses the right PIN too', async () => {
  const user = await sandbox.signUp({ balance: 100_000 });
  expect((await user.order({ pin: WRONG })).body.error).toMatchObject({
    code: 'pin_wrong',
    triesLeft: 2,
  });
  const change = await user.send('POST', '/me/pin', {
    currentPin: WRONG,
    newPin: WRONG,
  });
  expect(change.body.error.triesLeft).toBe(1);
  expect((await user.send('DELETE', '/me', { pin: WRONG })).status).toBe(423);
  expect((await user.order()).body.error).toMatchObject({
    code: 'pin_locked',
    minutesLeft: 15,
  });
  await sandbox.advance(14 * 60 + 30);
  expect((await user.order()).body.error.minutesLeft).toBe(1);
  await sandbox.advance(31);
  expect((await user.order()).code).toBe('ok');
  expect(await user.balance()).toBe(75_000);
});

test('the right PIN resets the count, even when the order is refused', async () => {
  const user = await sandbox.signUp();
  await user.order({ pin: WRONG });
  await user.order({ pin: WRONG });
  expect((await user.order()).code).toBe('balance_too_low');
  expect((await user.order({ pin: WRONG })).body.error.triesLeft).toBe(2);
});

test('repeated locks grow', async () => {
  const user = await sandbox.signUp();
  expect((await lockOut(user)).minutesLeft).toBe(15);
  await sandbox.advance(901);
  expect((await lockOut(user)).minutesLeft).toBe(30);
});

test('a remembered PIN at the end of a burst does not overtake the lock', async () => {
  const user = await sandbox.signUp({ balance: 100_000 });
  await user.buy();
  const pins = [...Array(30).fill(WRONG), PIN];
  const answers = await Promise.all(pins.map((pin) => user.order({ pin })));
  expect(answers.filter(({ code }) => code === 'pin_wrong')).toHaveLength(2);
  expect(answers.at(-1).code).toBe('pin_locked');
});

test('changing the PIN ends the old one and the other sessions', async () => {
  const user = await sandbox.signUp({ balance: 100_000 });
  await user.buy();
  await sandbox.advance(61);
  const elsewhere = await sandbox.signIn(user.phone);
  await user.call('POST', '/me/pin', { currentPin: PIN, newPin: '012345' });
  expect((await elsewhere.send('GET', '/me')).status).toBe(401);
  expect((await user.order()).code).toBe('pin_wrong');
  expect((await user.order({ pin: '012345' })).code).toBe('ok');
});

test('the old PIN is refused as the new one', async () => {
  const user = await sandbox.signUp();
  const same = { currentPin: PIN, newPin: PIN };
  expect((await user.send('POST', '/me/pin', same)).code).toBe('pin_unchanged');
});

test('a forgotten PIN needs approval, a fresh code and a different PIN', async () => {
  const user = await sandbox.signUp({ balance: 100_000 });
  await lockOut(user);
  const { id, pinReset } = await user.call('POST', '/me/pin-reset');
  expect(pinReset).toBe('requested');
  await sandbox.advance(61);
  await sandbox.call('POST', '/auth/otp', { phone: user.phone });
  const code = await sandbox.codeFor(user.phone);
  const reset = (typed, newPin = '654321') =>
    user.send('POST', '/me/pin-reset/complete', { code: typed, newPin });
  expect((await reset(code)).code).toBe('pin_reset_not_approved');

  const { db, now } = sandbox.context;
  await db
    .updateTable('users')
    .set({ pinResetApprovedAt: now() })
    .where('id', '=', id)
    .execute();
  expect((await reset(code === WRONG ? '000001' : WRONG, PIN)).code).toBe(
    'code_wrong'
  );
  expect((await reset(code, PIN)).code).toBe('pin_unchanged');
  expect((await reset(code)).body.pinReset).toBe('none');
  expect((await user.order({ pin: '654321' })).code).toBe('ok');
});
