import fc from 'fast-check';
import { billCharges, billerReference } from './billLines';

const rupiah = fc.integer({ min: 0, max: 100_000_000 });

test('the lines add up to the selling price, whatever it is', () => {
  fc.assert(
    fc.property(rupiah, rupiah, rupiah, (usage, penalty, sellPrice) => {
      const charges = billCharges(
        { amount: usage + penalty, penalty },
        sellPrice
      );
      expect(charges.reduce((sum, { amount }) => sum + amount, 0)).toBe(
        sellPrice
      );
      expect(charges[0]).toEqual({ kind: 'bill', amount: usage });
    }),
    { seed: 5 }
  );
});

test('a price under the bill shows a discount, not a negative fee', () => {
  expect(billCharges({ amount: 85_200, penalty: 0 }, 85_000)).toEqual([
    { kind: 'bill', amount: 85_200 },
    { kind: 'discount', amount: -200 },
  ]);
});

test.each([
  ['SITI/TAG:85200/ADMIN:3000/TTAG:88200/MET:10100-10180', null],
  ['SITI/85200/3000/88200', null],
  ['ABDURRAHMAN/TAG:85200/ADM:3000', null],
  ['SITI/TTAG:88200/REF:0PLN210Z88AB12', '0PLN210Z88AB12'],
  ['SITI / No Ref = 7788990011223 / 88200', '7788990011223'],
  ['0PLN210Z88AB12', '0PLN210Z88AB12'],
])('of the SN %s a customer sees %s', (sn, reference) => {
  expect(billerReference(sn)).toBe(reference);
});
