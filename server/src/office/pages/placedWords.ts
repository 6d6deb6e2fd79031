import { listSuppliers } from '../../catalogue/priceList/listSupplier';
import { forgetWord, placedWords } from '../../catalogue/priceList/listWords';
import { StaffProblem } from '../../util/errors';
import { parseSerial } from '../../util/identifiers';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { actionForm, tickBox, tickedIn } from '../view/forms';
import { hint, paged, table } from '../view/parts';
import { categoryChoices } from './products';

const FORGOTTEN = 'words forgotten';

function forget(visit: Visit) {
  const ticked = tickedIn(visit.form);
  if (ticked.length === 0) throw new StaffProblem('Tick at least one word.');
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
    const { items, pager } = await paged(visit, placedWords(visit.db));
    const suppliers = await listSuppliers(visit.db);
    const categories = await categoryChoices(visit);
    const list = table(
      items,
      'No word has been placed. A list’s preview asks about those it does not know.',
      [
        ['Tick', (row) => tickBox(visit, `${row.supplierId} ${row.word}`)],
        [
          'Supplier',
          (row) => suppliers.find(({ id }) => id === row.supplierId)?.name,
        ],
        ['Word', (row) => row.word],
        [
          'Category',
          (row) =>
            row.categoryCode ? categories[row.categoryCode] : 'Not for sale',
        ],
        ['Operator', (row) => row.operator],
      ]
    );
    const form = actionForm(visit, {
      action: FORGOTTEN,
      button: 'Forget the ticked words',
      above: [
        list,
        pager,
        hint('Products that a word has placed stay where they are.'),
      ],
    });
    return { title: 'Placed words', body: items.length > 0 ? form : list };
  },
  actions: { [FORGOTTEN]: forget },
};
