import { checkSellable, isPricedByFee } from './checkSellable';
import { toEntry } from './fields';
import { nameOf } from './placing/impliedFields';
import type { Placed } from './placing/placeRow';
import { planKnown } from './planKnown';
import { costOf, followMarkup, NO_SELLING_COST } from './planning';
import type { PlannedRow, Planning } from './planning';
import { Fault, LeftOut } from './problems';
import type { ListedRow } from './readRow';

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

export function planNew(
  row: ListedRow,
  planning: Planning
): PlannedRow | LeftOut {
  const { current, matcher, placer, isStrict } = planning;
  const { values } = row;
  function lacks(what: string): LeftOut {
    if (isStrict)
      throw new Fault(`${values.code} is a new product, so it needs ${what}.`);
    return new LeftOut(`a new product needs ${what}`);
  }
  const name = nameOf(row);
  const namesake = !name && matcher.withCode(values.code);
  if (namesake) {
    // With no words, the code can only be ours, unless the cost shows it to be another thing's.
    const isOurs =
      !planning.isFeed &&
      !namesake.offer &&
      (values.cost ?? 0) >= namesake.product.basePrice / 2;
    const terms = { ...values, supplierCode: values.code };
    if (isOurs)
      return planKnown(
        { ...row, values: terms },
        { stored: namesake, isOwn: true },
        planning
      );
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
