import {
  BLANK_FIRM_DETAILS,
  buildRecordChanges,
  hasFields,
  type NamedReference,
  pickFields,
} from '@kulis/domain';
import type { UserData } from '@kulis/app/src/store/userData';
import { planIdReplacement } from '@kulis/app/src/sync/idReplacement';
import type {
  PendingWrite,
  WriteFailure,
} from '@kulis/app/src/sync/pendingWrite';
import { getWrittenValues } from '@kulis/app/src/sync/useFailedWrite';
import type { WriteChanges } from '@kulis/app/src/sync/writeQueueSlice';

// A name that was free when a firm or warehouse was added offline can exist by the time that it is sent.

/** The server has restored an archived record of that name, under its old id. */
export function planRestoredRecordUse(
  creation: PendingWrite,
  record: NamedReference,
  userData: UserData,
): WriteChanges | null {
  return record.id === creation.entityId
    ? null
    : planIdReplacement(userData, creation, record.id);
}

/**
 * Drops the creation and gives its sales, purchases and expenses to the record that has the name. A creation that
 * nothing uses stays rejected, so that its form reports the duplicate.
 */
export function planExistingRecordUse(
  creation: PendingWrite,
  { existingId }: WriteFailure,
  userData: UserData,
): WriteChanges | null {
  if (!existingId) {
    return null;
  }
  const { editedWrites, drafts } = planIdReplacement(
    userData,
    creation,
    existingId,
  );
  const referencingWrites = editedWrites.filter(
    write => write.entityId !== creation.entityId,
  );
  if (referencingWrites.length === 0 && !hasFields(drafts)) {
    return null;
  }
  // A later rename or deletion was meant for the new record and must not reach the existing one.
  return {
    editedWrites: referencingWrites,
    removedWriteIds: listRecordWrites(userData, creation).map(
      write => write.id,
    ),
    drafts,
  };
}

/** The entered details fill the existing firm's blank fields. One that differs is a conflict for the user. */
export function planExistingFirmUse(
  creation: PendingWrite,
  failure: WriteFailure,
  userData: UserData,
): WriteChanges | null {
  const changes = planExistingRecordUse(creation, failure, userData);
  const enteredValues = Object.assign(
    {},
    ...listRecordWrites(userData, creation).map(
      write => getWrittenValues(write).values,
    ),
  );
  const body = buildRecordChanges(
    BLANK_FIRM_DETAILS,
    pickFields(enteredValues, Object.keys(BLANK_FIRM_DETAILS)),
  );
  if (!changes || !body || !failure.existingId) {
    return changes;
  }
  const update: PendingWrite = {
    ...creation,
    operation: { type: 'updateFirm', firmId: failure.existingId, body },
  };
  return {
    ...changes,
    editedWrites: [update, ...(changes.editedWrites ?? [])],
    removedWriteIds: changes.removedWriteIds?.filter(id => id !== creation.id),
  };
}

function listRecordWrites(
  { writes }: UserData,
  creation: PendingWrite,
): PendingWrite[] {
  return writes.filter(write => write.entityId === creation.entityId);
}
