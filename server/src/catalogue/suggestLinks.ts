import type { Database } from '../db/database';
import { describedOffers, kindOf } from './manageOffers';
import type { DescribedOffer } from './manageOffers';

export interface Suggestion {
  offer: DescribedOffer;
  /** An offer of the product that it could join. */
  beside: DescribedOffer;
}

/** Suppliers' costs for one thing lie closer than this. */
const COST_RATIO_MAX = 1.25;

const FIGURE =
  /(\d+(?:[.,]\d+)*) ?(?:(gb|mb|hari|hr|days?|menit|mnt|sms|rb|ribu|k|jt|juta)\b)?/g;

const UNITS: Partial<Record<string, string>> = {
  hr: 'hari',
  day: 'hari',
  days: 'hari',
  mnt: 'menit',
};
const THOUSANDS: Partial<Record<string, number>> = {
  rb: 1,
  ribu: 1,
  k: 1,
  jt: 1000,
  juta: 1000,
};

const IDLE_WORDS = new Set(
  'bayar pembayaran tagihan pascabayar pasca saldo topup top up h2h bebas nominal'.split(
    ' '
  )
);

/** "10.000", "10rb" and "10" are one face value. */
function figuresIn(name: string): string[] {
  return [...name.matchAll(FIGURE)].map(([, written = '', unit = '']) => {
    const value = Number(
      written.replace(/[.,](?=\d{3}\b)/g, '').replace(',', '.')
    );
    const thousands = THOUSANDS[unit];
    if (thousands) return String(value * thousands);
    return unit
      ? value + (UNITS[unit] ?? unit)
      : String(value >= 1000 ? value / 1000 : value);
  });
}

function describe(offer: DescribedOffer) {
  const name = offer.name.toLowerCase().replace(/\bh2h\b/g, '');
  const words = (name.replace(FIGURE, ' ').match(/\p{L}+/gu) ?? []).filter(
    (it) => !IDLE_WORDS.has(it)
  );
  const figures = figuresIn(name);
  const key =
    kindOf(offer) +
    [...new Set(figures.length > 0 ? figures : words)].sort().join();
  return { offer, key, words: new Set(words) };
}

type Described = ReturnType<typeof describe>;

function likeness(one: Described, other: Described): number {
  const shared = [...one.words].filter((word) => other.words.has(word)).length;
  return shared / Math.max(one.words.size, other.words.size, 1);
}

function costsAgree(one: DescribedOffer, other: DescribedOffer): boolean {
  if (one.inquiryCode || one.openAmount) return true;
  return (
    Math.max(one.cost, other.cost) <=
    COST_RATIO_MAX * Math.min(one.cost, other.cost)
  );
}

function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(item);
  }
  return groups;
}

/** For each product that only one supplier offers, an earlier supplier's that looks the same. Staff decide. */
export async function suggestLinks(db: Database): Promise<Suggestion[]> {
  const offers = await describedOffers(db)
    .where('active', '=', true)
    .orderBy('productCode')
    .execute();
  const byProduct = groupBy(offers, ({ productCode }) => productCode);
  const offersOf = ({ productCode }: DescribedOffer) =>
    byProduct.get(productCode) ?? [];
  const rank = ({ supplierPosition, supplierId }: DescribedOffer) =>
    supplierPosition ?? 100 + supplierId;

  const suggestions: Suggestion[] = [];
  const taken = new Set<string>();
  for (const alike of groupBy(
    offers.map(describe),
    ({ key }) => key
  ).values()) {
    const pairs = alike
      .filter(({ offer }) => offersOf(offer).length === 1)
      .flatMap((one) =>
        alike
          .filter(
            ({ offer: beside }) =>
              rank(beside) < rank(one.offer) &&
              costsAgree(one.offer, beside) &&
              !offersOf(beside).some(
                ({ supplierId }) => supplierId === one.offer.supplierId
              )
          )
          .map((other) => ({
            offer: one.offer,
            beside: other.offer,
            likeness: likeness(one, other),
          }))
      )
      .sort(
        (one, other) =>
          other.likeness - one.likeness || rank(one.beside) - rank(other.beside)
      );
    for (const { offer, beside } of pairs) {
      const seats = [offer, beside].map(
        ({ productCode }) => `${productCode} ${offer.supplierId}`
      );
      if (seats.some((seat) => taken.has(seat))) continue;
      for (const seat of seats) taken.add(seat);
      suggestions.push({ offer, beside });
    }
  }
  return suggestions;
}
