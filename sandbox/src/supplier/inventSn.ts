import { hash } from 'node:crypto';
import { DAY_MS, groupInFours, HOUR_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { randomDigits } from '../../../server/src/util/secrets';
import { DEMO_PRODUCTS } from '../catalogue/demoCatalogue';
import type { Purchase } from '../store';
import { scriptFor } from './scripts';
import type { BillLabels } from './telling';

const CUSTOMERS = ['SITI CONTOH', 'BUDI CONTOH', 'DEWI CONTOH', 'AGUS CONTOH'];
const ADMIN_FEE = 3000;
const COMMISSION = 1500;
const RUPIAH_PER_KWH = 1400;

const PRODUCTS = new Map(
  DEMO_PRODUCTS.map((product) => [product.code, product])
);

export function demoProductOf(code: string) {
  return PRODUCTS.get(code.toUpperCase());
}

/** The same destination always has the same owner and bill. */
function numberFrom(destination: string): number {
  return parseInt(hash('sha1', destination).slice(0, 6), 16);
}

export function customerName(destination: string): string {
  return CUSTOMERS[numberFrom(destination) % CUSTOMERS.length] as string;
}

export function describeMeter(destination: string): string {
  return `${customerName(destination)}/R1M/900VA`;
}

export function monthsBefore(now: Date, count: number): string[] {
  const jakarta = new Date(now.getTime() + 7 * HOUR_MS);
  const firstOfMonth = Date.UTC(
    jakarta.getUTCFullYear(),
    jakarta.getUTCMonth()
  );
  return Array.from({ length: count }, (_, index) =>
    new Date(firstOfMonth - ((count - index) * 30 - 15) * DAY_MS)
      .toISOString()
      .slice(0, 7)
      .replace('-', '')
  );
}

export function billOf(customerId: string) {
  const months = scriptFor(customerId) === 'arrears' ? 3 : 1;
  const penalty = (months - 1) * 3000;
  const billed = months * (60_000 + (numberFrom(customerId) % 400) * 100);
  const fee = months * ADMIN_FEE;
  return { months, penalty, billed, fee, total: billed + penalty + fee };
}

/** A bill costs its total less a commission. Of a product that it does not know, it tells no cost. */
export function costOf(
  productCode: string,
  destination: string,
  amount = 0
): Rupiah {
  const product = demoProductOf(productCode);
  return product?.categoryCode === 'bills'
    ? billOf(destination).total - COMMISSION
    : (product?.cost ?? 0) + amount;
}

export function describeBill(
  billerCode: string,
  customerId: string,
  labels: BillLabels,
  now: Date
): string {
  const { months, penalty, billed, fee, total } = billOf(customerId);
  const isBpjs = billerCode.toUpperCase().startsWith('BPJS');
  return [
    labels.name + customerName(customerId),
    labels.billed + billed,
    ...(penalty > 0 ? [`DENDA:${penalty}`] : []),
    labels.fee + fee,
    labels.total + total,
    labels.months + months,
    labels.period + (isBpjs ? months : monthsBefore(now, months).join(',')),
    ...(isBpjs ? ['PST:2'] : []),
    ...(billerCode.toUpperCase().startsWith('PLN')
      ? ['TARIF:R1', 'DAYA:900', `${labels.meter}10100-${10_100 + 80 * months}`]
      : []),
  ].join('/');
}

/** An SN of the shape that real suppliers send for this kind of product. */
export function inventSn(
  { product: productCode, destination, boughtAt }: Purchase,
  labels: BillLabels
): string {
  const product = demoProductOf(productCode);
  switch (product?.categoryCode) {
    case 'electricity_token': {
      const token = groupInFours(randomDigits(20)).join('-');
      const kwh = (product.cost / RUPIAH_PER_KWH).toFixed(1).replace('.', ',');
      return `${token}/${describeMeter(destination)}/${kwh}KWH`;
    }
    case 'bills':
      return `${describeBill(productCode, destination, labels, boughtAt)}/REF:${randomDigits(16)}`;
    case 'e_wallet':
      return `${customerName(destination)}/${randomDigits(16)}`;
    case 'internet_voucher':
    case 'game_voucher':
      return randomDigits(16);
    default:
      return `04${randomDigits(18)}`;
  }
}
