import { useTranslation } from 'react-i18next';

import { useUnsentSummary } from '@kulis/app/src/features/syncStatus/hooks/useUnsentSummary';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import {
  useAppServices,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import {
  describeDrafts,
  groupDrafts,
} from '@kulis/app/src/storage/draftHandler';
import { selectUnsentCounts } from '@kulis/app/src/sync/writeReferences';

/** Returns a function that signs out, after a confirmation when work is unsent or unfinished, or the phone is offline. */
export function useSignOut(): () => void {
  const { t } = useTranslation('session');
  const { store, sessionManager } = useAppServices();
  const { confirmAction, showError } = useAlerts();
  const services = useUserServices();
  const summarizeUnsent = useUnsentSummary();

  async function confirmAndSignOut(): Promise<void> {
    const state = store.getState();
    const unsent = summarizeUnsent(selectUnsentCounts(state));
    const unfinishedCount = groupDrafts(
      describeDrafts(services, state.drafts),
    ).length;
    const warnings = [
      ...(unsent ? [t('signOutUnsent', { unsent })] : []),
      ...(unfinishedCount > 0
        ? [t('signOutUnfinished', { count: unfinishedCount })]
        : []),
      ...(state.connection.isOnline ? [] : [t('signOutOffline')]),
    ];
    const isConfirmed =
      warnings.length === 0 ||
      (await confirmAction({
        title: t('signOutTitle'),
        message: warnings.join('\n\n'),
        confirmLabel: t('signOut'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await sessionManager.signOut();
    }
  }

  return () => {
    confirmAndSignOut().catch(showError);
  };
}
