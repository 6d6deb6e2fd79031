import type { Language } from '@topup/contract';

/** English sets the shape, so a missing or stray translation fails the type check. */
export function defineStrings<Strings>(table: {
  en: Strings;
  id: NoInfer<Strings>;
}): Record<Language, Strings> {
  return table;
}
