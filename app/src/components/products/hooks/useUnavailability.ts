import { isClosedAt } from '@topup/contract';
import type { Product } from '@topup/contract';
import { useServerTime } from '../../../hooks/useServerTime';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';

/** Why the product cannot be bought right now, or null when it can. */
export function useUnavailability({
  inStock,
  closedHours,
}: Product): string | null {
  const strings = useStrings(productStrings);
  const isClosed = useServerTime((nowMs) => isClosedAt(closedHours, nowMs));
  if (!inStock) return strings.outOfStock;
  return isClosed && closedHours
    ? strings.closedUntil(closedHours.until)
    : null;
}
