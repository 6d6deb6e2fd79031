import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { eventually, httpClient } from '../sandbox/src/testing/client';
import {
  launchSandbox,
  launchServer,
  spawnTopup,
} from '../sandbox/src/testing/launch';
import { openDatabase } from '../server/src/db/open';
import { soundVariables } from '../server/src/live/testing/soundVariables';
import { SetupError } from '../server/src/util/errors';
import { query, startPostgres } from './testing/postgres';

const THROUGH_PROXY = { 'x-forwarded-proto': 'https' };
const running = [];
let postgres;

beforeAll(async () => {
  postgres = await startPostgres();
});
afterEach(() =>
  Promise.all(running.splice(0).map((server) => server.stop('SIGKILL')))
);
afterAll(() => postgres.stop());

const newSettings = async () => ({
  ...soundVariables(),
  DATABASE_URL: await postgres.createDatabase(),
});

async function serve(env) {
  const server = await launchServer(['serve'], env);
  running.push(server);
  return { ...server, ...httpClient(server.url) };
}

async function refusal(command, env) {
  const { exited, output } = spawnTopup([command], env);
  expect(await exited).toBe(1);
  expect(output()).not.toMatch(/^\s+at /m);
  return output();
}

it('names what is missing, or unreachable, and does not start', async () => {
  expect(await refusal('serve', {})).toMatch(
    /DATABASE_URL is missing.*TLS is missing.*APP_SECRET is missing.*SMS_URL is missing/s
  );
  expect(await refusal('serve', soundVariables())).toContain(
    'DATABASE_URL cannot be used'
  );
});

it('gives a sentence for a wrong host, folder or database address', async () => {
  const env = await newSettings();
  const [host, folder, address, tls] = await Promise.all([
    refusal('serve', { ...env, HOST: '192.0.2.1' }),
    refusal('sandbox', { DATA_DIR: 'package.json' }),
    refusal('audit', { DATABASE_URL: 'topup' }),
    refusal('serve', {
      ...env,
      DATABASE_URL: `${env.DATABASE_URL}?sslmode=require`,
    }),
  ]);
  expect(host).toContain('HOST is not an address of this machine');
  expect(folder).toContain('package.json');
  expect(address).toBe('DATABASE_URL must be a postgres:// address.\n');
  expect(tls).toBe(
    'DATABASE_URL cannot be used: The server does not support SSL connections.\n'
  );
});

it.each([
  ['create table users (id int)', '', 'already exists'],
  ['create role guest login', '?user=guest', 'permission denied'],
  ['select', '?options=-c%20default_transaction_read_only%3Don', 'read-only'],
  ['select', '?sslmode=verify-full&sslrootcert=missing.pem', 'missing.pem'],
  [
    "create table kysely_migration as select '999-later' as name",
    '',
    'newer release',
  ],
])(
  'says why it cannot use a database after %s, with %s',
  async (statement, options, cause) => {
    const url = await postgres.createDatabase();
    await query(url, statement);
    const error = await openDatabase({ url: url + options }, {}).catch(
      (it) => it
    );
    expect(error).toBeInstanceOf(SetupError);
    expect(error.message).toContain(cause);
  }
);

it('starts and migrates from four processes at once', async () => {
  const env = await newSettings();
  const servers = await Promise.all([1, 2, 3, 4].map(() => serve(env)));
  for (const server of servers) {
    expect(await server.call('GET', '/health')).toEqual({
      status: 'ok',
      mode: 'live',
    });
  }
  const counts =
    'select (select count(*) from categories)::int as categories, (select count(*) from products)::int as products, (select count(*) from staff)::int as staff';
  expect(await query(env.DATABASE_URL, counts)).toEqual([
    { categories: 11, products: 0, staff: 0 },
  ]);
});

it('refuses a database of the other mode, either way round', async () => {
  const [live, play] = [await newSettings(), await newSettings()];
  await serve(live);
  running.push(
    await launchSandbox({ env: { DATABASE_URL: play.DATABASE_URL } })
  );
  expect(await refusal('serve', play)).toContain('belongs to sandbox mode');
  expect(await refusal('sandbox', live)).toContain('belongs to live mode');
});

it('refuses another APP_SECRET than the database began with', async () => {
  const env = await newSettings();
  await serve(env);
  const { APP_SECRET } = soundVariables();
  expect(await refusal('serve', { ...env, APP_SECRET })).toContain(
    'APP_SECRET is not the one'
  );
});

it('behind a proxy, answers only what that proxy took over https', async () => {
  const env = await newSettings();
  const [trusting, other] = [
    await serve(env),
    await serve({ ...env, TRUSTED_PROXIES: '127.0.0.2' }),
  ];
  const codeOf = async (server, headers) =>
    (await server.send('GET', '/me', undefined, headers)).code;
  expect(await codeOf(trusting, THROUGH_PROXY)).toBe('session_invalid');
  expect(await codeOf(trusting, { 'x-forwarded-proto': 'http' })).toBe(
    'invalid_request'
  );
  expect(await codeOf(other, THROUGH_PROXY)).toBe('invalid_request');
  expect((await fetch(`${trusting.url}/office/sign-in`)).status).toBe(400);
  expect((await fetch(trusting.url)).status).toBe(400);
  expect(
    (await trusting.send('GET', '/metrics', undefined, THROUGH_PROXY)).status
  ).toBe(404);
});

it('finishes a request that is under way before it stops', async () => {
  const env = await newSettings();
  const server = await serve(env);
  const blocker = new pg.Client(env.DATABASE_URL);
  await blocker.connect();
  await blocker.query('begin; lock table sessions');
  const answer = server.send('GET', '/me', undefined, {
    ...THROUGH_PROXY,
    authorization: 'Bearer unknown',
  });
  const waiting =
    "select 1 from pg_stat_activity where wait_event_type = 'Lock' and query like '%from sessions join%'";
  await eventually(
    async () => (await query(env.DATABASE_URL, waiting)).length > 0
  );

  const stopped = server.stop();
  await eventually(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true
    )
  );
  await blocker.end();
  const { code, headers } = await answer;
  expect([code, headers.get('connection')]).toEqual([
    'session_invalid',
    'close',
  ]);
  await stopped;
});

it('reports an unreachable database in its health and metrics, and recovers', async () => {
  const { APP_SECRET: METRICS_TOKEN } = soundVariables();
  const server = await serve({ ...(await newSettings()), METRICS_TOKEN });
  const headers = { authorization: `Bearer ${METRICS_TOKEN}` };
  const metrics = async () =>
    (await fetch(`${server.url}/metrics`, { headers })).text();
  postgres.crash();
  const [health, whileDown] = [
    await server.send('GET', '/health'),
    await metrics(),
  ];
  postgres.start();
  expect(health.status).toBe(503);
  expect(whileDown).toContain('topup_database_up 0');
  expect(await metrics()).toContain('topup_database_up 1');
});
