import {
  dayStartMs,
  formatDateTime,
  formatDay,
  formatDaySpan,
  formatShortDateTime,
  toDateRange,
  zoneName,
} from './dates';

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

test('dates are written in the chosen language', () => {
  expect(formatDay(lateEvening, 'en')).toBe('Thursday, 5 Aug 2027');
  expect(formatDay(lateEvening, 'id')).toBe('Kamis, 5 Agt 2027');
  expect(formatShortDateTime(lateEvening, 'id')).toBe('5 Agt, 23.30');
  expect(formatDateTime(lateEvening.toISOString(), 'en')).toMatch(
    /^5 Aug 2027, 23:30 (WIB|WITA|WIT|UTC[+-]\d\d:\d\d)$/
  );
});

test('a span of one day is written once', () => {
  const first = new Date(2027, 7, 5, 1);
  expect(formatDaySpan({ first, last: lateEvening }, 'en')).toBe('5 Aug 2027');
  expect(formatDaySpan({ first, last: new Date(2027, 7, 6) }, 'en')).toBe(
    '5 Aug 2027 – 6 Aug 2027'
  );
});

test('a range runs from local midnight to the midnight after its last day', () => {
  const first = new Date(2027, 6, 31, 14);
  const range = {
    from: new Date(2027, 6, 31).toISOString(),
    to: new Date(2027, 7, 6).toISOString(),
  };
  expect(toDateRange({ first, last: lateEvening })).toEqual(range);
  expect(toDateRange({ first: lateEvening, last: first })).toEqual(range);
});

test('a day ends at local midnight', () => {
  expect(dayStartMs(lateEvening)).toBe(new Date(2027, 7, 5).getTime());
  expect(dayStartMs(new Date(2027, 7, 6))).not.toBe(dayStartMs(lateEvening));
});
