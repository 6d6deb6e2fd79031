import { cleanPasted } from '@topup/contract';
import { writtenSerial } from './receiptModel';
import type { Receipt, ReceiptLine } from './receiptModel';

/** A 58 mm thermal printer's line. */
const COLUMNS = 32;
const RULE = '-'.repeat(COLUMNS);
const FULL_LINES = new RegExp(`.{1,${COLUMNS}}`, 'g');
const UNPRINTABLE = /[^ -~]/gu;

/** Gives accented letters and typographic marks their plain forms. */
function plainForms(text: string): string {
  return cleanPasted(text.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(/[\u00b7\u2022]/g, '-')
    .replace(/\s/g, ' ');
}

/** Cheap printers know only ASCII, and take control characters as commands. */
function printableWords(text: string): string[] {
  return plainForms(text).replace(UNPRINTABLE, '').split(' ').filter(Boolean);
}

function cutToFit(text: string): string[] {
  return text.match(FULL_LINES) ?? [];
}

function wrap(text: string): string[] {
  const lines: string[] = [];
  for (const word of printableWords(text).flatMap(cutToFit)) {
    const last = lines[lines.length - 1];
    if (last !== undefined && last.length + word.length < COLUMNS) {
      lines[lines.length - 1] = `${last} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

function centre(line: string): string {
  return ' '.repeat(Math.floor((COLUMNS - line.length) / 2)) + line;
}

function centred(text: string): string[] {
  return wrap(text).map(centre);
}

/** The label on the left and the value on the right, or below when both don't fit. */
function columns(line: ReceiptLine): string[] {
  const label = printableWords(line.label).join(' ');
  const value = printableWords(line.value).join(' ');
  return label.length + value.length < COLUMNS
    ? [label + value.padStart(COLUMNS - label.length)]
    : [...wrap(label), ...wrap(value).map((part) => part.padStart(COLUMNS))];
}

/** An SN loses nothing silently: what can't be printed leaves a mark in its place. */
function serialLines(serial: NonNullable<Receipt['serial']>): string[] {
  const text = plainForms(writtenSerial(serial)).replace(UNPRINTABLE, '?');
  return [...centred(serial.label), ...cutToFit(text).map(centre)];
}

export function toPrinterText(receipt: Receipt): string {
  const sections = [
    [receipt.shopName, receipt.title].flatMap(centred),
    receipt.details.flatMap(columns),
    receipt.serial ? serialLines(receipt.serial) : [],
    [...receipt.charges, receipt.total].flatMap(columns),
    [receipt.notice, receipt.footer].flatMap(centred),
  ];
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join(`\n${RULE}\n`);
}
