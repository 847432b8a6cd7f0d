import { useTranslation } from 'react-i18next';

import { usePhotoDrafts } from '@kulis/app/src/features/photoSale/photoDrafts';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';
import { findBlockedWrites } from '@kulis/app/src/sync/writeOrder';

import type { LocalSale } from '../localSale';
import { invalidateSale } from '../saleCache';

/** Returns a function that deletes the sale after a confirmation. WriteSender deletes its photo drafts. */
export function useSaleDeletion(sale: LocalSale): () => Promise<void> {
  const { t } = useTranslation(['saleDetail', 'common']);
  const navigation = useAppNavigation();
  const { writeQueue, queryClient } = useUserServices();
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
    // The deletion would wait behind the sale's refused writes.
    const blockedWriteIds = [...findBlockedWrites(writeQueue.getWrites())]
      .filter(write => write.partitionKey === sale.id)
      .map(write => write.id);
    await writeQueue.discardWrites(blockedWriteIds);
    const isAccepted = await submitWrite({
      subject: sale.projectName,
      operation: { type: 'deleteSale', saleId: sale.id },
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
