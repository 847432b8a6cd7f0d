import sharp from 'sharp';

import { drawScene } from '@kulis/dev/seed/scenes';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  fetchSuggestedNames,
  waitForEmbedding,
} from '@kulis/dev/testing/suggestions/suggestionQueries';

import { ResNetEmbedder } from './embeddings/ResNetEmbedder';
import { PhotoSuggestionService } from './PhotoSuggestionService';

let embedder;
const server = setUpTestServer({
  createSuggestionService(context) {
    embedder = new ResNetEmbedder(context.logger);
    return new PhotoSuggestionService(context, embedder);
  },
});

/** variant selects the backdrop, size and tilt. */
async function uploadDrawing(drawingName, variant) {
  const scene = Buffer.from(drawScene(drawingName, variant));
  return uploadTestPhoto(server, await sharp(scene).jpeg().toBuffer());
}

async function createRental() {
  const lines = [];
  for (const [itemName, drawingName] of [
    ['Opera hat', 'top-hat'],
    ['Summer dress', 'dress'],
    ['Old violin', 'violin'],
  ]) {
    const photoKey = await uploadDrawing(drawingName, 0);
    await waitForEmbedding(server.context.pool, photoKey);
    lines.push({ itemName, quantity: 1, unitPrice: '100.00', photoKey });
  }
  return createTestSale(server, { lines, status: 'OnRent' });
}

test('the classifier names a teapot without any history', async () => {
  const photoKey = await uploadDrawing('teapot', 1);

  expect(await fetchSuggestedNames(server, photoKey)).toEqual(['Teapot']);
});

test('a rented item is recognised on another backdrop', async () => {
  await createRental();
  const photoKey = await uploadDrawing('dress', 1);

  const names = await fetchSuggestedNames(server, photoKey);

  expect(names[0]).toBe('Summer dress');
});

test('a return photo on another backdrop matches its line', async () => {
  const sale = await createRental();
  const photoKey = await uploadDrawing('violin', 1);

  const response = await server.staffClient
    .post('/suggest/return-match')
    .send({ photoKey, saleId: sale.id });

  expect(response.body).toMatchObject({
    saleLineId: sale.lines[2].id,
    isConfidentMatch: true,
  });
});

test('a crashed model thread is replaced', async () => {
  await fetchSuggestedNames(server, await uploadDrawing('dress', 0));

  await embedder.worker.pool.threads[0].terminate();
  const photoKey = await uploadDrawing('teapot', 1);

  expect(await fetchSuggestedNames(server, photoKey)).toEqual(['Teapot']);
});
