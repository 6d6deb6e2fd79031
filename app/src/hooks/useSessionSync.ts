import { SECOND_MS } from '@topup/contract';
import {
  checkDeletion,
  needsCheck,
  useStoredFarewell,
} from '../stores/farewell';
import { useSession } from '../stores/session';
import { sendSignOuts, useSignOuts } from '../stores/signOuts';
import { usePolling } from './usePolling';

const RETRY_GAP_MS = 5 * SECOND_MS;

/** Follows up a sign-out or a deletion that the server has not answered. */
export function useSessionSync(): void {
  const hasSignOuts = useSignOuts(({ tokens }) => tokens.length > 0);
  usePolling(sendSignOuts, hasSignOuts ? RETRY_GAP_MS : null);

  const isSignedIn = useSession(({ stage }) => stage === 'signedIn');
  const isInDoubt = useStoredFarewell(needsCheck);
  usePolling(checkDeletion, isSignedIn && isInDoubt ? RETRY_GAP_MS : null);
}
