import { randomUUID } from 'node:crypto';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
  uploadEmbeddedPhoto,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

const server = setUpTestServer({ createSuggestionService });

/** Every line has a quantity of 2. */
async function createRental(colors) {
  const lines = await Promise.all(
    colors.map(color => createPhotoLine(server, 'Cape', color)),
  );
  return createTestSale(server, { lines, status: 'OnRent' });
}

function saveReturnLine(sale, line) {
  return server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: [line] })
    .expect(200);
}

async function matchPhoto(sale, color, checkedSaleLineIds, additionalSaleIds) {
  const photoKey = await uploadEmbeddedPhoto(server, color);
  const response = await server.staffClient
    .post('/suggest/return-match')
    .send({ photoKey, saleId: sale.id, checkedSaleLineIds, additionalSaleIds });
  return response.body;
}

test('the line with the same item is a confident match and leads three candidates', async () => {
  const sale = await createRental(['blue', 'green', 'gold', 'red']);
  const [blueLine, greenLine, , redLine] = sale.lines;

  expect(await matchPhoto(sale, 'red')).toEqual({
    saleLineId: redLine.id,
    candidateSaleLineIds: [redLine.id, blueLine.id, greenLine.id],
    isConfidentMatch: true,
    isUnmatched: false,
  });
});

test('a match between two identical items is not confident', async () => {
  const sale = await createRental(['red', 'red']);

  expect(await matchPhoto(sale, 'red')).toMatchObject({
    isConfidentMatch: false,
  });
});

test("an unrelated item is not a confident match for a sale's only line", async () => {
  const sale = await createRental(['red']);

  expect(await matchPhoto(sale, 'blue')).toMatchObject({
    isConfidentMatch: false,
  });
});

test('a photo that resembles no line is unmatched and still has candidates', async () => {
  const sale = await createRental(['red']);

  expect(await matchPhoto(sale, 'blue')).toMatchObject({
    isUnmatched: true,
    candidateSaleLineIds: [sale.lines[0].id],
  });
});

test('a line in checkedSaleLineIds ranks after an identical outstanding line', async () => {
  const sale = await createRental(['red', 'red']);
  const [checkedLine, outstandingLine] = sale.lines;

  const match = await matchPhoto(sale, 'red', [checkedLine.id]);

  expect(match.candidateSaleLineIds).toEqual([
    outstandingLine.id,
    checkedLine.id,
  ]);
});

test('a checked-in line that clearly matches ranks before three outstanding lines', async () => {
  const sale = await createRental(['blue', 'green', 'gold', 'red']);
  const saleLineId = sale.lines[3].id;

  expect(await matchPhoto(sale, 'red', [saleLineId])).toMatchObject({
    saleLineId,
    isConfidentMatch: true,
  });
});

test('a line that is saved as returned ranks after an identical outstanding line', async () => {
  const sale = await createRental(['red', 'red']);
  const [returnedLine, outstandingLine] = sale.lines;
  await saveReturnLine(sale, {
    saleLineId: returnedLine.id,
    returnedQty: 2,
    condition: 'ok',
  });

  const match = await matchPhoto(sale, 'red');

  expect(match.candidateSaleLineIds).toEqual([
    outstandingLine.id,
    returnedLine.id,
  ]);
});

test.each([
  ['partly returned', { returnedQty: 1, condition: null }],
  ['missing', { returnedQty: 0, condition: 'missing' }],
])(
  'a line that is saved as %s can still rank first',
  async (_state, counts) => {
    const sale = await createRental(['blue', 'red']);
    const saleLineId = sale.lines[1].id;
    await saveReturnLine(sale, { saleLineId, ...counts });

    expect(await matchPhoto(sale, 'red')).toMatchObject({ saleLineId });
  },
);

test('the lines of other sales are not candidates', async () => {
  await createRental(['red']);
  const sale = await createRental(['blue']);

  const match = await matchPhoto(sale, 'red');

  expect(match.candidateSaleLineIds).toEqual([sale.lines[0].id]);
});

test('a line of a sale in additionalSaleIds can be the best match', async () => {
  const otherSale = await createRental(['red']);
  const sale = await createRental(['blue']);

  const match = await matchPhoto(sale, 'red', [], [otherSale.id]);

  expect(match.candidateSaleLineIds).toEqual([
    otherSale.lines[0].id,
    sale.lines[0].id,
  ]);
});

test('of two identical items, that of saleId ranks before that of an additional sale', async () => {
  const otherSale = await createRental(['red']);
  const sale = await createRental(['blue', 'red']);

  expect(await matchPhoto(sale, 'red', [], [otherSale.id])).toMatchObject({
    saleLineId: sale.lines[1].id,
  });
});

test('repeated and unknown additionalSaleIds add no candidate', async () => {
  const sale = await createRental(['red']);

  const match = await matchPhoto(sale, 'red', [], [sale.id, randomUUID()]);

  expect(match.candidateSaleLineIds).toEqual([sale.lines[0].id]);
});

test('a sale without photos has no match', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });

  expect(await matchPhoto(sale, 'red')).toEqual({
    saleLineId: null,
    candidateSaleLineIds: [],
    isConfidentMatch: false,
    isUnmatched: true,
  });
});

test('an unknown saleId is reported as sale_not_found', async () => {
  expect(await matchPhoto({ id: randomUUID() }, 'red')).toMatchObject({
    code: 'sale_not_found',
  });
});
