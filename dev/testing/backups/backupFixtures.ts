import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { StorageConfig } from '@kulis/server/src/config';
import {
  type BackupResult,
  createBackup,
} from '@kulis/server/src/features/backups/createBackup';
import {
  restoreBackup,
  type RestoreResult,
} from '@kulis/server/src/features/backups/restoreBackup';

import { createDatabase, dropDatabase } from '../../server/databases';
import {
  startServerOnStorage,
  startTestServer,
  type TestServer,
} from '../server/testServer';
import { createTestStorage } from '../server/testStorage';

export interface BackupTestServer extends TestServer {
  storageConfig: StorageConfig;
  backupDirectory: string;
}

/** Registers jest hooks that give every test its own server, storage and empty backup directory. */
export function setUpBackupTestServer(): BackupTestServer {
  const server = {} as BackupTestServer;
  beforeEach(async () => {
    const storage = await createTestStorage();
    Object.assign(server, await startTestServer(storage), {
      storageConfig: {
        DATABASE_URL: storage.databaseUrl,
        MEDIA_DIRECTORY: storage.mediaDirectory,
      },
      backupDirectory: await mkdtemp(path.join(tmpdir(), 'kulis-backup-')),
    });
  });
  afterEach(async () => {
    await stopServer(server);
    await server.storage.remove();
    await rm(server.backupDirectory, { recursive: true, force: true });
  });
  return server;
}

export function backUpServer(server: BackupTestServer): Promise<BackupResult> {
  return createBackup(server.storageConfig, server.backupDirectory);
}

/** Stops the server, replaces its database with a new one and deletes its media directory. */
export async function eraseServer(server: BackupTestServer): Promise<void> {
  const databaseName = new URL(server.storage.databaseUrl).pathname.slice(1);
  await stopServer(server);
  await dropDatabase(databaseName);
  await createDatabase(databaseName);
  await rm(server.storage.mediaDirectory, { recursive: true });
}

/** Keeps the port, so that phones and test clients reach the new server. */
export async function restartServer(server: BackupTestServer): Promise<void> {
  const environment = { PORT: String(server.port) };
  await stopServer(server);
  Object.assign(
    server,
    await startServerOnStorage(server.storage, { environment }),
  );
}

export async function eraseAndRestoreServer(
  server: BackupTestServer,
  snapshotName?: string,
): Promise<RestoreResult> {
  await eraseServer(server);
  const result = await restoreBackup(
    server.storageConfig,
    server.backupDirectory,
    snapshotName,
  );
  await restartServer(server);
  return result;
}

async function stopServer(server: BackupTestServer): Promise<void> {
  if (!server.context.pool.ended) {
    await server.close();
  }
}
