import { billSale, sale } from '../../../testing/sales';
import { priceToKeep } from './keptPrice';

test('a product keeps its selling price, even at a loss', () => {
  expect(priceToKeep(sale(), 27_000)).toBe(27_000);
  expect(priceToKeep(sale(), 0)).toBe(0);
});

test('a biller keeps the fee on top of the total, and a loss keeps nothing', () => {
  expect(priceToKeep(billSale(), 90_450)).toBe(2000);
  expect(priceToKeep(billSale(), 88_450)).toBe(0);
  expect(priceToKeep(billSale(), 88_449)).toBeNull();
});
