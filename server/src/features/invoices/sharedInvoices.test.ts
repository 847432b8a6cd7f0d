import { randomUUID } from 'node:crypto';

import {
  createTestInvoice,
  fetchInvoice,
  postInvoiceFor,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  createTestSales,
  fetchSales,
} from '@kulis/dev/testing/sales/saleRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

describe('a new invoice', () => {
  test('is the invoice of every covered sale', async () => {
    const sales = await createTestSales(server, [
      'Approved',
      'Returned',
      'Returned',
    ]);

    const invoice = await createTestInvoice(server, sales);

    expect(await fetchSales(server, sales)).toMatchObject(
      Array(3).fill({ status: 'Invoiced', invoiceId: invoice.id, invoice }),
    );
  });

  test('is listed once, with the sum of its sales', async () => {
    await createTestInvoice(
      server,
      await createTestSales(server, ['Approved', 'Returned']),
    );

    const response = await server.staffClient.get('/invoices');

    expect(response.body.items).toMatchObject([
      {
        approvedAmount: '700.00',
        sales: [{ saleNumber: 1 }, { saleNumber: 2 }],
      },
    ]);
  });

  test('covers a repeated sale once', async () => {
    const [first, second] = await createTestSales(server, [
      'Approved',
      'Approved',
    ]);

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
      const sales = await createTestSales(server, [
        'Returned',
        status,
        'Returned',
      ]);

      const response = await postInvoiceFor(server, sales);

      expect(response).toMatchObject({
        status: 409,
        body: { code: 'invalid_status', conflictingSaleIds: [sales[1].id] },
      });
      expect(await fetchSales(server, sales)).toEqual(sales);
    },
  );

  test('rejects a sale of another firm', async () => {
    const sales = [
      ...(await createTestSales(server, ['Returned'])),
      await createTestSale(server, { status: 'Returned', newFirmName: 'Ada' }),
    ];

    const response = await postInvoiceFor(server, sales);

    expect(response.body.code).toBe('firm_mismatch');
  });

  test('rejects an unknown sale', async () => {
    const response = await postInvoiceFor(
      server,
      await createTestSales(server, ['Returned']),
      {
        additionalSaleIds: [randomUUID()],
      },
    );

    expect(response.body.code).toBe('sale_not_found');
  });

  test('answers with the final version of a parent and its follow-up', async () => {
    const [parent] = await createTestSales(server, ['Approved']);
    const followUp = await createTestSale(server, {
      status: 'Approved',
      followUp: { parentSaleId: parent.id, kind: 'AddItems' },
    });

    const { body } = await postInvoiceFor(server, [parent, followUp]);

    expect(await fetchSales(server, [parent, followUp])).toMatchObject([
      { version: body.version },
      body.otherSales[0],
    ]);
  });
});

describe('the VAT rate', () => {
  function setVatRate(vatRate) {
    return server.managerClient.patch('/company-profile').send({ vatRate });
  }

  async function createSalesAtRates(...vatRates) {
    const sales = [];
    for (const vatRate of vatRates) {
      await setVatRate(vatRate);
      sales.push(...(await createTestSales(server, ['Approved'])));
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
