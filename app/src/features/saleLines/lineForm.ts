import { z } from 'zod';

import {
  createTypedAmountSchema,
  formatAmount,
  type Language,
  normalizeName,
  saleLineFieldsSchema,
  unitPriceSchema,
} from '@kulis/domain';
import type { LineFields } from '@kulis/app/src/features/sales/operations';

import { isUnpriced } from './lineRules';

export interface LineFormValues extends LineFields {
  /** The typed text. A blank price is saved as 0, to be entered later. */
  unitPrice: string;
}

export const EMPTY_LINE_VALUES: LineFormValues = {
  itemName: '',
  quantity: 1,
  unitPrice: '',
  photoKey: null,
};

export function createLineFormSchema(
  language: Language,
): z.ZodType<LineFields, LineFormValues> {
  return saleLineFieldsSchema.extend({
    unitPrice: z
      .string()
      .transform(text => normalizeName(text) || '0')
      .pipe(createTypedAmountSchema(language))
      .pipe(unitPriceSchema),
    photoKey: z.string().nullable(),
  });
}

export function getLineValues(
  line: LineFields,
  language: Language,
): LineFormValues {
  const { itemName, quantity, photoKey } = line;
  const unitPrice = isUnpriced(line)
    ? ''
    : formatAmount(line.unitPrice, language);
  return { itemName, quantity, unitPrice, photoKey };
}
