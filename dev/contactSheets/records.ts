import type { Item, SaleDetail, SaleHeader, SaleStatus } from '@kulis/domain';

import { COSTUME_PROJECT_NAME } from '../seed/costumeOrders';
import { SERIES_NAME } from '../seed/salePlans';
import type { TestClient } from '../testing/accounts/testUsers';

/** The seeded records that the screens show. */
export interface SeedRecords {
  sales: Record<
    'empty' | 'quote' | 'approved' | 'signed' | 'series' | 'damaged',
    SaleDetail
  >;
  item: Item;
  purchaseId: string;
  month: string;
}

export async function fetchSeedRecords(
  client: TestClient,
): Promise<SeedRecords> {
  async function fetchList<Entry = { id: string }>(
    path: string,
    query: object,
  ): Promise<Entry[]> {
    return (await client.get(path).query(query).expect(200)).body.items;
  }

  async function fetchEarliestSale(
    projectName: string,
    status: SaleStatus,
  ): Promise<SaleDetail> {
    const sales = await fetchList<SaleHeader>('/sales', {
      projectName,
      status,
    });
    sales.sort((first, second) => first.saleNumber - second.saleNumber);
    return (await client.get(`/sales/${sales[0].id}`).expect(200)).body;
  }

  const sales = {
    empty: await fetchEarliestSale('Bahar kataloğu', 'Draft'),
    quote: await fetchEarliestSale(COSTUME_PROJECT_NAME, 'QuoteSent'),
    approved: await fetchEarliestSale('Kahve reklamı', 'Approved'),
    signed: await fetchEarliestSale(COSTUME_PROJECT_NAME, 'OnRent'),
    series: await fetchEarliestSale(SERIES_NAME, 'OnRent'),
    damaged: await fetchEarliestSale('Büyük Ziyafet', 'Returned'),
  };
  const month = sales.signed.deliveryDate.slice(0, 7);
  const [item] = await fetchList<Item>('/items', {
    search: 'Sahne tacı',
    sort: 'name',
  });
  const [purchase] = await fetchList('/project-purchases', {});
  return { sales, item, purchaseId: purchase.id, month };
}
