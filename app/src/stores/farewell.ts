import { HOUR_MS } from '@topup/contract';
import type { Instant, Rupiah } from '@topup/contract';
import { create } from 'zustand';
import { serverNowMs } from '../services/serverClock';
import { deviceStorage } from '../services/storage';
import { refreshUser } from './account';
import { useSession } from './session';

/** What a user must be told after deletion. It outlives the session, and a restart. */
export interface Farewell {
  /** False while the request is sent and unanswered. */
  isConfirmed: boolean;
  balance: Rupiah;
  payoutReference: string | null;
  payoutDueAt?: Instant;
  supportContact: string;
  /** Set once the account has answered since. A session that ends after it was not deleted. */
  lapsesAtMs?: number;
}

interface StoredFarewell {
  farewell: Farewell | null;
  isSending: boolean;
}

const STORAGE_KEY = 'farewell';
/** Far longer than a request that was given up can still take to arrive. */
const LATE_ARRIVAL_MS = HOUR_MS;

export const useStoredFarewell = create<StoredFarewell>(() => ({
  farewell: null,
  isSending: false,
}));

export function setFarewell(farewell: Farewell | null): void {
  useStoredFarewell.setState({ farewell });
  deviceStorage.keep(STORAGE_KEY, farewell);
}

export async function restoreFarewell(): Promise<void> {
  const farewell = await deviceStorage.read<Farewell>(STORAGE_KEY);
  useStoredFarewell.setState({ farewell: farewell ?? null });
}

export function needsCheck({ farewell, isSending }: StoredFarewell): boolean {
  return !isSending && farewell?.isConfirmed === false && !farewell.lapsesAtMs;
}

/** Deletion ends the session, so an account that still answers has not been deleted. */
export async function checkDeletion(): Promise<void> {
  const { farewell } = useStoredFarewell.getState();
  await refreshUser();
  if (farewell && farewell === useStoredFarewell.getState().farewell) {
    setFarewell({ ...farewell, lapsesAtMs: serverNowMs() + LATE_ARRIVAL_MS });
  }
}

useSession.subscribe((now, before) => {
  const { farewell } = useStoredFarewell.getState();
  const hasEnded = before.stage !== 'signedOut' && now.stage === 'signedOut';
  if (!hasEnded || farewell?.isConfirmed !== false) return;
  const hasLeftByChoice = before.stage === 'signedIn' && !now.lostTo;
  const hasLapsed =
    now.lostTo && serverNowMs() > (farewell.lapsesAtMs ?? Infinity);
  if (hasLeftByChoice || hasLapsed) setFarewell(null);
});
