import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Transaction } from 'kysely';
import pg from 'pg';
import type { Clock } from '../util/time';
import { withPreparedStatements } from './prepared';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Trx = Transaction<Tables>;

/** What most use cases need. */
export interface DbAndClock {
  db: Database;
  now: Clock;
}

export interface OpenDatabase {
  db: Database;
  /** True when no other process can write to it. */
  isEmbedded: boolean;
  /** Runs long work on a connection that has no time limits. */
  patiently<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// Rupiah, counts and sums all stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function databaseOn(config: pg.PoolConfig): Database {
  const pool = new pg.Pool(config);
  // A lost connection fails its own query; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

const REQUEST_LIMITS: pg.PoolConfig = {
  // Together these make a stuck request fail inside the app's 10 s.
  connectionTimeoutMillis: 4000,
  lock_timeout: 2500,
  statement_timeout: 4000,
  query_timeout: 5000,
  idle_in_transaction_session_timeout: 15_000,
};

/** The driver verifies in full under these modes too, but prints a warning that it does. */
export function withPlainSslMode(url: string): string {
  return url.includes('uselibpqcompat=true')
    ? url
    : url.replace(/(?<=[?&]sslmode=)(prefer|require|verify-ca)/, 'verify-full');
}

/** A patient connection has no time limits, for migrations, imports and audits. */
export function connectPostgres(
  url: string,
  { patient = false } = {}
): OpenDatabase {
  const db = databaseOn({
    connectionString: withPlainSslMode(url),
    max: 16,
    // A plan cached while a table was small must not outlive the table's growth.
    maxUses: 2000,
    keepAlive: true,
    ...(patient ? { connectionTimeoutMillis: 10_000 } : REQUEST_LIMITS),
  });
  return {
    db,
    isEmbedded: false,
    patiently(work) {
      const own = connectPostgres(url, { patient: true });
      return work(own.db).finally(own.close);
    },
    close: () => db.destroy(),
  };
}
