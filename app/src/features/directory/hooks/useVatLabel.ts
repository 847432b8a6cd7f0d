import { useTranslation } from 'react-i18next';

import type { SaleState } from '@kulis/domain';

import { useVatRate } from './useVatRate';

/** Returns a function that adds "excl. VAT" to the label of an amount when sale, or else the company, has a VAT rate. */
export function useVatLabel(
  sale?: SaleState | null,
): (label: string) => string {
  const { t } = useTranslation();
  const vatRate = useVatRate(sale);
  return label => (vatRate ? t('excludingVat', { label }) : label);
}
