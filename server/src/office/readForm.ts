import { parseRupiah, SELL_PRICE_MAX, tidyLine } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { notFound, StaffProblem } from '../util/errors';
import { isUuid } from '../util/identifiers';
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

export function requireUuid(text = ''): string {
  if (!isUuid(text)) throw notFound();
  return text;
}

export function readOptionalText(
  typed: string | undefined,
  what: string,
  maxLength: number
): string {
  const text = tidyLine(typed ?? '');
  if (text.length > maxLength) {
    throw new StaffProblem(`Give ${what} of at most ${maxLength} characters.`);
  }
  return text;
}

export function readText(
  typed: string | undefined,
  what: string,
  maxLength: number
): string {
  const text = readOptionalText(typed, what, maxLength);
  if (!text) throw new StaffProblem(`Give ${what}.`);
  return text;
}

export function readAmount(typed = ''): Rupiah {
  const amount = parseRupiah(typed);
  if (amount && amount <= SELL_PRICE_MAX) return amount;
  throw new StaffProblem(
    `Give a whole amount from Rp1 to ${rupiah(SELL_PRICE_MAX)}, such as 50.000.`
  );
}

export function readChoice<Choice extends string>(
  typed: string | undefined,
  choices: readonly Choice[],
  what: string
): Choice {
  const choice = choices.find((each) => each === typed);
  if (choice === undefined) throw new StaffProblem(`Choose ${what}.`);
  return choice;
}
