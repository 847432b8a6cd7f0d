import { useTranslation } from 'react-i18next';

import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { KnownPrice } from '../knownItems';

/** Returns a function that says which sale a price came from. */
export function usePriceSource(): (price: KnownPrice) => string {
  const { t } = useTranslation('suggestions');
  const { formatDate } = useFormatters();
  return ({ isFromOpenSale, firmName, deliveryDate }) =>
    isFromOpenSale
      ? t('openSalePrice')
      : t('lastPrice', { firmName, date: formatDate(deliveryDate) });
}
