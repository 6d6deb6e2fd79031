import type { Page } from '@topup/contract';

export interface PageRequest {
  /** The sort key of the last row of the page before. */
  cursor?: number[];
  limit: number;
}

/** `rows` holds one more than the limit when there is another page. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  sortKeyOf: (row: Row) => number[],
  toItem: (row: Row) => Item
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? sortKeyOf(last).join('_') : null,
  };
}
