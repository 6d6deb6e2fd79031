import type { Language, Rupiah } from './api/common';
import { cleanPasted } from './text';

// Rupiah have no cents, so only a zero fraction (or ",-") may follow.
const PLAIN = /^(\d+)(?:[.,](?:0{1,2}|-+))?$/;
const GROUPED =
  /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:[.,]-+|(?!\2)[.,]0{1,2})?$/;

/** Whole rupiah from what people type, or null when it could mean something else. */
export function parseRupiah(typed: string): Rupiah | null {
  const figure = cleanPasted(typed).replace(/^(?:rp\.?|idr)\s*/i, '');
  const whole = (PLAIN.exec(figure) ?? GROUPED.exec(figure))?.[1];
  if (whole === undefined) return null;
  const amount = Number(whole.replace(/\D/g, ''));
  return Number.isSafeInteger(amount) ? amount : null;
}

export function groupThousands(value: number, language: Language): string {
  return String(value).replace(
    /\B(?=(\d{3})+$)/g,
    language === 'id' ? '.' : ','
  );
}

/** Not Intl: its output varies by phone and holds a no-break space. */
export function formatRupiah(amount: Rupiah, language: Language): string {
  const sign = amount < 0 ? '-' : '';
  return `${sign}Rp${groupThousands(Math.abs(amount), language)}`;
}
