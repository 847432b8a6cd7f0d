import {
  backUpServer,
  eraseAndRestoreServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';

import { startRestoreCheckJob } from './restoreCheckJob';

const server = setUpBackupTestServer();

test('a restore after the start of the server is reported', async () => {
  const onRestore = jest.fn();
  await server.context.pool.query(
    'INSERT INTO restores (restored_at, backup_created_at) VALUES (now(), now())',
  );

  await startRestoreCheckJob(server.context, onRestore).stop();

  expect(onRestore).toHaveBeenCalledTimes(1);
});

test('a restore before the start of the server is not reported', async () => {
  const onRestore = jest.fn();
  await backUpServer(server);
  await eraseAndRestoreServer(server);

  await startRestoreCheckJob(server.context, onRestore).stop();

  expect(onRestore).not.toHaveBeenCalled();
});
