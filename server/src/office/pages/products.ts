import { html } from '@remix-run/html-template';
import { tidyLine } from '@topup/contract';
import { loadCategories } from '../../catalogue/priceList/storedCatalogue';
import { lockName } from '../../db/lockName';
import type { Row } from '../../db/tables';
import { FormProblem } from '../page';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { containing, readChoice } from '../readForm';
import { rupiah } from '../view/format';
import { actionForm, filterForm } from '../view/forms';
import { badge, link, paged, table } from '../view/parts';

const STOCK_CHANGED = 'stock changed';
const TICKED = 'ticked:';

export async function categoryChoices({ db }: Visit) {
  const categories = await loadCategories(db);
  return Object.fromEntries(categories.map(({ code, name }) => [code, name]));
}

function matchingProducts({ db, query: { q, category } }: Visit) {
  const pattern = containing(tidyLine(q ?? ''));
  const products = db
    .selectFrom('products')
    .selectAll()
    .where((eb) =>
      eb.or(
        (['code', 'name', 'operator'] as const).map((column) =>
          eb(column, 'ilike', pattern)
        )
      )
    )
    .orderBy('categoryCode')
    .orderBy('operator')
    .orderBy('basePrice')
    .orderBy('code');
  return category ? products.where('categoryCode', '=', category) : products;
}

function saleBadge({ active, inStock }: Row<'products'>) {
  if (!active) return badge('Hidden', 'bad');
  return inStock ? badge('In stock', 'good') : badge('Out of stock', 'waiting');
}

function changeStock(visit: Visit) {
  const { form } = visit;
  const codes = Object.keys(form)
    .filter((name) => name.startsWith(TICKED))
    .map((name) => name.slice(TICKED.length));
  if (codes.length === 0) throw new FormProblem('Tick at least one product.');
  const inStock = readChoice(form.stock, ['in', 'out'], 'a state') === 'in';
  return perform(visit, async (trx) => {
    await lockName(trx, 'catalogue');
    await trx
      .updateTable('products')
      .set({ inStock })
      .where('code', 'in', codes)
      .execute();
    return { subject: codes.join(' '), detail: { inStock } };
  });
}

export const productsPage: Page = {
  path: '/products',
  async render(visit) {
    const categories = await categoryChoices(visit);
    const { items, pager } = await paged(visit, matchingProducts(visit));
    const tickBox = ({ code }: Row<'products'>) =>
      html`<input
        type="checkbox"
        name="${TICKED}${code}"
        aria-label="Tick ${code}"
        ${visit.form[TICKED + code] ? 'checked' : null}
      />`;
    const list = table(items, 'No product matches. Load a price list.', [
      ['Tick', tickBox],
      ['Code', (row) => link(`/products/${row.code}`, row.code)],
      ['Name', (row) => row.name],
      ['Category', (row) => categories[row.categoryCode]],
      ['Operator', (row) => row.operator],
      ['Cost', (row) => rupiah(row.cost), 'figure'],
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
