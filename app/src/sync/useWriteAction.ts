import { useCallback } from 'react';

import { useAlerts } from '../hooks/useAlerts';
import { useUserServices } from '../services/contexts';
import type { NewWrite } from './pendingWrite';
import { getWriteTarget } from './writeHandler';
import { findBlockedWrites } from './writeOrder';
import { waitForRejection } from './writeOutcome';

/**
 * Returns a function that queues the write of a button that has no form, and resolves to whether it was saved.
 * It replaces a failed write of its type to the same record. An immediate rejection is
 * shown in an alert and leaves nothing in the queue.
 */
export function useWriteAction(): (newWrite: NewWrite) => Promise<boolean> {
  const services = useUserServices();
  const { showError } = useAlerts();
  return useCallback(
    async newWrite => {
      try {
        const { type } = newWrite.operation;
        const { entityId } = getWriteTarget(
          services.writeHandlers,
          newWrite.operation,
        );
        const removedWriteIds = [
          ...findBlockedWrites(services.writeQueue.getWrites()),
        ]
          .filter(
            write =>
              write.entityId === entityId && write.operation.type === type,
          )
          .map(write => write.id);
        const write = await services.writeQueue.enqueueWrite(newWrite, {
          removedWriteIds,
        });
        const rejection = await waitForRejection(services, write.id);
        if (rejection) {
          await services.writeQueue.discardWrites([write.id]);
          showError(rejection);
        }
        return !rejection;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [services, showError],
  );
}
