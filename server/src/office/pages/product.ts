import { digitsText } from '../../catalogue/digitCounts';
import { applyPlan } from '../../catalogue/priceList/applyPlan';
import { describeChange } from '../../catalogue/priceList/describePlan';
import { FIELDS, fieldText, toFields } from '../../catalogue/priceList/fields';
import type { Entry, Field, Fields } from '../../catalogue/priceList/fields';
import { planChanges } from '../../catalogue/priceList/planChanges';
import { rowReader } from '../../catalogue/priceList/readRow';
import { lockCatalogue } from '../../catalogue/priceList/storedCatalogue';
import { findProduct, setStock } from '../../catalogue/products';
import { StaffProblem } from '../../util/errors';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { CATEGORY_STRINGS } from '../strings/categories';
import { PRODUCT_STRINGS } from '../strings/products';
import { STATUS_STRINGS } from '../strings/statuses';
import { actionForm, yesOrNo } from '../view/forms';
import type { Input } from '../view/forms';
import { categoryChoices } from './products';

const ADDED = 'product added';
const SAVED = 'product saved';

const REQUIRED: Field[] = [
  'code',
  'categoryCode',
  'name',
  'inStock',
  'active',
  'followsMarkup',
];

function shown({ language }: Visit, fields: Fields, name: Field): string {
  const text = fieldText(fields[name]);
  return (name.endsWith('Pattern') && digitsText(text, language)) || text;
}

async function productForm(visit: Visit, entry?: Entry) {
  const words = PRODUCT_STRINGS[visit.language];
  const { language } = visit;
  const fields = entry && toFields(entry);
  const helps: Partial<Record<Field, string>> = {
    ...words.helps,
    destinationPattern: CATEGORY_STRINGS[language].lengthHelp,
  };
  const choices: Partial<Record<Field, Input['choices']>> = {
    categoryCode: await categoryChoices(visit),
    inStock: yesOrNo(visit),
    active: yesOrNo(visit),
    destinationKind: {
      '': words.asCategory,
      ...STATUS_STRINGS[language].destinationKind,
    },
    rpIncludesFee: { '': words.notKnown, ...yesOrNo(visit) },
    followsMarkup: { no: words.no, yes: words.yes },
  };
  return actionForm(visit, {
    action: fields ? SAVED : ADDED,
    button: fields ? words.save : words.add,
    hidden: { seen: visit.form.seen ?? (fields && fingerprint(fields)) },
    inputs: FIELDS.filter((name) => !fields || name !== 'code').map((name) => ({
      name,
      label: words.labels[name],
      help: helps[name],
      choices: choices[name],
      isOptional: !REQUIRED.includes(name),
      value: fields && shown(visit, fields, name),
    })),
  });
}

/** The form is read as a price list of one row, so both obey the same rules. */
async function saveProduct(visit: Visit) {
  const isNew = visit.form.action === ADDED;
  const typed = isNew ? visit.form : { ...visit.form, code: visit.id };
  const read = rowReader(
    FIELDS.map((name, at) => [name, at]),
    { hasMarkup: false, isPublished: false }
  );
  const row = read(
    'The product',
    FIELDS.map((name) => typed[name] ?? '')
  );
  if (isNew && row.values.cost === null)
    throw new StaffProblem({ en: 'Give a cost.', id: 'Isi modalnya.' });
  await perform(visit, async (trx) => {
    const list = { rows: [row], notes: [], isPublished: false };
    const current = await lockCatalogue(trx);
    const plan = await planChanges(list, current);
    const [change] = plan.listed;
    if (!change)
      throw new StaffProblem({
        en: `Nothing was saved: ${plan.leftOut[0]?.reason}.`,
        id: `Tidak ada yang disimpan: ${plan.leftOut[0]?.reason}.`,
      });
    const { code } = change.entry.product;
    if (isNew && change.before) {
      throw new StaffProblem({
        en: `There is already a product ${code}.`,
        id: `Produk ${code} sudah ada.`,
      });
    }
    if (!isNew)
      requireUnchanged(visit, change.before && toFields(change.before), {
        en: 'product',
        id: 'produk',
      });
    await applyPlan(trx, plan);
    if (change.before?.offer?.inStock && !change.entry.offer?.inStock) {
      await setStock(trx, [code], false, current.supplier.id);
    }
    return { subject: code, detail: { change: describeChange(change) } };
  });
  return `/products/${row.values.code}`;
}

export const newProductPage: Page = {
  // No code holds a plus sign.
  path: '/products/+',
  render: async (visit) => {
    const words = PRODUCT_STRINGS[visit.language];
    return {
      title: words.newTitle,
      body: await productForm(visit),
    };
  },
  actions: { [ADDED]: saveProduct },
};

export const productPage: Page = {
  path: '/products/:id',
  async render(visit) {
    const words = PRODUCT_STRINGS[visit.language];
    const entry = await findProduct(visit.db, visit.id);
    const body = await productForm(visit, entry);
    return { title: words.titleOf(entry.product.code), body };
  },
  actions: { [SAVED]: saveProduct },
};
