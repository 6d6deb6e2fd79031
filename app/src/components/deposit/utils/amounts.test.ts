import { depositCovering } from './amounts';

test.each([
  [1, 10_000],
  [25_000, 25_000],
  [25_001, 26_000],
  [12_000_000, 10_000_000],
])('a shortfall of %i suggests %i', (shortfall, amount) => {
  expect(depositCovering(shortfall)).toBe(amount);
});
