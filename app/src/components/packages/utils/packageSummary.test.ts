import { packageSummary } from './packageSummary';

test.each([
  [
    [1000, 50, 100, 30],
    'en',
    '1,000 min same network, 50 min all networks, 100 SMS, 30 days',
  ],
  [
    [1000, 50, 100, 30],
    'id',
    '1.000 mnt sesama, 50 mnt semua operator, 100 SMS, 30 hari',
  ],
  [[0, 0, 200, 1], 'en', '200 SMS, 1 day'],
])('%j reads in %s as %j', (figures, language, summary) => {
  const [sameNetworkMinutes, allNetworkMinutes, smsCount, validityDays] =
    figures;
  const held = {
    sameNetworkMinutes,
    allNetworkMinutes,
    smsCount,
    validityDays,
  };
  expect(packageSummary(held, language)).toBe(summary);
});
