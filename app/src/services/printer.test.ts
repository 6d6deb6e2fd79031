import { phone } from '../testing/phone';
import { printSlip } from './printer';

test('on iOS a slip goes to the share sheet, as text for its width', async () => {
  await printSlip({
    columns: 32,
    lines: [{ text: '0234 5678', isCentred: true, isDouble: true }],
  });
  expect(phone.shared).toEqual([`${' '.repeat(11)}0234 5678`]);
});
