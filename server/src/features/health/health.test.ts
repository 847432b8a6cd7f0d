import { readdir, rename } from 'node:fs/promises';
import path from 'node:path';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

test.each(['get', 'head'])(
  '%s /health returns 204 without a token',
  async method => {
    await server.anonymousClient[method]('/health').expect(204);
  },
);

test('/health leaves no file in the media directory', async () => {
  await server.anonymousClient.get('/health');

  expect(
    await readdir(path.join(server.storage.mediaDirectory, 'tmp')),
  ).toEqual([]);
});

test('/health reports an unmounted media directory', async () => {
  const { mediaDirectory } = server.storage;
  await rename(mediaDirectory, `${mediaDirectory}-unmounted`);

  const response = await server.anonymousClient.get('/health');
  await rename(`${mediaDirectory}-unmounted`, mediaDirectory);

  expect(response.body.code).toBe('media_unavailable');
});
