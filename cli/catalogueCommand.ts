import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Command } from 'commander';
import {
  changesOf,
  describeChange,
  summarisePlan,
} from '../server/src/catalogue/priceList/describePlan';
import { FILE_MAX_BYTES } from '../server/src/catalogue/priceList/limits';
import { parseMarkup } from '../server/src/catalogue/priceList/markup';
import { planChanges } from '../server/src/catalogue/priceList/planChanges';
import type { Plan } from '../server/src/catalogue/priceList/planChanges';
import { readPriceList } from '../server/src/catalogue/priceList/readPriceList';
import type { PriceList } from '../server/src/catalogue/priceList/readPriceList';
import {
  applyPlan,
  loadCatalogue,
  lockCatalogue,
} from '../server/src/catalogue/priceList/storedCatalogue';
import { writePriceList } from '../server/src/catalogue/priceList/writePriceList';
import type { Database } from '../server/src/db/database';
import { STANDARD_CATEGORIES } from '../server/src/db/standardCategories';
import { COMMAND_LINE, recordAudit } from '../server/src/staff/auditLog';
import { SetupError } from '../server/src/util/errors';
import { hasDatabase, withDatabase } from './environment';

interface ImportOptions {
  dryRun?: true;
  json?: true;
  markup?: string;
  round?: string;
  reason: string;
}

const CHANGES_SHOWN_ONCE_APPLIED = 20;

function fileProblem(verb: string, path: string) {
  return (error: NodeJS.ErrnoException): never => {
    throw new SetupError(`Cannot ${verb} ${path} (${error.code}).`);
  };
}

/** Reads one byte past the limit and no more, which is enough to refuse the file. */
function readLimited(path: string): Promise<Buffer> {
  return buffer(createReadStream(path, { end: FILE_MAX_BYTES })).catch(
    fileProblem('read', path)
  );
}

function apply(db: Database, list: PriceList, reason: string): Promise<Plan> {
  return db.transaction().execute(async (trx) => {
    const plan = planChanges(list, await lockCatalogue(trx));
    await applyPlan(trx, plan);
    const entry = {
      actor: COMMAND_LINE,
      action: 'price list applied',
      reason,
      detail: { products: summarisePlan(plan) },
    };
    await recordAudit(trx, entry, new Date());
    return plan;
  });
}

async function preview(list: PriceList, { json }: ImportOptions) {
  return planChanges(
    list,
    json || !hasDatabase()
      ? { categories: STANDARD_CATEGORIES, products: [] }
      : await withDatabase(loadCatalogue)
  );
}

function printJson({ listed }: Plan): void {
  const rows = listed.map(({ product }) => {
    const { code, categoryCode, operator, name, cost, basePrice, inStock } =
      product;
    return { code, categoryCode, operator, name, cost, basePrice, inStock };
  });
  console.log(JSON.stringify(rows, null, 2));
}

function printChanges(plan: Plan, { dryRun }: ImportOptions): void {
  const changes = changesOf(plan);
  const shown = dryRun ? changes : changes.slice(0, CHANGES_SHOWN_ONCE_APPLIED);
  const lines = shown.map(
    (change) =>
      `${change.outcome.padEnd(7)} ${change.product.code}: ${describeChange(change)}`
  );
  if (shown.length < changes.length) lines.push('…');
  const verdict = dryRun ? 'Nothing was saved. The list gives' : 'Saved';
  console.log([...lines, `${verdict}: ${summarisePlan(plan)}.`].join('\n'));
}

export const catalogueCommand = new Command('catalogue').description(
  'load or export a price list'
);

catalogueCommand
  .command('import <file>')
  .description('load a CSV or XLSX price list, all or nothing')
  .option('--dry-run', 'show what would change, and save nothing')
  .option('--json', 'print the rows as read; with --dry-run, uses no database')
  .option('--markup <rule>', 'price rows that have none: 500, 2.5% or 2%+300')
  .option('--round <rupiah>', 'round marked-up prices up to a multiple of this')
  .option('--reason <text>', 'for the audit log', 'topup catalogue import')
  .action(async (path: string, options: ImportOptions) => {
    const markup = parseMarkup(options.markup, options.round);
    const list = await readPriceList(await readLimited(path), markup);
    const plan = options.dryRun
      ? await preview(list, options)
      : await withDatabase((db) => apply(db, list, options.reason), {
          mayCreate: true,
        });
    for (const note of plan.notes) console.error(note);
    if (options.json) printJson(plan);
    else printChanges(plan, options);
  });

catalogueCommand
  .command('export [file]')
  .description('write every product as CSV, to the file or standard output')
  .action(async (path?: string) => {
    if (path && /\.xlsx?$/i.test(path)) {
      throw new SetupError('The export is CSV, so name the file .csv.');
    }
    const csv = writePriceList((await withDatabase(loadCatalogue)).products);
    if (path) await writeFile(path, csv).catch(fileProblem('write', path));
    else process.stdout.write(csv);
  });
