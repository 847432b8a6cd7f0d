import { randomUUID } from 'node:crypto';

import {
  createTestInvoice,
  fetchInvoice,
  postInvoiceFor,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function createSales(...statuses) {
  const sales = [];
  for (const status of statuses) {
    sales.push(await createTestSale(server, { status }));
  }
  return sales;
}

function fetchSales(sales) {
  return Promise.all(sales.map(({ id }) => fetchSale(server, id)));
}

function patchInvoice(sale, changes) {
  return server.managerClient.patch(`/sales/${sale.id}/invoice`).send(changes);
}

function setVatRate(vatRate) {
  return server.managerClient.patch('/company-profile').send({ vatRate });
}

async function fetchLastEvent(sale) {
  const { body } = await server.staffClient.get(`/sales/${sale.id}/history`);
  return body.items[0];
}

describe('a new invoice', () => {
  test('is the invoice of every covered sale', async () => {
    const sales = await createSales('Approved', 'Returned', 'Returned');

    const invoice = await createTestInvoice(server, sales);

    expect(await fetchSales(sales)).toMatchObject(
      Array(3).fill({ status: 'Invoiced', invoiceId: invoice.id, invoice }),
    );
  });

  test('is listed once, with the sum of its sales', async () => {
    await createTestInvoice(server, await createSales('Approved', 'Returned'));

    const response = await server.staffClient.get('/invoices');

    expect(response.body.items).toMatchObject([
      {
        approvedAmount: '700.00',
        sales: [{ saleNumber: 1 }, { saleNumber: 2 }],
      },
    ]);
  });

  test('covers a repeated sale once', async () => {
    const [first, second] = await createSales('Approved', 'Approved');

    const invoice = await createTestInvoice(server, [
      first,
      second,
      second,
      first,
    ]);

    expect(invoice.saleIds).toHaveLength(2);
  });

  test.each(['Draft', 'OnRent', 'Invoiced', 'Cancelled'])(
    'saves nothing when an additional sale is %s, and names that sale',
    async status => {
      const sales = await createSales('Returned', status, 'Returned');

      const response = await postInvoiceFor(server, sales);

      expect(response).toMatchObject({
        status: 409,
        body: { code: 'invalid_status', conflictingSaleIds: [sales[1].id] },
      });
      expect(await fetchSales(sales)).toEqual(sales);
    },
  );

  test('rejects a sale of another firm', async () => {
    const sales = [
      ...(await createSales('Returned')),
      await createTestSale(server, { status: 'Returned', newFirmName: 'Ada' }),
    ];

    const response = await postInvoiceFor(server, sales);

    expect(response.body.code).toBe('firm_mismatch');
  });

  test('rejects an unknown sale', async () => {
    const response = await postInvoiceFor(
      server,
      await createSales('Returned'),
      {
        additionalSaleIds: [randomUUID()],
      },
    );

    expect(response.body.code).toBe('sale_not_found');
  });

  test('answers with the final version of a parent and its follow-up', async () => {
    const [parent] = await createSales('Approved');
    const followUp = await createTestSale(server, {
      status: 'Approved',
      followUp: { parentSaleId: parent.id, kind: 'AddItems' },
    });

    const { body } = await postInvoiceFor(server, [parent, followUp]);

    expect(await fetchSales([parent, followUp])).toMatchObject([
      { version: body.version },
      body.otherSales[0],
    ]);
  });
});

describe('the VAT rate', () => {
  async function createSalesAtRates(...vatRates) {
    const sales = [];
    for (const vatRate of vatRates) {
      await setVatRate(vatRate);
      sales.push(...(await createSales('Approved')));
    }
    return sales;
  }

  test('is that of the approval, whatever the company has later', async () => {
    const sales = await createSalesAtRates('18');
    await setVatRate('20');
    const { id } = await createTestInvoice(server, sales);

    await setVatRate('10');

    expect((await fetchInvoice(server, id)).vatRate).toBe('18.00');
  });

  test('must be stated for sales that were approved at different rates', async () => {
    const sales = await createSalesAtRates('18', '20');

    const response = await postInvoiceFor(server, sales);

    expect(response.body.fieldErrors).toEqual({ vatRate: 'mixed_vat_rates' });
  });

  test('is the stated one', async () => {
    const sales = await createSalesAtRates('18', '20');

    const invoice = await createTestInvoice(server, sales, { vatRate: '20' });

    expect(invoice.vatRate).toBe('20.00');
  });
});

describe('an OnRent sale with an interim invoice', () => {
  let returnedSale;
  let sale;
  let invoice;

  beforeEach(async () => {
    [sale, returnedSale] = await createSales('OnRent', 'Returned');
    invoice = await createTestInvoice(server, [sale, returnedSale], {
      isInterim: true,
    });
  });

  test('stays OnRent', async () => {
    expect(await fetchSale(server, sale.id)).toMatchObject({
      status: 'OnRent',
      invoice,
    });
  });

  test('passes through Returned to Invoiced when its check completes', async () => {
    await advanceSale(server, sale, 'Returned');

    const { changes } = await fetchLastEvent(sale);
    expect(changes.filter(({ field }) => field === 'status')).toMatchObject([
      { oldValue: 'OnRent', newValue: 'Returned' },
      { oldValue: 'Returned', newValue: 'Invoiced' },
    ]);
    expect((await fetchSale(server, sale.id)).status).toBe('Invoiced');
  });

  test('cannot be cancelled', async () => {
    const response = await server.managerClient.post(
      `/sales/${sale.id}/cancel`,
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'sale_has_invoice' },
    });
  });

  test('cannot get a second invoice', async () => {
    const response = await postInvoiceFor(server, [sale], {
      invoiceNo: 'KLS-9',
      isInterim: true,
    });

    expect(response.body.code).toBe('invalid_status');
  });

  test('can be taken off the invoice that was created from it', async () => {
    await patchInvoice(returnedSale, { removedSaleIds: [sale.id] }).expect(200);

    expect(await fetchSales([sale, returnedSale])).toMatchObject([
      { status: 'OnRent', invoice: null },
      { invoice: { saleId: returnedSale.id, saleIds: [returnedSale.id] } },
    ]);
  });
});

