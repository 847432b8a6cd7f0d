import { useTranslation } from 'react-i18next';

import type { SaleLine } from '@kulis/domain';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';

export function useLineDeletionConfirmation(): (
  line: SaleLine,
) => Promise<boolean> {
  const { t } = useTranslation(['saleLines', 'common']);
  const { confirmAction } = useAlerts();
  return ({ itemName }) =>
    confirmAction({
      title: t('deleteTitle', { itemName }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
}
