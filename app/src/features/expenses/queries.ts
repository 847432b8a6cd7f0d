import type { Expense, ExpenseCategories, IsoMonth } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createCompleteListQuery } from '@kulis/app/src/api/completeLists';
import type { ListQuery } from '@kulis/app/src/api/pagedLists';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export function createExpenseListQuery(
  api: ApiClient,
  month: IsoMonth,
): ListQuery<Expense> {
  return createCompleteListQuery(api, QUERY_ROOTS.expenseList, '/expenses', {
    month,
  });
}

export function createExpenseCategoriesQuery(
  api: ApiClient,
): RecordQuery<ExpenseCategories> {
  return {
    queryKey: [QUERY_ROOTS.expenseCategories],
    queryFn: () => api.getJson('/expense-categories'),
  };
}
