import { cleanPasted } from '@topup/contract';
import type { SourceLine } from '../serialRange';
import { ASIDES, CHAT_HEADER, COUNT, PLAIN_WORDS } from './vocabulary';

export interface PastedLine {
  source: SourceLine;
  /** Without numbering and asides, and in the plain words. */
  text: string;
  /** How many serials it says there are, or 0. */
  count: number;
}

const DECORATION = /["'`*\u2018\u2019\u201c\u201d\u2022[\]]|\d\ufe0f?\u20e3/g;
const ROW_NUMBER =
  /^ *[#(]?\d{1,3}(?:[.:] |\)|\t| ?[,;](?= *(?:\d{4}|[a-z]))| ?\|)/i;
const NUMBERING = /(?<![\d.(-])\d{1,3}(?:[):](?= *\d{4})|\.(?= ?\d{10}))/g;
/** It could also be a serial's first group. */
const BARE_ROW_NUMBER = /^ *#?(\d{1,3})( *[.-] *| +)(?=\d{4}|[a-z])/i;
const THOUSANDS = /(?<![\d.,])\d{1,3}(?:,\d{3}){3,6}(?![\d.])/g;
const LOOSE_GROUPS = /(?<!\d ?)\d{3,5}(?: - \d{3,5}){2,6}(?! ?\d)/g;

const RANGE_GOES_ON = /^\W*(?:sn\W+)?to(?:\W+sn)?\W*(?:\d|$)/;
const RANGE_IS_OPEN = /\d\W+(?:sn\W+)?to(?:\W+sn)?\W*$/;

export const hasDigit = (text: string) => /\d/.test(text);

function tidy(source: SourceLine): PastedLine {
  let count = 0;
  let text = source.text
    .replace(CHAT_HEADER, '')
    .replace(DECORATION, ' ')
    .replace(/ +/g, ' ')
    .replace(THOUSANDS, (number) => number.replace(/,/g, ''))
    .replace(LOOSE_GROUPS, (number) => number.replace(/ /g, ''))
    .replace(ROW_NUMBER, '');
  for (const aside of ASIDES) text = text.replace(aside, ' ; ');
  text = text.replace(COUNT, (stated) => {
    count += Number(stated.replace(/\D/g, ''));
    return ' ; ';
  });
  for (const [spelling, word] of PLAIN_WORDS) {
    text = text.replace(spelling, word);
  }
  return { source, count, text: text.replace(NUMBERING, ' ; ') };
}

/** A bare number at a line's start is its row's when a neighbour's continues it, or when it is "1-". */
function withoutBareRowNumbers(lines: PastedLine[]): PastedLine[] {
  const leads = lines.map(({ text }) => BARE_ROW_NUMBER.exec(text));
  const rowAt = (index: number) => Number(leads[index]?.[1]);
  return lines.map((line, index) => {
    const row = rowAt(index);
    const isRowNumber =
      rowAt(index - 1) === row - 1 ||
      rowAt(index + 1) === row + 1 ||
      (row === 1 && leads[index]?.[2]?.includes('-'));
    return isRowNumber
      ? { ...line, text: line.text.replace(BARE_ROW_NUMBER, '') }
      : line;
  });
}

function withRangesOnOneLine(lines: PastedLine[]): PastedLine[] {
  const joined: PastedLine[] = [];
  for (const line of lines) {
    const last = joined[joined.length - 1];
    const goesOn =
      last &&
      hasDigit(last.text) &&
      (RANGE_GOES_ON.test(line.text) || RANGE_IS_OPEN.test(last.text));
    if (goesOn) {
      last.text += ` ${line.text}`;
      last.count += line.count;
    } else {
      joined.push({ ...line });
    }
  }
  return joined;
}

/** The lines of a pasted list, with all that surely is no serial taken out. */
export function splitLines(pasted: string): PastedLine[] {
  const lines = pasted
    .split(/\r\n|[\r\n\u2028]/)
    .map((text, index) => ({ number: index + 1, text: cleanPasted(text) }))
    .filter(({ text }) => text !== '')
    .map(tidy);
  return withRangesOnOneLine(withoutBareRowNumbers(lines));
}
