import { z } from 'zod';

import type { FieldErrorCode } from './fieldErrors';
import { type Language, LANGUAGES } from './language';
import {
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_UNIT_PRICE,
} from './limits';
import { compareMoney, type Money, roundMoney, ZERO_MONEY } from './money';
import { normalizeName, normalizeNote } from './text';
import { parseTypedAmount } from './typedAmount';

// UTF-8 cannot encode an unpaired surrogate.
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;

/** Returns zod parameters that report "required" for an absent value and errorCode otherwise. */
export function createErrorParameters(errorCode: FieldErrorCode): {
  error: (issue: { input?: unknown }) => FieldErrorCode;
} {
  return {
    error: ({ input }) =>
      input === undefined || input === null || input === ''
        ? 'required'
        : errorCode,
  };
}

function isStorable(text: string): boolean {
  return !UNPAIRED_SURROGATE.test(text);
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export const idSchema = z.uuid(createErrorParameters('invalid')).toLowerCase();

export function areDistinct(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

export function haveDistinctLineIds(lines: { saleLineId: string }[]): boolean {
  return areDistinct(lines.map(line => line.saleLineId));
}

export const languageSchema = z.enum(LANGUAGES);

/** One line of up to 120 characters, possibly empty. */
export const shortTextSchema = z
  .string(createErrorParameters('invalid'))
  .overwrite(normalizeName)
  .refine(isStorable, 'invalid_characters')
  .refine(text => countCodePoints(text) <= MAX_NAME_LENGTH, 'name_too_long');

export const nameSchema = shortTextSchema.min(1, 'required');

/** Blank text becomes null. */
export const optionalNameSchema = shortTextSchema
  .transform(text => text || null)
  .nullish();

/** Multi-line text of up to 2,000 characters. Blank text becomes null. */
export const optionalNoteSchema = z
  .string()
  .overwrite(normalizeNote)
  .refine(isStorable, 'invalid_characters')
  .refine(text => countCodePoints(text) <= MAX_NOTE_LENGTH, 'note_too_long')
  .transform(text => text || null)
  .nullish();

export const quantitySchema = z
  .int(createErrorParameters('invalid_quantity'))
  .min(1)
  .max(MAX_QUANTITY);

export const dateSchema = z.iso
  .date(createErrorParameters('invalid_date'))
  .startsWith('20');

export const monthSchema = z
  .string(createErrorParameters('invalid_month'))
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/);

/** A non-negative decimal string, rounded half-up to two places. */
export const decimalSchema = z
  .string(createErrorParameters('invalid_amount'))
  .regex(/^-?\d{1,30}(\.\d{1,30})?$/, { abort: true })
  .refine(text => !text.startsWith('-'), {
    error: 'negative_amount',
    abort: true,
  })
  .overwrite(roundMoney);

export const unitPriceSchema = decimalSchema.refine(
  amount => compareMoney(amount, MAX_UNIT_PRICE) <= 0,
  'unit_price_too_large',
);

export const positiveAmountSchema = decimalSchema
  .refine(amount => compareMoney(amount, ZERO_MONEY) > 0, 'amount_not_positive')
  .refine(amount => compareMoney(amount, MAX_AMOUNT) <= 0, 'amount_too_large');

/** Converts the text of a form's amount field to Money. Pipe it into the rule of that field. */
export function createTypedAmountSchema(
  language: Language,
): z.ZodType<Money, string> {
  return z.string().transform((text, context) => {
    const result = parseTypedAmount(text, language);
    if (!result.isValid) {
      context.addIssue({ code: 'custom', message: result.errorCode });
      return z.NEVER;
    }
    return result.amount;
  });
}

/** When the user took a step, by the phone's clock. A queued write can arrive days later. */
export const occurredAtSchema = z.iso.datetime({ offset: true }).optional();
