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
import { COUNT_STRINGS } from '../strings/counts';
import { STATEMENT_STRINGS } from '../strings/statements';
import { countsText, sentence } from '../view/format';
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
  const words = STATEMENT_STRINGS[visit.language];
  const statement = await readPosted(visit, file);
  const { tally, rows } = await previewStatement(visit, statement);
  const accounts = new Set(statement.credits.map(({ account }) => account));
  return section(
    words.preview,
    html`<p>
      ${words.summary(statement.layout, [...accounts], countsText(visit, describeTally(tally)))}
    </p>`,
    rows.length > ROWS_SHOWN
      ? hint(words.latestOf(ROWS_SHOWN, rows.length))
      : null,
    table(rows.slice(0, ROWS_SHOWN), words.nothingNew, [
      [words.paid, paidTime],
      [words.amount, (row) => visit.rupiah(row.amount), 'figure'],
      [words.text, (row) => row.text],
      [words.deposit, (row) => identifier(row.depositReference ?? null)],
      [
        words.wouldBe,
        (row) => sentence(COUNT_STRINGS[visit.language][OUTCOMES[row.outcome]]),
      ],
    ]),
    actionForm(visit, {
      action: STATEMENT_IMPORTED,
      button: words.import,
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
  const words = STATEMENT_STRINGS[visit.language];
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
      label: words.bankAccount,
      help: words.accountHelp,
      choices: { '': words.asFileSays, ...Object.fromEntries(choices) },
      value: '',
      isOptional: true,
    },
    visit.form
  );
  const help = words.fileHelp(FILE_MAX_MEGABYTES);
  return section(
    words.load,
    hint(words.loadHint),
    html`<form method="post" enctype="multipart/form-data">
      ${hiddenFields({ csrf: visit.staff.csrfToken })}
      <div class="fields">
        ${field({ name: 'file', label: words.file, type: 'file', help })}
        ${shared.length > 0 ? account : null}
      </div>
      <button>${words.preview}</button>
    </form>`
  );
}

async function importsSection(visit: Visit) {
  const words = STATEMENT_STRINGS[visit.language];
  const imports = await latestOfAction(
    visit.db,
    STATEMENT_IMPORTED,
    IMPORTS_SHOWN
  );
  return section(
    words.imports,
    table(imports, words.noImports, [
      [words.when, (row) => jakartaTime(row.createdAt)],
      [words.who, (row) => row.actor],
      [words.layout, (row) => String(row.detail.layout)],
      [words.rows, (row) => countsText(visit, String(row.detail.rows))],
    ]),
    link('/payments', words.waiting)
  );
}

export const statementsPage: Page = {
  path: '/statements',
  hasPreview: true,
  // The carried file grows by a third in base64.
  bodyLimitBytes: FILE_MAX_BYTES * 1.5,
  render: async (visit) => {
    const words = STATEMENT_STRINGS[visit.language];
    return {
      title: words.title,
      body: html`${[
        await preview(visit),
        await uploadSection(visit),
        await importsSection(visit),
      ]}`,
    };
  },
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
