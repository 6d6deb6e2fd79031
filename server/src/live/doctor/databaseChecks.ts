import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { refuseNewerFormat, refuseOtherMode } from '../../db/migrate';
import { listRelations, reachPostgres } from '../../db/open';
import { runTool } from '../../db/postgresTools';
import { refuseOtherSecret } from '../checkSecret';
import { failed, note, ok } from './check';
import type { Check, Result } from './check';

const CONDITIONS: [holdsSql: string, otherwise: string][] = [
  [
    "current_setting('transaction_read_only') = 'off'",
    'It is read-only. DATABASE_URL must name the primary.',
  ],
  [
    "has_schema_privilege(current_schema(), 'create')",
    'This user may not create tables in it. Make them its owner.',
  ],
  [
    "current_setting('server_encoding') = 'UTF8'",
    'Its encoding is not UTF8, so some names would not be kept as typed.',
  ],
  [
    "current_setting('fsync') = 'on' and current_setting('synchronous_commit') <> 'off'",
    'With fsync or synchronous_commit off, a crash would lose orders.',
  ],
];

async function examineDatabase(db: Database, secret: string): Promise<Result> {
  for (const [holdsSql, otherwise] of CONDITIONS) {
    const { rows } = await sql.raw(`select 1 where ${holdsSql}`).execute(db);
    if (rows.length === 0) return failed(otherwise);
  }
  await refuseNewerFormat(db);
  const installation =
    (await listRelations(db)).includes('installation') &&
    (await db.selectFrom('installation').selectAll().executeTakeFirst());
  if (!installation) return ok('It answers, and no server has used it yet.');
  refuseOtherMode(installation.mode, 'live');
  refuseOtherSecret(installation.secretCheck, secret);
  return ok('It answers, and APP_SECRET is its own.');
}

async function examineTools(url: string): Promise<Result> {
  const [printed, server] = await Promise.allSettled([
    runTool('pg_dump', ['--version']),
    reachPostgres(url).then(({ close, version }) =>
      close().then(() => version)
    ),
  ]);
  // Backups may be another machine's work, so these are only notes.
  if (printed.status === 'rejected')
    return note((printed.reason as Error).message);
  if (server.status === 'rejected') return note('Not tried, with no database.');
  const version = Number(/\d+/.exec(printed.value)?.[0]);
  return version >= server.value
    ? ok(`pg_dump ${version} can read PostgreSQL ${server.value}.`)
    : note(
        `topup backup needs pg_dump ${server.value}, and this is ${version}.`
      );
}

export function databaseChecks(url: string, secret: string): Check[] {
  return [
    {
      name: 'Database',
      async run() {
        const { db, close } = await reachPostgres(url);
        return examineDatabase(db, secret).finally(close);
      },
    },
    { name: 'Backups', run: () => examineTools(url) },
  ];
}
