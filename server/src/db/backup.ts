import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { SetupError } from '../util/errors';
import { listRelations, reachPostgres } from './open';
import { runTool, runToolOn } from './postgresTools';

/** Begins every file in pg_dump's custom format. */
const MAGIC = 'PGDMP';

async function isDump(file: string): Promise<boolean> {
  if (!statSync(file).isFile()) return false;
  const start = createReadStream(file, { end: MAGIC.length - 1 });
  return (await text(start)) === MAGIC;
}

async function relationsAt(url: string): Promise<string[]> {
  const { db, close } = await reachPostgres(url);
  return listRelations(db).finally(close);
}

/** One snapshot, safe on a running system. An earlier backup stays until the new one is whole. */
export async function backUp(url: string, file: string): Promise<void> {
  const isBlank = () => statSync(file).isFile() && statSync(file).size === 0;
  if (existsSync(file) && !isBlank() && !(await isDump(file))) {
    throw new SetupError(`${file} exists and is no backup. Name another file.`);
  }
  if (!(await relationsAt(url)).includes('ledger_entries')) {
    throw new SetupError('The database at DATABASE_URL holds no shop.');
  }
  const unfinished = `${resolve(file)}.${randomUUID()}.part`;
  await writeFile(unfinished, '', { mode: 0o600 }).catch(({ code }) => {
    throw new SetupError(`${file} cannot be written (${code}).`);
  });
  try {
    await runToolOn(url, 'pg_dump', [
      '--format=custom',
      `--file=${unfinished}`,
    ]);
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** All of it or nothing, into an empty database. */
export async function restore(url: string, file: string): Promise<void> {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  const contents =
    (await isDump(file)) &&
    (await runTool('pg_restore', ['--list', resolve(file)]));
  if (!contents || !/ TABLE DATA \S+ ledger_entries /.test(contents)) {
    throw new SetupError(`${file} is not a backup of a shop.`);
  }
  if ((await relationsAt(url)).length > 0) {
    throw new SetupError(
      'The database at DATABASE_URL is not empty, so nothing was restored. Make a new one with createdb, and name it in DATABASE_URL.'
    );
  }
  await runToolOn(url, 'pg_restore', [
    '--single-transaction',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    resolve(file),
  ]);
  // A dump holds no statistics, and without them the first orders would crawl.
  const { db, close } = await reachPostgres(url);
  await sql`analyze`.execute(db).finally(close);
}
