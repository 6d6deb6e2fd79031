import { HEADINGS } from './fields';
import type { Field, Fields } from './fields';
import { markUp } from './markup';
import type { Markup } from './markup';
import { collectFault } from './problems';
import { CELL_READERS, cellText } from './readCells';
import type { Cell } from '../../sheets/table';

/** What one row says. Its category is still as the seller wrote it. */
export interface ListedRow {
  place: string;
  values: Partial<Fields> & Pick<Fields, 'code'>;
}

/** Null when the row has problems, which are added to `problems`. */
export function readRow(
  place: string,
  cells: [Field, Cell | undefined][],
  markup: Markup | null,
  problems: string[]
): ListedRow | null {
  const problemsBefore = problems.length;
  const values: Partial<Fields> = {};
  for (const [field, cell] of cells) {
    const value = collectFault(problems, `${place}, ${HEADINGS[field]}`, () =>
      CELL_READERS[field](cellText(cell))
    );
    if (value !== undefined) Object.assign(values, { [field]: value });
  }
  const { code, cost } = values;
  if (problems.length > problemsBefore || code === undefined) return null;

  if (values.basePrice === undefined) {
    if (markup && cost !== undefined) {
      values.basePrice = markUp(cost, markup);
    } else if (cells.some(([field]) => field === 'basePrice')) {
      problems.push(`${place}, price: this cell is empty.`);
      return null;
    }
  }
  return { place, values: { ...values, code } };
}
