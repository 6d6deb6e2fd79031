import type {
  Category,
  ClosedHours,
  Product,
  Markup,
  Rupiah,
} from '@topup/contract';
import type { Generated } from 'kysely';

export type SnKind = 'plain' | 'token' | 'redeemable';

export type { Markup };

/** What staff typed beside a list. */
export type ListChoices = Partial<
  Record<'supplier' | 'markup' | 'round' | 'category' | 'operator', string>
>;

export interface CatalogueTables {
  categories: Omit<Category, 'hasNameLookup' | 'lookupOperators'> & {
    position: number;
    snKind: SnKind;
    isHidden: boolean;
  };
  /** Its stock and hours are those of its offers. */
  products: Omit<Product, 'inStock' | 'closedHours'> & {
    /** Its price moves with its cost. Otherwise somebody chose it. */
    followsMarkup: Generated<boolean>;
    /** The mark-up of the list that priced it, where that is not the saved rule. */
    ownMarkup: Markup | null;
  };
  /** One supplier's terms for a product. */
  offers: {
    productCode: string;
    supplierId: number;
    supplierCode: string;
    /** For a biller or an open amount, the supplier's fee. A commission is negative. */
    cost: Rupiah;
    inStock: boolean;
    closedHours: ClosedHours | null;
    /** A biller's inquiry product, which some suppliers give the same code. */
    inquiryCode: string | null;
    /** Whether a biller's lone RP figure holds its admin fee. Null while unknown. */
    rpIncludesFee: boolean | null;
    /** Only staff end a pause. No list does. */
    isPaused: Generated<boolean>;
    /** Staff marked it out of stock, which no feed undoes. Anything else that restocks it clears this. */
    isHeldOut: Generated<boolean>;
  };
  /** A supplier's product that tells whose a destination is. */
  lookups: {
    categoryCode: string;
    /** Null serves every operator in the category. */
    operator: string | null;
    supplierId: number;
    supplierCode: string;
  };
  /** With no category, the rule for all that have none of their own. */
  markupRules: { categoryCode: string | null; markup: Markup };
  /** Where staff placed a word of a supplier's lists. With no category, its rows are not sold. */
  listWords: {
    supplierId: number;
    key: string;
    word: string;
    categoryCode: string | null;
    operator: string | null;
  };
  /** Kept while staff preview it, so that any process can show or apply it. */
  uploadedLists: {
    id: Generated<string>;
    file: Buffer;
    choices: ListChoices;
    createdAt: Date;
  };
  /** Each supplier's latest feed. */
  feeds: {
    supplierId: number;
    documents: Buffer[];
    digest: string;
    state: 'applied' | 'held' | 'discarded';
    /** Why it was held. */
    doubt: string | null;
    /** In upper case, the codes of the offers that the last applied feed had. */
    codes: Generated<string[]>;
    receivedAt: Date;
  };
  catalogueState: { tag: string };
  savedPrices: { userId: string; productCode: string; sellPrice: Rupiah };
}
