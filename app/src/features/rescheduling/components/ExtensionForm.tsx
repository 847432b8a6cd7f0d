import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import {
  addDays,
  countDaysBetween,
  createTypedAmountSchema,
  dateSchema,
  formatAmount,
  formatMonth,
  getAgreedAmount,
  getExtensionBookingDate,
  getMonth,
  type IsoDate,
  listExtendedUnits,
  type Money,
  planExtension,
  proposeExtensionAmount,
  sumQuantities,
  unitPriceSchema,
  ZERO_MONEY,
} from '@kulis/domain';
import { ListRow, ListSection, Notice } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { PlanOperation } from '@kulis/app/src/features/sales/operations';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import {
  DateField,
  FormLayout,
  MoneyField,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { useProposedValue } from '../hooks/useProposedValue';

interface ExtensionFormProps {
  rental: LocalSale;
  addedSales: LocalSale[];
  /** The open request that a manager approves here, or that staff replace. */
  request: LocalSale | undefined;
}

export function ExtensionForm({
  rental,
  addedSales,
  request,
}: ExtensionFormProps): ReactElement {
  const { t } = useTranslation(['rescheduling', 'common']);
  const user = useCurrentUser();
  const language = useLanguage();
  const today = useToday();
  const { formatMoney, formatDate } = useFormatters();
  const addVatLabel = useVatLabel();
  const failedWrite = useFailedWrite(rental.id, ['extendSale']);
  const failedInput = failedWrite?.operation.body;
  const initialRequest = useFirstLoadedValue(request ?? null);
  const initialAmount =
    failedInput?.amount ?? (initialRequest && getAgreedAmount(initialRequest));
  const oldDueDate = rental.returnDueDate ?? rental.deliveryDate;
  const toText = (amount?: Money | null): string =>
    amount ? formatAmount(amount, language) : '';

  function buildWrite(values: {
    returnDueDate: IsoDate;
    amount: Money;
  }): NewWrite<PlanOperation> {
    const body = {
      ...values,
      id: generateUuid(),
      saleLineId: generateUuid(),
      isApproved: user.isManager,
      requestId: request?.id,
      language,
      occurredAt: new Date().toISOString(),
    };
    const plan = planExtension(
      { rental, addedSales, request, user, today },
      body,
    );
    return {
      subject: rental.projectName,
      operation: { type: 'extendSale', saleId: rental.id, body, plan },
    };
  }

  const { form, layoutState } = useWriteForm({
    draftKey: `extensionForm/${rental.id}`,
    failedWrite,
    baseRecord: { returnDueDate: rental.returnDueDate },
    schema: z.object({
      returnDueDate: dateSchema.refine(
        date => date > oldDueDate,
        'due_date_not_later',
      ),
      amount: createTypedAmountSchema(language).pipe(unitPriceSchema),
    }),
    initialValues: {
      returnDueDate: (failedInput ?? initialRequest)?.returnDueDate ?? '',
      amount: toText(initialAmount),
    },
    buildWrite,
  });
  const { control } = form;
  const newDueDate = useWatch({ control, name: 'returnDueDate' });
  const proposedAmount = useMemo(
    () =>
      newDueDate > oldDueDate
        ? proposeExtensionAmount([rental, ...addedSales], newDueDate)
        : undefined,
    [rental, addedSales, oldDueDate, newDueDate],
  );
  useProposedValue(form, 'amount', toText(proposedAmount));
  const unitCount = sumQuantities(
    [rental, ...addedSales].flatMap(listExtendedUnits),
  );
  const fillAmount = (amount: Money): void =>
    form.setValue('amount', toText(amount), { shouldValidate: true });

  return (
    <FormLayout
      title={t('extension.title')}
      saveLabel={t(user.isManager ? 'extension.approve' : 'extension.request')}
      {...layoutState}
    >
      <ListSection title={formatSaleName(rental)}>
        <ListRow
          title={t('extension.currentDueDate')}
          value={formatDate(oldDueDate)}
        />
        <ListRow
          title={t('extension.outstanding')}
          value={t('common:unitCount', { count: unitCount })}
        />
        {request && (
          <ListRow
            title={t('extension.openRequest')}
            subtitle={
              request.returnDueDate && formatDate(request.returnDueDate)
            }
            value={formatMoney(getAgreedAmount(request))}
          />
        )}
      </ListSection>
      <ListSection
        footer={
          proposedAmount &&
          t('extension.booking', {
            month: formatMonth(
              getMonth(getExtensionBookingDate(oldDueDate, newDueDate, today)),
              language,
            ),
          })
        }
      >
        <DateField
          control={control}
          name="returnDueDate"
          label={t('extension.newDueDate')}
          minimumDate={oldDueDate < today ? today : addDays(oldDueDate, 1)}
        />
        <MoneyField
          isLastField
          control={control}
          name="amount"
          label={addVatLabel(t('extension.amount'))}
        />
        {proposedAmount && (
          <ListRow
            titleColor="accent"
            title={t('extension.useProposal', {
              amount: formatMoney(proposedAmount),
            })}
            subtitle={t('extension.proposal', {
              count: countDaysBetween(oldDueDate, newDueDate),
            })}
            onPress={() => fillAmount(proposedAmount)}
          />
        )}
        <ListRow
          titleColor="accent"
          title={t('extension.waive')}
          onPress={() => fillAmount(ZERO_MONEY)}
        />
      </ListSection>
      {!user.isManager && (
        <Notice
          tone="blue"
          icon="information-outline"
          message={t('extension.requestHint')}
        />
      )}
    </FormLayout>
  );
}
