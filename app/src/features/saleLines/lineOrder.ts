import {
  groupSaleLines,
  listNumberedLines,
  type SaleLine,
} from '@kulis/domain';

export const LINE_MOVES = [
  'moveUp',
  'moveDown',
  'moveToTop',
  'moveToBottom',
] as const;
export type LineMove = (typeof LINE_MOVES)[number];

/** Returns the order after the move; null when the move changes nothing. */
export function moveLine(
  saleLineIds: string[],
  saleLineId: string,
  move: LineMove,
): string[] | null {
  const index = saleLineIds.indexOf(saleLineId);
  const lastIndex = saleLineIds.length - 1;
  const targetIndex = {
    moveUp: Math.max(index - 1, 0),
    moveDown: Math.min(index + 1, lastIndex),
    moveToTop: 0,
    moveToBottom: lastIndex,
  }[move];
  if (index < 0 || targetIndex === index) {
    return null;
  }
  const orderedIds = saleLineIds.filter(id => id !== saleLineId);
  orderedIds.splice(targetIndex, 0, saleLineId);
  return orderedIds;
}

/** Returns the ids of the group that has the line with saleLineId. */
export function listGroupLineIds(
  lines: SaleLine[],
  saleLineId: string,
): string[] {
  return (
    groupSaleLines(lines)
      .map(group => group.lines.map(({ line }) => line.id))
      .find(ids => ids.includes(saleLineId)) ?? []
  );
}

/** Returns the ids of all lines in display order, with reorderedIds rearranged among their own indexes. */
export function applyPartialOrder(
  lines: SaleLine[],
  reorderedIds: string[],
): string[] {
  const reorderedIdSet = new Set(reorderedIds);
  let nextIndex = 0;
  return listNumberedLines(lines).map(({ line }) =>
    reorderedIdSet.has(line.id) ? reorderedIds[nextIndex++] : line.id,
  );
}
