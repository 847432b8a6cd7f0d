import { roundMoney } from '@kulis/domain';

import type { SeedApi } from './SeedApi';

const EXPENSE_COUNT = 130;
const DAYS_BETWEEN_EXPENSES = 3;

const MONTHLY_EXPENSES = [
  { category: 'Nakliye', amount: 4250, note: 'Kamyon ve iki taşıyıcı' },
  {
    category: 'Kuru temizleme',
    amount: 2840.5,
    note: 'Setten dönen kostümler',
  },
  { category: 'Kira', amount: 18000, note: null },
  { category: 'Elektrik', amount: 3162.75, note: null },
  { category: 'Tamir', amount: 1900, note: 'Cila ve döşeme' },
  { category: 'Ambalaj', amount: 975.9, note: 'Koli ve balonlu naylon' },
  { category: 'Kira', amount: 12500, note: null },
  { category: 'Yakıt', amount: 2310.4, note: null },
  { category: 'Sigorta', amount: 3600, note: 'Depo poliçesi taksiti' },
  { category: 'Yemek', amount: 1485, note: 'Gece yüklemesi' },
];

export async function seedExpenses(
  api: SeedApi,
  warehouseIds: string[],
): Promise<void> {
  const client = await api.signInAt('manager', -1, '18:00');
  for (let index = 0; index < EXPENSE_COUNT; index++) {
    const expense = MONTHLY_EXPENSES[index % MONTHLY_EXPENSES.length];
    await client.post('/expenses').send({
      ...expense,
      amount: roundMoney(expense.amount),
      date: api.getDate(-index * DAYS_BETWEEN_EXPENSES),
      warehouseId: warehouseIds[index % warehouseIds.length],
    });
  }
}