describe('a correction', () => {
  let first;
  let second;
  let third;
  let sharedInvoice;
  let singleInvoice;

  beforeEach(async () => {
    [first, second, third] = await createSales(
      'Approved',
      'Approved',
      'Approved',
    );
    const fields = { dueDate: '2027-03-10' };
    sharedInvoice = await createTestInvoice(server, [first, second], fields);
    singleInvoice = await createTestInvoice(server, [third], fields);
  });

  test('through one sale reaches the history of the other', async () => {
    await patchInvoice(second, { amount: '900' }).expect(200);

    expect(await fetchLastEvent(first)).toMatchObject({
      type: 'InvoiceCorrected',
      changes: [{ field: 'amount', oldValue: '1000.00', newValue: '900.00' }],
    });
  });

  test('adds a sale and keeps the covered ones', async () => {
    const [added] = await createSales('Returned');

    await patchInvoice(first, { additionalSaleIds: [added.id] }).expect(200);

    expect(await fetchSales([first, second, added])).toMatchObject(
      Array(3).fill({ status: 'Invoiced', invoiceId: sharedInvoice.id }),
    );
  });

  test('that names only covered sales changes nothing', async () => {
    const sales = await fetchSales([first, second]);

    await patchInvoice(first, { additionalSaleIds: [second.id] }).expect(200);

    expect(await fetchSales([first, second])).toEqual(sales);
  });

  test('never leaves an Invoiced sale without an invoice', async () => {
    await patchInvoice(first, { removedSaleIds: [second.id] }).expect(409);
  });

  test('moves the sale that an invoice was created from, and the payments stay', async () => {
    await postPayment(server, sharedInvoice.id, { amount: '100' }).expect(201);

    await patchInvoice(third, { additionalSaleIds: [first.id] }).expect(200);

    expect((await fetchSale(server, first.id)).invoiceId).toBe(
      singleInvoice.id,
    );
    expect(await fetchInvoice(server, sharedInvoice.id)).toMatchObject({
      saleId: second.id,
      saleIds: [second.id],
      amount: '1000.00',
      payments: [{ amount: '100.00' }],
    });
  });

  test('that moves the last sale of an invoice deletes it and frees its number', async () => {
    await patchInvoice(first, {
      additionalSaleIds: [third.id],
      invoiceNo: singleInvoice.invoiceNo,
    }).expect(200);

    await server.managerClient.get(`/invoices/${singleInvoice.id}`).expect(404);
  });

  test('cannot move the last sale of an invoice with payments', async () => {
    await postPayment(server, singleInvoice.id, { amount: '100' }).expect(201);

    const response = await patchInvoice(first, {
      additionalSaleIds: [third.id],
    });

    expect(response.body.code).toBe('invoice_has_payments');
  });

  test('does not take a sale that its author saw without an invoice', async () => {
    const response = await patchInvoice(first, {
      additionalSaleIds: [third.id],
      expectedInvoiceIds: {},
    });

    expect(response.body.conflictingSaleIds).toEqual([third.id]);
  });

  test('does not reach another invoice after the addressed sale has moved', async () => {
    await patchInvoice(third, { additionalSaleIds: [first.id] }).expect(200);

    await patchInvoice(first, {
      amount: '1.00',
      expectedInvoiceIds: { [first.id]: sharedInvoice.id },
    }).expect(409);
  });

  test('can give a sale a new invoice by naming its present one', async () => {
    const invoice = await createTestInvoice(server, [second], {
      expectedInvoiceIds: { [second.id]: sharedInvoice.id },
    });

    expect(await fetchSales([first, second])).toMatchObject([
      { invoice: { id: sharedInvoice.id, saleIds: [first.id] } },
      { invoice },
    ]);
  });

  test('cannot change the firm of a sale that shares its invoice', async () => {
    const response = await server.managerClient
      .patch(`/sales/${second.id}`)
      .send({ newFirmName: 'Ada Yapım' });

    expect(response.body.code).toBe('firm_mismatch');
  });

  test('of the firm of its only sale takes the invoice along', async () => {
    await server.managerClient
      .patch(`/sales/${third.id}`)
      .send({ newFirmName: 'Ada Yapım' });

    expect(await fetchInvoice(server, singleInvoice.id)).toMatchObject({
      firmName: 'Ada Yapım',
    });
  });
});
