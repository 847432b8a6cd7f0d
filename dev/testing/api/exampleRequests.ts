import { randomUUID } from 'node:crypto';

import type { Test } from 'supertest';

import { DOCUMENT_FORMATS, type Invoice, type SaleStatus } from '@kulis/domain';
import type { Operation } from '@kulis/server/src/openapi/operation';

import { logIn } from '../accounts/accountRequests';
import type { TestClient, TestClients } from '../accounts/testUsers';
import { createTestExpense } from '../expenses/expenseFactories';
import { postPayment } from '../invoices/invoiceRequests';
import { uploadTestPdf } from '../media/mediaFactories';
import { createTestPurchase } from '../purchases/purchaseFactories';
import { createTestSale, createTestWarehouse } from '../sales/saleFactories';
import { ROUTE_EXAMPLES, type RouteExample } from './routeExamples';

export interface ExampleRequest extends RouteExample {
  /** In the form "GET /sales/{saleId}". */
  route: string;
  /** The value of each {placeholder}. One without a value gets a new UUID in every request. */
  placeholders: Record<string, string>;
}

/** Creates the records that the example of the route refers to. */
export async function prepareExampleRequest(
  server: TestClients,
  route: string,
): Promise<ExampleRequest> {
  const example = ROUTE_EXAMPLES[route];
  const placeholders = await createRecords(server, example.saleStatus);
  if (example.hasQuoteFiles) {
    for (const format of DOCUMENT_FORMATS) {
      await server.staffClient
        .post(`/sales/${placeholders.saleId}/quote`)
        .query({ format })
        .expect(201);
    }
  }
  return { ...example, route, placeholders };
}

/** Creates two records of each kind, so that every list has a second page. */
async function createRecords(
  server: TestClients,
  status: SaleStatus | undefined,
): Promise<Record<string, string>> {
  const sale = await createTestSale(server, {
    status,
    returnDueDate: '2027-02-05',
  });
  const purchase = await createTestPurchase(server, { saleId: sale.id });
  const expense = await createTestExpense(server);
  const noteResponse = await server.staffClient
    .post(`/sales/${sale.id}/notes`)
    .send({ text: 'Worn hem' });
  const otherSale = await createTestSale(server, {
    status,
    newFirmName: 'Yıldız Film',
  });
  await createTestPurchase(server, {
    saleId: sale.id,
    photoKey: purchase.photoKey,
  });
  await createTestExpense(server);
  await createTestWarehouse(server, 'Second warehouse');
  const { body: itemPage } = await server.staffClient.get('/items');
  const [targetItem, item] = itemPage.items;
  return {
    ...(sale.invoice && (await createPayment(server, sale.invoice))),
    saleId: sale.id,
    saleLineId: sale.lines[0].id,
    firmId: sale.firmId,
    targetFirmId: otherSale.firmId,
    warehouseId: sale.warehouseId,
    itemId: item.id,
    targetItemId: targetItem.id,
    purchaseId: purchase.id,
    expenseId: expense.id,
    noteId: noteResponse.body.note.id,
    key: purchase.photoKey,
    pdfKey: await uploadTestPdf(server),
    refreshToken: (await logIn(server, 'staff')).body.refreshToken,
  };
}

async function createPayment(
  server: TestClients,
  { id: invoiceId, saleId }: Invoice,
): Promise<Record<string, string>> {
  await server.managerClient
    .patch(`/sales/${saleId}/invoice`)
    .send({ dueDate: '2027-03-10' });
  const { body } = await postPayment(server, invoiceId, {
    amount: '100.00',
  }).expect(201);
  return { invoiceId, paymentId: body.id };
}

export function sendExampleRequest(
  client: TestClient,
  { route, placeholders, query, body, file }: ExampleRequest,
): Test {
  const fillPlaceholders = (text: string): string =>
    text.replace(
      /{(\w+)}/g,
      (_match, name) => placeholders[name] ?? randomUUID(),
    );
  const [method, path] = route.split(' ');
  const request = client[method.toLowerCase() as Operation['method']](
    fillPlaceholders(path),
  )
    .set('Idempotency-Key', randomUUID())
    .query(JSON.parse(fillPlaceholders(JSON.stringify(query ?? {}))));
  if (file) {
    return request.attach('file', file, 'invoice.pdf');
  }
  return body === undefined
    ? request
    : request.type('json').send(fillPlaceholders(JSON.stringify(body)));
}
