import { EXPORT_ROWS_MAX, MINUTE_MS } from '@topup/contract';
import type { ExportQuery } from '@topup/contract';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { shownSn } from '../fulfilment/sn';
import { salesOf } from '../history/salesQuery';
import type { Days } from '../history/salesQuery';
import { writeCsv } from '../sheets/writeCsv';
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

/** Few enough that writing them keeps no buyer waiting. */
const ROWS_PER_STEP = 250;

type Sale = Row<'sales'> & { customerName: string | null };

/** Only a success has figures, so each column adds up to the day close. Voucher codes are left out. */
function cellsOf(sale: Sale, { language, utcOffsetMinutes }: Request) {
  const { price, sellPrice, status } = sale;
  const time = later(sale.createdAt, utcOffsetMinutes * MINUTE_MS);
  const figures = [
    price,
    sellPrice,
    sellPrice - price,
    sale.isUnpaid ? sellPrice : 0,
  ];
  return [
    time.toISOString().slice(0, 19).replace('T', ' '),
    sale.reference,
    sale.productName,
    sale.destination,
    sale.zoneId,
    sale.customerName ?? sale.bill?.customerName,
    WORDS[language][status],
    sale.snKind === 'redeemable' ? null : shownSn(sale),
    ...figures.map((figure) => (status === 'success' ? figure : null)),
  ];
}

export async function exportSales(
  db: Database,
  userId: string,
  request: Request
): Promise<string> {
  const sales = salesOf(db, userId, request);
  if (
    await sales.select('id').offset(EXPORT_ROWS_MAX).limit(1).executeTakeFirst()
  ) {
    throw new Refusal('export_too_large');
  }
  const step = sales
    .selectAll()
    .select(CUSTOMER_NAME)
    .orderBy('createdAt')
    .orderBy('reference')
    .limit(ROWS_PER_STEP);
  let csv = writeCsv([WORDS[request.language].headings]);
  for (
    let rows = await step.execute(), last = rows.at(-1);
    last;
    last = rows.at(-1)
  ) {
    csv += writeCsv(
      rows.map((sale) => cellsOf(sale, request)),
      { isStart: false }
    );
    rows = await step
      .where(
        sql<SqlBool>`(created_at, reference) > (${last.createdAt}, ${last.reference})`
      )
      .execute();
  }
  return csv;
}
