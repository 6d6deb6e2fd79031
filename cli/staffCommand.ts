import { Argument, Command, Option } from 'commander';
import type { Role } from '../server/src/db/tables';
import {
  addStaff,
  changeRole,
  disableStaff,
  listStaff,
  newPassword,
  resetFactor,
  resetStaff,
} from '../server/src/staff/accounts';
import { SetupError } from '../server/src/util/errors';
import { withDatabase } from './environment';

const ROLES: Role[] = ['owner', 'support'];

function showPassword(username: string, password: string): void {
  console.log(`Password for ${username}, shown only now: ${password}`);
}

export const staffCommand = new Command('staff').description(
  'manage who may sign in to the back office'
);

staffCommand
  .command('add <username>')
  .description('add a member, and print their password')
  .addOption(
    new Option('--role <role>', 'what they may do')
      .choices(ROLES)
      .default('owner')
  )
  .action(async (username: string, { role }: { role: Role }) => {
    const password = newPassword();
    const isAdded = await withDatabase((db) =>
      addStaff(db, username, password, new Date(), role)
    );
    if (!isAdded) {
      throw new SetupError(
        `${username} already exists. For a new password, use "topup staff reset".`
      );
    }
    showPassword(username, password);
  });

staffCommand
  .command('reset <username>')
  .description('sign a member out, enable them, and print a new password')
  .action(async (username: string) => {
    const password = newPassword();
    await withDatabase((db) => resetStaff(db, username, password, new Date()));
    showPassword(username, password);
  });

staffCommand
  .command('reset-factor <username>')
  .description(
    'forget a member’s authenticator, sign them out, and print a new password'
  )
  .action(async (username: string) => {
    const password = newPassword();
    await withDatabase((db) => resetFactor(db, username, password, new Date()));
    showPassword(username, password);
    console.log(`${username} sets up an authenticator at their next sign-in.`);
  });

staffCommand
  .command('role <username>')
  .description('change a member’s role, and sign them out')
  .addArgument(new Argument('<role>').choices(ROLES))
  .action(async (username: string, role: Role) => {
    await withDatabase((db) => changeRole(db, username, role, new Date()));
    console.log(`${username} now has the role ${role}.`);
  });

staffCommand
  .command('disable <username>')
  .description('sign a member out, and keep them out')
  .action(async (username: string) => {
    await withDatabase((db) => disableStaff(db, username, new Date()));
    console.log(`${username} can no longer sign in.`);
  });

staffCommand
  .command('list')
  .description('list the members; those not marked as support are owners')
  .action(async () => {
    for (const { username, role, disabledAt } of await withDatabase(
      listStaff
    )) {
      const marks = [
        role === 'support' && ' (support)',
        disabledAt && ' (disabled)',
      ];
      console.log(username + marks.filter(Boolean).join(''));
    }
  });
