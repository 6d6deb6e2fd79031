import { DESTINATION_KINDS } from '@topup/contract';
import { digitsText } from '../../catalogue/digitCounts';
import { applyPlan } from '../../catalogue/priceList/applyPlan';
import { describeChange } from '../../catalogue/priceList/describePlan';
import { FIELDS, fieldText, toFields } from '../../catalogue/priceList/fields';
import type { Entry, Field, Fields } from '../../catalogue/priceList/fields';
import { planChanges } from '../../catalogue/priceList/planChanges';
import { rowReader } from '../../catalogue/priceList/readRow';
import { lockCatalogue } from '../../catalogue/priceList/storedCatalogue';
import { findProduct } from '../../catalogue/products';
import { StaffProblem } from '../../util/errors';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { actionForm, choicesOf, YES_OR_NO } from '../view/forms';
import type { Input } from '../view/forms';
import { LENGTH_HELP } from './categoryForm';
import { categoryChoices } from './products';

const ADDED = 'product added';
const SAVED = 'product saved';

const optional = (label: string, help?: string) => ({
  label,
  help,
  isOptional: true,
});

const INPUTS: Record<Field, Omit<Input, 'name'>> = {
  code: { label: 'Code', help: 'Usually the supplier’s code for it.' },
  categoryCode: { label: 'Category' },
  operator: optional('Operator', 'Or the wallet, card, game or kind of bill.'),
  group: optional('Group', 'A heading within the operator’s list.'),
  name: { label: 'Name' },
  description: optional('Description'),
  cost: optional('Cost', 'At the first supplier. A commission is negative.'),
  basePrice: optional('Price', 'For a biller or an open amount, your fee.'),
  inStock: { label: 'In stock', choices: YES_OR_NO },
  active: { label: 'Shown in the app', choices: YES_OR_NO },
  destinationKind: {
    ...optional('Destination kind'),
    choices: { '': 'As its category', ...choicesOf(DESTINATION_KINDS) },
  },
  destinationPattern: optional('Destination length', LENGTH_HELP),
  zonePattern: optional(
    'Zone length',
    'Only if it needs a zone ID: 4 to 5 digits.'
  ),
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
  minAmount: optional('Least amount', 'Only if the buyer chooses the amount.'),
  maxAmount: optional('Greatest amount'),
  amountStep: optional('Amounts are multiples of'),
  supplierCode: optional(
    'First supplier’s code',
    'If it is not the product’s.'
  ),
  followsMarkup: {
    label: 'The price follows the mark-up',
    help: 'Changing the price turns this off.',
    choices: { no: 'No', yes: 'Yes' },
  },
};

function shown(fields: Fields, name: Field): string {
  const text = fieldText(fields[name]);
  return (name.endsWith('Pattern') && digitsText(text)) || text;
}

async function productForm(visit: Visit, entry?: Entry) {
  const fields = entry && toFields(entry);
  const categories = await categoryChoices(visit);
  return actionForm(visit, {
    action: fields ? SAVED : ADDED,
    button: fields ? 'Save the product' : 'Add the product',
    hidden: { seen: visit.form.seen ?? (fields && fingerprint(fields)) },
    inputs: FIELDS.filter((name) => !fields || name !== 'code').map((name) => ({
      ...INPUTS[name],
      ...(name === 'categoryCode' && { choices: categories }),
      name,
      value: fields && shown(fields, name),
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
  if (isNew && row.values.cost === null) throw new StaffProblem('Give a cost.');
  await perform(visit, async (trx) => {
    const list = { rows: [row], notes: [], isPublished: false };
    const plan = await planChanges(list, await lockCatalogue(trx));
    const [change] = plan.listed;
    if (!change)
      throw new StaffProblem(`Nothing was saved: ${plan.leftOut[0]?.reason}.`);
    const { code } = change.entry.product;
    if (isNew && change.before) {
      throw new StaffProblem(`There is already a product ${code}.`);
    }
    if (!isNew)
      requireUnchanged(
        visit,
        change.before && toFields(change.before),
        'product'
      );
    await applyPlan(trx, plan);
    return { subject: code, detail: { change: describeChange(change) } };
  });
  return `/products/${row.values.code}`;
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
    const entry = await findProduct(visit.db, visit.id);
    const body = await productForm(visit, entry);
    return { title: `Product ${entry.product.code}`, body };
  },
  actions: { [SAVED]: saveProduct },
};
