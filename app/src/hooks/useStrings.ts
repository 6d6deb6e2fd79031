import type { StringTable } from '../strings/defineStrings';
import { useLanguage } from './useLanguage';

export function useStrings<Strings>(table: StringTable<Strings>): Strings {
  return table[useLanguage()];
}
