import { html } from '@remix-run/html-template';
import { BANK_NAMES } from '@topup/contract';
import { readStatement } from '../../banks/statements/readStatement';
import {
  FILE_MAX_BYTES,
  FILE_MAX_MEGABYTES,
} from '../../catalogue/priceList/limits';
import {
  describeTally,
  forOwnAccounts,
  importStatement,
  OUTCOMES,
  previewStatement,
  STATEMENT_IMPORTED,
} from '../../payments/importStatement';
import { readOwnAccounts } from '../../payments/sources';
import { FileError } from '../../sheets/table';
import { latestOfAction } from '../../staff/auditLog';
import { jakartaTime } from '../../util/time';
import { explain } from '../explain';
import type { Page, Visit } from '../page';
import { perform, readReason } from '../perform';
import { rupiah, sentence } from '../view/format';
import { actionForm, field, hiddenFields } from '../view/forms';
import { hint, identifier, link, message, section, table } from '../view/parts';
import { paidTime } from './paymentParts';

const ROWS_SHOWN = 200;
const IMPORTS_SHOWN = 10;

/** The preview carries the file on to the next step, so any process can import it. */
function postedFile({ upload, form }: Visit): Buffer | undefined {
  return form.carried ? Buffer.from(form.carried, 'base64url') : upload;
}

async function readPosted(visit: Visit, file: Buffer = Buffer.alloc(0)) {
  return forOwnAccounts(
    await readStatement(file, visit.now()),
    await readOwnAccounts(visit.db),
    visit.form.account
  );
}

async function previewOf(visit: Visit, file: Buffer) {
  const statement = await readPosted(visit, file);
  const { tally, rows } = await previewStatement(visit, statement);
  const accounts = new Set(statement.credits.map(({ account }) => account));
  return section(
    'Preview',
    html`<p>
      ${statement.layout}, account ${[...accounts].join(' and ')}. If you import
      it: ${describeTally(tally)}.
    </p>`,
    rows.length > ROWS_SHOWN
      ? hint(`The latest ${ROWS_SHOWN} of ${rows.length} new rows.`)
      : null,
    table(rows.slice(0, ROWS_SHOWN), 'This statement has nothing new.', [
      ['Paid', paidTime],
      ['Amount', (row) => rupiah(row.amount), 'figure'],
      ['Text', (row) => row.text],
      ['Deposit', (row) => identifier(row.depositReference ?? null)],
      ['Would be', (row) => sentence(OUTCOMES[row.outcome])],
    ]),
    actionForm(visit, {
      action: STATEMENT_IMPORTED,
      button: 'Import the statement',
      hidden: {
        account: visit.form.account,
        carried: file.toString('base64url'),
      },
    })
  );
}

async function preview(visit: Visit) {
  const file = postedFile(visit);
  try {
    return file ? await previewOf(visit, file) : null;
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return message('bad', explain(error, visit).text);
  }
}

async function uploadSection(visit: Visit) {
  const accounts = await readOwnAccounts(visit.db);
  const shared = accounts.filter(
    (own) => accounts.filter(({ method }) => method === own.method).length > 1
  );
  const choices = shared.map(({ method, account }) => [
    account,
    `${BANK_NAMES[method]} ${account}`,
  ]);
  const account = field(
    {
      name: 'account',
      label: 'Account',
      help: 'For a file that names none, as BNI’s.',
      choices: { '': 'As the file says', ...Object.fromEntries(choices) },
      value: '',
      isOptional: true,
    },
    visit.form
  );
  const help = `CSV or XLSX, up to ${FILE_MAX_MEGABYTES} MB.`;
  return section(
    'Load a statement',
    hint(
      'From BCA, Mandiri, BNI or BRI, as the bank exports it. Days that you have loaded before credit nothing again.'
    ),
    html`<form method="post" enctype="multipart/form-data">
      ${hiddenFields({ csrf: visit.staff.csrfToken })}
      <div class="fields">
        ${field({ name: 'file', label: 'File', type: 'file', help })}
        ${shared.length > 0 ? account : null}
      </div>
      <button>Preview</button>
    </form>`
  );
}

async function importsSection({ db }: Visit) {
  const imports = await latestOfAction(db, STATEMENT_IMPORTED, IMPORTS_SHOWN);
  return section(
    'Latest imports',
    table(imports, 'No statement has been loaded.', [
      ['When', (row) => jakartaTime(row.createdAt)],
      ['Who', (row) => row.actor],
      ['Layout', (row) => String(row.detail.layout)],
      ['Rows', (row) => String(row.detail.rows)],
    ]),
    link('/payments', 'Payments that wait for staff')
  );
}

export const statementsPage: Page = {
  path: '/statements',
  hasPreview: true,
  // The carried file grows by a third in base64.
  bodyLimitBytes: FILE_MAX_BYTES * 1.5,
  render: async (visit) => ({
    title: 'Statements',
    body: html`${[
      await preview(visit),
      await uploadSection(visit),
      await importsSection(visit),
    ]}`,
  }),
  actions: {
    async [STATEMENT_IMPORTED](visit) {
      readReason(visit);
      const statement = await readPosted(visit, postedFile(visit));
      const rows = describeTally(await importStatement(visit, statement));
      await perform(visit, async () => ({
        detail: { layout: statement.layout, rows },
      }));
    },
  },
};
