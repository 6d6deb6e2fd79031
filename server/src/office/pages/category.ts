import {
  addCategory,
  changeCategory,
  findCategory,
} from '../../catalogue/categories';
import { StaffProblem } from '../../util/errors';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { actionForm } from '../view/forms';
import { categoryInputs, readCategory } from './categoryForm';

const ADDED = 'category added';
const SAVED = 'category saved';

async function add(visit: Visit) {
  const code = (visit.form.code ?? '').trim().toLowerCase();
  if (!/^[a-z][a-z0-9_]{1,39}$/.test(code)) {
    throw new StaffProblem('A code is 2 to 40 letters, digits or underscores.');
  }
  const category = { ...readCategory(visit.form), code };
  await perform(visit, async (trx) => {
    await addCategory(trx, category);
    return { subject: code };
  });
  return `/categories/${code}`;
}

function save(visit: Visit) {
  const code = visit.id;
  const changes = readCategory(visit.form);
  return perform(visit, async (trx) => {
    await changeCategory(trx, { ...changes, code }, (stored) =>
      requireUnchanged(visit, stored, 'category')
    );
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
  actions: { [ADDED]: add },
};

export const categoryPage: Page = {
  path: '/categories/:id',
  async render(visit) {
    const category = await findCategory(visit.db, visit.id);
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
  actions: { [SAVED]: save },
};
