import { nameWithAmount } from '@topup/contract';
import type {
  BatchRequest,
  BillInquiry,
  Category,
  OrderRequest,
  Product,
  Rupiah,
} from '@topup/contract';
import type { WatchedOrder } from '../../../hooks/useWatchlist';
import type { Retry } from '../../../navigation/routes';
import { mayBeSameOrder, nameOrder } from '../../../utils/orderNames';

export interface Purchase {
  category: Category;
  product: Product;
  destinations: string[];
  zoneId?: string;
  amount?: Rupiah;
  inquiry?: BillInquiry;
  retry?: Retry;
}

export function priceEach({ product, amount = 0, inquiry }: Purchase): Rupiah {
  return inquiry?.total ?? product.basePrice + amount;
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

export function namesOf({ product, destinations, zoneId, amount }: Purchase) {
  const [destination = ''] = destinations;
  return nameOrder(
    {
      productCode: product.code,
      productName: nameWithAmount(product.name, amount),
      destination,
      zoneId,
    },
    destinations.length
  );
}

/** Whether the user may have paid for this already without knowing it. */
export function mayRepeat(purchase: Purchase, order: WatchedOrder): boolean {
  const tellsOfCharge = !['refunded', 'reversed', 'answered'].includes(
    order.kind
  );
  const isChargedUnseen =
    order.isNews && order.sales.length > 0 && tellsOfCharge;
  return (
    (order.isInDoubt || isChargedUnseen) &&
    mayBeSameOrder(order, namesOf(purchase))
  );
}

export function toOrder(
  purchase: Purchase,
  pin: string,
  repeatOf?: string
): OrderRequest | BatchRequest {
  const { product, destinations, zoneId, amount, inquiry, retry } = purchase;
  const shared = {
    productCode: product.code,
    expectedPrice: priceEach(purchase),
    pin,
  };
  const destination = soleDestination(purchase);
  return destination && !retry
    ? {
        ...shared,
        destination,
        zoneId,
        amount,
        inquiryId: inquiry?.id,
        repeatOf,
      }
    : { ...shared, destinations, retryOf: retry?.batchId };
}
