import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { formatAmount, type Money, type SaleLineInput } from '@kulis/domain';
import {
  createLineFormSchema,
  EMPTY_LINE_VALUES,
  type LineFormValues,
} from '@kulis/app/src/features/saleLines/lineForm';
import type { LineFields } from '@kulis/app/src/features/sales/operations';
import {
  getPhotoFormDraftKey,
  type PhotoDraft,
} from '@kulis/app/src/features/sales/photoDrafts';
import {
  getOptionPrice,
  type ItemOption,
} from '@kulis/app/src/features/suggestions/knownItems';
import { useDraftForm } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useDevice } from '@kulis/app/src/services/contexts';

interface PhotoForm {
  form: UseFormReturn<LineFormValues, unknown, LineFields>;
  submitForm(): void;
  /**
   * Submits with the option's last price; a look-alike only fills the form.
   * Without a last price, or after a price was typed, it focuses the price.
   */
  chooseOption(option: ItemOption): void;
}

/** onSubmit resolves to whether the line was added. */
export function usePhotoForm(
  { photoKey, filledUnitPrice }: PhotoDraft,
  onSubmit: (input: SaleLineInput, filledUnitPrice?: Money) => Promise<boolean>,
): PhotoForm {
  const language = useLanguage();
  const { haptics } = useDevice();
  const { form, setPersistenceEnabled } = useDraftForm({
    draftKey: getPhotoFormDraftKey(photoKey),
    schema: createLineFormSchema(language),
    initialValues: { ...EMPTY_LINE_VALUES, photoKey },
  });
  // A ref, because a second tap can arrive before the next render.
  const hasSubmitted = useRef(false);
  const lastFilledPrice = useRef(filledUnitPrice);

  const formatPrice = (unitPrice?: Money): string =>
    unitPrice ? formatAmount(unitPrice, language) : '';

  async function submitFields(
    fields: LineFields,
    optionPrice?: Money,
  ): Promise<void> {
    if (hasSubmitted.current) {
      return;
    }
    hasSubmitted.current = true;
    setPersistenceEnabled(false);
    if (!(await onSubmit(fields, optionPrice))) {
      hasSubmitted.current = false;
      setPersistenceEnabled(true);
    }
  }

  function submitForm(optionPrice?: Money): void {
    void form.handleSubmit(
      fields => submitFields(fields, optionPrice),
      () => haptics.triggerFeedback('error'),
    )();
  }

  function chooseOption(option: ItemOption): void {
    const { itemName, isLikelyMatch } = option;
    const optionPrice = getOptionPrice(option);
    form.setValue('itemName', itemName, { shouldValidate: true });
    const isPriceTyped = !['', formatPrice(lastFilledPrice.current)].includes(
      form.getValues('unitPrice').trim(),
    );
    if (!isPriceTyped) {
      lastFilledPrice.current = optionPrice;
      form.setValue('unitPrice', formatPrice(optionPrice));
    }
    if (!optionPrice || isPriceTyped) {
      form.setFocus('unitPrice');
    } else if (isLikelyMatch !== false) {
      submitForm(optionPrice);
    }
  }

  return { form, submitForm: () => submitForm(), chooseOption };
}
