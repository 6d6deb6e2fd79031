import { html } from '@remix-run/html-template';
import { countProductsByCategory } from '../../catalogue/categories';
import type { Page } from '../page';
import { CATEGORY_STRINGS } from '../strings/categories';
import { badge, link, table } from '../view/parts';

export const categoriesPage: Page = {
  path: '/categories',
  async render(visit) {
    const words = CATEGORY_STRINGS[visit.language];
    const categories = await countProductsByCategory(visit.db);
    return {
      title: words.title,
      body: html`<p>${link('/categories/+', words.addOne)}</p>
        ${table(categories, words.none, [
          [words.code, (row) => link(`/categories/${row.code}`, row.code)],
          [words.inEnglish, (row) => row.name],
          [words.inIndonesian, (row) => row.translations.id?.name],
          [
            words.destination,
            (row) => (row.translations[visit.language] ?? row).destinationLabel,
          ],
          [
            words.inApp,
            (row) =>
              row.isHidden
                ? badge(words.hidden, 'bad')
                : badge(words.shown, 'good'),
          ],
          [
            words.products,
            (row) => link(`/products?category=${row.code}`, row.products),
            'figure',
          ],
        ])}`,
    };
  },
};
