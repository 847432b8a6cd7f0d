import {
  type DraftChanges,
  getFailedWriteDraftKey,
} from '../storage/draftsSlice';
import type { UserData } from '../store/userData';
import { isUploadOperation, type PendingWrite } from './pendingWrite';
import type { WriteChanges } from './writeQueueSlice';
import { collectReferences } from './writeReferences';

/** Also removes the uploads that only removedWrites and the deleted drafts reference. */
export function planRemoval(
  { writes, drafts }: UserData,
  removedWrites: PendingWrite[],
  draftDeletions: DraftChanges,
): WriteChanges {
  const removedIds = new Set(removedWrites.map(write => write.id));
  const editDraftKeys = [...removedIds]
    .map(getFailedWriteDraftKey)
    .filter(key => key in drafts);
  const deletions = {
    ...draftDeletions,
    ...Object.fromEntries(editDraftKeys.map(key => [key, null])),
  };
  const oldReferences = collectReferences(writes, drafts);
  const newReferences = collectReferences(
    writes.filter(write => !removedIds.has(write.id)),
    Object.fromEntries(
      Object.entries(drafts).filter(([key]) => !(key in deletions)),
    ),
  );
  const unusedUploads = writes.filter(
    ({ id, operation }) =>
      isUploadOperation(operation) &&
      oldReferences.has(id) &&
      !newReferences.has(id),
  );
  return {
    removedWriteIds: [...removedIds, ...unusedUploads.map(({ id }) => id)],
    drafts: deletions,
  };
}
