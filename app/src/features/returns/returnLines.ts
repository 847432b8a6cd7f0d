import {
  hasFields,
  pickChangedFields,
  resolveReturnLine,
  type ReturnLine,
  type ReturnLineInput,
  type SaleLine,
} from '@kulis/domain';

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
