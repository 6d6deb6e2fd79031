import { beforeEach, expect, it } from 'vitest';
import { PIN } from '../../../sandbox/src/testing/client';
import { useShop } from '../fulfilment/testing/useShop';
import { readSpending } from '../staff/dailyLimit';
import { jakartaTime } from '../util/time';
import { newMember } from './testing/members';
import { signInToOffice } from './testing/staffClient';

const { sandbox, user, sent } = await useShop();
let owner, support, member;
let members = 0;
beforeEach(async () => {
  member = await newMember(sandbox, `helper${(members += 1)}`, 'support');
  owner = await signInToOffice(sandbox.url);
  support = await signInToOffice(sandbox.url, member);
});

const allow = (limit) =>
  owner.act('/staff', 'daily limit set', {
    member: member.username,
    limit: String(limit),
  });
const pageOf = async (customer) => `/users/${(await customer.me()).id}`;
const movedToday = async () =>
  (
    await readSpending(
      sandbox.context.db,
      member.username,
      sandbox.context.now()
    )
  ).movedToday;

async function sale(...results) {
  const { id, reference } = await sent();
  for (const result of results) await sandbox.sendResult(id, result);
  if (results.length === 0) await sandbox.advance(31 * 60);
  return { reference, path: `/orders/${reference}` };
}

async function payment(amount, paid = amount) {
  await sandbox.pay(await user.deposit(amount, 'qris'), { amount: paid });
  const { id } = await sandbox.context.db
    .selectFrom('payments')
    .select('id')
    .where('amount', '=', paid)
    .executeTakeFirst();
  return `/payments/${id}`;
}

const adjusting = (direction) => async () => [
  await pageOf(user),
  { direction, amount: '7000' },
];
const onSale =
  (...results) =>
  async () => [(await sale(...results)).path];

it.each([
  ['balance adjusted', 7000, adjusting('add')],
  ['balance adjusted', 7000, adjusting('subtract')],
  ['order refunded', 25_000, onSale()],
  ['success reversed', 25_000, onSale('success')],
  ['late success accepted', 25_000, onSale('failed')],
  ['later report accepted', 25_000, onSale('failed', 'success')],
  ['later report accepted', 25_000, onSale('success', 'failed')],
  [
    'flagged orders settled',
    50_000,
    async () => {
      const ticks = [await sale(), await sale()].map(({ reference }) => [
        `ticked:${reference}`,
        'on',
      ]);
      return [
        '/orders',
        { ...Object.fromEntries(ticks), verdict: 'failed', which: 'ticked' },
      ];
    },
  ],
  ['payment credited', 11_000, async () => [await payment(12_000, 11_000)]],
  ['credit taken back', 13_000, async () => [await payment(13_000)]],
  [
    'credit moved',
    14_000,
    async () => {
      const { reference } = await (
        await sandbox.signUp()
      ).deposit(14_000, 'qris');
      return [await payment(14_000), { beneficiary: reference }];
    },
  ],
  [
    'payment recorded',
    15_000,
    async () => {
      const { reference } = await user.deposit(15_000, 'qris');
      const paidAt = jakartaTime(await sandbox.now())
        .slice(0, 16)
        .replace(' ', 'T');
      return [
        '/payments',
        {
          method: 'qris',
          amount: '15000',
          paidAt,
          statementId: 'TX1',
          reference,
        },
      ];
    },
  ],
  [
    'payout marked as paid',
    100_000,
    async () => {
      await user.call('DELETE', '/me', {
        pin: PIN,
        acknowledgedBalance: 100_000,
      });
      return ['/payouts'];
    },
  ],
])('counts "%s" as %i', async (action, amount, prepare) => {
  const [path, typed] = await prepare();
  const form = await support.fill(path, action, typed);
  const ledger = () =>
    sandbox.context.db
      .selectFrom('ledgerEntries')
      .select('id')
      .orderBy('id')
      .execute();
  const before = await ledger();
  expect((await support.post(path, form)).text).toContain('has Rp0 left');
  await allow(amount - 1);
  expect((await support.post(path, form)).text).toContain(
    'your daily limit has'
  );
  expect(await ledger()).toEqual(before);

  await allow(amount);
  expect((await support.post(path, form)).status).toBe(200);
  expect(await movedToday()).toBe(amount);
});

it('lets support do what moves no money before it has a limit', async () => {
  const { path } = await sale();
  const answers = [
    await support.act(path, 'order settled as successful'),
    await support.act(path, 'SN added', { sn: 'ABC123' }),
    await support.act(await payment(17_000, 16_000), 'payment dismissed'),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('holds against requests at once, and starts again at midnight in Jakarta', async () => {
  await allow('10.000');
  const customers = await Promise.all([1, 2, 3, 4].map(() => sandbox.signUp()));
  const paths = await Promise.all(customers.map(pageOf));
  const typed = { direction: 'add', amount: '6000' };
  const forms = await Promise.all(
    paths.map((path) => support.fill(path, 'balance adjusted', typed))
  );
  await Promise.all(paths.map((path, at) => support.post(path, forms[at])));
  const balances = await Promise.all(customers.map((it) => it.balance()));
  expect(balances.sort()).toEqual([0, 0, 0, 6000]);

  await sandbox.advanceToMidnight(-1);
  support = await signInToOffice(sandbox.url, member);
  expect(support.landing.text).toContain('moved Rp6,000 of the Rp10,000');
  expect((await support.act(paths[0], 'balance adjusted', typed)).status).toBe(
    422
  );
  await sandbox.advance(1);
  expect((await support.act(paths[0], 'balance adjusted', typed)).status).toBe(
    200
  );
});
