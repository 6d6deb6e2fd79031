import { writeFile } from 'node:fs/promises';
import { Command } from 'commander';
import { applyPlan } from '../server/src/catalogue/priceList/applyPlan';
import { NEW_CATALOGUE } from '../server/src/catalogue/priceList/currentCatalogue';
import {
  changeLines,
  questionsOf,
  remarkLines,
  summarisePlan,
} from '../server/src/catalogue/priceList/describePlan';
import { readImport } from '../server/src/catalogue/priceList/importList';
import type { Planner } from '../server/src/catalogue/priceList/importList';
import { FILE_MAX_BYTES } from '../server/src/catalogue/priceList/limits';
import { findSupplier } from '../server/src/catalogue/priceList/listSupplier';
import {
  placeWord,
  readAnswer,
  requireCategory,
} from '../server/src/catalogue/priceList/listWords';
import {
  markupText,
  parseMarkup,
} from '../server/src/catalogue/priceList/markup';
import { saveRule } from '../server/src/catalogue/priceList/markupRules';
import type { Plan } from '../server/src/catalogue/priceList/planChanges';
import {
  loadCatalogue,
  loadCategories,
  loadRules,
  lockCatalogue,
} from '../server/src/catalogue/priceList/storedCatalogue';
import { writePriceList } from '../server/src/catalogue/priceList/writePriceList';
import type { Database, Trx } from '../server/src/db/database';
import type { ListChoices } from '../server/src/db/tables';
import { COMMAND_LINE, recordAudit } from '../server/src/staff/auditLog';
import { SetupError } from '../server/src/util/errors';
import { hasDatabase, setting, withDatabase } from './environment';
import { readLimited } from './readLimited';

interface Options extends ListChoices {
  dryRun?: true;
  json?: true;
  leaveOut?: true;
  reason: string;
}

const SUPPLIER_OPTION = [
  '--supplier <name>',
  'whose it is; the first supplier by default',
] as const;

function supplierOf(db: Database, { supplier }: ListChoices) {
  return findSupplier(db, supplier, setting('SUPPLIER_NAME'));
}

/** Does the work in one commit with its audit row. */
function audited<Result>(
  action: string,
  { reason }: Options,
  work: (trx: Trx) => Promise<Result>,
  detailOf: (result: Result) => Record<string, string | number> | null
): Promise<Result> {
  const inOneCommit = (db: Database) =>
    db.transaction().execute(async (trx) => {
      const result = await work(trx);
      const detail = detailOf(result);
      if (detail)
        await recordAudit(
          trx,
          { actor: COMMAND_LINE, action, reason, detail },
          new Date()
        );
      return result;
    });
  return withDatabase(inOneCommit, { mayCreate: true });
}

const sellsNothing = ({ listed, lookups }: Plan) =>
  listed.length + lookups.length === 0;

function apply(planner: Planner, options: Options): Promise<Plan> {
  return audited(
    'price list applied',
    options,
    async (trx) => {
      const plan = await planner(
        await lockCatalogue(trx, await supplierOf(trx, options))
      );
      if (!sellsNothing(plan)) await applyPlan(trx, plan);
      return plan;
    },
    (plan) =>
      sellsNothing(plan)
        ? null
        : { supplier: plan.supplier.name, products: summarisePlan(plan) }
  );
}

async function preview(planner: Planner, options: Options): Promise<Plan> {
  if (options.json || !hasDatabase()) {
    // Whether a rule is saved is not known here.
    return { ...(await planner(NEW_CATALOGUE)), newRule: null };
  }
  return planner(
    await withDatabase(async (db) =>
      loadCatalogue(db, await supplierOf(db, options))
    )
  );
}

function printJson({ listed }: Plan): void {
  const rows = listed.flatMap(({ entry: { product, offer } }) => {
    const { code, categoryCode, operator, name, basePrice } = product;
    if (!offer || offer.cost > basePrice) return [];
    const { cost, inStock } = offer;
    return { code, categoryCode, operator, name, cost, basePrice, inStock };
  });
  console.log(JSON.stringify(rows, null, 2));
}

