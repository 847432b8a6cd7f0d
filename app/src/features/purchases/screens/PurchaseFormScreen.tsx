import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pickFields, type Purchase, type ReferenceData } from '@kulis/domain';
import {
  EmptyState,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import {
  getWarehouseName,
  listWarehouseOptions,
  requireListedWarehouse,
} from '@kulis/app/src/features/directory/warehouseOptions';
import {
  DeleteSection,
  type EditedRecord,
  FormLayout,
  useWriteForm,
} from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import { PurchaseFormFields } from '../components/PurchaseFormFields';
import { useEditedPurchase } from '../hooks/useEditedPurchase';
import { useSaleProject } from '../hooks/useSaleProject';
import {
  buildPurchaseOperation,
  createEmptyPurchaseValues,
  getPurchaseValues,
  purchaseFormSchema,
} from '../purchaseForm';

export function PurchaseFormScreen({
  route,
}: ScreenProps<'PurchaseForm'>): ReactElement {
  const { purchaseId, saleId } = route.params;
  const { t } = useTranslation(['purchases', 'common']);
  const { referenceData, query } = useReferenceData();
  const edited = useEditedPurchase(purchaseId);
  const title = t(purchaseId ? 'editPurchase' : 'newPurchase');

  if (!edited) {
    return (
      <ScreenLayout title={title}>
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common:query.notCachedTitle')}
          message={t('form.notCachedHint')}
        />
      </ScreenLayout>
    );
  }
  if (!referenceData) {
    return (
      <ScreenLayout title={title}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <PurchaseForm
      title={title}
      edited={edited}
      saleId={saleId}
      referenceData={referenceData}
    />
  );
}

interface PurchaseFormProps {
  title: string;
  edited: EditedRecord<Purchase>;
  saleId: string | undefined;
  referenceData: ReferenceData;
}

function PurchaseForm({
  title,
  edited,
  saleId,
  referenceData,
}: PurchaseFormProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const saleProject = useSaleProject(saleId);
  const purchase = edited.initialRecord;
  const warehouses = listWarehouseOptions(referenceData, edited.baseRecord);
  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey: `purchaseForm/${purchase?.id ?? saleId ?? 'new'}`,
    failedWrite: edited.failedWrite,
    baseRecord: edited.baseRecord,
    schema: requireListedWarehouse(purchaseFormSchema, warehouses),
    initialValues: purchase
      ? getPurchaseValues(purchase)
      : createEmptyPurchaseValues(saleProject, warehouses),
    buildWrite(values, pickChanges) {
      const warehouseName = getWarehouseName(warehouses, values.warehouseId);
      const operation = buildPurchaseOperation(
        values,
        edited,
        warehouseName,
        pickChanges,
      );
      return operation && { operation, subject: values.itemName };
    },
  });

  return (
    <FormLayout title={title} {...layoutState}>
      <PurchaseFormFields control={form.control} warehouses={warehouses} />
      {purchase && (
        <DeleteSection
          label={t('form.delete')}
          confirmationTitle={t('form.deleteTitle', {
            itemName: purchase.itemName,
          })}
          confirmationMessage={t('form.deleteMessage')}
          onDelete={() =>
            submitDeletion({
              subject: purchase.itemName,
              operation: {
                type: 'deletePurchase',
                purchaseId: purchase.id,
                expectedValues: pickFields(edited.baseRecord ?? {}, [
                  'itemName',
                  'quantity',
                  'photoKey',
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
