import { useTranslation } from 'react-i18next';

import type { SaleState } from '@kulis/domain';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useDevice, useUserServices } from '@kulis/app/src/services/contexts';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { buildPricingWrite } from '../pricingWrites';
import { useStaleOfferMessage } from './useStaleOfferMessage';

/** Returns a function that asks about a stale offer, and resolves to whether the quote may be sent now. */
export function useStaleOfferWarning(sale: SaleState): () => Promise<boolean> {
  const { t } = useTranslation(['salePricing', 'common']);
  const navigation = useAppNavigation();
  const { alerts } = useDevice();
  const { writeQueue } = useUserServices();
  const submitWrite = useWriteAction();
  const message = useStaleOfferMessage(sale);

  function hasRejectedPricing(): boolean {
    return writeQueue
      .getWrites()
      .some(
        ({ failure, operation }) =>
          failure &&
          operation.type === 'savePricing' &&
          operation.saleId === sale.id,
      );
  }

  return async () => {
    if (!message) {
      return true;
    }
    const choice = await alerts.showAlert({
      title: t('staleOffer.title'),
      message,
      buttons: [
        { choice: 'cancel', label: t('common:cancel'), style: 'cancel' },
        { choice: 'remove', label: t('staleOffer.remove') },
        { choice: 'enter', label: t('staleOffer.enter') },
      ],
    });
    // The removal would replace a rejected write, which may hold a deposit. The form keeps that.
    if (choice === 'enter' || (choice === 'remove' && hasRejectedPricing())) {
      navigation.navigate('PricingForm', { saleId: sale.id });
      return false;
    }
    const removal = {
      offeredAmount: null,
      expectedValues: { offeredAmount: null },
    };
    return choice === 'remove' && submitWrite(buildPricingWrite(sale, removal));
  };
}
