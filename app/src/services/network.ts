import NetInfo from '@react-native-community/netinfo';
import {
  REQUEST_TIMEOUT_MS,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@topup/contract';
import { apiAddress } from './apiAddress';

const RECHECK_GAP_MS = REQUEST_TIMEOUT_MS + 5 * SECOND_MS;

let report: (isOffline: boolean) => void = () => {};
let offlineSinceMs: number | null = null;
let recheckedAtMs = 0;

export function watchNetwork(onChange: typeof report): () => void {
  report = onChange;
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiAddress}/health`,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
    reachabilityTest: async ({ headers }) => headers.has(SERVER_TIME_HEADER),
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOffline = isConnected === false || isInternetReachable === false;
    offlineSinceMs = isOffline ? Date.now() : null;
    report(isOffline);
  });
}

/** An answer outranks NetInfo, unless it was asked for before the link went. */
export function noteApiAnswer(sentAtMs: number): void {
  if (offlineSinceMs !== null && sentAtMs >= offlineSinceMs) report(false);
}

export function noteApiSilence(): void {
  if (offlineSinceMs !== null) {
    report(true);
  } else if (Math.abs(Date.now() - recheckedAtMs) > RECHECK_GAP_MS) {
    // A recheck cancels the one before it, so each is given time to finish.
    recheckedAtMs = Date.now();
    void NetInfo.refresh();
  }
}
