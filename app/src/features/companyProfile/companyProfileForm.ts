import { z } from 'zod';

import {
  type CompanyProfile,
  type CompanyProfileChanges,
  companyProfileFieldsSchema,
  formatIban,
  formatVatRate,
  type Language,
  normalizeName,
} from '@kulis/domain';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

const fieldSchemas = companyProfileFieldsSchema.shape;

/** Accepts a comma or a dot as the decimal separator, and a percent sign on either side. */
const typedVatRateSchema = z
  .string()
  .overwrite(text =>
    normalizeName(text)
      .replace(/^% ?| ?%$/, '')
      .replace(',', '.'),
  )
  .regex(/^(\d{1,3}(\.\d{1,2})?)?$/, 'invalid_vat_rate')
  .transform((text): CompanyProfileChanges['vatRate'] => text || null)
  .pipe(fieldSchemas.vatRate);

const typedValidityDaysSchema = z
  .string()
  .overwrite(normalizeName)
  .regex(/^\d{0,3}$/, 'invalid_validity_days')
  .transform((text): CompanyProfileChanges['quoteValidityDays'] =>
    text ? Number(text) : null,
  )
  .pipe(fieldSchemas.quoteValidityDays);

export const companyProfileFormSchema = companyProfileFieldsSchema.extend({
  quoteValidityDays: typedValidityDaysSchema,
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
    vatRate: profile.vatRate ? formatVatRate(profile.vatRate, language) : '',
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
