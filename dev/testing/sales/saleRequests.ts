import type {
  SaleDetail,
  SaleEvent,
  SaleHeader,
  SaleStatus,
} from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';
import { createTestSale, fetchSale } from './saleFactories';

/** The sale numbers follow the order of statuses. */
export async function createTestSales(
  server: TestClients,
  statuses: SaleStatus[],
): Promise<SaleDetail[]> {
  const sales: SaleDetail[] = [];
  for (const status of statuses) {
    sales.push(await createTestSale(server, { status }));
  }
  return sales;
}

export function fetchSales(
  server: TestClients,
  sales: SaleHeader[],
): Promise<SaleDetail[]> {
  return Promise.all(sales.map(({ id }) => fetchSale(server, id)));
}

export async function fetchLastEvent(
  server: TestClients,
  sale: SaleHeader,
): Promise<SaleEvent> {
  const response = await server.staffClient
    .get(`/sales/${sale.id}/history`)
    .expect(200);
  return response.body.items[0];
}
