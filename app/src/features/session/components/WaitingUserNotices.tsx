import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@kulis/app/src/components';
import { useUnsentSummary } from '@kulis/app/src/features/syncStatus/hooks/useUnsentSummary';
import { useAppServices } from '@kulis/app/src/services/contexts';

import { readWaitingUsers, type WaitingUser } from '../waitingUsers';

/** Shows names and counts only, because anyone can pick up the phone. */
export function WaitingUserNotices(): ReactElement[] {
  const { t } = useTranslation('session');
  const appServices = useAppServices();
  const summarizeUnsent = useUnsentSummary();
  const [users, setUsers] = useState<WaitingUser[]>([]);

  useEffect(() => {
    // Unreadable storage must not keep anyone from signing in.
    readWaitingUsers(appServices).then(setUsers, () => undefined);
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
