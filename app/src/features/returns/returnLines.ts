import {
  hasFields,
  hasNoteOrPhoto,
  joinReturnPhotos,
  matchesSearch,
  MAX_NOTE_LENGTH,
  pickChangedFields,
  resolveReturnLine,
  type ReturnLine,
  type ReturnLineInput,
  type SaleLine,
} from '@kulis/domain';

/** How many photos one person can give a line. The API accepts those of two, joined after a conflict. */
export const MAX_ADDED_PHOTO_COUNT = 20;

/** Returns whether every unit of the line is accounted for. */
export function isChecked(line: ReturnLine | null | undefined): boolean {
  return Boolean(line?.condition);
}

export function isBlank(line: ReturnLine): boolean {
  return !line.condition && line.returnedQty === 0 && !hasNoteOrPhoto(line);
}

/** Returns what tells the line from others of its name, such as "Ophelia · size 38", after `prefix`. */
export function formatLineDetails(
  { groupName, note }: SaleLine,
  prefix?: string,
): string {
  return [prefix, groupName, note].filter(Boolean).join(' · ');
}

export function matchesLineSearch(saleLine: SaleLine, search: string): boolean {
  return matchesSearch(
    `${saleLine.itemName} ${formatLineDetails(saleLine)}`,
    search,
  );
}

/** Compares every field except version. */
export function hasSameResult(left: ReturnLine, right: ReturnLine): boolean {
  return !hasFields(
    pickChangedFields(left, {
      additionalPhotoKeys: null,
      ...right,
      version: left.version,
    }),
  );
}

export function toReturnLineInput(
  saleLine: SaleLine,
  line: ReturnLine,
  expectedVersion: number,
): ReturnLineInput {
  const { returnedQty, damagedQty, condition, note } = line;
  return {
    saleLineId: saleLine.id,
    returnedQty,
    damagedQty,
    condition,
    note,
    ...joinReturnPhotos([line]),
    seenDispatchedQuantity: saleLine.quantity,
    expectedVersion,
  };
}

/** Returns whether line.note is about damage or a loss that newCounts no longer have, like "Lost on set". */
export function isNoteOutdated(
  line: ReturnLine,
  newCounts: Pick<ReturnLine, 'damagedQty' | 'missingQty'>,
): boolean {
  const notedFields = (['damagedQty', 'missingQty'] as const).filter(
    field => line[field] > 0,
  );
  return (
    notedFields.length > 0 && notedFields.every(field => newCounts[field] === 0)
  );
}

interface LineCount {
  returnedQty: number;
  /** Defaults to that of currentLine. */
  damagedQty?: number;
  /** Whether the other units are missing instead of still out. Defaults to what currentLine says. */
  isRemainderMissing?: boolean;
}

/** Returns currentLine with another count of at least 1. It keeps its photos, and its note while that applies. */
export function recountLine(
  saleLine: SaleLine,
  currentLine: ReturnLine | null,
  {
    returnedQty,
    damagedQty = currentLine?.damagedQty ?? 0,
    isRemainderMissing = Boolean(currentLine?.missingQty),
  }: LineCount,
): ReturnLine {
  const condition = damagedQty > 0 ? 'damaged' : 'ok';
  const isComplete = returnedQty === saleLine.quantity || isRemainderMissing;
  const line = resolveReturnLine(
    {
      ...currentLine,
      saleLineId: saleLine.id,
      returnedQty,
      damagedQty,
      condition: isComplete ? condition : null,
      expectedVersion: 0,
    },
    saleLine.quantity,
  );
  return currentLine && isNoteOutdated(currentLine, line)
    ? { ...line, note: null }
    : line;
}

/** Adds two counts of different units that both started from baseLine. Returns null when they cannot be that. */
export function sumReturnLines(
  saleLine: SaleLine,
  [first, second]: [ReturnLine, ReturnLine],
  baseLine: ReturnLine | undefined,
): ReturnLine | null {
  const { returnedQty: baseQty = 0, damagedQty: baseDamagedQty = 0 } =
    baseLine ?? {};
  const count = {
    returnedQty: first.returnedQty + second.returnedQty - baseQty,
    damagedQty: first.damagedQty + second.damagedQty - baseDamagedQty,
    isRemainderMissing: first.missingQty > 0 && second.missingQty > 0,
  };
  const areAdditions = [first, second].every(
    line => line.returnedQty > baseQty && line.damagedQty >= baseDamagedQty,
  );
  if (
    !areAdditions ||
    count.returnedQty > saleLine.quantity ||
    count.damagedQty > count.returnedQty
  ) {
    return null;
  }
  const lines = [first, second].map(line => recountLine(saleLine, line, count));
  const note = [...new Set(lines.flatMap(line => line.note ?? []))].join('\n');
  return {
    ...lines[0],
    note: Array.from(note).slice(0, MAX_NOTE_LENGTH).join('') || null,
    ...joinReturnPhotos([first, second]),
  };
}
