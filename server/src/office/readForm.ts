import { parseRupiah, SELL_PRICE_MAX, tidyLine } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { notFound } from '../util/errors';
import { FormProblem } from './page';
import type { Texts } from './page';
import { rupiah } from './view/format';

/** Keeps the single text values of a query or body, without the NUL that PostgreSQL refuses. */
export function textsOf(values: unknown): Texts {
  return Object.fromEntries(
    Object.entries(values ?? {}).flatMap(([name, value]) =>
      typeof value === 'string' ? [[name, value.replaceAll('\0', '')]] : []
    )
  );
}

export function isUuid(text: string): boolean {
  return /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);
}

export function requireUuid(text = ''): string {
  if (!isUuid(text)) throw notFound();
  return text;
}

/** A row's number, a page's number or an order's reference. */
export function parseSerial(text = ''): number | null {
  return /^\d{1,15}$/.test(text) ? Number(text) : null;
}

export function readOptionalText(
  typed: string | undefined,
  what: string,
  maxLength: number
): string {
  const text = tidyLine(typed ?? '');
  if (text.length > maxLength) {
    throw new FormProblem(`Give ${what} of at most ${maxLength} characters.`);
  }
  return text;
}

export function readText(
  typed: string | undefined,
  what: string,
  maxLength: number
): string {
  const text = readOptionalText(typed, what, maxLength);
  if (!text) throw new FormProblem(`Give ${what}.`);
  return text;
}

export function readAmount(typed = ''): Rupiah {
  const amount = parseRupiah(typed);
  if (amount && amount <= SELL_PRICE_MAX) return amount;
  throw new FormProblem(
    `Give a whole amount from Rp1 to ${rupiah(SELL_PRICE_MAX)}, such as 50.000.`
  );
}

export function readChoice<Choice extends string>(
  typed: string | undefined,
  choices: readonly Choice[],
  what: string
): Choice {
  const choice = choices.find((each) => each === typed);
  if (choice === undefined) throw new FormProblem(`Choose ${what}.`);
  return choice;
}

/** A LIKE pattern in which the typed text stays text. */
export function containing(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
