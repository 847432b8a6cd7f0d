import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  GroupedList,
  ListRow,
  ScreenLayout,
  SyncBadge,
} from '@kulis/app/src/components';
import { useAppSelector } from '@kulis/app/src/store/hooks';
import { getSyncState } from '@kulis/app/src/sync/pendingWrite';
import { selectUnsentWrites } from '@kulis/app/src/sync/unsentWork';

export function PendingChangesScreen(): ReactElement {
  const { t } = useTranslation('syncStatus');
  const writes = useAppSelector(selectUnsentWrites);
  return (
    <ScreenLayout title={t('title')}>
      <GroupedList
        groups={[{ key: 'writes', items: writes }]}
        renderItem={write => (
          <ListRow title={write.subject}>
            <SyncBadge syncState={getSyncState([write])} />
          </ListRow>
        )}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="green"
            title={t('allSent')}
          />
        }
      />
    </ScreenLayout>
  );
}