function printPlan(plan: Plan, { dryRun, json }: Options): void {
  const remarks = remarkLines(plan);
  if (questionsOf(plan).length > 0) {
    remarks.push(
      'To place a word for good, use the back office or: topup catalogue place WORD --category CODE [--operator NAME]',
      'For this list alone, give --category or --operator.'
    );
  }
  if (remarks.length > 0) console.error(remarks.join('\n'));
  if (json) printJson(plan);
  if (sellsNothing(plan)) {
    console.error('No row of the list can be sold, so nothing was saved.');
    process.exitCode = 1;
  } else if (!json) {
    const verdict = dryRun ? 'Nothing was saved. The list gives' : 'Saved';
    const summary = `${verdict}: ${summarisePlan(plan)}.`;
    console.log([...changeLines(plan, dryRun ?? false), summary].join('\n'));
  }
}

export const catalogueCommand = new Command('catalogue').description(
  'load, price or export a price list'
);

catalogueCommand
  .command('import <file>')
  .description('load a price list in CSV, XLSX, JSON or HTML')
  .option(...SUPPLIER_OPTION)
  .option('--dry-run', 'show what would change, and save nothing')
  .option(
    '--json',
    'print the rows to be sold; with --dry-run, uses no database'
  )
  .option('--markup <rule>', 'price rows that have none: 500, 2.5% or 2%+300')
  .option('--round <rupiah>', 'round marked-up prices up to a multiple of this')
  .option('--category <code>', 'for the rows that name no category')
  .option('--operator <name>', 'for the rows that name no operator')
  .option('--reason <text>', 'for the audit log', 'topup catalogue import')
  .action(async (path: string, options: Options) => {
    const planner = await readImport(
      await readLimited(path, FILE_MAX_BYTES),
      options
    );
    printPlan(
      await (options.dryRun ? preview : apply)(planner, options),
      options
    );
  });

catalogueCommand
  .command('place <word>')
  .description('remember where the rows with a word belong')
  .option(...SUPPLIER_OPTION)
  .option('--category <code>', 'their category')
  .option('--operator <name>', 'their operator, if the rows do not tell it')
  .option('--leave-out', 'they are not to be sold')
  .option('--reason <text>', 'for the audit log', 'topup catalogue place')
  .action(async (word: string, options: Options) => {
    if (Boolean(options.category) === Boolean(options.leaveOut)) {
      throw new SetupError('Give either --category or --leave-out.');
    }
    await audited(
      'word placed',
      options,
      async (trx) => {
        const answer = readAnswer(await loadCategories(trx), options);
        await placeWord(trx, await supplierOf(trx, options), word, answer);
        return answer;
      },
      ({ categoryCode }) => ({ word, category: categoryCode ?? 'not sold' })
    );
    console.log('Saved. It holds from the next list or feed.');
  });

catalogueCommand
  .command('markup [rule]')
  .description('save the mark-up that prices follow, or show the saved ones')
  .option('--category <code>', 'for one category; for all by default')
  .option('--round <rupiah>', 'round prices up to a multiple of this')
  .option('--reason <text>', 'for the audit log', 'topup catalogue markup')
  .action(async (rule: string | undefined, options: Options) => {
    const markup = parseMarkup(rule, options.round);
    if (!markup) {
      const lines = (await withDatabase(loadRules)).map(
        (saved) => `${saved.categoryCode ?? 'all'}: ${markupText(saved.markup)}`
      );
      return console.log(lines.join('\n') || 'No mark-up is saved.');
    }
    const repriced = await audited(
      'mark-up saved',
      options,
      async (trx) => {
        const { category } = options;
        const code = category
          ? requireCategory(await loadCategories(trx), category).code
          : null;
        return saveRule(trx, code, markup);
      },
      (count) => ({
        category: options.category ?? 'all',
        markup: markupText(markup),
        repriced: count,
      })
    );
    console.log(`Saved. ${repriced} prices changed.`);
  });

catalogueCommand
  .command('export [file]')
  .description('write every product as CSV, to the file or standard output')
  .option(
    '--supplier <name>',
    'whose offers to give; the first supplier by default'
  )
  .action(async (path: string | undefined, options: ListChoices) => {
    if (path && /\.xlsx?$/i.test(path)) {
      throw new SetupError('The export is CSV, so name the file .csv.');
    }
    const { supplier, products } = await withDatabase(async (db) =>
      loadCatalogue(db, await supplierOf(db, options))
    );
    if (supplier.id === null)
      throw new SetupError(`There is no supplier ${supplier.name}.`);
    const csv = writePriceList(products);
    if (!path) return void process.stdout.write(csv);
    await writeFile(path, csv).catch(({ code }: NodeJS.ErrnoException) => {
      throw new SetupError(`Cannot write ${path} (${code}).`);
    });
  });
