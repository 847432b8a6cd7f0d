import { hasFields, pickChangedFields } from '@kulis/domain';
import { WRITE_HANDLERS } from '@kulis/app/src/services/writeHandlers';
import { getWriteTarget } from '@kulis/app/src/sync/writeHandler';

import type { Effect } from './effectLog';
import type { Save, SaveModel } from './SaveModel';

/** The rejections that the users' own actions can cause. A fault must never fail a write. */
const EXPECTED_FAILURE_CODES = [
  'invalid_status',
  'lines_locked',
  'loading_list_conflict',
  'manager_required',
  'not_found',
  'record_changed',
  'return_conflict',
  'sale_not_found',
];

/** Compares the model with the server and with the phones, once they have sent all that they can. */
export function findViolations(
  model: SaveModel,
  effectLog: Effect[],
  uploadedKeys: string[],
) {
  const effects = effectLog.map(effect => effect.marker);
  return [
    ...model.saves.flatMap(save => {
      const violation =
        checkSave(save, model, effects) ??
        checkOrder(save, model.saves, effects) ??
        checkSeenValues(save, model.saves, effectLog);
      return violation
        ? `${save.outcome} ${save.operation.type} ${save.marker} ${violation}`
        : [];
    }),
    ...findLostPhotos(model, effects).map(key => `photo ${key} was lost`),
    ...model.photoKeys
      .filter(key => !uploadedKeys.includes(key))
      .map(key => `photo ${key} was not uploaded`),
  ];
}

function findQueuedWrite({ phone, marker }: Save) {
  return phone.getWrites().find(write => write.subject === marker);
}

function checkSave(save: Save, model: SaveModel, effects: string[]) {
  const effectCount = effects.filter(marker => marker === save.marker).length;
  const queuedWrite = findQueuedWrite(save);
  const failureCode = queuedWrite?.failure?.code;
  // Cancelling or deleting one record twice gives two saves with one marker.
  const hasOwnEffect = effectCount > 0 && save.marker.startsWith('marker-');
  if (effectCount > 1) {
    return `was applied ${effectCount} times`;
  }
  if (hasOwnEffect && (queuedWrite || save.outcome === 'storageFailed')) {
    return `was applied but is shown as failed (${failureCode})`;
  }
  if (failureCode && !EXPECTED_FAILURE_CODES.includes(failureCode)) {
    return `failed with ${failureCode}`;
  }
  if (
    save.outcome === 'confirmed' &&
    effectCount === 0 &&
    !queuedWrite &&
    !isSuperseded(save, model, effects)
  ) {
    return 'was lost';
  }
  return queuedWrite && save.operation.type === 'createSale'
    ? 'is blocked'
    : undefined;
}

/** A rejected write is dropped when its author deletes its line or its sale. A move keeps a line's last values. */
function isSuperseded(save: Save, model: SaveModel, effects: string[]) {
  const { entityId, partitionKey } = getWriteTarget(
    WRITE_HANDLERS,
    save.operation,
  );
  const laterSaves = model.saves
    .slice(model.saves.indexOf(save) + 1)
    .filter(
      ({ phone, outcome }) =>
        phone === save.phone && outcome !== 'storageFailed',
    );
  const isMoved = model.possiblyMovedIds.has(entityId);
  const addition = model.saves.find(
    ({ operation }) =>
      operation.type === 'addSaleLine' && operation.saleLineId === entityId,
  );
  const isLineAbsent = addition && !effects.includes(addition.marker);
  return (
    (save.operation.type === 'deleteSaleLine' && (isLineAbsent || isMoved)) ||
    laterSaves.some(({ operation, marker }) =>
      operation.type === 'deleteSale'
        ? operation.saleId === partitionKey && effects.includes(marker)
        : operation.saleLineId === entityId &&
          (isMoved || (isLineAbsent && operation.type === 'deleteSaleLine')),
    )
  );
}

/** No save may change or delete a row whose values neither its author nor the author of an equal save saw. */
function checkSeenValues(save: Save, saves: Save[], effectLog: Effect[]) {
  const oldRow = effectLog.find(
    effect => effect.marker === save.marker,
  )?.oldRow;
  const isCascade =
    save.operation.type === 'deleteSaleLine' &&
    effectLog.some(
      effect => effect.marker === `deleted-${save.operation.saleId}`,
    );
  if (!oldRow || isCascade) {
    return undefined;
  }
  const seenRows = saves
    .filter(({ marker }) => marker === save.marker)
    .flatMap(equalSave => equalSave.seenRows);
  return seenRows.every(seenRow =>
    hasFields(pickChangedFields(oldRow, seenRow)),
  )
    ? 'overrode values that its author never saw'
    : undefined;
}

function checkOrder(save: Save, saves: Save[], effects: string[]) {
  const position = effects.indexOf(save.marker);
  const { entityId } = getWriteTarget(WRITE_HANDLERS, save.operation);
  const reorderedSave = saves
    .slice(0, saves.indexOf(save))
    .find(
      earlierSave =>
        earlierSave.phone === save.phone &&
        earlierSave.marker.startsWith('marker-') &&
        getWriteTarget(WRITE_HANDLERS, earlierSave.operation).entityId ===
          entityId &&
        effects.indexOf(earlierSave.marker) > position,
    );
  return position >= 0 && reorderedSave
    ? `was applied before ${reorderedSave.marker}`
    : undefined;
}

/** An unnamed photo keeps its draft, unless an interrupted save of it has taken effect. */
function findLostPhotos(model: SaveModel, effects: string[]) {
  const keptSaves = model.saves.filter(
    save => effects.includes(save.marker) || findQueuedWrite(save),
  );
  const usedIds = keptSaves.flatMap(
    save => getWriteTarget(WRITE_HANDLERS, save.operation).referencedIds,
  );
  return [...model.unnamedPhotos]
    .filter(
      ([key, phone]) =>
        !(key in phone.getState().drafts) && !usedIds.includes(key),
    )
    .map(([key]) => key);
}
