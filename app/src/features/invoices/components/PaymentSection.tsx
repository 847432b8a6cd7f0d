import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Payment, ZERO_MONEY } from '@kulis/domain';
import {
  IconButton,
  ListRow,
  ListSection,
  SyncBadge,
} from '@kulis/app/src/components';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import { getSyncState, groupWrites } from '@kulis/app/src/sync/pendingWrite';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { buildPaymentDeletion } from '../paymentForm';
import type { LocalInvoice } from '../pendingInvoices';

interface PaymentSectionProps {
  invoice: LocalInvoice;
  isUnpaid: boolean;
}

export function PaymentSection({
  invoice,
  isUnpaid,
}: PaymentSectionProps): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const language = useLanguage();
  const { formatMoney, formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { confirmAction } = useAlerts();
  const submitWrite = useWriteAction();
  const writesByEntityId = groupWrites(usePendingWrites(), 'entityId');
  const payments = [...(invoice.payments ?? [])].sort(
    (left, right) => Date.parse(left.date) - Date.parse(right.date),
  );

  async function deletePayment(payment: Payment): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('payment.deleteTitle'),
      message: `${formatDate(payment.date)} · ${formatMoney(payment.amount)}`,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitWrite(buildPaymentDeletion(invoice, payment, language));
    }
  }

  function renderPayment(payment: Payment): ReactElement {
    const { id, date, note, closedAmount } = payment;
    const amount = formatMoney(payment.amount);
    const writes = writesByEntityId.get(id);
    const details = [
      note,
      closedAmount !== ZERO_MONEY && t('payment.closedRemainder'),
    ];
    return (
      <ListRow
        key={id}
        title={formatDate(date)}
        value={amount}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t('payment.delete', { amount })}
            onPress={() => deletePayment(payment)}
          />
        }
      >
        {writes && <SyncBadge syncState={getSyncState(writes)} />}
      </ListRow>
    );
  }

  return (
    <ListSection title={t('payment.payments')}>
      {payments.map(renderPayment)}
      {isUnpaid && (
        <ListRow
          title={t('payment.record')}
          titleColor="accent"
          onPress={() =>
            navigation.navigate('PaymentForm', { invoiceId: invoice.id })
          }
        />
      )}
    </ListSection>
  );
}
