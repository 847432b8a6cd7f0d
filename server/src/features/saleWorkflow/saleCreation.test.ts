import { randomUUID } from 'node:crypto';

import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

const UNKNOWN_ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';
const LINE = { itemName: 'Oil lamp', quantity: 999, unitPrice: '1000000' };

async function postSale(fields = {}) {
  const warehouseId = await getDefaultWarehouseId(server);
  return server.staffClient.post('/sales').send({
    newFirmName: 'Işık Film',
    projectName: 'Winter Tale',
    deliveryDate: '2027-02-01',
    warehouseId,
    ...fields,
  });
}

test('a new sale is a Draft without a total', async () => {
  const response = await postSale();

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: 'Draft',
    firmName: 'Işık Film',
    warehouseName: 'Main warehouse',
    deliveryDate: '2027-02-01',
    quoteTotal: '0.00',
    approvedAmount: null,
    currency: 'TRY',
    createdBy: server.staff.id,
  });
});

test('sales get sequential numbers', async () => {
  const responses = [await postSale(), await postSale()];

  expect(responses.map(response => response.body.saleNumber)).toEqual([1, 2]);
});

test('a client-generated id is kept', async () => {
  const id = randomUUID();

  const response = await postSale({ id });

  expect(response.body.id).toBe(id);
});

test('an id that is in use is rejected', async () => {
  const { body: sale } = await postSale();

  const response = await postSale({ id: sale.id });

  expect(response.body.code).toBe('duplicate_id');
});

test('a request cannot set the status or the amounts', async () => {
  const response = await postSale({
    status: 'Approved',
    approvedAmount: '5.00',
    quoteTotal: '5.00',
  });

  expect(response.body).toMatchObject({
    status: 'Draft',
    approvedAmount: null,
    quoteTotal: '0.00',
  });
});

test('text is normalised and blank text is stored as null', async () => {
  const response = await postSale({
    projectName: ' As\u0327k/Ceza   #2 ',
    contactName: ' ',
    deliveryAddress: 'Plato 3\r\nBeykoz ',
  });

  expect(response.body).toMatchObject({
    projectName: 'Aşk/Ceza #2',
    contactName: null,
    deliveryAddress: 'Plato 3\nBeykoz',
  });
});

test('newFirmName reuses a firm whose name differs in case and spacing', async () => {
  const { body: firstSale } = await postSale({ newFirmName: 'IŞIK FİLM' });

  const response = await postSale({ newFirmName: 'ışık  film ' });

  expect(response.body).toMatchObject({
    firmId: firstSale.firmId,
    firmName: 'IŞIK FİLM',
  });
});

test('concurrent sales for one new firm share that firm', async () => {
  await getDefaultWarehouseId(server);

  const responses = await Promise.all([postSale(), postSale()]);

  expect(responses.map(response => response.status)).toEqual([201, 201]);
  expect(responses[0].body.firmId).toBe(responses[1].body.firmId);
});

test('a rejected sale leaves no new firm', async () => {
  await postSale({ warehouseId: UNKNOWN_ID });

  const response = await server.staffClient.get('/reference-data');

  expect(response.body.firms).toEqual([]);
});

test('a sale at every limit is accepted', async () => {
  const response = await postSale({
    newFirmName: '🎭'.repeat(120),
    projectName: 'İ'.repeat(120),
    deliveryAddress: 'ğ'.repeat(2000),
    returnDueDate: '2027-02-01',
    lines: Array.from({ length: 2000 }, (_, index) => ({
      ...LINE,
      itemName: String(index).padEnd(120, 'ş'),
    })),
  });

  expect(response.body).toMatchObject({
    lineCount: 2000,
    quoteTotal: '1998000000000.00',
  });
});

test('an empty request is rejected with every required field named', async () => {
  const response = await server.staffClient.post('/sales');

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual({
    firmId: 'required',
    projectName: 'required',
    deliveryDate: 'required',
    warehouseId: 'required',
  });
});

test.each([
  ['firmId', 'unknown_reference', { firmId: UNKNOWN_ID }],
  ['warehouseId', 'unknown_reference', { warehouseId: UNKNOWN_ID }],
  ['newFirmName', 'required', { newFirmName: ' ' }],
  ['projectName', 'invalid_characters', { projectName: 'a\ud83c' }],
  ['deliveryDate', 'invalid_date', { deliveryDate: '2027-02-30' }],
  ['returnDueDate', 'return_before_delivery', { returnDueDate: '2027-01-31' }],
  [
    'lines.1.quantity',
    'invalid_quantity',
    { lines: [LINE, { ...LINE, quantity: 0 }] },
  ],
  [
    'lines.0.photoKey',
    'unknown_reference',
    { lines: [{ ...LINE, photoKey: UNKNOWN_ID }] },
  ],
])('%s is rejected with %s for %j', async (field, expectedCode, fields) => {
  const response = await postSale(fields);

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual({ [field]: expectedCode });
});

test.each([
  [
    'projectName must have at most 120 characters',
    { projectName: 'a'.repeat(121) },
  ],
  [
    'deliveryAddress must have at most 2000 characters',
    { deliveryAddress: 'a'.repeat(2001) },
  ],
  ['lines must have at most 2000 entries', { lines: Array(2001).fill(LINE) }],
  [
    'The JSON body exceeds 1048576 bytes (1 MB)',
    { deliveryAddress: 'a'.repeat(1024 * 1024) },
  ],
])('an exceeded limit is named: %s', async (expectedMessage, fields) => {
  const response = await postSale(fields);

  expect(response.body.message).toBe(expectedMessage);
});

test('a body that is not an object is rejected', async () => {
  const response = await server.staffClient.post('/sales').send([]);

  expect(response.body.fieldErrors).toEqual({ body: 'invalid' });
});
