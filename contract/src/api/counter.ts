import type { Language, Rupiah } from './common';
import type { DateRange, SalesReport, Transaction } from './orders';

export const ALL_PRODUCTS = 'all';

/** PUT /selling-rules/{scope} takes any of the three figures; GET /selling-rules gives {items}. */
export interface SellingRule {
  /** ALL_PRODUCTS, or a category's code. */
  scope: string;
  amount: Rupiah;
  /** Of the price, to two decimals. */
  percent: number;
  /** The selling price is rounded up to a multiple of this, unless it is a bill's. */
  roundTo: Rupiah;
}

/** GET /customers gives {items}. PUT /transactions/{id}/customer takes {name}, and an empty one removes it. */
export interface CustomerName {
  destination: string;
  name: string;
}

/** PATCH /unpaid. Answers a TransactionList. */
export interface UnpaidChange {
  ids: string[];
  isUnpaid: boolean;
}

/** GET /unpaid gives {items}, oldest first. A refunded sale is not among them. */
export type UnpaidSale = Pick<
  Transaction,
  'id' | 'productName' | 'destination' | 'sellPrice' | 'status' | 'createdAt'
> & { customerName: string | null };

/**
 * GET /reports/close?from=&to=.
 * openingBalance + deposits + adjustments - cost - pendingCost + carried = closingBalance.
 */
export interface DayClose extends SalesReport {
  openingBalance: Rupiah;
  deposits: Rupiah;
  /** By staff. Signed. */
  adjustments: Rupiah;
  /** Of the period's sales that have no result yet. */
  pendingCost: Rupiah;
  /** Signed: what a sale moved in a period other than its own, as when yesterday's is refunded. */
  carried: Rupiah;
  closingBalance: Rupiah;
  /** The part of `sales` that is still marked as unpaid. */
  unpaid: Rupiah;
}

/** GET /reports/sales.csv */
export interface ExportQuery extends DateRange {
  language?: Language;
  /** Of the zone that times are written in. Jakarta's by default. */
  utcOffsetMinutes?: number;
}
