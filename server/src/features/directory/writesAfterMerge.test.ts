import { getDeletionValues } from '@kulis/domain';
import {
  createTestFirm,
  postFirmMerge,
} from '@kulis/dev/testing/directory/firmFactories';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { overlapRequests } from '@kulis/dev/testing/server/databaseFaults';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
let source;
let target;
let sale;

beforeEach(async () => {
  source = await createTestFirm(server, { name: 'Gölge Medya' });
  target = await createTestFirm(server, { name: 'Işık Yapım', phone: '0212' });
  sale = await createTestSale(server, { firmId: source.id });
});

function mergeSource() {
  return postFirmMerge(server, source.id, target.id).expect(200);
}

function patchSource(changes) {
  return server.managerClient.patch(`/firms/${source.id}`).send(changes);
}

describe.each([
  ['id', () => ({ firmId: source.id })],
  ['name', () => ({ newFirmName: 'GÖLGE  medya' })],
])('a write that has the old %s', (_label, getReference) => {
  function postSale() {
    const { projectName, deliveryDate, warehouseId } = sale;
    return server.staffClient
      .post('/sales')
      .send({ ...getReference(), projectName, deliveryDate, warehouseId });
  }

  test('creates its sale at the end of a chain of merges', async () => {
    const lastFirm = await createTestFirm(server, { name: 'Ada Film' });
    await mergeSource();
    await postFirmMerge(server, target.id, lastFirm.id).expect(200);

    const response = await postSale();

    expect(response.body.firmId).toBe(lastFirm.id);
  });

  test('moves a sale to the target', async () => {
    const otherSale = await createTestSale(server, { newFirmName: 'Ada Film' });
    await mergeSource();

    const response = await server.staffClient
      .patch(`/sales/${otherSale.id}`)
      .send(getReference());

    expect(response.body.firmId).toBe(target.id);
  });

  test('waits for a running merge', async () => {
    const [, response] = await overlapRequests(
      server.context.pool,
      'merged_firms',
      mergeSource(),
      postSale(),
    );

    expect(response.body.firmId).toBe(target.id);
  });

  test('is moved by a merge that starts meanwhile', async () => {
    const [response] = await overlapRequests(
      server.context.pool,
      'sale_lines',
      postSale().send({
        lines: [{ itemName: 'Lamp', quantity: 1, unitPrice: '5' }],
      }),
      mergeSource(),
    );

    expect((await fetchSale(server, response.body.id)).firmId).toBe(target.id);
  });
});

test('a change of firm that expects the old firm is accepted', async () => {
  await mergeSource();

  const response = await server.staffClient
    .patch(`/sales/${sale.id}`)
    .send({ newFirmName: 'Ada Film', expectedValues: { firmId: source.id } });

  expect(response.body.firmName).toBe('Ada Film');
});

test('the deletion of a sale that was seen under the old name is accepted', async () => {
  await mergeSource();

  const response = await server.staffClient.delete(`/sales/${sale.id}`).query({
    expectedContentChecksum: getDeletionValues(sale).contentChecksum,
  });

  expect(response.status).toBe(204);
});

test("an edit of the old firm's details reaches the target", async () => {
  await mergeSource();

  const response = await patchSource({
    taxOffice: 'Şişli',
    expectedValues: { taxOffice: null },
  });

  expect(response.body).toEqual({ ...target, taxOffice: 'Şişli' });
});

test("an edit of the old firm conflicts with the target's own value", async () => {
  await mergeSource();

  const response = await patchSource({
    phone: '0532',
    expectedValues: { phone: null },
  });

  expect(response.body.currentValues).toEqual({ phone: '0212' });
});

test.each([{ name: 'Gölge Film' }, { isArchived: true }])(
  'the edit %j of the old firm leaves the target as it is',
  async changes => {
    await mergeSource();

    const response = await patchSource(changes);

    expect(response.body).toEqual(target);
  },
);

test('the deletion of the old firm leaves the target as it is', async () => {
  await mergeSource();

  await server.managerClient.delete(`/firms/${source.id}`).expect(204);

  const response = await server.managerClient.get('/firms');
  expect(response.body.items).toEqual([target]);
});

test('a new firm with the old name is a duplicate of the target', async () => {
  await mergeSource();

  const response = await server.managerClient
    .post('/firms')
    .send({ name: 'Gölge Medya' });

  expect(response.body).toMatchObject({
    code: 'duplicate_name',
    existingId: target.id,
  });
});

test('a firm that is renamed to the old name takes it over', async () => {
  const otherFirm = await createTestFirm(server, { name: 'Ada Film' });
  await mergeSource();
  await server.managerClient
    .patch(`/firms/${otherFirm.id}`)
    .send({ name: 'Gölge Medya' })
    .expect(200);

  const newSale = await createTestSale(server, { newFirmName: 'Gölge Medya' });

  expect(newSale.firmId).toBe(otherFirm.id);
});
