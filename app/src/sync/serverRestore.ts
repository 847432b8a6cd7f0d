import type { QueryClient } from '@tanstack/react-query';

import type { Restore } from '@kulis/domain';

/** The entry is part of the cache, so one commit stores it and removes the data that the restore has outdated. */
export const LAST_RESTORE_ROOT = 'lastRestore';

export interface RecordedRestore extends Restore {
  /** The user has yet to confirm having checked the work since the backup. */
  needsReview: boolean;
}

/** Returns false when the restore is recorded already. */
export function recordRestore(
  queryClient: QueryClient,
  restore: Restore,
): boolean {
  const lastRestore = queryClient.getQueryData<RecordedRestore>([
    LAST_RESTORE_ROOT,
  ]);
  if (lastRestore?.restoredAt === restore.restoredAt) {
    return false;
  }
  // A user who first signs in on this phone after the restore has no cache, and no work to check.
  const needsReview = queryClient
    .getQueriesData({})
    .some(([, data]) => data !== undefined);
  queryClient.setQueryData<RecordedRestore>([LAST_RESTORE_ROOT], {
    ...restore,
    needsReview,
  });
  return true;
}

export function confirmRestoreReview(queryClient: QueryClient): void {
  queryClient.setQueryData<RecordedRestore>(
    [LAST_RESTORE_ROOT],
    restore => restore && { ...restore, needsReview: false },
  );
}
