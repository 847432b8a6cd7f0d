import { listDispatchedLines } from '../sales/dispatchedLines';
import { listNumberedLines, type NumberedLine } from '../sales/lineGroups';
import type { SaleLine } from '../sales/saleLines';
import type { ReturnLine } from './returns';

/** The four quantities add up to saleLine.quantity, which is the dispatched quantity. */
export interface ReturnSummaryLine {
  saleLine: SaleLine;
  /** Null when the line has not been checked yet. */
  returnLine: ReturnLine | null;
  okQty: number;
  damagedQty: number;
  missingQty: number;
  outstandingQty: number;
}

export interface ReturnGroup {
  /** In the order of the sale's lines. */
  lines: ReturnSummaryLine[];
  lineCount: number;
  /** The four groups add up to the units sent. */
  unitCount: number;
}

/** Feeds every screen and document. A line is in each group in which it has units. */
export interface ReturnSummary {
  ok: ReturnGroup;
  damaged: ReturnGroup;
  missing: ReturnGroup;
  outstanding: ReturnGroup;
}

export function summarizeReturnCheck(
  saleLines: SaleLine[],
  returnLines: ReturnLine[],
): ReturnSummary {
  const returnLinesById = new Map(
    returnLines.map(line => [line.saleLineId, line]),
  );
  const lines = listDispatchedLines(saleLines).map(saleLine =>
    summarizeReturnLine(saleLine, returnLinesById.get(saleLine.id) ?? null),
  );
  return {
    ok: buildGroup(lines, 'okQty'),
    damaged: buildGroup(lines, 'damagedQty'),
    missing: buildGroup(lines, 'missingQty'),
    outstanding: buildGroup(lines, 'outstandingQty'),
  };
}

export function summarizeReturnLine(
  saleLine: SaleLine,
  returnLine: ReturnLine | null,
): ReturnSummaryLine {
  const { returnedQty = 0, damagedQty = 0, missingQty = 0 } = returnLine ?? {};
  return {
    saleLine,
    returnLine,
    okQty: returnedQty - damagedQty,
    damagedQty,
    missingQty,
    outstandingQty: saleLine.quantity - returnedQty - missingQty,
  };
}

function buildGroup(
  allLines: ReturnSummaryLine[],
  quantityField: 'okQty' | 'damagedQty' | 'missingQty' | 'outstandingQty',
): ReturnGroup {
  const lines = allLines.filter(line => line[quantityField] > 0);
  return {
    lines,
    lineCount: lines.length,
    unitCount: lines.reduce((sum, line) => sum + line[quantityField], 0),
  };
}

export interface OutstandingLine extends NumberedLine {
  /** The sale line's. */
  id: string;
  outstandingQty: number;
}

/** Returns what a dispatched sale still has out, in the order and with the numbers of its other documents. */
export function listOutstandingLines(
  saleLines: SaleLine[],
  returnLines: ReturnLine[] = [],
): OutstandingLine[] {
  const { lines } = summarizeReturnCheck(saleLines, returnLines).outstanding;
  const quantitiesById = new Map(
    lines.map(line => [line.saleLine.id, line.outstandingQty]),
  );
  return listNumberedLines(saleLines)
    .map(({ lineNumber, line }) => ({
      id: line.id,
      lineNumber,
      line,
      outstandingQty: quantitiesById.get(line.id) ?? 0,
    }))
    .filter(line => line.outstandingQty > 0);
}

export function sumOutstandingUnits(lines: OutstandingLine[]): number {
  return lines.reduce((sum, line) => sum + line.outstandingQty, 0);
}
