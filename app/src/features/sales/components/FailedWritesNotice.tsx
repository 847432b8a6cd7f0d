import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { useAppNavigation } from '@kulis/app/src/navigation/routeParams';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

export function FailedWritesNotice({
  writes,
}: {
  writes: PendingWrite[];
}): ReactElement | null {
  const { t } = useTranslation('saleDetail');
  const navigation = useAppNavigation();
  const failedWriteCount = writes.filter(write => write.failure).length;
  return failedWriteCount > 0 ? (
    <Notice
      tone="red"
      icon="cloud-alert-outline"
      message={t('failedWrites.count', { count: failedWriteCount })}
      actionLabel={t('failedWrites.review')}
      onPress={() => navigation.navigate('PendingChanges')}
    />
  ) : null;
}
