import { withoutSecrets } from '../utils/withoutSecrets';
import { openCrashlytics } from './crashlytics';
import type { CrashSink } from './crashlytics';

interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

let sink: CrashSink | null = null;

/** Logs a fault that the app survived. */
export function reportError(error: unknown): void {
  sink?.record(withoutSecrets(error));
}

export function setCrashUser(userId: string | null): void {
  sink?.identify(userId ?? '');
}

/** Called once, before the first screen. Without Firebase it does nothing. */
export function startCrashReports(): void {
  const logOnPhone = ErrorUtils.getGlobalHandler();
  sink = openCrashlytics();
  if (!sink) return;

  // Firebase has just installed a handler that sends messages as they are,
  // and that ends the app whether or not the error is fatal.
  const crashThroughFirebase = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) return crashThroughFirebase(withoutSecrets(error), true);
    reportError(error);
    logOnPhone(withoutSecrets(error), false);
  });

  // Firebase watches a Promise polyfill that Hermes does not use.
  // In development React Native shows rejections itself.
  if (__DEV__) return;
  const { HermesInternal } = globalThis as { HermesInternal?: Hermes | null };
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
}
