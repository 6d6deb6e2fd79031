import fc from 'fast-check';
import { serialGroups } from './serialGroups';

const texts = (serial) => serialGroups(serial).map(({ text }) => text);

test.each([
  ['02345678901234567890', ['0234', '5678', '9012', '3456', '7890']],
  ['R270106.1015.2000AB', ['R270106.', '1015.', '2000AB']],
  ['Code: AB12-CD34', ['Code:', 'AB12-', 'CD34']],
])('%s may wrap as %j', (serial, groups) => {
  expect(texts(serial)).toEqual(groups);
});

test('grouping keeps every character, in pieces that fit a narrow phone', () => {
  fc.assert(
    fc.property(fc.string({ size: 'medium' }), (serial) => {
      expect(texts(serial).join('')).toBe(serial.replace(/\s/g, ''));
      expect(texts(serial).filter(({ length }) => length > 9)).toEqual([]);
    }),
    { seed: 1 }
  );
});
