import type {
  Expense,
  ExpenseInput,
  Firm,
  FirmInput,
  Purchase,
  PurchaseInput,
} from '@kulis/domain';

import { uploadTestPhoto } from './mediaFactories';
import { getDefaultWarehouseId } from './saleFactories';
import type { TestClients } from './testUsers';

export async function createTestFirm(
  server: TestClients,
  input: FirmInput,
): Promise<Firm> {
  const response = await server.managerClient
    .post('/firms')
    .send(input)
    .expect(201);
  return response.body;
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

export async function createTestExpense(
  server: TestClients,
  input: Partial<ExpenseInput> = {},
): Promise<Expense> {
  const expense = {
    warehouseId: input.warehouseId ?? (await getDefaultWarehouseId(server)),
    date: '2027-02-10',
    category: 'Rent',
    amount: '100.00',
    ...input,
  };
  const response = await server.managerClient
    .post('/expenses')
    .send(expense)
    .expect(201);
  return response.body;
}

export async function fetchPurchases(server: TestClients): Promise<Purchase[]> {
  const response = await server.staffClient
    .get('/project-purchases')
    .expect(200);
  return response.body.items;
}
