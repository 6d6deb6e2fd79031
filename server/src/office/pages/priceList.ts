import { html } from '@remix-run/html-template';
import {
  changesOf,
  describeChange,
  summarisePlan,
} from '../../catalogue/priceList/describePlan';
import {
  FILE_MAX_BYTES,
  FILE_MAX_MEGABYTES,
} from '../../catalogue/priceList/limits';
import { parseMarkup } from '../../catalogue/priceList/markup';
import { planChanges } from '../../catalogue/priceList/planChanges';
import type { Plan } from '../../catalogue/priceList/planChanges';
import { PriceListError } from '../../catalogue/priceList/problems';
import { readPriceList } from '../../catalogue/priceList/readPriceList';
import {
  applyPlan,
  loadCatalogue,
  lockCatalogue,
} from '../../catalogue/priceList/storedCatalogue';
import { explain } from '../explain';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { fingerprint, requireUnchanged } from '../staleForms';
import { sentence } from '../view/format';
import { actionForm, field, hiddenFields } from '../view/forms';
import type { Input } from '../view/forms';
import {
  bullets,
  hint,
  identifier,
  link,
  message,
  section,
  table,
} from '../view/parts';

const APPLIED = 'price list applied';
const CHANGES_SHOWN = 500;
const NOTES_SHOWN = 50;

const INPUTS: Input[] = [
  {
    name: 'file',
    label: 'File',
    type: 'file',
    help: `CSV or XLSX, up to ${FILE_MAX_MEGABYTES} MB.`,
  },
  {
    name: 'markup',
    label: 'Mark-up',
    help: 'For rows with no price: 500, 2.5% or 2%+300.',
    isOptional: true,
  },
  {
    name: 'round',
    label: 'Round up to',
    help: 'For marked-up prices, such as 100.',
    isOptional: true,
  },
];

/** The preview carries the file on to the next step, so any process can apply it. */
function postedFile({ upload, form }: Visit): Buffer | undefined {
  return form.carried ? Buffer.from(form.carried, 'base64url') : upload;
}

function readPosted({ form }: Visit, file: Buffer = Buffer.alloc(0)) {
  return readPriceList(file, parseMarkup(form.markup, form.round));
}

function planSection(visit: Visit, plan: Plan, file: Buffer) {
  const changes = changesOf(plan);
  const { markup, round } = visit.form;
  const applyForm = actionForm(visit, {
    action: APPLIED,
    button: 'Apply the changes',
    hidden: {
      markup,
      round,
      seen: fingerprint(changes),
      carried: file.toString('base64url'),
    },
  });
  const cutShort = (count: number, shown: number, what: string) =>
    count > shown ? hint(`The first ${shown} of ${count} ${what}.`) : null;
  return section(
    'Preview',
    html`<p>${summarisePlan(plan)}.</p>`,
    cutShort(plan.notes.length, NOTES_SHOWN, 'notes'),
    bullets(plan.notes.slice(0, NOTES_SHOWN)),
    cutShort(changes.length, CHANGES_SHOWN, 'changes'),
    table(changes.slice(0, CHANGES_SHOWN), 'This list changes nothing.', [
      ['Code', (change) => identifier(change.product.code)],
      ['Outcome', (change) => sentence(change.outcome)],
      ['Change', describeChange],
    ]),
    changes.length > 0 ? applyForm : null
  );
}

async function preview(visit: Visit) {
  const file = postedFile(visit);
  if (!file) return null;
  try {
    const list = await readPosted(visit, file);
    const plan = planChanges(list, await loadCatalogue(visit.db));
    return planSection(visit, plan, file);
  } catch (error) {
    if (!(error instanceof PriceListError)) throw error;
    return message('bad', explain(error, visit.log).text);
  }
}

export const priceListPage: Page = {
  path: '/price-list',
  hasPreview: true,
  // The carried file grows by a third in base64.
  bodyLimitBytes: FILE_MAX_BYTES * 1.5,
  async render(visit) {
    const uploadForm = html`<form method="post" enctype="multipart/form-data">
      ${hiddenFields({ csrf: visit.staff.csrfToken })}
      <div class="fields">${INPUTS.map((it) => field(it, visit.form))}</div>
      <button>Preview</button>
    </form>`;
    return {
      title: 'Price list',
      body: html`${[
        await preview(visit),
        section(
          'Load a list',
          hint(
            'It needs headings such as Kode, Kategori, Operator, Nama, Harga Modal, Harga Jual and Status. Products and columns that it leaves out stay as they are.'
          ),
          uploadForm
        ),
        section('Export', link('/price-list.csv', 'Download every product')),
      ]}`,
    };
  },
  actions: {
    async [APPLIED](visit) {
      const list = await readPosted(visit, postedFile(visit));
      await perform(visit, async (trx) => {
        const plan = planChanges(list, await lockCatalogue(trx));
        requireUnchanged(visit, changesOf(plan), 'catalogue');
        await applyPlan(trx, plan);
        return { detail: { products: summarisePlan(plan) } };
      });
    },
  },
};
