import { useMemo } from 'react';

import type { Expense, IsoMonth } from '@kulis/domain';
import { getCachedListItems } from '@kulis/app/src/api/pagedLists';
import { type QueryStatus, useListQuery } from '@kulis/app/src/api/queryHooks';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { applyExpenseWrites, type LocalExpense } from '../pendingExpenses';
import { createExpenseListQuery } from '../queries';

/** Returns the month's expenses and every expense that has a pending write, since a write can change the month. */
export function useExpenses(month: IsoMonth): {
  expenses: LocalExpense[];
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const { items, query } = useListQuery(createExpenseListQuery(api, month));
  const writes = usePendingWrites();
  const expenses = useMemo(() => {
    const writtenIds = new Set(writes.map(write => write.entityId));
    const listedIds = new Set(items.map(expense => expense.id));
    const otherExpenses = getCachedListItems<Expense>(
      queryClient,
      QUERY_ROOTS.expenseList,
    ).filter(({ id }) => writtenIds.has(id) && !listedIds.has(id));
    return applyExpenseWrites([...items, ...otherExpenses], writes);
  }, [items, writes, queryClient]);
  return { expenses, query };
}
