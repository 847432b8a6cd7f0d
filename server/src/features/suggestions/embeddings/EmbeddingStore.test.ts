import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { FakePhotoEmbedder } from '@kulis/dev/testing/suggestions/FakePhotoEmbedder';
import { waitForEmbedding } from '@kulis/dev/testing/suggestions/suggestionQueries';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { PhotoSuggestionService } from '../PhotoSuggestionService';

let resumeInference;
const server = setUpTestServer({
  createSuggestionService(context) {
    const embedder = new FakePhotoEmbedder();
    const resumption = new Promise(resolve => {
      resumeInference = resolve;
    });
    embedder.embedPixels = async pixels => {
      await resumption;
      return new FakePhotoEmbedder().embedPixels(pixels);
    };
    return new PhotoSuggestionService(context, embedder);
  },
});

async function selectEmbeddedPhotoKeys() {
  const { rows } = await server.context.pool.query(
    'SELECT photo_key FROM photo_embeddings ORDER BY id',
  );
  return rows.map(row => row.photo_key);
}

test('photos uploaded during a slow inference are all embedded afterwards, in order', async () => {
  const photoKeys = [];
  for (let count = 0; count < 10; count++) {
    photoKeys.push(await uploadTestPhoto(server));
  }

  resumeInference();
  await waitUntil(async () => (await selectEmbeddedPhotoKeys()).length === 10);

  expect(await selectEmbeddedPhotoKeys()).toEqual(photoKeys);
});

test('an abandoned return match does not embed the photos of its sale', async () => {
  const photoKey = await uploadTestPhoto(server);
  const linePhotoKey = await uploadTestPhoto(server);
  const sale = await createTestSale(server, {
    lines: [
      {
        itemName: 'Cape',
        quantity: 1,
        unitPrice: '10',
        photoKey: linePhotoKey,
      },
    ],
  });
  resumeInference();
  await waitForEmbedding(server.context.pool, linePhotoKey);
  await server.context.pool.query(
    'DELETE FROM photo_embeddings WHERE photo_key = $1',
    [linePhotoKey],
  );

  await server.context.suggestionService
    .matchReturnPhoto({ photoKey, saleId: sale.id }, AbortSignal.abort())
    .catch(() => undefined);

  expect(await selectEmbeddedPhotoKeys()).toEqual([photoKey]);
});
