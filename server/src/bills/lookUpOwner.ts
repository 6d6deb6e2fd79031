import { destinationRule } from '@topup/contract';
import type { Lookup, LookupRequest } from '@topup/contract';
import type { Context } from '../context';
import { notFound, Refusal } from '../util/errors';
import { readMeter } from '../suppliers/text/readMeter';
import { askSupplier } from './questions';
import { requireDestination } from '../catalogue/offers';

export async function lookUpOwner(
  context: Context,
  userId: string,
  request: LookupRequest
): Promise<Lookup> {
  const category = await context.db
    .selectFrom('categories')
    .selectAll()
    .where('code', '=', request.categoryCode)
    .executeTakeFirst();
  if (!category?.lookupCode) throw notFound();
  const rule = destinationRule(category);
  const { name, tariff, power } = readMeter(
    await askSupplier(context, {
      userId,
      productCode: category.lookupCode,
      destination: requireDestination({ rule }, request.destination),
    })
  );
  if (!name) throw new Refusal('service_busy');
  return { customerName: name, tariff, power };
}
