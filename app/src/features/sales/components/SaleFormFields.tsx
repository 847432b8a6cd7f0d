import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NamedReference } from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { WarehouseField } from '@kulis/app/src/features/directory/components/WarehouseField';
import { DateField, TextField } from '@kulis/app/src/forms';

import type { SaleFormValues } from '../saleForm';
import { FirmField } from './FirmField';

interface SaleFormFieldsProps {
  control: Control<SaleFormValues>;
  firms: NamedReference[];
  warehouses: NamedReference[];
}

export function SaleFormFields({
  control,
  firms,
  warehouses,
}: SaleFormFieldsProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const deliveryDate = useWatch({ control, name: 'deliveryDate' });
  return (
    <>
      <ListSection title={t('form.customer')}>
        <FirmField control={control} firms={firms} />
        <TextField
          control={control}
          name="projectName"
          label={t('fields.projectName')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="contactName"
          label={t('fields.contactName')}
          placeholder={t('common:optional')}
          autoCapitalize="words"
        />
      </ListSection>
      <ListSection title={t('form.delivery')}>
        <TextField
          control={control}
          name="deliveryAddress"
          label={t('fields.deliveryAddress')}
          placeholder={t('common:optional')}
          multiline
        />
        <DateField
          control={control}
          name="deliveryDate"
          label={t('fields.deliveryDate')}
        />
        <DateField
          control={control}
          name="returnDueDate"
          label={t('fields.returnDueDate')}
          minimumDate={deliveryDate}
          isOptional
        />
        <WarehouseField
          control={control}
          name="warehouseId"
          options={warehouses}
        />
      </ListSection>
    </>
  );
}
