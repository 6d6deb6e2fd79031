import type { TransactionQuery } from '@topup/contract';
import { addDays } from 'date-fns/addDays';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { DaySpan } from '../../../utils/dates';

export const PERIODS = ['all', 'today', 'yesterday', 'week', 'month'] as const;

/** A named period moves on at midnight; chosen dates stay. */
export type Period = (typeof PERIODS)[number] | DaySpan;

export interface HistoryFilter {
  period: Period;
  status?: TransactionQuery['status'];
  category?: string;
}

export const NO_FILTER: HistoryFilter = { period: 'all' };

/** Null for all dates. */
export function daysOf(period: Period, today: Date): DaySpan | null {
  switch (period) {
    case 'all':
      return null;
    case 'today':
      return { first: today, last: today };
    case 'yesterday':
      return { first: addDays(today, -1), last: addDays(today, -1) };
    case 'week':
      return { first: addDays(today, -6), last: today };
    case 'month':
      return { first: startOfMonth(today), last: today };
    default:
      return period;
  }
}
