import { ALL_PACKAGES, arrangePackages } from './packageFilter';

const product = (code, basePrice, held) => ({
  code,
  basePrice,
  callPackage: held && {
    sameNetworkMinutes: held[0],
    allNetworkMinutes: held[1],
    smsCount: held[2],
    validityDays: held[3],
  },
});

const PRODUCTS = [
  product('month', 60_000, [1000, 200, 0, 30]),
  product('combo', 20_000, [0, 100, 100, 7]),
  product('described', 9000, null),
  product('texts', 3000, [0, 0, 200, 1]),
  product('day', 5000, [50, 0, 0, 1]),
  product('eight', 8000, [0, 0, 500, 8]),
];

test.each([
  [{}, ['texts', 'day', 'eight', 'described', 'combo', 'month']],
  [
    { order: 'pricePerMinute' },
    ['month', 'day', 'combo', 'texts', 'eight', 'described'],
  ],
  [{ contents: 'calls' }, ['day', 'month']],
  [{ contents: 'sms' }, ['texts', 'eight']],
  [{ contents: 'both' }, ['combo']],
  [{ validity: 'day' }, ['texts', 'day']],
  [{ validity: 'week' }, ['combo']],
  [{ validity: 'longer' }, ['eight', 'month']],
  [{ contents: 'calls', validity: 'week' }, []],
])('%j lists %j', (choice, codes) => {
  const listed = arrangePackages(
    PRODUCTS,
    { ...ALL_PACKAGES, ...choice },
    ({ basePrice }) => basePrice
  );
  expect(listed.map(({ code }) => code)).toEqual(codes);
});
