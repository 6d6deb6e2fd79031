import { inSlices } from '../../sheets/inSlices';
import type { CurrentCatalogue, StoredEntry } from './currentCatalogue';
import type { Product } from './fields';
import { Fault } from './problems';
import type { ListedRow } from './readRow';
import { wordKey } from './vocabulary';

export interface Match {
  stored: StoredEntry;
  /** The row may describe the product. Otherwise it gives only its supplier's terms. */
  isOwn: boolean;
}

const CODE_MAX_LENGTH = 40;

// Suppliers disagree on whether case matters, so no two codes may differ only by it.
export const keyOf = (code: string) => code.toUpperCase();

/** Two suppliers may use one code for different things, so a code alone joins no offer to a product. */
export async function rowMatcher(
  { products, supplier }: CurrentCatalogue,
  listedKeys: { has(key: string): boolean }
) {
  const byCode = new Map<string, StoredEntry>();
  const byOffer = new Map<string, StoredEntry>();
  await inSlices(products, (entry) => {
    byCode.set(keyOf(entry.product.code), entry);
    if (entry.offer) byOffer.set(keyOf(entry.offer.supplierCode), entry);
  });
  const offersClaimed = new Map<string, string>();
  const codesMade = new Set<string>();

  function match({ values }: ListedRow): Match | null {
    const key = keyOf(values.code);
    const ours = byCode.get(key);
    if (values.supplierCode !== undefined)
      return ours ? { stored: ours, isOwn: true } : null;
    const hasTerms =
      (values.cost ?? values.inStock ?? values.closedHours) !== undefined;
    if (
      ours &&
      !hasTerms &&
      supplier.isFirst &&
      !values.commission &&
      !values.adminFee
    )
      return { stored: ours, isOwn: true };
    const stored = byOffer.get(key);
    if (stored) {
      return {
        stored,
        isOwn:
          stored === ours && (supplier.isFirst || stored.rivals.length === 0),
      };
    }
    const isSellersUpdate =
      supplier.isFirst &&
      (values.basePrice !== undefined ||
        !(values.name ?? values.description ?? values.nominal));
    return ours?.offer && isSellersUpdate
      ? { stored: ours, isOwn: true }
      : null;
  }

  /** A product of another supplier that is the same in code, name, category and operator. */
  function twinOf(
    listed: Pick<Product, 'code' | 'name' | 'categoryCode' | 'operator'>
  ) {
    const stored = byCode.get(keyOf(listed.code));
    const isTwin =
      stored &&
      !stored.offer &&
      stored.product.active &&
      stored.product.categoryCode === listed.categoryCode &&
      stored.product.operator === listed.operator &&
      wordKey(stored.product.name) === wordKey(listed.name);
    return isTwin ? stored : undefined;
  }

  const withCode = (code: string) => byCode.get(keyOf(code));

  function freeCode(code: string): string {
    let free = code;
    for (
      let count = 2;
      withCode(free) ||
      (free !== code &&
        (listedKeys.has(keyOf(free)) || codesMade.has(keyOf(free))));
      count += 1
    ) {
      const ending = `-${count}`;
      free = code.slice(0, CODE_MAX_LENGTH - ending.length) + ending;
    }
    if (free !== code) codesMade.add(keyOf(free));
    return free;
  }

  function claimOffer(supplierCode: string, productCode: string): void {
    const key = keyOf(supplierCode);
    const holder = offersClaimed.get(key) ?? byOffer.get(key)?.product.code;
    if (holder !== undefined && holder !== productCode) {
      throw new Fault(
        `the supplier's code ${supplierCode} is already that of ${holder}.`
      );
    }
    offersClaimed.set(key, productCode);
  }

  return { match, twinOf, withCode, freeCode, claimOffer };
}
