import type { Language } from '@topup/contract';
import { currentLanguage, usePreferences } from '../stores/preferences';

export function useLanguage(): Language {
  return usePreferences(currentLanguage);
}
