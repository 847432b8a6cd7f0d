import {
  calculateQuoteTotal,
  type Money,
  type PricedLine,
} from '../common/money';
import { foldName } from '../common/text';
import { listDispatchedLines } from './dispatchedLines';
import type { SaleLine } from './saleLines';

type GroupedLine = Pick<SaleLine, 'groupName'>;

export interface NumberedLine<Line = SaleLine> {
  /** From 1, in display order, through all groups. */
  lineNumber: number;
  line: Line;
}

export interface LineGroup<Line = SaleLine> {
  /** As the group's first line spells it. Null for the lines without a group. */
  groupName: string | null;
  lines: NumberedLine<Line>[];
}

/**
 * Returns the display order and the line numbers of all screens and documents. `lines` are all of a sale's lines,
 * ordered by position. Groups appear in the order of their first lines, and the lines without a group come last.
 */
export function groupSaleLines<Line extends GroupedLine>(
  lines: Line[],
): LineGroup<Line>[] {
  let lineCount = 0;
  return partitionLines(lines).map(groupLines => ({
    groupName: groupLines[0].groupName ?? null,
    lines: groupLines.map(line => ({ lineNumber: ++lineCount, line })),
  }));
}

function partitionLines<Line extends GroupedLine>(lines: Line[]): Line[][] {
  // foldName is too slow to call for each of 2,000 lines on a phone.
  const foldedNames = new Map<string, string>();
  const linesByFoldedName = new Map<string, Line[]>();
  const ungroupedLines: Line[] = [];
  for (const line of lines) {
    if (!line.groupName) {
      ungroupedLines.push(line);
      continue;
    }
    const foldedName =
      foldedNames.get(line.groupName) ?? foldName(line.groupName);
    foldedNames.set(line.groupName, foldedName);
    const groupLines = linesByFoldedName.get(foldedName) ?? [];
    groupLines.push(line);
    linesByFoldedName.set(foldedName, groupLines);
  }
  return [...linesByFoldedName.values(), ungroupedLines].filter(
    groupLines => groupLines.length > 0,
  );
}

/**
 * Deleting or regrouping a line can give a group another first line, and so another index. Returns `lines`, the
 * result of such an edit, with their groups in the order of oldLines; `lines` itself when they have that order.
 */
export function restoreGroupOrder<Line extends GroupedLine>(
  oldLines: Line[],
  lines: Line[],
): Line[] {
  const groups = indexGroups(lines);
  const oldGroups = indexGroups(oldLines);
  const keptNames = [...oldGroups.keys()].filter(name => groups.has(name));
  const names = [...groups.keys()];
  let keptIndex = 0;
  // A new group keeps its index.
  const orderedNames = names.map(name =>
    oldGroups.has(name) ? keptNames[keptIndex++] : name,
  );
  return orderedNames.every((name, index) => name === names[index])
    ? lines
    : orderedNames.flatMap(name => groups.get(name) ?? []);
}

/** The keys are the folded group names, in display order. */
function indexGroups<Line extends GroupedLine>(
  lines: Line[],
): Map<string, Line[]> {
  return new Map(
    partitionLines(lines).map(groupLines => [
      foldName(groupLines[0].groupName ?? ''),
      groupLines,
    ]),
  );
}

/** Returns the groups of listDispatchedLines(lines), with the line numbers that the quote prints. */
export function groupDispatchedLines<
  Line extends Pick<
    SaleLine,
    'groupName' | 'quantity' | 'isService' | 'dispatchedQuantity'
  >,
>(lines: Line[]): LineGroup<Line>[] {
  return groupSaleLines(lines)
    .map(group => ({
      groupName: group.groupName,
      lines: group.lines.flatMap(({ lineNumber, line }) =>
        listDispatchedLines([line]).map(dispatchedLine => ({
          lineNumber,
          line: dispatchedLine,
        })),
      ),
    }))
    .filter(group => group.lines.length > 0);
}

/** Returns the lines of groupSaleLines as one list. */
export function listNumberedLines<Line extends GroupedLine>(
  lines: Line[],
): NumberedLine<Line>[] {
  return groupSaleLines(lines).flatMap(group => group.lines);
}

/** Headings and subtotals are shown only when this holds. */
export function hasNamedGroup(groups: LineGroup<unknown>[]): boolean {
  return groups.some(group => group.groupName !== null);
}

export function calculateGroupSubtotal(group: LineGroup<PricedLine>): Money {
  return calculateQuoteTotal(group.lines.map(({ line }) => line));
}
