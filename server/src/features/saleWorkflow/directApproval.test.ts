import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function approveDirectly(sale, body = {}) {
  return server.managerClient
    .post(`/sales/${sale.id}/direct-approval`)
    .send({ approvedAmount: '400.99', isDispatched: true, ...body });
}

test('a Draft passes through every status on its way to OnRent', async () => {
  const sale = await createTestSale(server);

  await approveDirectly(sale);

  const { body } = await server.staffClient.get(`/sales/${sale.id}/history`);
  expect(body.items.map(event => event.type)).toEqual([
    'Dispatched',
    'Approved',
    'MarkedSent',
    'SaleCreated',
  ]);
});

test('without isDispatched the sale waits for its delivery date', async () => {
  const sale = await createTestSale(server);

  const response = await approveDirectly(sale, { isDispatched: false });

  expect(response.body.sales).toMatchObject([{ status: 'Approved' }]);
});

test('a sale of services is approved and does not go out', async () => {
  const sale = await createTestSale(server, {
    lines: [
      { itemName: 'Transport', quantity: 1, unitPrice: '50', isService: true },
    ],
  });

  const response = await approveDirectly(sale);

  expect(response.body.sales).toMatchObject([{ status: 'Approved' }]);
});

test('a rejected approval does not leave the quote marked sent', async () => {
  const sale = await createTestSale(server, { offeredAmount: '300.00' });

  await approveDirectly(sale, { expectedOfferedAmount: null }).expect(409);

  expect((await fetchSale(server, sale.id)).status).toBe('Draft');
});

test('a repetition changes nothing', async () => {
  const sale = await createTestSale(server);
  const firstResponse = await approveDirectly(sale);

  const response = await approveDirectly(sale);

  expect(response.body).toEqual(firstResponse.body);
});

test("another manager's amount is not overridden", async () => {
  const sale = await createTestSale(server, { status: 'Approved' });

  const response = await approveDirectly(sale);

  expect(response.body.code).toBe('approved_amount_changed');
});
