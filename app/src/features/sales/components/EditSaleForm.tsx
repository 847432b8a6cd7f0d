import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canAffectSummary, type ReferenceData } from '@kulis/domain';
import { ListRow, ListSection } from '@kulis/app/src/components';
import {
  getWarehouseName,
  listWarehouseOptions,
} from '@kulis/app/src/features/directory/warehouseOptions';
import { FormLayout, hasFields, useWriteForm } from '@kulis/app/src/forms';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedOperation } from '@kulis/app/src/sync/useFailedOperation';

import { useFirmRefusal } from '../hooks/useFirmRefusal';
import type { LocalSale } from '../localSale';
import {
  applyOperationValues,
  getSaleChanges,
  getSaleValues,
  restoreSummaryValues,
  saleFormSchema,
  type SaleFormValues,
} from '../saleForm';
import { SaleFormFields } from './SaleFormFields';

interface EditSaleFormProps {
  sale: LocalSale;
  referenceData: ReferenceData;
  failedWriteId: string | undefined;
}

export function EditSaleForm({
  sale,
  referenceData,
  failedWriteId,
}: EditSaleFormProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { formatDate } = useFormatters();
  const isSummaryLocked = !canAffectSummary(useCurrentUser(), sale);
  const failedOperation = useFailedOperation<'updateSale'>(failedWriteId);
  // Changes are taken against this copy, so a field that someone else changes meanwhile is not reverted.
  const [openedSale] = useState(sale);
  const warehouses = listWarehouseOptions(referenceData, openedSale);
  const openedValues = getSaleValues(openedSale);

  /** A draft or a failed write from before the approval can hold values that are now locked. */
  function dropLockedChanges(values: SaleFormValues): SaleFormValues {
    return isSummaryLocked ? restoreSummaryValues(values, openedSale) : values;
  }

  function buildWrite(formValues: SaleFormValues): NewWrite | null {
    const values = dropLockedChanges(formValues);
    const body = getSaleChanges(openedSale, values);
    if (!hasFields(body)) {
      return null;
    }
    return {
      subject: values.projectName,
      operation: {
        type: 'updateSale',
        saleId: sale.id,
        body,
        firmName: values.firm.name,
        warehouseName: getWarehouseName(warehouses, values.warehouseId),
      },
    };
  }

  const { form, layoutState } = useWriteForm({
    draftKey: `saleForm/${sale.id}`,
    failedWriteId,
    schema: saleFormSchema,
    initialValues: failedOperation
      ? dropLockedChanges(applyOperationValues(openedValues, failedOperation))
      : openedValues,
    buildWrite,
  });
  useFirmRefusal(form.setError, layoutState.saveError);

  return (
    <FormLayout title={t('editSale')} {...layoutState}>
      <SaleFormFields
        control={form.control}
        firms={referenceData.firms}
        warehouses={warehouses}
        followUpKind={sale.followUpKind}
        isSummaryLocked={isSummaryLocked}
      />
      {isSummaryLocked && (
        <ListSection
          title={t('form.lockedTitle')}
          footer={t('form.lockedReason')}
        >
          <ListRow title={t('fields.firm')} value={sale.firmName} />
          <ListRow
            title={t('fields.deliveryDate')}
            value={formatDate(sale.deliveryDate)}
          />
          <ListRow
            title={t('common:warehouse.label')}
            value={sale.warehouseName}
          />
        </ListSection>
      )}
    </FormLayout>
  );
}
