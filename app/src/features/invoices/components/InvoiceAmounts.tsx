import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateInvoiceBalance,
  formatVatRate,
  ZERO_MONEY,
} from '@kulis/domain';
import { ListRow, ListSection } from '@kulis/app/src/components';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { useApprovalDifference } from '../hooks/useApprovalDifference';
import { useInvoiceBalance } from '../hooks/useInvoiceBalance';
import type { LocalInvoice } from '../pendingInvoices';

export function InvoiceAmounts({
  invoice,
}: {
  invoice: LocalInvoice;
}): ReactElement {
  const { amount, vatRate } = invoice;
  const { t } = useTranslation('invoices');
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const difference = useApprovalDifference(amount, invoice.approvedAmount);
  const balance = useInvoiceBalance(invoice);
  const { vatAmount, grossAmount } = calculateInvoiceBalance(invoice);
  return (
    <ListSection>
      <ListRow
        title={t('form.amount')}
        subtitle={difference}
        value={formatMoney(amount)}
      />
      {vatRate ? (
        <ListRow
          title={t('detail.vat', { rate: formatVatRate(vatRate, language) })}
          value={formatMoney(vatAmount)}
        />
      ) : null}
      {vatRate ? (
        <ListRow
          isEmphasized={!balance}
          title={t('detail.gross')}
          value={formatMoney(grossAmount)}
        />
      ) : null}
      {balance && balance.paidAmount !== ZERO_MONEY && (
        <ListRow
          title={t('payment.paid')}
          value={formatMoney(balance.paidAmount)}
        />
      )}
      {balance && balance.closedAmount !== ZERO_MONEY && (
        <ListRow
          title={t('payment.closed')}
          value={formatMoney(balance.closedAmount)}
        />
      )}
      {balance && (
        <ListRow
          isEmphasized
          title={t('payment.unpaid')}
          value={formatMoney(balance.unpaidAmount)}
        />
      )}
    </ListSection>
  );
}
