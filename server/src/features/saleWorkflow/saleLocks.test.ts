import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { overlapRequests } from '@kulis/dev/testing/server/databaseFaults';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function createFollowUp({
  id,
  firmId,
  warehouseId,
  projectName,
  deliveryDate,
}) {
  return server.staffClient.post('/sales').send({
    firmId,
    warehouseId,
    projectName,
    deliveryDate,
    followUp: { parentSaleId: id, kind: 'RentAgain' },
  });
}

test('a write that waited for the lock of a sale reads the firm created meanwhile', async () => {
  const sale = await createTestSale(server);
  const patchSale = changes =>
    server.staffClient.patch(`/sales/${sale.id}`).send(changes);

  const [, response] = await overlapRequests(
    server.context.pool,
    'sale_events',
    patchSale({ newFirmName: 'Ay Yapım' }),
    patchSale({}),
  );

  expect(response.body.firmName).toBe('Ay Yapım');
});

test('pricing a follow-up while its parent is deleted does not deadlock', async () => {
  const parent = await createTestSale(server);
  const followUp = await createTestSale(server, {
    followUp: { parentSaleId: parent.id, kind: 'RentAgain' },
  });

  const responses = await overlapRequests(
    server.context.pool,
    'sale_lines',
    server.staffClient
      .patch(`/sales/${followUp.id}/lines/${followUp.lines[0].id}`)
      .send({ unitPrice: '200' }),
    server.staffClient.delete(`/sales/${parent.id}`),
  );

  expect(responses.map(response => response.status)).toEqual([200, 204]);
});

test('a deletion that waited for a new follow-up updates that follow-up too', async () => {
  const parent = await createTestSale(server);

  const [creation] = await overlapRequests(
    server.context.pool,
    'sale_events',
    createFollowUp(parent),
    server.staffClient.delete(`/sales/${parent.id}`),
  );

  expect(await fetchSale(server, creation.body.id)).toMatchObject({
    parentSaleId: null,
    version: 2,
  });
});
