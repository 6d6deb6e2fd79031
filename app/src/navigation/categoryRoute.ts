import type { Category } from '@topup/contract';
import type { DestinationValues } from './routes';

/** What a category holds, not its code, decides which screen sells it. */
export function categoryRoute(
  { code: categoryCode, needsInquiry, destinationKind }: Category,
  filledIn?: DestinationValues
) {
  if (needsInquiry) return ['BillInquiry', { categoryCode }] as const;
  return destinationKind === 'serial'
    ? (['VoucherActivation', { categoryCode }] as const)
    : (['Products', { categoryCode, filledIn }] as const);
}
