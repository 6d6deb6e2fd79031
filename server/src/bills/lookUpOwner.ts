import { destinationRule } from '@topup/contract';
import type { Lookup, LookupRequest } from '@topup/contract';
import { findCategory } from '../catalogue/categories';
import { requireDestination } from '../catalogue/offers';
import { notFound, Refusal } from '../util/errors';
import { askSupplier } from './questions';
import type { Asking } from './questions';

/** Nothing while the supplier is still being asked. */
export async function lookUpOwner(
  parts: Asking,
  userId: string,
  request: LookupRequest,
  waitMs: number
): Promise<Lookup | undefined> {
  const category = await findCategory(parts.db, request.categoryCode);
  if (!category.lookupCode) throw notFound();
  const rule = destinationRule(category);
  const answer = await askSupplier(
    parts,
    {
      userId,
      productCode: category.lookupCode,
      destination: requireDestination({ rule }, request.destination),
      expects: 'owner',
    },
    waitMs
  );
  if (answer && !answer.owner) throw new Refusal('service_busy');
  return answer?.owner;
}
