import { MOBILE_OPERATORS, tidyLine } from '@topup/contract';
import type { Database, Trx } from '../../db/database';
import type { ListChoices, Row } from '../../db/tables';
import { idOfSupplier } from './listSupplier';
import type { ListSupplier } from './currentCatalogue';
import { plainWords } from './placing/brands';
import { isMobile } from './placing/findOperator';
import { mobileOperator, operatorsIn } from './placing/mobileOperators';
import { keyOfWord } from './placing/locateRow';
import type { Answer } from './placing/locateRow';
import { PriceListError, quote } from './problems';
import { categoryFinder, standardOperator } from './vocabulary';

type Categories = readonly Row<'categories'>[];

export function requireCategory(categories: Categories, typed: string) {
  const category = categoryFinder(categories)(typed);
  if (category) return category;
  const codes = categories.map(({ code }) => code).join(', ');
  throw new PriceListError({
    en: `The category ${quote(typed)} is not one of ${codes}.`,
    id: `Kategori ${quote(typed)} bukan salah satu dari ${codes}.`,
  });
}

/** The category and operator that staff typed. */
export function readAnswer(
  categories: Categories,
  typed: Pick<ListChoices, 'category' | 'operator'>
): Answer {
  const category = typed.category?.trim()
    ? requireCategory(categories, typed.category)
    : null;
  const written = tidyLine(typed.operator ?? '').slice(0, 60);
  const mobile = mobileOperator(operatorsIn(plainWords(written)), '', '');
  if (written && !mobile && category && isMobile(category)) {
    throw new PriceListError({
      en: `The operator ${quote(written)} is not one of ${MOBILE_OPERATORS.join(', ')}.`,
      id: `Operator ${quote(written)} bukan salah satu dari ${MOBILE_OPERATORS.join(', ')}.`,
    });
  }
  return {
    categoryCode: category?.code ?? null,
    operator: mobile ?? (standardOperator(written) || null),
  };
}

/** Remembers where the supplier's rows with this word belong. With no category, they are not sold. */
export async function placeWord(
  trx: Trx,
  supplier: ListSupplier,
  typed: string,
  answer: Answer
): Promise<void> {
  const word = tidyLine(typed);
  if (!word || word.length > 120)
    throw new PriceListError({
      en: 'Give a word of at most 120 characters.',
      id: 'Isi kata dengan paling banyak 120 karakter.',
    });
  await trx
    .insertInto('listWords')
    .values({
      supplierId: await idOfSupplier(trx, supplier),
      key: keyOfWord(word),
      word,
      ...answer,
    })
    .onConflict((conflict) =>
      conflict.columns(['supplierId', 'key']).doUpdateSet(answer)
    )
    .execute();
}

export async function forgetWord(
  trx: Trx,
  supplierId: number,
  word: string
): Promise<void> {
  await trx
    .deleteFrom('listWords')
    .where('supplierId', '=', supplierId)
    .where('key', '=', keyOfWord(word))
    .execute();
}

export function placedWords(db: Database) {
  return db
    .selectFrom('listWords')
    .selectAll()
    .orderBy('supplierId')
    .orderBy('key');
}
