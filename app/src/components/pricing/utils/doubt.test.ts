import { expect, test } from '@jest/globals';
import { doubtAbout } from './doubt';

test.each([
  [23, 20_500, { typed: 23, meant: 23_000 }],
  [2300, 20_500, { typed: 2300, meant: 23_000 }],
  [1002, 1_000_500, { typed: 1002, meant: 1_002_000 }],
  [500, 20_500, { typed: 500, meant: undefined }],
  [2, undefined, { typed: 2, meant: 2000 }],
  [20_000, 20_500, undefined],
  [900, 1200, undefined],
  [0, 20_500, undefined],
  [500, undefined, undefined],
])('%i against a cost of %s', (typed, cost, doubt) => {
  expect(doubtAbout(typed, cost)).toEqual(doubt);
});
