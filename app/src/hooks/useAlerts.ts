import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../i18n/useErrorMessage';
import { useDevice } from '../services/contexts';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface AlertFunctions {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** texts replaces the general title and the error's own message. */
  showError(error: unknown, texts?: { title: string; message?: string }): void;
}

export function useAlerts(): AlertFunctions {
  const { alerts, haptics, logger } = useDevice();
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return useMemo(
    () => ({
      async confirmAction({
        title,
        message,
        confirmLabel,
        cancelLabel = t('cancel'),
        isDestructive,
      }) {
        const choice = await alerts.showAlert({
          title,
          message,
          buttons: [
            { choice: 'cancel', label: cancelLabel, style: 'cancel' },
            {
              choice: 'confirm',
              label: confirmLabel,
              style: isDestructive ? 'destructive' : undefined,
            },
          ],
        });
        return choice === 'confirm';
      },
      showError(error, texts) {
        logger.error('An action failed', error);
        haptics.triggerFeedback('error');
        void alerts.showAlert({
          title: texts?.title ?? t('actionFailed'),
          message: texts?.message ?? getErrorMessage(error),
          buttons: [{ choice: 'ok', label: t('ok') }],
        });
      },
    }),
    [alerts, haptics, logger, t, getErrorMessage],
  );
}
