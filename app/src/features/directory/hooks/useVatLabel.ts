import { useTranslation } from 'react-i18next';

import { useReferenceData } from './useReferenceData';

/** Returns a function that adds "excl. VAT" to the label of an amount while the company has a VAT rate. */
export function useVatLabel(): (label: string) => string {
  const { t } = useTranslation();
  const { referenceData } = useReferenceData();
  return label =>
    referenceData?.vatRate ? t('excludingVat', { label }) : label;
}
