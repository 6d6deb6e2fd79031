import type { Row } from '../../../db/tables';
import type { Fields } from '../fields';
import { LeftOut } from '../problems';
import type { ListedRow } from '../readRow';
import { remembering, standardOperator } from '../vocabulary';
import { plainWords } from './brands';
import { isMobile } from './findOperator';
import { impliedFields, openAmountFields } from './impliedFields';
import { rowLocator } from './locateRow';
import type { Knowledge } from './locateRow';
import { operatorsIn, withoutOperators } from './mobileOperators';
import { isQuestion, lookupOf, pairedInquiry } from './questions';
import type { Lookup } from './questions';
import { readShelf, WORDS } from './readShelf';

export interface Placed {
  category: Row<'categories'>;
  operator: string | null;
  /** For the columns that the row lacks. */
  implied: Partial<Fields>;
}

const MERE_FEE_MAX = 100;

/** Sold as a fixed product, such a row would deliver a whole package for the price of its fee. */
function isOnlyAFee({ values }: ListedRow, name: string): boolean {
  const cost = values.cost ?? 0;
  if (values.minAmount || values.maxAmount || values.amountStep) return false;
  return /^(?:bayar|byr) /.test(name) || (cost > 0 && cost <= MERE_FEE_MAX);
}

/** Places rows by their words, and never by a guess. */
export function rowPlacer(knowledge: Knowledge) {
  const locate = rowLocator(knowledge);
  const byCode = new Map(knowledge.categories.map((it) => [it.code, it]));
  const inquiries = new Map<string, string>();
  const lookups: Lookup[] = [];
  const shelves = remembering((key) => {
    const [
      category = '',
      operator = '',
      family = '',
      group = '',
      section = '',
    ] = key.split('\n');
    return readShelf({ category, operator, family, group, section });
  });
  const shelfOf = ({ values, section }: ListedRow) =>
    shelves(
      `${values.categoryCode ?? ''}\n${values.operator ?? ''}\n${values.family ?? ''}\n${values.group ?? ''}\n${section.replaceAll('\n', ' ')}`
    );
  const groupOf = remembering(
    (brand) => withoutOperators(brand).slice(0, 60) || null
  );

  /** The seller's own form, as in an export: a category's very code, and a price. */
  function asGiven(row: ListedRow, storedOperator?: string | null) {
    const {
      categoryCode = '',
      basePrice,
      operator: written = null,
    } = row.values;
    const category = byCode.get(categoryCode);
    if (!category || basePrice === undefined) return null;
    if (written === null || written === storedOperator)
      return { category, operator: written };
    const operator = standardOperator(written);
    const hasFamily =
      isMobile(category) &&
      operatorsIn(plainWords(operator)).length > 0 &&
      groupOf(operator);
    return hasFamily ? null : { category, operator };
  }

  function place(
    row: ListedRow,
    name: string,
    storedOperator?: string | null
  ): Placed | LeftOut {
    const { values, fees } = row;
    const shelf = shelfOf(row);
    const nameWords = plainWords(name);
    const given = asGiven(row, storedOperator);
    if (!given && isQuestion(nameWords)) {
      const lookup = lookupOf(row, shelf, nameWords);
      if (lookup && byCode.has(lookup.categoryCode)) lookups.push(lookup);
      return new LeftOut(
        lookup
          ? 'a name check, which is not for sale'
          : 'an inquiry, which is not for sale'
      );
    }
    const found = given ?? locate(row, shelf, nameWords);
    if (found instanceof LeftOut) return found;
    const { category, operator } = found;
    const implied =
      impliedFields(
        row,
        shelf,
        { categoryCode: category.code, operator, name },
        nameWords
      ) ?? {};
    if (given) return { category, operator, implied };

    if (isMobile(category)) implied.group = groupOf(shelf.brand);
    else if (values.family && values.family !== operator)
      implied.group = values.family.slice(0, 60);
    const isSuppliers = values.basePrice === undefined;
    if (category.needsInquiry) {
      implied.inquiryCode = fees
        ? values.code
        : pairedInquiry(values.code, inquiries);
      if (isSuppliers && !implied.inquiryCode && !values.inquiryCode) {
        return new LeftOut(
          'filed under bills, with no inquiry that is plainly its own'
        );
      }
    } else if (fees || shelf.isOpenAmount || WORDS.openAmount.test(nameWords)) {
      Object.assign(implied, openAmountFields(row));
    } else if (isSuppliers && isOnlyAFee(row, nameWords)) {
      return new LeftOut(
        'its cost is only a fee, on top of an amount that the list does not give'
      );
    }
    return { category, operator, implied };
  }

  /** Every row is shown to this before any is placed, since a payment may come before its inquiry. */
  function noteInquiry(row: ListedRow): void {
    const { code, name, description, cost } = row.values;
    if (
      !/^(?:cek|check|inq)/i.test(name ?? description ?? '') ||
      (cost ?? 0) < 0
    )
      return;
    if (shelfOf(row).isBill) inquiries.set(code.toUpperCase(), code);
  }

  return { place, noteInquiry, lookups };
}
