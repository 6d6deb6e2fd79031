/** The only source of time, in SQL too, so that a sandbox can move it. */
export type Clock = () => Date;

export function later(from: Date, byMs: number): Date {
  return new Date(from.getTime() + byMs);
}

export function instantOrNull(date: Date | null): string | null {
  return date?.toISOString() ?? null;
}

const JAKARTA = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Asia/Jakarta',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** 2027-01-06 */
export function jakartaDate(at: Date): string {
  return JAKARTA.format(at).slice(0, 10);
}

export function jakartaTime(at: Date): string {
  return `${JAKARTA.format(at)} WIB`;
}

/** Reads "2027-01-06T14:30" as Jakarta's time. Null unless that moment exists. */
export function parseJakartaTime(text: string): Date | null {
  const at = new Date(`${text}+07:00`);
  const exists = !Number.isNaN(at.getTime());
  return exists && jakartaDate(at) === text.slice(0, 10) ? at : null;
}

/** The start of a day that is written year first. */
export function parseJakartaDay(typed: string): Date | null {
  const parts = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(typed.trim());
  const day = parts?.slice(1).map((part) => part.padStart(2, '0'));
  return day ? parseJakartaTime(`${day.join('-')}T00:00`) : null;
}
