import type { ServerContext } from '../context';
import { deleteExpiredRateLimits } from '../features/accounts/passwordRateLimiter';
import { deleteExpiredSessions } from '../features/accounts/sessionRepository';
import { deleteExpiredIdempotencyRecords } from '../http/idempotency';
import { type PeriodicJob, startPeriodicJob } from './periodicJob';

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

export function startPurgeJob(context: ServerContext): PeriodicJob {
  return startPeriodicJob({
    name: 'purge',
    intervalMs: PURGE_INTERVAL_MS,
    logger: context.logger,
    run: () => purgeExpiredData(context),
  });
}

export async function purgeExpiredData({
  pool,
  mediaStore,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.getNow();
  await deleteExpiredSessions(pool, now);
  await deleteExpiredRateLimits(pool, now);
  await deleteExpiredIdempotencyRecords(pool, now);
  await mediaStore.deleteStaleTemporaryFiles(now);
}
