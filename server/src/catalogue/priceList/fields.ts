import type { CallPackage, ClosedHours, Rupiah } from '@topup/contract';
import type { Row } from '../../db/tables';

export type Product = Row<'products'>;
export type Terms = Omit<
  Row<'offers'>,
  'productCode' | 'supplierId' | 'isPaused' | 'isHeldOut'
>;

/** A product with one supplier's offer, if that supplier has one. */
export interface Entry {
  product: Product;
  offer: Terms | null;
}

/** A product at a price of its own, which the first supplier sells under the same code. */
export type ListedProduct = Omit<Product, 'followsMarkup' | 'ownMarkup'> &
  Omit<Terms, 'supplierCode'>;

type OrNull<Values> = { [Name in keyof Values]: Values[Name] | null };

/** An entry with one value to a column. */
export type Fields = Omit<Product, 'callPackage' | 'openAmount' | 'ownMarkup'> &
  OrNull<Terms> &
  OrNull<CallPackage> &
  OrNull<Record<'minAmount' | 'maxAmount' | 'amountStep', Rupiah>>;
export type Field = keyof Fields;

/** Suppliers' lists have these columns too, from which fields are worked out. */
export interface ColumnValues extends Fields {
  family: string;
  nominal: string;
  stock: boolean;
  unlimitedStock: boolean;
  closesAt: string | null;
  opensAt: string | null;
  adminFee: Rupiah;
  commission: Rupiah;
}
export type Column = keyof ColumnValues;

/** Each field's heading in an export, in the export's order. */
export const HEADINGS: Record<Field, string> = {
  code: 'code',
  categoryCode: 'category',
  operator: 'operator',
  group: 'group',
  name: 'name',
  description: 'description',
  cost: 'cost',
  basePrice: 'price',
  inStock: 'in_stock',
  active: 'active',
  destinationKind: 'destination_kind',
  destinationPattern: 'destination_pattern',
  zonePattern: 'zone_pattern',
  closedHours: 'closed_hours',
  sameNetworkMinutes: 'same_network_minutes',
  allNetworkMinutes: 'all_network_minutes',
  smsCount: 'sms_count',
  validityDays: 'validity_days',
  inquiryCode: 'inquiry_code',
  rpIncludesFee: 'rp_includes_fee',
  minAmount: 'min_amount',
  maxAmount: 'max_amount',
  amountStep: 'amount_step',
  supplierCode: 'supplier_code',
  followsMarkup: 'follows_markup',
};
export const FIELDS = Object.keys(HEADINGS) as Field[];

export const COLUMN_NAMES: Record<Column, string> = {
  ...HEADINGS,
  family: 'group',
  nominal: 'name',
  stock: 'in_stock',
  unlimitedStock: 'unlimited_stock',
  closesAt: 'start_cut_off',
  opensAt: 'end_cut_off',
  adminFee: 'admin',
  commission: 'commission',
};

export const USUAL_OPEN_AMOUNT = { min: 10_000, max: 10_000_000, step: 1 };

// Written out, because spreading objects this wide takes most of a long list's time.
export function toFields({ product, offer }: Entry): Fields {
  const { callPackage, openAmount } = product;
  return {
    code: product.code,
    categoryCode: product.categoryCode,
    operator: product.operator,
    group: product.group,
    name: product.name,
    description: product.description,
    basePrice: product.basePrice,
    active: product.active,
    destinationKind: product.destinationKind,
    destinationPattern: product.destinationPattern,
    zonePattern: product.zonePattern,
    followsMarkup: product.followsMarkup,
    sameNetworkMinutes: callPackage?.sameNetworkMinutes ?? null,
    allNetworkMinutes: callPackage?.allNetworkMinutes ?? null,
    smsCount: callPackage?.smsCount ?? null,
    validityDays: callPackage?.validityDays ?? null,
    minAmount: openAmount?.min ?? null,
    maxAmount: openAmount?.max ?? null,
    amountStep: openAmount?.step ?? null,
    supplierCode: offer?.supplierCode ?? null,
    cost: offer?.cost ?? null,
    inStock: offer?.inStock ?? null,
    closedHours: offer?.closedHours ?? null,
    inquiryCode: offer?.inquiryCode ?? null,
    rpIncludesFee: offer?.rpIncludesFee ?? null,
  };
}

type Given = Partial<Fields> &
  Pick<Fields, 'code' | 'categoryCode' | 'name' | 'basePrice'>;

function callPackageOf(fields: Given): CallPackage | null {
  const { sameNetworkMinutes, allNetworkMinutes, smsCount } = fields;
  // Lists give a validity for data and credit too, which are not call packages.
  if (!sameNetworkMinutes && !allNetworkMinutes && !smsCount) return null;
  return {
    sameNetworkMinutes: sameNetworkMinutes ?? 0,
    allNetworkMinutes: allNetworkMinutes ?? 0,
    smsCount: smsCount ?? 0,
    validityDays: fields.validityDays ?? 0,
  };
}

function openAmountOf({ minAmount, maxAmount, amountStep }: Given) {
  if (!minAmount && !maxAmount && !amountStep) return null;
  return {
    min: minAmount || USUAL_OPEN_AMOUNT.min,
    max: maxAmount || USUAL_OPEN_AMOUNT.max,
    step: amountStep || USUAL_OPEN_AMOUNT.step,
  };
}

/** What is not given takes a new product's default. With no cost, there is no offer. */
export function toEntry(fields: Given): Entry {
  const { code, cost = null } = fields;
  return {
    product: {
      code,
      categoryCode: fields.categoryCode,
      operator: fields.operator ?? null,
      group: fields.group ?? null,
      name: fields.name,
      description: fields.description ?? '',
      basePrice: fields.basePrice,
      active: fields.active ?? true,
      destinationKind: fields.destinationKind ?? null,
      destinationPattern: fields.destinationPattern ?? null,
      zonePattern: fields.zonePattern ?? null,
      callPackage: callPackageOf(fields),
      openAmount: openAmountOf(fields),
      followsMarkup: fields.followsMarkup ?? false,
      ownMarkup: null,
    },
    offer:
      cost === null
        ? null
        : {
            supplierCode: fields.supplierCode ?? code,
            cost,
            inStock: fields.inStock ?? true,
            closedHours: fields.closedHours ?? null,
            inquiryCode: fields.inquiryCode ?? null,
            rpIncludesFee: fields.rpIncludesFee ?? null,
          },
  };
}

/** A value as a price list writes it. */
export function fieldText(
  value: string | number | boolean | ClosedHours | null
): string {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return typeof value === 'object'
    ? `${value.from}-${value.until}`
    : String(value);
}
