import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  GroupedList,
  Notice,
  ScreenLayout,
  TapGuard,
  useHasJustChanged,
} from '@kulis/app/src/components';
import { useDescribedDrafts } from '@kulis/app/src/hooks/useDescribedDrafts';
import {
  useAppServices,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import {
  type DraftGroup,
  groupDrafts,
} from '@kulis/app/src/storage/draftHandler';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import {
  countUnsentWrites,
  omitAttachedUploads,
} from '@kulis/app/src/sync/writeReferences';

import { DraftGroupRow } from '../components/DraftGroupRow';
import { FailedWriteCard } from '../components/FailedWriteCard';
import { QueuedWriteRow } from '../components/QueuedWriteRow';
import { UneditableSaleCard } from '../components/UneditableSaleCard';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useUnsentSummary } from '../hooks/useUnsentSummary';
import type { UneditableSale } from '../uneditableSales';

export function PendingChangesScreen(): ReactElement {
  const { t } = useTranslation('syncStatus');
  const { connectionMonitor } = useAppServices();
  const { queueProcessor } = useUserServices();
  const summarizeUnsent = useUnsentSummary();
  const isOnline = useIsOnline();
  const { uneditableSales, failedWrites, queuedWrites, blockedWrites } =
    useSyncStatus();
  const orphanedDraftKeys = new Set(
    uneditableSales.flatMap(sale => sale.draftKeys),
  );
  const draftGroups = groupDrafts(
    useDescribedDrafts().filter(
      draft => !orphanedDraftKeys.has(draft.draftKey),
    ),
  );
  const unsent = summarizeUnsent(
    countUnsentWrites(queuedWrites.filter(write => !blockedWrites.has(write))),
  );
  const failedItems = [...uneditableSales, ...failedWrites];
  const haveCardsJustMoved = useHasJustChanged(
    failedItems.map(item => item.id).join(),
  );

  function sendNow(): void {
    connectionMonitor.probeApi();
    queueProcessor.retryNow();
  }

  function renderItem(
    item: UneditableSale | DraftGroup | PendingWrite,
  ): ReactElement {
    if ('route' in item) {
      return <DraftGroupRow group={item} />;
    }
    if ('photoDrafts' in item) {
      return <UneditableSaleCard sale={item} />;
    }
    return item.failure ? (
      <FailedWriteCard write={item} storedFailure={item.failure} />
    ) : (
      <QueuedWriteRow write={item} isBlocked={blockedWrites.has(item)} />
    );
  }

  return (
    <ScreenLayout
      title={t('title')}
      footer={
        unsent ? (
          <Button variant="secondary" label={t('sendNow')} onPress={sendNow} />
        ) : null
      }
    >
      <TapGuard isActive={haveCardsJustMoved}>
        <GroupedList<UneditableSale | DraftGroup | PendingWrite>
          groups={[
            {
              key: 'failed',
              title: t('failedHeading'),
              items: failedItems,
            },
            {
              key: 'unfinished',
              title: t('unfinishedHeading'),
              items: draftGroups,
            },
            {
              key: 'queued',
              title: t('waitingHeading'),
              items: omitAttachedUploads(queuedWrites),
            },
          ]}
          renderItem={renderItem}
          header={
            unsent ? (
              <Notice
                tone={isOnline ? 'blue' : 'amber'}
                icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
                message={t(isOnline ? 'sendingMessage' : 'offlineMessage', {
                  unsent,
                })}
              />
            ) : null
          }
          emptyState={
            <EmptyState
              icon="cloud-check-outline"
              tone="green"
              title={t('allSent')}
              message={t('allSentMessage')}
            />
          }
        />
      </TapGuard>
    </ScreenLayout>
  );
}
