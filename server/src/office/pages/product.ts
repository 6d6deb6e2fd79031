import { DESTINATION_KINDS } from '@topup/contract';
import { describeChange } from '../../catalogue/priceList/describePlan';
import { FIELDS, fieldText, toFields } from '../../catalogue/priceList/fields';
import type { Field, ListedProduct } from '../../catalogue/priceList/fields';
import { planChanges } from '../../catalogue/priceList/planChanges';
import { readRow } from '../../catalogue/priceList/readRow';
import {
  applyPlan,
  lockCatalogue,
} from '../../catalogue/priceList/storedCatalogue';
import { findProduct } from '../../catalogue/products';
import { notFound, StaffProblem } from '../../util/errors';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { actionForm, choicesOf, YES_OR_NO } from '../view/forms';
import type { Input } from '../view/forms';
import { categoryChoices } from './products';

const ADDED = 'product added';
const SAVED = 'product saved';

const optional = (label: string, help?: string) => ({
  label,
  help,
  isOptional: true,
});

const INPUTS: Record<Field, Omit<Input, 'name'>> = {
  code: { label: 'Code', help: 'The supplier’s code for it.' },
  categoryCode: { label: 'Category' },
  operator: optional('Operator', 'Or the wallet, card, game or kind of bill.'),
  group: optional('Group', 'A heading within the operator’s list.'),
  name: { label: 'Name' },
  description: optional('Description'),
  cost: { label: 'Cost' },
  basePrice: { label: 'Price', help: 'For a biller, your fee on each bill.' },
  inStock: { label: 'In stock', choices: YES_OR_NO },
  active: { label: 'Shown in the app', choices: YES_OR_NO },
  destinationKind: {
    ...optional('Destination kind'),
    choices: { '': 'As its category', ...choicesOf(DESTINATION_KINDS) },
  },
  destinationPattern: optional('Destination pattern', 'Such as \\d{12}'),
  zonePattern: optional('Zone pattern', 'Only if it needs a zone ID.'),
  closedHours: optional('Closed hours', 'In WIB, such as 23:30-00:30'),
  sameNetworkMinutes: optional('Minutes, same network'),
  allNetworkMinutes: optional('Minutes, all networks'),
  smsCount: optional('SMS'),
  validityDays: optional('Days of validity', 'For a call or SMS package.'),
  inquiryCode: optional('Inquiry code', 'A biller’s code for inquiries.'),
  rpIncludesFee: {
    ...optional(
      'RP includes the fee',
      'For a biller whose bills give only RP. Ask the supplier.'
    ),
    choices: { '': 'Not known', ...YES_OR_NO },
  },
};

async function productForm(visit: Visit, product?: ListedProduct) {
  const fields = product && toFields(product);
  const categories = await categoryChoices(visit);
  return actionForm(visit, {
    action: product ? SAVED : ADDED,
    button: product ? 'Save the product' : 'Add the product',
    hidden: { seen: visit.form.seen ?? (product && fingerprint(product)) },
    inputs: FIELDS.filter((name) => !product || name !== 'code').map(
      (name) => ({
        ...INPUTS[name],
        ...(name === 'categoryCode' && { choices: categories }),
        name,
        value: fields && fieldText(fields[name]),
      })
    ),
  });
}

/** The form is read as a price list of one row, so both obey the same rules. */
async function saveProduct(visit: Visit) {
  const isNew = visit.form.action === ADDED;
  const typed = isNew ? visit.form : { ...visit.form, code: visit.id };
  const problems: string[] = [];
  const cells = FIELDS.map((name): [Field, string] => [
    name,
    typed[name] ?? '',
  ]);
  const row = readRow('The product', cells, null, problems);
  await perform(visit, async (trx) => {
    const current = await lockCatalogue(trx);
    const rows = row ? [row] : [];
    const plan = planChanges({ rows, problems, notes: [] }, current);
    const [change] = plan.listed;
    if (!change) throw notFound();
    const { code } = change.product;
    if (isNew && change.outcome !== 'added') {
      throw new StaffProblem(`There is already a product ${code}.`);
    }
    if (!isNew) {
      const stored = current.products.find((each) => each.code === code);
      requireUnchanged(visit, stored, 'product');
    }
    await applyPlan(trx, plan);
    return { subject: code, detail: { change: describeChange(change) } };
  });
  return `/products/${row?.values.code}`;
}

export const newProductPage: Page = {
  // No code holds a plus sign.
  path: '/products/+',
  render: async (visit) => ({
    title: 'New product',
    body: await productForm(visit),
  }),
  actions: { [ADDED]: saveProduct },
};

export const productPage: Page = {
  path: '/products/:id',
  async render(visit) {
    const product = await findProduct(visit.db, visit.id);
    const body = await productForm(visit, product);
    return { title: `Product ${product.code}`, body };
  },
  actions: { [SAVED]: saveProduct },
};
