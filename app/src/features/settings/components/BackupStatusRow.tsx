import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { Badge, IconTile, ListRow } from '@kulis/app/src/components';
import { useTimestampFormatter } from '@kulis/app/src/hooks/useTimestampFormatter';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { createBackupStatusQuery } from '../queries';

export function BackupStatusRow(): ReactElement {
  const { t } = useTranslation('settings');
  const formatTimestamp = useTimestampFormatter();
  const { api } = useUserServices();
  const { data: status, isError } = useScreenQuery(
    createBackupStatusQuery(api),
  );

  return (
    <ListRow
      leading={<IconTile name="database-clock-outline" tone="blue" />}
      title={t('backup.title')}
      value={status?.lastBackupAt && formatTimestamp(status.lastBackupAt)}
      subtitle={
        status?.isOverdue
          ? t('backup.overdueHint')
          : isError
            ? t('backup.notChecked')
            : null
      }
    >
      {status?.isOverdue && (
        <Badge
          tone="red"
          icon="alert-circle-outline"
          label={t(status.lastBackupAt ? 'backup.overdue' : 'backup.missing')}
        />
      )}
    </ListRow>
  );
}
