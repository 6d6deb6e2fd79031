import { sortSerials } from '@topup/contract';
import type { SerialProblem } from '@topup/contract';
import type { Listing } from '../catalogue/listings';
import type { Database } from '../db/database';
import { Refusal } from '../util/errors';

/** Each serial that is malformed, repeated, or already activated or pending for this user. */
export async function checkSerials(
  db: Database,
  userId: string,
  { product, rule }: Listing,
  typed: string[]
): Promise<{ serials: string[]; problems: SerialProblem[] }> {
  if (rule.kind !== 'serial') throw new Refusal('batch_not_allowed');
  const { valid: serials, problems } = sortSerials(typed, rule);
  const used = await db
    .selectFrom('sales')
    .select(['destination', 'status'])
    .where('userId', '=', userId)
    .where((eb) => eb('destination', '=', eb.fn.any(eb.val(serials))))
    .where('categoryCode', '=', product.categoryCode)
    .where('operator', 'is not distinct from', product.operator)
    .where('status', '<>', 'refunded')
    .orderBy('destination')
    .execute();
  for (const { destination, status } of used) {
    const fault = status === 'pending' ? 'pending' : 'activated';
    problems.push({ destination, fault });
  }
  return { serials, problems };
}

export async function requireFreshSerials(
  ...check: Parameters<typeof checkSerials>
): Promise<string[]> {
  const { serials, problems } = await checkSerials(...check);
  if (problems.length === 0) return serials;
  const isMistyped = problems.some(
    ({ fault }) => fault === 'malformed' || fault === 'repeated'
  );
  throw new Refusal(isMistyped ? 'destination_invalid' : 'serial_used', {
    problems,
  });
}
