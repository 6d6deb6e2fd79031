import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  customerClient,
  eventually,
  randomPhone,
  withKey,
} from '../sandbox/src/testing/client';
import { launchSandbox, spawnTopup } from '../sandbox/src/testing/launch';
import {
  officeClient,
  signInToOffice,
} from '../server/src/office/testing/staffClient';
import { query } from './testing/postgres';
import { usePostgres } from './testing/usePostgres';

const postgres = usePostgres();
let databaseUrl;
beforeEach(async () => {
  databaseUrl = await postgres.createDatabase();
});

async function launch(env) {
  const server = await launchSandbox({
    env: { DATABASE_URL: databaseUrl, ...env },
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

const via = (server, { token, phone }) =>
  customerClient(server.url, token, phone);
const sql = (text) => query(databaseUrl, text);

async function connect() {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Runs this PL/pgSQL whenever a worker claims an attempt, until the result is called. */
async function onClaim(body) {
  await sql(`
    create function meddle() returns trigger language plpgsql as
      $$ begin ${body}; return new; end $$;
    create trigger on_claim before update on attempts for each row execute function meddle()
  `);
  return () => sql('drop trigger on_claim on attempts');
}

test('killed between debit and dispatch, the order is sent once by the next process', async () => {
  const first = await launch();
  const user = await first.signUp({ balance: 100_000 });
  const allowClaims = await onClaim('return null');
  const order = await user.buy();
  expect(await first.purchases()).toEqual([]);
  await first.stop('SIGKILL');
  await allowClaims();

  const second = await launch();
  expect((await via(second, user).settled(order.id)).status).toBe('success');
  expect(await second.purchases()).toMatchObject([
    { transactionId: order.id, sends: 1 },
  ]);
});

test('killed as it sends, the order is sent again once a check finds nothing', async () => {
  const first = await launch();
  const user = await first.signUp({ balance: 100_000 });
  // The claim commits after its process has died.
  const holder = await connect();
  await holder.query('select pg_advisory_lock(1)');
  const allowClaims = await onClaim(
    "perform set_config('lock_timeout', '0', true), pg_advisory_xact_lock(1)"
  );
  const order = await user.buy();
  await eventually(
    async () => (await sql('select from pg_locks where not granted')).length
  );
  await first.stop('SIGKILL');
  await holder.query('select pg_advisory_unlock(1)');
  await allowClaims();
  expect(await sql('select status from attempts')).toEqual([
    { status: 'sent' },
  ]);

  const second = await launch();
  await second.advance(30);
  expect(await second.purchases()).toEqual([]);
  await second.advance(31);
  expect((await via(second, user).settled(order.id)).status).toBe('success');
  expect(await second.purchases()).toMatchObject([
    { transactionId: order.id, sends: 1 },
  ]);
});

test('killed just after sending, the order is asked about and never sent again', async () => {
  const first = await launch();
  await first.setSupplier('hold');
  const user = await first.signUp({ balance: 100_000 });
  // Keeps the server from recording the supplier's reply.
  const holder = await connect();
  await holder.query('begin; lock table supplier_messages');
  const order = await user.buy();
  await first.sendResult(order.id, 'success', { notify: false });
  await first.stop('SIGKILL');
  await holder.query('rollback');

  const second = await launch();
  expect((await via(second, user).transaction(order.id)).status).toBe(
    'pending'
  );
  await second.advance(61);
  expect((await via(second, user).transaction(order.id)).status).toBe(
    'success'
  );
  expect(await second.purchases()).toMatchObject([
    { transactionId: order.id, sends: 1 },
  ]);
  expect(await via(second, user).balance()).toBe(75_000);
});

test('a connection lost during the commit is unknown, and a database that is down is busy', async () => {
  const server = await launch();
  const user = await server.signUp({ balance: 100_000 });
  await sql(`
    create function hang_up() returns trigger language plpgsql as
      $$ begin perform pg_terminate_backend(pg_backend_pid()); return null; end $$;
    create constraint trigger at_commit after insert on sales
      initially deferred for each row execute function hang_up()
  `);
  expect((await user.order({}, 'key')).code).toBe('outcome_unknown');
  await sql('drop trigger at_commit on sales');

  postgres.crash();
  expect((await user.order()).code).toBe('service_busy');
  expect((await server.send('GET', '/health')).status).toBe(503);
  postgres.start();
  expect(
    await user.call('POST', '/orders/resolve', undefined, withKey('key'))
  ).toEqual({ transactions: [] });
  expect((await user.order()).code).toBe('ok');
  expect(await user.balance()).toBe(75_000);
});

test(
  'under load, 20 kills and a database crash lose nothing and buy nothing twice',
  { timeout: 600_000 },
  async () => {
    const servers = [await launch(), await launch()];
    const users = await Promise.all(
      Array.from({ length: 8 }, () =>
        servers[0].signUp({ balance: 50_000_000 })
      )
    );
    const ordered = new Set();
    const notCharged = new Set();
    const credited = [];
    const failures = { order: 0 };
    let isLoading = true;
    let turn = 0;
    const anyServer = () => servers[(turn += 1) % 2];
    const untilAnswered = (request) =>
      eventually(() => request(anyServer()).catch(() => undefined), 120_000);

    /** As the app does: one attempt, then resolve until the outcome is known. */
    async function order(user) {
      const key = randomUUID();
      const destination =
        Math.random() < 0.2
          ? `${randomPhone().slice(0, 7)}99901`
          : randomPhone();
      const answer = await via(anyServer(), user)
        .order({ productCode: 'TSEL5', destination }, key)
        .catch(() => undefined);
      if (answer?.code === 'ok') return ordered.add(answer.body.id);
      failures.order += 1;
      const { transactions } = await untilAnswered((server) =>
        via(server, user).call(
          'POST',
          '/orders/resolve',
          undefined,
          withKey(key)
        )
      );
      if (answer && answer.code !== 'outcome_unknown')
        expect(transactions).toEqual([]);
      return transactions.length > 0
        ? ordered.add(transactions[0].id)
        : notCharged.add(key);
    }

    async function deposit(user) {
      const key = randomUUID();
      const waiting = await untilAnswered((server) =>
        via(server, user).call(
          'POST',
          '/deposits',
          { amount: 10_000, method: 'qris' },
          withKey(key)
        )
      );
      await untilAnswered((server) => server.pay(waiting, { id: key }));
      credited.push(key);
    }

    /** The supplier goes back on a result, and staff accept its new one. */
    async function correct() {
      const [sale] = await untilAnswered(() =>
        sql(`select s.id, s.reference, s.status from sales s
          join attempts a on sale_id = s.id join sandbox_purchases p on p.reference = a.reference
          where s.status <> 'pending' and corrected_at is null order by s.reference limit 1`)
      );
      if (!sale) return;
      const result = sale.status === 'success' ? 'failed' : 'success';
      await untilAnswered((server) => server.sendResult(sale.id, result));
      await untilAnswered(async ({ url }) => {
        const office = officeClient(url, cookie);
        const page = `/orders/${sale.reference}`;
        await office.act(page, 'later report accepted').catch(() => {});
        const [now] = await sql(`select * from sales where id = '${sale.id}'`);
        return now.status !== sale.status;
      });
    }

    const { cookie } = await signInToOffice(servers[0].url);
    const correcting = (async () => {
      while (isLoading) await correct().then(() => sleep(200));
    })();
    const load = users.map(async (user) => {
      for (let step = 1; isLoading && step < 5000; step += 1) {
        await (step % 60 === 0 ? deposit(user) : order(user));
        await sleep(40);
      }
    });
    for (let kill = 0; kill < 20; kill += 1) {
      // Sends that hang are lost with their process, and must be sent again.
      const losesSends = kill % 5 === 2;
      if (losesSends) await servers[0].setSupplier('hang');
      await sleep(200 + Math.random() * 400);
      await servers[kill % 2].stop('SIGKILL');
      if (losesSends) await servers[1 - (kill % 2)].setSupplier('auto');
      servers[kill % 2] = await launch();
      if (kill === 9) {
        postgres.crash();
        await sleep(1000);
        postgres.start();
      }
    }
    isLoading = false;
    await Promise.all([...load, correcting]);

    await eventually(async () => {
      await servers[0].advance(61);
      return (
        (await sql("select from sales where status = 'pending'")).length === 0
      );
    }, 120_000);
    expect(
      await sql('select kind from alerts where resolved_at is null')
    ).toEqual([]);
    const [{ resent, corrected }] = await sql(`select
      (select count(*)::int from attempts where resends > 0) as resent,
      (select count(corrected_at)::int from sales) as corrected`);

    const rows = await sql('select id, order_key, status from sales');
    expect(
      Math.min(ordered.size, credited.length, failures.order, resent, corrected)
    ).toBeGreaterThan(0);
    expect(new Set(rows.map(({ id }) => id))).toEqual(ordered);
    expect(rows.filter((row) => notCharged.has(row.order_key))).toEqual([]);
    const payments = await sql(
      "select key from payments p join sightings on payment_id = p.id where status = 'credited' and amount = 10000"
    );
    expect(payments.map((row) => row.key).sort()).toEqual(credited.sort());

    const purchases = await servers[0].purchases();
    const delivered = new Map(
      purchases.map((purchase) => [purchase.transactionId, purchase.status])
    );
    expect(delivered.size).toBe(purchases.length);
    expect(purchases.filter(({ sends }) => sends !== 1)).toEqual([]);
    expect(
      rows.filter(
        ({ id, status }) =>
          (status === 'success') !== (delivered.get(id) === 'success')
      )
    ).toEqual([]);
    expect(
      await spawnTopup(['audit'], { DATABASE_URL: databaseUrl }).exited
    ).toBe(0);
    console.log(
      `${ordered.size} orders, ${credited.length} payments, ${failures.order} orders cut off, ${resent} sent again, ${corrected} corrected`
    );
  }
);
