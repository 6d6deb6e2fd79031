import { toLocalDigits } from './phone';
import { cleanPasted } from './text';

function compact(text: string): string {
  return cleanPasted(text)
    .replace(/[\s.()/-]/g, '')
    .toUpperCase();
}

/** What a search looks through. The space keeps a match from spanning the two. */
export function searchText(destination: string, sn: string | null): string {
  return sn ? `${compact(destination)} ${compact(sn)}` : compact(destination);
}

/** "+62 812" could be the start of a phone number or a piece of an SN, so both are tried. */
export function searchTerms(typed: string): string[] {
  const terms = [compact(typed)];
  if (/^(\+|00)?620?8/.test(compact(typed))) terms.push(toLocalDigits(typed));
  return terms.filter(Boolean);
}

/** The typed text as a receipt's reference, which people may write after a #. */
export function searchedReference(typed: string): string {
  return compact(typed).replace(/^#/, '');
}

/** "25.000" finds "25,000". The server's product search does the same in SQL. */
export function productSearchText(text: string): string {
  return text.toLowerCase().replace(/(\d)[.,](?=\d{3})/g, '$1');
}

/** A product is found when it holds every one, so "5 gb" finds "5GB". */
export function productSearchWords(typed: string): string[] {
  return productSearchText(cleanPasted(typed)).split(/\s+/).filter(Boolean);
}
