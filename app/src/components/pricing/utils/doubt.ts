import type { Rupiah } from '@topup/contract';

/** No coin is smaller. */
const LEAST_FEE = 50;

/** A figure that is probably a slip, and what was meant if that is plain. */
export interface Doubt {
  typed: Rupiah;
  meant?: Rupiah;
}

/** Shops say "23" for 23,000. Without a cost, the figure is a fee. Nothing at all is a choice. */
export function doubtAbout(typed: Rupiah, cost?: Rupiah): Doubt | undefined {
  if (typed === 0 || typed >= (cost ? cost / 2 : LEAST_FEE)) return undefined;
  const isPlausible = (price: Rupiah) =>
    !cost || (price >= cost / 2 && price <= cost * 3);
  return { typed, meant: [typed * 1000, typed * 10].find(isPlausible) };
}
