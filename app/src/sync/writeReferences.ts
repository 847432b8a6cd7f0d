import { createSelector } from '@reduxjs/toolkit';

import type { Draft } from '../storage/draftsSlice';
import { selectUserDataIgnoringTyping } from '../store/userData';
import { isUpload, type PendingWrite } from './pendingWrite';

export interface UnsentCounts {
  photoCount: number;
  /** JSON writes. A PDF is part of its invoice's change. */
  changeCount: number;
  /** The failed writes of either kind. */
  failedCount: number;
}

/** Returns the ids of the records and files that a write or a draft references. */
export function collectReferences(
  writes: PendingWrite[],
  drafts: Record<string, Draft>,
): Set<string> {
  return new Set([
    ...writes.flatMap(write => write.referencedIds),
    ...Object.values(drafts).flatMap(draft => draft.mediaKeys),
  ]);
}

/** Leaves out the uploads that nothing references, such as a discarded photo or the photo of a search. */
export function findUnsentWrites(
  writes: PendingWrite[],
  drafts: Record<string, Draft>,
): PendingWrite[] {
  const references = collectReferences(writes, drafts);
  return writes.filter(write => !isUpload(write) || references.has(write.id));
}

/** On screen, a write also represents the uploads that it references. */
export function omitAttachedUploads(writes: PendingWrite[]): PendingWrite[] {
  const references = collectReferences(writes, {});
  return writes.filter(write => !references.has(write.id));
}

export function countUnsentWrites(writes: PendingWrite[]): UnsentCounts {
  return {
    photoCount: writes.filter(write => write.operation.type === 'uploadPhoto')
      .length,
    changeCount: writes.filter(write => !isUpload(write)).length,
    failedCount: writes.filter(write => write.failure).length,
  };
}

export const selectUnsentWrites = createSelector(
  [selectUserDataIgnoringTyping],
  ({ writes, drafts }) => findUnsentWrites(writes, drafts),
);

export const selectUnsentCounts = createSelector(
  [selectUnsentWrites],
  countUnsentWrites,
);
