import { randomUUID } from 'node:crypto';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '@kulis/dev/server/databases';
import { logIn } from '@kulis/dev/testing/accounts/accountRequests';
import { runAdminCommand } from '@kulis/dev/testing/server/adminCommand';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function runCli(args, databaseUrl = server.storage.databaseUrl) {
  return runAdminCommand(args, { DATABASE_URL: databaseUrl });
}

test('create-user prints a temporary password alone on the last line', async () => {
  const lines = await runCli([
    'create-user',
    'owner',
    '--display-name',
    'Depo Müdürü',
    '--manager',
  ]);

  const response = await logIn(server, 'owner', lines.at(-1));

  expect(response.body.user).toMatchObject({
    displayName: 'Depo Müdürü',
    isManager: true,
    mustChangePassword: true,
  });
});

test('create-user works on a database that was never migrated', async () => {
  const databaseName = `kulis_test_${randomUUID().slice(0, 8)}`;
  await createDatabase(databaseName);

  const lines = await runCli(
    ['create-user', 'driver', '--display-name', 'Driver'],
    getDatabaseUrl(databaseName),
  ).finally(() => dropDatabase(databaseName));

  expect(lines.at(-1)).toMatch(/^[a-z2-9]{12}$/);
});

test.each([
  [
    'Account STAFF already exists',
    ['create-user', 'STAFF', '--display-name', 'Other'],
  ],
  ['displayName is required', ['create-user', 'driver', '--display-name', ' ']],
  ['Account driver does not exist', ['disable-user', 'driver']],
])('exits with code 1 and the message "%s"', async (message, args) => {
  await expect(runCli(args)).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test('a missing DATABASE_URL is named', async () => {
  await expect(runCli(['list-users'], '')).rejects.toThrow(
    'DATABASE_URL: is required',
  );
});

test('reset-password prints a new temporary password on the last line', async () => {
  const lines = await runCli(['reset-password', 'staff']);

  const response = await logIn(server, 'staff', lines.at(-1));

  expect(response.body.user.mustChangePassword).toBe(true);
});

test('disable-user takes effect on the next request', async () => {
  await runCli(['disable-user', 'staff']);

  const response = await server.staffClient.get('/sales');

  expect(response.body.code).toBe('disabled');
});

test('enable-user lets a disabled account sign in', async () => {
  await server.context.pool.query('UPDATE users SET active = false');

  await runCli(['enable-user', 'staff']);

  await logIn(server, 'staff').expect(200);
});

test('grant-manager takes effect on the next request', async () => {
  await runCli(['grant-manager', 'staff']);

  await server.staffClient.get('/expenses').expect(200);
});

test('revoke-manager takes effect on the next request', async () => {
  await runCli(['revoke-manager', 'manager']);

  await server.managerClient.get('/expenses').expect(403);
});

test('list-users prints one line per account', async () => {
  expect(await runCli(['list-users'])).toEqual([
    'manager\tTest Manager\tmanager\tactive\town password',
    'staff\tTest Staff\tstaff\tactive\town password',
  ]);
});
