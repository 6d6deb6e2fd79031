import { html } from '@remix-run/html-template';
import { readSupplierStates } from '../../books/supplierState';
import { findCategory } from '../../catalogue/categories';
import { feedPartsOf } from '../../catalogue/feedParts';
import { lookupsOf, operatorsIn, setLookup } from '../../catalogue/lookups';
import { pauseSupplier } from '../../catalogue/manageOffers';
import { reprice } from '../../catalogue/priceList/markupRules';
import { notFound, StaffProblem } from '../../util/errors';
import { parseSerial } from '../../util/identifiers';
import { jakartaTime } from '../../util/time';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readOptionalText } from '../readForm';
import { actionForm } from '../view/forms';
import { facts, hint, identifier, link, section, table } from '../view/parts';
import { categoryChoices } from './products';
import { balanceText, supplierBadge } from './suppliers';

const PAUSED = 'supplier paused';
const RESUMED = 'supplier resumed';
const LOOKUP_SAVED = 'look-up saved';

async function findState({ db, id }: Visit) {
  const state = (await readSupplierStates(db)).find(
    (it) => it.id === parseSerial(id)
  );
  if (!state) throw notFound();
  return state;
}

function setPaused(isPaused: boolean) {
  return (visit: Visit) =>
    perform(visit, async (trx) => {
      const { name } = await pauseSupplier(
        trx,
        parseSerial(visit.id) ?? 0,
        isPaused
      );
      await reprice(trx);
      return { subject: name ?? '' };
    });
}

async function readOperator({ db, form }: Visit, categoryCode: string) {
  const typed = readOptionalText(
    form.operator,
    'an operator',
    100
  ).toLowerCase();
  if (!typed) return null;
  const operators = await operatorsIn(db, categoryCode);
  const operator = operators.find((it) => it.toLowerCase() === typed);
  if (operator) return operator;
  throw new StaffProblem(
    `No product in that category has this operator. It has: ${operators.join(', ') || 'none'}.`
  );
}

async function saveLookup(visit: Visit) {
  const { id: supplierId, name } = await findState(visit);
  const { code: categoryCode } = await findCategory(
    visit.db,
    visit.form.category ?? ''
  );
  const operator = await readOperator(visit, categoryCode);
  const code = readOptionalText(visit.form.code, 'a code', 40) || null;
  await perform(visit, async (trx) => {
    await setLookup(trx, { supplierId, categoryCode, operator }, code);
    return { subject: name ?? '', detail: { categoryCode, operator, code } };
  });
}

async function feedSection({ db }: Visit, supplierId: number) {
  return section(
    'Price feed',
    table(await feedPartsOf(db, supplierId), 'No feed has been read.', [
      ['Part', (row) => row.part],
      ['Last read', (row) => (row.readAt ? jakartaTime(row.readAt) : 'Never')],
      ['Last tried', (row) => jakartaTime(row.triedAt)],
      ['Trouble', (row) => row.fault],
    ])
  );
}

async function lookupSection(visit: Visit, supplierId: number) {
  const categories = await categoryChoices(visit);
  return section(
    'Name look-ups',
    hint('The supplier’s products that tell whose a meter or wallet is.'),
    table(await lookupsOf(visit.db, supplierId), 'It has none.', [
      ['Category', (row) => categories[row.categoryCode]],
      ['Operator', (row) => row.operator ?? 'All'],
      ['Code', (row) => identifier(row.supplierCode)],
    ]),
    actionForm(visit, {
      action: LOOKUP_SAVED,
      button: 'Save the look-up',
      inputs: [
        { name: 'category', label: 'Category', choices: categories },
        {
          name: 'operator',
          label: 'Operator',
          help: 'Such as DANA. Empty is all.',
          isOptional: true,
        },
        {
          name: 'code',
          label: 'Code',
          help: 'Empty removes the look-up.',
          isOptional: true,
        },
      ],
    })
  );
}

export const supplierPage: Page = {
  path: '/suppliers/:id',
  async render(visit) {
    const state = await findState(visit);
    return {
      title: `Supplier ${state.name ?? ''}`,
      body: html`${[
        facts({
          State: supplierBadge(state),
          Dialect: visit.settings.suppliers.find(
            ({ name }) => name === state.name
          )?.dialect,
          Balance: balanceText(state),
          Offers: link(`/offers?supplier=${state.id}`, 'See its offers'),
        }),
        section(
          state.isPaused ? 'Resume' : 'Pause',
          hint(
            'A paused supplier gets no new sales or questions. Those under way carry on.'
          ),
          actionForm(visit, {
            action: state.isPaused ? RESUMED : PAUSED,
            button: state.isPaused
              ? 'Resume the supplier'
              : 'Pause the supplier',
          })
        ),
        await feedSection(visit, state.id),
        await lookupSection(visit, state.id),
      ]}`,
    };
  },
  actions: {
    [PAUSED]: setPaused(true),
    [RESUMED]: setPaused(false),
    [LOOKUP_SAVED]: saveLookup,
  },
};
