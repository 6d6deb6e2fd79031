import { restoreMode } from './connection';
import { restoreFarewell } from './farewell';
import { restorePreferences } from './preferences';
import { restoreSentCode } from './sentCode';
import { restoreSession, useSession } from './session';
import { restoreSignOuts } from './signOuts';

let isUnderWay = false;

/**
 * Reads only the phone's own storage, so the first screen never waits for the network.
 * It runs once in a process: Android can mount the app again while the stores live on.
 */
export async function startUp(): Promise<void> {
  if (isUnderWay || useSession.getState().stage !== 'starting') return;
  isUnderWay = true;
  await Promise.all([
    restorePreferences(),
    restoreMode(),
    restoreFarewell(),
    restoreSentCode(),
    restoreSignOuts(),
  ])
    .then(restoreSession)
    .finally(() => (isUnderWay = false));
}
