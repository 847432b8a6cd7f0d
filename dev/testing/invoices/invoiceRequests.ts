import type { Response, Test } from 'supertest';

import type {
  Invoice,
  InvoiceListItem,
  Receivables,
  SaleHeader,
} from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';
import { uploadTestPdf } from '../media/mediaFactories';

type SaleReference = Pick<SaleHeader, 'id' | 'saleNumber'>;

/** Posts one invoice for all the sales, addressed to the first. Its number is KLS- and that sale's number. */
export async function postInvoiceFor(
  server: TestClients,
  [sale, ...additionalSales]: SaleReference[],
  fields: object = {},
): Promise<Response> {
  return server.managerClient.post(`/sales/${sale.id}/invoice`).send({
    invoiceNo: `KLS-${sale.saleNumber}`,
    invoiceDate: '2027-02-10',
    amount: '1000.00',
    pdfKey: await uploadTestPdf(server),
    additionalSaleIds: additionalSales.map(({ id }) => id),
    ...fields,
  });
}

export async function createTestInvoice(
  server: TestClients,
  sales: SaleReference[],
  fields: object = {},
): Promise<Invoice> {
  const { status, body } = await postInvoiceFor(server, sales, fields);
  if (status !== 201) {
    throw new Error(`The invoice was rejected with ${status}: ${body.message}`);
  }
  return body.invoice;
}

export function patchInvoice(
  server: TestClients,
  sale: SaleReference,
  changes: object,
): Test {
  return server.managerClient.patch(`/sales/${sale.id}/invoice`).send(changes);
}

export function postPayment(
  server: TestClients,
  invoiceId: string,
  fields: object,
): Test {
  return server.managerClient
    .post(`/invoices/${invoiceId}/payments`)
    .send({ date: '2027-02-20', ...fields });
}

export async function fetchInvoice(
  server: TestClients,
  invoiceId: string,
): Promise<InvoiceListItem> {
  const path = `/invoices/${invoiceId}`;
  return (await server.managerClient.get(path).expect(200)).body;
}

export async function fetchReceivables(
  server: TestClients,
): Promise<Receivables> {
  return (await server.managerClient.get('/receivables').expect(200)).body;
}
