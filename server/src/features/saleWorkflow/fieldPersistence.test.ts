import {
  invoiceFieldsSchema,
  saleFieldsSchema,
  saleLineFieldsSchema,
} from '@kulis/domain';
import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import {
  uploadTestPdf,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import {
  createTestSale,
  createTestWarehouse,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

// A field that is added to a schema fails here until it has an example, and then until it is stored.

function listFields(schema) {
  return Object.keys(schema.shape).sort();
}

async function buildSaleValues() {
  return {
    firmId: (await createTestFirm(server, { name: 'Ada Yapım' })).id,
    warehouseId: (await createTestWarehouse(server, 'North')).id,
    projectName: 'Pilot',
    contactName: 'Art director',
    deliveryAddress: 'Stage 2',
    deliveryDate: '2027-03-01',
    returnDueDate: '2027-03-05',
    offeredAmount: '340.00',
    depositAmount: '500.00',
  };
}

async function patchEachField(path, values) {
  for (const [field, value] of Object.entries(values)) {
    await server.managerClient
      .patch(path)
      .send({ [field]: value })
      .expect(200);
  }
}

test('a new sale stores every field of the schema', async () => {
  const values = await buildSaleValues();

  const sale = await createTestSale(server, values);

  expect(Object.keys(values).sort()).toEqual(
    listFields(saleFieldsSchema.omit({ newFirmName: true })),
  );
  expect(sale).toMatchObject(values);
});

test('each sale field is stored when it alone changes', async () => {
  const { id } = await createTestSale(server);
  const values = await buildSaleValues();

  await patchEachField(`/sales/${id}`, values);

  expect(await fetchSale(server, id)).toMatchObject(values);
});

test('each line field of the schema is stored when it alone changes', async () => {
  const { id, lines } = await createTestSale(server);
  const values = {
    itemName: 'Cane',
    quantity: 7,
    unitPrice: '1.05',
    photoKey: await uploadTestPhoto(server),
    isService: true,
    groupName: 'Sultan',
    note: 'Size 38',
    replacementValue: '900.00',
  };

  await patchEachField(`/sales/${id}/lines/${lines[0].id}`, values);

  expect(Object.keys(values).sort()).toEqual(listFields(saleLineFieldsSchema));
  expect((await fetchSale(server, id)).lines[0]).toMatchObject(values);
});

test('each invoice field of the schema is stored when it alone changes', async () => {
  const { id } = await createTestSale(server, { status: 'Invoiced' });
  const values = {
    invoiceNo: 'B-2',
    invoiceDate: '2027-03-01',
    dueDate: '2027-03-31',
    amount: '1.05',
    vatRate: '10.00',
    pdfKey: await uploadTestPdf(server),
  };

  await patchEachField(`/sales/${id}/invoice`, values);

  expect(Object.keys(values).sort()).toEqual(listFields(invoiceFieldsSchema));
  expect((await fetchSale(server, id)).invoice).toMatchObject(values);
});
