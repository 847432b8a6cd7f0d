import type { Expense, ExpenseInput } from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';
import { getDefaultWarehouseId } from '../sales/saleFactories';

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
