import { sql } from 'kysely';
import type { Database, Trx } from '../../db/database';
import { lockName } from '../../db/lockName';
import { inSlices } from '../../sheets/inSlices';
import type {
  CurrentCatalogue,
  ListSupplier,
  StoredEntry,
} from './currentCatalogue';
import type { ListedProduct } from './fields';
import { findSupplier, idOfSupplier } from './listSupplier';
import { saveOffers, saveProductRows } from './saveRows';

export function loadCategories(db: Database) {
  return db
    .selectFrom('categories')
    .selectAll()
    .orderBy('position')
    .orderBy('code')
    .execute();
}

export function loadRules(db: Database) {
  return db
    .selectFrom('markupRules')
    .selectAll()
    .orderBy(sql`category_code nulls first`)
    .execute();
}

/** Each entry comes as JSON text, so that a long catalogue can be parsed a slice at a time. */
export async function loadEntries(
  db: Database,
  { id, isInUse }: ListSupplier,
  code?: string
): Promise<StoredEntry[]> {
  const { rows } = await sql<{ entry: string }>`
    select json_build_object(
      'product', json_build_object(
        'code', p.code, 'categoryCode', category_code, 'operator', operator, 'group', "group",
        'name', name, 'description', description, 'basePrice', base_price, 'active', active,
        'destinationKind', destination_kind, 'destinationPattern', destination_pattern,
        'zonePattern', zone_pattern, 'callPackage', call_package, 'openAmount', open_amount,
        'followsMarkup', follows_markup, 'ownMarkup', own_markup
      ),
      'offer', case when o.cost is not null then json_build_object(
        'supplierCode', supplier_code, 'cost', cost, 'inStock', in_stock, 'closedHours', closed_hours,
        'inquiryCode', inquiry_code, 'rpIncludesFee', rp_includes_fee
      ) end,
      'isLive', ${isInUse} and o.is_paused is not true
        and not exists (select from suppliers where id = ${id} and is_paused),
      'rivals', coalesce(rivals, '[]')
    )::text as entry
    from products p
    left join offers o on o.product_code = p.code and o.supplier_id = ${id}
    left join (
      select product_code, json_agg(json_build_object(
        'cost', cost, 'inStock', in_stock,
        'isLive', not r.is_paused and not s.is_paused and (s.position is not null or s.name is null)
      ) order by s.id) as rivals
      from offers r join suppliers s on s.id = r.supplier_id
      where s.id is distinct from ${id}
      group by product_code
    ) others on others.product_code = p.code
    where ${code === undefined ? sql`true` : sql`p.code = ${code}`}
    order by category_code, operator, base_price, p.code
  `.execute(db);
  const entries: StoredEntry[] = [];
  await inSlices(rows, ({ entry }) =>
    entries.push(JSON.parse(entry) as StoredEntry)
  );
  return entries;
}

/** As the first supplier meets it, unless another is given. */
export async function loadCatalogue(
  db: Database,
  chosen?: ListSupplier
): Promise<CurrentCatalogue> {
  const supplier = chosen ?? (await findSupplier(db));
  const words = await db
    .selectFrom('listWords')
    .selectAll()
    .where('supplierId', '=', supplier.id)
    .execute();
  return {
    supplier,
    categories: await loadCategories(db),
    products: await loadEntries(db, supplier),
    lookups: await db
      .selectFrom('lookups')
      .selectAll()
      .where('supplierId', '=', supplier.id)
      .execute(),
    words: new Map(words.map((word) => [word.key, word])),
    rules: await loadRules(db),
  };
}

/** Nobody else changes the catalogue until the commit, so a plan made from it stays true. */
export async function lockCatalogue(
  trx: Trx,
  supplier?: ListSupplier
): Promise<CurrentCatalogue> {
  await lockName(trx, 'catalogue');
  return loadCatalogue(trx, supplier);
}

export async function saveProducts(
  trx: Trx,
  listed: ListedProduct[]
): Promise<void> {
  const supplierId = await idOfSupplier(trx, await findSupplier(trx));
  await saveProductRows(
    trx,
    listed.map((it) => ({ ...it, followsMarkup: false, ownMarkup: null }))
  );
  await saveOffers(
    trx,
    listed.map((it) => ({
      ...it,
      supplierId,
      productCode: it.code,
      supplierCode: it.code,
    }))
  );
}
