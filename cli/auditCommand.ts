import { Command } from 'commander';
import { auditMoney } from '../server/src/books/audit';
import { withDatabase } from './environment';

export async function printAudit(): Promise<void> {
  for (const { rule, breaches, examples } of await withDatabase(auditMoney)) {
    if (breaches === 0) {
      console.log(`ok      ${rule}`);
    } else {
      console.log(
        `BREACH  ${rule}: ${breaches}, such as ${examples.join(', ')}`
      );
      process.exitCode = 1;
    }
  }
}

export const auditCommand = new Command('audit')
  .description('check the money rules against the database')
  .action(printAudit);
