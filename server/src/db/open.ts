import type { Mode } from '@topup/contract';
import { sql } from 'kysely';
import { SetupError } from '../util/errors';
import { connectPostgres } from './database';
import type { Database, OpenDatabase } from './database';
import { migrate } from './migrate';

export interface DatabaseLocation {
  url?: string;
  /** The embedded database's folder. With neither field it is in memory. */
  folder?: string;
}

const VERSION_MIN = 15;

/** PostgreSQL's codes for a missing privilege, a standby, and another program's tables. */
const UNFIT = ['42501', '25006', '3F000', '42P07'];

function unusable(cause: string): SetupError {
  return new SetupError(`DATABASE_URL cannot be used: ${cause}.`);
}

function explainConnectFault(error: NodeJS.ErrnoException): SetupError {
  return unusable(
    error.message.includes('password must be')
      ? 'the server wants a password, and it has none'
      : error.message || String(error.code)
  );
}

/** A patient connection that has answered, and its server's major version. Nothing is migrated. */
export async function reachPostgres(url: string) {
  const opened = connectPostgres(url, { patient: true });
  try {
    const { version } = await opened.db
      .selectNoFrom(
        sql<number>`current_setting('server_version_num')::int / 10000`.as(
          'version'
        )
      )
      .executeTakeFirstOrThrow()
      .catch((error: Error) => Promise.reject(explainConnectFault(error)));
    if (version >= VERSION_MIN) return { ...opened, version };
    throw unusable(`PostgreSQL ${version} is older than ${VERSION_MIN}`);
  } catch (error) {
    await opened.close();
    throw error;
  }
}

/** The names of its tables and the like, but for PostgreSQL's own and extensions'. */
export async function listRelations(db: Database): Promise<string[]> {
  const { rows } = await sql<{ relname: string }>`
    select relname from pg_class join pg_namespace n on n.oid = relnamespace
    where nspname !~ '^pg_' and nspname <> 'information_schema'
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
  `.execute(db);
  return rows.map(({ relname }) => relname);
}

/** Opens and migrates. A patient connection has no time limits. */
export async function openDatabase(
  { url, folder }: DatabaseLocation,
  { mode, patient = false }: { mode?: Mode; patient?: boolean }
): Promise<OpenDatabase> {
  const opened = url
    ? await reachPostgres(url)
    : // Loaded on demand: live mode never needs its WebAssembly.
      await (await import('./embedded')).openEmbedded(folder);
  try {
    await migrate(opened.db, mode);
  } catch (error) {
    await opened.close();
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw url && UNFIT.includes(code) ? unusable(message) : error;
  }
  if (!url || patient) return opened;
  await opened.close();
  return connectPostgres(url);
}
