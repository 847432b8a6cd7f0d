import fs from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';

import {
  backUpServer,
  eraseAndRestoreServer,
  setUpBackupTestServer,
} from '@kulis/dev/testing/backups/backupFixtures';
import { uploadTestPdf } from '@kulis/dev/testing/media/mediaFactories';

import { verifyBackup } from './verifyBackup';

const server = setUpBackupTestServer();
let serverPath;
let copyPath;

beforeEach(async () => {
  const key = await uploadTestPdf(server);
  serverPath = server.context.mediaStore.getFilePath(key, 'original');
  copyPath = path.join(
    server.backupDirectory,
    `media/${key.slice(0, 2)}/${key}.original`,
  );
});

afterEach(() => jest.restoreAllMocks());

/** Fails every read of damagedPath with EIO. */
function mockBadSector(damagedPath) {
  const error = Object.assign(new Error('EIO: i/o error, read'), {
    code: 'EIO',
  });
  const { createReadStream } = fs;
  const { readFile } = fs.promises;
  jest
    .spyOn(fs, 'createReadStream')
    .mockImplementation((filePath, options) =>
      filePath === damagedPath
        ? new Readable().destroy(error)
        : createReadStream(filePath, options),
    );
  jest
    .spyOn(fs.promises, 'readFile')
    .mockImplementation((filePath, options) =>
      filePath === damagedPath
        ? Promise.reject(error)
        : readFile(filePath, options),
    );
}

test('a backup completes and reports an unreadable file of the server', async () => {
  mockBadSector(serverPath);

  const { lostPaths } = await backUpServer(server);

  expect(lostPaths).toEqual([serverPath]);
});

test('verification reports an unreadable copy', async () => {
  await backUpServer(server);
  mockBadSector(copyPath);

  const { damagedPaths } = await verifyBackup(server.backupDirectory);

  expect(damagedPaths).toEqual([copyPath]);
});

test('a restore completes and reports an unreadable copy', async () => {
  await backUpServer(server);
  mockBadSector(copyPath);

  const { damagedPaths } = await eraseAndRestoreServer(server);

  expect(damagedPaths).toEqual([copyPath]);
});
