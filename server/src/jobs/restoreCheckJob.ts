import type { ServerContext } from '../context';
import { findLastRestore } from '../features/backups/repository';
import { type PeriodicJob, startPeriodicJob } from './periodicJob';

const CHECK_INTERVAL_MS = 60_000;

/**
 * Calls onRestore when the database was restored after this server started. Such a server must stop: it tells
 * no phone of the restore, and its suggestion index has the ids of lost rows.
 */
export function startRestoreCheckJob(
  { pool, logger, lastRestore }: ServerContext,
  onRestore: () => void,
): PeriodicJob {
  return startPeriodicJob({
    name: 'restoreCheck',
    intervalMs: CHECK_INTERVAL_MS,
    logger,
    async run() {
      const storedRestore = await findLastRestore(pool);
      if (storedRestore?.restoredAt !== lastRestore?.restoredAt) {
        onRestore();
      }
    },
  });
}
