import { sortSerials } from '@topup/contract';
import fc from 'fast-check';
import { readSerialList } from './serialList';

const TWELVE = { kind: 'serial', pattern: '^\\d{12}$' };
const ANY = { kind: 'serial', pattern: '^\\d{10,20}$' };
const A = '001234567890';
const B = '001234567891';
const C = '001234567892';

const read = (pasted, rule = TWELVE) =>
  sortSerials(readSerialList(pasted, rule).serials, rule);

describe.each([
  ['twelve digits', TWELVE],
  ['any length', ANY],
])('with serials of %s', (_name, rule) => {
  test.each([
    `${A}\n${B}\n${C}`,
    `\ufeff${A}\r\n\r\n${B}\r\n${C}\r\n`,
    `${A}, ${B}, dan ${C}.`,
    `${A};${B}|${C}`,
    `${A} ${B}\u00a0${C}`,
    `1. ${A}\n2) ${B}\n3.${C}`,
    `1. ${A}, 2. ${B} 3) ${C}`,
    `No\tSerial\n1\t${A}\n2\t${B}\n3\t${C}`,
    `No,Serial\n1,${A}\n2,${B}\n3,${C}`,
    `- ${A}\n\u2022 ${B}\n*${C}*`,
    `'${A}\n"${B}"\n\u202a${C}\u202c`,
    `SN: ${A}\nS/N:${B}\nNo. seri ${C}`,
    `[6/1 10.15] Toko 2: ${A}\n[6/1 10.16] Toko 2: ${B}\n${C}`,
    '0012 3456 7890\n0012-3456-7891\n001.234.567.892',
    `${A}-${C}`,
    `${A} \u2013 ${C}`,
    `SN ${A} s/d ${C}`,
    `${A} sampai ${B}\n${C}`,
    '0012-3456-7890 to 0012-3456-7892',
  ])('reads %j', (pasted) => {
    expect(read(pasted, rule)).toEqual({ valid: [A, B, C], problems: [] });
  });

  test('any spelling of a list gives the list', () => {
    const spellings = [
      (serial) => serial,
      (serial) => serial.match(/.{4}/g).join(' '),
      (serial) => serial.match(/.{4}/g).join('-'),
      (serial) => `"${serial}"`,
      (serial) => `SN: ${serial}`,
    ];
    // One that begins as a phone number does is asked about.
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.stringMatching(/^(0[0-7]|[1-57-9]\d)\d{10}$/), {
          maxLength: 200,
        }),
        fc.constantFrom(...spellings),
        fc.constantFrom('\n', '\r\n', ',', ', ', ';', '\t', ' \n\n'),
        (valid, spell, joint) => {
          expect(read(valid.map(spell).join(joint), rule)).toEqual({
            valid,
            problems: [],
          });
        }
      ),
      { seed: 6 }
    );
  });
});

test('however a serial is grouped and surrounded, no other is read, and it is not dropped', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{10,20}$/, { size: 'max' }),
      fc.constantFrom(3, 4, 5, 6, 20),
      fc.constantFrom(' ', '-', '.'),
      fc.constantFrom('', '1. ', '1-', '- ', 'Tsel ', '3 GB ', '6/1/27 '),
      fc.constantFrom('', ' 3 GB', ' - 1,5GB', ' 30 hari', ' Rp9.500', ' (1)'),
      (serial, size, joint, before, after) => {
        const groups = serial.match(new RegExp(`.{1,${size}}`, 'g'));
        const pasted = before + groups.join(joint) + after;
        const entry = readSerialList(pasted, ANY);
        if ('fault' in entry) return expect(entry.line.text).toBe(pasted);
        const { valid, problems } = sortSerials(entry.serials, ANY);
        expect(valid).toEqual(problems.length > 0 ? [] : [serial]);
      }
    ),
    { seed: 6, numRuns: 500 }
  );
});

test('grouped serials on one line are split only where that is certain', () => {
  const line = '0012 3456 7890 0012 3456 7891';
  expect(read(line, TWELVE).valid).toEqual([A, B]);
  expect(read(line, ANY)).toEqual({
    valid: [],
    problems: [{ destination: A + B, fault: 'malformed' }],
  });
});

test('a bad or repeated serial is named, not dropped', () => {
  expect(read(`${A} 12345\n1.23457E+11\n00123456789O\n0012 3456 7890`)).toEqual(
    {
      valid: [A],
      problems: [
        { destination: '12345', fault: 'malformed' },
        { destination: '123457E+11', fault: 'malformed' },
        { destination: '00123456789O', fault: 'malformed' },
        { destination: A, fault: 'repeated' },
      ],
    }
  );
});

test('a range with a shortened end is never read as one long serial', () => {
  expect(readSerialList(`${A}-899`, ANY)).toMatchObject({
    fault: 'lengthsDiffer',
  });
});

test.each(
  [
    [`${C} - ${A}`, 'reversed'],
    [`${A} s/d 7892`, 'lengthsDiffer'],
    [`${A} - 999999999999`, 'tooMany'],
    [`${A}\n`.repeat(201), 'tooMany'],
    ['1 '.repeat(1_000_000), 'tooMany'],
  ].map(([pasted, fault]) => [fault, pasted])
)('refuses a list as %s', (fault, pasted) => {
  expect(readSerialList(pasted, TWELVE)).toMatchObject({ fault });
});
