import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { FakePhotoEmbedder } from '@kulis/dev/testing/suggestions/FakePhotoEmbedder';
import { createReturnedSale } from '@kulis/dev/testing/suggestions/returnedSale';
import {
  createPhotoLine,
  uploadEmbeddedPhoto,
} from '@kulis/dev/testing/suggestions/suggestionFactories';
import {
  fetchRentalMatches,
  fetchReturnMatch,
  fetchSuggestions,
} from '@kulis/dev/testing/suggestions/suggestionQueries';

import { PhotoSuggestionService } from './PhotoSuggestionService';

let embedder;
const server = setUpTestServer({
  createSuggestionService(context) {
    embedder = new FakePhotoEmbedder();
    return new PhotoSuggestionService(context, embedder);
  },
});

/** The "Cape" is red in its line's photo and green in its return photo. */
async function createEarlierRental(result) {
  const returnPhotoKey = await uploadEmbeddedPhoto(server, 'green');
  const lines = [await createPhotoLine(server, 'Cape', 'red')];
  const sale = await createReturnedSale(
    server,
    lines,
    [returnPhotoKey],
    result,
  );
  return { sale, returnPhotoKey, itemId: await fetchItemId('Cape') };
}

async function fetchItemId(search) {
  const response = await server.staffClient.get('/items').query({ search });
  return response.body.items[0].id;
}

function updateItem(itemId, changes) {
  return server.managerClient
    .patch(`/items/${itemId}`)
    .send(changes)
    .expect(200);
}

function mergeItem(itemId, targetItemId) {
  return server.managerClient
    .post(`/items/${itemId}/merge`)
    .send({ targetItemId })
    .expect(200);
}

/** Rents a blue "Oil lamp" as the first line, followed by lines. */
async function createRental(...lines) {
  return createTestSale(server, {
    lines: [await createPhotoLine(server, 'Oil lamp', 'blue'), ...lines],
    status: 'OnRent',
  });
}

async function matchPhoto(sale, color) {
  return fetchReturnMatch(
    server,
    await uploadEmbeddedPhoto(server, color),
    sale.id,
  );
}

async function suggestItems(color) {
  return fetchSuggestions(server, await uploadEmbeddedPhoto(server, color));
}

async function findRentals(color) {
  return fetchRentalMatches(server, await uploadEmbeddedPhoto(server, color));
}

describe('a return match', () => {
  test('recognises a line from the return photo of an earlier rental', async () => {
    await createEarlierRental();
    const sale = await createRental(
      await createPhotoLine(server, 'CAPE', 'gold'),
    );

    expect(await matchPhoto(sale, 'green')).toMatchObject({
      saleLineId: sale.lines[1].id,
      isConfidentMatch: true,
    });
  });

  test('gives that photo to the line with the same object when two lines share the name', async () => {
    await createEarlierRental();
    const sale = await createRental(
      await createPhotoLine(server, 'Cape', 'gold'),
      await createPhotoLine(server, 'Cape', 'red'),
    );

    expect(await matchPhoto(sale, 'green')).toMatchObject({
      saleLineId: sale.lines[2].id,
      isConfidentMatch: true,
    });
  });

  test('recognises a line without a photo from the photos of its item', async () => {
    await createEarlierRental();
    const sale = await createRental({
      itemName: 'Cape',
      quantity: 1,
      unitPrice: '10.00',
    });

    expect(await matchPhoto(sale, 'green')).toMatchObject({
      saleLineId: sale.lines[1].id,
      isConfidentMatch: true,
    });
  });

  test('uses the rentals of a merged name', async () => {
    const { itemId } = await createEarlierRental();
    const sale = await createRental(
      await createPhotoLine(server, 'Cloak', 'gold'),
    );
    await mergeItem(itemId, await fetchItemId('Cloak'));

    expect(await matchPhoto(sale, 'green')).toMatchObject({
      saleLineId: sale.lines[1].id,
    });
  });

  test('ignores a photo that a manager removed from the item', async () => {
    const { itemId, returnPhotoKey } = await createEarlierRental();
    const sale = await createRental(
      await createPhotoLine(server, 'Cape', 'red'),
    );
    await server.managerClient.delete(
      `/items/${itemId}/photos/${returnPhotoKey}`,
    );

    expect(await matchPhoto(sale, 'green')).toMatchObject({
      isUnmatched: true,
    });
  });

  test.each([
    ['uses', 'partly', { returnedQty: 1, condition: null }, false],
    ['ignores', 'fully', { returnedQty: 2, condition: 'ok' }, true],
  ])(
    "%s the return photo of the sale's own %s returned line",
    async (_verb, _extent, counts, isUnmatched) => {
      const sale = await createRental();
      const photoKey = await uploadEmbeddedPhoto(server, 'green');
      await server.staffClient
        .patch(`/sales/${sale.id}/return-check`)
        .send({
          lines: [{ saleLineId: sale.lines[0].id, photoKey, ...counts }],
        })
        .expect(200);

      expect(await matchPhoto(sale, 'green')).toMatchObject({ isUnmatched });
    },
  );

  test('is confident although two lines share the matching photo', async () => {
    const line = await createPhotoLine(server, 'Cape', 'red');
    const sale = await createRental(line, line);

    expect(await matchPhoto(sale, 'red')).toMatchObject({
      saleLineId: sale.lines[1].id,
      isConfidentMatch: true,
    });
  });
});

