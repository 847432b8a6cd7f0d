import { type Expense, getMonth, monthSchema } from '@kulis/domain';
import { getCachedListItems } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import {
  type DraftHandlers,
  getDraftFields,
} from '@kulis/app/src/storage/draftHandler';

export const expenseDraftHandlers: DraftHandlers = {
  /** keyPart is the edited expense, or the month of a new one. */
  expenseForm([keyPart], draft, queryClient) {
    const expense = getCachedListItems<Expense>(
      queryClient,
      QUERY_ROOTS.expenseList,
    ).find(({ id }) => id === keyPart);
    const isNew = monthSchema.safeParse(keyPart).success;
    return {
      labelKey: isNew ? 'expenses:newExpense' : 'expenses:editExpense',
      route: {
        name: 'ExpenseForm',
        params: isNew
          ? { month: keyPart }
          : { expenseId: keyPart, month: expense && getMonth(expense.date) },
      },
      subject: getDraftFields<Expense>(draft).category,
    };
  },
};
