import { describe, expect, test } from 'vitest';
import { serveLocally } from '../../../sandbox/src/serveLocally';
import { PIN, randomPhone } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();
const askCode = (phone) => sandbox.send('POST', '/auth/otp', { phone });
const verify = (phone, code) =>
  sandbox.send('POST', '/auth/verify', { phone, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('any spelling of a number reaches one account, stored as E.164', async () => {
  const first = await sandbox.signUp({ phone: '0813 1111 2222' });
  await sandbox.advance(61);
  await askCode('+62 813-1111-2222');
  const { body } = await verify(
    '6281311112222',
    await sandbox.codeFor('081311112222')
  );
  expect(body.isNewUser).toBe(false);
  const me = await first.me();
  expect(me).toMatchObject({ phone: '+6281311112222', balance: 0 });
  expect(JSON.stringify(me)).not.toMatch(/argon|pinHash/);
});

test('a code works once', async () => {
  const phone = randomPhone();
  await askCode(phone);
  const code = await sandbox.codeFor(phone);
  const answers = await Promise.all([verify(phone, code), verify(phone, code)]);
  expect(answers.map((answer) => answer.code).sort()).toEqual([
    'code_wrong',
    'ok',
  ]);
});

test('a code dies after five guesses, or five minutes', async () => {
  const [guessed, stale] = [randomPhone(), randomPhone()];
  await askCode(guessed);
  await askCode(stale);
  const code = await sandbox.codeFor(guessed);
  for (const triesLeft of [4, 3, 2, 1, 0]) {
    expect((await verify(guessed, otherThan(code))).body.error).toMatchObject({
      code: 'code_wrong',
      triesLeft,
    });
  }
  expect((await verify(guessed, code)).code).toBe('code_wrong');
  await sandbox.advance(301);
  expect((await verify(stale, await sandbox.codeFor(stale))).code).toBe(
    'code_wrong'
  );
});

test('a number waits a minute between codes, and gets five an hour', async () => {
  const phone = randomPhone();
  await askCode(phone);
  const again = await askCode(phone);
  expect(again.status).toBe(429);
  expect(again.body.error.retryAfterSeconds).toBeLessThanOrEqual(60);
  const codes = [];
  for (let sent = 1; sent <= 5; sent += 1) {
    await sandbox.advance(61);
    codes.push((await askCode(phone)).code);
  }
  expect(codes).toEqual(['ok', 'ok', 'ok', 'ok', 'rate_limited']);
});

describe('when the SMS gateway fails', () => {
  /** Asks for a code through a gateway that is closed, refuses, or cuts the connection. */
  async function askThrough(fault, phone) {
    let code;
    const gateway = await serveLocally(({ searchParams }) => {
      code = searchParams.get('text').slice(0, 6);
      return fault === 'cuts' ? undefined : { status: 503, text: 'Failure' };
    });
    await gateway.setOpen(fault !== 'is closed');
    const { sms } = sandbox.context.settings;
    const { url } = sms;
    sms.url = gateway.url;
    const answer = await askCode(phone);
    sms.url = url;
    await gateway.setOpen(false);
    return { refusal: answer.code, code };
  }

  test.each(['is closed', 'refuses'])(
    'no quota is used if it %s',
    async (fault) => {
      const phone = randomPhone();
      for (let tries = 0; tries < 11; tries += 1) {
        expect((await askThrough(fault, phone)).refusal).toBe('service_busy');
      }
      await sandbox.advance(50);
      expect((await askCode(phone)).code).toBe('ok');
      await sandbox.advance(20);
      expect((await askCode(phone)).code).toBe('rate_limited');
    }
  );

  test('the earlier code stands, and gains no guesses', async () => {
    const phone = randomPhone();
    await askCode(phone);
    const code = await sandbox.codeFor(phone);
    await verify(phone, otherThan(code));
    await sandbox.advance(61);
    await askThrough('refuses', phone);
    expect((await verify(phone, otherThan(code))).body.error.triesLeft).toBe(3);
    expect((await verify(phone, code)).code).toBe('ok');
  });

  test('a code that may have gone out counts, and works', async () => {
    const phone = randomPhone();
    const { refusal, code } = await askThrough('cuts', phone);
    expect(refusal).toBe('outcome_unknown');
    expect((await askCode(phone)).code).toBe('rate_limited');
    expect((await verify(phone, code)).code).toBe('ok');
  });
});

test.each(['hourlyPerAddress', 'dailyBudget'])(
  '%s limits codes across numbers',
  async (limit) => {
    sandbox.context.settings.sms[limit] = 2;
    const codes = [];
    for (let sent = 0; sent < 3; sent += 1)
      codes.push((await askCode(randomPhone())).code);
    sandbox.context.settings.sms[limit] = null;
    expect(codes).toEqual(['ok', 'ok', 'rate_limited']);
  }
);

test('nothing is bought or deposited before the profile, which is set once', async () => {
  const user = await sandbox.signIn();
  expect((await user.order()).code).toBe('profile_required');
  await expect(user.deposit(50_000)).rejects.toThrow('profile_required');
  const create = (pin) =>
    user.send('POST', '/me/profile', { name: ' Siti\n Contoh ', pin });
  expect((await create(PIN)).body.name).toBe('Siti Contoh');
  expect((await create('111222')).code).toBe('profile_exists');
});

test('a session ends at sign-out, or after 30 idle days', async () => {
  const [leaver, idle, active] = [
    await sandbox.signUp(),
    await sandbox.signUp(),
    await sandbox.signUp(),
  ];
  await leaver.call('POST', '/auth/sign-out');
  expect((await leaver.send('GET', '/me')).status).toBe(401);
  await sandbox.advance(20 * 86_400);
  await active.me();
  await sandbox.advance(20 * 86_400);
  expect((await idle.send('GET', '/me')).code).toBe('session_invalid');
  expect((await active.send('GET', '/me')).code).toBe('ok');
});
