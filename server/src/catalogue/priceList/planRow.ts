import { isDeepStrictEqual } from 'node:util';
import type { Markup, Row } from '../../db/tables';
import { checkSellable, isPricedByFee } from './checkSellable';
import { bidsOf } from './currentCatalogue';
import type { CurrentCatalogue, StoredEntry } from './currentCatalogue';
import { toEntry, toFields } from './fields';
import type { Field, Fields } from './fields';
import type { Match, rowMatcher } from './matchRow';
import { nameOf } from './placing/impliedFields';
import type { Placed, rowPlacer } from './placing/placeRow';
import { followingPrice, savedRule } from './pricing';
import { Fault, LeftOut } from './problems';
import type { ListedRow } from './readRow';
import { standardOperator } from './vocabulary';

export interface Planning {
  current: CurrentCatalogue;
  markup: Markup | null;
  isFeed: boolean;
  /** The seller wrote the list, so a row that lacks something is a slip to put right. */
  isStrict: boolean;
  matcher: Awaited<ReturnType<typeof rowMatcher>>;
  placer: ReturnType<typeof rowPlacer>;
}

export interface PlannedRow {
  entry: StoredEntry;
  before?: StoredEntry;
  warning?: string;
}

const TERMS: Field[] = [
  'cost',
  'inStock',
  'closedHours',
  'inquiryCode',
  'rpIncludesFee',
];
const SELLERS_CHOICES: Field[] = ['basePrice', 'followsMarkup', 'active'];
const NO_SELLING_COST = 'a cost of 0 or less is no selling cost';

function pick(values: Partial<Fields>, names: Field[]): Partial<Fields> {
  return Object.fromEntries(
    names.flatMap((name) =>
      values[name] === undefined ? [] : [[name, values[name]]]
    )
  );
}

/** A bill's admin fee is part of what its inquiry quotes. A wallet's is ours to pay. */
function costOf(
  { values, fees }: ListedRow,
  { needsInquiry }: Row<'categories'>
) {
  if (!fees) return values.cost;
  return (needsInquiry ? 0 : fees.admin) - fees.commission;
}

function placedFields(
  { values }: ListedRow,
  { category, operator, implied }: Placed
) {
  const fields = Object.assign({}, implied, values, {
    categoryCode: category.code,
    operator,
  });
  fields.group =
    values.group ??
    (values.group === null && values.basePrice !== undefined
      ? null
      : implied.group);
  // An "active period" column says 0 where the name says more.
  if (
    !values.validityDays &&
    implied.validityDays &&
    values.smsCount === undefined
  )
    fields.validityDays = implied.validityDays;
  return fields;
}

function followMarkup(
  entry: StoredEntry,
  { current, markup }: Planning,
  takesMarkup: boolean
): boolean {
  const { product } = entry;
  if (takesMarkup && markup) {
    product.followsMarkup = true;
    const saved = savedRule(current.rules, product.categoryCode);
    product.ownMarkup =
      saved === markup || isDeepStrictEqual(saved, markup) ? null : markup;
  }
  const price = followingPrice(product, bidsOf(entry), current.rules);
  product.basePrice = price ?? product.basePrice;
  return price !== undefined;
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
  const fields: Fields = { ...before, ...values, code, categoryCode, operator };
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
  const lacking = Object.entries(placed.implied).filter(
    ([field, value]) =>
      value !== undefined &&
      before[field as Field] === null &&
      values[field as Field] === undefined
  );
  if (
    values.group === null &&
    values.basePrice === undefined &&
    placed.implied.group
  )
    fields.group = placed.implied.group;
  return {
    fields: {
      ...fields,
      ...Object.fromEntries(lacking),
      categoryCode: placed.category.code,
      operator: placed.operator,
    },
  };
}

function planKnown(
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

function planNew(row: ListedRow, planning: Planning): PlannedRow | LeftOut {
  const { current, matcher, placer, isStrict } = planning;
  const { values } = row;
  function lacks(what: string): LeftOut {
    if (isStrict)
      throw new Fault(`${values.code} is a new product, so it needs ${what}.`);
    return new LeftOut(`a new product needs ${what}`);
  }
  const name = nameOf(row);
  if (!name && matcher.isTaken(values.code)) {
    return new LeftOut(
      'one of our products has this code, and may be something else. To join them, add a supplier_code column'
    );
  }
  if (!name) return lacks('a category (Kategori) and a name (Nama)');
  const placed = placer.place(row, name);
  if (placed instanceof LeftOut) return placed;
  const { category, operator } = placed;
  const fields = placedFields(row, placed);
  fields.cost = costOf(row, category);
  if (fields.cost === undefined) return lacks('a cost (Harga Modal)');

  const twin = matcher.twinOf({
    code: values.code,
    name,
    categoryCode: category.code,
    operator,
  });
  if (twin && Boolean(twin.product.openAmount) === Boolean(fields.minAmount)) {
    const terms = { ...values, inquiryCode: fields.inquiryCode };
    const planned = planKnown(
      { ...row, values: terms },
      { stored: twin, isOwn: false },
      planning
    );
    if (!(planned instanceof LeftOut) && planned.entry.offer)
      planned.entry.offer.supplierCode = values.code;
    return planned;
  }
  if (name === fields.description && !values.name) fields.description = '';
  fields.supplierCode ??= values.code;
  const { product, offer } = toEntry(
    Object.assign(fields, {
      code: matcher.freeCode(values.code),
      name,
      basePrice: values.basePrice ?? 0,
    })
  );
  const entry = {
    product,
    offer,
    isLive: current.supplier.isInUse,
    rivals: [],
  };
  if (
    offer &&
    offer.cost <= 0 &&
    !isPricedByFee(product, category) &&
    !offer.inquiryCode
  ) {
    return new LeftOut(NO_SELLING_COST);
  }
  if (values.basePrice === undefined) {
    product.followsMarkup = true;
    if (!followMarkup(entry, planning, true))
      return lacks('a price (Harga Jual) or a mark-up');
  }
  checkSellable(entry, category);
  return { entry };
}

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
