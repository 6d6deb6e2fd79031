import type { Mode } from '@topup/contract';
import { Migrator, sql } from 'kysely';
import type { Migration } from 'kysely';
import { SetupError } from '../util/errors';
import type { Database } from './database';
import { accounts } from './migrations/001-accounts';
import { catalogue } from './migrations/002-catalogue';
import { orders } from './migrations/003-orders';
import { deposits } from './migrations/004-deposits';
import { office } from './migrations/005-office';
import { answersToUsers } from './migrations/006-answers-to-users';
import { attempts } from './migrations/007-attempts';
import { offers } from './migrations/008-offers';
import { priceLists } from './migrations/009-price-lists';
import { sightings } from './migrations/010-sightings';
import { counter } from './migrations/011-counter';
import { staffRoles } from './migrations/012-staff-roles';
import { alarms } from './migrations/013-alarms';
import { safeguards } from './migrations/014-safeguards';
import { STANDARD_CATEGORIES } from './standardCategories';

function script(text: string): Migration {
  return { up: async (db) => void (await sql.raw(text).execute(db)) };
}

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': script(accounts),
  '002-catalogue': script(catalogue),
  '003-orders': script(orders),
  '004-deposits': script(deposits),
  '005-office': script(office),
  '006-answers-to-users': script(answersToUsers),
  '007-attempts': script(attempts),
  '008-offers': script(offers),
  '009-price-lists': script(priceLists),
  '010-sightings': script(sightings),
  '011-counter': script(counter),
  '012-staff-roles': script(staffRoles),
  '013-alarms': script(alarms),
  '014-safeguards': script(safeguards),
};

async function claimFor(db: Database, mode: Mode): Promise<Mode> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const marked = await db
    .selectFrom('installation')
    .select('mode')
    .executeTakeFirstOrThrow();
  return marked.mode;
}

/** Whatever opens a new database first, a price list can be loaded into it. */
async function addStandardCategories(db: Database): Promise<void> {
  if (await db.selectFrom('categories').select('code').executeTakeFirst())
    return;
  await db
    .insertInto('categories')
    .values(STANDARD_CATEGORIES)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function refuseNewerFormat(db: Database): Promise<void> {
  const { rows } = await sql<{ isMade: boolean }>`
    select to_regclass('kysely_migration') is not null as is_made
  `.execute(db);
  if (!rows[0]?.isMade) return;
  const unknown = await sql`
    select 1 from kysely_migration where name <> all(${Object.keys(MIGRATIONS)}::text[])
  `.execute(db);
  if (unknown.rows.length === 0) return;
  throw new SetupError(
    'This database was written by a newer release of topup, or by another program.'
  );
}

export function refuseOtherMode(marked: Mode, mode: Mode): void {
  if (marked === mode) return;
  throw new SetupError(
    `This database belongs to ${marked} mode, and cannot be used in ${mode} mode.`
  );
}

/** Safe to run from several processes at once. Without a mode, it accepts either. */
export async function migrate(db: Database, mode?: Mode): Promise<void> {
  await refuseNewerFormat(db);
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  await addStandardCategories(db);
  if (mode) refuseOtherMode(await claimFor(db, mode), mode);
}
