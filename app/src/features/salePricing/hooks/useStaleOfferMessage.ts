import { useTranslation } from 'react-i18next';

import { getStaleOffer, type SaleState } from '@kulis/domain';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';

/** Returns null unless a change of lines has cleared the sale's offer. */
export function useStaleOfferMessage(sale: SaleState): string | null {
  const { t } = useTranslation('salePricing');
  const { formatMoney } = useFormatters();
  const staleOffer = getStaleOffer(sale);
  return (
    staleOffer &&
    t('staleOffer.message', {
      offeredAmount: formatMoney(staleOffer.offeredAmount),
      quoteTotal: formatMoney(staleOffer.quoteTotal),
    })
  );
}
