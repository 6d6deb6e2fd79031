import { destinationWithZone } from './destinations';

interface Ordered {
  productCode: string;
  productName: string;
  /** Of a batch, its first serial. */
  destination: string;
  zoneId?: string | null;
}

export interface OrderNames {
  /** Tells the user which order is meant. */
  summary: string;
  /** The same for two orders of one product for one destination. A stored attempt can lack it. */
  subject?: string;
}

export function nameOrder(ordered: Ordered, count: number): OrderNames {
  const { productCode, productName } = ordered;
  const destination = destinationWithZone(ordered);
  return {
    summary:
      count === 1
        ? `${productName}, ${destination}`
        : `${count} × ${productName}`,
    subject: `${productCode} ${destination}`,
  };
}

export function mayBeSameOrder(a: OrderNames, b: OrderNames): boolean {
  return !a.subject || !b.subject || a.subject === b.subject;
}
