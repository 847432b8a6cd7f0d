import { useTranslation } from 'react-i18next';

import { getDeletionValues } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { usePhotoDrafts } from '@kulis/app/src/features/sales/photoDrafts';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { selectUserData } from '@kulis/app/src/store/userData';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { planUnsentSaleDeletion } from '../unsentSaleDeletion';

/** Returns a function that deletes the sale after a confirmation. */
export function useSaleDeletion(sale: LocalSale): () => Promise<void> {
  const { t } = useTranslation(['saleDetail', 'common']);
  const navigation = useAppNavigation();
  const { store, writeQueue, queryClient } = useUserServices();
  const { confirmAction, showError } = useAlerts();
  const submitWrite = useWriteAction();
  const photoDrafts = usePhotoDrafts(sale.id);

  function confirmDeletion(): Promise<boolean> {
    const count = photoDrafts.length;
    const photoWarning =
      count > 0 ? ` ${t('deletion.photoDrafts', { count })}` : '';
    return confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message') + photoWarning,
      confirmLabel: t('common:delete'),
      cancelLabel: t('keepSale'),
      isDestructive: true,
    });
  }

  async function deleteSale(): Promise<void> {
    const { appendedWrites } = await writeQueue.changeWrites(createWrite =>
      planUnsentSaleDeletion(
        selectUserData(store.getState()),
        sale.id,
        createWrite,
      ),
    );
    if (appendedWrites) {
      return;
    }
    const isAccepted = await submitWrite({
      subject: sale.projectName,
      operation: {
        type: 'deleteSale',
        saleId: sale.id,
        expectedValues: getDeletionValues(sale),
      },
    });
    if (!isAccepted) {
      invalidateSale(queryClient, sale.id);
    }
  }

  return async () => {
    if (await confirmDeletion()) {
      navigation.goBack();
      await deleteSale().catch(showError);
    }
  };
}
