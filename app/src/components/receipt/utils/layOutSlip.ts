import { cleanPasted } from '@topup/contract';
import { serialGroups } from '../../../utils/serialGroups';
import type { SerialGroup } from '../../../utils/serialGroups';
import { PAPER_COLUMNS } from '../../../utils/slip';
import type { PaperWidth, Slip, SlipLine } from '../../../utils/slip';

export type SlipPart =
  | { centred: string; isBold?: boolean }
  | { label: string; value: string; isBold?: boolean }
  | { serial: string; isDouble?: boolean };

/** Sections, which a rule parts from each other. */
export type SlipContent = SlipPart[][];

/** Cheap printers know only ASCII, and take control characters as commands. */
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

/** As many whole pieces on each line as fit. */
function fillLines(pieces: SerialGroup[], columns: number): string[] {
  const lines: string[] = [];
  let gap = '';
  for (const { text, hasGapAfter } of pieces) {
    const last = lines.pop();
    if (last === undefined) lines.push(text);
    else if ((last + gap + text).length > columns) lines.push(last, text);
    else lines.push(last + gap + text);
    gap = hasGapAfter ? ' ' : '';
  }
  return lines;
}

function wrap(text: string, columns: number): string[] {
  const words = plainForms(text)
    .replace(UNPRINTABLE, '')
    .match(new RegExp(`\\S{1,${columns}}`, 'g'));
  return fillLines(
    (words ?? []).map((word) => ({ text: word, hasGapAfter: true })),
    columns
  );
}

/** The label on the left and the value on the right, or below when both don't fit. */
function labelled(label: string, value: string, columns: number): string[] {
  const labels = wrap(label, columns);
  const values = wrap(value, columns);
  const [left, right] = [labels.join(' '), values.join(' ')];
  return left.length + right.length < columns
    ? [left + right.padStart(columns - left.length)]
    : [...labels, ...values.map((part) => part.padStart(columns))];
}

/** It breaks where the screen's may. What can't be printed leaves a mark in its place. */
function serialLines(serial: string, columns: number): string[] {
  const text = plainForms(serial).replace(UNPRINTABLE, '?');
  return text.length <= columns
    ? [text]
    : fillLines(serialGroups(text), columns);
}

function linesOf(part: SlipPart, columns: number): SlipLine[] {
  if ('serial' in part) {
    const { serial, isDouble } = part;
    return serialLines(serial, isDouble ? columns / 2 : columns).map(
      (text) => ({ text, isCentred: true, isBold: true, isDouble })
    );
  }
  const isCentred = 'centred' in part;
  const texts = isCentred
    ? part.centred.split('\n').flatMap((line) => wrap(line, columns))
    : labelled(part.label, part.value, columns);
  return texts.map((text) => ({ text, isCentred, isBold: part.isBold }));
}

export function layOutSlip(content: SlipContent, width: PaperWidth): Slip {
  const columns = PAPER_COLUMNS[width];
  const rule = { text: '-'.repeat(columns) };
  const lines = content
    .map((parts) => parts.flatMap((part) => linesOf(part, columns)))
    .filter((section) => section.length > 0)
    .flatMap((section, index) => (index > 0 ? [rule, ...section] : section));
  return { columns, lines };
}
