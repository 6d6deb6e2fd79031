#!/usr/bin/env node
import { Command } from 'commander';
import { SetupError } from '../server/src/errors';
import { auditCommand } from './auditCommand';
import { sandboxCommand } from './sandboxCommand';

try {
  await new Command('topup')
    .description('A prepaid wallet for top-ups and bills')
    .addCommand(sandboxCommand)
    .addCommand(auditCommand)
    .parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
