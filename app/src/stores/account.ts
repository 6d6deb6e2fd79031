import { MINUTE_MS } from '@topup/contract';
import type { User } from '@topup/contract';
import { fetchUser } from '../services/api/account';
import { setCrashUser } from '../services/crashReports';
import { serverNowMs } from '../services/serverClock';
import { userStorage } from '../services/storage';
import { createUserStore } from './userStore';

interface Account {
  /** Null until the server has been heard from. */
  user: User | null;
  /** Counts the changes of balance that `user` may not show yet. */
  unseenChanges: number;
}

const STORAGE_KEY = 'account';

export const useAccount = createUserStore<Account>({
  user: null,
  unseenChanges: 0,
});

/** Replies can overtake each other, so the newer balance is kept. */
export function rememberUser(incoming: User): void {
  const known = useAccount.getState().user;
  const isSameUser = known?.id === incoming.id;
  const user =
    isSameUser && known.balanceVersion > incoming.balanceVersion
      ? {
          ...incoming,
          balance: known.balance,
          owed: known.owed,
          balanceVersion: known.balanceVersion,
        }
      : incoming;
  if (!isSameUser) setCrashUser(user.id);
  useAccount.setState({ user });
  userStorage.keep(STORAGE_KEY, user);
}

export async function refreshUser(): Promise<void> {
  const { unseenChanges } = useAccount.getState();
  rememberUser(await fetchUser());
  if (useAccount.getState().unseenChanges === unseenChanges) {
    useAccount.setState({ unseenChanges: 0 });
  }
}

/** The balance is then fetched again until the server answers. */
export function noteBalanceChanged(): void {
  useAccount.setState((state) => ({ unseenChanges: state.unseenChanges + 1 }));
}

export function notePinLocked(minutesLeft: number): void {
  const { user } = useAccount.getState();
  const until = new Date(serverNowMs() + minutesLeft * MINUTE_MS);
  if (user) rememberUser({ ...user, pinLockedUntil: until.toISOString() });
}

export const readSavedUser = () => userStorage.read<User>(STORAGE_KEY);

export async function restoreAccount(): Promise<void> {
  const user = await readSavedUser();
  if (user) rememberUser(user);
}
