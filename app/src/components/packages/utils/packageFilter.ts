import type { CallPackage, Product, Rupiah } from '@topup/contract';

export const CONTENTS = ['calls', 'sms', 'both'] as const;
export const VALIDITIES = ['day', 'week', 'longer'] as const;

export interface PackageFilter {
  contents: (typeof CONTENTS)[number] | null;
  validity: (typeof VALIDITIES)[number] | null;
  order: 'price' | 'pricePerMinute';
}

export const ALL_PACKAGES: PackageFilter = {
  contents: null,
  validity: null,
  order: 'price',
};

function totalMinutes(held: CallPackage): number {
  return held.sameNetworkMinutes + held.allNetworkMinutes;
}

/** Over both kinds of minute. Null for a package without any. */
export function pricePerMinute(product: Product, price: Rupiah): number | null {
  const minutes = product.callPackage ? totalMinutes(product.callPackage) : 0;
  return minutes > 0 ? price / minutes : null;
}

function contentsOf(held: CallPackage): PackageFilter['contents'] {
  if (totalMinutes(held) === 0) return held.smsCount > 0 ? 'sms' : null;
  return held.smsCount > 0 ? 'both' : 'calls';
}

function validityOf({ validityDays }: CallPackage): PackageFilter['validity'] {
  if (validityDays === 0) return null;
  if (validityDays === 1) return 'day';
  return validityDays <= 7 ? 'week' : 'longer';
}

function matches({ callPackage: held }: Product, filter: PackageFilter) {
  // A package with only a description cannot be said to match any filter.
  if (!held) return !filter.contents && !filter.validity;
  return (
    (!filter.contents || filter.contents === contentsOf(held)) &&
    (!filter.validity || filter.validity === validityOf(held))
  );
}

export function arrangePackages(
  products: readonly Product[],
  filter: PackageFilter,
  priceOf: (product: Product) => Rupiah
): Product[] {
  const rank = (product: Product) =>
    filter.order === 'price'
      ? 0
      : (pricePerMinute(product, priceOf(product)) ?? Number.MAX_VALUE);
  return products
    .filter((product) => matches(product, filter))
    .sort((a, b) => rank(a) - rank(b) || priceOf(a) - priceOf(b));
}
