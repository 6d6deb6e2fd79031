import { cleanPasted } from '@topup/contract';

const wordsOf = (text: string) =>
  cleanPasted(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['\u2019\u0300-\u036f]/g, '')
    .split(/[\s.,:()/&-]+/)
    .filter(Boolean);

/** "freefire", "fire free" and "FF" all find "Free Fire". */
export function searchNames(names: string[], typed: string): string[] {
  const wanted = wordsOf(typed);
  return names.filter((name) => {
    const words = wordsOf(name);
    const initials = words.map(([first]) => first).join('');
    return wanted.every(
      (word) => words.join('').includes(word) || initials.startsWith(word)
    );
  });
}
