import { priceKindOf } from '@topup/contract';
import { useQuote } from '../../../hooks/useShop';
import type { Quote } from '../../../hooks/useShop';
import { priceEach } from '../utils/purchase';
import type { Purchase } from '../utils/purchase';

/** Of each destination. */
export function usePurchaseQuote(purchase: Purchase): Quote {
  const { product, retry } = purchase;
  const kind = priceKindOf(purchase);
  return useQuote(product, priceEach(purchase), kind, retry?.sellPrice);
}
