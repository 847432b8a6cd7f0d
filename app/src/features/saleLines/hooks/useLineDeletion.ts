import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useUserServices } from '@kulis/app/src/services/contexts';

import { enqueueLineDeletion } from '../lineWrites';

/** Returns a function that deletes a line after a confirmation, and resolves to whether it did. */
export function useLineDeletion(): (line: SaleLine) => Promise<boolean> {
  const { t } = useTranslation(['saleLines', 'common']);
  const { writeQueue } = useUserServices();
  const { confirmAction, showError } = useAlerts();
  return async line => {
    const confirmation = {
      title: t('deleteTitle', { itemName: line.itemName }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    };
    if (!(await confirmAction(confirmation))) {
      return false;
    }
    try {
      await enqueueLineDeletion(writeQueue, line);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
