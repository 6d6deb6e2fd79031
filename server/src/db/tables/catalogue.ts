import type { Category, ClosedHours, Product, Rupiah } from '@topup/contract';
import type { Generated } from 'kysely';

export type SnKind = 'plain' | 'token' | 'redeemable';

export interface CatalogueTables {
  categories: Omit<Category, 'hasNameLookup' | 'lookupOperators'> & {
    position: number;
    snKind: SnKind;
  };
  /** Its stock and hours are those of its offers. */
  products: Omit<Product, 'inStock' | 'closedHours'>;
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
  };
  /** A supplier's product that tells whose a destination is. */
  lookups: {
    categoryCode: string;
    /** Null serves every operator in the category. */
    operator: string | null;
    supplierId: number;
    supplierCode: string;
  };
  catalogueState: { tag: string };
  savedPrices: { userId: string; productCode: string; sellPrice: Rupiah };
}
