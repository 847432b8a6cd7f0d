import {
  getSyncState,
  groupWrites,
  type PendingWrite,
  type SyncState,
} from './pendingWrite';

/** A record with its pending writes applied. */
export type LocalRecord<Item> = Item & { syncState: SyncState };

/**
 * Returns the records as they will be once `writes` are sent. applyWrite receives undefined for a creation and
 * returns undefined for a deletion. A creation that serverRecords already contains has no second effect. A failed
 * write has no effect, except that a record whose creation failed stays visible.
 */
export function applyRecordWrites<Item extends { id: string }>(
  serverRecords: Item[],
  writes: PendingWrite[],
  applyWrite: (
    record: Item | undefined,
    write: PendingWrite,
  ) => Item | undefined,
): LocalRecord<Item>[] {
  const recordsById = new Map(serverRecords.map(record => [record.id, record]));
  const writesByRecordId = groupWrites(writes, 'entityId');
  const recordIds = new Set([
    ...recordsById.keys(),
    ...writesByRecordId.keys(),
  ]);

  return [...recordIds].flatMap(recordId => {
    const recordWrites = writesByRecordId.get(recordId) ?? [];
    let record = recordsById.get(recordId);
    for (const write of recordWrites) {
      const hasEffect = write.isCreation ? !record : !write.failure;
      record = hasEffect ? applyWrite(record, write) : record;
    }
    return record ? { ...record, syncState: getSyncState(recordWrites) } : [];
  });
}
