import {
  buildPhotoDraftDeletions,
  findPhotoDrafts,
} from '@kulis/app/src/features/photoSale/photoDrafts';
import {
  type DraftChanges,
  getFailedWriteDraftKey,
} from '@kulis/app/src/storage/draftsSlice';
import type { UserData } from '@kulis/app/src/store/userData';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { collectReferences } from '@kulis/app/src/sync/unsentWork';
import { findDependentWrites } from '@kulis/app/src/sync/writeOrder';
import type { WriteChanges } from '@kulis/app/src/sync/writeQueueSlice';
import {
  getWriteTarget,
  isCreation,
  requiresFile,
} from '@kulis/app/src/sync/writeTarget';

export interface DiscardPlan {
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
  userData: UserData,
  write: PendingWrite,
): DiscardPlan {
  if ('mediaKey' in write.operation) {
    return planUploadDiscard(userData, write.operation.mediaKey);
  }
  const dependentWrites = isCreation(write.operation)
    ? findDependentWrites(userData.writes, [write])
    : [];
  const isInPartition = (other: PendingWrite): boolean =>
    other.partitionKey === write.partitionKey;
  const photoDrafts =
    write.operation.type === 'createSale'
      ? findPhotoDrafts(userData.drafts, write.entityId)
      : [];
  const changes = planRemoval(
    userData,
    [write, ...dependentWrites.filter(isInPartition)],
    buildPhotoDraftDeletions(photoDrafts),
  );
  const removedIds = new Set(changes.removedWriteIds);
  return {
    changes: {
      ...changes,
      editedWrites: revertExpectedVersions(userData.writes, write),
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
      'mediaKey' in operation &&
      oldReferences.has(id) &&
      !newReferences.has(id),
  );
  return {
    removedWriteIds: [...removedIds, ...unusedUploads.map(({ id }) => id)],
    drafts: deletions,
  };
}

function planUploadDiscard(
  { writes, drafts }: UserData,
  mediaKey: string,
): DiscardPlan {
  const referencingWrites = writes.filter(write =>
    write.referencedIds.includes(mediaKey),
  );
  const detachedWrites = referencingWrites
    .filter(write => !requiresFile(write.operation))
    .map(write => {
      const operation = replaceKey(write.operation, mediaKey, undefined);
      return { ...write, ...getWriteTarget(operation), operation };
    });
  const invalidatedWrites = referencingWrites
    .filter(write => requiresFile(write.operation))
    .map((write): PendingWrite => ({
      ...write,
      failure: {
        code: 'file_missing',
        message: `The upload of ${mediaKey} was discarded`,
      },
    }));

  const draftChanges: DraftChanges = {};
  for (const [draftKey, { value, mediaKeys }] of Object.entries(drafts)) {
    if (mediaKeys.includes(mediaKey)) {
      // A draft that is keyed by its photo has no meaning without it.
      draftChanges[draftKey] = draftKey.endsWith(mediaKey)
        ? null
        : {
            value: replaceKey(value, mediaKey, null),
            mediaKeys: mediaKeys.filter(key => key !== mediaKey),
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

/** Later saves of a return line count on the discarded one, and would otherwise overwrite a colleague's result. */
function revertExpectedVersions(
  writes: PendingWrite[],
  discardedWrite: PendingWrite,
): PendingWrite[] {
  if (discardedWrite.operation.type !== 'saveReturnCheck') {
    return [];
  }
  const lineIds = new Set(
    discardedWrite.operation.body.lines.map(line => line.saleLineId),
  );
  return findDependentWrites(writes, [discardedWrite]).map(write => {
    if (write.operation.type !== 'saveReturnCheck') {
      return write;
    }
    const lines = write.operation.body.lines.map(line =>
      lineIds.has(line.saleLineId)
        ? { ...line, expectedVersion: Math.max(line.expectedVersion - 1, 0) }
        : line,
    );
    return { ...write, operation: { ...write.operation, body: { lines } } };
  });
}

/** Replaces mediaKey at any depth. undefined removes the field, so that an update keeps the stored photo. */
function replaceKey<Value>(
  value: Value,
  mediaKey: string,
  replacement: null | undefined,
): Value {
  return JSON.parse(
    JSON.stringify(value, (_field, fieldValue) =>
      fieldValue === mediaKey ? replacement : fieldValue,
    ),
  );
}
