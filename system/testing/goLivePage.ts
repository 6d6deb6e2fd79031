import { readFileSync } from 'node:fs';

/** A titled code block of docs/go-live.md, with each key of `changes` replaced by its value. */
export function goLiveBlock(
  title: string,
  changes: Record<string, string | number> = {}
): string {
  const page = readFileSync('docs/go-live.md', 'utf8');
  const block = page.split(` title=${title}\n`)[1]?.split('```')[0];
  if (!block) throw new Error(`The go-live page has no block "${title}"`);
  const sought = Object.keys(changes);
  const absent = sought.find((text) => !block.includes(text));
  if (absent) throw new Error(`The block "${title}" lacks ${absent}`);
  if (sought.length === 0) return block;
  // In one pass, so that no replacement is itself replaced.
  const any = new RegExp(sought.join('|').replaceAll('.', '\\.'), 'g');
  return block.replace(any, (text) => String(changes[text]));
}
