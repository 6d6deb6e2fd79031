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
import { SUPPLIER_STRINGS } from '../strings/suppliers';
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
    { en: 'an operator', id: 'operator' },
    100
  ).toLowerCase();
  if (!typed) return null;
  const operators = await operatorsIn(db, categoryCode);
  const operator = operators.find((it) => it.toLowerCase() === typed);
  if (operator) return operator;
  throw new StaffProblem({
    en: `No product in that category has this operator. It has: ${operators.join(', ') || 'none'}.`,
    id: `Tidak ada produk di kategori itu dengan operator ini. Yang ada: ${operators.join(', ') || 'tidak ada'}.`,
  });
}

async function saveLookup(visit: Visit) {
  const { id: supplierId, name } = await findState(visit);
  const { code: categoryCode } = await findCategory(
    visit.db,
    visit.form.category ?? ''
  );
  const operator = await readOperator(visit, categoryCode);
  const code =
    readOptionalText(visit.form.code, { en: 'a code', id: 'kode' }, 40) || null;
  await perform(visit, async (trx) => {
    await setLookup(trx, { supplierId, categoryCode, operator }, code);
    return { subject: name ?? '', detail: { categoryCode, operator, code } };
  });
}

async function feedSection(visit: Visit, supplierId: number) {
  const words = SUPPLIER_STRINGS[visit.language];
  return section(
    words.feed,
    table(await feedPartsOf(visit.db, supplierId), words.noFeed, [
      [words.part, (row) => row.part],
      [
        words.lastRead,
        (row) => (row.readAt ? jakartaTime(row.readAt) : words.never),
      ],
      [words.lastTried, (row) => jakartaTime(row.triedAt)],
      [words.trouble, (row) => row.fault],
    ])
  );
}

async function lookupSection(visit: Visit, supplierId: number) {
  const words = SUPPLIER_STRINGS[visit.language];
  const categories = await categoryChoices(visit);
  return section(
    words.lookups,
    hint(words.lookupsHint),
    table(await lookupsOf(visit.db, supplierId), words.noLookups, [
      [words.category, (row) => categories[row.categoryCode]],
      [words.operator, (row) => row.operator ?? words.all],
      [words.code, (row) => identifier(row.supplierCode)],
    ]),
    actionForm(visit, {
      action: LOOKUP_SAVED,
      button: words.saveLookup,
      inputs: [
        { name: 'category', label: words.category, choices: categories },
        {
          name: 'operator',
          label: words.operator,
          help: words.operatorHelp,
          isOptional: true,
        },
        {
          name: 'code',
          label: words.code,
          help: words.codeHelp,
          isOptional: true,
        },
      ],
    })
  );
}

export const supplierPage: Page = {
  path: '/suppliers/:id',
  async render(visit) {
    const words = SUPPLIER_STRINGS[visit.language];
    const state = await findState(visit);
    const { heading, button } = state.isPaused ? words.resume : words.pause;
    return {
      title: `${words.supplier} ${state.name ?? ''}`,
      body: html`${[
        facts({
          [words.state]: supplierBadge(visit, state),
          [words.dialect]: visit.settings.suppliers.find(
            ({ name }) => name === state.name
          )?.dialect,
          [words.balance]: balanceText(visit, state),
          [words.offers]: link(`/offers?supplier=${state.id}`, words.seeOffers),
        }),
        section(
          heading,
          hint(words.pauseHint),
          actionForm(visit, {
            action: state.isPaused ? RESUMED : PAUSED,
            button,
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
