import type { Mode } from '@topup/contract';
import { connectPostgres } from './database';
import type { OpenDatabase } from './database';
import { migrate } from './migrate';

export interface DatabaseLocation {
  url?: string;
  /** The embedded database's folder. With neither field it is in memory. */
  folder?: string;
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
    throw error;
  }
  if (!url || patient) return opened;
  await opened.close();
  return connectPostgres(url);
}
