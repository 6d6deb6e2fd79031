import { formatRupiah, groupInFours } from '@topup/contract';
import type { Language, Transaction, User } from '@topup/contract';
import type { ReceiptStrings } from '../../../strings/receipt';
import { formatDateTime } from '../../../utils/dates';
import { readablePeriods } from '../../bills';
import { billCharges } from './billLines';

export interface ReceiptLine {
  label: string;
  value: string;
}

/** All that a customer may see. The paper and both text forms show this and nothing else. */
export interface Receipt {
  shopName: string;
  title: string;
  details: ReceiptLine[];
  serial: (ReceiptLine & { isToken: boolean }) | null;
  /** They add up to the total. Empty unless the sale is a bill. */
  charges: ReceiptLine[];
  total: ReceiptLine;
  /** What the customer must do next, or empty. */
  notice: string;
  footer: string;
}

export interface ReceiptContext {
  shop: Pick<User, 'shopName' | 'receiptFooter'>;
  /** From the category, when the catalogue is at hand. */
  destinationLabel?: string;
  notice?: string;
  packageSummary?: string;
  language: Language;
  words: ReceiptStrings;
}

type MaybeLine = [label: string, value: string | null | undefined];

function linesWithValues(lines: MaybeLine[]): ReceiptLine[] {
  return lines.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

/** A state electricity bill has its own familiar wording. */
function wordsFor(sale: Transaction, words: ReceiptStrings) {
  const isPlnBill = sale.bill !== null && sale.operator === 'PLN';
  return isPlnBill ? { ...words.lines, ...words.plnLines } : words.lines;
}

function detailsOf(sale: Transaction, context: ReceiptContext): ReceiptLine[] {
  const { bill, meter } = sale;
  const { language } = context;
  const labels = wordsFor(sale, context.words);
  const supply = bill ?? meter;
  const destinationLabel = bill
    ? labels.customerId
    : (context.destinationLabel ?? labels.destination);
  const kwh = meter?.kwh?.toString();

  return linesWithValues([
    [labels.date, formatDateTime(sale.createdAt, language)],
    [labels.reference, sale.reference],
    [labels.product, sale.productName],
    [labels.package, context.packageSummary],
    [destinationLabel, sale.destination],
    [labels.zone, sale.zoneId],
    [labels.name, bill?.customerName ?? meter?.name],
    [labels.tariff, [supply?.tariff, supply?.power].filter(Boolean).join('/')],
    [labels.kwh, language === 'id' ? kwh?.replace('.', ',') : kwh],
    [labels.period, bill && readablePeriods(bill.period, language)],
    [labels.months, bill && bill.months > 1 ? String(bill.months) : null],
    [labels.meterReading, bill?.meterReading],
    [labels.members, bill?.members?.toString()],
  ]);
}

function serialOf(sale: Transaction, words: ReceiptStrings): Receipt['serial'] {
  if (sale.token) {
    return { label: words.lines.token, value: sale.token, isToken: true };
  }
  return sale.sn
    ? { label: words.lines.sn, value: sale.sn, isToken: false }
    : null;
}

export function buildReceipt(
  sale: Transaction,
  context: ReceiptContext
): Receipt {
  const { shop, words, language } = context;
  const labels = wordsFor(sale, words);
  const charges = sale.bill ? billCharges(sale.bill, sale.sellPrice) : [];

  return {
    shopName: shop.shopName,
    title: sale.bill ? words.billTitle : words.saleTitle,
    details: detailsOf(sale, context),
    serial: serialOf(sale, words),
    charges: charges.map(({ kind, amount }) => ({
      label: labels[kind],
      value: formatRupiah(amount, language),
    })),
    total: {
      label: sale.bill ? labels.totalPaid : labels.total,
      value: formatRupiah(sale.sellPrice, language),
    },
    notice: context.notice ?? '',
    footer: shop.receiptFooter || words.thanks,
  };
}

/** The SN as a text form writes it: a token is keyed in by hand, so it is grouped. */
export function writtenSerial(serial: NonNullable<Receipt['serial']>): string {
  return serial.isToken ? groupInFours(serial.value).join(' ') : serial.value;
}
