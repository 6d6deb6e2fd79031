import { groupInFours } from '@topup/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toTransaction } from '../../orders/toTransaction';
import { readToken } from './readMeter';

test.each([
  [
    '1234-5678-9012-3456-7890/SITI CONTOH/R1M/900VA/14.5KWH',
    '12345678901234567890',
    'SITI CONTOH',
    14.5,
  ],
  [
    '0234-5678-9012-3456-7890/SITI/R1/450/109,6',
    '02345678901234567890',
    'SITI',
    109.6,
  ],
  [
    '1234-5678-9012-3456-7890/SITI 86200000001 / (B)/R1M/900VA/13,5KWH',
    '12345678901234567890',
    'SITI 86200000001 / (B)',
    13.5,
  ],
  [
    '1234-5678-9012-3456-7890/SITI/R1/450VA/43,9kwh..',
    '12345678901234567890',
    'SITI',
    43.9,
  ],
  ['1234 5678 9012 3456 7890', '12345678901234567890', null, null],
])('reads the electricity SN %s', (sn, token, name, kwh) => {
  expect(readToken(sn)).toMatchObject({ token, meter: { name, kwh } });
});

test.each([
  '04250000000211122233',
  'R270106.1015.2000AB',
  'SITI/150000/7abC5DEfx8G0HI6jKL',
  'Serial: 1000000000001 / Code: AB12-CD34-EF56',
])('the SN %s of another category is kept whole and is no token', (sn) => {
  const now = new Date();
  const row = { sn, snKind: 'plain', createdAt: now, updatedAt: now };
  expect(toTransaction(row, now)).toMatchObject({
    sn,
    token: null,
    meter: null,
  });
});

test('a run of 19 or 21 digits is no token', () => {
  expect(readToken('1'.repeat(19))).toBeNull();
  expect(readToken('1'.repeat(21))).toBeNull();
});

test('the token, name and kWh survive any name and any grouping', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{20}$/),
      fc.constantFrom('', '-', ' '),
      fc.stringMatching(/^[A-Z][A-Z0-9 ./()]{0,25}[A-Z]$/),
      fc.integer({ min: 1, max: 9999 }),
      (token, gap, name, tenths) => {
        const sn = `${groupInFours(token).join(gap)}/${name}/R1M/900VA/${tenths / 10}KWH`;
        expect(readToken(sn)).toEqual({
          token,
          meter: { name, tariff: 'R1M', power: '900VA', kwh: tenths / 10 },
        });
      }
    ),
    { seed: 1 }
  );
});
