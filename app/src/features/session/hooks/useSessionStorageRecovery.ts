import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices, useDevice } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

/**
 * A session that is not stored ends with the app, after which the queue cannot be reached offline. Warns the user,
 * and tries again whenever the app leaves or enters the foreground.
 */
export function useSessionStorageRecovery(): void {
  const { t } = useTranslation(['session', 'common']);
  const { sessionManager } = useAppServices();
  const { alerts, appLifecycle } = useDevice();
  const hasFailed = useAppSelector(state => state.session.hasStorageFailed);

  useEffect(() => {
    if (!hasFailed) {
      return;
    }
    void alerts.showAlert({
      title: t('storageFailedTitle'),
      message: t('storageFailedMessage'),
      buttons: [{ choice: 'ok', label: t('common:ok') }],
    });
    return appLifecycle.subscribe(() => sessionManager.storeSession());
  }, [hasFailed, alerts, appLifecycle, sessionManager, t]);
}
