import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { useUnsentSummary } from '@kulis/app/src/features/syncStatus/hooks/useUnsentSummary';
import { useAppServices } from '@kulis/app/src/services/contexts';

import {
  readUserQueueSummaries,
  type UserQueueSummary,
} from '../userQueueSummaries';

/** Shows names and counts only, because anyone can pick up the phone. */
export function UserQueueNotices(): ReactElement[] {
  const { t } = useTranslation('session');
  const appServices = useAppServices();
  const summarizeUnsent = useUnsentSummary();
  const [users, setUsers] = useState<UserQueueSummary[]>([]);

  useEffect(() => {
    // Unreadable storage must not keep anyone from signing in.
    readUserQueueSummaries(appServices).then(setUsers, () => undefined);
  }, [appServices]);

  return users.map(user => (
    <Notice
      key={user.id}
      tone="amber"
      icon="cloud-upload-outline"
      message={t('waitingForUser', {
        name: user.displayName ?? t('unknownUser'),
        unsent: summarizeUnsent(user),
      })}
    />
  ));
}
