import { expect, test } from 'vitest';
import cases from '../testing/notices.json';
import { readNotice } from './readNotice';

test.each(cases)('$id', ({ right: { amount, bank }, ...notice }) => {
  const read = readNotice(notice);
  expect(read && [read.amount, read.method]).toEqual(
    amount && [amount, bank ? `bank_${bank}` : 'qris']
  );
});

test.each(cases.filter(({ right }) => right.amount))(
  '$id is nothing from another package, or after other words',
  (notice) => {
    expect(readNotice({ ...notice, app: `${notice.app}.lite` })).toBeNull();
    expect(readNotice({ ...notice, text: `Promo! ${notice.text}` })).toBeNull();
  }
);

test.each(['Rp150.238,50.', 'Rp150.238,5 nih', 'Rp150.2388.', 'Rp150rb.'])(
  '%s is no whole amount',
  (amount) => {
    const text = `Kamu baru aja terima ${amount}`;
    expect(
      readNotice({ app: 'id.bni.wondr', title: 'Transaksi diterima!', text })
    ).toBeNull();
  }
);
