import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SyncBadge } from '@kulis/app/src/components';
import { useDescribedDrafts } from '@kulis/app/src/hooks/useDescribedDrafts';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { groupDrafts } from '@kulis/app/src/storage/draftHandler';
import { useAppSelector } from '@kulis/app/src/store/hooks';
import { selectUnsentCounts } from '@kulis/app/src/sync/writeReferences';

export function PendingChangesRow(): ReactElement {
  const { t } = useTranslation('syncStatus');
  const navigation = useAppNavigation();
  const { photoCount, changeCount, failedCount } =
    useAppSelector(selectUnsentCounts);
  const unfinishedCount = groupDrafts(useDescribedDrafts()).length;
  return (
    <ListRow
      leading={<IconTile name="cloud-upload-outline" tone="green" />}
      title={t('title')}
      value={String(photoCount + changeCount + unfinishedCount)}
      onPress={() => navigation.navigate('PendingChanges')}
    >
      {failedCount > 0 && <SyncBadge syncState="failed" />}
    </ListRow>
  );
}
