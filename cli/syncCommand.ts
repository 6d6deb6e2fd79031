import { Command } from 'commander';
import {
  findSupplier,
  idOfSupplier,
} from '../server/src/catalogue/priceList/listSupplier';
import { syncNow } from '../server/src/catalogue/syncFeeds';
import { Environment } from '../server/src/live/environment';
import { readSuppliers } from '../server/src/live/supplierSettings';
import { SetupError } from '../server/src/util/errors';
import { withDatabase } from './environment';

function settingsOf(name: string | undefined) {
  const env = new Environment(process.env);
  const all = readSuppliers(env);
  env.refuseIfFaulty('The feed cannot be read:');
  const chosen = all.find(
    (it) => it.name.toLowerCase() === (name?.trim() ?? it.name).toLowerCase()
  );
  if (chosen) return { settings: chosen, firstName: all[0]?.name };
  throw new SetupError(
    `No supplier is called ${name}. The settings have: ${all.map((it) => it.name).join(', ')}.`
  );
}

export const syncCommand = new Command('sync')
  .description('read a supplier’s price feed now')
  .option('--supplier <name>', 'whose; the first supplier’s by default')
  .option('--dry-run', 'show what would change, and change no product')
  .action(async (options: { supplier?: string; dryRun?: true }) => {
    const { settings, firstName } = settingsOf(options.supplier);
    const { outcome, lines } = await withDatabase(async (db) => {
      const id = await db
        .transaction()
        .execute(async (trx) =>
          idOfSupplier(trx, await findSupplier(trx, settings.name, firstName))
        );
      return syncNow(
        { db, now: () => new Date() },
        { id, settings },
        options.dryRun ?? false
      );
    });
    console.log(lines.join('\n'));
    if (outcome === 'held') process.exitCode = 1;
  });
