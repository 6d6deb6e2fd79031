import type { Language } from '@topup/contract';
import { create } from 'zustand';
import { phoneLanguage } from '../services/phoneLanguage';
import { deviceStorage } from '../services/storage';
import type { PaperWidth } from '../utils/slip';

/** Choices that belong to the phone and outlast a sign-out. */
export interface Preferences {
  /** Null follows the phone. */
  chosenLanguage: Language | null;
  isSnLarge: boolean;
  paperWidth: PaperWidth;
  /** The screen faces customers, so it shows selling prices alone. */
  areCostsHidden: boolean;
}

const STORAGE_KEY = 'preferences';
const PHONE_LANGUAGE = phoneLanguage();

export const usePreferences = create<Preferences>(() => ({
  chosenLanguage: null,
  isSnLarge: false,
  paperWidth: 58,
  areCostsHidden: false,
}));

export function currentLanguage(): Language {
  return usePreferences.getState().chosenLanguage ?? PHONE_LANGUAGE;
}

export function changePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  deviceStorage.keep(STORAGE_KEY, usePreferences.getState());
}

export async function restorePreferences(): Promise<void> {
  usePreferences.setState(
    (await deviceStorage.read<Preferences>(STORAGE_KEY)) ?? {}
  );
}
