import { useCallback } from 'react';

import { useAlerts } from '../hooks/useAlerts';
import { useUserServices } from '../services/contexts';
import type { NewWrite } from './pendingWrite';
import { waitForRefusal } from './writeOutcome';

/**
 * Returns a function that queues the write of a button that has no form, and resolves to whether it was saved.
 * An immediate refusal is shown in an alert and leaves nothing in the queue.
 */
export function useWriteAction(): (newWrite: NewWrite) => Promise<boolean> {
  const services = useUserServices();
  const { showError } = useAlerts();
  return useCallback(
    async newWrite => {
      try {
        const write = await services.writeQueue.enqueueWrite(newWrite);
        const refusal = await waitForRefusal(services, write.id);
        if (refusal) {
          await services.writeQueue.discardWrites([write.id]);
          showError(refusal);
        }
        return !refusal;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [services, showError],
  );
}
