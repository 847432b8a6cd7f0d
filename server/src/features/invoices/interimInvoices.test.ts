import {
  createTestInvoice,
  patchInvoice,
  postInvoiceFor,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import { advanceSale, fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import {
  createTestSales,
  fetchLastEvent,
  fetchSales,
} from '@kulis/dev/testing/sales/saleRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

describe('an OnRent sale with an interim invoice', () => {
  let returnedSale;
  let sale;
  let invoice;

  beforeEach(async () => {
    [sale, returnedSale] = await createTestSales(server, [
      'OnRent',
      'Returned',
    ]);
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

    const { changes } = await fetchLastEvent(server, sale);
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
    await patchInvoice(server, returnedSale, {
      removedSaleIds: [sale.id],
    }).expect(200);

    expect(await fetchSales(server, [sale, returnedSale])).toMatchObject([
      { status: 'OnRent', invoice: null },
      { invoice: { saleId: returnedSale.id, saleIds: [returnedSale.id] } },
    ]);
  });
});
