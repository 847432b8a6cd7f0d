import { useTranslation } from 'react-i18next';

import { compareMoney, type Money, subtractMoney } from '@kulis/domain';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

/** Returns text such as "₺50.99 below the quote"; null when there is no amount or no difference. */
export function useQuoteDifference(
  amount: Money | null,
  quoteTotal: Money,
): string | null {
  const { t } = useTranslation('sales');
  const { formatMoney } = useFormatters();
  if (amount === null || compareMoney(amount, quoteTotal) === 0) {
    return null;
  }
  return compareMoney(amount, quoteTotal) < 0
    ? t('approval.belowQuote', {
        amount: formatMoney(subtractMoney(quoteTotal, amount)),
      })
    : t('approval.aboveQuote', {
        amount: formatMoney(subtractMoney(amount, quoteTotal)),
      });
}
