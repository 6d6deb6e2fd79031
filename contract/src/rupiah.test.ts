import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupiah, parseRupiah } from './rupiah';

test.each([
  ['50000', 50000],
  ['50.000', 50000],
  ['50,000', 50000],
  ['Rp 50.000,00', 50000],
  ['Rp50,000.00', 50000],
  ['Rp. 27.000,-', 27000],
  ['50417.00', 50417],
  ['1.000.000', 1000000],
  ['0', 0],
  ['50.5', null],
  ['12.500,75', null],
  ['-5000', null],
  ['5e4', null],
  ['', null],
  ['Rp\u00a027.000', 27000],
  ['IDR 1 000 000', 1000000],
  ['1.000,000', null],
  ['50.00.0', null],
  ['1.000.00', null],
  ['99999999999999999999', null],
])('%j is the amount %j', (typed, means) => {
  expect(parseRupiah(typed)).toBe(means);
});

test('each language groups thousands its own way, with no space', () => {
  expect(formatRupiah(10_000_999, 'en')).toBe('Rp10,000,999');
  expect(formatRupiah(27_000, 'id')).toBe('Rp27.000');
  expect(formatRupiah(0, 'id')).toBe('Rp0');
  expect(formatRupiah(-1500, 'en')).toBe('-Rp1,500');
});

test('every amount that is shown reads back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e12 }),
      fc.constantFrom('en', 'id'),
      (amount, language) => {
        expect(parseRupiah(formatRupiah(amount, language))).toBe(amount);
      }
    ),
    { seed: 1 }
  );
});
