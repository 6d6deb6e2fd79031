import type * as Firebase from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

export interface CrashSink {
  record(error: Error): void;
  identify(userId: string): void;
}

/** Null in a build without Firebase's config file, where it is not linked. */
export function openCrashlytics(): CrashSink | null {
  // Metro treats a module that throws while loading as fatal, even inside a try.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return null;
  try {
    const firebase: typeof Firebase = require('@react-native-firebase/crashlytics');
    const crashlytics = firebase.getCrashlytics();
    return {
      record: (error) => firebase.recordError(crashlytics, error),
      identify: (userId) => void firebase.setUserId(crashlytics, userId),
    };
  } catch {
    // A broken Firebase set-up must not stop anyone from selling.
    return null;
  }
}
