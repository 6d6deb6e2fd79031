#!/usr/bin/env node
import { Command } from 'commander';
import { SetupError } from '../server/src/util/errors';
import { auditCommand } from './auditCommand';
import { backupCommand, restoreCommand } from './backupCommands';
import { booksCommand } from './booksCommand';
import { catalogueCommand } from './catalogueCommand';
import { doctorCommand } from './doctorCommand';
import { paymentsCommand } from './paymentsCommand';
import { sandboxCommand } from './sandboxCommand';
import { serveCommand } from './serveCommand';
import { staffCommand } from './staffCommand';
import { syncCommand } from './syncCommand';

try {
  await new Command('topup')
    .description('A prepaid wallet for top-ups and bills')
    .addCommand(sandboxCommand)
    .addCommand(serveCommand)
    .addCommand(doctorCommand)
    .addCommand(catalogueCommand.addCommand(syncCommand))
    .addCommand(paymentsCommand)
    .addCommand(staffCommand)
    .addCommand(booksCommand)
    .addCommand(auditCommand)
    .addCommand(backupCommand)
    .addCommand(restoreCommand)
    .parseAsync();
} catch (error) {
  // The system's own refusals, such as of a folder, name their cause and no fault of ours.
  const isSystems = error instanceof Error && 'syscall' in error;
  if (!(error instanceof SetupError || isSystems)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
