import { readdirSync, readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';

import supertest from 'supertest';

import { logIn } from '../accounts/accountRequests';
import { createTestClient } from '../accounts/testUsers';
import type { FakeDevice } from '../device/FakeDevice';
import { startServerOnStorage, type TestServer } from '../server/testServer';
import { createTestStorage } from '../server/testStorage';

const RELEASE_DIRECTORY = path.join(__dirname, '1.0.0');

/** Each line of the file is a key, a tab and a value. */
export function readReleasedEntries(fileName: string): string[][] {
  return readFileSync(path.join(RELEASE_DIRECTORY, fileName), 'utf8')
    .trim()
    .split('\n')
    .map(line => line.split('\t'));
}

/** Starts on a copy of the released media and database, after the migrations that an upgrade runs. */
async function startUpgradedServer(
  templateName: string | undefined,
): Promise<TestServer> {
  const storage = await createTestStorage(templateName);
  await cp(path.join(RELEASE_DIRECTORY, 'media'), storage.mediaDirectory, {
    recursive: true,
  });
  const server = await startServerOnStorage(storage);
  const anonymousClient = supertest.agent(server.url);
  const staff = (await logIn({ anonymousClient }, 'staff')).body.user;
  const manager = (await logIn({ anonymousClient }, 'manager')).body.user;
  return {
    ...server,
    staff,
    manager,
    anonymousClient,
    staffClient: await createTestClient(server, staff),
    managerClient: await createTestClient(server, manager),
  };
}

/** Registers jest hooks that give every test an upgraded copy of the released server. */
export function setUpUpgradedServer(
  templateName = process.env.UPGRADED_TEMPLATE_DATABASE_NAME,
): TestServer {
  const server = {} as TestServer;
  beforeEach(async () => {
    Object.assign(server, await startUpgradedServer(templateName));
  });
  afterEach(async () => {
    await server.close();
    await server.storage.remove();
  });
  return server;
}

/** Fills the device with the storage, session and files of the released phone. */
export function installReleasedPhoneData(device: FakeDevice): void {
  for (const [key, value] of readReleasedEntries('phone/records.tsv')) {
    device.keyValueStorage.entries.set(key, value);
  }
  for (const [key, value] of readReleasedEntries('phone/keychain.tsv')) {
    device.secureStorage.entries.set(key, value);
  }
  const documentsDirectory = path.join(RELEASE_DIRECTORY, 'phone/documents');
  for (const fileName of readdirSync(documentsDirectory)) {
    device.fileStore.writeFile(
      { directory: 'documents', fileName },
      readFileSync(path.join(documentsDirectory, fileName)),
    );
  }
}
