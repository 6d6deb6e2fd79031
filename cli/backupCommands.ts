import { Command } from 'commander';
import { backUp, restore } from '../server/src/db/backup';
import { SetupError } from '../server/src/util/errors';
import { printAudit } from './auditCommand';
import { databaseLocation } from './environment';

function databaseUrl(): string {
  const { url } = databaseLocation();
  if (url) return url;
  throw new SetupError(
    'DATABASE_URL is missing. To back a sandbox up, stop it and copy its folder.'
  );
}

export const backupCommand = new Command('backup')
  .description('write the whole database to a file, while the server runs')
  .argument('<file>')
  .action(async (file: string) => {
    await backUp(databaseUrl(), file);
    console.log(`Backed up to ${file}.`);
  });

export const restoreCommand = new Command('restore')
  .description('load a backup into the empty database at DATABASE_URL')
  .argument('<file>')
  .action(async (file: string) => {
    await restore(databaseUrl(), file);
    console.log(`Restored ${file}. Its audit follows.`);
    await printAudit();
  });
