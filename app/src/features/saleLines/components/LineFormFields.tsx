import { type ReactElement, useMemo, useState } from 'react';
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
import {
  getOptionPrice,
  type ItemOption,
} from '@kulis/app/src/features/suggestions/knownItems';
import { MoneyField, PhotoField, QuantityField } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { useRememberedDetails } from '../hooks/useRememberedDetails';
import type { LineFormValues } from '../lineForm';
import { LineAvailabilityNotice } from './LineAvailabilityNotice';
import { LineDetailFields } from './LineDetailFields';

interface LineFormFieldsProps {
  sale: LocalSale;
  /** The edited line, whose stored quantity the form's replaces. */
  saleLineId?: string;
  form: UseFormReturn<LineFormValues, unknown, LineFields>;
}

export function LineFormFields({
  sale,
  saleLineId,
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
  const [pricedOption, setPricedOption] = useState<ItemOption>();
  const [chosenName, setChosenName] = useState<string>();
  useRememberedDetails(form, knownItems, chosenName);
  const haveFieldsJustMoved = useHasJustChanged(chosenName);
  const [filledPhotoKey, setFilledPhotoKey] = useState<string | null>(null);
  const priceText = useWatch({ control, name: 'unitPrice' });
  const formatPrice = (unitPrice?: string): string =>
    unitPrice ? formatAmount(unitPrice, language) : '';
  const filledPrice = pricedOption && getOptionPrice(pricedOption);
  const isPriceFilled =
    filledPrice !== undefined && priceText === formatPrice(filledPrice);
  const saleWithoutLine = useMemo(
    () => ({
      ...sale,
      lines: sale.lines.filter(line => line.id !== saleLineId),
    }),
    [sale, saleLineId],
  );

  /** A price or a photo that the user entered, or that the line already had, stays. */
  function chooseOption(option: ItemOption): void {
    const { itemName, examplePhotoKey } = option;
    const optionPrice = getOptionPrice(option);
    setChosenName(itemName);
    form.setValue('itemName', itemName, { shouldValidate: true });
    if ([null, filledPhotoKey].includes(form.getValues('photoKey'))) {
      form.setValue('photoKey', examplePhotoKey);
      setFilledPhotoKey(examplePhotoKey);
    }
    if (priceText.trim() === '' || isPriceFilled) {
      form.setValue('unitPrice', formatPrice(optionPrice), {
        shouldValidate: true,
      });
      setPricedOption(option);
    }
    if (!optionPrice) {
      form.setFocus('unitPrice');
    }
  }

  return (
    <TapGuard isActive={haveFieldsJustMoved}>
      <ListSection
        footer={
          isPriceFilled ? describeSource(pricedOption?.lastPrice) : undefined
        }
      >
        <View>
          <ItemNameField
            control={control}
            name="itemName"
            label={t('fields.itemName')}
            autoFocus={firstEmptyField === 'itemName'}
            knownItems={knownItems}
            sale={saleWithoutLine}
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
      <LineAvailabilityNotice sale={saleWithoutLine} control={control} />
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
