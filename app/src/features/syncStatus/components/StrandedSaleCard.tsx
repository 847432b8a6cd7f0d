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
import { moveStrandedSale } from '../moveStrandedSale';
import { planStrandedDiscard, type StrandedSale } from '../strandedSales';
import { FailureDetails } from './FailureDetails';
import { THUMBNAIL_SIZE } from './WriteRow';

export function StrandedSaleCard({
  sale,
}: {
  sale: StrandedSale;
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
    const creation = await moveStrandedSale(services, sale.id, today);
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
      title: t('discard.strandedTitle', { unsent }),
      message: t('discard.irreversible'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await services.writeQueue.changeWrites(() =>
        planStrandedDiscard(selectUserData(services.store.getState()), sale),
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
        subtitle={t('stranded', { unsent })}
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
