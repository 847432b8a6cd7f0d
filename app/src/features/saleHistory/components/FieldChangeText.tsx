import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldChange } from '@kulis/domain';
import { Text } from '@kulis/app/src/components';
import { useFieldText } from '@kulis/app/src/hooks/useFieldText';

export function FieldChangeText({
  field,
  oldValue,
  newValue,
  itemName,
}: FieldChange): ReactElement {
  const { t } = useTranslation(['saleHistory', 'recordFields']);
  const { formatValue } = useFieldText();

  function describeChange(): string {
    const isFile = field === 'photoKey' || field === 'pdfKey';
    if (newValue === null) {
      return isFile || oldValue === null
        ? t('removed')
        : `${formatValue(field, oldValue)} → ${t('removed')}`;
    }
    if (oldValue === null) {
      return isFile ? t('added') : formatValue(field, newValue);
    }
    return isFile
      ? t('replaced')
      : `${formatValue(field, oldValue)} → ${formatValue(field, newValue)}`;
  }

  const label = t(`recordFields:labels.${field}`);
  return (
    <Text variant="detail" color="secondaryText">
      {itemName ? `${itemName} · ${label}` : label}:{' '}
      <Text variant="detail">{describeChange()}</Text>
    </Text>
  );
}
