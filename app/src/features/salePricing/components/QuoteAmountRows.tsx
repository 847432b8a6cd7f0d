import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateDiscountPercentage,
  calculateQuoteAmounts,
  formatVatRate,
  type PriceAdjustment,
  type SaleState,
} from '@kulis/domain';
import { ListRow, Separator } from '@kulis/app/src/components';
import { useVatRate } from '@kulis/app/src/features/directory/hooks/useVatRate';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';

interface QuoteAmountRowsProps {
  sale: SaleState;
  onPressAgreedAmount?(): void;
}

/** The totals that the quote prints. A sale without an offer or an approval has one row. */
export function QuoteAmountRows({
  sale,
  onPressAgreedAmount,
}: QuoteAmountRowsProps): ReactElement {
  const { t } = useTranslation(['salePricing', 'sales']);
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const { quoteTotal, adjustment, agreedAmount, vat } = calculateQuoteAmounts(
    sale,
    useVatRate(sale),
  );
  const hasAgreedAmount = Boolean(sale.approvedAmount ?? sale.offeredAmount);

  function formatAdjustmentTitle({ kind }: PriceAdjustment): string {
    const percentage = calculateDiscountPercentage(quoteTotal, agreedAmount);
    return percentage
      ? `${t(kind)} (${t('percentage', { percentage: formatVatRate(percentage, language) })})`
      : t(kind);
  }

  return (
    <>
      <ListRow
        isEmphasized={!hasAgreedAmount}
        title={t('sales:quoteTotal')}
        value={formatMoney(quoteTotal)}
      />
      {adjustment && (
        <>
          <Separator />
          <ListRow
            title={formatAdjustmentTitle(adjustment)}
            value={formatMoney(adjustment.amount)}
          />
        </>
      )}
      {hasAgreedAmount && (
        <>
          <Separator />
          <ListRow
            isEmphasized
            title={t(
              sale.approvedAmount ? 'sales:approvedAmount' : 'agreedAmount',
            )}
            subtitle={
              vat && t('includingVat', { amount: formatMoney(vat.grandTotal) })
            }
            value={formatMoney(agreedAmount)}
            onPress={onPressAgreedAmount}
          />
        </>
      )}
    </>
  );
}
