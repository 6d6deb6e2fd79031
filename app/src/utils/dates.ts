import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import type { DateRange, Instant, Language } from '@topup/contract';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { startOfDay } from 'date-fns/startOfDay';
import { commonStrings } from '../strings/common';

/** Whole days on the phone's own calendar, both ends included. */
export interface DaySpan {
  first: Date;
  last: Date;
}

const LOCALES = { en: enUS, id };
const ZONE_NAMES: Record<string, string> = {
  '+07:00': 'WIB',
  '+08:00': 'WITA',
  '+09:00': 'WIT',
};

/** In the phone's own zone, with a date-fns pattern. */
export function formatDate(
  at: Instant | Date,
  pattern: string,
  language: Language
): string {
  return format(new Date(at), pattern, { locale: LOCALES[language] });
}

/** "WITA" for "+08:00". A phone set to a foreign zone gets its offset. */
export function zoneName(utcOffset: string): string {
  return ZONE_NAMES[utcOffset] ?? `UTC${utcOffset}`;
}

/** "5 Jan 2027, 23:30 WIB" */
export function formatZonedDateTime(at: Instant, language: Language): string {
  const zone = zoneName(formatDate(at, 'xxx', language));
  return `${formatDate(at, 'd MMM yyyy, HH:mm', language)} ${zone}`;
}

/** Rounds up, so a new deposit reads 24h: "24h", "23h 59m", then "59:59". */
export function formatTimeLeft(leftMs: number, language: Language): string {
  if (leftMs > HOUR_MS) {
    const strings = commonStrings[language];
    const minutes = Math.ceil(leftMs / MINUTE_MS);
    const hours = strings.hours(Math.floor(minutes / 60));
    return minutes % 60 ? `${hours} ${strings.minutes(minutes % 60)}` : hours;
  }
  const seconds = Math.max(0, Math.ceil(leftMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Equal for two moments of one local day. */
export function dayStartMs(at: Instant | number): number {
  return startOfDay(at).getTime();
}

/** The instants that the API takes for these days. */
export function toDateRange({ first, last }: DaySpan): Required<DateRange> {
  return {
    from: startOfDay(first).toISOString(),
    to: startOfDay(addDays(last, 1)).toISOString(),
  };
}
