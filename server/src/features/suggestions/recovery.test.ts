import { rm, writeFile } from 'node:fs/promises';

import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';
import { FakePhotoEmbedder } from '@kulis/dev/testing/suggestions/FakePhotoEmbedder';
import { waitForEmbedding } from '@kulis/dev/testing/suggestions/suggestionQueries';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { runTransaction } from '../../db/transaction';
import { PhotoSuggestionService } from './PhotoSuggestionService';

// The server's stub computes no embeddings, so startService() finds the state after a restart.
const server = setUpTestServer();
let service;

function startService(embedder = new FakePhotoEmbedder()) {
  service = new PhotoSuggestionService(server.context, embedder);
  // The server closes context.suggestionService after each test.
  server.context.suggestionService = service;
}

function createFailingEmbedder() {
  const embedder = new FakePhotoEmbedder();
  jest
    .spyOn(embedder, 'embedPixels')
    .mockRejectedValue(new Error('worker exited'));
  return embedder;
}

async function createCapeSale(lineCount = 1) {
  const lines = [];
  for (let count = 0; count < lineCount; count++) {
    lines.push({
      itemName: 'Velvet cape',
      quantity: 1,
      unitPrice: '100.00',
      photoKey: await uploadTestPhoto(server),
    });
  }
  return createTestSale(server, { lines });
}

function getOriginalPath(photoKey) {
  return server.context.mediaStore.getFilePath(photoKey, 'original');
}

async function suggestForNewPhoto() {
  return service.suggestItems({
    photoKey: await uploadTestPhoto(server),
    language: 'en',
  });
}

test('photos without an embedding become examples after a start', async () => {
  const sale = await createCapeSale();

  startService();
  await waitForEmbedding(server.context.pool, sale.lines[0].photoKey);

  expect(await suggestForNewPhoto()).toMatchObject([
    { itemName: 'Velvet cape' },
  ]);
});

test('a restart rebuilds the index without computing stored embeddings again', async () => {
  const [{ photoKey }] = (await createCapeSale()).lines;
  startService();
  await waitForEmbedding(server.context.pool, photoKey);
  await service.close();
  const embedder = new FakePhotoEmbedder();
  jest.spyOn(embedder, 'embedPixels');

  startService(embedder);
  const suggestions = await service.suggestItems({ photoKey, language: 'en' });

  expect(suggestions).toMatchObject([{ itemName: 'Velvet cape' }]);
  expect(embedder.embedPixels).not.toHaveBeenCalled();
});

test('a new model version computes the embeddings again', async () => {
  const { pool } = server.context;
  const photoKey = await uploadTestPhoto(server);
  startService(new FakePhotoEmbedder('fake-1'));
  await waitForEmbedding(pool, photoKey);
  await service.close();
  const selectVersions = () =>
    pool.query('SELECT model_version FROM photo_embeddings ORDER BY id');

  startService(new FakePhotoEmbedder('fake-2'));
  await waitUntil(async () => (await selectVersions()).rowCount > 1);

  expect((await selectVersions()).rows).toEqual([
    { model_version: 'fake-1' },
    { model_version: 'fake-2' },
  ]);
});

describe('an embedding without a texture vector, as release 1.0.0 stored it', () => {
  let sale;
  let photoKey;
  let storedIds;

  beforeEach(async () => {
    sale = await createCapeSale();
    photoKey = sale.lines[0].photoKey;
    startService();
    await waitForEmbedding(server.context.pool, photoKey);
    await service.close();
    ({ rows: storedIds } = await server.context.pool.query(
      'UPDATE photo_embeddings SET texture_vector = NULL RETURNING id',
    ));
  });

  test('is completed in the background under the same id', async () => {
    const selectCompleteIds = () =>
      server.context.pool.query(
        'SELECT id FROM photo_embeddings WHERE texture_vector IS NOT NULL',
      );

    startService();
    await waitUntil(async () => (await selectCompleteIds()).rowCount > 0);

    expect((await selectCompleteIds()).rows).toEqual(storedIds);
  });

  test('gives a name without inference', async () => {
    startService(createFailingEmbedder());

    expect(
      await service.suggestItems({ photoKey, language: 'en' }),
    ).toMatchObject([{ itemName: 'Velvet cape', isLikelyMatch: true }]);
  });

  test('gives a return match without inference', async () => {
    startService(createFailingEmbedder());

    expect(
      await service.matchReturnPhoto({ photoKey, saleId: sale.id }),
    ).toMatchObject({ isConfidentMatch: true });
  });
});

test.each([
  ['a missing', filePath => rm(filePath)],
  ['an undecodable', filePath => writeFile(filePath, 'not an image')],
])('%s file does not stall the backlog', async (_kind, damageFile) => {
  await setServerTime(server, '2027-03-01T09:00:00Z');
  const sale = await createCapeSale();
  // The backlog starts with the newest photo.
  await setServerTime(server, '2027-03-02T09:00:00Z');
  await damageFile(getOriginalPath(await uploadTestPhoto(server)));

  startService();
  await waitForEmbedding(server.context.pool, sale.lines[0].photoKey);

  expect(await suggestForNewPhoto()).toMatchObject([
    { itemName: 'Velvet cape' },
  ]);
});

test('a return match ranks a line with a missing photo file last', async () => {
  const sale = await createCapeSale(2);
  const [damagedLine, intactLine] = sale.lines;
  await rm(getOriginalPath(damagedLine.photoKey));
  const photoKey = await uploadTestPhoto(server);
  startService();

  const match = await service.matchReturnPhoto({ photoKey, saleId: sale.id });

  expect(match.candidateSaleLineIds).toEqual([intactLine.id, damagedLine.id]);
});

test('a failed inference is reported as suggestions_unavailable', async () => {
  startService(createFailingEmbedder());

  await expect(suggestForNewPhoto()).rejects.toMatchObject({
    body: { code: 'suggestions_unavailable' },
  });
});

test('the index is rebuilt after its thread crashes', async () => {
  await createCapeSale();
  startService();
  await waitUntil(async () => (await suggestForNewPhoto()).length > 0);

  await service.index.worker.pool.threads[0].terminate();

  expect(await suggestForNewPhoto()).toMatchObject([
    { itemName: 'Velvet cape' },
  ]);
});

test('find by photo is unavailable while the index is incomplete', async () => {
  const [{ photoKey }] = (await createCapeSale()).lines;
  startService();
  jest.spyOn(service.index, 'loadNewEntries').mockResolvedValue(false);

  await expect(service.findSalesByPhoto(photoKey)).rejects.toMatchObject({
    body: { code: 'suggestions_unavailable' },
  });
});

test('an embedding that lost its database connection is computed again on request', async () => {
  const { pool, logger } = server.context;
  const logWarning = jest.spyOn(logger, 'warn');
  const [{ photoKey }] = (await createCapeSale()).lines;
  await runTransaction(pool, async client => {
    await client.query('LOCK TABLE photo_embeddings IN SHARE MODE');
    startService();
    await waitUntil(async () => {
      const { rowCount } = await client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
      );
      return rowCount > 0;
    });
    await waitUntil(() =>
      logWarning.mock.calls.flat().includes('Embedding failed'),
    );
  });

  const suggestions = await service.suggestItems({ photoKey, language: 'en' });

  expect(suggestions).toMatchObject([{ itemName: 'Velvet cape' }]);
});
