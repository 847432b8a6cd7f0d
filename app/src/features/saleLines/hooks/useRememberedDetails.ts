import { useEffect, useEffectEvent, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { LineFields } from '@kulis/app/src/features/sales/operations';
import {
  findKnownItem,
  type KnownItem,
} from '@kulis/app/src/features/suggestions/knownItems';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';

import { formatOptionalAmount, type LineFormValues } from '../lineForm';

type RememberedField = 'isService' | 'replacementValue';

/**
 * Fills isService and replacementValue from the known item whose name is chosen or typed. A value that the user
 * entered, or that the line already had, stays. An unknown name keeps the values of chosenName.
 */
export function useRememberedDetails(
  form: UseFormReturn<LineFormValues, unknown, LineFields>,
  knownItems: KnownItem[],
  chosenName = '',
): void {
  const language = useLanguage();
  const itemName = useWatch({ control: form.control, name: 'itemName' });
  const lastItemName = useRef(itemName);
  const filledValues = useRef<Record<RememberedField, string | boolean>>({
    isService: false,
    replacementValue: '',
  });

  function fillField(field: RememberedField, value: string | boolean): void {
    const currentValue = form.getValues(field);
    if (
      currentValue === filledValues.current[field] &&
      currentValue !== value
    ) {
      filledValues.current[field] = value;
      form.setValue(field, value);
    }
  }

  const fillDetails = useEffectEvent(() => {
    const item =
      findKnownItem(knownItems, itemName) ??
      findKnownItem(knownItems, chosenName);
    fillField('isService', item?.isService ?? false);
    fillField(
      'replacementValue',
      formatOptionalAmount(item?.replacementValue, language),
    );
  });

  useEffect(() => {
    if (itemName !== lastItemName.current) {
      lastItemName.current = itemName;
      fillDetails();
    }
  }, [itemName]);
}
