import { expect, test } from 'vitest';
import { SUPPLIER_DEFAULTS } from '../settings';
import { encode } from './encode';

const ACCOUNT = {
  ...SUPPLIER_DEFAULTS,
  memberId: 'tokocontoh',
  password: 'kunci-uji',
};
const ORDER = {
  reference: 710001,
  productCode: 'xld10',
  destination: '087800000001',
  maxCost: 11_000,
};

test.each([
  ['send', {}, { max_price: 11_000 }],
  ['check', {}, { max_price: 11_000 }],
  ['send', { expects: 'bill', isQuestion: true }, { commands: 'inq-pasca' }],
  ['send', { expects: 'bill' }, { commands: 'pay-pasca' }],
  ['check', { expects: 'bill' }, { commands: 'status-pasca' }],
  [
    'send',
    { amount: 37_000, isQuestion: true },
    { commands: 'inq-pasca', amount: 37_000 },
  ],
  ['send', { amount: 37_000 }, { commands: 'pay-pasca' }],
])('a %s of %j adds %j', (kind, changes, fields) => {
  const { path, json } = encode(ACCOUNT, {
    kind,
    subject: { ...ORDER, ...changes },
  });
  expect([path, json]).toEqual([
    '/transaction',
    {
      username: 'tokocontoh',
      buyer_sku_code: 'xld10',
      customer_no: '087800000001',
      ref_id: '710001',
      sign: '0424b4e59bb44d2c04fa58cadea7a002',
      ...fields,
    },
  ]);
});
