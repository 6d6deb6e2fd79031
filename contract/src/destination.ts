import type { Category, DestinationKind, Product } from './api/catalogue';
import { MOBILE_PATTERN, toLocalDigits } from './phone';
import { cleanPasted, withoutSeparators } from './text';

export interface DestinationRule {
  kind: DestinationKind;
  pattern: string;
}

/** What a product that names a kind but no pattern accepts. */
const KIND_PATTERNS: Record<DestinationKind, string> = {
  phone: MOBILE_PATTERN,
  digits: '^\\d{4,24}$',
  serial: '^\\d{10,20}$',
  text: '^[A-Za-z0-9#_-]{3,40}$',
};

export function destinationRule(
  category: Pick<Category, 'destinationKind' | 'destinationPattern'>,
  product?: Pick<Product, 'destinationKind' | 'destinationPattern'>
): DestinationRule {
  const kind = product?.destinationKind ?? category.destinationKind;
  const inherited =
    kind === category.destinationKind
      ? category.destinationPattern
      : KIND_PATTERNS[kind];
  return { kind, pattern: product?.destinationPattern ?? inherited };
}

export function normaliseDestination(
  typed: string,
  kind: DestinationKind
): string {
  if (kind === 'phone') return toLocalDigits(typed);
  // A game ID may hold a meaningful dash or dot, unless it is only a number.
  const isNumber = /^\d+$/.test(withoutSeparators(typed));
  return kind === 'text' && !isNumber
    ? cleanPasted(typed)
    : withoutSeparators(typed);
}

/** The normalised destination, or null when the rule refuses it. */
export function parseDestination(
  typed: string,
  rule: DestinationRule
): string | null {
  const destination = normaliseDestination(typed, rule.kind);
  return new RegExp(`^(?:${rule.pattern})$`).test(destination)
    ? destination
    : null;
}

/** Games show the zone in brackets after the user ID, and people paste those too. */
export function parseZone(typed: string, zonePattern: string): string | null {
  return parseDestination(typed, { kind: 'text', pattern: zonePattern });
}
