import { expect, test } from 'vitest';
import { pair } from './pair';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const at = (source, ms, more = {}) => ({
  source,
  account: '',
  paidFrom: new Date(ms),
  paidUntil: new Date(ms),
  isDayOnly: false,
  isBooking: source === 'statement',
  ...more,
});

/** For each fresh sighting, the index of the earlier one that it pairs with, or -1. */
function paired(fresh, earlier) {
  const arrivals = fresh.map((sighting) => ({
    sighting,
    meant: { deposits: [] },
  }));
  const candidates = earlier.map((sighting, index) => ({
    index,
    sightings: [sighting],
  }));
  pair(arrivals, candidates);
  return arrivals.map(({ payment }) => payment?.index ?? -1);
}

test.each([
  ['an hour apart', [at('notice', 60 * MINUTE)], [at('hook', 0)], [0]],
  ['over an hour apart', [at('notice', 61 * MINUTE)], [at('hook', 0)], [-1]],
  ['booked five days after', [at('statement', 5 * DAY)], [at('hook', 0)], [0]],
  ['heard once it is booked', [at('hook', 0)], [at('statement', 5 * DAY)], [0]],
  ['booked later still', [at('statement', 5 * DAY + 1)], [at('hook', 0)], [-1]],
  ['booked the day before', [at('statement', 0)], [at('hook', DAY)], [-1]],
  [
    'at two accounts',
    [at('notice', 0, { account: '1' })],
    [at('hook', 0, { account: '2' })],
    [-1],
  ],
  [
    'two rows for one report',
    [at('statement', 0), at('statement', 9 * MINUTE)],
    [at('hook', 8 * MINUTE)],
    [-1, 0],
  ],
  [
    'one row for two reports',
    [at('statement', 3 * DAY)],
    [at('hook', 0), at('hook', 2 * DAY)],
    [1],
  ],
])('%s', (_, fresh, earlier, expected) => {
  expect(paired(fresh, earlier)).toEqual(expected);
});

test('thousands of equal rows each pair with one report of their day', () => {
  const reports = Array.from({ length: 20_000 }, (_, index) =>
    at('hook', index * MINUTE)
  );
  const rows = reports.map(({ paidFrom }) => {
    const start = Math.floor(+paidFrom / DAY) * DAY;
    return at('statement', start, {
      paidUntil: new Date(start + DAY - 1),
      isDayOnly: true,
    });
  });
  expect(paired(rows, reports)).toEqual(reports.map((_, index) => index));
});
