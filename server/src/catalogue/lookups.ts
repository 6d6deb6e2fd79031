import type { Database } from '../db/database';

/** Those of the suppliers in use, the first supplier's first. */
export function liveLookups(db: Database) {
  return db
    .selectFrom('lookups')
    .innerJoin('suppliers', 'id', 'supplierId')
    .selectAll('lookups')
    .where('position', 'is not', null)
    .where('isPaused', '=', false)
    .orderBy('position')
    .orderBy('operator');
}
