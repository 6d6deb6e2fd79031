import { listSuppliers } from '../../catalogue/priceList/listSupplier';
import { forgetWord, placedWords } from '../../catalogue/priceList/listWords';
import { StaffProblem } from '../../util/errors';
import { parseSerial } from '../../util/identifiers';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { PRICE_LIST_STRINGS } from '../strings/priceList';
import { actionForm, tickBox, tickedIn } from '../view/forms';
import { hint, paged, table } from '../view/parts';
import { categoryChoices } from './products';

const FORGOTTEN = 'words forgotten';

function forget(visit: Visit) {
  const ticked = tickedIn(visit.form);
  if (ticked.length === 0)
    throw new StaffProblem({
      en: 'Tick at least one word.',
      id: 'Centang paling sedikit satu kata.',
    });
  return perform(visit, async (trx) => {
    const effects = [];
    for (const key of ticked) {
      const [supplierId, ...rest] = key.split(' ');
      const word = rest.join(' ');
      await forgetWord(trx, parseSerial(supplierId) ?? 0, word);
      effects.push({ subject: word });
    }
    return effects;
  });
}

export const placedWordsPage: Page = {
  path: '/price-list/words',
  async render(visit) {
    const words = PRICE_LIST_STRINGS[visit.language];
    const { items, pager } = await paged(visit, placedWords(visit.db));
    const suppliers = await listSuppliers(visit.db);
    const categories = await categoryChoices(visit);
    const list = table(items, words.placed.none, [
      [words.tick, (row) => tickBox(visit, `${row.supplierId} ${row.word}`)],
      [
        words.supplier,
        (row) => suppliers.find(({ id }) => id === row.supplierId)?.name,
      ],
      [words.placed.word, (row) => row.word],
      [
        words.category,
        (row) =>
          row.categoryCode ? categories[row.categoryCode] : words.notForSale,
      ],
      [words.operator, (row) => row.operator],
    ]);
    const form = actionForm(visit, {
      action: FORGOTTEN,
      button: words.placed.forget,
      above: [list, pager, hint(words.placed.hint)],
    });
    return { title: words.placed.title, body: items.length > 0 ? form : list };
  },
  actions: { [FORGOTTEN]: forget },
};
