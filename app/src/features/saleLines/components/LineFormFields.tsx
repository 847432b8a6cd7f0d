import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@kulis/domain';
import {
  ListSection,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { useVatLabel } from '@kulis/app/src/features/directory/hooks/useVatLabel';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { LineFields } from '@kulis/app/src/features/sales/operations';
import { ItemNameField } from '@kulis/app/src/features/suggestions/components/ItemNameField';
import { useKnownItems } from '@kulis/app/src/features/suggestions/hooks/useKnownItems';
import { usePriceSource } from '@kulis/app/src/features/suggestions/hooks/usePriceSource';
import type {
  ItemOption,
  KnownPrice,
} from '@kulis/app/src/features/suggestions/knownItems';
import { MoneyField, PhotoField, QuantityField } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { useRememberedDetails } from '../hooks/useRememberedDetails';
import type { LineFormValues } from '../lineForm';
import { LineDetailFields } from './LineDetailFields';

interface LineFormFieldsProps {
  sale: LocalSale;
  form: UseFormReturn<LineFormValues, unknown, LineFields>;
}

export function LineFormFields({
  sale,
  form,
}: LineFormFieldsProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation('saleLines');
  const language = useLanguage();
  const addVatLabel = useVatLabel();
  const describeSource = usePriceSource();
  const knownItems = useKnownItems(sale);
  const [firstEmptyField] = useState(() =>
    (['itemName', 'unitPrice'] as const).find(
      name => form.getValues(name) === '',
    ),
  );
  const [filledPrice, setFilledPrice] = useState<KnownPrice | null>(null);
  const [chosenName, setChosenName] = useState<string>();
  useRememberedDetails(form, knownItems, chosenName);
  const haveFieldsJustMoved = useHasJustChanged(chosenName);
  const [filledPhotoKey, setFilledPhotoKey] = useState<string | null>(null);
  const priceText = useWatch({ control, name: 'unitPrice' });
  const formatPrice = (price: KnownPrice | null): string =>
    price ? formatAmount(price.unitPrice, language) : '';
  const isPriceFilled =
    filledPrice !== null && priceText === formatPrice(filledPrice);

  /** A price or a photo that the user entered, or that the line already had, stays. */
  function chooseOption({
    itemName,
    examplePhotoKey,
    lastPrice,
  }: ItemOption): void {
    setChosenName(itemName);
    form.setValue('itemName', itemName, { shouldValidate: true });
    if ([null, filledPhotoKey].includes(form.getValues('photoKey'))) {
      form.setValue('photoKey', examplePhotoKey);
      setFilledPhotoKey(examplePhotoKey);
    }
    if (priceText.trim() === '' || isPriceFilled) {
      form.setValue('unitPrice', formatPrice(lastPrice), {
        shouldValidate: true,
      });
      setFilledPrice(lastPrice);
    }
    if (!lastPrice) {
      form.setFocus('unitPrice');
    }
  }

  return (
    <TapGuard isActive={haveFieldsJustMoved}>
      <ListSection
        footer={isPriceFilled ? describeSource(filledPrice) : undefined}
      >
        <View>
          <ItemNameField
            control={control}
            name="itemName"
            label={t('fields.itemName')}
            autoFocus={firstEmptyField === 'itemName'}
            knownItems={knownItems}
            onChoose={chooseOption}
            onSubmitEditing={() => form.setFocus('unitPrice')}
          />
        </View>
        <QuantityField
          control={control}
          name="quantity"
          label={t('fields.quantity')}
        />
        <MoneyField
          isLastField
          control={control}
          name="unitPrice"
          label={addVatLabel(t('fields.unitPrice'))}
          placeholder={t('priceLater')}
          autoFocus={firstEmptyField === 'unitPrice'}
        />
      </ListSection>
      <LineDetailFields control={control} lines={sale.lines} />
      <ListSection>
        <PhotoField
          isOptional
          control={control}
          name="photoKey"
          label={t('fields.photo')}
          subject={sale.projectName}
        />
      </ListSection>
    </TapGuard>
  );
}
