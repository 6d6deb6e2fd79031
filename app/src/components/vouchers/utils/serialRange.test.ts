import fc from 'fast-check';
import { expandRange } from './serialRange';

const TWELVE = { kind: 'serial', pattern: '^\\d{12}$' };
const ANY = { kind: 'serial', pattern: '^\\d{10,20}$' };

test.each([
  [
    '000000000098',
    '000000000100',
    ['000000000098', '000000000099', '000000000100'],
  ],
  ['0012 3456 7890', '0012-3456-7890', ['001234567890']],
  [
    '99999999999999999998',
    '99999999999999999999',
    ['99999999999999999998', '99999999999999999999'],
  ],
])('%s to %s keeps every digit', (first, last, serials) => {
  expect(expandRange(first, last, ANY)).toEqual({ serials });
});

test.each([
  ['100000000050', '100000000001', 'reversed'],
  ['100000000002', '100000000001', 'reversed'],
  ['100000000001', '10000000050', 'lengthsDiffer'],
  ['100000000001', '1000000000050', 'lengthsDiffer'],
  ['100000000001', '100000000201', 'tooMany'],
  ['100000000001', '101000000000', 'tooMany'],
  ['10000001', '10000002', 'firstInvalid'],
  ['1OOOOOOOOOO1', '100000000002', 'firstInvalid'],
  ['100000000001', '0x1000000002', 'lastInvalid'],
  ['100000000001', '', 'lastInvalid'],
])('%s to %s is refused as %s', (first, last, fault) => {
  expect(expandRange(first, last, TWELVE)).toEqual({ fault });
});

test('a range holds exactly its consecutive serials, at any length', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{7,17}$/),
      fc.integer({ min: 0, max: 800 }),
      fc.integer({ min: 1, max: 200 }),
      (prefix, from, count) => {
        const serials = Array.from(
          { length: count },
          (_, step) => prefix + String(from + step).padStart(3, '0')
        );
        expect(expandRange(serials[0], serials.at(-1), ANY)).toEqual({
          serials,
        });
      }
    ),
    { seed: 6 }
  );
});
