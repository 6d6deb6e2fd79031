import type { Mode } from '@topup/contract';
import { SetupError } from '../util/errors';
import { connectPostgres } from './database';
import type { OpenDatabase } from './database';
import { migrate } from './migrate';

export interface DatabaseLocation {
  url?: string;
  /** The embedded database's folder. With neither field it is in memory. */
  folder?: string;
}

/** Network errors, and PostgreSQL's for a wrong password, database or privilege. */
const UNREACHABLE = /^(E[A-Z_]+|28...|3D000|42501)$/;

function explainUnreachable(error: unknown): unknown {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return UNREACHABLE.test(code)
    ? new SetupError(`DATABASE_URL cannot be used: ${message || code}`)
    : error;
}

/** Opens and migrates. A patient connection has no time limits. */
export async function openDatabase(
  { url, folder }: DatabaseLocation,
  { mode, patient = false }: { mode?: Mode; patient?: boolean }
): Promise<OpenDatabase> {
  const opened = url
    ? connectPostgres(url, { patient: true })
    : // Loaded on demand: live mode never needs its WebAssembly.
      await (await import('./embedded')).openEmbedded(folder);
  try {
    await migrate(opened.db, mode);
  } catch (error) {
    await opened.close();
    throw url ? explainUnreachable(error) : error;
  }
  if (!url || patient) return opened;
  await opened.close();
  return connectPostgres(url);
}
