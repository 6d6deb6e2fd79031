import { Parser } from 'htmlparser2';
import { inSlices } from './inSlices';
import { ROWS_MAX } from './limits';
import { piecesOf } from './inSlices';
import { FileError, tooManyRows } from './table';
import type { Table, TableRow } from './table';

const SPAN_MAX = 30;
const DEPTH_MAX = 500;
const TITLE = /^(?:h[1-6]|caption)$/;
// A price that is struck through is an old one.
const UNREAD = /^(?:script|style|del|s|strike)$/;
const BREAK = /^(?:br|p|div|li)$/;

/** Every table of a page as one, in which a heading or caption is a row of one cell. */
export async function readHtml(page: string): Promise<Table> {
  const rows: TableRow[] = [];
  let cells: string[] = [];
  let text: string | null = null;
  let span = 1;
  let isInCell = false;
  let unreadDepth = 0;
  let depth = 0;

  function endCell() {
    if (text === null) return;
    cells.push(text.replace(/\s+/g, ' ').trim(), ...Array(span - 1).fill(''));
    text = null;
    isInCell = false;
  }
  function endRow() {
    endCell();
    if (cells.length > 0) rows.push({ place: `Row ${rows.length + 1}`, cells });
    if (rows.length > ROWS_MAX) throw tooManyRows();
    cells = [];
  }

  const parser = new Parser({
    onopentag(name, { colspan }) {
      if ((depth += 1) > DEPTH_MAX) {
        throw new FileError({
          en: 'The page has too many tags that are not closed.',
          id: 'Terlalu banyak tag yang tidak ditutup di halaman ini.',
        });
      }
      if (name === 'td' || name === 'th') {
        endCell();
        text = '';
        isInCell = true;
        span = Math.min(Math.max(parseInt(colspan ?? '') || 1, 1), SPAN_MAX);
      } else if (name === 'tr' || name === 'table') {
        endRow();
      } else if (TITLE.test(name) && !isInCell) {
        endRow();
        text = '';
        span = 1;
      } else if (UNREAD.test(name)) {
        unreadDepth += 1;
      } else if (BREAK.test(name) && text !== null) {
        text += ' ';
      }
    },
    ontext(run) {
      if (text !== null && unreadDepth === 0) text += run;
    },
    onclosetag(name) {
      depth -= 1;
      if (name === 'td' || name === 'th') endCell();
      else if (name === 'tr' || (TITLE.test(name) && !isInCell)) endRow();
      else if (UNREAD.test(name)) unreadDepth -= 1;
    },
  });
  const pieces = piecesOf(page, (from, to) => page.slice(from, to));
  await inSlices(pieces, (piece) => parser.write(piece));
  // Its last price may have lost digits.
  if (isInCell)
    throw new FileError({
      en: 'The page is cut short inside a table.',
      id: 'Halaman terpotong di tengah tabel.',
    });
  parser.end();
  endRow();
  return { name: 'The page', format: 'html', rows };
}
