import { SELL_PRICE_MAX } from '@topup/contract';
import type { Row } from '../../db/tables';
import { FIELDS, fieldText, HEADINGS, toFields, toProduct } from './fields';
import type { Fields, ListedProduct } from './fields';
import { collectFault, Fault, PriceListError, quote } from './problems';
import type { PriceList } from './readPriceList';
import type { ListedRow } from './readRow';
import { categoryFinder } from './vocabulary';

type Category = Row<'categories'>;

export interface CurrentCatalogue {
  categories: readonly Category[];
  products: readonly ListedProduct[];
}

export interface Difference {
  heading: string;
  before: string;
  after: string;
}

export interface PlannedProduct {
  product: ListedProduct;
  outcome: 'added' | 'changed' | 'unchanged';
  differences: Difference[];
}

export interface Plan {
  /** In the list's order. */
  listed: PlannedProduct[];
  /** Products that the list does not name. They stay as they are. */
  unlistedCount: number;
  notes: string[];
}

const NEW_PRODUCT_DEFAULTS = {
  operator: null,
  group: null,
  description: '',
  inStock: true,
  active: true,
  destinationKind: null,
  destinationPattern: null,
  zonePattern: null,
  closedHours: null,
  sameNetworkMinutes: null,
  allNetworkMinutes: null,
  smsCount: null,
  validityDays: null,
  inquiryCode: null,
  rpIncludesFee: null,
};

function newFields(values: ListedRow['values']): Fields {
  const lacks = (what: string): never => {
    throw new Fault(`${values.code} is a new product, so it needs ${what}.`);
  };
  return {
    ...NEW_PRODUCT_DEFAULTS,
    ...values,
    categoryCode: values.categoryCode ?? lacks('a category (Kategori)'),
    name: values.name ?? lacks('a name (Nama)'),
    cost: values.cost ?? lacks('a cost (Harga Modal)'),
    basePrice: values.basePrice ?? lacks('a price (Harga Jual) or a mark-up'),
  };
}

function checkSellable(product: ListedProduct, category: Category): void {
  const { code, cost, basePrice } = product;
  if (basePrice < cost) {
    throw new Fault(
      `the price of ${code} (${basePrice}) is below its cost (${cost}).`
    );
  }
  if (basePrice > SELL_PRICE_MAX) {
    throw new Fault(`the price of ${code} is over ${SELL_PRICE_MAX}.`);
  }
  if (basePrice === 0 && !category.needsInquiry) {
    throw new Fault(`the price of ${code} is 0, which would give it away.`);
  }
  // Outside Bills, a biller would pay a whole bill for the price of its fee.
  if (!category.needsInquiry && product.inquiryCode) {
    throw new Fault(
      `${code} has an inquiry_code (Kode Cek), but ${category.code} is not a category of bills.`
    );
  }
  if (category.needsInquiry && !product.inquiryCode) {
    throw new Fault(
      `${code} is a biller, so it needs the supplier's inquiry_code (Kode Cek).`
    );
  }
}

function differences(before: Fields, after: Fields): Difference[] {
  return FIELDS.map((field) => ({
    heading: HEADINGS[field],
    before: fieldText(before[field]),
    after: fieldText(after[field]),
  })).filter((difference) => difference.before !== difference.after);
}

/** What the list would do to the catalogue. Throws every problem at once. */
export function planChanges(list: PriceList, current: CurrentCatalogue): Plan {
  const findCategory = categoryFinder(current.categories);
  // Suppliers disagree on whether case matters, so no two codes may differ only by it.
  const known = new Map(
    current.products.map((product) => [product.code.toUpperCase(), product])
  );
  const placesByCode = new Map<string, string>();

  function planRow({ place, values }: ListedRow): PlannedProduct {
    const key = values.code.toUpperCase();
    const earlier = placesByCode.get(key);
    if (earlier) {
      throw new Fault(`the code ${values.code} is repeated (${earlier}).`);
    }
    placesByCode.set(key, place);

    const existing = known.get(key);
    const before = existing && toFields(existing);
    const fields = before
      ? { ...before, ...values, code: before.code }
      : newFields(values);
    const categoryCode = findCategory(fields.categoryCode);
    const category = current.categories.find((c) => c.code === categoryCode);
    if (!category) {
      const codes = current.categories.map(({ code }) => code).join(', ');
      throw new Fault(
        `the category ${quote(fields.categoryCode)} is not one of ${codes}.`
      );
    }
    const product = toProduct({ ...fields, categoryCode: category.code });
    checkSellable(product, category);
    if (!before) return { product, outcome: 'added', differences: [] };
    const changes = differences(before, toFields(product));
    const outcome = changes.length > 0 ? 'changed' : 'unchanged';
    return { product, outcome, differences: changes };
  }

  const problems = [...list.problems];
  const listed = list.rows.flatMap(
    (row) => collectFault(problems, row.place, () => planRow(row)) ?? []
  );
  if (problems.length > 0) throw new PriceListError(problems);
  const namedCount = listed.filter(({ outcome }) => outcome !== 'added').length;
  return {
    listed,
    unlistedCount: current.products.length - namedCount,
    notes: list.notes,
  };
}
