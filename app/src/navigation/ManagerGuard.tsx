import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { useCurrentUser } from '../services/contexts';

/** Replaces a manager's screen that is open, or that a draft leads to, after the role has been revoked. */
export function ManagerGuard({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation('errors');
  const { isManager } = useCurrentUser();
  return isManager ? (
    children
  ) : (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title={t('manager_required')}
    />
  );
}
