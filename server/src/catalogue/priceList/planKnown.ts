import type { Row } from '../../db/tables';
import { checkSellable, isPricedByFee } from './checkSellable';
import { bidsOf } from './currentCatalogue';
import type { CurrentCatalogue, StoredEntry } from './currentCatalogue';
import { toEntry, toFields } from './fields';
import type { Field, Fields } from './fields';
import type { Match } from './matchRow';
import { costOf, followMarkup, NO_SELLING_COST } from './planning';
import type { PlannedRow, Planning } from './planning';
import { followingPrice } from './pricing';
import { Fault, LeftOut } from './problems';
import type { ListedRow } from './readRow';
import { standardOperator } from './vocabulary';

const TERMS: Field[] = [
  'cost',
  'inStock',
  'closedHours',
  'inquiryCode',
  'rpIncludesFee',
];
const SELLERS_CHOICES: Field[] = ['basePrice', 'followsMarkup', 'active'];

function pick(values: Partial<Fields>, names: Field[]): Partial<Fields> {
  return Object.fromEntries(
    names.flatMap((name) =>
      values[name] === undefined ? [] : [[name, values[name]]]
    )
  );
}

/** What a row says of a product that is already there, with the fields that it leaves out. */
function describedFields(
  row: ListedRow,
  { stored, isOwn }: Match,
  planning: Planning
) {
  const { values } = row;
  const before = toFields(stored);
  if (planning.isFeed)
    return {
      fields: Object.assign(before, { inStock: true }, pick(values, TERMS)),
    };
  if (!isOwn)
    return {
      fields: Object.assign(
        before,
        pick(values, [...TERMS, ...SELLERS_CHOICES])
      ),
    };

  const { code, categoryCode, operator, group, name, description } = before;
  const fields: Fields = Object.assign(toFields(stored), values, {
    code,
    categoryCode,
    operator,
  });
  fields.supplierCode ??= before.supplierCode;
  if (values.name === undefined && values.description === name)
    fields.description = description;
  if (values.categoryCode === undefined) {
    if (values.operator !== undefined)
      fields.operator = values.operator && standardOperator(values.operator);
    if (values.name === undefined || !values.operator) return { fields };
  }
  const filed = { ...row, values: { categoryCode, ...values } };
  if (values.operator === undefined && values.family === undefined)
    filed.values.operator = operator;
  const placed = planning.placer.place(filed, fields.name, operator);
  if (placed instanceof LeftOut) {
    const warning = `${code} stays in ${categoryCode}: ${placed.reason}.`;
    return {
      fields: { ...fields, operator, group },
      warning: placed.word && warning,
    };
  }
  for (const [field, value] of Object.entries(placed.implied) as [
    Field,
    unknown,
  ][]) {
    if (
      value !== undefined &&
      before[field] === null &&
      values[field] === undefined
    ) {
      Object.assign(fields, { [field]: value });
    }
  }
  if (
    values.group === null &&
    values.basePrice === undefined &&
    placed.implied.group
  )
    fields.group = placed.implied.group;
  fields.categoryCode = placed.category.code;
  fields.operator = placed.operator;
  return { fields };
}

export function planKnown(
  row: ListedRow,
  match: Match,
  planning: Planning
): PlannedRow | LeftOut {
  const { stored: before, isOwn } = match;
  const { values } = row;
  const { fields, warning } = describedFields(row, match, planning);
  const categoryOf = (code: string) =>
    planning.current.categories.find(
      (it) => it.code === code
    ) as Row<'categories'>;
  const category = categoryOf(fields.categoryCode);
  fields.cost = costOf(row, category) ?? before.offer?.cost ?? null;
  if (fields.cost === null && values.supplierCode) {
    throw new Fault(
      `the offer for ${fields.code} is new, so it needs a cost (Harga Modal).`
    );
  }
  const entry = { ...before, ...toEntry(fields) };
  const { product, offer } = entry;
  const isByFee = isPricedByFee(product, category);
  if (row.fees && !isByFee)
    return new LeftOut('postpaid, while the product with its code is not');
  const wasByFee = isPricedByFee(
    before.product,
    categoryOf(before.product.categoryCode)
  );
  if (isByFee !== wasByFee && before.rivals.length > 0) {
    throw new Fault(
      `other suppliers sell ${fields.code} too, so it cannot change between a price and a fee.`
    );
  }
  if (
    offer &&
    offer.cost <= 0 &&
    !isByFee &&
    (offer.cost !== before.offer?.cost || wasByFee)
  ) {
    if (
      !before.offer ||
      (planning.isStrict && values.basePrice !== undefined)
    ) {
      checkSellable(entry, category, before);
      return new LeftOut(NO_SELLING_COST);
    }
    return {
      ...withdrawn(before, planning.current),
      warning: `${fields.code} is put out of stock: ${NO_SELLING_COST}.`,
    };
  }

  const hasPrice = values.basePrice !== undefined && !planning.isFeed;
  const startsFollowing =
    product.followsMarkup && !before.product.followsMarkup;
  if (product.basePrice !== before.product.basePrice && !startsFollowing)
    product.followsMarkup = false;
  product.ownMarkup = product.followsMarkup ? before.product.ownMarkup : null;
  const hasNewTerms =
    offer?.cost !== before.offer?.cost ||
    offer?.inStock !== before.offer?.inStock;
  if (planning.isFeed || startsFollowing || hasNewTerms || !hasPrice) {
    const mayReprice =
      isOwn &&
      (planning.current.supplier.isFirst || before.rivals.length === 0);
    followMarkup(entry, planning, !hasPrice && mayReprice && offer !== null);
  }
  checkSellable(entry, category, before);
  return { entry, before, warning };
}

/** The entry once its supplier no longer sells it. */
export function withdrawn(
  before: StoredEntry,
  { rules }: CurrentCatalogue
): PlannedRow {
  const entry = {
    ...before,
    offer: before.offer && { ...before.offer, inStock: false },
  };
  const basePrice =
    followingPrice(before.product, bidsOf(entry), rules) ??
    before.product.basePrice;
  return {
    before,
    entry: { ...entry, product: { ...before.product, basePrice } },
  };
}
