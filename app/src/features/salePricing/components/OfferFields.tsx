import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SaleState } from '@kulis/domain';
import { ListRow, ListSection } from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import { MoneyField, TextField } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import {
  createPricingSchema,
  type Pricing,
  type PricingFormValues,
} from '../pricingForm';
import { QuoteAmountRows } from './QuoteAmountRows';
import { StaleOfferNotice } from './StaleOfferNotice';

interface OfferFieldsProps {
  sale: SaleState;
  form: UseFormReturn<PricingFormValues, unknown, Pricing>;
}

/** The percentage and the amount, each of which replaces the other, and the figures that result. */
export function OfferFields({ sale, form }: OfferFieldsProps): ReactElement {
  const { t } = useTranslation('salePricing');
  const language = useLanguage();
  const addVatLabel = useVatLabel(sale);
  const { control } = form;
  const [discountPercentage, offeredAmount] = useWatch({
    control,
    name: ['discountPercentage', 'offeredAmount'],
  });
  const { data: pricing } = createPricingSchema(
    sale.quoteTotal,
    language,
  ).safeParse({
    discountPercentage,
    offeredAmount,
    depositAmount: '',
    depositReturnedDate: null,
  });

  function setOfferTexts(percentageText: string, amountText: string): void {
    form.setValue('discountPercentage', percentageText);
    form.setValue('offeredAmount', amountText);
    form.clearErrors(['discountPercentage', 'offeredAmount']);
  }

  return (
    <>
      <StaleOfferNotice sale={sale} />
      <ListSection footer={t('offerHint')}>
        <TextField
          selectTextOnFocus
          autoFocus={!sale.lastOffer && !sale.depositAmount}
          control={control}
          name="discountPercentage"
          label={t('discountPercentage')}
          keyboardType="decimal-pad"
          onChangeText={text => setOfferTexts(text, '')}
        />
        <MoneyField
          isLastField
          control={control}
          name="offeredAmount"
          label={addVatLabel(t('agreedAmount'))}
          placeholder=""
          onChangeText={text => setOfferTexts('', text)}
        />
      </ListSection>
      <ListSection>
        <QuoteAmountRows
          sale={{ ...sale, offeredAmount: pricing?.offeredAmount }}
        />
        {Boolean(discountPercentage || offeredAmount) && (
          <ListRow
            titleColor="accent"
            title={t('useQuoteTotal')}
            onPress={() => setOfferTexts('', '')}
          />
        )}
      </ListSection>
    </>
  );
}
