import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { raiseAlert } from '../alerts/raiseAlert';
import { auditEntries } from '../staff/auditLog';
import { PAGES } from './pages';
import { newMember, useLiveOffice } from './testing/members';
import {
  officeClient,
  postSignIn,
  signInToOffice,
} from './testing/staffClient';

const sandbox = useSandbox();
const live = useLiveOffice(sandbox);

const OPEN_TO_ANYONE = [
  '/style.css',
  '/language',
  '/sign-in',
  '/code',
  '/sign-out',
];

/** All that support may open, with all that it may do there. */
const SUPPORT = {
  '': [],
  '/search': [],
  '/orders': ['flagged orders settled'],
  '/orders/:id': [
    'later report accepted',
    'alert closed',
    'order settled as successful',
    'order refunded',
    'SN added',
    'SN replaced',
    'success reversed',
    'late success accepted',
  ],
  '/deposits': [],
  '/payments': ['payment recorded', 'payments dismissed'],
  '/payments/:id': [
    'payment credited',
    'payment dismissed',
    'payment reopened',
    'credit moved',
    'credit taken back',
  ],
  '/alerts': ['later report accepted', 'alert closed'],
  '/problems': ['problem answered'],
  '/users': [],
  '/users/:id': [
    'balance adjusted',
    'PIN reset approved',
    'PIN reset declined',
    'account frozen',
    'account unfrozen',
  ],
  '/payouts': ['payout marked as paid'],
};

const ACTIONS = PAGES.flatMap(({ path, actions, supportActions }) =>
  Object.keys({ ...actions, ...supportActions }).map((action) => [path, action])
);

const LOSS = 26_123;
const BILL_SN = 'SITI/TAG:88123/ADM:1357/REF:ABC1234567';
const SUPPLIER_BALANCE = 765_432_198;

let owner, support, ids;
const trimmed = (path) => path.replace(/\/$/, '');
const addressOf = (path) =>
  trimmed(path).replace(
    /^(.*)\/:id$/,
    (_, list) => `${list}/${ids[list] ?? 1}`
  );
const guardedRoutes = (method) =>
  live.routes
    .filter(([each, path]) => each === method && !OPEN_TO_ANYONE.includes(path))
    .map(([, path]) => path);

beforeAll(async () => {
  const { db, now } = sandbox.context;
  await sandbox.setSupplier('hold');
  const user = await sandbox.signUp({ balance: 900_000 });
  const sale = await user.buy();
  await sandbox.sendResult(sale.id, 'success', { cost: LOSS });
  const customerId = '530000000001';
  const inquiry = await user.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId,
  });
  const bill = await user.buy({
    productCode: 'PLNBILL',
    destination: customerId,
    inquiryId: inquiry.id,
  });
  await sandbox.sendResult(bill.id, 'failed');
  await sandbox.sendResult(bill.id, 'success', { sn: BILL_SN });
  await raiseAlert(db, { kind: 'feed_held' }, now());
  await sandbox.setSupplier('hold', { balance: SUPPLIER_BALANCE });
  // The server reads it every 10 s.
  await sandbox.advance(11);
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .executeTakeFirst();
  ids = {
    '/orders': sale.reference,
    '/payments': payment.id,
    '/users': (await user.me()).id,
    '/products': 'TSELDATA25',
    '/categories': 'credit',
    'bill': bill.reference,
  };
  owner = await signInToOffice(live.url, await newMember(sandbox, 'boss'));
  support = await signInToOffice(
    live.url,
    await newMember(sandbox, 'helper', 'support')
  );
});

async function outcomeOf(office, path, action) {
  // With no reason, an action that is let in changes nothing.
  const fields = { csrf: office.landing.csrf, formId: randomUUID(), action };
  const { status } = await (action
    ? office.post(addressOf(path), fields)
    : office.open(addressOf(path)));
  expect([path, action, status < 500]).toEqual([path, action, true]);
  return status === 403 ? 'refused' : 'let in';
}

