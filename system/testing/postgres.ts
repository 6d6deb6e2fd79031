import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { ordinaryAccount } from './ordinaryAccount';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The path of a PostgreSQL program. Debian keeps the server's off PATH. */
export function postgresProgram(name: string): string {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
        .reverse()
        .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  const folder = [...debian, ...(process.env.PATH ?? '').split(delimiter)].find(
    (candidate) => existsSync(join(candidate, 'initdb'))
  );
  if (!folder) throw new Error('This needs PostgreSQL 15 or later installed');
  return join(folder, name);
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the server at `serverUrl`. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(serverUrl, `create database ${name}`);
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

export type Postgres = Awaited<ReturnType<typeof startPostgres>>;

/**
 * A throwaway PostgreSQL server on loopback, with its default durability.
 * With `primaryUrl` it is a standby that receives nothing after its base backup.
 */
export async function startPostgres(
  settings: Record<string, string> = {},
  primaryUrl?: string
) {
  const folder = mkdtempSync(join(tmpdir(), 'topup-postgres-'));
  // PostgreSQL refuses to run as root.
  const account = ordinaryAccount();
  if (account) chownSync(folder, account.uid, account.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(
      postgresProgram(program),
      ['-D', join(folder, 'data'), ...args],
      {
        ...account,
        cwd: folder,
        stdio: ['ignore', 'ignore', 'inherit'],
      }
    );

  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', 'log', '-o', options.join(' '));
  // Skips the shutdown checkpoint, so the next start has to recover.
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');

  if (primaryUrl) {
    run('pg_basebackup', '-d', primaryUrl, '--checkpoint=fast', '--no-sync');
    writeFileSync(join(folder, 'data', 'standby.signal'), '');
  } else {
    run(
      'initdb',
      ...'-U postgres -A trust -E UTF8 --no-locale --no-sync'.split(' ')
    );
  }
  start();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return {
    url,
    createDatabase: () => createDatabase(url),
    start,
    crash,
    promote: () => run('pg_ctl', 'promote', '-w'),
    stop() {
      crash();
      rmSync(folder, { recursive: true });
    },
  };
}
