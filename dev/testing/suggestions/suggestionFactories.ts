import type { SaleLineInput } from '@kulis/domain';
import { PhotoSuggestionService } from '@kulis/server/src/features/suggestions/PhotoSuggestionService';
import type { SuggestionContext } from '@kulis/server/src/features/suggestions/suggestionService';

import { createPhotoBytes, uploadTestPhoto } from '../media/mediaFactories';
import type { TestServer } from '../server/testServer';
import { FakePhotoEmbedder } from './FakePhotoEmbedder';
import { waitForEmbedding } from './suggestionQueries';

/** The real service over FakePhotoEmbedder, for `setUpTestServer({ createSuggestionService })`. */
export function createSuggestionService(
  context: SuggestionContext,
): PhotoSuggestionService {
  return new PhotoSuggestionService(context, new FakePhotoEmbedder());
}

/** Uploads a photo of one CSS colour and returns its key once the server has embedded it. */
export async function uploadEmbeddedPhoto(
  server: TestServer,
  color: string,
): Promise<string> {
  const photoKey = await uploadTestPhoto(
    server,
    await createPhotoBytes({ color }),
  );
  await waitForEmbedding(server.context.pool, photoKey);
  return photoKey;
}

/** Returns the input of a line whose photo has one CSS colour. */
export async function createPhotoLine(
  server: TestServer,
  itemName: string,
  color: string,
): Promise<SaleLineInput> {
  const photoKey = await uploadEmbeddedPhoto(server, color);
  return { itemName, quantity: 2, unitPrice: '150.50', photoKey };
}

/** Stores unnamed copies of an embedded photo, without files. Each vector differs slightly in one component. */
export async function insertPhotoCopies(
  server: TestServer,
  photoKey: string,
  copyCount: number,
): Promise<void> {
  await server.context.pool.query(
    `WITH copies AS (
       INSERT INTO media (key, kind, content_type, byte_count, content_hash, created_by, created_at)
       SELECT gen_random_uuid(), kind, content_type, byte_count, content_hash, created_by, created_at
       FROM media, generate_series(1, $2) WHERE key = $1
       RETURNING key
     )
     INSERT INTO photo_embeddings (photo_key, model_version, vector, texture_vector, color_histogram, label_probabilities)
     SELECT copies.key, model_version, set_byte(vector, number % 12, 10 + number / 4), texture_vector, color_histogram, label_probabilities
     FROM (SELECT key, row_number() OVER ()::integer AS number FROM copies) AS copies, photo_embeddings
     WHERE photo_key = $1`,
    [photoKey, copyCount],
  );
}
