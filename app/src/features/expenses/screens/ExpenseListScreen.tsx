import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, sumMoney } from '@kulis/domain';
import {
  Button,
  EmptyState,
  GroupedList,
  IconTile,
  ListRow,
  ListSection,
  MonthPicker,
  ScreenLayout,
  SyncBadge,
} from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { useExpenseCopies } from '../hooks/useExpenseCopies';
import { useExpenses } from '../hooks/useExpenses';
import { type LocalExpense, selectMonthExpenses } from '../pendingExpenses';

export function ExpenseListScreen({
  navigation,
  route,
}: ScreenProps<'ExpenseList'>): ReactElement {
  const { month } = route.params;
  const { t } = useTranslation('expenses');
  const language = useLanguage();
  const { expenses, query } = useExpenses(month);
  const copies = useExpenseCopies(month);
  const monthExpenses = selectMonthExpenses(expenses, month);
  // Without the server's list, the sum of the pending expenses is not the month's total.
  const hasTotal = query.data !== undefined && monthExpenses.length > 0;
  const openForm = (expenseId?: string): void =>
    navigation.navigate('ExpenseForm', { expenseId, month });

  return (
    <ScreenLayout
      title={t('title')}
      actions={[{ icon: 'plus', label: t('newExpense'), onPress: openForm }]}
    >
      <GroupedList
        groups={[{ key: 'expenses', items: monthExpenses }]}
        query={query}
        header={
          <>
            <MonthPicker
              month={month}
              onChange={newMonth => navigation.setParams({ month: newMonth })}
            />
            {hasTotal && <ExpenseTotal expenses={monthExpenses} />}
            {copies.length > 0 && (
              <ListSection>
                <ListRow
                  leading={<IconTile name="content-copy" tone="amber" />}
                  title={t('copyLastMonth')}
                  onPress={() => navigation.navigate('ExpenseCopy', { month })}
                />
              </ListSection>
            )}
          </>
        }
        renderItem={expense => (
          <ExpenseRow expense={expense} onPress={() => openForm(expense.id)} />
        )}
        emptyState={
          <EmptyState
            icon="cash-minus"
            title={t('empty', { month: formatMonth(month, language) })}
            message={t('emptyHint')}
          >
            <Button icon="plus" label={t('addExpense')} onPress={openForm} />
          </EmptyState>
        }
      />
    </ScreenLayout>
  );
}

function ExpenseTotal({
  expenses,
}: {
  expenses: LocalExpense[];
}): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormatters();
  const addVatLabel = useVatLabel();
  // An expense whose creation was rejected is listed, but does not exist.
  const rejectedIds = usePendingWrites()
    .filter(write => write.failure && write.operation.type === 'createExpense')
    .map(write => write.entityId);
  const amounts = expenses
    .filter(expense => !rejectedIds.includes(expense.id))
    .map(expense => expense.amount);
  return (
    <ListSection>
      <ListRow
        title={addVatLabel(t('total'))}
        subtitle={t('expenseCount', { count: amounts.length })}
        value={formatMoney(sumMoney(amounts))}
        isEmphasized
      />
    </ListSection>
  );
}

function ExpenseRow({
  expense,
  onPress,
}: {
  expense: LocalExpense;
  onPress(): void;
}): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  const { category, amount, date, warehouseName, note, syncState } = expense;
  const details = `${formatDate(date)} · ${warehouseName}`;
  return (
    <ListRow
      title={category}
      value={formatMoney(amount)}
      subtitle={note ? `${details}\n${note}` : details}
      onPress={onPress}
    >
      {syncState !== 'synced' && <SyncBadge syncState={syncState} />}
    </ListRow>
  );
}
