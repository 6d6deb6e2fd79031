import { hash } from 'node:crypto';

/** The same seed always gives the same rolls. */
export function dice(seed: string) {
  let rolls = 0;
  const below = (limit: number) =>
    hash('sha1', `${seed}:${(rolls += 1)}`, 'buffer').readUInt32BE() % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}
