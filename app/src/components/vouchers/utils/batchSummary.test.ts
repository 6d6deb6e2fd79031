import { layOutSlip } from '../../receipt/utils/layOutSlip';
import { batchSlip, batchSummary } from './batchSummary';
import { tallyBatch } from '../../../utils/batchTally';

const serial = (destination, status, sellPrice = 12_000) => ({
  destination,
  status,
  sellPrice,
  price: 9350,
  productName: 'Voucher 3 GB',
  createdAt: '2027-01-06T05:00:00Z',
});

const batch = tallyBatch([
  serial('001', 'success'),
  serial('002', 'refunded'),
  serial('003', 'pending'),
  serial('004', 'success', 13_000),
]);
const shop = {
  shopName: 'Toko Contoh',
  receiptFooter: 'Jl. Melati 3\nBandung',
};

test('the summary totals only what was activated, and hides the cost', () => {
  expect(batchSummary(batch, shop, 'id').split('\n')).toEqual([
    'Toko Contoh',
    'Voucher 3 GB',
    expect.stringContaining('Jan 2027'),
    '2 dari 4 aktif',
    'Total: Rp25.000',
    '',
    'Aktif (2):',
    '001',
    '004',
    '',
    'Diproses (1):',
    '003',
    '',
    'Gagal (1):',
    '002',
    '',
    'Jl. Melati 3',
    'Bandung',
  ]);
});

test('its paper lists the same', () => {
  const { lines } = layOutSlip(batchSlip(batch, shop, 'id'), 58);
  expect(lines.map(({ text }) => text.replace(/-{32}/, '-')).slice(3)).toEqual([
    '2 dari 4 aktif',
    ...['-', 'Aktif (2):', '001', '004'],
    ...['-', 'Diproses (1):', '003'],
    ...['-', 'Gagal (1):', '002'],
    ...['-', 'Total                   Rp25.000'],
    ...['-', 'Jl. Melati 3', 'Bandung'],
  ]);
});
