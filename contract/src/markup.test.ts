import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePercent, sellingPriceOf } from './markup';

const rule = (amount, percent, roundTo) => ({
  savedPrice: null,
  rule: { amount, percent, roundTo },
});

test.each([
  [25_000, 'fixed', { savedPrice: null, rule: null }, 25_000],
  [20_500, 'fixed', rule(1500, 0, 1000), 22_000],
  [20_501, 'fixed', rule(1500, 0, 1000), 23_000],
  [10_000, 'fixed', rule(0, 7, 100), 10_700],
  [10_000, 'fixed', rule(0, 1.1, 1), 10_110],
  [5650, 'fixed', rule(500, 2.5, 1), 6292],
  [88_450, 'bill', rule(2000, 0, 1000), 90_450],
  [38_501, 'openAmount', rule(2000, 0, 1000), 41_000],
  [25_000, 'fixed', { ...rule(2000, 0, 1), savedPrice: 0 }, 0],
  [88_450, 'bill', { ...rule(2000, 0, 1), savedPrice: 0 }, 88_450],
  [38_501, 'openAmount', { savedPrice: 1500, rule: null }, 40_001],
  [99_999_000, 'bill', rule(5000, 0, 1), 100_000_000],
])('%i, %s, on %j sells for %i', (price, kind, terms, expected) => {
  expect(sellingPriceOf(price, kind, terms)).toBe(expected);
});

test('a rule gives the least multiple that covers the mark-up', () => {
  const upTo = (max, min = 0) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      upTo(10_000_000, 1),
      upTo(50_000),
      upTo(10_000),
      upTo(5000, 1),
      (price, amount, points, step) => {
        const sold = sellingPriceOf(
          price,
          'fixed',
          rule(amount, points / 100, step)
        );
        const exact = (price + amount) * 10_000 + price * points;
        expect(sold % step).toBe(0);
        expect(sold * 10_000).toBeGreaterThanOrEqual(exact);
        expect((sold - step) * 10_000).toBeLessThan(exact);
      }
    ),
    { seed: 14 }
  );
});

test.each([
  ['2,5', 2.5],
  ['2.5 %', 2.5],
  [' 10% ', 10],
  ['0', 0],
  ['2.555', null],
  ['1.000', null],
  ['-1', null],
  ['', null],
])('the percentage %j is %j', (typed, percent) => {
  expect(parsePercent(typed)).toBe(percent);
});
