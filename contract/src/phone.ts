import { withoutSeparators } from './text';

export const MOBILE_PATTERN = '^08\\d{8,11}$';
const MOBILE = new RegExp(MOBILE_PATTERN);

/** Rewrites a whole or partly typed number towards its 08… form, without judging it. */
export function toLocalDigits(typed: string): string {
  return withoutSeparators(typed).replace(/^(?:(?:\+|00)?620?)?(?=8)/, '0');
}

/** The 08… form of an Indonesian mobile number, or null. */
export function parseMobile(typed: string): string | null {
  const local = toLocalDigits(typed);
  return MOBILE.test(local) ? local : null;
}

export function toE164(localNumber: string): string {
  return `+62${localNumber.slice(1)}`;
}

const OPERATOR_PREFIXES: [operator: string, prefixes: RegExp][] = [
  ['Telkomsel', /^08(1[1-3]|2[1-3]|5[1-3])/],
  // by.U has no stable list of its own inside 0851.
  ['by.U', /^0851/],
  ['Indosat', /^08(1[4-6]|5[5-8])/],
  ['XL', /^08(1[7-9]|59|7[7-9])/],
  ['Axis', /^083[1-378]/],
  ['Tri', /^089[5-9]/],
  ['Smartfren', /^088[1-9]/],
];

export const MOBILE_OPERATORS = OPERATOR_PREFIXES.map(([operator]) => operator);

/** The operators that a number may belong to, likeliest first. Four digits are enough. */
export function detectOperators(typed: string): string[] {
  const local = toLocalDigits(typed);
  return OPERATOR_PREFIXES.filter(([, prefixes]) => prefixes.test(local)).map(
    ([operator]) => operator
  );
}

/** One product can serve several mobile operators, as "XL/Axis". */
export function operatorsServed(operator: string | null): string[] {
  const parts = operator?.split('/') ?? [];
  const isJoined = parts.every((part) => MOBILE_OPERATORS.includes(part));
  return isJoined ? parts : [operator as string];
}
