import type { FieldErrors } from '../common/fieldErrors';
import type { ReturnLine, ReturnLineInput } from './returns';

type ReturnPhotos = Pick<ReturnLine, 'photoKey' | 'additionalPhotoKeys'>;

export function listReturnPhotoKeys(
  line: Partial<ReturnPhotos> | null | undefined,
): string[] {
  return [line?.photoKey, ...(line?.additionalPhotoKeys ?? [])].filter(
    photoKey => typeof photoKey === 'string',
  );
}

/** Returns the photo fields of a line that has each of photoKeys once. */
export function buildReturnPhotos(photoKeys: string[]): ReturnPhotos {
  const [photoKey = null, ...otherKeys] = new Set(photoKeys);
  return {
    photoKey,
    additionalPhotoKeys: otherKeys.length > 0 ? otherKeys : null,
  };
}

export function joinReturnPhotos(lines: ReturnPhotos[]): ReturnPhotos {
  return buildReturnPhotos(lines.flatMap(listReturnPhotoKeys));
}

export function hasNoteOrPhoto(line: ReturnLine): boolean {
  return Boolean(line.note) || listReturnPhotoKeys(line).length > 0;
}

/** Derives the stored form of a return line. sentQuantity is the dispatched quantity of its sale line. */
export function resolveReturnLine(
  input: ReturnLineInput,
  sentQuantity: number,
): ReturnLine {
  const { condition, seenDispatchedQuantity = sentQuantity } = input;
  const returnedQty = condition === 'missing' ? 0 : input.returnedQty;
  const defaultDamagedQty = condition === 'damaged' ? returnedQty : 0;
  const line = {
    saleLineId: input.saleLineId,
    returnedQty,
    damagedQty:
      condition === 'missing' ? 0 : (input.damagedQty ?? defaultDamagedQty),
    missingQty: condition === null ? 0 : seenDispatchedQuantity - returnedQty,
    condition,
    note: input.note ?? null,
    ...buildReturnPhotos(listReturnPhotoKeys(input)),
    version: input.expectedVersion + 1,
  };
  return seenDispatchedQuantity === sentQuantity
    ? line
    : adjustReturnLine(line, sentQuantity);
}

/**
 * Restates a result that was counted before the loading list changed to sentQuantity: no more units are back than
 * left, and the others are missing only if the result had missing units. Recorded damage is never reduced, so a
 * line with more damaged units than sentQuantity stays as it is, like any line when sentQuantity is 0.
 */
export function adjustReturnLine(
  line: ReturnLine,
  sentQuantity: number,
): ReturnLine {
  if (sentQuantity === 0 || line.damagedQty > sentQuantity) {
    return line;
  }
  const returnedQty = Math.min(line.returnedQty, sentQuantity);
  const missingQty = line.missingQty > 0 ? sentQuantity - returnedQty : 0;
  if (returnedQty + missingQty < sentQuantity) {
    return { ...line, condition: null };
  }
  const condition = line.condition ?? (line.damagedQty > 0 ? 'damaged' : 'ok');
  return { ...line, returnedQty, missingQty, condition };
}

/** Returns an empty object when the line is valid. */
export function validateReturnLine(
  line: ReturnLine,
  sentQuantity: number,
): FieldErrors {
  if (line.returnedQty > sentQuantity) {
    return { returnedQty: 'returned_exceeds_sent' };
  }
  if (
    (line.condition === 'ok' || line.condition === 'damaged') &&
    line.returnedQty === 0
  ) {
    return { returnedQty: 'returned_required' };
  }
  const hasDamage = line.damagedQty > 0;
  if (
    line.damagedQty > line.returnedQty ||
    (line.condition === 'ok' && hasDamage) ||
    (line.condition === 'damaged' && !hasDamage)
  ) {
    return { damagedQty: 'invalid_damaged_quantity' };
  }
  if (hasDamage && !line.note?.trim()) {
    return { note: 'damage_note_required' };
  }
  return {};
}

function isFullyReturnedOk(line: ReturnLine): boolean {
  return line.condition === 'ok' && line.missingQty === 0;
}

function isStale(incomingLine: ReturnLine, storedLine: ReturnLine): boolean {
  return incomingLine.version !== storedLine.version + 1;
}

/** A stale line conflicts with the stored one unless both say that it is fully back and ok. */
export function isReturnConflict(
  incomingLine: ReturnLine,
  storedLine: ReturnLine,
): boolean {
  return (
    isStale(incomingLine, storedLine) &&
    !(isFullyReturnedOk(incomingLine) && isFullyReturnedOk(storedLine))
  );
}

/** Returns the line to store when there is no conflict. A stale line never erases a stored note or photo. */
export function mergeReturnLine(
  incomingLine: ReturnLine,
  storedLine: ReturnLine | undefined,
): ReturnLine {
  const version = (storedLine?.version ?? 0) + 1;
  if (!storedLine || !isStale(incomingLine, storedLine)) {
    return { ...incomingLine, version };
  }
  return {
    ...incomingLine,
    note: incomingLine.note ?? storedLine.note,
    ...joinReturnPhotos([incomingLine, storedLine]),
    version,
  };
}

export function isReturnCheckComplete(
  returnLines: ReturnLine[],
  saleLineCount: number,
): boolean {
  return (
    returnLines.filter(line => line.condition !== null).length === saleLineCount
  );
}
