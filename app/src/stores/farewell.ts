import type { Rupiah } from '@topup/contract';
import { create } from 'zustand';
import { deviceStorage } from '../services/storage';
import { useSession } from './session';

/** What a user must be told after deletion. It outlives the session, and a restart. */
export interface Farewell {
  /** False while the request is sent and unanswered. */
  isConfirmed: boolean;
  balance: Rupiah;
  payoutReference: string | null;
  supportContact: string;
}

const STORAGE_KEY = 'farewell';

export const useStoredFarewell = create<{ farewell: Farewell | null }>(() => ({
  farewell: null,
}));

export function setFarewell(farewell: Farewell | null): void {
  useStoredFarewell.setState({ farewell });
  deviceStorage.keep(STORAGE_KEY, farewell);
}

export async function restoreFarewell(): Promise<void> {
  const farewell = await deviceStorage.read<Farewell>(STORAGE_KEY);
  useStoredFarewell.setState({ farewell: farewell ?? null });
}

// Deletion ends the session, so a user who signs out by choice was not deleted.
useSession.subscribe((now, before) => {
  const hasLeft =
    before.stage === 'signedIn' &&
    now.stage === 'signedOut' &&
    !now.wasRejected;
  if (hasLeft && useStoredFarewell.getState().farewell?.isConfirmed === false) {
    setFarewell(null);
  }
});
