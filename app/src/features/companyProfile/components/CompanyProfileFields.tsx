import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@kulis/app/src/components';
import { TaxFields } from '@kulis/app/src/features/directory/components/TaxFields';
import { PhotoField, TextField } from '@kulis/app/src/forms';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';

import {
  type CompanyProfileFormValues,
  formatTypedIban,
} from '../companyProfileForm';

/** For a value without line breaks that is wider than a small screen. */
const WRAPPING_FIELD_PROPS = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
} as const;

export function CompanyProfileFields<Output>({
  control,
}: {
  control: Control<CompanyProfileFormValues, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation(['companyProfile', 'common', 'directory']);
  const { params } = useRoute<ScreenProps<'CompanyProfileForm'>['route']>();
  const optionalFieldProps = { control, placeholder: t('common:optional') };
  return (
    <>
      <ListSection footer={t('companyHint')}>
        <TextField
          {...optionalFieldProps}
          {...WRAPPING_FIELD_PROPS}
          name="legalName"
          label={t('legalName')}
          autoCapitalize="words"
        />
        <PhotoField
          control={control}
          name="logoKey"
          label={t('logo')}
          isOptional
        />
        <TextField
          {...optionalFieldProps}
          name="address"
          label={t('address')}
          multiline
        />
        <TextField
          {...optionalFieldProps}
          name="phone"
          label={t('directory:phone')}
          keyboardType="phone-pad"
        />
      </ListSection>
      <TaxFields control={control} officeName="taxOffice" numberName="taxNo" />
      <ListSection footer={t('vatHint')}>
        <TextField
          {...optionalFieldProps}
          name="vatRate"
          label={t('vatRate')}
          autoFocus={params?.isVatFocused}
          keyboardType="decimal-pad"
        />
      </ListSection>
      <ListSection footer={t('paymentTermHint')}>
        <TextField
          {...optionalFieldProps}
          name="paymentTermDays"
          label={t('paymentTermDays')}
          keyboardType="number-pad"
        />
      </ListSection>
      <ListSection title={t('quotes')}>
        <TextField
          {...optionalFieldProps}
          {...WRAPPING_FIELD_PROPS}
          name="iban"
          label={t('iban')}
          autoCapitalize="characters"
          autoCorrect={false}
          formatText={formatTypedIban}
        />
        <TextField
          {...optionalFieldProps}
          name="quoteValidityDays"
          label={t('quoteValidityDays')}
          keyboardType="number-pad"
        />
        <TextField
          {...optionalFieldProps}
          name="terms"
          label={t('terms')}
          multiline
        />
      </ListSection>
    </>
  );
}
