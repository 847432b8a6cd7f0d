import { randomUUID } from 'node:crypto';

import {
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const LINE = { itemName: 'Fez', quantity: 1, unitPrice: '10.00' };

let sale;
beforeEach(async () => {
  sale = await createTestSale(server, { lines: [] });
});

function postLine(fields = {}, saleId = sale.id) {
  return server.staffClient
    .post(`/sales/${saleId}/lines`)
    .send({ ...LINE, ...fields });
}

test('the lines 2 × 150.50 and 1 × 99.99 total 400.99', async () => {
  await postLine({ quantity: 2, unitPrice: '150.50' });

  const response = await postLine({ quantity: 1, unitPrice: '99.99' });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ quoteTotal: '400.99', lineCount: 2 });
});

test.each([
  [3, '19.99', '59.97'],
  [3, '1.005', '3.03'],
  [1, '0', '0.00'],
  [999, '1000000', '999000000.00'],
])('%i × %s totals %s', async (quantity, unitPrice, expectedTotal) => {
  const response = await postLine({ quantity, unitPrice });

  expect(response.body.quoteTotal).toBe(expectedTotal);
});

test('a line keeps its id, photo and suggested names', async () => {
  const fields = {
    id: randomUUID(),
    photoKey: await uploadTestPhoto(server),
    suggestedNames: ['Fes', 'NULL', '{a,"b"}'],
  };

  const response = await postLine(fields);

  expect(response.body.line).toEqual({
    ...LINE,
    ...fields,
    saleId: sale.id,
    isService: false,
    groupName: null,
    note: null,
    replacementValue: null,
    dispatchedQuantity: 1,
    chargedSaleLineId: null,
    chargedCondition: null,
    position: 0,
  });
});

test.each([
  'Şamdan İğne ığüşöç ĞÜŞÖÇ',
  '=1+1',
  '+90 212',
  '@x',
  '<b>',
  `12" O'Neill \\ 🎭`,
])('the name %s is stored as typed', async itemName => {
  const response = await postLine({ itemName });

  expect(response.body.line.itemName).toBe(itemName);
});

test.each([
  ['itemName', 'required', ' '],
  ['itemName', 'name_too_long', 'a'.repeat(121)],
  ['quantity', 'invalid_quantity', 1000],
  ['unitPrice', 'negative_amount', '-1'],
  ['unitPrice', 'unit_price_too_large', '1000000.01'],
  ['unitPrice', 'invalid_amount', '1.250,50'],
  ['photoKey', 'unknown_reference', randomUUID()],
  ['suggestedNames', 'invalid', ['a', 'b', 'c', 'd']],
])('a bad %s is rejected with %s', async (field, expectedCode, value) => {
  const response = await postLine({ [field]: value });

  expect(response.body.fieldErrors).toEqual({ [field]: expectedCode });
});

test('a PDF is rejected as the photo of a line', async () => {
  const response = await postLine({ photoKey: await uploadTestPdf(server) });

  expect(response.body.fieldErrors).toEqual({ photoKey: 'unknown_reference' });
});

test('a line for a deleted sale is rejected', async () => {
  await server.staffClient.delete(`/sales/${sale.id}`);

  const response = await postLine();

  expect(response.body.code).toBe('sale_not_found');
});

test('a line id that is in use is rejected', async () => {
  const { body } = await postLine();

  const response = await postLine({ id: body.line.id });

  expect(response.body.code).toBe('duplicate_id');
});

test('a sale takes no more than 2,000 lines, even from concurrent requests', async () => {
  const { id } = await createTestSale(server, {
    lines: Array(1999).fill(LINE),
  });

  const responses = await Promise.all([postLine({}, id), postLine({}, id)]);

  expect(
    responses.filter(response => !response.ok).map(response => response.body),
  ).toEqual([
    { code: 'too_many_lines', message: 'A sale can have at most 2000 lines' },
  ]);
});

test('concurrent lines get distinct positions and all count in the total', async () => {
  await Promise.all([1, 2, 3, 4].map(quantity => postLine({ quantity })));

  const { lines, quoteTotal } = await fetchSale(server, sale.id);
  expect(lines.map(line => line.position)).toEqual([0, 1, 2, 3]);
  expect(quoteTotal).toBe('100.00');
});

test('a line sent twice with one idempotency key is added once', async () => {
  const key = randomUUID();

  await Promise.all(
    [1, 2].map(() => postLine().set('Idempotency-Key', key).expect(201)),
  );

  expect((await fetchSale(server, sale.id)).lines).toHaveLength(1);
});
