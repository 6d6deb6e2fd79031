import { useLanguage } from '../stores/preferences';
import type { StringTable } from '../strings/defineStrings';

export function useStrings<Strings>(table: StringTable<Strings>): Strings {
  return table[useLanguage()];
}
