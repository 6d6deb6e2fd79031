import { html } from '@remix-run/html-template';
import { applyPlan } from '../../catalogue/priceList/applyPlan';
import {
  changesAnything,
  summarisePlan,
} from '../../catalogue/priceList/describePlan';
import { readImport } from '../../catalogue/priceList/importList';
import { FILE_MAX_MEGABYTES } from '../../catalogue/priceList/limits';
import {
  findSupplier,
  listSuppliers,
} from '../../catalogue/priceList/listSupplier';
import {
  loadCatalogue,
  lockCatalogue,
} from '../../catalogue/priceList/storedCatalogue';
import {
  findUpload,
  keepUpload,
} from '../../catalogue/priceList/uploadedLists';
import type { ListChoices } from '../../db/tables';
import { FileError } from '../../sheets/table';
import { StaffProblem } from '../../util/errors';
import { isUuid } from '../../util/identifiers';
import { explain } from '../explain';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { requireUnchanged } from '../staleForms';
import { actionForm, choicesOf, field, hiddenFields } from '../view/forms';
import type { Input } from '../view/forms';
import { hint, link, message, section } from '../view/parts';
import { feedPage, feedsSection } from './feed';
import { markupsPage } from './markups';
import { placedWordsPage } from './placedWords';
import {
  gistOf,
  placeWords,
  planPreview,
  seenOf,
  WORDS_PLACED,
} from './planPreview';
import { categoryChoices } from './products';

const APPLIED = 'price list applied';

async function uploadForm(visit: Visit) {
  const suppliers = await listSuppliers(visit.db);
  const optional: Input[] = [
    {
      name: 'supplier',
      label: 'Supplier',
      choices: choicesOf(suppliers.map(({ name }) => name)),
    },
    {
      name: 'markup',
      label: 'Mark-up',
      help: 'For rows with no price: 500, 2.5% or 2%+300.',
    },
    {
      name: 'round',
      label: 'Round up to',
      help: 'For marked-up prices, such as 100.',
    },
    {
      name: 'category',
      label: 'Category',
      help: 'For rows that name none.',
      choices: { '': 'Ask me', ...(await categoryChoices(visit)) },
    },
    {
      name: 'operator',
      label: 'Operator',
      help: 'For rows that name none.',
    },
  ];
  const inputs: Input[] = [
    {
      name: 'file',
      label: 'File',
      type: 'file',
      help: `CSV, XLSX, JSON or HTML, up to ${FILE_MAX_MEGABYTES} MB.`,
    },
    ...optional.map((input) => ({ ...input, isOptional: true })),
  ];
  return html`<form
    method="post"
    action="/office/price-list"
    enctype="multipart/form-data"
  >
    ${hiddenFields({ csrf: visit.staff.csrfToken })}
    <div class="fields">${inputs.map((it) => field(it, visit.form))}</div>
    <button>Preview</button>
  </form>`;
}

function typedChoices({
  form: { supplier, markup, round, category, operator },
}: Visit): ListChoices {
  return { supplier, markup, round, category, operator };
}

async function keptList({ db, form, query }: Visit) {
  const id = form.list ?? query.list ?? '';
  const kept = isUuid(id) ? await findUpload(db, id) : undefined;
  if (kept) return kept;
  throw new StaffProblem('That list is no longer kept. Load it again.');
}

async function preview(visit: Visit) {
  const { db, upload, form, query } = visit;
  if (!upload && !form.list && !query.list) return null;
  try {
    const source = upload
      ? { id: null, file: upload, choices: typedChoices(visit) }
      : await keptList(visit);
    const { file, choices } = source;
    const planner = await readImport(file, choices);
    const plan = await planner(
      await loadCatalogue(db, await findSupplier(db, choices.supplier))
    );
    const list = source.id ?? (await keepUpload(visit, file, choices));
    const decision = changesAnything(plan)
      ? actionForm(visit, {
          action: APPLIED,
          button: 'Apply the changes',
          hidden: { list, seen: await seenOf(plan) },
        })
      : hint('This list changes nothing.');
    return await planPreview(
      { ...visit, query: { ...query, list } },
      plan,
      { list },
      decision
    );
  } catch (error) {
    if (!(error instanceof FileError || error instanceof StaffProblem))
      throw error;
    // A refused form has already said why.
    return form.action ? null : message('bad', explain(error, visit).text);
  }
}

const priceListPage: Page = {
  path: '/price-list',
  hasPreview: true,
  render: async (visit) => ({
    title: 'Price list',
    body: html`${[
      await preview(visit),
      section(
        'Load a list',
        hint(
          'Give a supplier’s list as it is published, or your own with headings such as Kode, Kategori, Operator, Nama, Harga Modal and Harga Jual. Products and columns that it leaves out stay as they are.'
        ),
        await uploadForm(visit)
      ),
      await feedsSection(visit),
      section(
        'More',
        html`<p>${link(markupsPage.path, 'Mark-up rules')}</p>
          <p>${link(placedWordsPage.path, 'Words that staff have placed')}</p>
          <p>${link('/price-list.csv', 'Download every product')}</p>`
      ),
    ]}`,
  }),
  actions: {
    async [APPLIED](visit) {
      const { file, choices } = await keptList(visit);
      const planner = await readImport(file, choices);
      await perform(visit, async (trx) => {
        const supplier = await findSupplier(trx, choices.supplier);
        const plan = await planner(await lockCatalogue(trx, supplier));
        requireUnchanged(visit, await gistOf(plan), 'catalogue');
        await applyPlan(trx, plan);
        return {
          detail: { supplier: supplier.name, products: summarisePlan(plan) },
        };
      });
      return '/price-list';
    },
    async [WORDS_PLACED](visit) {
      const { id, choices } = await keptList(visit);
      await placeWords(visit, await findSupplier(visit.db, choices.supplier));
      return `/price-list?list=${id}`;
    },
  },
};

export const PRICE_LIST_PAGES = [
  priceListPage,
  feedPage,
  markupsPage,
  placedWordsPage,
];
