import type { Language, Rupiah } from './common';
import type { DepositMethod } from './deposits';

/**
 * How a destination is typed and normalised. A serial is a run of digits that
 * is used once and can be ordered in a batch.
 */
export const DESTINATION_KINDS = ['phone', 'digits', 'serial', 'text'] as const;
export type DestinationKind = (typeof DESTINATION_KINDS)[number];

export interface CategoryText {
  name: string;
  destinationLabel: string;
  /** What a valid destination looks like. */
  destinationHint: string;
  /** What the customer must do after buying, or empty. */
  notice: string;
}

/** The inherited text is English. */
export interface Category extends CategoryText {
  code: string;
  translations: Partial<Record<Language, CategoryText>>;
  needsInquiry: boolean;
  destinationKind: DestinationKind;
  destinationPattern: string;
  /** The destination's prefix chooses among the products' operators. */
  detectsOperator: boolean;
  /** POST /lookups gives the destination's owner. */
  hasNameLookup: boolean;
  /** When set, it does so only for these operators. */
  lookupOperators: string[] | null;
}

export interface CallPackage {
  sameNetworkMinutes: number;
  allNetworkMinutes: number;
  smsCount: number;
  validityDays: number;
}

/** "HH:MM" in Jakarta. The span may cross midnight. */
export interface ClosedHours {
  from: string;
  until: string;
}

/** The amounts that a product takes in place of a fixed value. */
export interface OpenAmount {
  min: Rupiah;
  max: Rupiah;
  /** An amount is a multiple of this. */
  step: Rupiah;
}

export interface Product {
  code: string;
  categoryCode: string;
  /** The mobile operator, wallet, card, game or kind of biller. */
  operator: string | null;
  /** A heading within the operator's list. */
  group: string | null;
  name: string;
  description: string;
  /** What the user pays. For a biller, the seller's fee, which an inquiry adds to the admin fee. */
  basePrice: Rupiah;
  active: boolean;
  inStock: boolean;
  /** Null where the category's rule holds. */
  destinationKind: DestinationKind | null;
  destinationPattern: string | null;
  /** Set when the product needs a zone ID. */
  zonePattern: string | null;
  closedHours: ClosedHours | null;
  callPackage: CallPackage | null;
  /** When set, an order names an amount, and basePrice is the fee on top of it. */
  openAmount: OpenAmount | null;
}

/** GET /catalogue. Both catalogue routes send an ETag and honour If-None-Match. */
export interface Catalogue {
  categories: Category[];
  /** Not on sale. Earlier sales still take their labels from these. A catalogue that a phone has kept may lack it. */
  hiddenCategories?: Category[];
  depositMethods: DepositMethod[];
  sellerName: string;
  supportContact: string;
  /** A catalogue that a phone has kept may lack it. */
  site?: SellerSite;
}

/** What the seller sets in the back office. */
export interface SellerSite {
  links: { label: string; url: string }[];
  /** Empty where there is none. */
  announcement: Record<Language, string>;
}

/** GET /catalogue?category=: active products, by operator and then price. GET /products?q=: the first that match. */
export interface ProductList {
  products: Product[];
}

/** POST /lookups. Refuses with customer_unknown, or service_busy when it is down. */
export interface LookupRequest {
  categoryCode: string;
  /** The wallet or game, where the category has several. */
  operator?: string;
  destination: string;
}

export interface Lookup {
  customerName: string;
  tariff: string | null;
  power: string | null;
}

/** PUT /selling-prices/{productCode} takes {sellPrice}; GET /selling-prices gives {items}. */
export interface SavedPrice {
  productCode: string;
  productName: string;
  categoryCode: string;
  /** For a biller or an open amount, the shop's fee on top of each sale's price. */
  sellPrice: Rupiah;
  isFee: boolean;
  basePrice: Rupiah;
}
