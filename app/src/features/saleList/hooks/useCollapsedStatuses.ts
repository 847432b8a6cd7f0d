import { useCallback } from 'react';

import type { SaleStatus } from '@kulis/domain';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useAppServices } from '@kulis/app/src/services/contexts';
import { savePreferences } from '@kulis/app/src/storage/preferences';
import { useAppSelector } from '@kulis/app/src/store/hooks';

/** The phone remembers which groups of the Sales list are collapsed. */
export function useCollapsedStatuses(): {
  collapsedStatuses: SaleStatus[];
  toggleStatus(status: SaleStatus): void;
} {
  const services = useAppServices();
  const { showError } = useAlerts();
  const collapsedStatuses = useAppSelector(
    state => state.preferences.collapsedStatuses,
  );
  const toggleStatus = useCallback(
    (status: SaleStatus) => {
      const newStatuses = collapsedStatuses.includes(status)
        ? collapsedStatuses.filter(otherStatus => otherStatus !== status)
        : [...collapsedStatuses, status].sort();
      savePreferences(services, { collapsedStatuses: newStatuses }).catch(
        showError,
      );
    },
    [collapsedStatuses, services, showError],
  );
  return { collapsedStatuses, toggleStatus };
}
