import type { Language } from '@topup/contract';

export function phoneLanguage(): Language {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  // Older Androids still call Indonesian "in".
  return /^i[dn]\b/.test(locale) ? 'id' : 'en';
}
