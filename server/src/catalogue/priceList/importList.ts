import type { ListChoices } from '../../db/tables';
import type { CurrentCatalogue } from './currentCatalogue';
import { parseMarkup } from './markup';
import { planChanges } from './planChanges';
import type { Plan } from './planChanges';
import { readAnswer } from './listWords';
import { PriceListError } from './problems';
import { readPriceList } from './readPriceList';

export type Planner = (current: CurrentCatalogue) => Promise<Plan>;

/** Reads a file that staff brought. It is then planned against the catalogue as it stands, or under its lock. */
export async function readImport(
  file: Uint8Array,
  choices: ListChoices
): Promise<Planner> {
  const markup = parseMarkup(choices.markup, choices.round);
  const list = await readPriceList(file, { hasMarkup: markup !== null });
  if (list.rows.length === 0) {
    throw new PriceListError({
      en: 'The list is empty: it holds no products.',
      id: 'Daftar kosong: tidak berisi produk.',
    });
  }
  return (current) =>
    planChanges(list, current, {
      markup,
      fallback: readAnswer(current.categories, choices),
    });
}
