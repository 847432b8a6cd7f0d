import { program } from 'commander';

import type { User } from '@kulis/domain';

import {
  createUser,
  disableUser,
  enableUser,
  resetPassword,
  setManagerFlag,
} from '../features/accounts/administrationService';
import { selectUsers } from '../features/accounts/userRepository';
import { registerBackupCommands } from './backupCommands';
import { registerImportCommands } from './importCommands';
import { runWithDatabase } from './runWithDatabase';

/** Scripts read the password from the last line of stdout. */
function printTemporaryPassword(username: string, password: string): void {
  console.log(
    `Temporary password of ${username}, to be replaced at a sign-in within 7 days:`,
  );
  console.log(password);
}

function describeUser(user: User): string {
  const role = user.isManager ? 'manager' : 'staff';
  const state = user.active ? 'active' : 'disabled';
  const passwordState = user.mustChangePassword
    ? 'temporary password'
    : 'own password';
  return [user.username, user.displayName, role, state, passwordState].join(
    '\t',
  );
}

program
  .name('npm run admin --')
  .description(
    'Administers the accounts, backups and imports of the Kulis database at DATABASE_URL.',
  );

program
  .command('create-user <username>')
  .description('create an account and print its temporary password')
  .requiredOption('--display-name <name>', 'the name that colleagues see')
  .option('--manager', 'grant the manager role', false)
  .action(
    async (
      username: string,
      options: { displayName: string; manager: boolean },
    ) => {
      const input = {
        username,
        displayName: options.displayName,
        isManager: options.manager,
      };
      const password = await runWithDatabase(pool => createUser(pool, input));
      printTemporaryPassword(username, password);
    },
  );

program
  .command('reset-password <username>')
  .description('end every session and print a new temporary password')
  .action(async (username: string) => {
    const password = await runWithDatabase(pool =>
      resetPassword(pool, username),
    );
    printTemporaryPassword(username, password);
  });

program
  .command('disable-user <username>')
  .description('reject every request of the account from now on')
  .action(async (username: string) => {
    await runWithDatabase(pool => disableUser(pool, username));
    console.log(`Disabled ${username}.`);
  });

program
  .command('enable-user <username>')
  .description('let a disabled account sign in again')
  .action(async (username: string) => {
    await runWithDatabase(pool => enableUser(pool, username));
    console.log(`Enabled ${username}.`);
  });

program
  .command('grant-manager <username>')
  .description('grant the manager role')
  .action(async (username: string) => {
    await runWithDatabase(pool => setManagerFlag(pool, username, true));
    console.log(`Granted the manager role to ${username}.`);
  });

program
  .command('revoke-manager <username>')
  .description('revoke the manager role')
  .action(async (username: string) => {
    await runWithDatabase(pool => setManagerFlag(pool, username, false));
    console.log(`Revoked the manager role from ${username}.`);
  });

program
  .command('list-users')
  .description('print one tab-separated line per account')
  .action(async () => {
    for (const user of await runWithDatabase(selectUsers)) {
      console.log(describeUser(user));
    }
  });

registerBackupCommands(program);
registerImportCommands(program);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
