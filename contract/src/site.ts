import type { SellerSite } from './api/catalogue';
import type { Language } from './api/common';

/** One that was written in only one language is shown to all. Empty when there is none. */
export function announcementIn(
  site: SellerSite | undefined,
  language: Language
): string {
  const { en = '', id = '' } = site?.announcement ?? {};
  return language === 'id' ? id || en : en || id;
}
