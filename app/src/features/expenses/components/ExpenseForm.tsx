import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Expense,
  formatMoney,
  type IsoMonth,
  pickFields,
  type ReferenceData,
} from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { WarehouseField } from '@kulis/app/src/features/directory/components/WarehouseField';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import {
  getDefaultWarehouseId,
  getWarehouseName,
  listWarehouseOptions,
  requireListedWarehouse,
} from '@kulis/app/src/features/directory/warehouseOptions';
import {
  DateField,
  DeleteSection,
  type EditedRecord,
  FormLayout,
  MoneyField,
  TextField,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import {
  buildExpenseOperation,
  createEmptyExpenseValues,
  createExpenseFormSchema,
  getExpenseValues,
} from '../expenseForm';
import { CategoryField } from './CategoryField';

interface ExpenseFormProps {
  edited: EditedRecord<Expense>;
  month: IsoMonth;
  categories: string[];
  referenceData: ReferenceData;
}

export function ExpenseForm({
  edited,
  month,
  categories,
  referenceData,
}: ExpenseFormProps): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const language = useLanguage();
  const today = useToday();
  const addVatLabel = useVatLabel();
  const expense = edited.initialRecord;
  const warehouses = listWarehouseOptions(referenceData, edited.baseRecord);
  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey: `expenseForm/${expense?.id ?? month}`,
    failedWrite: edited.failedWrite,
    baseRecord: edited.baseRecord,
    defaultDateField: expense ? undefined : 'date',
    schema: requireListedWarehouse(
      createExpenseFormSchema(language),
      warehouses,
    ),
    initialValues: expense
      ? getExpenseValues(expense, language)
      : createEmptyExpenseValues(
          month,
          today,
          getDefaultWarehouseId(warehouses),
        ),
    buildWrite(fields, pickChanges) {
      const warehouseName = getWarehouseName(warehouses, fields.warehouseId);
      const operation = buildExpenseOperation(
        fields,
        edited,
        warehouseName,
        pickChanges,
      );
      return operation && { operation, subject: fields.category };
    },
  });
  const { control } = form;

  return (
    <FormLayout
      title={t(expense ? 'editExpense' : 'newExpense')}
      {...layoutState}
    >
      <ListSection>
        <MoneyField
          control={control}
          name="amount"
          label={addVatLabel(t('amount'))}
          autoFocus={!expense}
        />
        <CategoryField control={control} categories={categories} />
      </ListSection>
      <ListSection>
        <WarehouseField
          control={control}
          name="warehouseId"
          options={warehouses}
        />
        <DateField control={control} name="date" label={t('date')} />
        <TextField
          control={control}
          name="note"
          label={t('note')}
          placeholder={t('common:optional')}
          multiline
        />
      </ListSection>
      {expense && (
        <DeleteSection
          label={t('delete')}
          confirmationTitle={t('deleteTitle')}
          confirmationMessage={`${expense.category} · ${formatMoney(expense.amount, language)}`}
          onDelete={() =>
            submitDeletion({
              subject: expense.category,
              operation: {
                type: 'deleteExpense',
                expenseId: expense.id,
                expectedValues: pickFields(edited.baseRecord ?? {}, [
                  'date',
                  'category',
                  'amount',
                  'warehouseId',
                ]),
              },
            })
          }
        />
      )}
    </FormLayout>
  );
}
