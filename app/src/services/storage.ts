import type { Transaction } from '@topup/contract';
import { reportError } from './crashReports';
import { readText, removeTexts, writeText } from './storedText';

/** Applied to all that is stored, so no caller can leak a voucher code by forgetting. */
function withoutRedeemableCodes(_key: string, value: unknown): unknown {
  const transaction = value as Partial<Transaction> | null | undefined;
  return transaction?.snIsRedeemable
    ? { ...transaction, sn: null, token: null }
    : value;
}

function storageArea(prefix: string) {
  /** Rejects when the value could not be written. */
  async function write(key: string, value: unknown): Promise<void> {
    await writeText(
      prefix + key,
      JSON.stringify(value, withoutRedeemableCodes)
    );
  }

  return {
    write,

    /** For what the app can do without, should the write fail. */
    keep(key: string, value: unknown): void {
      write(key, value).catch(reportError);
    },

    async read<Value>(key: string): Promise<Value | undefined> {
      try {
        const json = await readText(prefix + key);
        return json === null ? undefined : JSON.parse(json);
      } catch {
        // A parse error quotes the stored text, which may be personal.
        reportError(new Error('Stored data could not be read'));
        return undefined;
      }
    },

    wipe: (keyPrefix = '') => removeTexts(prefix + keyPrefix),
  };
}

/** Belongs to whoever is signed in, and is wiped when that changes. */
export const userStorage = storageArea('user:');

export const deviceStorage = storageArea('device:');
