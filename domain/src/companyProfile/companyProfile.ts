import { z } from 'zod';

import {
  decimalSchema,
  idSchema,
  optionalNameSchema,
  optionalNoteSchema,
} from '../common/fields';
import { compareMoney } from '../common/money';
import { expectedValuesSchema } from '../common/recordChanges';
import { normalizeName } from '../common/text';

export const companyProfileSchema = z.object({
  legalName: z.string().nullable(),
  logoKey: z.uuid().nullable(),
  address: z.string().nullable(),
  phone: z.string().nullable(),
  taxOffice: z.string().nullable(),
  taxNo: z.string().nullable(),
  iban: z.string().nullable(),
  quoteValidityDays: z.int().nullable(),
  terms: z.string().nullable(),
  vatRate: z.string().nullable(),
});
export type CompanyProfile = z.output<typeof companyProfileSchema>;

/** Verifies the ISO 13616 mod-97 check digits of an IBAN in upper case without spaces. */
function isValidIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) {
    return false;
  }
  const digits = (iban.slice(4) + iban.slice(0, 4)).replace(/[A-Z]/g, letter =>
    String(parseInt(letter, 36)),
  );
  return BigInt(digits) % BigInt(97) === BigInt(1);
}

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}

export const companyProfileFieldsSchema = z.object({
  legalName: optionalNameSchema,
  logoKey: idSchema.nullish(),
  address: optionalNoteSchema,
  phone: optionalNameSchema,
  taxOffice: optionalNameSchema,
  taxNo: optionalNameSchema,
  iban: z
    .string()
    .transform(
      text => normalizeName(text).replace(/[ -]/g, '').toUpperCase() || null,
    )
    .refine(iban => iban === null || isValidIban(iban), 'invalid_iban')
    .nullish(),
  quoteValidityDays: z.int('invalid_validity_days').min(1).max(365).nullish(),
  terms: optionalNoteSchema,
  vatRate: decimalSchema
    .refine(rate => compareMoney(rate, '100') <= 0, 'invalid_vat_rate')
    .nullish(),
});

export const companyProfileChangesSchema = companyProfileFieldsSchema.extend({
  expectedValues: expectedValuesSchema,
});
export type CompanyProfileChanges = z.output<
  typeof companyProfileChangesSchema
>;
