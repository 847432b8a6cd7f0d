import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  countBlockedBackends,
  overlapRequests,
} from '@kulis/dev/testing/server/databaseFaults';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { runTransaction } from '../../db/transaction';
import { lockSale } from '../sales/repository';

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

/** Holds the sale's lock until each request, in order, waits for a lock. */
async function sendWhileSaleIsLocked(saleId, requests) {
  const { pool } = server.context;
  await runTransaction(pool, async client => {
    await lockSale(client, saleId);
    for (const [index, request] of requests.entries()) {
      // Starts the request. Its failure is reported when it is awaited below.
      request.catch(() => undefined);
      await waitUntil(
        async () => (await countBlockedBackends(pool)) === index + 1,
      );
    }
  });
  return Promise.all(requests);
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

test.each([
  [
    'approval',
    'QuoteSent',
    ({ id }) =>
      server.managerClient
        .put(`/sales/${id}/approval`)
        .send({ approvedAmount: '100' }),
  ],
  [
    'direct approval',
    'Draft',
    ({ id }) =>
      server.managerClient
        .post(`/sales/${id}/direct-approval`)
        .send({ approvedAmount: '100' }),
  ],
  [
    'replacement',
    'QuoteSent',
    ({ id, parentSaleId }) =>
      server.managerClient
        .post(`/sales/${parentSaleId}/extension`)
        .send({ requestId: id, returnDueDate: '2027-03-20', amount: '100' }),
  ],
  [
    'cancellation',
    'Approved',
    ({ id }) => server.managerClient.post(`/sales/${id}/cancel`),
  ],
])(
  'the %s of an extension that is older than added items does not deadlock with a project rename',
  async (_title, status, createRequest) => {
    const { id: parentSaleId } = await createTestSale(server, {
      status: 'OnRent',
      returnDueDate: '2027-02-25',
    });
    const extension = await createTestSale(server, {
      status,
      returnDueDate: '2027-03-10',
      followUp: { parentSaleId, kind: 'Extension' },
    });
    const addedSale = await createTestSale(server, {
      followUp: { parentSaleId, kind: 'AddItems' },
    });

    const responses = await sendWhileSaleIsLocked(addedSale.id, [
      server.staffClient
        .patch(`/sales/${addedSale.id}/project`)
        .send({ projectName: 'Spring' }),
      createRequest(extension),
    ]);

    expect(responses.map(response => response.status)).toEqual([200, 200]);
  },
);
