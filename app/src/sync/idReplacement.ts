import { pickChangedFields } from '@kulis/domain';

import type { DraftChanges } from '../storage/draftsSlice';
import type { UserData } from '../store/userData';
import type { PendingWrite } from './pendingWrite';
import type { WriteChanges } from './writeQueueSlice';

/** Replaces the id at any depth. undefined removes its field; null and undefined remove it from a list. */
export function replaceId<Value>(
  value: Value,
  id: string,
  replacement: string | null | undefined,
): Value {
  return JSON.parse(
    JSON.stringify(value, (_field, fieldValue) => {
      if (Array.isArray(fieldValue) && !replacement) {
        return fieldValue.filter(item => item !== id);
      }
      return fieldValue === id ? replacement : fieldValue;
    }),
  );
}

/** Points every other write and every draft at existingId instead of the record that `creation` was to create. */
export function planIdReplacement(
  { writes, drafts }: UserData,
  creation: PendingWrite,
  existingId: string,
): Required<Pick<WriteChanges, 'editedWrites' | 'drafts'>> {
  const { id, entityId } = creation;
  const editedWrites = writes
    .filter(
      write =>
        write.id !== id &&
        (write.entityId === entityId || write.referencedIds.includes(entityId)),
    )
    .map(write => ({
      ...write,
      operation: replaceId(write.operation, entityId, existingId),
    }));
  const draftChanges = pickChangedFields(
    drafts,
    replaceId(drafts, entityId, existingId),
  );
  return { editedWrites, drafts: draftChanges as DraftChanges };
}
