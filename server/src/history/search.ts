/** The length of the runs that the search_grams index holds. */
const GRAM_LENGTH = 4;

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
