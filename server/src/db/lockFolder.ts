import { hash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import lockfile from 'proper-lockfile';
import { SetupError } from '../util/errors';

const IS_WINDOWS = process.platform === 'win32';

/** A socket that the owner listens on. It answers even while the owner is suspended. */
function beaconFor(folder: string): string {
  const name = `topup-${hash('sha256', folder).slice(0, 16)}`;
  return join(IS_WINDOWS ? '\\\\.\\pipe' : tmpdir(), name);
}

async function isLit(beacon: string): Promise<boolean> {
  const socket = connect(beacon);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false
    )
    .finally(() => socket.destroy());
}

/**
 * Two processes on one folder corrupt it silently. The lock file goes stale when
 * its owner is killed, but also after Ctrl-Z, which only the beacon tells apart.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true });
  const inUse = new SetupError(
    `Another copy is already using ${folder}. Stop it, or set DATA_DIR to another folder.`
  );
  const beacon = beaconFor(await realpath(folder));
  if (await isLit(beacon)) throw inUse;
  const unlock = await lockfile
    .lock(folder, {
      lockfilePath: join(folder, 'lock'),
      stale: 5000,
      update: 1000,
      // Long enough to outwait the lock of a process that was killed.
      retries: { retries: 14, factor: 1, minTimeout: 500 },
    })
    .catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? inUse : error;
    });
  if (!IS_WINDOWS) await rm(beacon, { force: true });
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(beacon), 'listening');
  return async () => {
    server.close();
    await unlock();
  };
}
