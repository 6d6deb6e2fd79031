import { html } from '@remix-run/html-template';
import { countProductsByCategory } from '../../catalogue/categories';
import type { Page } from '../page';
import { badge, link, table } from '../view/parts';

export const categoriesPage: Page = {
  path: '/categories',
  async render({ db }) {
    const categories = await countProductsByCategory(db);
    return {
      title: 'Categories',
      body: html`<p>${link('/categories/+', 'Add a category')}</p>
        ${table(categories, 'There are no categories.', [
          ['Code', (row) => link(`/categories/${row.code}`, row.code)],
          ['Name', (row) => row.name],
          ['In Indonesian', (row) => row.translations.id?.name],
          ['Destination', (row) => row.destinationLabel],
          [
            'In the app',
            (row) =>
              row.isHidden ? badge('Hidden', 'bad') : badge('Shown', 'good'),
          ],
          [
            'Products',
            (row) => link(`/products?category=${row.code}`, row.products),
            'figure',
          ],
        ])}`,
    };
  },
};
