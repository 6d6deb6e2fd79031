import NetInfo from '@react-native-community/netinfo';
import {
  REQUEST_TIMEOUT_MS,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@topup/contract';
import { apiAddress } from './apiAddress';

const PROBE_GAP_MS = 3 * SECOND_MS;

let report: ((isOffline: boolean) => void) | null = null;
let unlinkedSinceMs: number | null = null;
let probe: {
  request: AbortController;
  timer: ReturnType<typeof setTimeout>;
} | null = null;

function stopProbing(): void {
  if (!probe) return;
  clearTimeout(probe.timer);
  probe.request.abort();
  probe = null;
}

/** Asks the API until it answers. One lost request alone does not mean offline. */
async function probeApi(): Promise<void> {
  stopProbing();
  const request = new AbortController();
  probe = {
    request,
    timer: setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS),
  };
  const hasAnswered = await fetch(`${apiAddress}/health`, {
    signal: request.signal,
  }).then(
    ({ headers }) => headers.has(SERVER_TIME_HEADER),
    () => false
  );
  if (probe?.request !== request) return;
  stopProbing();
  if (!hasAnswered)
    probe = { request, timer: setTimeout(probeApi, PROBE_GAP_MS) };
  report?.(!hasAnswered);
}

/**
 * NetInfo is trusted only for whether there is a link. On Android its
 * `isInternetReachable` is the system's verdict on other servers, however it is configured.
 */
export function watchNetwork(
  onChange: (isOffline: boolean) => void
): () => void {
  report = onChange;
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      unlinkedSinceMs = Date.now();
      stopProbing();
      return onChange(true);
    }
    if (unlinkedSinceMs !== null) onChange(false);
    unlinkedSinceMs = null;
    void probeApi();
  });
  return () => {
    report = null;
    stopListening();
    stopProbing();
  };
}

/** An answer outranks NetInfo, unless it was asked for before the link went. */
export function noteApiAnswer(sentAtMs: number): void {
  if (unlinkedSinceMs !== null && sentAtMs < unlinkedSinceMs) return;
  stopProbing();
  report?.(false);
}

export function noteApiSilence(): void {
  if (unlinkedSinceMs !== null) report?.(true);
  else if (report && !probe) void probeApi();
}
