import { CompiledQuery } from 'kysely';
import type { Trx } from '../../db/database';
import { recordColumns } from '../../db/recordColumns';
import type { Row } from '../../db/tables';

// Few enough that making one statement keeps no buyer waiting.
const ROWS_PER_STATEMENT = 500;

export type SavedOffer = Omit<Row<'offers'>, 'isPaused' | 'isHeldOut'>;

const PRODUCT = recordColumns<Row<'products'>>()({
  code: 'text',
  categoryCode: 'text',
  operator: 'text',
  group: 'text',
  name: 'text',
  description: 'text',
  basePrice: 'bigint',
  active: 'boolean',
  destinationKind: 'text',
  destinationPattern: 'text',
  zonePattern: 'text',
  callPackage: 'jsonb',
  openAmount: 'jsonb',
  followsMarkup: 'boolean',
  ownMarkup: 'jsonb',
});

const OFFER = recordColumns<SavedOffer>()({
  productCode: 'text',
  supplierId: 'integer',
  supplierCode: 'text',
  cost: 'bigint',
  inStock: 'boolean',
  closedHours: 'jsonb',
  inquiryCode: 'text',
  rpIncludesFee: 'boolean',
});

/** The key's columns come first and are never set, which would lock out the orders that refer to them. */
function saver<Saved>(
  table: string,
  { columns, fields, types }: Record<'columns' | 'fields' | 'types', string>,
  keyLength: number
) {
  const names = columns.split(', ').map((name) => `"${name}"`);
  const changes = names
    .slice(keyLength)
    .map((name) => `${name} = excluded.${name}`);
  const insert = `insert into ${table} (${names.join(', ')})
    select ${fields} from json_to_recordset($1) as n (${types})`;
  const upsert = `${insert} on conflict (${names.slice(0, keyLength).join(', ')}) do update set ${changes.join(', ')}`;
  return async (
    trx: Trx,
    rows: Saved[],
    { areNew = false } = {}
  ): Promise<void> => {
    for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
      const some = JSON.stringify(rows.slice(at, at + ROWS_PER_STATEMENT));
      await trx.executeQuery(
        CompiledQuery.raw(areNew ? insert : upsert, [some])
      );
    }
  };
}

export const saveProductRows = saver<Row<'products'>>('products', PRODUCT, 1);
export const saveOffers = saver<SavedOffer>('offers', OFFER, 2);
