import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { NamedReference, SaleInput } from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import {
  getWarehouseName,
  requireListedWarehouse,
} from '@kulis/app/src/features/directory/warehouseOptions';
import { findProjectSaleId } from '@kulis/app/src/features/sales/localProjects';
import { getSaleFormDraftKey } from '@kulis/app/src/features/sales/saleDrafts';
import { FormLayout, useWriteForm } from '@kulis/app/src/forms';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { useFirmRejection } from '../hooks/useFirmRejection';
import { saleFormSchema, type SaleFormValues, toSaleFields } from '../saleForm';
import { SaleFormFields } from './SaleFormFields';

export interface NewSaleFormProps extends Pick<
  SaleInput,
  'followUp' | 'lines'
> {
  firms: NamedReference[];
  warehouses: NamedReference[];
  initialValues: SaleFormValues;
  failedWrite?: PendingWrite;
  /** For a sale that is no follow-up. */
  draftKey?: string;
  notice?: ReactNode;
}

export function NewSaleForm({
  firms,
  warehouses,
  initialValues,
  followUp,
  lines,
  failedWrite,
  draftKey = getSaleFormDraftKey(),
  notice,
}: NewSaleFormProps): ReactElement {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  const { queryClient, writeQueue } = useUserServices();
  const user = useCurrentUser();
  // The writes queued after a failed creation reference its id.
  const [saleId] = useState(() => failedWrite?.entityId ?? generateUuid());

  const { form, layoutState } = useWriteForm({
    draftKey: followUp
      ? `saleForm/${followUp.parentSaleId}/${followUp.kind}`
      : draftKey,
    failedWrite,
    defaultDateField: 'deliveryDate',
    schema: requireListedWarehouse(saleFormSchema, warehouses),
    initialValues,
    buildWrite: values => ({
      subject: values.projectName,
      operation: {
        type: 'createSale',
        saleId,
        body: {
          ...toSaleFields(values),
          occurredAt: new Date().toISOString(),
          followUp,
          projectSaleId: findProjectSaleId(
            {
              firmId: values.firm.id,
              firmName: values.firm.name,
              projectName: values.projectName,
            },
            writeQueue.getWrites(),
            queryClient,
            user,
          ),
          lines: lines?.map(line => ({
            ...line,
            id: line.id ?? generateUuid(),
          })),
        },
        firmName: values.firm.name,
        warehouseName: getWarehouseName(warehouses, values.warehouseId),
      },
    }),
    onSaved: failedWrite
      ? undefined
      : () => openSaleFromModal(navigation, saleId),
  });
  useFirmRejection(form.setError, layoutState.saveError);

  return (
    <FormLayout
      title={followUp ? t(`followUpKind.${followUp.kind}`) : t('newSale')}
      {...layoutState}
    >
      {followUp?.kind === 'RentAgain' && (
        <Notice
          tone="blue"
          icon="link-variant"
          message={t('form.rentAgainHint', {
            count: lines?.length ?? 0,
          })}
        />
      )}
      {notice}
      <SaleFormFields
        control={form.control}
        firms={firms}
        warehouses={warehouses}
        followUpKind={followUp?.kind ?? null}
      />
    </FormLayout>
  );
}
