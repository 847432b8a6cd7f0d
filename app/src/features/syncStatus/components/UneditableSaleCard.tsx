import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@kulis/app/src/components';
import { useToday } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { selectUserData } from '@kulis/app/src/store/userData';

import { getLastKnownSale } from '../deletedSales';
import { useUnsentSummary } from '../hooks/useUnsentSummary';
import { moveWorkToNewDraft } from '../moveWorkToNewDraft';
import { planUnsentWorkDiscard, type UneditableSale } from '../uneditableSales';
import { FailureDetails } from './FailureDetails';
import { THUMBNAIL_SIZE } from './WriteRow';

export function UneditableSaleCard({
  sale,
}: {
  sale: UneditableSale;
}): ReactElement {
  const { t } = useTranslation(['syncStatus', 'common']);
  const navigation = useAppNavigation();
  const services = useUserServices();
  const { confirmAction, showError } = useAlerts();
  const getErrorMessage = useErrorMessage();
  const summarizeUnsent = useUnsentSummary();
  const today = useToday();
  const unsent = summarizeUnsent({
    lineCount: sale.lineCount,
    unnamedPhotoCount: sale.photoDrafts.length,
  });

  async function moveToDraft(): Promise<void> {
    const creation = await moveWorkToNewDraft(services, sale.id, today);
    if (creation?.failure) {
      navigation.navigate('SaleForm', {
        saleId: creation.entityId,
        failedWriteId: creation.id,
      });
    } else if (creation) {
      openSaleFromModal(navigation, creation.entityId);
    }
  }

  async function discardAll(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.unsentWorkTitle', { unsent }),
      message: t('discard.irreversible'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await services.writeQueue.changeWrites(() =>
        planUnsentWorkDiscard(selectUserData(services.store.getState()), sale),
      );
    }
  }

  return (
    <>
      <ListRow
        leading={
          <IconTile name="hanger" tone="neutral" size={THUMBNAIL_SIZE} />
        }
        title={
          getLastKnownSale(services.queryClient, sale.id)?.projectName ??
          t('unknownSale')
        }
        subtitle={t('notAdded', { unsent })}
      />
      <FailureDetails
        reason={getErrorMessage({ code: sale.reason })}
        actions={[
          {
            label: t('moveToDraft'),
            onPress: () => moveToDraft().catch(showError),
          },
          {
            label: t('common:discard'),
            onPress: () => {
              discardAll().catch(showError);
            },
          },
        ]}
      />
    </>
  );
}
