import { randomUUID } from 'node:crypto';

import { createTestInvoice } from '@kulis/dev/testing/invoices/invoiceRequests';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildSignatureInput,
  sendSignature,
} from '@kulis/dev/testing/signatures/signatureFactories';

const server = setUpTestServer();

const NEW_PERIOD = { deliveryDate: '2027-03-10', returnDueDate: '2027-03-15' };

function createRental(options = {}) {
  return createTestSale(server, { status: 'OnRent', ...options });
}

function createAddedSale(parentSale, status) {
  return createTestSale(server, {
    status,
    followUp: { parentSaleId: parentSale.id, kind: 'AddItems' },
  });
}

function postponeSale(sale, body = {}) {
  return server.managerClient
    .post(`/sales/${sale.id}/postponement`)
    .send({ ...NEW_PERIOD, ...body });
}

async function postponeAndFetchCopy(sale) {
  const copyId = randomUUID();
  await postponeSale(sale, { copyIds: { [sale.id]: copyId } }).expect(200);
  return fetchSale(server, copyId);
}

async function fetchSalesTotal(month) {
  const { body } = await server.managerClient.get('/summary').query({ month });
  return body.salesTotal;
}

test('the sale is cancelled as never left', async () => {
  const rental = await createRental();

  await postponeSale(rental);

  expect(await fetchSale(server, rental.id)).toMatchObject({
    status: 'Cancelled',
    dispatchedAt: null,
  });
});

test('the copy is linked and approved, with the new dates', async () => {
  const rental = await createRental({
    contactName: 'Art director',
    offeredAmount: '360.00',
  });

  const copy = await postponeAndFetchCopy(rental);

  expect(copy).toMatchObject({
    ...NEW_PERIOD,
    status: 'Approved',
    parentSaleId: rental.id,
    followUpKind: 'Postponement',
    contactName: 'Art director',
    offeredAmount: '360.00',
    approvedAmount: '350.00',
  });
});

test("the copy has every field of the sale's lines", async () => {
  const lines = [
    {
      itemName: 'Kaftan',
      quantity: 2,
      unitPrice: '150.00',
      groupName: 'Sultan',
      note: 'Size 38',
      replacementValue: '900.00',
    },
    { itemName: 'Transport', quantity: 1, unitPrice: '50.00', isService: true },
  ];

  const copy = await postponeAndFetchCopy(await createRental({ lines }));

  expect(copy.lines).toMatchObject(lines);
});

test('the deposit moves to the copy', async () => {
  const rental = await createRental({ depositAmount: '1000.00' });

  const response = await postponeSale(rental);

  expect(response.body.sales).toMatchObject([
    { depositAmount: null },
    { depositAmount: '1000.00' },
  ]);
});

test("the copy has the sale's notes with their photos, authors and times", async () => {
  const rental = await createRental();
  const { body } = await server.staffClient
    .post(`/sales/${rental.id}/notes`)
    .send({ text: 'Worn hem', photoKeys: [await uploadTestPhoto(server)] })
    .expect(201);

  const copy = await postponeAndFetchCopy(rental);

  expect(copy.notes).toEqual([{ ...body.note, id: expect.any(String) }]);
});

test('the copy keeps the VAT rate of the first approval', async () => {
  await server.managerClient.patch('/company-profile').send({ vatRate: '18' });
  const rental = await createRental();
  await server.managerClient.patch('/company-profile').send({ vatRate: '20' });

  const copy = await postponeAndFetchCopy(rental);

  expect(copy.vatRate).toBe('18.00');
});

test('the amounts of the sale and its added items move to the new month', async () => {
  const rental = await createRental();
  await createAddedSale(rental, 'OnRent');

  await postponeSale(rental);

  expect(await fetchSalesTotal('2027-02')).toBe('0.00');
  expect(await fetchSalesTotal('2027-03')).toBe('700.00');
});

test('added items at any depth are copied, and only approved ones are approved', async () => {
  const rental = await createRental();
  await createAddedSale(await createAddedSale(rental, 'OnRent'), 'QuoteSent');

  const copy = await postponeAndFetchCopy(rental);

  expect(copy.followUpSales).toMatchObject([
    { followUpKind: 'AddItems', status: 'Approved' },
    { followUpKind: 'AddItems', status: 'Draft' },
  ]);
});

test.each(['Returned', 'Cancelled'])(
  '%s added items are not copied',
  async status => {
    const rental = await createRental();
    await createAddedSale(rental, status);

    const copy = await postponeAndFetchCopy(rental);

    expect(copy.followUpSales).toEqual([]);
  },
);

test('a prepaid sale keeps its invoice and takes the new dates itself', async () => {
  const rental = await createRental({ status: 'Approved' });
  await advanceSale(server, rental, 'Invoiced');
  await advanceSale(server, rental, 'OnRent');

  const response = await postponeSale(rental);

  expect(response.body.sales).toMatchObject([
    { ...NEW_PERIOD, id: rental.id, status: 'Invoiced', dispatchedAt: null },
  ]);
});

test('a return check proves that the goods left', async () => {
  const rental = await createRental();
  await server.staffClient.patch(`/sales/${rental.id}/return-check`).send({
    lines: [
      { saleLineId: rental.lines[0].id, returnedQty: 1, condition: null },
    ],
  });

  const response = await postponeSale(rental);

  expect(response.body.code).toBe('dispatch_proven');
});

test('a signature proves that the goods left', async () => {
  const rental = await createRental();
  await sendSignature(server, rental);

  const response = await postponeSale(rental);

  expect(response.body.code).toBe('dispatch_proven');
});

test("the parent's signature proves that its added items left", async () => {
  const rental = await createRental();
  const addedSale = await createAddedSale(rental, 'OnRent');
  await sendSignature(
    server,
    rental,
    buildSignatureInput(rental, { addedSales: [addedSale] }),
  );

  const response = await postponeSale(addedSale);

  expect(response.body.code).toBe('dispatch_proven');
});

test('a sale with an interim invoice is not postponed', async () => {
  const rental = await createRental();
  await createTestInvoice(server, [rental], { isInterim: true });

  const response = await postponeSale(rental);

  expect(response.body.code).toBe('sale_has_invoice');
});

test('a sale with an extension is not postponed', async () => {
  const rental = await createRental();
  await createTestSale(server, {
    status: 'Approved',
    followUp: { parentSaleId: rental.id, kind: 'Extension' },
  });

  const response = await postponeSale(rental);

  expect(response.body.code).toBe('sale_has_extension');
});

test('two postponements at once make one copy', async () => {
  const rental = await createRental();

  await Promise.all([postponeSale(rental), postponeSale(rental)]);

  expect((await fetchSale(server, rental.id)).followUpSales).toHaveLength(1);
});

test('a date that a colleague has changed is a conflict', async () => {
  const rental = await createRental();

  const response = await postponeSale(rental, {
    expectedValues: { deliveryDate: '2027-01-20' },
  });

  expect(response.body.currentValues).toEqual({ deliveryDate: '2027-02-01' });
});

test('a copy that cannot be stored leaves the sale on rent', async () => {
  const rental = await createRental();

  await postponeSale(rental, { copyIds: { [rental.id]: rental.id } }).expect(
    409,
  );

  expect((await fetchSale(server, rental.id)).status).toBe('OnRent');
});
