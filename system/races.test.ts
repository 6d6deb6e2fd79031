import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  briStatement,
  forwardNotice,
  NOTIFICATIONS,
  wib,
} from '../sandbox/src/bank/transfers';
import { NOTICE_SECRET } from '../sandbox/src/demoSettings';
import {
  customerClient,
  eventually,
  PIN,
  randomPhone,
  withKey,
} from '../sandbox/src/testing/client';
import { launchSandbox, spawnTopup } from '../sandbox/src/testing/launch';
import { connectPostgres } from '../server/src/db/database';
import { settleTogether } from '../server/src/fulfilment/settle';
import { signInToOffice } from '../server/src/office/testing/staffClient';
import { query } from './testing/postgres';
import { usePostgres } from './testing/usePostgres';

const postgres = usePostgres();
const env = {};
let servers;

beforeAll(async () => {
  env.DATABASE_URL = await postgres.createDatabase();
  // Started together, so they also race to migrate.
  servers = await Promise.all([launchSandbox({ env }), launchSandbox({ env })]);
  await servers[0].setSupplier('hold');
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  expect(await spawnTopup(['audit'], env).exited).toBe(0);
});

const signUp = (balance) => servers[0].signUp({ balance });

/** Sends them all at once, alternating between the two processes. */
function race(users, request, count = 40) {
  return Promise.all(
    Array.from({ length: count }, (_, turn) => {
      const { token, phone } = users[Math.floor(turn / 2) % users.length];
      return request(customerClient(servers[turn % 2].url, token, phone), turn);
    })
  );
}

