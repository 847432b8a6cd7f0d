import { randomUUID } from 'node:crypto';

import {
  createPhotoBytes,
  uploadTestPdf,
} from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function uploadPhoto(query, key = randomUUID()) {
  await server.staffClient
    .post('/media')
    .set('Idempotency-Key', key)
    .query(query)
    .attach('file', await createPhotoBytes(), 'photo.jpg')
    .expect(201);
  return key;
}

function requestDetails(keys) {
  return server.managerClient
    .get('/photo-details')
    .query({ keys: keys.join(',') });
}

function getTimestamp(hoursFromNow) {
  const nowMs = server.context.clock.getNow().getTime();
  return new Date(nowMs + hoursFromNow * 3_600_000).toISOString();
}

test('a photo that arrives a day late keeps its author and the time it was taken', async () => {
  const takenAt = getTimestamp(-24);
  const key = await uploadPhoto({ takenAt, source: 'camera' });

  const { body } = await requestDetails([key]);

  expect(body.photos).toEqual([
    { key, authorName: 'Test Staff', takenAt, source: 'camera' },
  ]);
});

test.each([
  ['no time', () => undefined],
  ['a future time', () => getTimestamp(24)],
])('a photo with %s gets the time of its upload', async (_name, getTakenAt) => {
  const key = await uploadPhoto({ takenAt: getTakenAt() });

  const { body } = await requestDetails([key]);

  const { rows } = await server.context.pool.query(
    'SELECT created_at FROM media',
  );
  expect(body.photos[0].takenAt).toBe(rows[0].created_at);
});

test('an upload that app 1.0.0 sent can be repeated with a time', async () => {
  const key = await uploadPhoto({});

  await uploadPhoto({ takenAt: getTimestamp(-1) }, key);

  expect((await requestDetails([key])).body.photos).toHaveLength(1);
});

test('unknown keys and PDFs are left out', async () => {
  const keys = [randomUUID(), await uploadTestPdf(server)];

  expect((await requestDetails(keys)).body).toEqual({ photos: [] });
});

test('more than 100 keys are rejected', async () => {
  const keys = Array.from({ length: 101 }, () => randomUUID());

  expect((await requestDetails(keys)).status).toBe(422);
});
