import { useTranslation } from 'react-i18next';

import { countRentalDays } from '@kulis/domain';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

import type { KnownPrice } from '../knownItems';

/** Returns a function that says which sale a price came from. Without one, it names the list price. */
export function usePriceSource(): (price?: KnownPrice | null) => string {
  const { t } = useTranslation('suggestions');
  const { formatDate } = useFormatters();
  return price => {
    if (!price) {
      return t('listPrice');
    }
    if (price.isFromOpenSale) {
      return t('openSalePrice');
    }
    const source = {
      firmName: price.firmName,
      date: formatDate(price.deliveryDate),
    };
    const dayCount = countRentalDays(price);
    return dayCount
      ? t('lastRentalPrice', { ...source, count: dayCount })
      : t('lastPrice', source);
  };
}
