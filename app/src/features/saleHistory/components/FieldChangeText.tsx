import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldChange, FollowUpKind, SaleStatus } from '@kulis/domain';
import { Text } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

export function FieldChangeText({
  field,
  oldValue,
  newValue,
  itemName,
}: FieldChange): ReactElement {
  const { t } = useTranslation(['saleHistory', 'sales']);
  const { formatMoney, formatDate } = useFormatters();

  function formatValue(value: string): string {
    switch (field) {
      case 'quoteTotal':
      case 'approvedAmount':
      case 'unitPrice':
      case 'amount':
        return formatMoney(value);
      case 'deliveryDate':
      case 'returnDueDate':
      case 'invoiceDate':
        return formatDate(value);
      case 'status':
        return t(`sales:status.${value as SaleStatus}`);
      case 'followUpKind':
        return t(`sales:followUpKind.${value as FollowUpKind}`);
      case 'saleNumber':
        return `#${value}`;
      default:
        return value;
    }
  }

  function describeChange(): string {
    const isFile = field === 'photoKey' || field === 'pdfKey';
    if (newValue === null) {
      return isFile || oldValue === null
        ? t('removed')
        : `${formatValue(oldValue)} → ${t('removed')}`;
    }
    if (oldValue === null) {
      return isFile ? t('added') : formatValue(newValue);
    }
    return isFile
      ? t('replaced')
      : `${formatValue(oldValue)} → ${formatValue(newValue)}`;
  }

  const label = t(`fields.${field}`);
  return (
    <Text variant="detail" color="secondaryText">
      {itemName ? `${itemName} · ${label}` : label}:{' '}
      <Text variant="detail">{describeChange()}</Text>
    </Text>
  );
}
