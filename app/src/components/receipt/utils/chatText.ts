import { writtenSerial } from './receiptModel';
import type { Receipt, ReceiptLine } from './receiptModel';

const labelled = ({ label, value }: ReceiptLine) => `${label}: ${value}`;

/** No bold or italics: voucher codes hold asterisks, which a chat would take as markup. */
export function toChatText(receipt: Receipt): string {
  const { serial } = receipt;
  const paragraphs = [
    [receipt.shopName, receipt.title],
    receipt.details.map(labelled),
    serial ? [`${serial.label}:`, writtenSerial(serial)] : [],
    [...receipt.charges, receipt.total].map(labelled),
    [receipt.notice],
    [receipt.footer],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
