import type { Cell } from '../../sheets/table';
import type { Columns } from './readColumns';

const THOUSANDS = /^(?:rp\.? ?)?-?([1-9]\d{0,2})$/i;
const UNITS = /^\d{3}(?:\.00?)?$/;
const LARGE_FIGURE = /\d{2}[.,]?000|\d ?(?:rb|ribu|k|gb|jt|juta)\b/i;
const CHEAPEST_PRODUCT = 100;

/**
 * In a comma-separated file, an unquoted 10,250 is two cells. Where the row
 * lacks a later cell, it would pass for a cost of 10 and a price of 250.
 */
export function splitAmount(
  cells: Cell[],
  { positions, width }: Columns
): string | null {
  const columnAt = (at: number) => positions.find(([, it]) => it === at)?.[0];
  for (const [column, at] of positions) {
    if (column !== 'cost' && column !== 'basePrice') continue;
    const [first, second] = [
      String(cells[at]).trim(),
      String(cells[at + 1]).trim(),
    ];
    const thousands = THOUSANDS.exec(first)?.[1];
    if (!thousands || !UNITS.test(second)) continue;
    const fits = cells.length <= width && !second.startsWith('0');
    const isExport = positions.some(([it]) => it === 'followsMarkup');
    const isCheapProduct =
      Number(thousands) >= CHEAPEST_PRODUCT &&
      columnAt(at + 1) !== undefined &&
      !positions.some(
        ([it, where]) =>
          it === 'name' && LARGE_FIGURE.test(String(cells[where]))
      );
    const isFee = positions.some(
      ([it, where]) =>
        (it === 'inquiryCode' || it === 'minAmount') && cells[where]
    );
    if (!fits || !(isCheapProduct || isFee || isExport))
      return `${first},${second}`;
  }
  return null;
}
