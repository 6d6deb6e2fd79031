import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import { loadCategories } from '../../catalogue/priceList/storedCatalogue';
import { matchingProducts, setStock } from '../../catalogue/products';
import { StaffProblem } from '../../util/errors';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readChoice } from '../readForm';
import { PRODUCT_STRINGS } from '../strings/products';
import { actionForm, filterForm, tickBox, tickedIn } from '../view/forms';
import { badge, link, paged, table } from '../view/parts';

const STOCK_CHANGED = 'stock changed';

export async function categoryChoices({ db, language }: Visit) {
  const categories = await loadCategories(db);
  return Object.fromEntries(
    categories.map((it) => [it.code, (it.translations[language] ?? it).name])
  );
}

function saleBadge(
  visit: Visit,
  {
    active,
    inStock,
    cost,
    basePrice,
  }: {
    active: boolean;
    inStock: unknown;
    cost: number | null;
    basePrice: number;
  }
) {
  const words = PRODUCT_STRINGS[visit.language];
  if (!active) return badge(words.hidden, 'bad');
  if (cost === null) return badge(words.noOffer, 'bad');
  if (inStock && cost > basePrice) return badge(words.costsTooMuch, 'bad');
  return inStock
    ? badge(words.inStock, 'good')
    : badge(words.outOfStock, 'waiting');
}

function changeStock(visit: Visit) {
  const { form } = visit;
  const codes = tickedIn(form);
  if (codes.length === 0)
    throw new StaffProblem({
      en: 'Tick at least one product.',
      id: 'Centang paling sedikit satu produk.',
    });
  const inStock =
    readChoice(form.stock, ['in', 'out'], {
      en: 'a state',
      id: 'keadaan stok',
    }) === 'in';
  return perform(visit, async (trx) => {
    await setStock(trx, codes, inStock);
    return { subject: codes.join(' '), detail: { inStock } };
  });
}

export const productsPage: Page = {
  path: '/products',
  async render(visit) {
    const words = PRODUCT_STRINGS[visit.language];
    const categories = await categoryChoices(visit);
    const { q = '', category } = visit.query;
    const products = matchingProducts(visit.db, tidyLine(q), category);
    const { items, pager } = await paged(visit, products);
    const list = table(items, words.noMatch, [
      [words.tick, (row) => tickBox(visit, row.code)],
      [words.code, (row) => link(`/products/${row.code}`, row.code)],
      [words.name, (row) => row.name],
      [words.category, (row) => categories[row.categoryCode]],
      [words.operator, (row) => row.operator],
      [
        words.cost,
        (row) => (row.cost === null ? null : visit.rupiah(row.cost)),
        'figure',
      ],
      [words.price, (row) => visit.rupiah(row.basePrice), 'figure'],
      [words.sale, (row) => saleBadge(visit, row)],
    ]);
    const stockForm = actionForm(visit, {
      action: STOCK_CHANGED,
      button: words.changeStock,
      above: [list, pager],
      inputs: [
        {
          name: 'stock',
          label: words.markTicked,
          choices: { out: words.outOfStock, in: words.inStock },
        },
      ],
    });
    return {
      title: words.title,
      body: html`${filterForm(visit, words.find, [
          { name: 'q', label: words.search, type: 'search' },
          {
            name: 'category',
            label: words.category,
            choices: { '': words.all, ...categories },
          },
        ])}
        <p>${link('/products/+', words.addOne)}</p>
        ${items.length > 0 ? stockForm : list}`,
    };
  },
  actions: { [STOCK_CHANGED]: changeStock },
};
