import type { FieldErrors } from '../common/fieldErrors';
import type { ReturnLine, ReturnLineInput } from './returns';

/** Derives the stored form of a return line. sentQuantity is the quantity of its sale line. */
export function resolveReturnLine(
  input: ReturnLineInput,
  sentQuantity: number,
): ReturnLine {
  const { condition } = input;
  const returnedQty = condition === 'missing' ? 0 : input.returnedQty;
  const defaultDamagedQty = condition === 'damaged' ? returnedQty : 0;
  return {
    saleLineId: input.saleLineId,
    returnedQty,
    damagedQty:
      condition === 'missing' ? 0 : (input.damagedQty ?? defaultDamagedQty),
    missingQty: condition === null ? 0 : sentQuantity - returnedQty,
    condition,
    note: input.note ?? null,
    photoKey: input.photoKey ?? null,
    version: input.expectedVersion + 1,
  };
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

export function isFullyReturnedOk(line: ReturnLine): boolean {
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
    photoKey: incomingLine.photoKey ?? storedLine.photoKey,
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
