import { toE164 } from '@topup/contract';
import type { SignIn } from '@topup/contract';
import { create } from 'zustand';
import { setApiSession } from '../services/api/client';
import { reportError, setCrashUser } from '../services/crashReports';
import { savedToken } from '../services/keychain';
import { userStorage } from '../services/storage';
import { readSavedUser, restoreAccount } from './account';
import { restoreAttempts } from './attempts';
import { catalogueResource } from './catalogue';
import { overviewResource } from './overview';
import { restoreResource } from './resources';
import { queueSignOut } from './signOuts';
import { restoreTransactions } from './transactions';
import { emptyUserStores } from './userStore';

type OpenStage = 'needsProfile' | 'signedIn';

interface Session {
  stage: 'starting' | 'signedOut' | OpenStage;
  /** Why a user who did not sign out must sign in again. */
  lostTo: 'server' | 'keychain' | null;
}

const STAGE_KEY = 'stage';

export const useSession = create<Session>(() => ({
  stage: 'starting',
  lostTo: null,
}));

let openToken: string | null = null;

function openSession(token: string, stage: OpenStage): void {
  openToken = token;
  setApiSession({ token, onRejected: () => void endSession('server') });
  enterStage(stage);
}

export function enterStage(stage: OpenStage): void {
  userStorage.keep(STAGE_KEY, stage);
  useSession.setState({ stage, lostTo: null });
}

function restoreUserStores() {
  return Promise.all([
    restoreAccount(),
    restoreAttempts(),
    restoreTransactions(),
    restoreResource(catalogueResource),
    restoreResource(overviewResource),
  ]);
}

/** What a keychain fault left behind, orders in doubt included, goes back to its owner alone. */
export async function startSession(
  { token, isNewUser }: SignIn,
  phone: string
) {
  emptyUserStores();
  // If the write below fails, an earlier user's token must not open this user's data.
  await savedToken.remove().catch(reportError);
  const isOwner =
    !isNewUser && (await readSavedUser())?.phone === toE164(phone);
  await (isOwner ? restoreUserStores() : userStorage.wipe());
  // Without the keychain the session still lasts until the app is closed.
  await savedToken.write(token).catch(reportError);
  openSession(token, isNewUser ? 'needsProfile' : 'signedIn');
}

/** Forgets the user on this phone without telling the server. */
export async function endSession(
  lostTo: Session['lostTo'] = null
): Promise<void> {
  openToken = null;
  setApiSession(null);
  setCrashUser(null);
  useSession.setState({ stage: 'signedOut', lostTo });
  emptyUserStores();
  await Promise.all([
    savedToken.remove().catch(reportError),
    userStorage.wipe().catch(reportError),
  ]);
}

/** Works offline too: the server is told when it can be reached. */
export async function signOut(): Promise<void> {
  await Promise.all([openToken && queueSignOut(openToken), endSession()]);
}

export async function restoreSession(): Promise<void> {
  const [token, stage] = await Promise.all([
    savedToken.read().catch(reportError),
    userStorage.read<OpenStage>(STAGE_KEY),
  ]);
  if (token && stage) {
    await restoreUserStores();
    return openSession(token, stage);
  }
  // The iOS keychain outlives an uninstall, so a token alone is no session.
  if (token) await savedToken.remove().catch(reportError);
  useSession.setState({
    stage: 'signedOut',
    lostTo: stage ? 'keychain' : null,
  });
}
