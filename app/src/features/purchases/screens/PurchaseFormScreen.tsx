import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Purchase, ReferenceData } from '@kulis/domain';
import {
  EmptyState,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import {
  getWarehouseName,
  listWarehouseOptions,
} from '@kulis/app/src/features/directory/warehouseOptions';
import { DeleteSection, FormLayout, useWriteForm } from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import type { PurchaseOperation } from '@kulis/app/src/sync/operations';
import { useFailedOperation } from '@kulis/app/src/sync/useFailedOperation';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { PurchaseFormFields } from '../components/PurchaseFormFields';
import { useInitialPurchase } from '../hooks/useInitialPurchase';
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
  const { purchaseId, saleId, failedWriteId } = route.params;
  const { t } = useTranslation(['purchases', 'common']);
  const { referenceData, query } = useReferenceData();
  const purchase = useInitialPurchase(purchaseId);
  const title = t(purchaseId ? 'editPurchase' : 'newPurchase');

  if (purchaseId && !purchase) {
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
      purchase={purchase}
      saleId={saleId}
      requestedWriteId={failedWriteId}
      referenceData={referenceData}
    />
  );
}

interface PurchaseFormProps {
  title: string;
  purchase: Purchase | null;
  saleId: string | undefined;
  requestedWriteId: string | undefined;
  referenceData: ReferenceData;
}

function PurchaseForm({
  title,
  purchase,
  saleId,
  requestedWriteId,
  referenceData,
}: PurchaseFormProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const saleProject = useSaleProject(saleId);
  const warehouses = listWarehouseOptions(referenceData, purchase);
  const failedWriteId = useFailedWrite(requestedWriteId, purchase?.id)?.id;
  const failedOperation =
    useFailedOperation<PurchaseOperation['type']>(failedWriteId);
  const { form, layoutState, submitDeletion } = useWriteForm({
    draftKey: `purchaseForm/${purchase?.id ?? saleId ?? 'new'}`,
    failedWriteId,
    schema: purchaseFormSchema,
    initialValues: purchase
      ? getPurchaseValues(purchase, failedOperation)
      : createEmptyPurchaseValues(saleProject, warehouses),
    buildWrite(values) {
      const warehouseName = getWarehouseName(warehouses, values.warehouseId);
      const operation = buildPurchaseOperation({
        purchase,
        values,
        warehouseName,
        failedOperation,
      });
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
              operation: { type: 'deletePurchase', purchaseId: purchase.id },
            })
          }
        />
      )}
    </FormLayout>
  );
}
