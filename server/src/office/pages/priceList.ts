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
import { writePriceList } from '../../catalogue/priceList/writePriceList';
import type { ListChoices } from '../../db/tables';
import { FileError } from '../../sheets/table';
import { StaffProblem } from '../../util/errors';
import { isUuid } from '../../util/identifiers';
import { explain } from '../explain';
import type { Download, Page, Visit } from '../page';
import { perform } from '../perform';
import { requireUnchanged } from '../staleForms';
import { PRICE_LIST_STRINGS } from '../strings/priceList';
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
  const words = PRICE_LIST_STRINGS[visit.language];
  const suppliers = await listSuppliers(visit.db);
  const optional: Input[] = [
    {
      name: 'supplier',
      label: words.supplier,
      choices: choicesOf(suppliers.map(({ name }) => name)),
    },
    {
      name: 'markup',
      label: words.markup,
      help: words.markupHelp,
    },
    {
      name: 'round',
      label: words.round,
      help: words.roundHelp,
    },
    {
      name: 'category',
      label: words.category,
      help: words.forRowsWithNone,
      choices: { '': words.askMe, ...(await categoryChoices(visit)) },
    },
    {
      name: 'operator',
      label: words.operator,
      help: words.forRowsWithNone,
    },
  ];
  const inputs: Input[] = [
    {
      name: 'file',
      label: words.file,
      type: 'file',
      help: words.fileHelp(FILE_MAX_MEGABYTES),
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
    <button>${words.preview}</button>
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
  throw new StaffProblem({
    en: 'That list is no longer kept. Load it again.',
    id: 'Daftar itu sudah tidak disimpan. Muat lagi.',
  });
}

async function preview(visit: Visit) {
  const words = PRICE_LIST_STRINGS[visit.language];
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
          button: words.apply,
          hidden: { list, seen: await seenOf(plan) },
        })
      : hint(words.changesNothing);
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
  render: async (visit) => {
    const words = PRICE_LIST_STRINGS[visit.language];
    return {
      title: words.title,
      body: html`${[
        await preview(visit),
        section(words.load, hint(words.loadHint), await uploadForm(visit)),
        await feedsSection(visit),
        section(
          words.more,
          html`<p>${link(markupsPage.path, words.rules.title)}</p>
            <p>${link(placedWordsPage.path, words.placed.link)}</p>
            <p>${link('/price-list.csv', words.download)}</p>`
        ),
      ]}`,
    };
  },
  actions: {
    async [APPLIED](visit) {
      const { file, choices } = await keptList(visit);
      const planner = await readImport(file, choices);
      await perform(visit, async (trx) => {
        const supplier = await findSupplier(trx, choices.supplier);
        const plan = await planner(await lockCatalogue(trx, supplier));
        requireUnchanged(visit, await gistOf(plan), {
          en: 'catalogue',
          id: 'katalog',
        });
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

export const priceListDownload: Download = {
  path: '/price-list.csv',
  write: async ({ db }) => ({
    fileName: 'price-list.csv',
    csv: writePriceList((await loadCatalogue(db)).products),
  }),
};
