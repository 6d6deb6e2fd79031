import { expect, it } from 'vitest';
import { DEMO_STAFF } from '../../../sandbox/src/demoStaff';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { disableStaff, resetStaff } from '../staff/accounts';
import { PAGES } from './pages';
import { newMember } from './testing/members';
import { postSignIn, signInToOffice } from './testing/staffClient';

const sandbox = useSandbox();

it('opens no page or form for a user’s token, in a header or as the cookie', async () => {
  const { token } = await sandbox.signUp();
  const headers = {
    authorization: `Bearer ${token}`,
    cookie: `office_session=${token}`,
  };
  const requests = [
    ...PAGES.flatMap(({ path }) => [
      ['GET', path],
      ['POST', path],
    ]),
    ['GET', '/price-list.csv'],
  ];
  for (const [method, path] of requests) {
    const response = await fetch(`${sandbox.url}/office${path}`, {
      method,
      headers,
      redirect: 'manual',
    });
    expect([path, response.headers.get('location')]).toEqual([
      path,
      '/office/sign-in',
    ]);
  }
});

it('keeps the session from scripts and other sites, and forbids scripts', async () => {
  const { headers } = await postSignIn(sandbox.url, DEMO_STAFF);
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'none'"
  );
});

it('refuses a post without its session’s token, or from another site', async () => {
  const user = await sandbox.signUp();
  const path = `/users/${(await user.me()).id}`;
  const office = await signInToOffice(sandbox.url);
  const other = await signInToOffice(sandbox.url);
  const form = await office.fill(path, 'balance adjusted', {
    direction: 'add',
    amount: '5000',
    explanation: 'Koreksi',
  });
  const elsewhere = { origin: 'http://127.0.0.1:1' };
  const answers = [
    await office.post(path, { ...form, csrf: '' }),
    await other.post(path, form),
    await office.post(path, form, elsewhere),
    await office.post(path, form, { origin: 'null' }),
    await office.post(path, form, { 'sec-fetch-site': 'same-site' }),
    await postSignIn(sandbox.url, DEMO_STAFF, elsewhere),
  ];
  expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(403));
  expect(await user.balance()).toBe(0);

  await office.post(path, form, { origin: sandbox.url });
  expect(await user.balance()).toBe(5000);
});

it('allows five wrong passwords in 15 minutes, even in parallel', async () => {
  const member = await newMember(sandbox, 'guessed');
  const guesses = await Promise.all(
    Array.from({ length: 8 }, () =>
      postSignIn(sandbox.url, { ...member, password: 'wrong' })
    )
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([
    403, 403, 403, 403, 403, 429, 429, 429,
  ]);
  expect((await postSignIn(sandbox.url, member)).status).toBe(429);
  await sandbox.advance(15 * 60);
  expect((await postSignIn(sandbox.url, member)).status).toBe(303);
});

it('does not count right passwords, and takes a name as it is pasted', async () => {
  const { password } = await newMember(sandbox, 'busy');
  for (let times = 0; times < 7; times += 1) {
    const typed = { username: ' Busy ', password: `${password} ` };
    expect((await postSignIn(sandbox.url, typed)).status).toBe(303);
  }
});

it.each([
  [
    'signing out',
    async (office) =>
      office.post('/sign-out', { csrf: (await office.open('')).csrf }),
  ],
  [
    'being disabled',
    (_, name) => disableStaff(sandbox.context.db, name, new Date()),
  ],
  [
    'a password reset',
    (_, name) => resetStaff(sandbox.context.db, name, 'new', new Date()),
  ],
  ['twelve hours', () => sandbox.advance(12 * 3600)],
])('ends a session after %s', async (cause, end) => {
  const member = await newMember(sandbox, cause.replaceAll(' ', '-'));
  const office = await signInToOffice(sandbox.url, member);
  expect((await office.open('/users')).path).toBe('/users');
  await end(office, member.username);
  expect((await office.open('/users')).path).toBe('/sign-in');
});

it('answers a made-up address or query with a page, never a crash', async () => {
  const office = await signInToOffice(sandbox.url);
  for (const path of [
    '/nothing',
    '/users/x',
    '/orders/1e99',
    '/payments/%00',
    '/products/NONE',
    '/audit?user=x',
  ]) {
    expect([path, (await office.open(path)).status]).toEqual([path, 404]);
  }
  for (const path of [
    '/users?q=%00%25',
    '/users?q=a&q=b',
    '/audit?page=-1',
    '/audit?page=999999999999999',
    '?day=2027-02-30',
    '?day=0000-01-01',
    '/books?from=0000-01-01&to=9999-12-31',
    '/books?to=soon',
    '/search?q=%27%20%26%20!:*%5C',
    `/search?q=${'a'.repeat(5000)}`,
  ]) {
    expect([path, (await office.open(path)).status]).toEqual([path, 200]);
  }
});

it('brings a form back as it was typed, once its sender has signed in again', async () => {
  const user = await sandbox.signUp();
  const path = `/users/${(await user.me()).id}`;
  const typed = {
    direction: 'add',
    amount: '5.000',
    explanation: 'Koreksi & "bonus"',
  };
  const old = await signInToOffice(sandbox.url);
  const form = await old.fill(path, 'balance adjusted', typed);
  await sandbox.advance(12 * 3600);

  const signIn = await old.post(path, form);
  expect(signIn.text).toContain('that form was not saved');
  const mistyped = await old.post('/sign-in', {
    ...signIn.forms[0],
    ...DEMO_STAFF,
    password: 'wrong',
  });
  const office = await signInToOffice(sandbox.url, {
    ...mistyped.forms[0],
    ...DEMO_STAFF,
  });
  expect(office.landing).toMatchObject({
    path,
    text: expect.stringContaining('not saved yet'),
  });
  expect(await user.balance()).toBe(0);
  expect((await office.open(path)).form('balance adjusted').amount).toBe('');

  // The first tab, too, still holds the old session's token.
  const refused = await office.post(path, form);
  expect(refused.status).toBe(403);
  for (const page of [office.landing, refused]) {
    expect(page.form('balance adjusted')).toMatchObject({
      ...typed,
      reason: form.reason,
    });
    await office.post(path, page.form('balance adjusted'));
  }
  expect(await user.balance()).toBe(5000);
});

it('never sends a member on to another site', async () => {
  const back = 'https://example.com/office';
  const answers = [
    await postSignIn(sandbox.url, { ...DEMO_STAFF, back, draft: 'a=b' }),
    await fetch(`${sandbox.url}/office/language?to=id&back=${back}`, {
      redirect: 'manual',
    }),
  ];
  expect(answers.map(({ headers }) => headers.get('location'))).toEqual([
    '/office',
    '/office',
  ]);
});
