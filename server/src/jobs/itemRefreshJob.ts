import type { ServerContext } from '../context';
import { refreshItems } from '../features/items/refresh';
import { type PeriodicJob, startPeriodicJob } from './periodicJob';

const REFRESH_INTERVAL_MS = 60_000;

/** Every read of items refreshes them too. This job only keeps that work small. */
export function startItemRefreshJob(context: ServerContext): PeriodicJob {
  return startPeriodicJob({
    name: 'item refresh',
    intervalMs: REFRESH_INTERVAL_MS,
    logger: context.logger,
    run: () => refreshItems(context.pool),
  });
}
