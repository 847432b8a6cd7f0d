import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  calculateInvoiceBalance,
  compareMoney,
  formatAmount,
  parseTypedAmount,
  type PaymentFields,
  subtractMoney,
} from '@kulis/domain';
import {
  CheckboxRow,
  ListRow,
  ListSection,
  QueryFallback,
  ScreenLayout,
} from '@kulis/app/src/components';
import {
  DateField,
  FormLayout,
  MoneyField,
  TextField,
  useWriteForm,
} from '@kulis/app/src/forms';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';
import type { ScreenProps } from '@kulis/app/src/navigation/routeParams';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { InvoiceNumber } from '../components/InvoiceNumber';
import { useInvoice } from '../hooks/useInvoiceLists';
import { buildPaymentAddition, createPaymentFormSchema } from '../paymentForm';
import type { LocalInvoice } from '../pendingInvoices';

export function PaymentFormScreen({
  route,
}: ScreenProps<'PaymentForm'>): ReactElement {
  const { invoiceId, paymentId } = route.params;
  const { t } = useTranslation('invoices');
  const { invoice, query } = useInvoice(invoiceId);
  const initialInvoice = useFirstLoadedValue(
    invoice?.payments ? invoice : null,
  );
  return initialInvoice ? (
    <PaymentForm invoice={invoice ?? initialInvoice} paymentId={paymentId} />
  ) : (
    <ScreenLayout title={t('payment.title')}>
      <QueryFallback query={query} />
    </ScreenLayout>
  );
}

interface PaymentFormProps {
  invoice: LocalInvoice;
  /** The rejected payment that the form replaces. */
  paymentId?: string;
}

function PaymentForm({ invoice, paymentId }: PaymentFormProps): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { formatMoney } = useFormatters();
  const { unpaidAmount } = calculateInvoiceBalance(invoice);
  const failedWrite = useFailedWrite(paymentId, ['addPayment']);
  const {
    amount = unpaidAmount,
    date = today,
    note = '',
    isFinal = false,
  } = failedWrite?.operation.body ?? {};
  const { form, layoutState } = useWriteForm<PaymentFields, PaymentFields>({
    draftKey: `paymentForm/${invoice.id}`,
    failedWrite,
    baseRecord: { unpaidAmount },
    defaultDateField: 'date',
    schema: createPaymentFormSchema(language, unpaidAmount),
    initialValues: {
      amount: formatAmount(amount, language),
      date,
      note,
      isFinal,
    },
    buildWrite: fields =>
      buildPaymentAddition(invoice, fields, language, failedWrite?.entityId),
  });
  const { control } = form;
  const typedAmount = parseTypedAmount(
    useWatch({ control, name: 'amount' }),
    language,
  );
  const { field: finalField } = useController({ control, name: 'isFinal' });

  return (
    <FormLayout title={t('payment.title')} {...layoutState}>
      <ListSection>
        <ListRow isEmphasized title={invoice.firmName}>
          <InvoiceNumber invoiceNo={invoice.invoiceNo} />
        </ListRow>
        <ListRow
          title={t(
            invoice.vatRate ? 'payment.unpaidWithVat' : 'payment.unpaid',
          )}
          value={formatMoney(unpaidAmount)}
        />
      </ListSection>
      <ListSection>
        <MoneyField
          isLastField
          control={control}
          name="amount"
          label={t('payment.amount')}
        />
        {typedAmount.isValid &&
          compareMoney(typedAmount.amount, unpaidAmount) < 0 && (
            <CheckboxRow
              title={t('payment.closeRemainder')}
              subtitle={t('payment.closeRemainderHint', {
                amount: formatMoney(
                  subtractMoney(unpaidAmount, typedAmount.amount),
                ),
              })}
              isChecked={Boolean(finalField.value)}
              onChange={finalField.onChange}
            />
          )}
        <DateField control={control} name="date" label={t('payment.date')} />
        <TextField
          multiline
          control={control}
          name="note"
          label={t('payment.note')}
          placeholder={t('common:optional')}
        />
      </ListSection>
    </FormLayout>
  );
}
