import { z } from 'zod';

import {
  type CompanyProfile,
  type CompanyProfileChanges,
  companyProfileFieldsSchema,
  type FieldErrorCode,
  formatIban,
  formatVatRate,
  type Language,
  normalizeName,
} from '@kulis/domain';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

const fieldSchemas = companyProfileFieldsSchema.shape;

/** Accepts a comma or a dot as the decimal separator, and a percent sign on either side. */
export const typedVatRateSchema = z
  .string()
  .overwrite(text =>
    normalizeName(text)
      .replace(/^% ?| ?%$/, '')
      .replace(',', '.'),
  )
  .regex(/^(\d{1,3}(\.\d{1,2})?)?$/, 'invalid_vat_rate')
  .transform((text): CompanyProfileChanges['vatRate'] => text || null)
  .pipe(fieldSchemas.vatRate);

export function formatTypedVatRate(
  vatRate: string | null | undefined,
  language: Language,
): string {
  return vatRate ? formatVatRate(vatRate, language) : '';
}

function createTypedDayCountSchema(
  errorCode: FieldErrorCode,
): z.ZodType<number | null | undefined, string> {
  return z
    .string()
    .overwrite(normalizeName)
    .regex(/^\d{0,3}$/, errorCode)
    .transform(text => (text ? Number(text) : null));
}

export const companyProfileFormSchema = companyProfileFieldsSchema.extend({
  quoteValidityDays: createTypedDayCountSchema('invalid_validity_days').pipe(
    fieldSchemas.quoteValidityDays,
  ),
  paymentTermDays: createTypedDayCountSchema('invalid_payment_term').pipe(
    fieldSchemas.paymentTermDays,
  ),
  vatRate: typedVatRateSchema,
});
export type CompanyProfileFormValues = z.input<typeof companyProfileFormSchema>;

export function getCompanyProfileValues(
  profile: CompanyProfile,
  language: Language,
): CompanyProfileFormValues {
  return {
    legalName: profile.legalName ?? '',
    logoKey: profile.logoKey,
    address: profile.address ?? '',
    phone: profile.phone ?? '',
    taxOffice: profile.taxOffice ?? '',
    taxNo: profile.taxNo ?? '',
    iban: formatIban(profile.iban ?? ''),
    quoteValidityDays: String(profile.quoteValidityDays ?? ''),
    terms: profile.terms ?? '',
    vatRate: formatTypedVatRate(profile.vatRate, language),
    paymentTermDays: String(profile.paymentTermDays ?? ''),
  };
}

/** Groups a valid IBAN in fours, and leaves any other text as it is. */
export function formatTypedIban(text: string): string {
  const { data: iban } = fieldSchemas.iban.safeParse(text);
  return iban ? formatIban(iban) : text;
}

export function applyCompanyProfileWrites(
  serverProfile: CompanyProfile,
  writes: PendingWrite[],
): CompanyProfile {
  return writes.reduce(
    (profile, { operation, failure }) =>
      operation.type === 'updateCompanyProfile' && !failure
        ? { ...profile, ...operation.body }
        : profile,
    serverProfile,
  );
}
