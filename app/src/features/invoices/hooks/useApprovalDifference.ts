import { useTranslation } from 'react-i18next';

import { compareMoney, type Money, subtractMoney } from '@kulis/domain';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

/** Describes how amount differs from approvedAmount; null when it does not, or when amount is null. */
export function useApprovalDifference(
  amount: Money | null,
  approvedAmount: Money,
): string | null {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormatters();
  if (amount === null || amount === approvedAmount) {
    return null;
  }
  return compareMoney(amount, approvedAmount) > 0
    ? t('aboveApproved', {
        amount: formatMoney(subtractMoney(amount, approvedAmount)),
      })
    : t('belowApproved', {
        amount: formatMoney(subtractMoney(approvedAmount, amount)),
      });
}
