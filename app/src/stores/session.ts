import type { SignIn } from '@topup/contract';
import { create } from 'zustand';
import { revokeSession } from '../services/api/account';
import { setApiSession } from '../services/api/client';
import { toApiError } from '../services/api/toApiError';
import { reportError, setCrashUser } from '../services/crashReports';
import { forgetToken, loadToken, saveToken } from '../services/keychain';
import { userStorage } from '../services/storage';
import { restoreAccount } from './account';
import { restoreAttempts } from './attempts';
import { catalogueResource } from './catalogue';
import { overviewResource } from './overview';
import { restoreResource } from './resources';
import { restoreTransactions } from './transactions';
import { emptyUserStores } from './userStore';

type OpenStage = 'needsProfile' | 'signedIn';

interface Session {
  stage: 'starting' | 'signedOut' | OpenStage;
  /** The server ended the last session, not the user. */
  wasRejected: boolean;
}

const STAGE_KEY = 'stage';

export const useSession = create<Session>(() => ({
  stage: 'starting',
  wasRejected: false,
}));

function openSession(token: string, stage: OpenStage): void {
  setApiSession({ token, onRejected: () => void endSession(true) });
  enterStage(stage);
}

export function enterStage(stage: OpenStage): void {
  userStorage.keep(STAGE_KEY, stage);
  useSession.setState({ stage, wasRejected: false });
}

export async function startSession({ token, isNewUser }: SignIn) {
  emptyUserStores();
  await userStorage.wipe();
  // Without the keychain the session still lasts until the app is closed.
  await saveToken(token).catch(reportError);
  openSession(token, isNewUser ? 'needsProfile' : 'signedIn');
}

/** Forgets the user on this phone without telling the server. */
export async function endSession(wasRejected = false): Promise<void> {
  setApiSession(null);
  setCrashUser(null);
  useSession.setState({ stage: 'signedOut', wasRejected });
  emptyUserStores();
  await Promise.all([
    forgetToken().catch(reportError),
    userStorage.wipe().catch(reportError),
  ]);
}

/** Works offline too: the token is forgotten here even if the server never hears. */
export async function signOut(): Promise<void> {
  revokeSession().catch(toApiError);
  await endSession();
}

export async function restoreSession(): Promise<void> {
  const [token, stage] = await Promise.all([
    loadToken().catch(reportError),
    userStorage.read<OpenStage>(STAGE_KEY),
  ]);
  // The iOS keychain outlives an uninstall, so a token alone is no session.
  if (!token || !stage) return endSession();
  await Promise.all([
    restoreAccount(),
    restoreAttempts(),
    restoreTransactions(),
    restoreResource(catalogueResource),
    restoreResource(overviewResource),
  ]);
  openSession(token, stage);
}
