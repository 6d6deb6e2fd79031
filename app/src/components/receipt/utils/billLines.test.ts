import fc from 'fast-check';
import { billCharges } from './billLines';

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
