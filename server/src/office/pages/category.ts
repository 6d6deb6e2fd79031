import { lockCatalogue } from '../../catalogue/priceList/storedCatalogue';
import { wordKey } from '../../catalogue/priceList/vocabulary';
import { notFound } from '../../util/errors';
import { FormProblem } from '../page';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { actionForm } from '../view/forms';
import { categoryInputs, readCategory } from './categoryForm';

const ADDED = 'category added';
const SAVED = 'category saved';

async function addCategory(visit: Visit) {
  const code = (visit.form.code ?? '').trim().toLowerCase();
  if (!/^[a-z][a-z0-9_]{1,39}$/.test(code)) {
    throw new FormProblem('A code is 2 to 40 letters, digits or underscores.');
  }
  const category = { ...readCategory(visit.form), code };
  await perform(visit, async (trx) => {
    const { categories } = await lockCatalogue(trx);
    // A price list could not tell e_money from emoney.
    const twin = categories.find((it) => wordKey(it.code) === wordKey(code));
    if (twin)
      throw new FormProblem(`There is already a category ${twin.code}.`);
    await trx.insertInto('categories').values(category).execute();
    return { subject: code };
  });
  return `/categories/${code}`;
}

function saveCategory(visit: Visit) {
  const code = visit.id;
  const changes = readCategory(visit.form);
  return perform(visit, async (trx) => {
    const { categories, products } = await lockCatalogue(trx);
    const stored = categories.find((category) => category.code === code);
    if (!stored) throw notFound();
    requireUnchanged(visit, stored, 'category');
    const hasProducts = products.some((it) => it.categoryCode === code);
    if (hasProducts && stored.needsInquiry !== changes.needsInquiry) {
      throw new FormProblem(
        'A biller’s price is only a fee, so a category that has products cannot change to or from billers.'
      );
    }
    await trx
      .updateTable('categories')
      .set(changes)
      .where('code', '=', code)
      .execute();
    return { subject: code };
  });
}

export const newCategoryPage: Page = {
  path: '/categories/+',
  render: async (visit) => ({
    title: 'New category',
    body: actionForm(visit, {
      action: ADDED,
      button: 'Add the category',
      inputs: [
        { name: 'code', label: 'Code', help: 'Such as tv_voucher' },
        ...categoryInputs(),
      ],
    }),
  }),
  actions: { [ADDED]: addCategory },
};

export const categoryPage: Page = {
  path: '/categories/:id',
  async render(visit) {
    const category = await visit.db
      .selectFrom('categories')
      .selectAll()
      .where('code', '=', visit.id)
      .executeTakeFirstOrThrow(notFound);
    return {
      title: `Category ${category.code}`,
      body: actionForm(visit, {
        action: SAVED,
        button: 'Save the category',
        hidden: { seen: visit.form.seen ?? fingerprint(category) },
        inputs: categoryInputs(category),
      }),
    };
  },
  actions: { [SAVED]: saveCategory },
};
