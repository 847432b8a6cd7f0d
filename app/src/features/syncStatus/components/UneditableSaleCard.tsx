import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasFields, isApprovedStatus } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { IconTile, ListRow, Text } from '@kulis/app/src/components';
import { getLastKnownSale } from '@kulis/app/src/features/sales/deletedSales';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import { isAttachmentOperation } from '@kulis/app/src/features/sales/saleWrites';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { openSaleFromModal } from '@kulis/app/src/navigation/openSale';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { selectUserData } from '@kulis/app/src/store/userData';
import { getWrittenValues } from '@kulis/app/src/sync/useFailedWrite';

import { useUnsentSummary } from '../hooks/useUnsentSummary';
import { moveChangesToNewSale } from '../moveChangesToNewSale';
import { planOrphanDiscard, type UneditableSale } from '../uneditableSales';
import { FailureDetails } from './FailureDetails';
import { ValueList } from './ValueList';
import { THUMBNAIL_SIZE, WriteRow } from './WriteRow';

/** The new Draft shows the rest. */
const MAX_SHOWN_EDIT_COUNT = 5;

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
  // The new Draft is linked to the sale only if the phone knows that it was approved.
  const oldSale =
    useScreenQuery(createSaleDetailQuery(services.api, sale.id)).data ??
    getLastKnownSale(services.queryClient, sale.id);
  const copiesApprovedLines =
    oldSale &&
    isApprovedStatus(oldSale.status) &&
    oldSale.lines.some(line => sale.lineIds.includes(line.id));
  const edits = sale.writes
    .filter(
      write => !write.isCreation && hasFields(getWrittenValues(write).values),
    )
    .slice(0, MAX_SHOWN_EDIT_COUNT);
  const attachments = sale.writes.filter(write =>
    isAttachmentOperation(write.operation),
  );
  const unsent = summarizeUnsent({
    lineCount: sale.lineIds.length,
    unnamedPhotoCount: sale.photoDrafts.length,
  });

  async function moveToDraft(): Promise<void> {
    const creation = await moveChangesToNewSale(services, sale.id, today);
    if (creation?.failure) {
      navigation.navigate('SaleForm', {
        saleId: creation.entityId,
      });
    } else if (creation) {
      openSaleFromModal(navigation, creation.entityId);
    }
  }

  async function discardAll(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.orphansTitle', {
        unsent:
          unsent || summarizeUnsent({ changeCount: attachments.length || 1 }),
      }),
      message: t('discard.irreversible'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await services.writeQueue.changeWrites(() =>
        planOrphanDiscard(selectUserData(services.store.getState()), sale),
      );
    }
  }

  return (
    <>
      <ListRow
        leading={
          <IconTile name="hanger" tone="neutral" size={THUMBNAIL_SIZE} />
        }
        title={oldSale?.projectName ?? t('unknownSale')}
        subtitle={[
          unsent && t('notAdded', { unsent }),
          sale.hasHeaderChanges && t('headerNotSaved'),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      {attachments.map(write => (
        <WriteRow key={write.id} write={write} />
      ))}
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
      >
        {edits.map(write => (
          <ValueList
            key={write.id}
            title={write.subject}
            values={getWrittenValues(write).values}
          />
        ))}
        {copiesApprovedLines && (
          <Text variant="detail" color="warning">
            {t('copiedLines')}
          </Text>
        )}
      </FailureDetails>
    </>
  );
}
