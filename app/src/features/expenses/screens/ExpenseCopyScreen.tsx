import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Expense, formatMonth, sumMoney } from '@kulis/domain';
import { CheckboxRow, ListRow, ListSection } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { FormLayout } from '@kulis/app/src/forms';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';

import { useExpenseCopies } from '../hooks/useExpenseCopies';

export function ExpenseCopyScreen({
  navigation,
  route,
}: ScreenProps<'ExpenseCopy'>): ReactElement {
  const { month } = route.params;
  const { t } = useTranslation('expenses');
  const language = useLanguage();
  const { formatDate, formatMoney } = useFormatters();
  const addVatLabel = useVatLabel();
  const { writeQueue } = useUserServices();
  const copies = useExpenseCopies(month);
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const [saveError, setSaveError] = useState<unknown>(null);
  const isSavingRef = useRef(false);
  const checkedExpenses = copies
    .filter(copy => choicesById[copy.expense.id] ?? copy.isProposed)
    .map(copy => copy.expense);

  async function saveCopies(): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    try {
      await writeQueue.changeWrites(createWrite => ({
        appendedWrites: checkedExpenses.map(buildCreation).map(createWrite),
      }));
      navigation.goBack();
    } catch (error) {
      isSavingRef.current = false;
      setSaveError(error);
    }
  }

  return (
    <FormLayout
      title={t('copyTitle')}
      hasUnsavedChanges={false}
      isSaving={false}
      saveError={saveError}
      onSave={saveCopies}
    >
      <ListSection
        title={t('copyHeading', { month: formatMonth(month, language) })}
      >
        {copies.map(({ expense }) => (
          <CheckboxRow
            key={expense.id}
            title={expense.category}
            subtitle={[
              formatDate(expense.date),
              expense.warehouseName,
              expense.note,
            ]
              .filter(Boolean)
              .join(' · ')}
            value={formatMoney(expense.amount)}
            isChecked={checkedExpenses.includes(expense)}
            onChange={isChecked =>
              setChoicesById({ ...choicesById, [expense.id]: isChecked })
            }
          />
        ))}
      </ListSection>
      <ListSection footer={t('copyHint')}>
        <ListRow
          title={addVatLabel(t('total'))}
          subtitle={t('expenseCount', { count: checkedExpenses.length })}
          value={formatMoney(
            sumMoney(checkedExpenses.map(expense => expense.amount)),
          )}
          isEmphasized
        />
      </ListSection>
    </FormLayout>
  );
}

function buildCreation({
  id,
  warehouseId,
  warehouseName,
  date,
  category,
  amount,
  note,
}: Expense): NewWrite {
  return {
    subject: category,
    operation: {
      type: 'createExpense',
      expenseId: id,
      warehouseName,
      body: { warehouseId, date, category, amount, note },
    },
  };
}
