import { listPartitionKeys, type PendingWrite } from './pendingWrite';

/**
 * Returns the writes that cannot be sent before rootWrites, directly or through one another: later writes to
 * the same entity, and writes that reference a record which one of them creates.
 */
export function findDependentWrites(
  writes: PendingWrite[],
  rootWrites: PendingWrite[],
): PendingWrite[] {
  const rootIds = new Set(rootWrites.map(write => write.id));
  // An edited write keeps its position, so it can reference an upload that was queued after it.
  const uncreatedIds = getCreatedIds(rootWrites);
  const blockedEntityIds = new Set(
    rootWrites.flatMap(write => write.otherCreatedIds ?? []),
  );
  const dependentWrites: PendingWrite[] = [];

  for (const write of writes) {
    if (rootIds.has(write.id)) {
      blockedEntityIds.add(write.entityId);
    } else if (
      blockedEntityIds.has(write.entityId) ||
      write.partIds?.some(id => uncreatedIds.has(id)) ||
      write.referencedIds.some(id => uncreatedIds.has(id))
    ) {
      dependentWrites.push(write);
      blockedEntityIds.add(write.entityId);
      listCreatedIds(write).forEach(id => uncreatedIds.add(id));
    }
  }
  return dependentWrites;
}

/** Returns the failed writes and the writes that depend on them. */
export function findBlockedWrites(writes: PendingWrite[]): Set<PendingWrite> {
  const failedWrites = writes.filter(write => write.failure);
  return new Set(
    failedWrites.length > 0
      ? [...failedWrites, ...findDependentWrites(writes, failedWrites)]
      : [],
  );
}

/** Returns the first unblocked write of each partition, unless it waits for a creation or for an earlier write. */
export function findSendableWrites(writes: PendingWrite[]): PendingWrite[] {
  const candidates = findFirstWrites(writes);
  const referencedIds = new Set(
    candidates.flatMap(write => write.referencedIds),
  );
  const uncreatedIds = getCreatedIds(
    writes.filter(
      write => write.isCreation && referencedIds.has(write.entityId),
    ),
  );
  return candidates.filter(
    write => !write.referencedIds.some(id => uncreatedIds.has(id)),
  );
}

/** A write must not overtake an earlier change to its partitions, or to a record that it references. */
function findFirstWrites(writes: PendingWrite[]): PendingWrite[] {
  const blockedWrites = findBlockedWrites(writes);
  const earlierKeys = new Set<string>();
  const earlierTypes = new Set<string | undefined>();
  const isEarlierKey = (key: string): boolean => earlierKeys.has(key);
  const firstWrites: PendingWrite[] = [];
  for (const write of writes) {
    const keys = listPartitionKeys(write);
    if (keys.every(isEarlierKey) || blockedWrites.has(write)) {
      continue;
    }
    const isOvertaking =
      keys.some(isEarlierKey) ||
      write.referencedIds.some(isEarlierKey) ||
      earlierTypes.has(write.awaitedPartitionType);
    if (!isOvertaking) {
      firstWrites.push(write);
    }
    keys.forEach(key => earlierKeys.add(key));
    earlierTypes.add(write.partitionType);
  }
  return firstWrites;
}

/** Returns whether the partition has only blocked writes left, or none. */
export function isPartitionDrained(
  writes: PendingWrite[],
  partitionKey: string,
): boolean {
  const blockedWrites = findBlockedWrites(writes);
  return writes.every(
    write => write.partitionKey !== partitionKey || blockedWrites.has(write),
  );
}

function getCreatedIds(writes: PendingWrite[]): Set<string> {
  return new Set(writes.flatMap(listCreatedIds));
}

function listCreatedIds({
  isCreation,
  entityId,
  otherCreatedIds = [],
}: PendingWrite): string[] {
  return isCreation ? [entityId, ...otherCreatedIds] : otherCreatedIds;
}
