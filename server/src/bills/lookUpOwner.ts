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
  const { categoryCode, operator = null } = request;
  const lookups = await liveLookups(parts.db)
    .where('categoryCode', '=', categoryCode)
    .where((eb) => eb('operator', 'is', null).or('operator', '=', operator))
    .execute();
  if (lookups.length === 0) throw notFound();
  const rule = destinationRule(category);
  const asked = await askSupplier(
    parts,
    {
      userId,
      topic: `${categoryCode} ${operator ?? ''}`,
      destination: requireDestination({ rule }, request.destination),
      expects: 'owner',
    },
    (await parts.admission.queues()).open(lookups),
    waitMs
  );
  if (asked && !asked.answer.owner) throw new Refusal('service_busy');
  return asked?.answer.owner;
}
