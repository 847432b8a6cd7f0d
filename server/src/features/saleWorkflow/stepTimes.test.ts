import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

/** Dispatches a sale on 4 January, and moves the clock to 8 January. */
async function createEarlierRental() {
  await setServerTime(server, '2027-01-04T09:00:00Z');
  const sale = await createTestSale(server, { status: 'OnRent' });
  await setServerTime(server, '2027-01-08T09:00:00Z');
  return sale;
}

async function saveFullReturn(sale, occurredAt) {
  const lines = sale.lines.map(({ id, quantity }) => ({
    saleLineId: id,
    returnedQty: quantity,
    condition: 'ok',
  }));
  const response = await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines, occurredAt })
    .expect(200);
  return response.body;
}

test.each([
  ['2027-01-06T15:00:00+03:00', '2027-01-06T12:00'],
  ['2027-01-02T09:00:00Z', '2027-01-04T09:00'],
  ['2027-03-01T09:00:00Z', '2027-01-08T09:00'],
  [undefined, '2027-01-08T09:00'],
])(
  'a return with occurredAt %s is dated %s',
  async (occurredAt, expectedTime) => {
    const sale = await createEarlierRental();

    const { returnedAt } = await saveFullReturn(sale, occurredAt);

    expect(returnedAt.slice(0, 16)).toBe(expectedTime);
  },
);

test('the history dates every step of a rental made offline by its occurredAt', async () => {
  await setServerTime(server, '2027-01-08T09:00:00Z');
  const sale = await createTestSale(server, {
    occurredAt: '2027-01-01T09:00:00Z',
  });
  const path = `/sales/${sale.id}`;
  const client = server.managerClient;
  await client
    .post(`${path}/mark-sent`)
    .send({ occurredAt: '2027-01-02T09:00:00Z' });
  await client
    .put(`${path}/approval`)
    .send({ approvedAmount: '1', occurredAt: '2027-01-03T09:00:00Z' });
  await client
    .post(`${path}/dispatch`)
    .send({ occurredAt: '2027-01-04T09:00:00Z' });
  await saveFullReturn(sale, '2027-01-05T09:00:00Z');
  await client
    .post(`${path}/cancel`)
    .send({ occurredAt: '2027-01-06T09:00:00Z' });

  const response = await client.get(`${path}/history`);

  expect(
    response.body.items.map(event => event.occurredAt.slice(8, 10)),
  ).toEqual(['06', '05', '04', '03', '02', '01']);
});
