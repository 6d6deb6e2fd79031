/** Crashlytics has no browser SDK. */
export function openCrashlytics(): null {
  return null;
}
