import type { TableRow } from '../../sheets/table';
import { COLUMN_NAMES } from './fields';
import type { Column } from './fields';
import { meaningOf } from './headings';
import type { Meaning } from './headings';
import { PriceListError, quote } from './problems';

export interface Columns {
  positions: [Column, number][];
  width: number;
  ignored: string[];
}

export interface Reading {
  hasMarkup: boolean;
  /** A supplier's machine wrote the list, so its only price is our cost. */
  isPublished: boolean;
}

type Meanings = (Meaning | undefined)[];

/** Names differ from row to row and hold figures. Families do neither. */
function likenessToNames(rows: TableRow[], position: number): number {
  const texts = rows.map(({ cells }) => String(cells[position] ?? ''));
  return new Set(texts).size + texts.filter((text) => /\d/.test(text)).length;
}

/** "Produk" is the name in a seller's list. In a supplier's it may be a family, with the name under "Keterangan". */
function isProdukAFamily(meanings: Meanings, below: TableRow[]): boolean {
  const produk = meanings.indexOf('produk');
  const description = meanings.indexOf('description');
  if (produk < 0 || description < 0) return false;
  const lead =
    likenessToNames(below, description) - likenessToNames(below, produk);
  return lead > 0 || (lead === 0 && description < produk);
}

function resolve(
  { place, cells }: TableRow,
  below: TableRow[],
  { hasMarkup, isPublished }: Reading
): (Column | undefined)[] {
  const meanings = cells.map(meaningOf);
  const has = (...some: Meaning[]) => some.some((it) => meanings.includes(it));
  const hasSuppliersHeadings = cells.some((cell) =>
    /^(?:buyer|seller|pulsa)_|^product_price$/i.test(String(cell))
  );
  const isLoneAmountTheCost = hasMarkup || isPublished || hasSuppliersHeadings;
  const isPriceTheCost = isLoneAmountTheCost && !has('cost', 'harga');
  const isPriced =
    has('basePrice') ||
    (has('price') && !isPriceTheCost) ||
    (has('cost') && has('harga'));
  const isFamily =
    has('name') || (!isPriced && isProdukAFamily(meanings, below));
  const hasFees = has('adminFee') && has('commission') && !isPriced;

  return meanings.map((meaning, position) => {
    switch (meaning) {
      case 'price':
        return isPriceTheCost ? 'cost' : 'basePrice';
      case 'harga':
        // Beside "Harga Modal" and "Harga Jual", a price for agents or members is a third figure.
        if (
          has('cost') &&
          has('basePrice', 'price') &&
          !/^harga$/i.test(String(cells[position]))
        )
          return undefined;
        if (has('cost')) return 'basePrice';
        if (isPriced || isLoneAmountTheCost) return 'cost';
        throw new PriceListError(
          `${place}: ${quote(String(cells[position]).trim())} could be the cost or the price. Rename it "Harga Modal" or "Harga Jual", or give a mark-up to read it as the cost.`
        );
      case 'produk':
        return isFamily ? 'family' : 'name';
      case 'description':
        return isFamily &&
          !has('name') &&
          meanings.indexOf(meaning) === position
          ? 'name'
          : meaning;
      case 'productDescription':
        if (has('nominal') && !has('operator')) return 'operator';
        return has('description') ? undefined : 'description';
      case 'nominal':
        return has('name', 'produk') || !has('cost', 'harga', 'price')
          ? undefined
          : meaning;
      case 'type':
        if (isPriced || meanings.indexOf(meaning) !== position)
          return undefined;
        if (!has('categoryCode')) return 'categoryCode';
        return has('group') ? undefined : 'group';
      case 'adminFee':
      case 'commission':
        return hasFees ? meaning : undefined;
      case 'closesAt':
      case 'opensAt':
        return has('closesAt') && has('opensAt') ? meaning : undefined;
      default:
        return meaning;
    }
  });
}

/** `below` is a sample of the rows under the headings. */
export function readColumns(
  row: TableRow,
  below: TableRow[],
  reading: Reading
): Columns {
  const positions: Columns['positions'] = [];
  const ignored: string[] = [];
  const headingAt = (position: number) =>
    String(row.cells[position] ?? '').trim();
  resolve(row, below, reading).forEach((column, position) => {
    if (column === undefined) {
      if (headingAt(position)) ignored.push(headingAt(position));
      return;
    }
    const earlier = positions.find(([other]) => other === column);
    // A product is in stock when each status says so.
    if (earlier && column !== 'inStock') {
      throw new PriceListError(
        `${row.place}: the columns ${quote(headingAt(earlier[1]))} and ${quote(headingAt(position))} both give the ${COLUMN_NAMES[column]}. Remove or rename one.`
      );
    }
    positions.push([column, position]);
  });
  const hasCost = positions.some(
    ([it]) => it === 'cost' || it === 'commission'
  );
  if (reading.hasMarkup && !hasCost) {
    throw new PriceListError(
      `${row.place}: a mark-up needs a column headed "cost" or "Harga Modal".`
    );
  }
  return { positions, width: row.cells.length, ignored };
}
