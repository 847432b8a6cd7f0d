import { useTranslation } from 'react-i18next';

import {
  canEditLines,
  getChargedRentalId,
  type Overcharge,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';

import {
  readLocalSale,
  readRentalCharges,
  selectOvercharges,
} from '../rentalCharges';
import { useOverchargeActions } from './useOverchargeActions';

/** Returns a function that warns when `sale` is a charge that bills too much, and resolves to whether to go on. */
export function useOverchargeWarning(): (
  continueLabel: string,
  sale: LocalSale | null,
) => Promise<boolean> {
  const { t } = useTranslation(['returns', 'common']);
  const { api, queryClient, writeQueue, device } = useUserServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { describeOvercharges, removeOvercharges } = useOverchargeActions();

  /** Another phone may have corrected the return since this screen opened. After a failure the cached rental decides. */
  async function fetchOvercharges(rentalId: string): Promise<Overcharge[]> {
    if (isOnline) {
      await queryClient.prefetchQuery({
        ...createSaleDetailQuery(api, rentalId),
        staleTime: 0,
      });
    }
    const writes = writeQueue.getWrites();
    const rental = readLocalSale(rentalId, writes, queryClient, user);
    return rental
      ? readRentalCharges(rental, writes, queryClient, user).overcharges
      : [];
  }

  return async (continueLabel, sale) => {
    const rentalId = sale && getChargedRentalId(sale);
    if (!rentalId) {
      return true;
    }
    const overcharges = selectOvercharges(
      await fetchOvercharges(rentalId),
      sale.id,
    );
    if (overcharges.length === 0) {
      return true;
    }
    const choice = await device.alerts.showAlert({
      title: t('overcharge.title'),
      message: describeOvercharges(sale, overcharges).message,
      buttons: [
        { choice: 'cancel', label: t('common:cancel'), style: 'cancel' },
        { choice: 'continue', label: continueLabel },
        ...(canEditLines(sale.status)
          ? [{ choice: 'remove', label: t('overcharge.remove') }]
          : []),
      ],
    });
    if (choice === 'remove') {
      await removeOvercharges(overcharges);
    }
    return choice === 'continue';
  };
}
