import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type FollowUpKind,
  isRental,
  type NamedReference,
} from '@kulis/domain';
import { ListSection } from '@kulis/app/src/components';
import { WarehouseField } from '@kulis/app/src/features/directory/components/WarehouseField';
import { DateField, TextField } from '@kulis/app/src/forms';

import type { SaleFormValues } from '../saleForm';
import { FirmField } from './FirmField';
import { ProjectNameField } from './ProjectNameField';

interface SaleFormFieldsProps {
  control: Control<SaleFormValues>;
  firms: NamedReference[];
  warehouses: NamedReference[];
  followUpKind: FollowUpKind | null;
  /** Leaves out the firm, the delivery date and the warehouse. */
  isSummaryLocked?: boolean;
}

export function SaleFormFields({
  control,
  firms,
  warehouses,
  followUpKind,
  isSummaryLocked,
}: SaleFormFieldsProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const deliveryDate = useWatch({ control, name: 'deliveryDate' });
  const hasRentalFields = isRental({ followUpKind });
  return (
    <>
      <ListSection title={t('form.customer')}>
        {!isSummaryLocked && <FirmField control={control} firms={firms} />}
        <ProjectNameField control={control} warehouses={warehouses} />
        <TextField
          control={control}
          name="contactName"
          label={t('fields.contactName')}
          placeholder={t('common:optional')}
          autoCapitalize="words"
        />
      </ListSection>
      <ListSection title={hasRentalFields ? t('form.delivery') : undefined}>
        {hasRentalFields && (
          <TextField
            control={control}
            name="deliveryAddress"
            label={t('fields.deliveryAddress')}
            placeholder={t('common:optional')}
            multiline
          />
        )}
        {!isSummaryLocked && (
          <DateField
            control={control}
            name="deliveryDate"
            label={t(
              hasRentalFields ? 'fields.deliveryDate' : 'fields.chargeDate',
            )}
          />
        )}
        {followUpKind !== 'DamageCharge' && (
          <DateField
            control={control}
            name="returnDueDate"
            label={t('fields.returnDueDate')}
            minimumDate={deliveryDate}
            isOptional
          />
        )}
        {!isSummaryLocked && (
          <WarehouseField
            control={control}
            name="warehouseId"
            options={warehouses}
          />
        )}
      </ListSection>
    </>
  );
}
