import type { DateRange, Instant, Language } from '@topup/contract';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { startOfDay } from 'date-fns/startOfDay';

/** Everything here is on the phone's own calendar: Indonesia has three zones. */
type Moment = Instant | Date | number;

/** Whole days, both ends included. */
export interface DaySpan {
  first: Date;
  last: Date;
}

const LOCALES = { en: enUS, id };
const TIME_PATTERNS = { en: 'HH:mm', id: 'HH.mm' };
const ZONE_NAMES: Record<string, string> = {
  '+07:00': 'WIB',
  '+08:00': 'WITA',
  '+09:00': 'WIT',
};

function write(moment: Moment, pattern: string, language: Language): string {
  return format(moment, pattern, { locale: LOCALES[language] });
}

/** "WITA" for "+08:00". A phone set to a foreign zone gets its offset. */
export function zoneName(utcOffset: string): string {
  return ZONE_NAMES[utcOffset] ?? `UTC${utcOffset}`;
}

/** "23:30" */
export function formatTime(moment: Moment, language: Language): string {
  return write(moment, TIME_PATTERNS[language], language);
}

/** "5 Jan 2027" */
export function formatDate(moment: Moment, language: Language): string {
  return write(moment, 'd MMM yyyy', language);
}

/** "Jan 2027" */
export function formatMonth(moment: Moment, language: Language): string {
  return write(moment, 'MMM yyyy', language);
}

/** "Tuesday, 5 Jan 2027" */
export function formatDay(moment: Moment, language: Language): string {
  return write(moment, 'EEEE, d MMM yyyy', language);
}

/** "5 Jan, 23:30", for a row with little room. */
export function formatShortDateTime(
  moment: Moment,
  language: Language
): string {
  return write(moment, `d MMM, ${TIME_PATTERNS[language]}`, language);
}

/** "5 Jan 2027, 23:30 WIB" */
export function formatDateTime(moment: Moment, language: Language): string {
  const zone = zoneName(format(moment, 'xxx'));
  return `${formatDate(moment, language)}, ${formatTime(moment, language)} ${zone}`;
}

/** "5 Jan 2027" for one day, "30 Dec 2026 – 5 Jan 2027" for more. */
export function formatDaySpan(span: DaySpan, language: Language): string {
  const [first, last] = [span.first, span.last].map((day) =>
    formatDate(day, language)
  );
  return first === last ? `${first}` : `${first} – ${last}`;
}

/** Equal for two moments of one day. */
export function dayStartMs(moment: Moment): number {
  return startOfDay(moment).getTime();
}

/** The instants that the API takes for these days, whichever way round they were picked. */
export function toDateRange({ first, last }: DaySpan): Required<DateRange> {
  const [earlier, later] = first <= last ? [first, last] : [last, first];
  return {
    from: startOfDay(earlier).toISOString(),
    to: startOfDay(addDays(later, 1)).toISOString(),
  };
}
