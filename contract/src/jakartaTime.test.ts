import { expect, test } from 'vitest';
import { isClosedAt, nextJakartaMidnightMs } from './jakartaTime';

const wib = (time) => Date.parse(`2027-01-05T${time}+07:00`);

test.each([
  ['23:29:59', false],
  ['23:30:00', true],
  ['00:10:00', true],
  ['00:30:00', false],
  ['12:00:00', false],
])('hours that cross midnight: at %s closed is %s', (time, isClosed) => {
  expect(isClosedAt({ from: '23:30', until: '00:30' }, wib(time))).toBe(
    isClosed
  );
});

test('the day ends at 17:00 UTC', () => {
  expect(nextJakartaMidnightMs(wib('00:00:00'))).toBe(
    Date.parse('2027-01-05T17:00Z')
  );
});
