import { roundMoney, type SaleDetail, type SaleLine } from '@kulis/domain';

import { COMPANY_PROFILE } from '../seed/directory';
import type { TestClients } from '../testing/accounts/testUsers';
import { uploadTestPdf } from '../testing/media/mediaFactories';
import { createTestSale } from '../testing/sales/saleFactories';
import {
  buildSignatureInput,
  sendSignature,
} from '../testing/signatures/signatureFactories';

const LINES_PER_GROUP = 20;
const LINES_PER_DAMAGE = 25;

/** Creates a signed sale of its own firm, on rent, whose lines repeat the goods of template. */
export async function createSignedSale(
  clients: TestClients,
  template: SaleDetail,
  lineCount: number,
): Promise<SaleDetail> {
  const goods = template.lines.filter(line => !line.isService);
  const lines = Array.from({ length: lineCount }, (_, index) => ({
    ...goods[index % goods.length],
    id: undefined,
    groupName:
      lineCount > 1
        ? `${Math.floor(index / LINES_PER_GROUP) + 1}. sahne`
        : null,
  }));
  const sale = await createTestSale(clients, {
    status: 'OnRent',
    newFirmName: `${lineCount} Kare Film Yapım A.Ş.`,
    projectName: template.projectName,
    contactName: template.contactName,
    deliveryAddress: template.deliveryAddress,
    deliveryDate: template.deliveryDate,
    returnDueDate: template.returnDueDate,
    depositAmount: template.depositAmount,
    approvedAmount: roundMoney(lineCount * 2400),
    lines,
  });
  await sendSignature(
    clients,
    sale,
    buildSignatureInput(sale, { terms: COMPANY_PROFILE.terms }),
  ).expect(201);
  return sale;
}

function buildReturnLine(line: SaleLine, index: number): object {
  const damage = {
    condition: 'damaged',
    damagedQty: 1,
    note: 'Astarı yırtılmış.',
    photoKey: line.photoKey,
  };
  return {
    saleLineId: line.id,
    returnedQty: line.quantity,
    ...(index % LINES_PER_DAMAGE === 0 ? damage : { condition: 'ok' }),
  };
}

export async function returnSale(
  { managerClient }: TestClients,
  sale: SaleDetail,
): Promise<void> {
  await managerClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: sale.lines.map(buildReturnLine) })
    .expect(200);
}

/** Gives the firm's statement as many entries as the sale has lines: one invoice and its payments. */
export async function createLedger(
  clients: TestClients,
  sale: SaleDetail,
): Promise<void> {
  const { managerClient } = clients;
  const pdfKey = await uploadTestPdf(clients);
  const date = sale.deliveryDate;
  const { body } = await managerClient
    .post(`/sales/${sale.id}/invoice`)
    .send({
      invoiceNo: `KLS-${sale.saleNumber}`,
      invoiceDate: date,
      dueDate: date,
      amount: sale.approvedAmount,
      pdfKey,
      isInterim: true,
    })
    .expect(201);
  for (let index = 1; index < sale.lineCount; index++) {
    await managerClient
      .post(`/invoices/${body.invoice.id}/payments`)
      .send({ amount: '1500.00', date, note: 'Havale' })
      .expect(201);
  }
}

/** Adds as many expenses to the sale's month as the sale has lines. */
export async function createExpenses(
  { managerClient }: TestClients,
  { lineCount, warehouseId, deliveryDate }: SaleDetail,
): Promise<void> {
  for (let index = 0; index < lineCount; index++) {
    await managerClient
      .post('/expenses')
      .send({
        warehouseId,
        date: deliveryDate,
        category: 'Kuru temizleme',
        amount: '284.50',
      })
      .expect(201);
  }
}
