import type {
  BatchRequest,
  BillInquiry,
  Category,
  OrderRequest,
  Product,
  Rupiah,
} from '@topup/contract';
import { destinationWithZone } from '../../../utils/destinations';

export interface Purchase {
  category: Category;
  product: Product;
  destinations: string[];
  zoneId?: string;
  inquiry?: BillInquiry;
}

export function priceEach({ product, inquiry }: Purchase): Rupiah {
  return inquiry?.total ?? product.basePrice;
}

export function totalOf(purchase: Purchase): Rupiah {
  return priceEach(purchase) * purchase.destinations.length;
}

/** Undefined for a batch. */
export function soleDestination({
  destinations,
}: Purchase): string | undefined {
  return destinations.length === 1 ? destinations[0] : undefined;
}

export function summaryOf(purchase: Purchase): string {
  const { product, destinations, zoneId } = purchase;
  const destination = soleDestination(purchase);
  return destination
    ? `${product.name}, ${destinationWithZone({ destination, zoneId })}`
    : `${destinations.length} × ${product.name}`;
}

export function toOrder(
  purchase: Purchase,
  pin: string,
  repeatOf?: string
): OrderRequest | BatchRequest {
  const { product, destinations, zoneId, inquiry } = purchase;
  const shared = {
    productCode: product.code,
    expectedPrice: priceEach(purchase),
    pin,
  };
  const destination = soleDestination(purchase);
  return destination
    ? { ...shared, destination, zoneId, inquiryId: inquiry?.id, repeatOf }
    : { ...shared, destinations };
}
