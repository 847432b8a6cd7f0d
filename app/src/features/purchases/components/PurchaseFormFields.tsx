import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NamedReference } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { WarehouseField } from '@kulis/app/src/features/directory/components/WarehouseField';
import { PhotoField, QuantityField, TextField } from '@kulis/app/src/forms';

import type { PurchaseFormValues } from '../purchaseForm';
import { ProjectField } from './ProjectField';
import { PurchaseNameField } from './PurchaseNameField';

interface PurchaseFormFieldsProps {
  control: Control<PurchaseFormValues>;
  warehouses: NamedReference[];
}

export function PurchaseFormFields({
  control,
  warehouses,
}: PurchaseFormFieldsProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const [itemName, projectName] = useWatch({
    control,
    name: ['itemName', 'projectName'],
  });
  return (
    <>
      <ListSection>
        <PhotoField
          control={control}
          name="photoKey"
          label={t('form.photo')}
          subject={itemName || projectName || t('newPurchase')}
        />
        <PurchaseNameField control={control} />
        <QuantityField
          control={control}
          name="quantity"
          label={t('form.quantity')}
        />
      </ListSection>
      <ListSection>
        <ProjectField control={control} warehouses={warehouses} />
        <WarehouseField
          control={control}
          name="warehouseId"
          options={warehouses}
        />
        <TextField
          multiline
          control={control}
          name="note"
          label={t('form.note')}
          placeholder={t('common:optional')}
        />
      </ListSection>
    </>
  );
}
