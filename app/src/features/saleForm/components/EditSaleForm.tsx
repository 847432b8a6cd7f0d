import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canAffectSummary, hasFields, type ReferenceData } from '@kulis/domain';
import { ListRow, ListSection } from '@kulis/app/src/components';
import {
  getWarehouseName,
  listWarehouseOptions,
  requireListedWarehouse,
} from '@kulis/app/src/features/directory/warehouseOptions';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { SaleOperation } from '@kulis/app/src/features/sales/operations';
import { getSaleFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import {
  FormLayout,
  type PickChanges,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { useCurrentUser } from '@kulis/app/src/services/contexts';
import type { NewWrite, PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { useFirmRejection } from '../hooks/useFirmRejection';
import {
  applyOperationValues,
  getSaleValues,
  restoreSummaryValues,
  type SaleFormOperation,
  saleFormSchema,
  type SaleFormValues,
  toSaleFields,
} from '../saleForm';
import { SaleFormFields } from './SaleFormFields';

interface EditSaleFormProps {
  sale: LocalSale;
  referenceData: ReferenceData;
  failedWrite: PendingWrite<SaleFormOperation> | undefined;
}

export function EditSaleForm({
  sale,
  referenceData,
  failedWrite,
}: EditSaleFormProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { formatDate } = useFormatters();
  const isSummaryLocked = !canAffectSummary(useCurrentUser(), sale);

  const warehouses = listWarehouseOptions(referenceData, sale);
  const saleValues = getSaleValues(sale);

  /** A draft or a failed write from before the approval can hold values that are now locked. */
  function dropLockedChanges(values: SaleFormValues): SaleFormValues {
    return isSummaryLocked ? restoreSummaryValues(values, sale) : values;
  }

  function buildWrite(
    formValues: SaleFormValues,
    pickChanges: PickChanges,
  ): NewWrite<SaleOperation> | null {
    const values = dropLockedChanges(formValues);
    const { projectName, contactName, deliveryAddress, returnDueDate } = values;
    const body = pickChanges(
      isSummaryLocked
        ? { projectName, contactName, deliveryAddress, returnDueDate }
        : toSaleFields(values),
    );
    if (!hasFields(body)) {
      return null;
    }
    return {
      subject: projectName,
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
    draftKey: getSaleFormDraftKey(sale.id),
    failedWrite,
    baseRecord: toSaleFields(saleValues),
    recordFieldNames: { firm: 'firmId' },
    schema: isSummaryLocked
      ? saleFormSchema
      : requireListedWarehouse(saleFormSchema, warehouses),
    initialValues: failedWrite
      ? dropLockedChanges(
          applyOperationValues(saleValues, failedWrite.operation),
        )
      : saleValues,
    buildWrite,
  });
  useFirmRejection(form.setError, layoutState.saveError);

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
