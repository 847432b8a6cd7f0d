import sharp from 'sharp';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';

import { openPhoto } from './photoDecoder';

test('decoding caches nothing, even after a worker thread has enabled the cache', async () => {
  const photo = await createPhotoBytes();
  sharp.cache(true);

  await openPhoto(photo).resize(32).toBuffer();

  expect(sharp.cache().items.current).toBe(0);
});
