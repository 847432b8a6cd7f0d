import { z } from 'zod';

import {
  decimalSchema,
  idSchema,
  optionalNameSchema,
  optionalNoteSchema,
} from '../common/fields';
import { compareMoney } from '../common/money';
import { expectedValuesSchema } from '../common/recordChanges';
import { optionalIbanSchema } from './iban';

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
  /** Prefills the due date of a new invoice. A copy that release 1.0.0 cached on a phone lacks it. */
  paymentTermDays: z.int().nullish(),
});
export type CompanyProfile = z.output<typeof companyProfileSchema>;

export const companyProfileFieldsSchema = z.object({
  legalName: optionalNameSchema,
  logoKey: idSchema.nullish(),
  address: optionalNoteSchema,
  phone: optionalNameSchema,
  taxOffice: optionalNameSchema,
  taxNo: optionalNameSchema,
  iban: optionalIbanSchema,
  quoteValidityDays: z.int('invalid_validity_days').min(1).max(365).nullish(),
  terms: optionalNoteSchema,
  vatRate: decimalSchema
    .refine(rate => compareMoney(rate, '100') <= 0, 'invalid_vat_rate')
    .nullish(),
  paymentTermDays: z.int('invalid_payment_term').min(0).max(365).nullish(),
});

export const companyProfileChangesSchema = companyProfileFieldsSchema.extend({
  expectedValues: expectedValuesSchema,
});
export type CompanyProfileChanges = z.output<
  typeof companyProfileChangesSchema
>;
