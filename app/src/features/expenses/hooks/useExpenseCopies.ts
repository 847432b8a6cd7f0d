import { useMemo } from 'react';

import { addMonths, type IsoMonth } from '@kulis/domain';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';

import { type ExpenseCopy, listExpenseCopies } from '../expenseCopies';
import { selectMonthExpenses } from '../pendingExpenses';
import { useExpenses } from './useExpenses';

/** Returns what can be copied into `month` from the month before; nothing until the month's own list is loaded. */
export function useExpenseCopies(month: IsoMonth): ExpenseCopy[] {
  const lastMonth = addMonths(month, -1);
  const { expenses, query } = useExpenses(month);
  const lastExpenses = useExpenses(lastMonth).expenses;
  const activeWarehouses = useReferenceData().referenceData?.warehouses;
  const isLoaded = query.data !== undefined;
  return useMemo(() => {
    const sourceExpenses = selectMonthExpenses(lastExpenses, lastMonth).filter(
      expense => activeWarehouses?.some(({ id }) => id === expense.warehouseId),
    );
    return isLoaded
      ? listExpenseCopies(
          sourceExpenses,
          selectMonthExpenses(expenses, month),
          month,
        )
      : [];
  }, [lastExpenses, expenses, activeWarehouses, isLoaded, lastMonth, month]);
}
