import { Command } from 'commander';
import {
  addStaff,
  disableStaff,
  listStaff,
  newPassword,
  resetStaff,
} from '../server/src/staff/accounts';
import { SetupError } from '../server/src/util/errors';
import { withDatabase } from './environment';

function showPassword(username: string, password: string): void {
  console.log(`Password for ${username}, shown only now: ${password}`);
}

export const staffCommand = new Command('staff').description(
  'manage who may sign in to the back office'
);

staffCommand
  .command('add <username>')
  .description('add a member, and print their password')
  .action(async (username: string) => {
    const password = newPassword();
    const isAdded = await withDatabase((db) =>
      addStaff(db, username, password, new Date())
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
  .command('disable <username>')
  .description('sign a member out, and keep them out')
  .action(async (username: string) => {
    await withDatabase((db) => disableStaff(db, username, new Date()));
    console.log(`${username} can no longer sign in.`);
  });

staffCommand
  .command('list')
  .description('list the members')
  .action(async () => {
    for (const { username, disabledAt } of await withDatabase(listStaff)) {
      console.log(disabledAt ? `${username} (disabled)` : username);
    }
  });