describe('a name suggestion', () => {
  test('recognises an item from its return photo', async () => {
    const { itemId } = await createEarlierRental();

    expect(await suggestItems('green')).toMatchObject([
      { itemId, itemName: 'Cape', isLikelyMatch: true },
    ]);
  });

  test('ignores the return photo of a damaged item', async () => {
    await createEarlierRental({
      condition: 'damaged',
      damagedQty: 1,
      note: 'Torn',
    });

    expect(await suggestItems('green')).toEqual([]);
  });

  test('is not likely when another item is as similar', async () => {
    await createEarlierRental();
    await createRental(await createPhotoLine(server, 'Cloak', 'red'));

    expect(await suggestItems('red')).toMatchObject([
      { isLikelyMatch: false },
      { isLikelyMatch: false },
    ]);
  });

  test('is likely once the two similar items are merged', async () => {
    const { itemId } = await createEarlierRental();
    await createRental(await createPhotoLine(server, 'Cloak', 'red'));
    await mergeItem(itemId, await fetchItemId('Cloak'));

    expect(await suggestItems('red')).toMatchObject([
      { itemName: 'Cloak', isLikelyMatch: true },
    ]);
  });

  test('gives a renamed item once, under its current name, although a classifier label has the old one', async () => {
    embedder.labelProbabilities = { cloak: 0.9 };
    const { itemId } = await createEarlierRental();
    await updateItem(itemId, { itemName: 'Opera cloak' });

    expect(await suggestItems('red')).toMatchObject([
      { itemName: 'Opera cloak' },
    ]);
  });

  test('omits a retired item, also as a classifier label', async () => {
    embedder.labelProbabilities = { cloak: 0.9 };
    const { itemId } = await createEarlierRental();
    await updateItem(itemId, { isRetired: true });

    expect(await suggestItems('red')).toEqual([]);
  });

  test('ignores a photo that a manager removed from the item', async () => {
    const { itemId, sale } = await createEarlierRental();
    await server.managerClient.delete(
      `/items/${itemId}/photos/${sale.lines[0].photoKey}`,
    );

    expect(await suggestItems('red')).toEqual([]);
  });

  test('is not likely when only a classifier label names the item', async () => {
    embedder.labelProbabilities = { cloak: 0.9 };
    await createEarlierRental();

    expect(await suggestItems('gold')).toMatchObject([
      {
        itemName: 'Cape',
        isLikelyMatch: false,
        lastPrice: { unitPrice: '150.50' },
      },
    ]);
  });
});

describe('find by photo', () => {
  test('finds a line from its return photo', async () => {
    const { sale } = await createEarlierRental();

    expect(await findRentals('green')).toMatchObject([
      { line: { id: sale.lines[0].id }, matchKind: 'bestMatch' },
    ]);
  });

  test('finds the rentals of a retired item', async () => {
    const { itemId, sale } = await createEarlierRental();
    await updateItem(itemId, { isRetired: true });

    expect(await findRentals('red')).toMatchObject([{ sale: { id: sale.id } }]);
  });
});
