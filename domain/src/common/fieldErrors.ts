import type { z } from 'zod';

import {
  MAX_AMOUNT,
  MAX_LINES_PER_SALE,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OWNED_QUANTITY,
  MAX_PAGE_SIZE,
  MAX_PASSWORD_LENGTH,
  MAX_QUANTITY,
  MAX_RETURN_PHOTO_COUNT,
  MAX_SALES_PER_INVOICE_WRITE,
  MAX_UNIT_PRICE,
  MIN_PASSWORD_LENGTH,
} from './limits';

/** Schemas use these codes as issue messages. The app translates the code; the API adds the description. */
export const FIELD_ERROR_DESCRIPTIONS = {
  required: 'is required',
  invalid: 'has an invalid type or format',
  invalid_characters: 'contains control characters or unpaired surrogates',
  name_too_long: `must have at most ${MAX_NAME_LENGTH} characters`,
  note_too_long: `must have at most ${MAX_NOTE_LENGTH} characters`,
  invalid_quantity: `must be an integer from 1 to ${MAX_QUANTITY}`,
  invalid_owned_quantity: `must be an integer from 0 to ${MAX_OWNED_QUANTITY}`,
  invalid_amount: 'must be a decimal string such as "150.50"',
  ambiguous_amount:
    'has a separator that can be read as thousands or as decimals',
  negative_amount: 'must not be negative',
  amount_not_positive: 'must be greater than 0',
  amount_too_large: `must be at most ${MAX_AMOUNT}`,
  unit_price_too_large: `must be at most ${MAX_UNIT_PRICE}`,
  invalid_date: 'must be a YYYY-MM-DD date in the years 2000 to 2099',
  invalid_month: 'must be a YYYY-MM month in the years 2000 to 2099',
  return_before_delivery: 'must not be before deliveryDate',
  due_date_not_later:
    "must be after the rental's returnDueDate, which must be set",
  invalid_dispatched_quantity:
    'must be an integer from 0 to the quantity of the sale line, and 0 for a service',
  invalid_page_size: `must be an integer from 1 to ${MAX_PAGE_SIZE}`,
  too_many_lines: `must have at most ${MAX_LINES_PER_SALE} entries`,
  password_too_short: `must have at least ${MIN_PASSWORD_LENGTH} characters`,
  password_too_long: `must have at most ${MAX_PASSWORD_LENGTH} characters`,
  password_too_common: 'must not be a common or easily guessed password',
  password_unchanged: 'must differ from currentPassword',
  wrong_password: 'does not match the stored password',
  invalid_email: 'must be an email address',
  invalid_iban: 'must be an IBAN with valid check digits',
  invalid_discount: 'must be a percentage below 100',
  invalid_percentage: 'must be a percentage from 0 to 100',
  invalid_vat_rate: 'must be a percentage from 0 to 100',
  invalid_validity_days: 'must be an integer from 1 to 365',
  invalid_payment_term: 'must be an integer from 0 to 365',
  too_many_sales: `must have at most ${MAX_SALES_PER_INVOICE_WRITE} entries`,
  mixed_vat_rates: 'is required when the covered sales have different rates',
  due_before_invoice: 'must not be before invoiceDate',
  required_by_payments: 'is required while the invoice has payments',
  below_payments: 'with VAT must not be less than the sum of the payments',
  exceeds_unpaid: 'must not exceed the unpaid amount of the invoice',
  duplicate: 'is already in use',
  unknown_reference:
    'does not reference an existing record of the required type',
  too_many_return_photos: `must have at most ${MAX_RETURN_PHOTO_COUNT - 1} entries`,
  returned_exceeds_sent:
    'must not exceed the dispatched quantity of the sale line',
  returned_required: 'must be at least 1 for condition ok or damaged',
  invalid_damaged_quantity:
    'must be 0 for condition ok, at least 1 for damaged, and at most returnedQty',
  damage_note_required: 'is required when damagedQty is above 0',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERROR_DESCRIPTIONS;

/** Maps a dotted field path, such as "lines.0.note", to its error code. */
export type FieldErrors = Record<string, FieldErrorCode>;

/** Zod's built-in messages, which no schema replaced, map to "invalid". */
export function toFieldErrorCode(message: string | undefined): FieldErrorCode {
  return message !== undefined &&
    Object.hasOwn(FIELD_ERROR_DESCRIPTIONS, message)
    ? (message as FieldErrorCode)
    : 'invalid';
}

export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    const fieldPath = issue.path.join('.') || 'body';
    fieldErrors[fieldPath] ??= toFieldErrorCode(issue.message);
  }
  return fieldErrors;
}
