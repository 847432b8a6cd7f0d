import {
  createTestInvoice,
  fetchReceivables,
  postPayment,
} from '@kulis/dev/testing/invoices/invoiceRequests';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
let sales;
let invoice;

beforeEach(async () => {
  sales = [
    await createTestSale(server, { status: 'OnRent' }),
    await createTestSale(server, { status: 'OnRent' }),
  ];
  invoice = await createTestInvoice(server, sales, {
    isInterim: true,
    dueDate: '2027-03-10',
  });
});

function deleteInvoice() {
  return server.managerClient.delete(`/invoices/${invoice.id}`);
}

test('a deletion leaves every sale on rent without an invoice', async () => {
  const response = await deleteInvoice();

  expect(response.body.sales).toMatchObject(
    Array(2).fill({ status: 'OnRent', invoiceId: null }),
  );
});

test('a deleted invoice is not owed', async () => {
  await deleteInvoice();

  expect((await fetchReceivables(server)).unpaidTotal).toBe('0.00');
});

test("the history keeps a deleted invoice's number", async () => {
  await deleteInvoice();

  const { body } = await server.staffClient.get(
    `/sales/${sales[1].id}/history`,
  );
  expect(body.items[0].changes).toContainEqual({
    field: 'invoiceNo',
    oldValue: 'KLS-1',
    newValue: null,
  });
});

test('a second deletion succeeds', async () => {
  await deleteInvoice();

  await deleteInvoice().expect(200, { sales: [] });
});

test('an invoice with a payment is not deleted', async () => {
  await postPayment(server, invoice.id, { amount: '1.00' });

  expect((await deleteInvoice()).body.code).toBe('invoice_not_deletable');
});

test('an invoice is not deleted after one of its sales has returned', async () => {
  await advanceSale(server, sales[1], 'Returned');

  expect((await deleteInvoice()).body.code).toBe('invoice_not_deletable');
});

test('an invoice that a colleague has corrected is not deleted', async () => {
  const response = await deleteInvoice().query({
    expectedValues: JSON.stringify({ amount: '900.00' }),
  });

  expect(response.body.currentValues).toEqual({ amount: '1000.00' });
});
