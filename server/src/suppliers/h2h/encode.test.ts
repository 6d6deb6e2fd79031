import { expect, test } from 'vitest';
import { SUPPLIER_DEFAULTS } from '../settings';
import { encode } from './encode';

const ACCOUNT = {
  ...SUPPLIER_DEFAULTS,
  memberId: 'yusuf',
  pin: '1144',
  password: 'abcd',
};
const subject = {
  reference: 2140669,
  productCode: 'x10',
  destination: '08123456789',
  repeatNumber: 2,
};
const ORDER = 'memberID=YUSUF&product=X10&dest=08123456789&refID=2140669&qty=1';
const SIGN = 'sign=Cp9NLVuKWBt5Sey_uMlYsvnKvJI';
const PASSWORD = 'pin=1144&password=abcd';

test.each([
  ['send', {}, `/trx?${ORDER}&${SIGN}`],
  ['check', {}, `/trx?${ORDER}&check=1&${SIGN}`],
  [
    'send',
    { login: 'password', orderPath: '/trx/toko' },
    `/trx/toko?${ORDER}&${PASSWORD}`,
  ],
  [
    'check',
    { repeatField: 'counter' },
    `/trx?${ORDER}&counter=2&check=1&${SIGN}`,
  ],
  [
    'send',
    { login: 'password', repeatField: 'product' },
    `/trx?${ORDER.replace('X10', 'X10.2')}&${PASSWORD}`,
  ],
  [
    'check',
    { login: 'password', checkPath: '/check' },
    `/check?memberID=YUSUF&refID=2140669&${PASSWORD}`,
  ],
  [
    'balance',
    { login: 'password', balancePath: '/saldo' },
    `/saldo?memberID=YUSUF&${PASSWORD}`,
  ],
])('a %s under %j is %s', (kind, changes, path) => {
  expect(encode({ ...ACCOUNT, ...changes }, { kind, subject })).toEqual({
    path,
  });
});
