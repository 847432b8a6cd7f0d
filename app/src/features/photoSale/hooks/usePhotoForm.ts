import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { formatAmount, type SaleLineInput } from '@kulis/domain';
import {
  createLineFormSchema,
  EMPTY_LINE_VALUES,
  type LineFormValues,
} from '@kulis/app/src/features/saleLines/lineForm';
import type { LineFields } from '@kulis/app/src/features/sales/operations';
import { getPhotoFormDraftKey } from '@kulis/app/src/features/sales/photoDrafts';
import type { ItemOption } from '@kulis/app/src/features/suggestions/knownItems';
import { useDraftForm } from '@kulis/app/src/forms';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useDevice } from '@kulis/app/src/services/contexts';

interface PhotoForm {
  form: UseFormReturn<LineFormValues, unknown, LineFields>;
  submitForm(): void;
  /** Submits with the option's last price. Without one, or after a price was typed, it focuses the price. */
  chooseOption(option: ItemOption): void;
}

/** onSubmit resolves to whether the line was added. */
export function usePhotoForm(
  photoKey: string,
  onSubmit: (input: SaleLineInput) => Promise<boolean>,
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

  async function submitFields(fields: LineFields): Promise<void> {
    if (hasSubmitted.current) {
      return;
    }
    hasSubmitted.current = true;
    setPersistenceEnabled(false);
    if (!(await onSubmit(fields))) {
      hasSubmitted.current = false;
      setPersistenceEnabled(true);
    }
  }

  function submitForm(): void {
    void form.handleSubmit(submitFields, () =>
      haptics.triggerFeedback('error'),
    )();
  }

  function chooseOption({ itemName, lastPrice }: ItemOption): void {
    form.setValue('itemName', itemName, { shouldValidate: true });
    if (lastPrice && form.getValues('unitPrice').trim() === '') {
      form.setValue('unitPrice', formatAmount(lastPrice.unitPrice, language));
      submitForm();
    } else {
      form.setFocus('unitPrice');
    }
  }

  return { form, submitForm, chooseOption };
}
