import { randomUUID } from 'node:crypto';

import { saleDetailSchema } from '@kulis/domain';
import {
  createTestSale,
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function patchSale(sale, changes, client = server.staffClient) {
  return client.patch(`/sales/${sale.id}`).send(changes);
}

describe('reading', () => {
  test('the detail of an invoiced sale has exactly the fields of saleDetailSchema', async () => {
    const sale = await createTestSale(server, { status: 'Invoiced' });

    expect(saleDetailSchema.parse(sale)).toEqual(sale);
  });

  test('the detail holds the lines, the return check and the invoice', async () => {
    const sale = await createTestSale(server, { status: 'Invoiced' });

    expect(sale).toMatchObject({
      lines: [{ itemName: 'Velvet cape' }, { itemName: 'Oil lamp' }],
      returnCheck: { lines: [{ returnedQty: 2 }, { returnedQty: 1 }] },
      invoice: { invoiceNo: 'INV-1', amount: '350.00' },
    });
  });

  test('an unknown sale is not found', async () => {
    await server.staffClient.get(`/sales/${randomUUID()}`).expect(404);
  });

  test('a malformed id is not found', async () => {
    await server.staffClient.get('/sales/1').expect(404);
  });
});

describe('editing', () => {
  test('fields that a request omits keep their values', async () => {
    const sale = await createTestSale(server, { contactName: 'Art director' });

    const response = await patchSale(sale, { projectName: 'Spring' });

    expect(response.body).toMatchObject({
      projectName: 'Spring',
      contactName: 'Art director',
      firmName: 'Işık Film',
      version: 2,
    });
  });

  test('null clears an optional field', async () => {
    const sale = await createTestSale(server, { returnDueDate: '2027-02-10' });

    const response = await patchSale(sale, { returnDueDate: null });

    expect(response.body.returnDueDate).toBeNull();
  });

  test('a save that changes nothing keeps the version', async () => {
    const sale = await createTestSale(server);

    const response = await patchSale(sale, {
      projectName: 'Winter  Tale ',
      newFirmName: 'IŞIK FİLM',
      contactName: '',
    });

    expect(response.body.version).toBe(1);
  });

  test('the delivery date cannot move past the stored return due date', async () => {
    const sale = await createTestSale(server, { returnDueDate: '2027-02-10' });

    const response = await patchSale(sale, { deliveryDate: '2027-02-11' });

    expect(response.body.fieldErrors).toEqual({
      returnDueDate: 'return_before_delivery',
    });
  });

  test('a date saved three times at 00:30 in Istanbul does not shift', async () => {
    await setServerTime(server, '2027-02-01T00:30:00+03:00');
    let sale = await createTestSale(server, { deliveryDate: '2027-02-01' });

    for (const projectName of ['First', 'Second', 'Third']) {
      sale = (
        await patchSale(sale, { projectName, deliveryDate: sale.deliveryDate })
      ).body;
    }

    expect(sale.deliveryDate).toBe('2027-02-01');
  });

  test('concurrent edits of different fields are both kept', async () => {
    const sale = await createTestSale(server);

    await Promise.all([
      patchSale(sale, { projectName: 'Spring' }),
      patchSale(sale, { contactName: 'Producer' }),
    ]);

    expect(await fetchSale(server, sale.id)).toMatchObject({
      projectName: 'Spring',
      contactName: 'Producer',
    });
  });
});

describe.each([
  ['staff', 'QuoteSent', 200],
  ['staff', 'Approved', 403],
  ['manager', 'Approved', 200],
])('%s editing a sale in %s', (role, status, expectedHttpStatus) => {
  test.each([{ newFirmName: 'Ay Yapım' }, { deliveryDate: '2027-03-01' }])(
    `gets ${expectedHttpStatus} for %j`,
    async changes => {
      const sale = await createTestSale(server, { status });

      await patchSale(sale, changes, server[`${role}Client`]).expect(
        expectedHttpStatus,
      );
    },
  );

  test(`gets ${expectedHttpStatus} for another warehouse`, async () => {
    const sale = await createTestSale(server, { status });
    const { id: warehouseId } = await createTestWarehouse(server, 'Annex');

    await patchSale(sale, { warehouseId }, server[`${role}Client`]).expect(
      expectedHttpStatus,
    );
  });
});

test('staff can extend a rental while resending its unchanged firm, warehouse and delivery date', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const { firmId, warehouseId, deliveryDate } = sale;

  const response = await patchSale(sale, {
    firmId,
    warehouseId,
    deliveryDate,
    returnDueDate: '2027-03-01',
  });

  expect(response.body.returnDueDate).toBe('2027-03-01');
});

test('deleting a deleted sale succeeds', async () => {
  const sale = await createTestSale(server);
  await server.staffClient.delete(`/sales/${sale.id}`).expect(204);

  await server.staffClient.delete(`/sales/${sale.id}`).expect(204);
});
