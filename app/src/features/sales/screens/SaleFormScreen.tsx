import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildFollowUpLines } from '@kulis/domain';
import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import {
  useReferenceData,
  useToday,
} from '@kulis/app/src/features/directory/hooks/useReferenceData';
import {
  getDefaultWarehouseId,
  listWarehouseOptions,
} from '@kulis/app/src/features/directory/warehouseOptions';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useFailedOperation } from '@kulis/app/src/sync/useFailedOperation';

import { EditSaleForm } from '../components/EditSaleForm';
import { NewSaleForm } from '../components/NewSaleForm';
import { SaleLoader } from '../components/SaleLoader';
import {
  applyOperationValues,
  createEmptySaleValues,
  createFollowUpValues,
} from '../saleForm';

export function SaleFormScreen({
  route,
}: ScreenProps<'SaleForm'>): ReactElement {
  const { followUp, failedWriteId } = route.params;
  const { t } = useTranslation('sales');
  const { referenceData, query } = useReferenceData();
  const language = useLanguage();
  const today = useToday();
  const failedOperation = useFailedOperation<'createSale' | 'updateSale'>(
    failedWriteId,
  );
  const saleId = failedOperation?.saleId ?? route.params.saleId;

  if (!referenceData) {
    return (
      <ScreenLayout title={t(saleId ? 'editSale' : 'newSale')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  const { firms, warehouses } = referenceData;
  const emptyValues = createEmptySaleValues(
    today,
    getDefaultWarehouseId(warehouses),
  );
  if (failedOperation?.type === 'createSale') {
    return (
      <NewSaleForm
        firms={firms}
        warehouses={warehouses}
        initialValues={applyOperationValues(emptyValues, failedOperation)}
        followUp={failedOperation.body.followUp}
        lines={failedOperation.body.lines}
        failedSaleId={saleId}
        failedWriteId={failedWriteId}
      />
    );
  }
  if (saleId) {
    return (
      <SaleLoader saleId={saleId} title={t('editSale')}>
        {({ sale }) => (
          <EditSaleForm
            sale={sale}
            referenceData={referenceData}
            failedWriteId={failedWriteId}
          />
        )}
      </SaleLoader>
    );
  }
  if (followUp) {
    const { parentSaleId, kind } = followUp;
    return (
      <SaleLoader saleId={parentSaleId} title={t(`followUpKind.${kind}`)}>
        {({ sale: parentSale }) => (
          <NewSaleForm
            firms={firms}
            warehouses={listWarehouseOptions(referenceData, parentSale)}
            initialValues={createFollowUpValues(parentSale, kind, today)}
            followUp={followUp}
            lines={buildFollowUpLines(parentSale, kind, language)}
          />
        )}
      </SaleLoader>
    );
  }
  return (
    <NewSaleForm
      firms={firms}
      warehouses={warehouses}
      initialValues={emptyValues}
    />
  );
}
