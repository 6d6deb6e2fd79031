import { expect, test } from 'vitest';
import { SUPPLIER_DEFAULTS } from '../settings';
import { encode } from './encode';

const ACCOUNT = {
  ...SUPPLIER_DEFAULTS,
  memberId: 'MA01',
  pin: '1144',
  username: 'toko',
  password: 'a&b',
};
const ORDER = {
  reference: 710001,
  productCode: 'DANA',
  destination: '081200000001',
};
const LOGIN = '/api/h2h?id=MA01&pin=1144&user=toko&pass=a%26b&kodeproduk=DANA';

test.each([
  [{ repeatNumber: 2 }, 'tujuan=081200000001&counter=2&idtrx=710001'],
  [
    { amount: 37_500 },
    'tujuan=081200000001&counter=1&idtrx=710001&jenis=1&amount=37500',
  ],
  [
    { expects: 'bill', isQuestion: true },
    'tujuan=081200000001&counter=1&idtrx=710001&jenis=5',
  ],
  [{ expects: 'bill' }, 'tujuan=081200000001&counter=1&idtrx=710001&jenis=6'],
  [
    { expects: 'owner', isQuestion: true },
    'tujuan=10000%40081200000001&counter=1&idtrx=710001&jenis=5',
  ],
])('%j is sent as %s', (changes, fields) => {
  expect(
    encode(ACCOUNT, { kind: 'send', subject: { ...ORDER, ...changes } })
  ).toEqual({ path: `${LOGIN}&${fields}` });
});
