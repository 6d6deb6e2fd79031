import { cleanPasted, toLocalDigits } from '@topup/contract';

/** The length of the runs that the search_grams index holds. */
const GRAM_LENGTH = 4;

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

/** A tsquery for the rows of this user that may hold one of the terms. */
export function gramQuery(userId: string, terms: string[]): string {
  const lexeme = (gram: string[]) =>
    `'${userId.slice(0, 8)}${gram.join('').replace(/['\\]/g, '$&$&')}'`;
  const termQuery = (term: string) => {
    const characters = [...term];
    if (characters.length < GRAM_LENGTH) return `${lexeme(characters)}:*`;
    return characters
      .slice(GRAM_LENGTH - 1)
      .map((_, start) => lexeme(characters.slice(start, start + GRAM_LENGTH)))
      .join(' & ');
  };
  return terms.map(termQuery).join(' | ');
}
