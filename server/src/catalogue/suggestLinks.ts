import type { Database } from '../db/database';
import { inSlices } from '../sheets/inSlices';
import { groupBy } from '../util/groupBy';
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

function rank({ supplierPosition, supplierId }: DescribedOffer): number {
  return supplierPosition ?? 100 + supplierId;
}

function likeliest(one: Described, others: Described[]) {
  let best: (Suggestion & { likeness: number }) | undefined;
  for (const other of others) {
    const score = likeness(one, other);
    if (best && score <= best.likeness) continue;
    best = { offer: one.offer, beside: other.offer, likeness: score };
  }
  return best;
}

/** For each product that only one supplier offers, an earlier supplier's that looks the same. Staff decide. */
export async function suggestLinks(db: Database): Promise<Suggestion[]> {
  const offers = await describedOffers(db)
    .where('active', '=', true)
    .orderBy('productCode')
    .execute();
  const described: Described[] = [];
  await inSlices(offers, (offer) => described.push(describe(offer)));
  const byKey = groupBy(described, ({ key }) => key);
  const byProduct = groupBy(offers, ({ productCode }) => productCode);
  const offersOf = ({ productCode }: DescribedOffer) =>
    byProduct.get(productCode) ?? [];
  const mayJoin = (offer: DescribedOffer, beside: DescribedOffer) =>
    rank(beside) < rank(offer) &&
    costsAgree(offer, beside) &&
    !offersOf(beside).some(({ supplierId }) => supplierId === offer.supplierId);

  // A product takes one offer from each supplier.
  const bySeat = new Map<string, Suggestion & { likeness: number }>();
  await inSlices(described, (one) => {
    if (offersOf(one.offer).length > 1) return;
    const best = likeliest(
      one,
      byKey.get(one.key)?.filter(({ offer }) => mayJoin(one.offer, offer)) ?? []
    );
    const seat = `${best?.beside.productCode} ${one.offer.supplierId}`;
    if (best && best.likeness > (bySeat.get(seat)?.likeness ?? -1))
      bySeat.set(seat, best);
  });
  return [...bySeat.values()].sort(
    (one, other) => other.likeness - one.likeness
  );
}
