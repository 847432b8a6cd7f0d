import { z } from 'zod';

import {
  type Item,
  nameSchema,
  normalizeName,
  ownedQuantitySchema,
} from '@kulis/domain';

export type ItemFields = Pick<Item, 'itemName' | 'ownedQuantity'>;
type ItemFormValues = Record<keyof ItemFields, string>;

/** Digits, with or without a thousands separator of either language. */
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}[., ]\d{3})$/;

const typedQuantitySchema = z
  .string()
  .transform(normalizeName)
  .refine(
    text => text === '' || WHOLE_NUMBER.test(text),
    'invalid_owned_quantity',
  )
  .transform(text => (text === '' ? null : Number(text.replace(/\D/g, ''))))
  .pipe(ownedQuantitySchema.nullable());

export function createItemFormSchema(
  isNameTaken: (itemName: string) => boolean,
): z.ZodType<ItemFields, ItemFormValues> {
  return z.object({
    itemName: nameSchema.refine(
      itemName => !isNameTaken(itemName),
      'duplicate',
    ),
    ownedQuantity: typedQuantitySchema,
  });
}
