import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { Badge, IconTile, ListRow } from '@kulis/app/src/components';
import { useBusinessTimeZone } from '@kulis/app/src/hooks/useToday';
import { useLanguage } from '@kulis/app/src/i18n/useFormatters';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { createBackupStatusQuery } from '../queries';

export function BackupStatusRow(): ReactElement {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const timeZone = useBusinessTimeZone();
  const { api } = useUserServices();
  const { data: status, isError } = useScreenQuery(
    createBackupStatusQuery(api),
  );

  return (
    <ListRow
      leading={<IconTile name="database-clock-outline" tone="blue" />}
      title={t('backup.title')}
      value={
        status?.lastBackupAt &&
        formatTimestamp(status.lastBackupAt, language, timeZone)
      }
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
