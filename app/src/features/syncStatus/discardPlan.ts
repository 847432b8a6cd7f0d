import { buildSaleDraftDeletions } from '@kulis/app/src/features/sales/saleDrafts';
import type { UserServices } from '@kulis/app/src/services/userServices';
import type { DraftChanges } from '@kulis/app/src/storage/draftsSlice';
import { selectUserData, type UserData } from '@kulis/app/src/store/userData';
import { replaceId } from '@kulis/app/src/sync/idReplacement';
import {
  isJsonWrite,
  type PendingWrite,
} from '@kulis/app/src/sync/pendingWrite';
import { getWriteHandler } from '@kulis/app/src/sync/writeHandler';
import { findDependentWrites } from '@kulis/app/src/sync/writeOrder';
import type { WriteChanges } from '@kulis/app/src/sync/writeQueueSlice';
import { planRemoval } from '@kulis/app/src/sync/writeRemoval';

interface DiscardPlan {
  changes: WriteChanges;
  /** The other writes that are discarded, uploads included. */
  discardedWrites: PendingWrite[];
  /** The writes that are sent without the discarded photo. */
  detachedWrites: PendingWrite[];
  /** The writes that stay, but need another file, firm, warehouse or sale. */
  invalidatedWrites: PendingWrite[];
}

/** Discards as little as possible: with a creation, only the later writes to that record and its parts. */
export function planDiscard(
  services: UserServices,
  write: PendingWrite,
): DiscardPlan {
  const userData = selectUserData(services.store.getState());
  if (!isJsonWrite(write)) {
    return planUploadDiscard(userData, write.id);
  }
  const dependentWrites = write.isCreation
    ? findDependentWrites(userData.writes, [write])
    : [];
  const isInPartition = (other: PendingWrite): boolean =>
    other.partitionKey === write.partitionKey;

  const changes = planRemoval(
    userData,
    [write, ...dependentWrites.filter(isInPartition)],
    write.operation.type === 'createSale'
      ? buildSaleDraftDeletions(userData.drafts, write.entityId)
      : {},
  );
  const removedIds = new Set(changes.removedWriteIds);
  return {
    changes: {
      ...changes,
      editedWrites: getWriteHandler(
        services.writeHandlers,
        write.operation,
      ).listEditsAfterDiscard?.(write, userData.writes),
    },
    discardedWrites: userData.writes.filter(
      ({ id }) => id !== write.id && removedIds.has(id),
    ),
    detachedWrites: [],
    invalidatedWrites: dependentWrites.filter(
      other =>
        !isInPartition(other) && other.referencedIds.includes(write.entityId),
    ),
  };
}

function planUploadDiscard(
  { writes, drafts }: UserData,
  mediaKey: string,
): DiscardPlan {
  const referencingWrites = writes.filter(write =>
    write.referencedIds.includes(mediaKey),
  );
  // The field is removed, not cleared, so that an update keeps the stored photo.
  const detachedWrites = referencingWrites
    .filter(write => !write.requiresFile)
    .map(write => ({
      ...write,
      operation: replaceId(write.operation, mediaKey, undefined),
    }));
  const invalidatedWrites = referencingWrites
    .filter(write => write.requiresFile)
    .map((write): PendingWrite => ({
      ...write,
      failure: {
        code: 'file_missing',
        message: `The upload of ${mediaKey} was discarded`,
      },
    }));

  const draftChanges: DraftChanges = {};
  for (const [draftKey, draft] of Object.entries(drafts)) {
    if (draft.mediaKeys.includes(mediaKey)) {
      // A draft that is keyed by its photo has no meaning without it.
      draftChanges[draftKey] = draftKey.endsWith(mediaKey)
        ? null
        : {
            ...draft,
            value: replaceId(draft.value, mediaKey, null),
            mediaKeys: draft.mediaKeys.filter(key => key !== mediaKey),
          };
    }
  }
  return {
    changes: {
      removedWriteIds: [mediaKey],
      editedWrites: [...detachedWrites, ...invalidatedWrites],
      drafts: draftChanges,
    },
    discardedWrites: [],
    detachedWrites,
    invalidatedWrites,
  };
}
