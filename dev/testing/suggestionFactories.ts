import type { SaleLineInput } from '@kulis/domain';
import { PhotoSuggestionService } from '@kulis/server/src/features/suggestions/PhotoSuggestionService';
import type { SuggestionContext } from '@kulis/server/src/features/suggestions/suggestionService';

import { FakePhotoEmbedder } from './FakePhotoEmbedder';
import { createPhotoBytes, uploadTestPhoto } from './mediaFactories';
import { waitForEmbedding } from './suggestionQueries';
import type { TestServer } from './testServer';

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
