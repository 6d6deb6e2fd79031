import { planKnown } from './planKnown';
import { planNew } from './planNew';
import type { PlannedRow, Planning } from './planning';
import { LeftOut } from './problems';
import type { ListedRow } from './readRow';

/** Throws a Fault for a row that is wrong. */
export function planRow(
  row: ListedRow,
  planning: Planning
): PlannedRow | LeftOut {
  const match = planning.matcher.match(row);
  const planned = match
    ? planKnown(row, match, planning)
    : planNew(row, planning);
  if (planned instanceof LeftOut) return planned;
  const { product, offer } = planned.entry;
  if (offer) planning.matcher.claimOffer(offer.supplierCode, product.code);
  if (offer && offer.cost > product.basePrice) {
    planned.warning ??= `${product.code} costs ${offer.cost}, which is more than its price of ${product.basePrice}, so this offer is not used.`;
  }
  return planned;
}
