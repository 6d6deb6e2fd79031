import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Mode } from '@topup/contract';
import type { Database } from '../server/src/db/database';
import { openDatabase } from '../server/src/db/open';
import type { DatabaseLocation } from '../server/src/db/open';
import { SetupError } from '../server/src/util/errors';

/** An empty setting is an unset one. */
export function setting(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

export function portSetting(fallback: number): number {
  const port = Number(setting('PORT') ?? fallback);
  if (Number.isInteger(port) && port >= 0 && port <= 65_535) return port;
  throw new SetupError('PORT must be a number from 0 to 65535.');
}

export function databaseLocation(): DatabaseLocation {
  const url = setting('DATABASE_URL');
  if (url && !/^(postgres(ql)?|socket):|^\//.test(url))
    throw new SetupError('DATABASE_URL must be a postgres:// address.');
  return url ? { url } : { folder: resolve(setting('DATA_DIR') ?? '.data') };
}

/** This file is one folder below the package's root, as source and once bundled. */
export function browserDir(mode: Mode): string {
  return fileURLToPath(new URL(`../dist/browser/${mode}`, import.meta.url));
}

export function hasDatabase(): boolean {
  const { folder } = databaseLocation();
  return !folder || existsSync(folder);
}

/** Runs a command on the database that the settings name, in whichever mode it is. */
export async function withDatabase<Result>(
  work: (db: Database) => Promise<Result>,
  { mayCreate = false } = {}
): Promise<Result> {
  const location = databaseLocation();
  // A forgotten DATABASE_URL must not send a seller's prices to a new sandbox.
  if (!hasDatabase() && !(mayCreate && setting('DATA_DIR'))) {
    throw new SetupError(
      `There is no database in ${location.folder}. Set DATABASE_URL or DATA_DIR, or run the sandbox first.`
    );
  }
  const database = await openDatabase(location, { patient: true });
  try {
    return await work(database.db);
  } finally {
    await database.close();
  }
}
