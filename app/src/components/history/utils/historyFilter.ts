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

/** For what needs days before any are chosen. */
export function orToday(period: Period): Exclude<Period, 'all'> {
  return period === 'all' ? 'today' : period;
}

export function daysOf(period: Exclude<Period, 'all'>, today: Date): DaySpan {
  switch (period) {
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
