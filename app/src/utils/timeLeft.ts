import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import type { Language } from '@topup/contract';
import { commonStrings } from '../strings/common';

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
