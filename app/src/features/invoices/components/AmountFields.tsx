import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  calculateVat,
  formatAmount,
  formatVatRate,
  parseTypedAmount,
} from '@kulis/domain';
import { ListSection, Notice } from '@kulis/app/src/components';
import { typedVatRateSchema } from '@kulis/app/src/features/companyProfile/companyProfileForm';
import { useVatRate } from '@kulis/app/src/features/directory/hooks/useVatRate';
import type { CoveredSale } from '@kulis/app/src/features/sales/operations';
import { MoneyField, TextField } from '@kulis/app/src/forms';
import { useFormatters, useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { sumApprovedAmounts } from '../coveredSales';
import { useApprovalDifference } from '../hooks/useApprovalDifference';
import type { InvoiceForm } from '../hooks/useInvoiceForm';

interface AmountFieldsProps {
  form: InvoiceForm;
  sales: CoveredSale[];
}

/** Flags an amount that differs from the approved one without blocking Save. Asks for the VAT rate only when it is in doubt. */
export function AmountFields({ form, sales }: AmountFieldsProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation(['invoices', 'common', 'companyProfile']);
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const companyVatRate = useVatRate();
  const [amountText, vatRateText] = useWatch({
    control,
    name: ['amount', 'vatRate'],
  });
  const parseResult = parseTypedAmount(amountText, language);
  const amount = parseResult.isValid ? parseResult.amount : null;
  const vatRate = typedVatRateSchema.safeParse(vatRateText).data;
  const approvedAmount = sumApprovedAmounts(sales);
  const difference = useApprovalDifference(amount, approvedAmount);
  const saleRates = new Set(
    sales.map(({ vatRate: rate = companyVatRate }) => rate),
  );
  // Once shown, the field stays, so that it does not disappear while it is being typed in.
  const [hasRateField, setHasRateField] = useState(false);
  if (
    !hasRateField &&
    new Set([...saleRates, companyVatRate, vatRate]).size > 1
  ) {
    setHasRateField(true);
  }
  const includesVat =
    vatRate && amount === calculateVat(approvedAmount, vatRate).grandTotal;
  const hints = [
    saleRates.size > 1 && t('form.mixedRates'),
    amount &&
      vatRate &&
      t('form.grossAmount', {
        rate: formatVatRate(vatRate, language),
        amount: formatMoney(calculateVat(amount, vatRate).grandTotal),
      }),
  ];
  const label = t('form.amount');

  return (
    <>
      <ListSection footer={hints.filter(Boolean).join('\n')}>
        <MoneyField
          isLastField
          control={control}
          name="amount"
          label={vatRate ? t('common:excludingVat', { label }) : label}
        />
        {hasRateField && (
          <TextField
            isLastField
            control={control}
            name="vatRate"
            label={t('companyProfile:vatRate')}
            keyboardType="decimal-pad"
          />
        )}
      </ListSection>
      {difference !== null && (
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
      )}
    </>
  );
}
