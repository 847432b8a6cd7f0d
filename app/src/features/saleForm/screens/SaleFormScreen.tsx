import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildFollowUpLines,
  type ReferenceData,
  type SaleInput,
} from '@kulis/domain';
import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import {
  getDefaultWarehouseId,
  listWarehouseOptions,
} from '@kulis/app/src/features/directory/warehouseOptions';
import { useCharges } from '@kulis/app/src/features/returns/hooks/useCharges';
import { SaleLoader } from '@kulis/app/src/features/sales/components/SaleLoader';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { EditSaleForm } from '../components/EditSaleForm';
import { NewSaleForm } from '../components/NewSaleForm';
import { NextDeliveryForm } from '../components/NextDeliveryForm';
import { RejectedChargeForm } from '../components/RejectedChargeForm';
import {
  applyOperationValues,
  createEmptySaleValues,
  createFollowUpValues,
} from '../saleForm';

export function SaleFormScreen({
  route,
}: ScreenProps<'SaleForm'>): ReactElement {
  const { followUp, saleId, previousSaleId } = route.params;
  const { t } = useTranslation('sales');
  const { referenceData, query } = useReferenceData();
  const today = useToday();
  const failedWrite = useFailedWrite(saleId, ['createSale', 'updateSale']);
  const failedOperation = failedWrite?.operation;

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
    const { body } = failedOperation;
    const formProps = {
      firms,
      warehouses,
      initialValues: applyOperationValues(emptyValues, failedOperation),
      followUp: body.followUp,
      lines: body.lines,
      failedWrite,
    };
    return body.followUp?.kind === 'DamageCharge' ? (
      <SaleLoader
        saleId={body.followUp.parentSaleId}
        title={t('followUpKind.DamageCharge')}
      >
        {({ sale }) => <RejectedChargeForm rental={sale} {...formProps} />}
      </SaleLoader>
    ) : (
      <NewSaleForm {...formProps} />
    );
  }
  if (saleId) {
    return (
      <SaleLoader saleId={saleId} title={t('editSale')}>
        {({ sale }) => (
          <EditSaleForm
            sale={sale}
            referenceData={referenceData}
            failedWrite={failedWrite}
          />
        )}
      </SaleLoader>
    );
  }
  if (previousSaleId) {
    return (
      <NextDeliveryForm
        previousSaleId={previousSaleId}
        firms={firms}
        warehouses={warehouses}
        initialValues={emptyValues}
      />
    );
  }
  if (followUp) {
    return (
      <SaleLoader
        saleId={followUp.parentSaleId}
        title={t(`followUpKind.${followUp.kind}`)}
      >
        {({ sale }) => (
          <FollowUpForm
            parentSale={sale}
            followUp={followUp}
            referenceData={referenceData}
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

interface FollowUpFormProps {
  parentSale: LocalSale;
  followUp: NonNullable<SaleInput['followUp']>;
  referenceData: ReferenceData;
}

function FollowUpForm({
  parentSale,
  followUp,
  referenceData,
}: FollowUpFormProps): ReactElement {
  const language = useLanguage();
  const today = useToday();
  const { chargedLines } = useCharges(parentSale);
  return (
    <NewSaleForm
      firms={referenceData.firms}
      warehouses={listWarehouseOptions(referenceData, parentSale)}
      initialValues={createFollowUpValues(parentSale, followUp.kind, today)}
      followUp={followUp}
      lines={buildFollowUpLines(
        parentSale,
        followUp.kind,
        language,
        chargedLines,
      )}
    />
  );
}
