import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { MissingRecordScreen, useEditedRecord } from '@kulis/app/src/forms';
import { useToday } from '@kulis/app/src/hooks/useToday';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { ExpenseForm } from '../components/ExpenseForm';
import { useExpenses } from '../hooks/useExpenses';
import { createExpenseCategoriesQuery } from '../queries';

export function ExpenseFormScreen({
  route,
}: ScreenProps<'ExpenseForm'>): ReactElement {
  const today = useToday();
  const { expenseId, month = getMonth(today) } = route.params;
  const { t } = useTranslation('expenses');
  const { api } = useUserServices();
  const { referenceData, query: referenceQuery } = useReferenceData();
  const categoriesQuery = useScreenQuery(createExpenseCategoriesQuery(api));
  const { expenses, query: listQuery } = useExpenses(month);
  const edited = useEditedRecord(expenses, expenseId, [
    'createExpense',
    'updateExpense',
  ]);

  if (!edited) {
    return (
      <MissingRecordScreen title={t('editExpense')} listQuery={listQuery} />
    );
  }
  if (!referenceData) {
    return (
      <ScreenLayout title={t(expenseId ? 'editExpense' : 'newExpense')}>
        <QueryFallback query={referenceQuery} />
      </ScreenLayout>
    );
  }
  return (
    <ExpenseForm
      edited={edited}
      month={month}
      categories={[
        ...(categoriesQuery.data?.categories ?? []),
        ...expenses.map(expense => expense.category),
      ]}
      referenceData={referenceData}
    />
  );
}
