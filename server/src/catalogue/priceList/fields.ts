import type { CallPackage, ClosedHours } from '@topup/contract';
import type { Row } from '../../db/tables';

export type ListedProduct = Omit<Row<'products'>, 'openAmount'> &
  Pick<
    Row<'offers'>,
    'cost' | 'inStock' | 'closedHours' | 'inquiryCode' | 'rpIncludesFee'
  >;

/** A product with one value to a column. */
export type Fields = Omit<ListedProduct, 'callPackage'> & {
  [Figure in keyof CallPackage]: number | null;
};
export type Field = keyof Fields;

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
};
export const FIELDS = Object.keys(HEADINGS) as Field[];

export function toFields({ callPackage, ...product }: ListedProduct): Fields {
  return {
    ...product,
    sameNetworkMinutes: callPackage?.sameNetworkMinutes ?? null,
    allNetworkMinutes: callPackage?.allNetworkMinutes ?? null,
    smsCount: callPackage?.smsCount ?? null,
    validityDays: callPackage?.validityDays ?? null,
  };
}

export function toProduct({
  sameNetworkMinutes,
  allNetworkMinutes,
  smsCount,
  validityDays,
  ...product
}: Fields): ListedProduct {
  // Lists give a validity for data and credit too, which are not call packages.
  const isCallPackage = sameNetworkMinutes || allNetworkMinutes || smsCount;
  return {
    ...product,
    callPackage: isCallPackage
      ? {
          sameNetworkMinutes: sameNetworkMinutes ?? 0,
          allNetworkMinutes: allNetworkMinutes ?? 0,
          smsCount: smsCount ?? 0,
          validityDays: validityDays ?? 0,
        }
      : null,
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
