import { EXPORT_ROWS_MAX, MINUTE_MS } from '@topup/contract';
import type { ExportQuery } from '@topup/contract';
import { stringify } from 'csv-stringify/sync';
import { guardText } from '../catalogue/priceList/spreadsheetSafety';
import type { Database } from '../db/database';
import { shownSn } from '../fulfilment/sn';
import { salesOf } from '../history/salesQuery';
import type { Days } from '../history/salesQuery';
import { Refusal } from '../util/errors';
import { later } from '../util/time';
import { CUSTOMER_NAME } from './customerNames';

const WORDS = {
  en: {
    headings: [
      'Time',
      'Reference',
      'Product',
      'Destination',
      'Zone',
      'Customer',
      'Status',
      'SN',
      'Cost',
      'Selling price',
      'Profit',
      'Unpaid',
    ],
    pending: 'Pending',
    success: 'Success',
    refunded: 'Refunded',
  },
  id: {
    headings: [
      'Waktu',
      'No. referensi',
      'Produk',
      'Tujuan',
      'Zona',
      'Pelanggan',
      'Status',
      'SN',
      'Modal',
      'Harga jual',
      'Untung',
      'Belum dibayar',
    ],
    pending: 'Diproses',
    success: 'Berhasil',
    refunded: 'Dikembalikan',
  },
};

type Request = Days &
  Required<Pick<ExportQuery, 'language' | 'utcOffsetMinutes'>>;

/** Only successes have figures, so each column adds up to the day close. Voucher codes are left out. */
export async function exportSales(
  db: Database,
  userId: string,
  { language, utcOffsetMinutes, ...days }: Request
): Promise<string> {
  const sales = salesOf(db, userId, days);
  if (
    await sales.select('id').offset(EXPORT_ROWS_MAX).limit(1).executeTakeFirst()
  ) {
    throw new Refusal('export_too_large');
  }
  const rows = await sales
    .select([
      'createdAt',
      'reference',
      'productName',
      'destination',
      'zoneId',
      'status',
      'sn',
      'snKind',
      'supplierRef',
      'bill',
      'price',
      'sellPrice',
      'isUnpaid',
      CUSTOMER_NAME,
    ])
    .orderBy('createdAt')
    .orderBy('reference')
    .execute();

  const words = WORDS[language];
  const lines = rows.map((row) => {
    const { price, sellPrice } = row;
    const time = later(row.createdAt, utcOffsetMinutes * MINUTE_MS);
    const texts = [
      row.productName,
      row.destination,
      row.zoneId,
      row.customerName ?? row.bill?.customerName,
      words[row.status],
      row.snKind === 'redeemable' ? null : shownSn(row),
    ];
    const figures = [
      price,
      sellPrice,
      sellPrice - price,
      row.isUnpaid ? sellPrice : 0,
    ];
    return [
      time.toISOString().slice(0, 19).replace('T', ' '),
      row.reference,
      ...texts.map((text) => guardText(text ?? '')),
      ...figures.map((figure) => (row.status === 'success' ? figure : '')),
    ];
  });
  return stringify([words.headings, ...lines], {
    bom: true,
    record_delimiter: 'windows',
  });
}
