import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { buildChargeLines } from '@kulis/domain';
import { buildFollowUpCreation } from '@kulis/app/src/features/sales/followUpCreation';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { readRentalCharges } from '../rentalCharges';

/** Returns a function that creates a Draft for the rental's uncharged damage and loss, and opens it. */
export function useChargeCreation(rental: LocalSale): () => Promise<void> {
  const { t } = useTranslation('sales');
  const navigation = useAppNavigation();
  const { writeQueue, queryClient } = useUserServices();
  const user = useCurrentUser();
  const language = useLanguage();
  const today = useToday();
  const { confirmAction } = useAlerts();
  const submitWrite = useWriteAction();
  // A ref, because the second tap can arrive before the next render.
  const isRunning = useRef(false);

  async function createCharge(): Promise<void> {
    const { chargedLines, isEveryChargeLoaded } = readRentalCharges(
      rental,
      writeQueue.getWrites(),
      queryClient,
      user,
    );
    // The return list fetches the earlier charges, and then offers what they leave uncharged.
    if (!isEveryChargeLoaded) {
      navigation.navigate('ReturnList', { saleId: rental.id });
      return;
    }
    const lines = buildChargeLines(rental, language, chargedLines);
    const isConfirmed =
      lines.length > 0 ||
      (await confirmAction({
        title: t('emptyCharge.title'),
        confirmLabel: t('emptyCharge.confirm'),
      }));
    if (!isConfirmed) {
      return;
    }
    const operation = buildFollowUpCreation(
      rental,
      'DamageCharge',
      today,
      lines,
    );
    if (await submitWrite({ operation, subject: rental.projectName })) {
      navigation.push('SaleDetail', { saleId: operation.saleId });
    } else {
      invalidateSale(queryClient, rental.id);
    }
  }

  return async () => {
    if (!isRunning.current) {
      isRunning.current = true;
      await createCharge();
      isRunning.current = false;
    }
  };
}
