import { ALL_PRODUCTS, sellingPriceOf } from '@topup/contract';
import type {
  CustomerName,
  PriceKind,
  Product,
  Rupiah,
  SavedPrice,
  SellingRule,
} from '@topup/contract';
import { useCallback } from 'react';
import { useAccount } from '../stores/account';
import {
  namesResource,
  rulesResource,
  savedPricesResource,
} from '../stores/shop';
import { lookUpBy } from '../utils/lookUp';
import { useFormat } from './useFormat';
import { usePreference } from './usePreference';
import { useKnown } from './useResource';

const savedPriceOf = lookUpBy<SavedPrice>(({ productCode }) => productCode);
const ruleOf = lookUpBy<SellingRule>(({ scope }) => scope);
const nameOf = lookUpBy<CustomerName>(({ destination }) => destination);
const ruleFor = (rules: SellingRule[], categoryCode: string) =>
  ruleOf(rules, categoryCode) ?? ruleOf(rules, ALL_PRODUCTS);

export const useAreCostsHidden = () => usePreference('areCostsHidden')[0];

/** What the customer would be asked for a product that costs the shop this much. */
export function useQuote(
  { code, categoryCode }: Pick<Product, 'code' | 'categoryCode'>,
  cost: Rupiah,
  kind: PriceKind = 'fixed',
  /** A price that this sale has already been given. */
  agreed?: Rupiah
) {
  const { rupiah } = useFormat();
  const areCostsHidden = useAreCostsHidden();
  const saved = useKnown(savedPricesResource, (all) => savedPriceOf(all, code));
  const rule = useKnown(rulesResource, (all) => ruleFor(all, categoryCode));
  const savedPrice = agreed ?? saved?.sellPrice ?? null;
  const sellPrice = sellingPriceOf(cost, kind, {
    savedPrice,
    rule: rule ?? null,
  });
  const wouldShowCost =
    areCostsHidden && (saved === undefined || rule === undefined);
  return {
    sellPrice,
    savedPrice,
    areCostsHidden,
    showsCostApart: !areCostsHidden && sellPrice !== cost,
    isUnprofitable:
      kind === 'fixed' && savedPrice !== null && savedPrice <= cost,
    /** For a figure that follows from the selling price, which is the cost until the shop's prices have loaded. */
    write: (amount: Rupiah) => (wouldShowCost ? '…' : rupiah(amount)),
  };
}

export type Quote = ReturnType<typeof useQuote>;

/** For putting a list in the order of the prices that its rows show. */
export function useSellingPriceOf(): (product: Product) => Rupiah {
  const saved = useKnown(savedPricesResource, (all) => all);
  const rules = useKnown(rulesResource, (all) => all);
  return useCallback(
    ({ code, categoryCode, basePrice }) =>
      sellingPriceOf(basePrice, 'fixed', {
        savedPrice: (saved && savedPriceOf(saved, code)?.sellPrice) ?? null,
        rule: (rules && ruleFor(rules, categoryCode)) ?? null,
      }),
    [saved, rules]
  );
}

export function useCustomerName(destination: string): string | undefined {
  return useKnown(namesResource, (all) => nameOf(all, destination)?.name);
}

/** Someone who buys only for themselves has set none of these. */
export function useIsShop(): boolean {
  const hasAny = (items: unknown[]) => items.length > 0;
  return [
    useAccount(({ user }) => Boolean(user?.shopName)),
    useKnown(rulesResource, hasAny),
    useKnown(savedPricesResource, hasAny),
    useKnown(namesResource, hasAny),
  ].some(Boolean);
}
