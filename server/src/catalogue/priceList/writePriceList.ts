import { writeCsv } from '../../sheets/writeCsv';
import { FIELDS, fieldText, HEADINGS, toFields } from './fields';
import type { Entry } from './fields';

/** CSV that reads back unchanged. */
export function writePriceList(products: readonly Entry[]): string {
  const rows = products.map(toFields).map((fields) =>
    FIELDS.map((field) => {
      const value = fields[field];
      return typeof value === 'number' ? value : fieldText(value);
    })
  );
  return writeCsv([Object.values(HEADINGS), ...rows]);
}