function tally(answers) {
  const counts = {};
  for (const { code } of answers) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

/** Both processes then know the PIN, so no hashing spaces the requests out. */
async function warmedUp(balance) {
  const user = await signUp(balance);
  await race([user], (client) => client.order({ productCode: 'NOPE' }), 2);
  return user;
}

async function openTransaction() {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  return client;
}

test('one key gives one debit', async () => {
  const user = await warmedUp(1_000_000);
  const destination = randomPhone();
  const answers = await race([user], (client) =>
    client.order({ destination }, 'key')
  );
  expect(tally(answers)).toEqual({ ok: 40 });
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  expect(await user.balance()).toBe(975_000);
});

test('one product and destination give one order', async () => {
  const user = await warmedUp(1_000_000);
  const destination = randomPhone();
  const answers = await race([user], (client) => client.order({ destination }));
  expect(tally(answers)).toEqual({ ok: 1, duplicate_order: 39 });
});

test('nobody overspends', async () => {
  const user = await warmedUp(110_000);
  expect(tally(await race([user], (client) => client.order()))).toEqual({
    ok: 4,
    balance_too_low: 36,
  });
  expect(await user.balance()).toBe(10_000);
});

test('one bill is paid once, whoever tries', async () => {
  const users = await Promise.all(
    [1, 2, 3, 4, 5].map(() => warmedUp(1_000_000))
  );
  const inquiries = await race(users, (client) =>
    client.call('POST', '/inquiries', {
      billerCode: 'PLNBILL',
      customerId: '530000000001',
    })
  );
  const answers = await race(users, (client, turn) =>
    client.order({
      productCode: 'PLNBILL',
      destination: '530000000001',
      inquiryId: inquiries[turn].id,
    })
  );
  expect(tally(answers)).toEqual({ ok: 1, bill_payment_pending: 39 });
});

test.each([
  ['remembered', warmedUp],
  ['not remembered', signUp],
])(
  'exactly three wrong guesses at a %s PIN are tried before the lock',
  async (_, newUser) => {
    const user = await newUser(100_000);
    const answers = await race([user], (client, turn) =>
      client.order({ pin: String(100_000 + turn) })
    );
    // The third wrong guess is itself answered with the lock.
    expect(tally(answers)).toEqual({ pin_wrong: 2, pin_locked: 38 });
    expect((await user.order()).body.error.minutesLeft).toBe(15);
  }
);

test('an order racing its own resolve is either returned by it or refused', async () => {
  const user = await warmedUp(1_000_000);
  for (let round = 0; round < 20; round += 1) {
    const key = `key-${round}`;
    const [order, resolved] = await race(
      [user],
      (client, turn) =>
        turn === 0
          ? client.order({}, key)
          : client.call('POST', '/orders/resolve', undefined, withKey(key)),
      2
    );
    expect([
      ['ok', 1],
      ['key_abandoned', 0],
    ]).toContainEqual([order.code, resolved.transactions.length]);
  }
});

test('an order already decided is not written once its key is resolved', async () => {
  const user = await warmedUp(100_000);
  const holder = await openTransaction();
  await holder.query('lock table ledger_entries in share mode');
  const order = user.order({}, 'key');
  await eventually(async () => {
    const { rowCount } = await holder.query(
      "select from pg_locks where relation = 'ledger_entries'::regclass and not granted"
    );
    return rowCount;
  });

  expect(
    await user.call('POST', '/orders/resolve', undefined, withKey('key'))
  ).toEqual({ transactions: [] });
  await holder.query('rollback');
  expect((await order).code).toBe('key_abandoned');
  expect(await user.balance()).toBe(100_000);
});

test('overlapping batches activate no serial twice', async () => {
  const user = await warmedUp(1_000_000);
  const answers = await race([user], (client, turn) => {
    const destinations = ['100000000000', String(200_000_000_000 + turn)];
    return client.send(
      'POST',
      '/orders/batch',
      { productCode: 'TSELVOUCHER', destinations, pin: PIN },
      withKey()
    );
  });
  expect(tally(answers)).toEqual({ ok: 1, serial_used: 39 });
});

test('one payment, notified to both processes, is credited once', async () => {
  const user = await signUp(0);
  const deposit = await user.deposit(50_000);
  await race([user], (_, turn) =>
    servers[turn % 2].pay(deposit, { id: `listener-${turn % 4}` })
  );
  expect(await user.balance()).toBe(deposit.payAmount);
});

test('one transfer, seen at once by every source in both processes, is credited once', async () => {
  const offices = await Promise.all(
    servers.map(({ url }) => signInToOffice(url))
  );
  for (let round = 0; round < 12; round += 1) {
    const user = await signUp(0);
    const deposit = await user.deposit(60_000, 'bank_bri');
    const { accountNumber, payAmount: amount } = deposit;
    const paid = { amount, paidAt: await servers[0].now() };
    const reports = await Promise.all(
      offices.map(async (office, at) => {
        const preview = await office.upload(
          briStatement(accountNumber, [paid]),
          {},
          '/statements'
        );
        const load = { ...preview.form('statement imported'), reason: 'Daily' };
        const record = await office.fill('/payments', 'payment recorded', {
          method: 'bank_bri',
          amount: String(amount),
          paidAt: wib(paid.paidAt).slice(0, 16),
          statementId: `${deposit.reference}-${at}`,
        });
        return [
          () => office.post('/statements', load),
          () => office.post('/payments', record),
          () => servers[at].pay(deposit, { id: deposit.id }),
          () =>
            forwardNotice(
              servers[at].url,
              NOTICE_SECRET,
              NOTIFICATIONS.bank_bri(paid, accountNumber)
            ),
        ];
      })
    );
    await Promise.all(reports.flat().map((report) => report()));
    expect(await user.call('GET', `/deposits/${deposit.id}`)).toMatchObject({
      creditedPayments: [{ amount }],
      heldPayments: [],
    });
    expect(await user.balance()).toBe(amount);
  }
});

test('parallel deposits never share a pay amount, and running out is a clear refusal', async () => {
  const users = [];
  while (users.length < 360)
    users.push(
      ...(await Promise.all(Array.from({ length: 12 }, () => signUp(0))))
    );
  const deposit = (client, amount) =>
    client.send('POST', '/deposits', { amount, method: 'bank_bni' }, withKey());
  const slots = users.flatMap((user) => [user, user, user]);
  const depositAll = (some, amountOf) =>
    Promise.all(
      some.map(({ token, phone }, turn) =>
        deposit(
          customerClient(servers[turn % 2].url, token, phone),
          amountOf(turn)
        )
      )
    );

  const overlapping = await depositAll(
    slots.slice(0, 500),
    (turn) => 50_000 + (turn % 3) * 10
  );
  expect(tally(overlapping)).toEqual({ ok: 500 });
  const rest = await depositAll(slots.slice(500), () => 50_000);
  expect(Object.keys(tally(rest)).sort()).toEqual(['no_unique_code', 'ok']);

  const amounts = [...overlapping, ...rest].flatMap(
    ({ body }) => body.payAmount ?? []
  );
  expect(new Set(amounts).size).toBe(amounts.length);
  expect(amounts.filter((amount) => amount < 51_000)).toHaveLength(999);

  const user = await signUp(0);
  const { nearestAmount } = (await deposit(user, 50_000)).body.error;
  expect([nearestAmount, (await deposit(user, nearestAmount)).code]).toEqual([
    51_000,
    'ok',
  ]);
});

test('a stuck account is told that nothing was charged, and holds up nobody else', async () => {
  const [stuck, other] = [await warmedUp(100_000), await warmedUp(100_000)];
  const holder = await openTransaction();
  await holder.query('select 1 from users where id = $1 for update', [
    (await stuck.me()).id,
  ]);

  const answered = [];
  await Promise.all(
    [stuck, other].map(async (user) => answered.push((await user.order()).code))
  );
  expect(answered).toEqual(['ok', 'service_busy']);
  await holder.query('rollback');
  expect(await stuck.balance()).toBe(100_000);
});

test('a shared settlement passes over an order that is locked', async () => {
  const user = await signUp(100_000);
  const orders = [await user.buy(), await user.buy()];
  // Once its reply is on record, no worker holds an order.
  const news = [];
  for (const { id } of orders) {
    const replies =
      'select reference from supplier_messages where sale_id = $1';
    const { reference } = await eventually(
      async () => (await query(env.DATABASE_URL, replies, [id]))[0]
    );
    news.push({
      reference: Number(reference),
      source: 'check',
      read: () => ({ verdict: 'success', evidence: 'status', text: 'SUKSES' }),
    });
  }
  const holder = await openTransaction();
  await holder.query('select from sales where id = $1 for update', [
    orders[0].id,
  ]);

  const { db, close } = connectPostgres(env.DATABASE_URL);
  onTestFinished(close);
  expect(
    await db
      .transaction()
      .execute((trx) => settleTogether(trx, news, new Date()))
  ).toEqual([false, true]);
});
