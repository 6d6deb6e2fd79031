import { expect, test } from 'vitest';
import { shownSn } from './sn';

const payment = {
  bill: {},
  destination: '410000000604',
  supplierRef: '9001',
  reference: 700001,
};

test.each([
  ['SITI/TAG:85200/ADMIN:3000/TTAG:88200/MET:10100-10180', '9001'],
  ['SITI/85200/3000/88200', '9001'],
  ['SITI 85200 3000 88200', '9001'],
  ['ABDURRAHMAN/TAG:85200/ADM:3000', '9001'],
  ['SITI/TTAG:88200/REF:0PLN210Z88AB12', '0PLN210Z88AB12'],
  ['SITI / No Ref = 7788990011223 / 88200', '7788990011223'],
  ['SITI/TAG:88200/Ref:410000000604/No Resi:800000605', '800000605'],
  ['0PLN210Z88AB12', '0PLN210Z88AB12'],
  ['R270106.1015', 'R270106.1015'],
  [null, null],
])("of the bill's SN %s a user sees %s", (sn, shown) => {
  expect(shownSn({ ...payment, sn })).toBe(shown);
});

test('a bill with no other reference shows ours', () => {
  const sn = 'SITI/TTAG:88200';
  expect(shownSn({ ...payment, sn, supplierRef: null })).toBe('700001');
});

test('any other SN is shown whole', () => {
  const sn = 'SITI/150000/7abC5DEfx8G0HI6jKL';
  expect(shownSn({ ...payment, sn, bill: null })).toBe(sn);
});
