import type { Language } from '@topup/contract';

export type StringTable<Strings> = Record<Language, Strings>;

/** English sets the shape, so a missing or stray translation fails the type check. */
export function defineStrings<Strings>(table: {
  en: Strings;
  id: NoInfer<Strings>;
}): StringTable<Strings> {
  return table;
}

export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
