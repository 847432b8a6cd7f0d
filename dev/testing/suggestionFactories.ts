import { setTimeout } from 'node:timers/promises';

import type { Pool } from 'pg';

import { PhotoSuggestionService } from '@kulis/server/src/features/suggestions/PhotoSuggestionService';
import type { SuggestionContext } from '@kulis/server/src/features/suggestions/suggestionService';

import { FakePhotoEmbedder } from './FakePhotoEmbedder';
import { createPhotoBytes, uploadTestPhoto } from './mediaFactories';
import type { TestServer } from './testServer';

const POLL_INTERVAL_MS = 20;

/** The real service over FakePhotoEmbedder, for `setUpTestServer({ createSuggestionService })`. */
export function createSuggestionService(
  context: SuggestionContext,
): PhotoSuggestionService {
  return new PhotoSuggestionService(context, new FakePhotoEmbedder());
}

export async function waitForEmbedding(
  pool: Pool,
  photoKey: string,
): Promise<void> {
  const statement = 'SELECT FROM photo_embeddings WHERE photo_key = $1';
  while ((await pool.query(statement, [photoKey])).rowCount === 0) {
    await setTimeout(POLL_INTERVAL_MS);
  }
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
