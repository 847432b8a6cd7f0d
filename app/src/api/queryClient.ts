import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../device/deviceServices';
import type { Logger } from '../logging/Logger';
import { scheduleNotification } from './notificationScheduler';

notifyManager.setScheduler(scheduleNotification);

/** Spread into the options of a query that must not be persisted. */
export const TRANSIENT_QUERY_OPTIONS = {
  meta: { isTransient: true },
  gcTime: 5 * 60_000,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The system's connectivity state can be wrong, so a query always tries. It is refetched on reconnect.
        networkMode: 'always',
        retry: false,
        staleTime: 10_000,
        gcTime: Infinity,
      },
    },
  });
}

export function logQueryErrors(
  queryClient: QueryClient,
  logger: Logger,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'error') {
      // The rest of the key can hold search text.
      const [queryRoot] = event.query.queryKey;
      logger.warn(`Query ${queryRoot} failed`, event.action.error);
    }
  });
}

/** A query that is not paged. */
export interface RecordQuery<Data> {
  queryKey: unknown[];
  queryFn(): Promise<Data>;
  staleTime?: number;
}
