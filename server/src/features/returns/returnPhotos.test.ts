import { randomUUID } from 'node:crypto';

import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

let sale;
let firstKey;
let secondKey;
let thirdKey;
beforeEach(async () => {
  sale = await createTestSale(server, { status: 'OnRent' });
  firstKey = await uploadTestPhoto(server);
  secondKey = await uploadTestPhoto(server);
  thirdKey = await uploadTestPhoto(server);
});

function saveCape(fields) {
  const line = {
    saleLineId: sale.lines[0].id,
    returnedQty: 2,
    condition: 'ok',
    ...fields,
  };
  return server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: [line] });
}

async function fetchCape() {
  return (await fetchSale(server, sale.id)).returnCheck.lines[0];
}

test('a line stores each of its photos once, in order', async () => {
  await saveCape({
    photoKey: firstKey,
    additionalPhotoKeys: [thirdKey, firstKey, secondKey],
  });

  expect(await fetchCape()).toMatchObject({
    photoKey: firstKey,
    additionalPhotoKeys: [thirdKey, secondKey],
  });
});

test('a save with only photoKey replaces the first photo and keeps the others', async () => {
  await saveCape({ photoKey: firstKey, additionalPhotoKeys: [secondKey] });

  await saveCape({ photoKey: thirdKey, expectedVersion: 1 });

  expect(await fetchCape()).toMatchObject({
    photoKey: thirdKey,
    additionalPhotoKeys: [secondKey],
  });
});

test('clearing photoKey makes the next photo the first', async () => {
  await saveCape({ photoKey: firstKey, additionalPhotoKeys: [secondKey] });

  await saveCape({ photoKey: null, expectedVersion: 1 });

  expect(await fetchCape()).toMatchObject({
    photoKey: secondKey,
    additionalPhotoKeys: null,
  });
});

test('two people who photographed the same undamaged line keep all their photos', async () => {
  await saveCape({ photoKey: firstKey, additionalPhotoKeys: [secondKey] });

  await saveCape({ photoKey: thirdKey, additionalPhotoKeys: null });

  expect(await fetchCape()).toMatchObject({
    photoKey: thirdKey,
    additionalPhotoKeys: [firstKey, secondKey],
  });
});

test('an unknown additional photo is named by its index', async () => {
  const response = await saveCape({
    additionalPhotoKeys: [firstKey, randomUUID()],
  });

  expect(response.body.fieldErrors).toEqual({
    'lines.0.additionalPhotoKeys.1': 'unknown_reference',
  });
});

test('51 photos are rejected', async () => {
  const response = await saveCape({
    photoKey: firstKey,
    additionalPhotoKeys: Array(50).fill(secondKey),
  });

  expect(response.body.fieldErrors).toEqual({
    'lines.0.additionalPhotoKeys': 'too_many_return_photos',
  });
});
