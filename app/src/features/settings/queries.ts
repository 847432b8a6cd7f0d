import type { BackupStatus } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';

export function createBackupStatusQuery(
  api: ApiClient,
): RecordQuery<BackupStatus> {
  return {
    queryKey: ['backupStatus'],
    queryFn: () => api.getJson('/backup-status'),
  };
}
