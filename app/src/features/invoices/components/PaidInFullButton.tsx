import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Money } from '@kulis/domain';
import { Button } from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { buildPaymentAddition } from '../paymentForm';
import type { LocalInvoice } from '../pendingInvoices';

interface PaidInFullButtonProps {
  invoice: LocalInvoice;
  unpaidAmount: Money;
}

/** It does not ask first, because the payment can be deleted. */
export function PaidInFullButton({
  invoice,
  unpaidAmount,
}: PaidInFullButtonProps): ReactElement {
  const { t } = useTranslation('invoices');
  const language = useLanguage();
  const today = useToday();
  const submitWrite = useWriteAction();
  // A ref, because a second tap can arrive before the next render.
  const isSaving = useRef(false);

  async function recordPayment(): Promise<void> {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    await submitWrite(
      buildPaymentAddition(
        invoice,
        { amount: unpaidAmount, date: today },
        language,
      ),
    );
    isSaving.current = false;
  }

  return (
    <Button
      icon="cash-check"
      label={t('payment.paidInFull')}
      onPress={recordPayment}
    />
  );
}
