import { randomUUID } from 'node:crypto';

import { buildFollowUpLines, FOLLOW_UP_KINDS } from '@kulis/domain';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

let rental;
beforeEach(async () => {
  rental = await createTestSale(server, { status: 'OnRent' });
});

function createFollowUp(parentSale, kind) {
  return createTestSale(server, {
    followUp: { parentSaleId: parentSale.id, kind },
    lines: buildFollowUpLines(parentSale, kind, 'en'),
  });
}

test.each(FOLLOW_UP_KINDS)(
  '%s creates a Draft that links to its parent',
  async kind => {
    const followUp = await createFollowUp(rental, kind);

    expect(followUp).toMatchObject({
      status: 'Draft',
      followUpKind: kind,
      parentSale: { id: rental.id, saleNumber: 1, status: 'OnRent' },
      followUpSales: [],
    });
  },
);

test('the parent lists its follow-ups, oldest first', async () => {
  await createFollowUp(rental, 'RentAgain');
  await createFollowUp(rental, 'AddItems');

  expect((await fetchSale(server, rental.id)).followUpSales).toMatchObject([
    { saleNumber: 2, followUpKind: 'RentAgain', quoteTotal: '400.99' },
    { saleNumber: 3, followUpKind: 'AddItems', quoteTotal: '0.00' },
  ]);
});

test("the parent's history names the follow-up", async () => {
  await createFollowUp(rental, 'AddItems');

  const response = await server.staffClient.get(`/sales/${rental.id}/history`);

  expect(response.body.items[0]).toMatchObject({
    type: 'FollowUpCreated',
    changes: [
      { field: 'followUpKind', newValue: 'AddItems' },
      { field: 'saleNumber', newValue: '2' },
    ],
  });
});

test('a damage charge holds the lost units of the return check', async () => {
  await server.staffClient.patch(`/sales/${rental.id}/return-check`).send({
    lines: [
      { saleLineId: rental.lines[0].id, returnedQty: 1, condition: 'ok' },
    ],
  });

  const charge = await createFollowUp(
    await fetchSale(server, rental.id),
    'DamageCharge',
  );

  expect(charge.lines).toMatchObject([
    { itemName: 'Velvet cape (missing)', quantity: 1, unitPrice: '0.00' },
  ]);
});

test('a damage charge cannot be dispatched', async () => {
  const charge = await createTestSale(server, {
    followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
    status: 'Approved',
  });

  const response = await server.staffClient.post(
    `/sales/${charge.id}/dispatch`,
  );

  expect(response.body.code).toBe('no_goods');
});

test('a follow-up of an unknown sale is rejected', async () => {
  const response = await server.staffClient.post('/sales').send({
    firmId: rental.firmId,
    warehouseId: rental.warehouseId,
    projectName: 'Spring',
    deliveryDate: '2027-04-01',
    followUp: { parentSaleId: randomUUID(), kind: 'RentAgain' },
  });

  expect(response.body.code).toBe('sale_not_found');
});

test('a follow-up outlives its deleted parent', async () => {
  const draft = await createTestSale(server);
  const followUp = await createFollowUp(draft, 'RentAgain');

  await server.staffClient.delete(`/sales/${draft.id}`).expect(204);

  expect(await fetchSale(server, followUp.id)).toMatchObject({
    parentSale: null,
    lineCount: 2,
  });
});

test('a deleted follow-up leaves the list of its parent', async () => {
  const followUp = await createFollowUp(rental, 'DamageCharge');

  await server.staffClient.delete(`/sales/${followUp.id}`).expect(204);

  expect((await fetchSale(server, rental.id)).followUpSales).toEqual([]);
});

describe('versions', () => {
  let charge;
  let parentVersion;
  beforeEach(async () => {
    charge = await createTestSale(server, {
      followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
    });
    parentVersion = await fetchVersion(rental);
  });

  async function fetchVersion(sale) {
    return (await fetchSale(server, sale.id)).version;
  }

  test("pricing a follow-up increments its parent's version", async () => {
    await server.staffClient
      .patch(`/sales/${charge.id}/lines/${charge.lines[0].id}`)
      .send({ unitPrice: '4000' });

    expect(await fetchVersion(rental)).toBe(parentVersion + 1);
  });

  test("cancelling a follow-up increments its parent's version", async () => {
    await server.staffClient.post(`/sales/${charge.id}/cancel`);

    expect(await fetchVersion(rental)).toBe(parentVersion + 1);
  });

  test("deleting a follow-up increments its parent's version", async () => {
    await server.staffClient.delete(`/sales/${charge.id}`);

    expect(await fetchVersion(rental)).toBe(parentVersion + 1);
  });

  test("a change that the parent does not list keeps the parent's version", async () => {
    await server.staffClient
      .patch(`/sales/${charge.id}`)
      .send({ contactName: 'Producer' })
      .expect(200);

    expect(await fetchVersion(rental)).toBe(parentVersion);
  });

  test("deleting a parent increments its follow-up's version", async () => {
    const followUp = await createFollowUp(charge, 'AddItems');

    await server.staffClient.delete(`/sales/${charge.id}`);

    expect(await fetchVersion(followUp)).toBe(2);
  });
});
