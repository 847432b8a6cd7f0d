import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';

import { pino } from 'pino';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer({ logger: pino({ level: 'silent' }) });
let key;

beforeEach(async () => {
  key = randomUUID();
  await uploadPhoto('firebrick');
});

async function uploadPhoto(color) {
  const content = await createPhotoBytes({ color });
  return server.staffClient
    .post('/media')
    .set('Idempotency-Key', key)
    .attach('file', content, 'photo.jpg');
}

function getFilePath(size) {
  return server.context.mediaStore.getFilePath(key, size);
}

function truncateFile(filePath) {
  return fs.truncate(filePath, 100);
}

function overwriteFirstByte(filePath) {
  return fs.writeFile(filePath, 'x', { flag: 'r+' });
}

describe.each([
  ['deleted', 'original', fs.rm],
  ['deleted', 'thumbnail', fs.rm],
  ['truncated', 'original', truncateFile],
  ['truncated', 'thumbnail', truncateFile],
  ['corrupted', 'original', overwriteFirstByte],
])('a %s %s', (_description, size, damageFile) => {
  test('is not served', async () => {
    await damageFile(getFilePath(size));

    await server.staffClient.get(`/media/${key}`).query({ size }).expect(500);
  });

  test('is written again by a repeated upload', async () => {
    const expectedContent = await fs.readFile(getFilePath(size));
    await damageFile(getFilePath(size));

    await uploadPhoto('firebrick');

    const response = await server.staffClient
      .get(`/media/${key}`)
      .query({ size });
    expect(response.body).toEqual(expectedContent);
  });
});

test('another photo does not replace a lost file', async () => {
  await fs.rm(getFilePath('original'));

  const response = await uploadPhoto('navy');

  expect(response.body.code).toBe('idempotency_key_reused');
  await expect(fs.access(getFilePath('original'))).rejects.toThrow('ENOENT');
});
