import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SyncBadge } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import { useAppSelector } from '@kulis/app/src/store/hooks';
import { selectUnsentCounts } from '@kulis/app/src/sync/unsentWork';

export function PendingChangesRow(): ReactElement {
  const { t } = useTranslation('syncStatus');
  const navigation = useAppNavigation();
  const { photoCount, changeCount, failedCount } =
    useAppSelector(selectUnsentCounts);
  return (
    <ListRow
      leading={<IconTile name="cloud-upload-outline" tone="green" />}
      title={t('title')}
      value={String(photoCount + changeCount)}
      onPress={() => navigation.navigate('PendingChanges')}
    >
      {failedCount > 0 && <SyncBadge syncState="failed" />}
    </ListRow>
  );
}
