import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

import { dispatchDueSales, startDispatchJob } from './dispatchJob';

const server = setUpTestServer();

// The delivery date of a test sale is 2027-02-01.
beforeEach(() => setServerTime(server, '2027-01-20T12:00:00+03:00'));

async function runJobAt(timestamp) {
  await setServerTime(server, timestamp);
  await startDispatchJob(server.context).stop();
}

async function fetchDispatchEvents(sale) {
  const response = await server.staffClient.get(`/sales/${sale.id}/history`);
  return response.body.items.filter(event => event.type === 'Dispatched');
}

test.each([
  ['2027-01-20T12:00', '2027-01-31T23:30', 'Approved'],
  ['2027-01-20T12:00', '2027-02-01T00:30', 'OnRent'],
  ['2027-01-31T23:30', '2027-02-01T00:30', 'OnRent'],
  ['2027-02-01T00:30', '2027-02-01T23:30', 'Approved'],
  ['2027-02-01T00:30', '2027-02-02T00:30', 'OnRent'],
  ['2027-02-05T12:00', '2027-02-05T23:30', 'Approved'],
  ['2027-02-05T12:00', '2027-02-06T00:30', 'OnRent'],
])(
  'a sale for 1 February approved at %s Istanbul time is, at %s, %s',
  async (approvalTime, jobTime, expectedStatus) => {
    await setServerTime(server, `${approvalTime}+03:00`);
    const sale = await createTestSale(server, { status: 'Approved' });

    await runJobAt(`${jobTime}+03:00`);

    expect((await fetchSale(server, sale.id)).status).toBe(expectedStatus);
  },
);

test('a corrected amount does not postpone the dispatch', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  await setServerTime(server, '2027-02-01T08:00Z');
  await server.managerClient
    .put(`/sales/${sale.id}/approval`)
    .send({ approvedAmount: '300', expectedApprovedAmount: '350' })
    .expect(200);

  await runJobAt('2027-02-01T09:00Z');

  expect((await fetchSale(server, sale.id)).status).toBe('OnRent');
});

test('one run catches up on every date missed during downtime', async () => {
  for (const deliveryDate of ['2027-02-01', '2027-02-10', '2027-02-20']) {
    await createTestSale(server, { status: 'Approved', deliveryDate });
  }

  await runJobAt('2027-02-15T09:00Z');

  const response = await server.staffClient.get('/sales?status=OnRent');
  expect(response.body.items.map(sale => sale.deliveryDate)).toEqual([
    '2027-02-10',
    '2027-02-01',
  ]);
});

test('a prepaid sale is dispatched and stays Invoiced', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  await advanceSale(server, sale, 'Invoiced');

  await runJobAt('2027-02-01T09:00Z');

  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'Invoiced',
    dispatchedAt: expect.stringMatching(/^2027-02-01T09/),
  });
});

test.each(['Draft', 'QuoteSent', 'OnRent', 'Returned', 'Invoiced'])(
  'a sale that reached %s is left unchanged',
  async status => {
    const sale = await createTestSale(server, { status });

    await runJobAt('2027-02-01T09:00Z');

    expect(await fetchSale(server, sale.id)).toEqual(sale);
  },
);

test('a sale cancelled after approval is not dispatched', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  await advanceSale(server, sale, 'Cancelled');

  await runJobAt('2027-02-01T09:00Z');

  expect(await fetchDispatchEvents(sale)).toEqual([]);
});

test('a damage charge is skipped and does not block a later sale', async () => {
  const rental = await createTestSale(server, {
    status: 'Approved',
    deliveryDate: '2027-02-02',
  });
  const charge = await createTestSale(server, {
    status: 'Approved',
    followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
  });

  await runJobAt('2027-02-02T09:00Z');

  expect(await fetchDispatchEvents(charge)).toHaveLength(0);
  expect(await fetchDispatchEvents(rental)).toHaveLength(1);
});

test('the history shows the dispatch without an actor', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });

  await runJobAt('2027-02-01T09:00Z');

  expect(await fetchDispatchEvents(sale)).toMatchObject([
    {
      actorName: null,
      changes: [{ field: 'status', oldValue: 'Approved', newValue: 'OnRent' }],
    },
  ]);
});

test('concurrent runs dispatch each sale once', async () => {
  const firstSale = await createTestSale(server, { status: 'Approved' });
  const secondSale = await createTestSale(server, { status: 'Approved' });
  await setServerTime(server, '2027-02-01T09:00Z');

  await Promise.all([1, 2, 3].map(() => dispatchDueSales(server.context)));

  expect(await fetchDispatchEvents(firstSale)).toHaveLength(1);
  expect(await fetchDispatchEvents(secondSale)).toHaveLength(1);
});

test('a sale of services alone stays Approved and does not delay a rental with a service', async () => {
  const goods = { itemName: 'Kaftan', quantity: 1, unitPrice: '10.00' };
  const service = { ...goods, itemName: 'Transport', isService: true };
  const serviceSale = await createTestSale(server, {
    status: 'Approved',
    deliveryDate: '2027-01-31',
    lines: [service],
  });
  const rental = await createTestSale(server, {
    status: 'Approved',
    lines: [goods, service],
  });

  await runJobAt('2027-02-01T09:00Z');

  expect((await fetchSale(server, serviceSale.id)).status).toBe('Approved');
  expect((await fetchSale(server, rental.id)).status).toBe('OnRent');
});
