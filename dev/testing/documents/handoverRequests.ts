import type { Test } from 'supertest';

import type { SaleDetail, SaleLineInput, SaleStatus } from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';
import {
  createTestSale,
  fetchSale,
  type TestSaleOptions,
} from '../sales/saleFactories';
import { exportSaleDocument, readPdfText } from './documentReaders';

export function buildLine(
  itemName: string,
  quantity: number,
  fields: Partial<SaleLineInput> = {},
): SaleLineInput {
  return { itemName, quantity, unitPrice: '10.00', ...fields };
}

/** By default, 5 chairs and 1 lamp that are on rent. */
export function createRental(
  server: TestClients,
  options: TestSaleOptions = {},
): Promise<SaleDetail> {
  return createTestSale(server, {
    status: 'OnRent',
    lines: [buildLine('Chair', 5), buildLine('Lamp', 1)],
    ...options,
  });
}

/** Adds 3 canes in a follow-up sale. */
export function addItems(
  server: TestClients,
  rental: SaleDetail,
  status: SaleStatus = 'Draft',
): Promise<SaleDetail> {
  return createTestSale(server, {
    status,
    followUp: { parentSaleId: rental.id, kind: 'AddItems' },
    lines: [buildLine('Cane', 3)],
  });
}

export async function setDispatchedQuantity(
  server: TestClients,
  sale: SaleDetail,
  lineIndex: number,
  dispatchedQuantity: number,
): Promise<SaleDetail> {
  const saleLineId = sale.lines[lineIndex].id;
  await server.managerClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({ lines: [{ saleLineId, dispatchedQuantity }] })
    .expect(200);
  return fetchSale(server, sale.id);
}

export function setTerms(server: TestClients, terms: string): Test {
  return server.managerClient
    .patch('/company-profile')
    .send({ terms })
    .expect(200);
}

export async function exportHandoverText(
  server: TestClients,
  sale: SaleDetail,
): Promise<string> {
  return readPdfText(
    await exportSaleDocument(server, sale.id, 'handover-note'),
  );
}
