import { sale, tokenSale } from '../testing/sales';
import { isNews, supersedes } from './saleChanges';

const EARLIER = '2027-01-05T16:30:00.000Z';
const LATER = '2027-01-05T18:00:00.000Z';

const waiting = { status: 'pending', sn: null, updatedAt: EARLIER };
const COPIES = {
  'pending': sale(waiting),
  'flagged': sale({ ...waiting, flaggedAt: LATER }),
  'success': sale(),
  'success with a new selling price': sale({ sellPrice: 1, updatedAt: LATER }),
  'success without its SN': sale({ sn: null, updatedAt: EARLIER }),
  'token': tokenSale(),
  'voucher code': sale({ snIsRedeemable: true }),
  'voucher as stored': sale({ snIsRedeemable: true, sn: null }),
  'refund': sale({ status: 'refunded', updatedAt: LATER }),
};

test.each([
  ['pending', 'success', false],
  ['pending', 'token', true],
  ['pending', 'voucher code', true],
  ['pending', 'flagged', true],
  ['pending', 'refund', true],
  ['flagged', 'success', true],
  ['success', 'refund', true],
  ['success', 'success with a new selling price', false],
  ['success without its SN', 'token', true],
])('%s gives way to %s, and never the reverse; news: %s', (was, is, news) => {
  expect(supersedes(COPIES[is], COPIES[was])).toBe(true);
  expect(supersedes(COPIES[was], COPIES[is])).toBe(false);
  expect(isNews(COPIES[was], COPIES[is])).toBe(news);
});

test('a voucher code that is fetched again is taken, and is no news', () => {
  const { 'voucher as stored': stored, 'voucher code': fetched } = COPIES;
  expect(supersedes(fetched, stored)).toBe(true);
  expect(isNews(stored, fetched)).toBe(false);
});
