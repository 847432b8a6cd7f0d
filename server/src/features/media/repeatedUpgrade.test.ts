import { readFile } from 'node:fs/promises';

import { setUpUpgradedServer } from '@kulis/dev/testing/releases/releasedData';
import { runAdminCommand } from '@kulis/dev/testing/server/adminCommand';
import { createTestStorage } from '@kulis/dev/testing/server/testStorage';

import { connectDatabase } from '../../db/pool';
import { openMediaStore } from './mediaDirectory';

const RELEASED_DUMP_PATH =
  require.resolve('@kulis/dev/testing/releases/1.0.0/database.sql');

const server = setUpUpgradedServer();
let rollbackStorage;

beforeEach(async () => {
  rollbackStorage = await createTestStorage('template0');
  const client = await connectDatabase(rollbackStorage.databaseUrl);
  await client
    .query(await readFile(RELEASED_DUMP_PATH, 'utf8'))
    .finally(() => client.end());
});

afterEach(() => rollbackStorage.remove());

test('an upgrade after a rollback to 1.0.0 accepts the directory that the first upgrade marked', async () => {
  // Every account command migrates first.
  await runAdminCommand(['list-users'], {
    DATABASE_URL: rollbackStorage.databaseUrl,
  });
  const client = await connectDatabase(rollbackStorage.databaseUrl);

  const mediaStore = await openMediaStore(
    client,
    server.storage.mediaDirectory,
  ).finally(() => client.end());

  expect(mediaStore.directory).toBe(server.storage.mediaDirectory);
});
