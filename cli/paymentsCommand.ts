import { Command } from 'commander';
import { storedClock } from '../sandbox/src/clock';
import type { Statement } from '../server/src/banks/statements/creditRow';
import {
  readStatement,
  STATEMENT_MAX_BYTES,
} from '../server/src/banks/statements/readStatement';
import type { Database } from '../server/src/db/database';
import { ownAccounts } from '../server/src/deposits/expectSources';
import { readBanks } from '../server/src/live/depositSettings';
import { Environment } from '../server/src/live/environment';
import {
  describeTally,
  forOwnAccounts,
  importStatement,
  previewStatement,
  STATEMENT_IMPORTED,
} from '../server/src/payments/importStatement';
import { readOwnAccounts } from '../server/src/payments/sources';
import { COMMAND_LINE, recordAudit } from '../server/src/staff/auditLog';
import { withDatabase } from './environment';
import { readLimited } from './readLimited';

interface ImportOptions {
  dryRun?: true;
  json?: true;
  account?: string;
  reason: string;
}

/** Those that the settings name, or without any, those that the server last started with. */
async function accountsOf(db: Database) {
  const env = new Environment(process.env);
  const banks = readBanks(env);
  env.refuseIfFaulty('The statement cannot be loaded:');
  const named = ownAccounts(banks);
  return named.length > 0 ? named : readOwnAccounts(db);
}

async function load(db: Database, read: Statement, options: ImportOptions) {
  const statement = forOwnAccounts(read, await accountsOf(db), options.account);
  const parts = { db, now: await storedClock(db) };
  if (options.dryRun) return (await previewStatement(parts, statement)).tally;
  const tally = await importStatement(parts, statement);
  const entry = {
    actor: COMMAND_LINE,
    action: STATEMENT_IMPORTED,
    reason: options.reason,
    detail: { layout: statement.layout, rows: describeTally(tally) },
  };
  await recordAudit(db, entry, parts.now());
  return tally;
}

async function importFile(path: string, options: ImportOptions) {
  const bytes = await readLimited(path, STATEMENT_MAX_BYTES);
  const statement = await readStatement(bytes, new Date());
  const { method, layout, credits } = statement;
  if (options.dryRun && options.json) {
    const rows = credits.map(({ day, sen }) => ({
      method,
      date: day,
      amount: sen / 100,
    }));
    return console.log(JSON.stringify(rows, null, 2));
  }
  const tally = await withDatabase((db) => load(db, statement, options));
  if (options.json) return console.log(JSON.stringify(tally));
  console.log(`${layout}: ${describeTally(tally)}.`);
  if (options.dryRun) console.log('Nothing was changed.');
}

export const paymentsCommand = new Command('payments').description(
  'work with incoming payments'
);

paymentsCommand
  .command('import')
  .description('load a bank statement, and credit the deposits that it pays')
  .argument('<file>', 'CSV or XLSX, as the bank exports it')
  .option('--dry-run', 'say what would happen, and change nothing')
  .option(
    '--json',
    'print the counts as JSON; with --dry-run, every credit row'
  )
  .option('--account <number>', 'the account of a file that names none')
  .option('--reason <text>', 'for the audit log', 'Imported from a file')
  .action(importFile);
