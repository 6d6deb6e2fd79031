import { searchNames } from './searchNames';

const NAMES = ['Free Fire', 'Mobile Legends: Bang Bang', 'Pokémon Unite'];

test.each([
  ['', NAMES],
  ['freefire', [NAMES[0]]],
  [' FIRE  free', [NAMES[0]]],
  ['FF', [NAMES[0]]],
  ['ml', [NAMES[1]]],
  ['mlbb', [NAMES[1]]],
  ['pokemon', [NAMES[2]]],
  ['free legends', []],
])('%j finds %j', (typed, found) => {
  expect(searchNames(NAMES, typed)).toEqual(found);
});
