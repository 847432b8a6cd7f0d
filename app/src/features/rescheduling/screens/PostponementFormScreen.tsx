import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import {
  addDays,
  countDaysBetween,
  type IsoDate,
  planPostponement,
  type PostponementInput,
  postponementInputSchema,
  selectMovableSales,
} from '@kulis/domain';
import { ListSection, Notice } from '@kulis/app/src/components';
import { useAddedSales } from '@kulis/app/src/features/returns/hooks/useAddedSales';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { PlanOperation } from '@kulis/app/src/features/sales/operations';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { DateField, FormLayout, useWriteForm } from '@kulis/app/src/forms';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import {
  type ScreenProps,
  useAppNavigation,
} from '@kulis/app/src/navigation/routeParams';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { useProposedValue } from '../hooks/useProposedValue';

export function PostponementFormScreen({
  route,
}: ScreenProps<'PostponementForm'>): ReactElement {
  const { t } = useTranslation('rescheduling');
  return (
    <SaleLoader saleId={route.params.saleId} title={t('postponement.title')}>
      {({ sale }) => <PostponementForm sale={sale} />}
    </SaleLoader>
  );
}

function PostponementForm({ sale }: { sale: LocalSale }): ReactElement {
  const { t } = useTranslation('rescheduling');
  const navigation = useAppNavigation();
  const today = useToday();
  const addedSales = useAddedSales(sale);
  const failedWrite = useFailedWrite(sale.id, ['postponeSale']);
  const failedInput = failedWrite?.operation.body;
  const [copyIds] = useState<Record<string, string>>({
    ...failedInput?.copyIds,
  });
  const isPrepaid = sale.status === 'Invoiced';

  function buildWrite(period: PostponementInput): NewWrite<PlanOperation> {
    const body = { ...period, copyIds, occurredAt: new Date().toISOString() };
    const plan = planPostponement(
      sale,
      addedSales,
      body,
      originalId => (copyIds[originalId] ??= generateUuid()),
    );
    return {
      subject: sale.projectName,
      operation: { type: 'postponeSale', saleId: sale.id, body, plan },
    };
  }

  // The user may have moved the dates in the sale form already.
  const initialPeriod =
    failedInput ?? (sale.deliveryDate > today ? sale : null);
  const { form, layoutState } = useWriteForm({
    draftKey: `postponementForm/${sale.id}`,
    failedWrite,
    baseRecord: {
      deliveryDate: sale.deliveryDate,
      returnDueDate: sale.returnDueDate,
    },
    schema: postponementInputSchema,
    initialValues: {
      deliveryDate: initialPeriod?.deliveryDate ?? '',
      returnDueDate: initialPeriod?.returnDueDate ?? null,
    },
    buildWrite,
    onSaved: () => openSaleFromModal(navigation, copyIds[sale.id] ?? sale.id),
  });
  const { control } = form;
  const deliveryDate = useWatch({ control, name: 'deliveryDate' });
  useProposedValue(form, 'returnDueDate', shiftDueDate(sale, deliveryDate));

  return (
    <FormLayout title={t('postponement.title')} {...layoutState}>
      <Notice
        tone="amber"
        icon="calendar-arrow-right"
        message={t(
          isPrepaid ? 'postponement.prepaidHint' : 'postponement.hint',
        )}
      />
      <ListSection
        title={formatSaleName(sale)}
        footer={
          selectMovableSales(addedSales).length > 0
            ? t('postponement.addedSales')
            : undefined
        }
      >
        <DateField
          control={control}
          name="deliveryDate"
          label={t('postponement.newDeliveryDate')}
          minimumDate={today}
        />
        <DateField
          isOptional
          control={control}
          name="returnDueDate"
          label={t('extension.newDueDate')}
          minimumDate={deliveryDate || today}
        />
      </ListSection>
    </FormLayout>
  );
}

/** Keeps the length of the rental. */
function shiftDueDate(
  sale: LocalSale,
  newDeliveryDate: IsoDate | null,
): IsoDate | null {
  return sale.returnDueDate && newDeliveryDate
    ? addDays(
        newDeliveryDate,
        countDaysBetween(sale.deliveryDate, sale.returnDueDate),
      )
    : null;
}
