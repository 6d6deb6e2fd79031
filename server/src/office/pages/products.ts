import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import { loadCategories } from '../../catalogue/priceList/storedCatalogue';
import { matchingProducts, setStock } from '../../catalogue/products';
import { StaffProblem } from '../../util/errors';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readChoice } from '../readForm';
import { rupiah } from '../view/format';
import { actionForm, filterForm, tickBox, tickedIn } from '../view/forms';
import { badge, link, paged, table } from '../view/parts';

const STOCK_CHANGED = 'stock changed';

export async function categoryChoices({ db }: Visit) {
  const categories = await loadCategories(db);
  return Object.fromEntries(categories.map(({ code, name }) => [code, name]));
}

function saleBadge({
  active,
  inStock,
  cost,
  basePrice,
}: {
  active: boolean;
  inStock: unknown;
  cost: number | null;
  basePrice: number;
}) {
  if (!active) return badge('Hidden', 'bad');
  if (cost === null) return badge('No offer', 'bad');
  if (inStock && cost > basePrice) return badge('Costs too much', 'bad');
  return inStock ? badge('In stock', 'good') : badge('Out of stock', 'waiting');
}

function changeStock(visit: Visit) {
  const { form } = visit;
  const codes = tickedIn(form);
  if (codes.length === 0) throw new StaffProblem('Tick at least one product.');
  const inStock = readChoice(form.stock, ['in', 'out'], 'a state') === 'in';
  return perform(visit, async (trx) => {
    await setStock(trx, codes, inStock);
    return { subject: codes.join(' '), detail: { inStock } };
  });
}

export const productsPage: Page = {
  path: '/products',
  async render(visit) {
    const categories = await categoryChoices(visit);
    const { q = '', category } = visit.query;
    const products = matchingProducts(visit.db, tidyLine(q), category);
    const { items, pager } = await paged(visit, products);
    const list = table(items, 'No product matches. Load a price list.', [
      ['Tick', (row) => tickBox(visit, row.code)],
      ['Code', (row) => link(`/products/${row.code}`, row.code)],
      ['Name', (row) => row.name],
      ['Category', (row) => categories[row.categoryCode]],
      ['Operator', (row) => row.operator],
      [
        'Cost',
        (row) => (row.cost === null ? null : rupiah(row.cost)),
        'figure',
      ],
      ['Price', (row) => rupiah(row.basePrice), 'figure'],
      ['Sale', saleBadge],
    ]);
    const stockForm = actionForm(visit, {
      action: STOCK_CHANGED,
      button: 'Change stock',
      above: [list, pager],
      inputs: [
        {
          name: 'stock',
          label: 'Mark the ticked products',
          choices: { out: 'Out of stock', in: 'In stock' },
        },
      ],
    });
    return {
      title: 'Products',
      body: html`${filterForm(visit, 'Find', [
          { name: 'q', label: 'Code, name or operator', type: 'search' },
          {
            name: 'category',
            label: 'Category',
            choices: { '': 'All', ...categories },
          },
        ])}
        <p>${link('/products/+', 'Add a product')}</p>
        ${items.length > 0 ? stockForm : list}`,
    };
  },
  actions: { [STOCK_CHANGED]: changeStock },
};
