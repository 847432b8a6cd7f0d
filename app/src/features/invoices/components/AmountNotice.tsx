import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  calculateVat,
  formatAmount,
  type Money,
  parseTypedAmount,
} from '@kulis/domain';
import { Notice } from '@kulis/app/src/components';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { useApprovalDifference } from '../hooks/useApprovalDifference';
import type { InvoiceFormValues } from '../invoiceForm';

interface AmountNoticeProps {
  form: UseFormReturn<InvoiceFormValues>;
  approvedAmount: Money;
  vatRate: string | null;
}

/** Flags a typed amount that differs from approvedAmount. It does not block saving. */
export function AmountNotice({
  form,
  approvedAmount,
  vatRate,
}: AmountNoticeProps): ReactElement | null {
  const { t } = useTranslation('invoices');
  const language = useLanguage();
  const typedText = useWatch({ control: form.control, name: 'amount' });
  const parseResult = parseTypedAmount(typedText, language);
  const amount = parseResult.isValid ? parseResult.amount : null;
  const difference = useApprovalDifference(amount, approvedAmount);
  if (difference === null) {
    return null;
  }
  const includesVat =
    vatRate && amount === calculateVat(approvedAmount, vatRate).grandTotal;
  return (
    <Notice
      tone="amber"
      icon="scale-unbalanced"
      message={includesVat ? t('form.includesVat') : difference}
      actionLabel={t('form.useApprovedAmount')}
      onPress={() =>
        form.setValue('amount', formatAmount(approvedAmount, language), {
          shouldValidate: true,
        })
      }
    />
  );
}
