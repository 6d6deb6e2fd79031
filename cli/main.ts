#!/usr/bin/env node
import { Command } from 'commander';
import { SetupError } from '../server/src/util/errors';
import { auditCommand } from './auditCommand';
import { booksCommand } from './booksCommand';
import { catalogueCommand } from './catalogueCommand';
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
    .addCommand(catalogueCommand.addCommand(syncCommand))
    .addCommand(paymentsCommand)
    .addCommand(staffCommand)
    .addCommand(booksCommand)
    .addCommand(auditCommand)
    .parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
