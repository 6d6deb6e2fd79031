import {
  dayStartMs,
  formatTimeLeft,
  formatZonedDateTime,
  toDateRange,
  zoneName,
} from './dates';

const HOUR = 3_600_000;
const lateEvening = new Date(2027, 7, 5, 23, 30);

test.each([
  ['+07:00', 'WIB'],
  ['+08:00', 'WITA'],
  ['+09:00', 'WIT'],
  ['+05:30', 'UTC+05:30'],
  ['-03:00', 'UTC-03:00'],
])('the zone at %s is called %s', (offset, name) => {
  expect(zoneName(offset)).toBe(name);
});

test('a date is written in the chosen language, with its zone', () => {
  expect(formatZonedDateTime(lateEvening.toISOString(), 'en')).toMatch(
    /^5 Aug 2027, 23:30 (WIB|WITA|WIT|UTC[+-]\d\d:\d\d)$/
  );
  expect(formatZonedDateTime(lateEvening.toISOString(), 'id')).toContain(
    '5 Agt 2027'
  );
});

test.each([
  [24 * HOUR, '24h'],
  [24 * HOUR - 59_999, '24h'],
  [24 * HOUR - 60_000, '23h 59m'],
  [HOUR - 1000, '59:59'],
  [HOUR / 2 - 1, '30:00'],
  [1, '0:01'],
  [0, '0:00'],
  [-5000, '0:00'],
])('%i ms left rounds up to %s', (leftMs, text) => {
  expect(formatTimeLeft(leftMs, 'en')).toBe(text);
});

test('a range runs from local midnight to the midnight after its last day', () => {
  const first = new Date(2027, 6, 31, 14);
  expect(toDateRange({ first, last: lateEvening })).toEqual({
    from: new Date(2027, 6, 31).toISOString(),
    to: new Date(2027, 7, 6).toISOString(),
  });
});

test('a day starts at local midnight', () => {
  expect(dayStartMs(lateEvening.toISOString())).toBe(
    new Date(2027, 7, 5).getTime()
  );
});
