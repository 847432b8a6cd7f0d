import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildFollowUpLines,
  type ReferenceData,
  type SaleInput,
} from '@kulis/domain';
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
import { useSale } from '../hooks/useSale';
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
      <EditedSaleLoader
        saleId={saleId}
        referenceData={referenceData}
        failedWriteId={failedWriteId}
      />
    );
  }
  if (followUp) {
    return (
      <ParentSaleLoader followUp={followUp} referenceData={referenceData} />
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

interface EditedSaleLoaderProps {
  saleId: string;
  referenceData: ReferenceData;
  failedWriteId: string | undefined;
}

function EditedSaleLoader({
  saleId,
  ...formProps
}: EditedSaleLoaderProps): ReactElement {
  const { t } = useTranslation('sales');
  const { sale, query } = useSale(saleId);
  if (!sale) {
    return (
      <ScreenLayout title={t('editSale')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <EditSaleForm sale={sale} {...formProps} />;
}

interface ParentSaleLoaderProps {
  followUp: NonNullable<SaleInput['followUp']>;
  referenceData: ReferenceData;
}

function ParentSaleLoader({
  followUp,
  referenceData,
}: ParentSaleLoaderProps): ReactElement {
  const { t } = useTranslation('sales');
  const language = useLanguage();
  const today = useToday();
  const { sale: parentSale, query } = useSale(followUp.parentSaleId);
  if (!parentSale) {
    return (
      <ScreenLayout title={t(`followUpKind.${followUp.kind}`)}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return (
    <NewSaleForm
      firms={referenceData.firms}
      warehouses={listWarehouseOptions(referenceData, parentSale)}
      initialValues={createFollowUpValues(parentSale, followUp.kind, today)}
      followUp={followUp}
      lines={buildFollowUpLines(parentSale, followUp.kind, language)}
    />
  );
}
