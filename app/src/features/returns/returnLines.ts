import {
  resolveReturnLine,
  type ReturnCheck,
  type ReturnLine,
  type ReturnLineInput,
  type SaleLine,
} from '@kulis/domain';
import {
  hasFields,
  pickChangedFields,
} from '@kulis/app/src/forms/changedFields';

/** Return lines by saleLineId. */
export type ReturnLineIndex = Map<string, ReturnLine>;

export function indexReturnLines(
  returnCheck: ReturnCheck | null | undefined,
): ReturnLineIndex {
  return new Map(returnCheck?.lines.map(line => [line.saleLineId, line]));
}

/** Returns whether every unit of the line is accounted for. */
export function isChecked(line: ReturnLine | null | undefined): boolean {
  return Boolean(line?.condition);
}

/** Compares every field except version. */
export function hasSameResult(left: ReturnLine, right: ReturnLine): boolean {
  return !hasFields(
    pickChangedFields(left, { ...right, version: left.version }),
  );
}

export function toReturnLineInput(
  {
    saleLineId,
    returnedQty,
    damagedQty,
    condition,
    note,
    photoKey,
  }: ReturnLine,
  expectedVersion: number,
): ReturnLineInput {
  return {
    saleLineId,
    returnedQty,
    damagedQty,
    condition,
    note,
    photoKey,
    expectedVersion,
  };
}

/** Keeps the damage, note and photo that currentLine already has. */
export function createFullyReturnedLine(
  saleLine: SaleLine,
  currentLine: ReturnLine | null,
): ReturnLine {
  const damagedQty = currentLine?.damagedQty ?? 0;
  return resolveReturnLine(
    {
      saleLineId: saleLine.id,
      returnedQty: saleLine.quantity,
      damagedQty,
      condition: damagedQty > 0 ? 'damaged' : 'ok',
      note: currentLine?.note,
      photoKey: currentLine?.photoKey,
      expectedVersion: 0,
    },
    saleLine.quantity,
  );
}
