import { randomUUID } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createPdfBytes } from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestDeployment } from '@kulis/dev/testing/server/testServerProcesses';

const KEY = randomUUID();

const deployment = setUpTestDeployment();
let server;
let markerPath;

beforeEach(async () => {
  markerPath = path.join(deployment.storage.mediaDirectory, 'full-disk');
  server = await deployment.startServer({
    NODE_OPTIONS: `--require "${require.resolve('@kulis/dev/testing/server/fullDiskPreload.js')}"`,
    FULL_DISK_MARKER: markerPath,
  });
  await writeFile(markerPath, '1000');
});

function uploadPdf() {
  return server.staffClient
    .post('/media')
    .set('Idempotency-Key', KEY)
    .attach('file', createPdfBytes(2000), 'invoice.pdf');
}

test('an upload to a full disk gets storage_full and is not recorded', async () => {
  await uploadPdf().expect(507, {
    code: 'storage_full',
    message: 'The server has no free disk space',
  });

  await server.staffClient.get(`/media/${KEY}`).expect(404);
});

test('an upload to a full disk leaves no partial file', async () => {
  await uploadPdf();

  expect(
    (
      await readdir(deployment.storage.mediaDirectory, { recursive: true })
    ).sort(),
  ).toEqual(['full-disk', 'installation-id', 'tmp']);
});

test('the same upload succeeds once there is space', async () => {
  await uploadPdf();
  await rm(markerPath);

  await uploadPdf().expect(201);

  await server.staffClient
    .get(`/media/${KEY}`)
    .expect('Content-Length', '2000');
});

test('/health reports a full disk', async () => {
  await server.anonymousClient.get('/health').expect(507);
});

test('/health recovers once there is space', async () => {
  await server.anonymousClient.get('/health');
  await rm(markerPath);

  await server.anonymousClient.get('/health').expect(204);
});
