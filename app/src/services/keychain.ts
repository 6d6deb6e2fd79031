import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

/** Android's Keystore can fail for a moment. */
const READ_TRIES = 3;
const RETRY_GAP_MS = 300;

function keychainEntry(service: string) {
  return {
    /** Rejects when something may be stored that cannot be read just now. */
    async read(): Promise<string | null> {
      for (let tries = 1; ; tries += 1) {
        try {
          const entry = await getGenericPassword({ service });
          return entry ? entry.password : null;
        } catch (error) {
          if (tries === READ_TRIES) throw error;
          await new Promise<void>((wake) => setTimeout(wake, RETRY_GAP_MS));
        }
      }
    },

    async write(secret: string): Promise<void> {
      await setGenericPassword('session', secret, {
        service,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      });
    },

    async remove(): Promise<void> {
      await resetGenericPassword({ service });
    },
  };
}

export const savedToken = keychainEntry('topup.session');

/** A JSON list of tokens that were signed out here, and that the server still honours. */
export const savedSignOuts = keychainEntry('topup.signOuts');
