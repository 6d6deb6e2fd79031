import type { Row } from '../../db/tables';
import { STANDARD_CATEGORIES } from '../../db/standardCategories';
import type { Entry } from './fields';
import type { Answer } from './placing/locateRow';
import type { Lookup } from './placing/questions';
import type { Bid, Rules } from './pricing';

export interface ListSupplier {
  /** Null until a list of its own has been applied. */
  id: number | null;
  name: string;
  isFirst: boolean;
  /** It is in the settings, or will be when a server first starts. */
  isInUse: boolean;
}

export interface StoredEntry extends Entry {
  /** Whether this supplier's offer, or a new one, would be used. */
  isLive: boolean;
  /** The other suppliers' offers. */
  rivals: Bid[];
}

/** The catalogue as one supplier's list meets it. */
export interface CurrentCatalogue {
  supplier: ListSupplier;
  categories: readonly Row<'categories'>[];
  products: readonly StoredEntry[];
  lookups: readonly Lookup[];
  words: ReadonlyMap<string, Answer>;
  rules: Rules;
}

export const NEW_CATALOGUE: CurrentCatalogue = {
  supplier: { id: null, name: 'main', isFirst: true, isInUse: true },
  categories: STANDARD_CATEGORIES,
  products: [],
  lookups: [],
  words: new Map(),
  rules: [],
};

export function bidsOf({ offer, isLive, rivals }: StoredEntry): Bid[] {
  return offer
    ? [{ cost: offer.cost, inStock: offer.inStock, isLive }, ...rivals]
    : rivals;
}
