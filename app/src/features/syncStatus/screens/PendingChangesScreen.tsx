import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  GroupedList,
  Notice,
  ScreenLayout,
} from '@kulis/app/src/components';
import {
  useAppServices,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import {
  countUnsentWrites,
  omitAttachedUploads,
} from '@kulis/app/src/sync/unsentWork';

import { FailedWriteCard } from '../components/FailedWriteCard';
import { UneditableSaleCard } from '../components/UneditableSaleCard';
import { WaitingWriteRow } from '../components/WaitingWriteRow';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useUnsentSummary } from '../hooks/useUnsentSummary';
import type { UneditableSale } from '../uneditableSales';

export function PendingChangesScreen(): ReactElement {
  const { t } = useTranslation('syncStatus');
  const { connectionMonitor } = useAppServices();
  const { queueProcessor } = useUserServices();
  const summarizeUnsent = useUnsentSummary();
  const isOnline = useIsOnline();
  const { uneditableSales, failedWrites, waitingWrites, blockedWrites } =
    useSyncStatus();
  const unsent = summarizeUnsent(
    countUnsentWrites(waitingWrites.filter(write => !blockedWrites.has(write))),
  );

  function sendNow(): void {
    connectionMonitor.probeApi();
    queueProcessor.retryNow();
  }

  function renderItem(item: UneditableSale | PendingWrite): ReactElement {
    if ('photoDrafts' in item) {
      return <UneditableSaleCard sale={item} />;
    }
    return item.failure ? (
      <FailedWriteCard write={item} />
    ) : (
      <WaitingWriteRow write={item} isBlocked={blockedWrites.has(item)} />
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
      <GroupedList
        groups={[
          {
            key: 'failed',
            title: t('failedHeading'),
            items: [...uneditableSales, ...failedWrites],
          },
          {
            key: 'waiting',
            title: t('waitingHeading'),
            items: omitAttachedUploads(waitingWrites),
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
    </ScreenLayout>
  );
}
