import { sale } from '../testing/sales';
import { newestFirst } from './transactions';

test("kept sales are in the server's order, within a batch too", () => {
  const sales = [
    sale({ reference: '999999' }),
    sale({ reference: '1000000' }),
    sale({ reference: '999998', createdAt: '2027-01-06T00:00:00.000Z' }),
  ];
  expect(sales.sort(newestFirst).map(({ reference }) => reference)).toEqual([
    '999998',
    '1000000',
    '999999',
  ]);
});
