import type { Rupiah, SellingRule } from '@topup/contract';
import { useResource } from '../../../hooks/useResource';
import { useSave } from '../../../hooks/useSave';
import {
  removeRule,
  removeSavedPrice,
  savePrice,
  saveRule,
} from '../../../services/api/shop';
import { replaceInResource } from '../../../stores/resources';
import { rulesResource, savedPricesResource } from '../../../stores/shop';

/** Asked for again on opening, since costs move. */
export const useSavedPrices = () =>
  useResource({ ...savedPricesResource, freshForMs: 0 });

export const useRules = () => useResource({ ...rulesResource, freshForMs: 0 });

/** Null removes it. */
export function useSaveProductPrice(code: string) {
  return useSave(savedPricesResource, async (sellPrice: Rupiah | null) =>
    replaceInResource(
      savedPricesResource,
      ({ productCode }) => productCode === code,
      await (sellPrice === null
        ? removeSavedPrice(code).then(() => null)
        : savePrice(code, sellPrice))
    )
  );
}

/** Null removes it. */
export function useSaveRule(scope: string) {
  return useSave(
    rulesResource,
    async (rule: Omit<SellingRule, 'scope'> | null) =>
      replaceInResource(
        rulesResource,
        (one) => one.scope === scope,
        await (rule === null
          ? removeRule(scope).then(() => null)
          : saveRule({ scope, ...rule }))
      )
  );
}
