import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@kulis/app/src/components';
import { TextField } from '@kulis/app/src/forms';

interface TaxFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  officeName: Path<Values>;
  numberName: Path<Values>;
}

export function TaxFields<Values extends FieldValues, Output>({
  control,
  officeName,
  numberName,
}: TaxFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  return (
    <ListSection title={t('taxDetails')}>
      <TextField
        control={control}
        name={officeName}
        label={t('taxOffice')}
        placeholder={t('common:optional')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name={numberName}
        label={t('taxNo')}
        placeholder={t('common:optional')}
        keyboardType="number-pad"
      />
    </ListSection>
  );
}
