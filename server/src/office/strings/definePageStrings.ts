import { COMMON_STRINGS } from './common';
import { defineStrings } from './defineStrings';

/** A page's own words, on top of those that all pages share. */
export function definePageStrings<Strings>(table: {
  en: Strings;
  id: NoInfer<Strings>;
}) {
  return defineStrings({
    en: { ...COMMON_STRINGS.en, ...table.en },
    id: { ...COMMON_STRINGS.id, ...table.id },
  });
}
