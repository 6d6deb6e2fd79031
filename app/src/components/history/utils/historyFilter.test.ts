import { daysOf } from './historyFilter';

const day = (month, date) => new Date(2027, month - 1, date);

test.each([
  ['today', day(3, 2), day(3, 2)],
  ['yesterday', day(3, 1), day(3, 1)],
  ['week', day(2, 24), day(3, 2)],
  ['month', day(3, 1), day(3, 2)],
])('on 2 March, "%s" has the right days', (period, first, last) => {
  expect(daysOf(period, day(3, 2))).toEqual({ first, last });
});
