import { useTranslation } from 'react-i18next';

import { getDeletionValues } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { usePhotoDrafts } from '@kulis/app/src/features/sales/photoDrafts';
import { invalidateSale } from '@kulis/app/src/features/sales/saleCache';
import { formatSaleName } from '@kulis/app/src/features/sales/saleCaption';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { selectUserData } from '@kulis/app/src/store/userData';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';

import { planUnsentSaleDeletion } from '../unsentSaleDeletion';

/** Returns a function that deletes the sale after a confirmation, which offers cancelSale once the quote was sent. */
export function useSaleDeletion(
  sale: LocalSale,
  cancelSale: () => Promise<unknown>,
): () => Promise<void> {
  const { t } = useTranslation(['saleDetail', 'common']);
  const navigation = useAppNavigation();
  const { device } = useUserServices();
  const deleteSale = useUnconfirmedDeletion();
  const photoDrafts = usePhotoDrafts(sale.id);

  function confirmDeletion(): Promise<'keep' | 'cancelSale' | 'delete' | null> {
    const count = photoDrafts.length;
    const cancellationButton = {
      choice: 'cancelSale',
      label: t('actions.cancelSale'),
    } as const;
    return device.alerts.showAlert({
      title: t('deletion.title'),
      message: [
        formatSaleName(sale),
        sale.quoteSentAt && t('deletion.quoteSent'),
        t('deletion.message'),
        count > 0 && t('deletion.photoDrafts', { count }),
      ]
        .filter(Boolean)
        .join('\n\n'),
      buttons: [
        { choice: 'keep', label: t('keepSale'), style: 'cancel' },
        ...(sale.quoteSentAt ? [cancellationButton] : []),
        { choice: 'delete', label: t('common:delete'), style: 'destructive' },
      ],
    });
  }

  return async () => {
    const choice = await confirmDeletion();
    if (choice === 'cancelSale') {
      await cancelSale();
    } else if (choice === 'delete') {
      navigation.goBack();
      await deleteSale(sale);
    }
  };
}

export function useUnconfirmedDeletion(): (sale: LocalSale) => Promise<void> {
  const { store, writeQueue, queryClient } = useUserServices();
  const { showError } = useAlerts();
  const submitWrite = useWriteAction();

  async function deleteSale(sale: LocalSale): Promise<void> {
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

  return sale => deleteSale(sale).catch(showError);
}
