import type { Purchase, PurchaseInput } from '@kulis/domain';
import type { LocalPurchase } from '@kulis/app/src/features/purchases/pendingPurchases';

import type { TestClients } from '../accounts/testUsers';
import { uploadTestPhoto } from '../media/mediaFactories';
import { getDefaultWarehouseId } from '../sales/saleFactories';

export function buildPurchase(
  fields: Partial<LocalPurchase> = {},
): LocalPurchase {
  return {
    id: 'purchase-1',
    saleId: null,
    firmName: null,
    projectName: 'Winter Tale',
    itemName: 'Brass lantern',
    quantity: 2,
    warehouseId: 'warehouse-1',
    warehouseName: 'Main warehouse',
    photoKey: 'photo-1',
    note: null,
    createdAt: '2027-01-10T09:00:00.000Z',
    syncState: 'synced',
    ...fields,
  };
}

export async function createTestPurchase(
  server: TestClients,
  input: Partial<PurchaseInput> = {},
): Promise<Purchase> {
  const purchase = {
    projectName: 'Winter Tale',
    itemName: 'Brass lantern',
    quantity: 2,
    warehouseId: input.warehouseId ?? (await getDefaultWarehouseId(server)),
    photoKey: input.photoKey ?? (await uploadTestPhoto(server)),
    ...input,
  };
  const response = await server.staffClient
    .post('/project-purchases')
    .send(purchase)
    .expect(201);
  return response.body;
}

export async function fetchPurchases(server: TestClients): Promise<Purchase[]> {
  const response = await server.staffClient
    .get('/project-purchases')
    .expect(200);
  return response.body.items;
}
