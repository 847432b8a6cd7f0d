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

function downloadFile(size) {
  return server.staffClient.get(`/media/${key}`).query({ size });
}

test.each([
  ['deleted', fs.rm],
  ['truncated', truncateFile],
  ['corrupted', overwriteFirstByte],
])('a %s original is not served', async (_description, damageFile) => {
  await damageFile(getFilePath('original'));

  await downloadFile('original').expect(500);
});

describe.each([
  ['deleted', fs.rm],
  ['truncated', truncateFile],
])('the download of a %s thumbnail', (_description, damageFile) => {
  let expectedContent;

  beforeEach(async () => {
    expectedContent = await fs.readFile(getFilePath('thumbnail'));
    await damageFile(getFilePath('thumbnail'));
  });

  test('regenerates it', async () => {
    const response = await downloadFile('thumbnail').expect(200);

    expect(response.body).toEqual(expectedContent);
  });

  test('repairs its file', async () => {
    await downloadFile('thumbnail').expect(200);

    expect(await fs.readFile(getFilePath('thumbnail'))).toEqual(
      expectedContent,
    );
  });

  test('fails when the original is damaged too', async () => {
    await truncateFile(getFilePath('original'));

    await downloadFile('thumbnail').expect(500);
  });
});

test.each([
  ['deleted', 'original', fs.rm],
  ['deleted', 'thumbnail', fs.rm],
  ['truncated', 'original', truncateFile],
  ['truncated', 'thumbnail', truncateFile],
  ['corrupted', 'original', overwriteFirstByte],
])(
  'a %s %s is written again by a repeated upload',
  async (_description, size, damageFile) => {
    const expectedContent = await fs.readFile(getFilePath(size));
    await damageFile(getFilePath(size));

    await uploadPhoto('firebrick');

    expect(await fs.readFile(getFilePath(size))).toEqual(expectedContent);
  },
);

test('another photo does not replace a lost file', async () => {
  await fs.rm(getFilePath('original'));

  const response = await uploadPhoto('navy');

  expect(response.body.code).toBe('idempotency_key_reused');
  await expect(fs.access(getFilePath('original'))).rejects.toThrow('ENOENT');
});
