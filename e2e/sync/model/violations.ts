import { WRITE_HANDLERS } from '@kulis/app/src/services/writeHandlers';
import { getWriteTarget } from '@kulis/app/src/sync/writeHandler';

import type { Save, SaveModel } from './SaveModel';

/** The rejections that the users' own actions can cause. A fault must never fail a write. */
const EXPECTED_FAILURE_CODES = [
  'invalid_status',
  'lines_locked',
  'manager_required',
  'not_found',
  'return_conflict',
  'sale_not_found',
];

/** Compares the model with the server and with the phones, once they have sent all that they can. */
export function findViolations(
  model: SaveModel,
  effects: string[],
  uploadedKeys: string[],
) {
  return [
    ...model.saves.flatMap(save => {
      const violation =
        checkSave(save, effects) ?? checkOrder(save, model.saves, effects);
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

function checkSave(save: Save, effects: string[]) {
  const effectCount = effects.filter(marker => marker === save.marker).length;
  const queuedWrite = findQueuedWrite(save);
  const failureCode = queuedWrite?.failure?.code;
  // Cancelling or deleting one record twice gives two saves with one marker.
  const hasOwnEffect = effectCount > 0 && save.marker.startsWith('marker-');
  if (effectCount > 1) {
    return `was applied ${effectCount} times`;
  }
  if (hasOwnEffect && (queuedWrite || save.outcome === 'rejected')) {
    return `was applied but is shown as failed (${failureCode})`;
  }
  if (failureCode && !EXPECTED_FAILURE_CODES.includes(failureCode)) {
    return `failed with ${failureCode}`;
  }
  if (save.outcome === 'confirmed' && effectCount === 0 && !queuedWrite) {
    return 'was lost';
  }
  return undefined;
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
