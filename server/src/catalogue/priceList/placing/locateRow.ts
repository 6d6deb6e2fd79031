import type { Row } from '../../../db/tables';
import { LeftOut, quote } from '../problems';
import type { ListedRow } from '../readRow';
import { categoryFinder, standardOperator, wordKey } from '../vocabulary';
import { findKind } from './findKind';
import { findOperator, isMobile, walletOf } from './findOperator';
import { withoutOperators } from './mobileOperators';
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

const CODES_MARK = '*';

export function keyOfWord(word: string): string {
  return wordKey(word) + (word.endsWith(CODES_MARK) ? CODES_MARK : '');
}

/** A row with no label still shares the start of its code with its like, such as SA* for SA10. */
function codeWord({ values: { code } }: ListedRow): string {
  return `${/^\d*\D+/.exec(code)?.[0] ?? code}${CODES_MARK}`.toUpperCase();
}

const LOOSELY_HOLDS: Partial<Record<string, string>> = {
  credit: 'credit_transfer',
  e_money: 'e_wallet',
  e_wallet: 'e_money',
};
const STANDARD_KINDS =
  /^(?:data|credit(?:_transfer)?|internet_voucher|voucher_activation|call_sms|e_wallet|e_money|game_voucher)$/;

/** Finds a row's category and operator, or the word that staff must place first. */
export function rowLocator({ categories, words, fallback }: Knowledge) {
  const findCategory = categoryFinder(categories);
  const byCode = new Map(categories.map((it) => [it.code, it]));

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
    // Whoever priced the row chose its category, though perhaps by a supplier's looser name.
    if (isPriced && named && LOOSELY_HOLDS[named.code] !== kind?.code)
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
    return brand && (shelf.operators.length === 0 || withoutOperators(brand))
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
      const isUnfiled = !shelf.labels.category && !shelf.unsold;
      const code =
        answer?.categoryCode ?? (isUnfiled ? fallback.categoryCode : null);
      category = byCode.get(code ?? '');
      if (!category)
        return new LeftOut(`${quote(word)} needs a category`, word);
    }
    let operator = answer?.operator ?? findOperator(category, shelf, name);
    if (operator === undefined) {
      const word = wordForOperator(row, shelf);
      answer = words.get(keyOfWord(word));
      if (answer && !answer.categoryCode)
        return new LeftOut(`${quote(word)} is not sold`);
      const isUnbranded = shelf.operators.length === 0 && !shelf.wallet;
      operator = answer?.operator ?? (isUnbranded ? fallback.operator : null);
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

  return locate;
}
