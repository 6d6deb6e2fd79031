import type { Row } from '../../../db/tables';
import type { Fields } from '../fields';
import { LeftOut, quote } from '../problems';
import type { ListedRow } from '../readRow';
import {
  categoryFinder,
  remembering,
  standardOperator,
  wordKey,
} from '../vocabulary';
import { plainWords } from './brands';
import { findKind } from './findKind';
import { findOperator, isMobile, walletOf } from './findOperator';
import { impliedFields, openAmountFields } from './impliedFields';
import { operatorsIn, withoutOperators } from './mobileOperators';
import { isQuestion, lookupOf, pairedInquiry } from './questions';
import type { Lookup } from './questions';
import { readShelf, WORDS } from './readShelf';
import type { Shelf } from './readShelf';

type Category = Row<'categories'>;
export type Answer = Pick<Row<'listWords'>, 'categoryCode' | 'operator'>;

export interface Knowledge {
  categories: readonly Category[];
  /** Where staff have placed this supplier's words, by `keyOfWord`. */
  words: ReadonlyMap<string, Answer>;
  /** What staff gave with this list, for the rows that do not tell. */
  fallback: Partial<Answer>;
}

export interface Placed {
  category: Category;
  operator: string | null;
  /** For the columns that the row lacks. */
  implied: Partial<Fields>;
}

const CODES_MARK = '*';

export function keyOfWord(word: string): string {
  return wordKey(word) + (word.endsWith(CODES_MARK) ? CODES_MARK : '');
}

/** A row with no label still shares the start of its code with its like, such as SA* for SA10. */
function codeWord({ values: { code } }: ListedRow): string {
  return `${/^\d*\D+/.exec(code)?.[0] ?? code}${CODES_MARK}`.toUpperCase();
}

const STANDARD_KINDS =
  /^(?:data|credit(?:_transfer)?|internet_voucher|voucher_activation|call_sms|e_wallet|e_money|game_voucher)$/;
const TOKEN_FEE_MAX = 100;

/** Sold as a fixed product, such a row would deliver a whole package for the price of its fee. */
function isOnlyAFee({ values }: ListedRow, name: string): boolean {
  const cost = values.cost ?? 0;
  if (values.minAmount || values.maxAmount || values.amountStep) return false;
  return /^(?:bayar|byr) /.test(name) || (cost > 0 && cost <= TOKEN_FEE_MAX);
}

/** Places rows by their words, and never by a guess. */
export function rowPlacer({ categories, words, fallback }: Knowledge) {
  const findCategory = categoryFinder(categories);
  const byCode = new Map(categories.map((it) => [it.code, it]));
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

  function categoryOf(row: ListedRow, shelf: Shelf, name: string) {
    const named = findCategory(shelf.heading);
    // The seller's own categories hold whatever is filed under their names.
    if (named && !STANDARD_KINDS.test(named.code) && named.code !== 'bills')
      return named;
    if (shelf.unsold && !findCategory(shelf.unsold)) return undefined;
    if (shelf.unsold) return findCategory(shelf.unsold);
    if (row.fees) return byCode.get(shelf.isMoney ? 'e_wallet' : 'bills');
    if (shelf.isOpenAmount)
      return walletOf(shelf, name) ? byCode.get('e_wallet') : undefined;
    const isPriced = row.values.basePrice !== undefined;
    const kind = byCode.get(findKind(shelf, name, row.values.code) ?? '');
    if (isPriced && named && kind && isMobile(kind) !== isMobile(named))
      return named;
    // "E-Money" alone does not say whether an unknown brand takes a card's number or a phone's.
    const isPlain = named && named.code !== 'e_money' && !isMobile(named);
    return kind ?? (isPriced || isPlain ? named : undefined);
  }

  function wordForCategory(row: ListedRow, shelf: Shelf): string {
    const { heading, brand, labels } = shelf;
    const isKnownHeading =
      shelf.isMixed || findCategory(heading) || shelf.isCredit || shelf.isData;
    const isListTitle = !labels.category && /harga|price/i.test(heading);
    if (shelf.unsold) return shelf.unsold;
    if (heading && !isKnownHeading && !isListTitle) return heading;
    // An operator sells many kinds, so its bare name is no word to place.
    return brand && (shelf.operators.length === 0 || groupOf(brand))
      ? brand
      : codeWord(row);
  }

  function wordForOperator(row: ListedRow, shelf: Shelf): string {
    return (shelf.operators.length === 0 && shelf.brand) || codeWord(row);
  }

  function locate(row: ListedRow, shelf: Shelf, name: string) {
    let category = categoryOf(row, shelf, name);
    let answer: Answer | undefined;
    if (!category) {
      const word = wordForCategory(row, shelf);
      answer = words.get(keyOfWord(word));
      if (answer && !answer.categoryCode)
        return new LeftOut(`${quote(word)} is not sold`);
      category = byCode.get(
        answer?.categoryCode ??
          (shelf.unsold ? '' : (fallback.categoryCode ?? ''))
      );
      if (!category)
        return new LeftOut(`${quote(word)} needs a category`, word);
    }
    let operator = answer?.operator ?? findOperator(category, shelf, name);
    if (operator === undefined) {
      const word = wordForOperator(row, shelf);
      answer = words.get(keyOfWord(word));
      if (answer && !answer.categoryCode)
        return new LeftOut(`${quote(word)} is not sold`);
      operator = answer?.operator ?? fallback.operator ?? undefined;
      // A seller who prices a product may mean it for every operator.
      if (!operator && row.values.basePrice === undefined) {
        return new LeftOut(`${quote(word)} needs an operator`, word);
      }
      category = byCode.get(answer?.categoryCode ?? '') ?? category;
      const { operator: written } = shelf.labels;
      operator ??= written ? standardOperator(written) : null;
    }
    return { category, operator };
  }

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
