export type Cell = string | number | boolean | Date | null;

export interface TableRow {
  /** Where the seller finds it, such as "Line 7". */
  place: string;
  cells: Cell[];
}

/** A CSV file, or one sheet of a workbook. */
export interface Table {
  name: string;
  rows: TableRow[];
}
