import {
  createTestInvoice,
  fetchInvoice,
  patchInvoice,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  createTestSales,
  fetchLastEvent,
  fetchSales,
} from '@kulis/dev/testing/sales/saleRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

describe('a correction', () => {
  let firstSale;
  let secondSale;
  let thirdSale;
  let sharedInvoice;
  let singleInvoice;

  beforeEach(async () => {
    [firstSale, secondSale, thirdSale] = await createTestSales(server, [
      'Approved',
      'Approved',
      'Approved',
    ]);
    const fields = { dueDate: '2027-03-10' };
    sharedInvoice = await createTestInvoice(
      server,
      [firstSale, secondSale],
      fields,
    );
    singleInvoice = await createTestInvoice(server, [thirdSale], fields);
  });

  test('through one sale reaches the history of the other', async () => {
    await patchInvoice(server, secondSale, { amount: '900' }).expect(200);

    expect(await fetchLastEvent(server, firstSale)).toMatchObject({
      type: 'InvoiceCorrected',
      changes: [{ field: 'amount', oldValue: '1000.00', newValue: '900.00' }],
    });
  });

  test('adds a sale and keeps the covered ones', async () => {
    const [added] = await createTestSales(server, ['Returned']);

    await patchInvoice(server, firstSale, {
      additionalSaleIds: [added.id],
    }).expect(200);

    expect(
      await fetchSales(server, [firstSale, secondSale, added]),
    ).toMatchObject(
      Array(3).fill({ status: 'Invoiced', invoiceId: sharedInvoice.id }),
    );
  });

  test('that names only covered sales changes nothing', async () => {
    const sales = await fetchSales(server, [firstSale, secondSale]);

    await patchInvoice(server, firstSale, {
      additionalSaleIds: [secondSale.id],
    }).expect(200);

    expect(await fetchSales(server, [firstSale, secondSale])).toEqual(sales);
  });

  test('never leaves an Invoiced sale without an invoice', async () => {
    await patchInvoice(server, firstSale, {
      removedSaleIds: [secondSale.id],
    }).expect(409);
  });

  test('moves the sale that an invoice was created from, and the payments stay', async () => {
    await postPayment(server, sharedInvoice.id, { amount: '100' }).expect(201);

    await patchInvoice(server, thirdSale, {
      additionalSaleIds: [firstSale.id],
    }).expect(200);

    expect((await fetchSale(server, firstSale.id)).invoiceId).toBe(
      singleInvoice.id,
    );
    expect(await fetchInvoice(server, sharedInvoice.id)).toMatchObject({
      saleId: secondSale.id,
      saleIds: [secondSale.id],
      amount: '1000.00',
      payments: [{ amount: '100.00' }],
    });
  });

  test('that moves the last sale of an invoice deletes it and frees its number', async () => {
    await patchInvoice(server, firstSale, {
      additionalSaleIds: [thirdSale.id],
      invoiceNo: singleInvoice.invoiceNo,
    }).expect(200);

    await server.managerClient.get(`/invoices/${singleInvoice.id}`).expect(404);
  });

  test('cannot move the last sale of an invoice with payments', async () => {
    await postPayment(server, singleInvoice.id, { amount: '100' }).expect(201);

    const response = await patchInvoice(server, firstSale, {
      additionalSaleIds: [thirdSale.id],
    });

    expect(response.body.code).toBe('invoice_has_payments');
  });

  test('does not take a sale that its author saw without an invoice', async () => {
    const response = await patchInvoice(server, firstSale, {
      additionalSaleIds: [thirdSale.id],
      expectedInvoiceIds: {},
    });

    expect(response.body.conflictingSaleIds).toEqual([thirdSale.id]);
  });

  test('does not reach another invoice after the addressed sale has moved', async () => {
    await patchInvoice(server, thirdSale, {
      additionalSaleIds: [firstSale.id],
    }).expect(200);

    await patchInvoice(server, firstSale, {
      amount: '1.00',
      expectedInvoiceIds: { [firstSale.id]: sharedInvoice.id },
    }).expect(409);
  });

  test('can give a sale a new invoice by naming its present one', async () => {
    const invoice = await createTestInvoice(server, [secondSale], {
      expectedInvoiceIds: { [secondSale.id]: sharedInvoice.id },
    });

    expect(await fetchSales(server, [firstSale, secondSale])).toMatchObject([
      { invoice: { id: sharedInvoice.id, saleIds: [firstSale.id] } },
      { invoice },
    ]);
  });

  test('cannot change the firm of a sale that shares its invoice', async () => {
    const response = await server.managerClient
      .patch(`/sales/${secondSale.id}`)
      .send({ newFirmName: 'Ada Yapım' });

    expect(response.body.code).toBe('firm_mismatch');
  });

  test('of the firm of its only sale changes the firm of the invoice', async () => {
    await server.managerClient
      .patch(`/sales/${thirdSale.id}`)
      .send({ newFirmName: 'Ada Yapım' });

    expect(await fetchInvoice(server, singleInvoice.id)).toMatchObject({
      firmName: 'Ada Yapım',
    });
  });
});
