import { readSerialForm, serialLengths } from './serialForm';

const rule = (pattern) => ({ kind: 'serial', pattern });
const read = (form) =>
  readSerialForm({ first: '', last: '', list: '', ...form }, rule('^\\d{12}$'));

test.each([
  ['SN: 0012 3456 7890', { serials: ['001234567890'] }],
  ['  ', { fault: 'empty' }],
  ['00123456789', { fault: 'firstInvalid' }],
  ['001234567890 001234567891', { fault: 'firstInvalid' }],
])('one serial typed as %j', (first, entry) => {
  expect(read({ mode: 'one', first })).toEqual(entry);
});

test('only the fields of the chosen mode count', () => {
  const form = { first: '001234567890', last: '001234567891', list: '7' };
  expect(read({ ...form, mode: 'one' }).serials).toHaveLength(1);
  expect(read({ ...form, mode: 'range' }).serials).toHaveLength(2);
  expect(read({ ...form, mode: 'list' }).serials).toEqual(['7']);
});

test.each([
  ['^\\d{12}$', [12, 12]],
  ['^\\d{10,20}$', [10, 20]],
  ['^9\\d{11}$', null],
])('the lengths of %s are %j', (pattern, lengths) => {
  expect(serialLengths(rule(pattern))).toEqual(lengths);
});
