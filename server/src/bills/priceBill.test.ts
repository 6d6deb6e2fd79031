import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBill } from '../suppliers/text/readBill';
import { priceBill } from './priceBill';

const billIn = (sn) => priceBill(readBill(sn), null);

test('reads a PLN bill', () => {
  expect(
    billIn(
      'SITI CONTOH/TAG:85200/ADMIN:3000/TTAG:88200/TARIF:R1/DAYA:900/JMLBLN:1/PERIODE:202612/MET:10100-10180'
    )
  ).toEqual({
    customerName: 'SITI CONTOH',
    period: '202612',
    months: 1,
    amount: 85_200,
    penalty: 0,
    adminFee: 3000,
    total: 88_200,
    tariff: 'R1',
    power: '900VA',
    meterReading: '10100-10180',
    members: null,
  });
});

test('reads the other labels, and slashes inside a value', () => {
  expect(
    billIn(
      'NAMA:BUDI / (B)/PTAG:MEI 2026,JUN 2026/TAG:70.000/DENDA:5000/ADM:5000/TTAG:80000/PST:2/SM:1/2'
    )
  ).toMatchObject({
    customerName: 'BUDI / (B)',
    months: 2,
    amount: 75_000,
    penalty: 5000,
    total: 80_000,
    members: 2,
    meterReading: '1/2',
  });
});

test.each([
  'SITI CONTOH',
  'SITI/TAG:abc/ADMIN:3000',
  'SITI/TAG:85200/ADMIN:3000/TTAG:3000',
  'SITI/TAG:85200/ADMIN:3000/TTAG:85200',
  'SITI/TAG:85200/DENDA:5000/ADMIN:3000',
])('does not guess at %s', (sn) => {
  expect(billIn(sn)).toBeNull();
});

test('whatever the order of its fields, a bill adds up to the quoted total', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e8 }),
      fc.nat(50_000),
      fc.nat(20_000),
      fc.nat(3),
      (billed, penalty, admin, turn) => {
        const total = billed + penalty + admin;
        const fields = [
          `TAG:${billed}`,
          `DENDA:${penalty}`,
          `ADMIN:${admin}`,
          `TTAG:${total}`,
        ];
        const sn = [
          'SITI',
          ...fields.slice(turn),
          ...fields.slice(0, turn),
        ].join('/');
        expect(billIn(sn)).toMatchObject({
          total,
          amount: billed + penalty,
          adminFee: admin,
        });
      }
    ),
    { seed: 1 }
  );
});
