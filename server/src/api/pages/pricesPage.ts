import { html } from '@remix-run/html-template';
import type { SafeHtml } from '@remix-run/html-template';
import { categoryText, formatRupiah } from '@topup/contract';
import type { Catalogue, Category, Language, Product } from '@topup/contract';
import { readProducts } from '../../catalogue/readProducts';
import type { Database } from '../../db/database';
import { inSlices } from '../../sheets/inSlices';

const WORDS = {
  en: {
    bill: 'On top of the bill and the biller’s fee',
    amount: 'On top of the amount',
    outOfStock: 'Out of stock',
  },
  id: {
    bill: 'Di luar tagihan dan biaya admin',
    amount: 'Di luar nominal',
    outOfStock: 'Stok habis',
  },
};

function row(product: Product, category: Category, language: Language) {
  const words = WORDS[language];
  const figure = formatRupiah(product.basePrice, language);
  const onTopOf = category.needsInquiry
    ? words.bill
    : product.openAmount && words.amount;
  const notes = [product.description, onTopOf].filter(Boolean).join(' · ');
  const price = onTopOf ? `+${figure}` : figure;
  // Prettier would indent it, which adds a megabyte to a long list.
  // prettier-ignore
  return html`<tr><td>${product.name}<small>${notes}</small></td><td>${price}<small>${product.inStock ? null : words.outOfStock}</small></td></tr>`;
}

/** What the app lists, and never a supplier or the seller's cost. */
export async function pricesPage(
  db: Database,
  { categories }: Catalogue,
  language: Language
) {
  const filled = [];
  for (const category of categories) {
    const rows: SafeHtml[] = [];
    await inSlices(await readProducts(db, category.code), (product) =>
      rows.push(row(product, category, language))
    );
    const { name } = categoryText(category, language);
    if (rows.length > 0) filled.push({ category, name, rows });
  }
  return html`<nav>
      ${filled.map(({ category, name }) => html`<a href="#${category.code}">${name}</a>`)}
    </nav>
    ${filled.map(
      ({ category, name, rows }) =>
        html`<h2 id="${category.code}">${name}</h2>
          <table>
            ${rows}
          </table>`
    )}`;
}
