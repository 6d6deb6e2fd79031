import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detectOperators, parseMobile, toE164 } from './phone';

test.each([
  ...[
    ['081234567890', '081234567890'],
    ['6281234567890', '081234567890'],
    ['+62 812-3456-7890', '081234567890'],
    ['+62 0812 3456 7890', '081234567890'],
    ['0812.3456.7890', '081234567890'],
    ['\u2068+62 812-3456-7890\u2069', '081234567890'],
    ['  0812 3456 7890\n', '081234567890'],
    ['+62 895-1234-56789', '0895123456789'],
    ['0811123456', '0811123456'],
    ['081112345', null],
    ['08123456789012', null],
    ['0215551234', null],
    ['+60 12-345 6789', null],
    ['0812345678O0', null],
  ],
  ['0062 812 3456 7890', '081234567890'],
  ['812-3456-7890', '081234567890'],
  ['(0812) 3456\u20117890', '081234567890'],
  [
    '\uff10\uff18\uff11\uff12\uff13\uff14\uff15\uff16\uff17\uff18',
    '0812345678',
  ],
  ['', null],
])('%j is the number %j', (typed, means) => {
  expect(parseMobile(typed)).toBe(means);
});

test('a number reads the same with any prefix and any separators', () => {
  const separator = fc.constantFrom('', '', ' ', '-', '.', '\u00a0', '\u200e');
  fc.assert(
    fc.property(
      fc.stringMatching(/^8\d{8,11}$/),
      fc.constantFrom('0', '62', '+62', '+62 0', '(+62) '),
      fc.array(separator, { minLength: 12, maxLength: 12 }),
      (digits, prefix, gaps) => {
        const typed =
          prefix + [...digits].map((digit, at) => digit + gaps[at]).join('');
        expect(parseMobile(typed)).toBe(`0${digits}`);
        expect(parseMobile(toE164(`0${digits}`))).toBe(`0${digits}`);
      }
    ),
    { seed: 1 }
  );
});

test.each([
  ['0812', ['Telkomsel']],
  ['+62 851', ['Telkomsel', 'by.U']],
  ['0857123', ['Indosat']],
  ['0859', ['XL']],
  ['0838', ['Axis']],
  ['62895', ['Tri']],
  ['0881', ['Smartfren']],
  ['081', []],
  ['0800', []],
])('%s belongs to %j', (typed, operators) => {
  expect(detectOperators(typed)).toEqual(operators);
});
