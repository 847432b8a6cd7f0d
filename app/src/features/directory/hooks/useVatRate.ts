import { getSaleVatRate, type SaleState } from '@kulis/domain';

import { useReferenceData } from './useReferenceData';

/** Returns the VAT rate of sale or, without a sale, the company's. */
export function useVatRate(sale?: SaleState | null): string | null {
  const companyVatRate = useReferenceData().referenceData?.vatRate ?? null;
  return sale ? getSaleVatRate(sale, companyVatRate) : companyVatRate;
}
