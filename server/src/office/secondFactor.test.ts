import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { resetFactor, resetStaff } from '../staff/accounts';
import { authenticatorOf } from '../staff/secondFactor';
import { newMember, useLiveOffice } from './testing/members';
import {
  authenticatorIn,
  officeClient,
  postSignIn,
  signInToOffice,
} from './testing/staffClient';

const sandbox = useSandbox();
const live = useLiveOffice(sandbox);
const STEP_MS = 30_000;

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.now() }));
afterEach(() => void vi.useRealTimers());
const nextStep = () => vi.setSystemTime(Date.now() + STEP_MS);

async function givePassword(member) {
  const { headers } = await postSignIn(live.url, member);
  const office = officeClient(
    live.url,
    headers.get('set-cookie').split(';')[0]
  );
  const { markup, csrf } = await office.open('');
  const give = (code) => office.post('/code', { csrf, code });
  return { ...office, csrf, shown: authenticatorIn(markup), give };
}

async function enrolled(username) {
  const member = await newMember(sandbox, username);
  const session = await givePassword(member);
  expect((await session.give(session.shown.generate())).path).toBe('');
  nextStep();
  return { member, session, app: session.shown };
}

it('takes a code once, however it is spaced, and never shows the key again', async () => {
  const { member, app } = await enrolled('once');
  const sessions = [await givePassword(member), await givePassword(member)];
  expect(sessions.map(({ shown }) => shown)).toEqual([undefined, undefined]);
  const code = app.generate().replace(/^.../, ' $& ');
  const answers = await Promise.all(sessions.map(({ give }) => give(code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
});

it('allows a clock that is one step out, and no more', async () => {
  const { member, app } = await enrolled('drifting');
  nextStep();
  nextStep();
  const statuses = [];
  for (const steps of [-2, 2, -1, 1]) {
    const code = app.generate({ timestamp: Date.now() + steps * STEP_MS });
    statuses.push((await (await givePassword(member)).give(code)).status);
  }
  expect(statuses).toEqual([403, 403, 200, 200]);
});

it('allows five wrong codes in 15 minutes and twenty in a day, across sessions', async () => {
  const { member, app } = await enrolled('guessed');
  for (let round = 0; round < 4; round += 1) {
    const { give } = await givePassword(member);
    const guesses = await Promise.all(
      Array.from({ length: 6 }, () => give('12345'))
    );
    expect(guesses.map(({ status }) => status).sort()).toEqual([
      403, 403, 403, 403, 403, 429,
    ]);
    await sandbox.advance(15 * 60);
  }
  expect((await (await givePassword(member)).give(app.generate())).status).toBe(
    429
  );
  await sandbox.advance(24 * 3600);
  expect((await (await givePassword(member)).give(app.generate())).status).toBe(
    200
  );
});

it('makes the key that another session was shown worthless', async () => {
  const member = await newMember(sandbox, 'watched');
  const [own, other] = [await givePassword(member), await givePassword(member)];
  await own.give(own.shown.generate());
  nextStep();
  expect((await other.give(other.shown.generate())).status).toBe(403);
});

it('keeps a key that the database does not give without the server’s secret', async () => {
  const { app } = await enrolled('dumped');
  const { context } = sandbox;
  const row = await context.db
    .selectFrom('staff')
    .selectAll()
    .where('username', '=', 'dumped')
    .executeTakeFirst();
  const keyUnder = (secret) =>
    authenticatorOf(
      { ...context, settings: { ...context.settings, secret } },
      row
    ).secret.hex;
  expect(keyUnder(context.settings.secret)).toBe(app.secret.hex);
  expect(keyUnder('another')).not.toBe(app.secret.hex);
});

it('keeps the factor through a new password, and forgets it on a reset', async () => {
  const { member, app } = await enrolled('forgetful');
  const { db } = sandbox.context;
  await resetStaff(db, member.username, member.password, new Date());
  const kept = await givePassword(member);
  expect((await kept.give(app.generate())).path).toBe('');

  await resetFactor(db, member.username, 'another', new Date());
  nextStep();
  expect((await kept.open('')).path).toBe('/sign-in');
  expect(
    (await postSignIn(live.url, member)).headers.get('set-cookie')
  ).toBeNull();
  const anew = await givePassword({ ...member, password: 'another' });
  expect((await anew.give(app.generate())).status).toBe(403);
  expect((await anew.give(anew.shown.generate())).path).toBe('');
});

it('sends a session that never gave a code, as one from before the upgrade, to enrol', async () => {
  const { cookie } = await signInToOffice(
    sandbox.url,
    await newMember(sandbox, 'veteran')
  );
  const office = officeClient(live.url, cookie);
  const { text, csrf } = await office.open('/users');
  expect(text).toContain('Set up your authenticator');
  await office.post('/sign-out', { csrf });
  expect((await office.open('/code')).path).toBe('/sign-in');
});

it('carries a typed form through both steps, for two sign-ins in a row', async () => {
  const member = await newMember(sandbox, 'interrupted');
  await signInToOffice(live.url, member);
  const form = { action: 'payment recorded', amount: '12.345' };
  const { forms } = await officeClient(live.url, '').post('/payments', form);
  const { landing } = await signInToOffice(live.url, {
    ...forms[0],
    ...member,
  });
  expect(landing.form('payment recorded')).toMatchObject(form);
});