it('lets an owner into every route and action, and support only into its own', async () => {
  const steps = [
    ...guardedRoutes('GET')
      .filter((path) => path !== '/*')
      .map((path) => [path]),
    ...ACTIONS,
  ];
  expect(steps).toEqual(
    expect.arrayContaining([
      ['/books.csv'],
      ['/users/:id', 'account moved to a new number'],
    ])
  );
  for (const [path, action] of steps) {
    const own = SUPPORT[trimmed(path)];
    const isOwn = action ? own?.includes(action) : own;
    expect([
      path,
      action,
      await outcomeOf(owner, path, action),
      await outcomeOf(support, path, action),
    ]).toEqual([path, action, 'let in', isOwn ? 'let in' : 'refused']);
  }
});

it('refuses support a post that names no action, such as an upload', async () => {
  for (const path of guardedRoutes('POST')) {
    const { status } = await support.upload('Kode,Harga', {}, addressOf(path));
    expect([path, status]).toEqual([path, SUPPORT[trimmed(path)] ? 404 : 403]);
  }
});

it.each(['boss', 'newcomer'])(
  'lets the password of %s alone reach nothing but signing in',
  async (username) => {
    const signIn = await postSignIn(
      live.url,
      await newMember(sandbox, username)
    );
    const stranger = officeClient(
      live.url,
      signIn.headers.get('set-cookie').split(';')[0]
    );
    const { csrf } = await stranger.open('/code');
    const logged = await auditEntries(sandbox.context.db).execute();
    for (const path of guardedRoutes('GET')) {
      expect([path, (await stranger.open(addressOf(path))).path]).toEqual([
        path,
        '/code',
      ]);
    }
    for (const [path, action = ''] of [
      ...guardedRoutes('POST').map((it) => [it]),
      ...ACTIONS,
    ]) {
      const answer = await stranger.post(addressOf(path), {
        csrf,
        action,
        formId: randomUUID(),
        reason: 'x',
      });
      expect([path, action, answer.path]).toEqual([path, action, '/sign-in']);
    }
    expect(await auditEntries(sandbox.context.db).execute()).toEqual(logged);
  }
);

async function crawl(office, start) {
  const pages = new Map(start.map((path) => [path, undefined]));
  for (const [path] of pages) {
    const page = await office.open(path);
    pages.set(path, page);
    for (const [, next] of page.markup.matchAll(
      /href="\/office(?!\/language|\/style)([^"]*)"/g
    )) {
      const address = next.replaceAll('&amp;', '&');
      if (!pages.has(address)) pages.set(address, undefined);
    }
  }
  return [...pages.values()];
}

it('shows support no cost, and no link that it can’t follow', async () => {
  const secrets = [
    /26[.,]?123/,
    /24[.,]?625/,
    /765[.,]?432/,
    /ADM:1357/,
    /A price feed is held/,
  ];
  const seenIn = (pages) =>
    secrets.filter((secret) => pages.some(({ markup }) => secret.test(markup)));
  const start = [...Object.keys(SUPPORT).map(addressOf), `/orders/${ids.bill}`];
  expect(seenIn(await Promise.all(start.map(owner.open)))).toEqual(secrets);

  const pages = await crawl(support, start);
  expect(
    pages.filter(({ status }) => status !== 200).map(({ path }) => path)
  ).toEqual([]);
  expect(seenIn(pages)).toEqual([]);

  await owner.act(`/orders/${ids.bill}`, 'later report accepted');
  expect(seenIn([await owner.open(`/orders/${ids.bill}`)])).toEqual([
    /ADM:1357/,
  ]);
  expect(seenIn(await crawl(support, start))).toEqual([]);
});

it('keeps an owner’s alert open when support names it', async () => {
  const { target } = (await owner.open('/alerts')).forms.at(-1);
  const form = {
    action: 'alert closed',
    target,
    formId: randomUUID(),
    reason: 'x',
    csrf: support.landing.csrf,
  };
  expect((await support.post('/alerts', form)).status).toBe(403);
  expect((await owner.open('/alerts')).text).toContain('A price feed is held');
});
