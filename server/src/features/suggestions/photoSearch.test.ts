import { photoSearchResultSchema } from '@kulis/domain';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
  uploadEmbeddedPhoto,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

import { listRentalMatches } from './photoSearch';

const server = setUpTestServer({ createSuggestionService });

async function createRental(projectName, options) {
  const lines = [
    await createPhotoLine(server, 'Velvet cape', 'red'),
    await createPhotoLine(server, 'Oil lamp', 'blue'),
  ];
  return createTestSale(server, { projectName, lines, ...options });
}

function saveCapeReturn(sale, counts) {
  return server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: [{ saleLineId: sale.lines[0].id, ...counts }] })
    .expect(200);
}

async function findRentals(color) {
  const photoKey = await uploadEmbeddedPhoto(server, color);
  const response = await server.staffClient
    .post('/suggest/sales-by-photo')
    .send({ photoKey });
  return photoSearchResultSchema.parse(response.body).matches;
}

test('a photo finds the sale and the line that had the item', async () => {
  const sale = await createRental('Winter Tale', { status: 'OnRent' });

  expect(await findRentals('red')).toMatchObject([
    {
      sale: { id: sale.id, firmName: 'Işık Film' },
      line: sale.lines[0],
      isOutstanding: true,
    },
  ]);
});

test('matches are ordered: outstanding, missing, returned, never dispatched', async () => {
  await createRental('Outstanding', { status: 'OnRent' });
  const sale = await createRental('Missing', { status: 'OnRent' });
  await saveCapeReturn(sale, { returnedQty: 0, condition: 'missing' });
  await createRental('Returned', { status: 'Returned' });
  await createRental('Draft', { status: 'Draft' });

  const matches = await findRentals('red');

  expect(matches.map(match => match.sale.projectName)).toEqual([
    'Outstanding',
    'Missing',
    'Returned',
    'Draft',
  ]);
});

test('a returned line is not outstanding while the rest of its sale is', async () => {
  const sale = await createRental('Winter Tale', { status: 'OnRent' });
  await saveCapeReturn(sale, { returnedQty: 2, condition: 'ok' });

  expect(await findRentals('red')).toMatchObject([{ isOutstanding: false }]);
});

test('an item that was left behind is not outstanding, and follows a rental that had it', async () => {
  await createRental('Returned', { status: 'Returned' });
  const sale = await createRental('Left behind', { status: 'OnRent' });
  await server.staffClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({ lines: [{ saleLineId: sale.lines[0].id, dispatchedQuantity: 0 }] })
    .expect(200);

  expect(await findRentals('red')).toMatchObject([
    { sale: { projectName: 'Returned' } },
    { sale: { projectName: 'Left behind' }, isOutstanding: false },
  ]);
});

test('a service is not listed', async () => {
  const line = await createPhotoLine(server, 'Tailoring', 'red');
  await createRental('Winter Tale', { lines: [{ ...line, isService: true }] });

  expect(await findRentals('red')).toEqual([]);
});

test('a damage charge that repeats the line is not listed', async () => {
  const sale = await createRental('Winter Tale', { status: 'Returned' });
  const { itemName, photoKey } = sale.lines[0];
  await createTestSale(server, {
    followUp: { parentSaleId: sale.id, kind: 'DamageCharge' },
    lines: [{ itemName, photoKey, quantity: 1, unitPrice: '4000.00' }],
  });

  expect(await findRentals('red')).toMatchObject([{ sale: { id: sale.id } }]);
});

test('an item that was never rented finds nothing', async () => {
  await createRental('Winter Tale', { status: 'OnRent' });

  expect(await findRentals('green')).toEqual([]);
});

test('a line that reported units missing has their count', async () => {
  const sale = await createRental('Winter Tale', { status: 'OnRent' });
  await saveCapeReturn(sale, { returnedQty: 1, condition: 'ok' });

  expect(await findRentals('red')).toMatchObject([{ missingQty: 1 }]);
});

test('the recognised name finds a line whose photo does not match', async () => {
  await createRental('Draft', { status: 'Draft' });
  await createRental('On rent', {
    status: 'OnRent',
    lines: [await createPhotoLine(server, 'VELVET CAPE', 'green')],
  });

  expect(await findRentals('red')).toMatchObject([
    { sale: { projectName: 'Draft' }, matchKind: 'bestMatch' },
    { sale: { projectName: 'On rent' }, matchKind: 'sameName' },
  ]);
});

test.each([
  ['OnRent', 8],
  ['Returned', 5],
])(
  'of 8 typed lines with the recognised name on a sale that is %s, %d are listed',
  async (status, expectedCount) => {
    await createRental('Draft', { status: 'Draft' });
    await createRental('Typed', {
      status,
      lines: Array(8).fill({
        itemName: 'Velvet cape',
        quantity: 1,
        unitPrice: '0',
      }),
    });

    const matches = await findRentals('red');

    expect(
      matches.filter(match => match.matchKind === 'sameName'),
    ).toHaveLength(expectedCount);
  },
);

test('a line with the recognised name and a look-alike photo is listed once', async () => {
  const sale = await createRental('Winter Tale', { status: 'OnRent' });

  const matches = await listRentalMatches(server.context.pool, {
    bestPhotoKeys: [],
    recognizedNames: ['velvet cape'],
    lookAlikePhotoKeys: [sale.lines[0].photoKey],
  });

  expect(matches.map(match => match.matchKind)).toEqual(['sameName']);
});
