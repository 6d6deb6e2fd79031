import {
  addCategory,
  changeCategory,
  findCategory,
} from '../../catalogue/categories';
import { StaffProblem } from '../../util/errors';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { CATEGORY_STRINGS } from '../strings/categories';
import { actionForm } from '../view/forms';
import { categoryInputs, readCategory } from './categoryForm';

const ADDED = 'category added';
const SAVED = 'category saved';

async function add(visit: Visit) {
  const code = (visit.form.code ?? '').trim().toLowerCase();
  if (!/^[a-z][a-z0-9_]{1,39}$/.test(code)) {
    throw new StaffProblem({
      en: 'A code is 2 to 40 letters, digits or underscores.',
      id: 'Kode terdiri dari 2 sampai 40 huruf, angka atau garis bawah.',
    });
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
      requireUnchanged(visit, stored, { en: 'category', id: 'kategori' })
    );
    return { subject: code };
  });
}

export const newCategoryPage: Page = {
  path: '/categories/+',
  render: async (visit) => {
    const words = CATEGORY_STRINGS[visit.language];
    return {
      title: words.newTitle,
      body: actionForm(visit, {
        action: ADDED,
        button: words.add,
        inputs: [
          { name: 'code', label: words.code, help: words.codeHelp },
          ...categoryInputs(visit),
        ],
      }),
    };
  },
  actions: { [ADDED]: add },
};

export const categoryPage: Page = {
  path: '/categories/:id',
  async render(visit) {
    const words = CATEGORY_STRINGS[visit.language];
    const category = await findCategory(visit.db, visit.id);
    return {
      title: words.titleOf(category.code),
      body: actionForm(visit, {
        action: SAVED,
        button: words.save,
        hidden: { seen: visit.form.seen ?? fingerprint(category) },
        inputs: categoryInputs(visit, category),
      }),
    };
  },
  actions: { [SAVED]: save },
};
