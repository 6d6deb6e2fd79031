import { formatRupiah, groupInFours } from '@topup/contract';
import type { Language, Transaction, User } from '@topup/contract';
import type { ReceiptStrings } from '../../../strings/receipt';
import { formatDateTime } from '../../../utils/dates';
import { lacksCode, shownSerial } from '../../../utils/saleChanges';
import { isNumber } from '../../../utils/serialGroups';
import { readablePeriods } from '../../bills';
import { billCharges } from './billLines';

export interface ReceiptLine {
  label: string;
  value: string;
}

/** All that a customer may see. The screen, the chat text and the paper show this and nothing else. */
export interface Receipt {
  shopName: string;
  title: string;
  details: ReceiptLine[];
  serial: (ReceiptLine & { isToken: boolean; isLarge: boolean }) | null;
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
  isSnLarge: boolean;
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

function serialOf(
  sale: Transaction,
  { words, isSnLarge }: ReceiptContext
): Receipt['serial'] {
  const value = shownSerial(sale);
  const isToken = sale.token !== null;
  const label = isToken ? words.lines.token : words.lines.sn;
  return value ? { label, value, isToken, isLarge: isSnLarge } : null;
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
    serial: serialOf(sale, context),
    charges: charges.map(({ kind, amount }) => ({
      label: labels[kind],
      value: formatRupiah(amount, language),
    })),
    total: {
      label: sale.bill ? labels.totalPaid : labels.total,
      value: formatRupiah(sale.sellPrice, language),
    },
    notice: lacksCode(sale) ? '' : (context.notice ?? ''),
    footer: shop.receiptFooter || words.thanks,
  };
}

/** The SN in text. A number is grouped when it is large, and a token always: it is keyed in by hand. */
export function writtenSerial(serial: NonNullable<Receipt['serial']>): string {
  const { value, isToken, isLarge } = serial;
  return (isToken || isLarge) && isNumber(value)
    ? groupInFours(value).join(' ')
    : value;
}
