import type { Test } from 'supertest';

import type {
  Item,
  ItemChanges,
  ItemDetail,
  ItemSuggestion,
  ReturnLineInput,
  SaleDetail,
  SaleLineInput,
} from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';
import { createTestSale, type TestSaleOptions } from '../sales/saleFactories';

/** A line defaults to one Sofa at 100.00; a string gives only its name. */
export function createItemSale(
  server: TestClients,
  lines: (string | Partial<SaleLineInput>)[],
  options: TestSaleOptions = {},
): Promise<SaleDetail> {
  return createTestSale(server, {
    lines: lines.map(line => ({
      itemName: 'Sofa',
      quantity: 1,
      unitPrice: '100.00',
      ...(typeof line === 'string' ? { itemName: line } : line),
    })),
    ...options,
  });
}

/** Saves the result of the sale's first line. */
export function returnFirstLine(
  server: TestClients,
  sale: SaleDetail,
  line: Partial<ReturnLineInput>,
): Test {
  return server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({ lines: [{ saleLineId: sale.lines[0].id, ...line }] })
    .expect(200);
}

export async function fetchItems(
  server: TestClients,
  query: object = {},
): Promise<Item[]> {
  const response = await server.managerClient
    .get('/items')
    .query(query)
    .expect(200);
  return response.body.items;
}

export async function fetchItemNames(
  server: TestClients,
  query: object = {},
): Promise<string[]> {
  return (await fetchItems(server, query)).map(item => item.itemName);
}

/** Returns the detail of the first item that matches search. */
export async function fetchItem(
  server: TestClients,
  search: string,
): Promise<ItemDetail> {
  const [{ id }] = await fetchItems(server, { search });
  return (await server.managerClient.get(`/items/${id}`).expect(200)).body;
}

export async function fetchKnownItems(
  server: TestClients,
  query: object = {},
): Promise<ItemSuggestion[]> {
  const response = await server.staffClient
    .get('/known-items')
    .query(query)
    .expect(200);
  return response.body.items;
}

export function patchItem(
  server: TestClients,
  item: Item,
  changes: ItemChanges,
): Test {
  return server.managerClient.patch(`/items/${item.id}`).send(changes);
}

export function postItemMerge(
  server: TestClients,
  source: Item,
  target: Item,
): Test {
  return server.managerClient
    .post(`/items/${source.id}/merge`)
    .send({ targetItemId: target.id });
}
