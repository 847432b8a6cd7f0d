import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createSuggestionService,
  insertPhotoCopies,
  uploadEmbeddedPhoto,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

import { PhotoIndex } from './PhotoIndex';

const server = setUpTestServer({ createSuggestionService });
const QUERY = { vector: new Uint8Array(64).fill(1), count: 10 };
let index;

afterEach(() => index.close());

test('a load is incomplete while more entries remain than a request waits for', async () => {
  await insertPhotoCopies(
    server,
    await uploadEmbeddedPhoto(server, 'red'),
    900,
  );
  index = new PhotoIndex(server.context, 'fake-1');

  expect(await index.loadNewEntries()).toBe(false);
  expect(await index.loadNewEntries(Infinity)).toBe(true);
});

test('concurrent loads add an entry once', async () => {
  await uploadEmbeddedPhoto(server, 'red');
  index = new PhotoIndex(server.context, 'fake-1');

  await Promise.all([index.loadNewEntries(), index.loadNewEntries()]);

  expect(await index.findNearestIds(QUERY)).toHaveLength(1);
});

test('embeddings of another model version are not indexed', async () => {
  await uploadEmbeddedPhoto(server, 'red');
  index = new PhotoIndex(server.context, 'fake-2');

  await index.loadNewEntries();

  expect(await index.findNearestIds(QUERY)).toHaveLength(0);
});
