import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import {
  createPdfBytes,
  uploadTestPdf,
} from '@kulis/dev/testing/media/mediaFactories';
import { startTestServer } from '@kulis/dev/testing/server/testServer';
import { createTestStorage } from '@kulis/dev/testing/server/testStorage';

import { openMediaStore } from './mediaDirectory';

const KEY = randomUUID();

let storage;
let server;
let mountPoint;

beforeEach(async () => {
  storage = await createTestStorage();
  mountPoint = path.join(storage.mediaDirectory, 'media');
  server = await startTestServer({ ...storage, mediaDirectory: mountPoint });
});

afterEach(async () => {
  await server.close();
  await storage.remove();
});

/** Leaves the tmp directory that release 1.0.0 created in a mount point. */
async function unmountVolume() {
  await fs.rename(mountPoint, `${mountPoint}.volume`);
  await fs.mkdir(path.join(mountPoint, 'tmp'), { recursive: true });
}

async function mountVolume() {
  await fs.rm(mountPoint, { recursive: true });
  await fs.rename(`${mountPoint}.volume`, mountPoint);
}

function openMountPoint() {
  return openMediaStore(server.context.pool, mountPoint);
}

function uploadPdf() {
  return server.staffClient
    .post('/media')
    .set('Idempotency-Key', KEY)
    .attach('file', createPdfBytes(), 'invoice.pdf');
}

describe('at start-up', () => {
  test('an unmounted volume is rejected', async () => {
    await unmountVolume();

    await expect(openMountPoint()).rejects.toThrow(
      /installation-id must hold .+, but is missing/,
    );
  });

  test("another database's directory is rejected", async () => {
    await fs.writeFile(path.join(mountPoint, 'installation-id'), 'other-id\n');

    await expect(openMountPoint()).rejects.toThrow('but holds "other-id"');
  });

  test('the directory is accepted at a new path', async () => {
    await fs.rename(mountPoint, `${mountPoint}.moved`);

    const mediaStore = await openMediaStore(
      server.context.pool,
      `${mountPoint}.moved`,
    );

    expect(mediaStore.directory).toBe(`${mountPoint}.moved`);
  });
});

describe('while the volume of a running server is unmounted', () => {
  test('an upload gets media_unavailable and stores nothing', async () => {
    await unmountVolume();

    const response = await uploadPdf().expect(503);

    expect(response.body.code).toBe('media_unavailable');
    expect(await fs.readdir(mountPoint, { recursive: true })).toEqual(['tmp']);
  });

  test('a download gets media_unavailable', async () => {
    await uploadPdf();
    await unmountVolume();

    const response = await server.staffClient.get(`/media/${KEY}`).expect(503);

    expect(response.body.code).toBe('media_unavailable');
  });

  test('a failed upload succeeds after the next mount', async () => {
    await unmountVolume();
    await uploadPdf();
    await mountVolume();

    await uploadPdf().expect(201);

    await server.staffClient.get(`/media/${KEY}`).expect(200);
  });
});

describe('a directory without a marker, as release 1.0.0 left it,', () => {
  let keys;

  beforeEach(async () => {
    keys = await Promise.all([1, 2, 3].map(() => uploadTestPdf(server)));
    await fs.rm(path.join(mountPoint, 'installation-id'));
    await server.context.pool.query(
      'UPDATE installation SET has_media_directory = false',
    );
  });

  function deleteFile(key) {
    return fs.rm(server.context.mediaStore.getFilePath(key, 'original'));
  }

  test('is adopted although a file is lost', async () => {
    await deleteFile(keys[0]);

    await openMountPoint();

    await uploadPdf().expect(201);
  });

  test('is rejected when it lacks most files', async () => {
    await deleteFile(keys[0]);
    await deleteFile(keys[1]);

    await expect(openMountPoint()).rejects.toThrow('it has only 1 of 3 files');
  });

  test('is adopted after a start with the volume unmounted', async () => {
    await unmountVolume();
    await expect(openMountPoint()).rejects.toThrow('it has only 0 of 3 files');
    await mountVolume();

    await openMountPoint();

    await uploadPdf().expect(201);
  });

  test('is rejected by a database without media', async () => {
    await server.context.pool.query('DELETE FROM media');

    await expect(openMountPoint()).rejects.toThrow(
      'it has media files, but the database has none',
    );
  });
});
