import { destinationRule } from '@topup/contract';
import type { Lookup, LookupRequest } from '@topup/contract';
import { findCategory } from '../catalogue/categories';
import { requireDestination } from '../catalogue/listings';
import { liveLookups } from '../catalogue/lookups';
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
  const lookup = await liveLookups(parts.db)
    .where('categoryCode', '=', category.code)
    .executeTakeFirstOrThrow(notFound);
  const rule = destinationRule(category);
  const answer = await askSupplier(
    parts,
    {
      userId,
      productCode: lookup.supplierCode,
      destination: requireDestination({ rule }, request.destination),
      expects: 'owner',
    },
    waitMs
  );
  if (answer && !answer.owner) throw new Refusal('service_busy');
  return answer?.owner;
}
