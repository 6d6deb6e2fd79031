import { stringify } from 'csv-stringify/sync';
import { FIELDS, fieldText, HEADINGS, toFields } from './fields';
import type { Entry } from './fields';
import { guardText } from './spreadsheetSafety';

/** CSV that reads back unchanged. Its byte-order mark tells a spreadsheet that it is UTF-8. */
export function writePriceList(products: readonly Entry[]): string {
  const rows = products.map(toFields).map((fields) =>
    FIELDS.map((field) => {
      const value = fields[field];
      return typeof value === 'string' ? guardText(value) : fieldText(value);
    })
  );
  return stringify([Object.values(HEADINGS), ...rows], {
    bom: true,
    record_delimiter: 'windows',
  });
}
