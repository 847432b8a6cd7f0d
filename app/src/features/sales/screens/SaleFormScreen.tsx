import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { ReferenceData } from '@kulis/domain';
import { QueryFallback, ScreenLayout } from '@kulis/app/src/components';
import {
  useReferenceData,
  useToday,
} from '@kulis/app/src/features/directory/hooks/useReferenceData';
import {
  getDefaultWarehouseId,
  getWarehouseName,
} from '@kulis/app/src/features/directory/warehouseOptions';
import { FormLayout, useWriteForm } from '@kulis/app/src/forms';

import { SaleFormFields } from '../components/SaleFormFields';
import {
  createEmptySaleValues,
  saleFormSchema,
  toSaleFields,
} from '../saleForm';

export function SaleFormScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const { referenceData, query } = useReferenceData();
  if (!referenceData) {
    return (
      <ScreenLayout title={t('newSale')}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <NewSaleForm referenceData={referenceData} />;
}

function NewSaleForm({
  referenceData: { firms, warehouses },
}: {
  referenceData: ReferenceData;
}): ReactElement {
  const { t } = useTranslation('sales');
  const [saleId] = useState(() => generateUuid());
  const { form, layoutState } = useWriteForm({
    draftKey: 'saleForm/new',
    schema: saleFormSchema,
    initialValues: createEmptySaleValues(
      useToday(),
      getDefaultWarehouseId(warehouses),
    ),
    buildWrite: values => ({
      subject: values.projectName,
      operation: {
        type: 'createSale',
        saleId,
        body: toSaleFields(values),
        firmName: values.firm.name,
        warehouseName: getWarehouseName(warehouses, values.warehouseId),
      },
    }),
  });
  return (
    <FormLayout title={t('newSale')} {...layoutState}>
      <SaleFormFields
        control={form.control}
        firms={firms}
        warehouses={warehouses}
      />
    </FormLayout>
  );
}
