import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/testServer';

const server = setUpTestServer();

test('a new sale is a Draft with a sale number and no total', async () => {
  const warehouse = await createTestWarehouse(server);

  const response = await server.staffClient.post('/sales').send({
    newFirmName: 'Işık Film',
    projectName: 'Winter Tale',
    deliveryDate: '2027-02-01',
    warehouseId: warehouse.id,
  });

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({
    status: 'Draft',
    saleNumber: 1,
    quoteTotal: '0.00',
    deliveryDate: '2027-02-01',
  });
});

test('the list orders sales by status', async () => {
  await createTestSale(server, { status: 'Invoiced', projectName: 'Spring' });
  await createTestSale(server, { status: 'Draft', projectName: 'Autumn' });

  const response = await server.staffClient.get('/sales');

  expect(response.body.items.map(sale => sale.projectName)).toEqual([
    'Autumn',
    'Spring',
  ]);
});

test('a sale without its required fields is refused with each field named', async () => {
  const response = await server.staffClient
    .post('/sales')
    .send({ newFirmName: 'Işık Film', deliveryDate: '2027-02-30' });

  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual({
    projectName: 'required',
    deliveryDate: 'invalid_date',
    warehouseId: 'required',
  });
});
