import { sale, tokenSale } from '../testing/sales';
import { newsOf, supersedes } from './saleChanges';

const EARLIER = '2027-01-05T16:30:00.000Z';
const LATER = '2027-01-05T18:00:00.000Z';
const NOW_MS = Date.parse(LATER);

const corrected = { correctedAt: LATER, updatedAt: LATER };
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
  'late code': sale({
    sn: null,
    updatedAt: EARLIER,
    awaitsCode: true,
    flaggedAt: LATER,
  }),
  'earlier refund': sale({ status: 'refunded' }),
  'reversal': sale({ ...corrected, status: 'refunded' }),
  'corrected success': sale(corrected),
  'refund': sale({ status: 'refunded', updatedAt: LATER }),
};

test.each([
  ['pending', 'success', undefined],
  ['pending', 'token', 'changed'],
  ['pending', 'voucher code', 'changed'],
  ['pending', 'flagged', 'changed'],
  ['pending', 'refund', 'changed'],
  ['flagged', 'success', 'changed'],
  ['success', 'refund', 'changed'],
  ['success', 'success with a new selling price', undefined],
  ['success without its SN', 'token', 'changed'],
  ['success without its SN', 'late code', 'changed'],
  ['late code', 'token', 'changed'],
  ['success', 'reversal', 'corrected'],
  ['success', 'corrected success', 'newSn'],
  ['earlier refund', 'corrected success', 'chargedAgain'],
  ['pending', 'corrected success', 'corrected'],
])('%s gives way to %s, and never the reverse; news: %s', (was, is, news) => {
  expect(supersedes(COPIES[is], COPIES[was])).toBe(true);
  expect(supersedes(COPIES[was], COPIES[is])).toBe(false);
  expect(newsOf(COPIES[was], COPIES[is], NOW_MS)).toBe(news);
});

test('a voucher code that is fetched again is taken, and is no news', () => {
  const { 'voucher as stored': stored, 'voucher code': fetched } = COPIES;
  expect(supersedes(fetched, stored)).toBe(true);
  expect(newsOf(stored, fetched, NOW_MS)).toBeUndefined();
});

test('a sale first heard of is news only if it was corrected in the last 30 days', () => {
  const after = (days) =>
    newsOf(undefined, COPIES.reversal, NOW_MS + days * 86_400_000);
  expect([after(29), after(31)]).toEqual(['corrected', undefined]);
  expect(newsOf(undefined, COPIES.refund, NOW_MS)).toBeUndefined();
});
