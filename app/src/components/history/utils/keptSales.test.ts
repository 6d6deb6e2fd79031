import { sale, tokenSale } from '../../../testing/sales';
import { keptSalesMatching } from './keptSales';

const MIDNIGHT = '2027-01-05T17:00:00.000Z';
const SALES = [
  sale({ id: 'data' }),
  tokenSale({ id: 'token', createdAt: MIDNIGHT }),
  sale({
    id: 'refund',
    status: 'refunded',
    destination: '085700001111',
    sn: null,
  }),
];

test.each([
  [{}, ['data', 'token', 'refund']],
  [{ from: MIDNIGHT }, ['token']],
  [{ to: MIDNIGHT }, ['data', 'refund']],
  [{ status: 'failed' }, ['refund']],
  [{ category: 'electricity_token' }, ['token']],
  [{ q: '+62 812-3456' }, ['data']],
  [{ q: '0234 5678 9012' }, ['token']],
  [{ q: 'siti', status: 'pending' }, []],
  [{ q: '%' }, []],
])('%j finds %j', (query, ids) => {
  expect(keptSalesMatching(SALES, query).map(({ id }) => id)).toEqual(ids);
});
