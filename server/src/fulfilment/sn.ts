import type { Row } from '../db/tables';

const ONE_WORD = /^[\w.-]+$/;

// Ten characters are more than any amount of rupiah on a bill.
const BILLER_REFERENCE =
  /^(?:(?:NO[ ._]?)?(?:REF\w*|RESI|SN)\s*[:=]\s*)?((?=[A-Z-]*\d)[A-Z\d-]{10,})$/i;

/** A bill's SN lists what the seller paid, so users get only a reference in its place. */
export function shownSn({
  sn,
  bill,
  supplierRef,
  reference,
}: Pick<Row<'transactions'>, 'sn' | 'bill' | 'supplierRef' | 'reference'>) {
  if (!bill || !sn || ONE_WORD.test(sn)) return sn;
  const billersOwn = sn
    .split('/')
    .map((part) => BILLER_REFERENCE.exec(part.trim())?.[1])
    .find(Boolean);
  return billersOwn ?? supplierRef ?? String(reference);
}
