import { sale } from '../testing/sales';
import {
  newestFirst,
  rememberTransactions,
  restoreTransactions,
} from './transactions';
import { isUnseen, markSeen } from './unseenSales';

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

test('a correction that was seen is not told again once later sales have filled the phone', async () => {
  const corrected = sale({
    reference: '1',
    correctedAt: new Date().toISOString(),
  });
  rememberTransactions([corrected]);
  expect(isUnseen(corrected)).toBe(true);
  markSeen([corrected]);
  rememberTransactions(
    Array.from({ length: 300 }, (_, n) => sale({ id: `later-${n}` }))
  );

  await restoreTransactions();
  rememberTransactions([corrected]);
  expect(isUnseen(corrected)).toBe(false);
});
