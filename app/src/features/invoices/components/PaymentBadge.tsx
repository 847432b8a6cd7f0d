import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countOverdueDays, ZERO_MONEY } from '@kulis/domain';
import { Badge } from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/hooks/useToday';

import { useInvoiceBalance } from '../hooks/useInvoiceBalance';
import type { LocalInvoice } from '../pendingInvoices';

export function PaymentBadge({
  invoice,
}: {
  invoice: LocalInvoice;
}): ReactElement | null {
  const { t } = useTranslation('invoices');
  const balance = useInvoiceBalance(invoice);
  const count = countOverdueDays(invoice, useToday());
  if (!balance) {
    return null;
  }
  if (balance.unpaidAmount === ZERO_MONEY) {
    return <Badge tone="green" icon="check" label={t('payment.paidStatus')} />;
  }
  if (count > 0) {
    return (
      <Badge
        tone="red"
        icon="clock-alert-outline"
        label={t('payment.overdueDays', { count })}
      />
    );
  }
  return (
    <Badge
      tone="neutral"
      icon="clock-outline"
      label={t(
        balance.paidAmount === ZERO_MONEY
          ? 'payment.unpaidStatus'
          : 'payment.partlyPaidStatus',
      )}
    />
  );
}
