import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { FakePhotoEmbedder } from '@kulis/dev/testing/suggestions/FakePhotoEmbedder';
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
