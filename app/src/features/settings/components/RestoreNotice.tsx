import { StyleSheet, View } from 'react-native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAnnouncement } from '@kulis/app/src/hooks/useAnnouncement';
import { useTimestampFormatter } from '@kulis/app/src/hooks/useTimestampFormatter';
import { useUserServices } from '@kulis/app/src/services/contexts';
import {
  confirmRestoreReview,
  LAST_RESTORE_ROOT,
  type RecordedRestore,
} from '@kulis/app/src/sync/serverRestore';
import { SPACING } from '@kulis/app/src/theme';

/** Stays above the tab bar until the user confirms having checked the work that a restore may have lost. */
export function RestoreNotice(): ReactElement | null {
  const { data: restore } = useQuery<RecordedRestore>({
    queryKey: [LAST_RESTORE_ROOT],
    queryFn: skipToken,
  });
  return restore?.needsReview ? <ReviewRequest restore={restore} /> : null;
}

function ReviewRequest({
  restore,
}: {
  restore: RecordedRestore;
}): ReactElement {
  const { t } = useTranslation('settings');
  const formatTimestamp = useTimestampFormatter();
  const { queryClient } = useUserServices();
  const { confirmAction } = useAlerts();
  const times = {
    backupTime: formatTimestamp(restore.backupCreatedAt),
    restoreTime: formatTimestamp(restore.restoredAt),
  };
  const message = t('restore.notice', times);
  useAnnouncement(message);

  async function showDetails(): Promise<void> {
    const isReviewed = await confirmAction({
      title: t('restore.title'),
      message: t('restore.details', times),
      confirmLabel: t('restore.reviewed'),
      cancelLabel: t('restore.later'),
    });
    if (isReviewed) {
      confirmRestoreReview(queryClient);
    }
  }

  return (
    <View style={styles.container}>
      <Notice
        tone="amber"
        icon="backup-restore"
        message={message}
        actionLabel={t('restore.showDetails')}
        onPress={showDetails}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
});
