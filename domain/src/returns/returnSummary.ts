import type { SaleLine } from '../sales/saleLines';
import type { ReturnLine } from './returns';

/** The four quantities add up to saleLine.quantity. */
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
  /** Counted over all lines of the sale, so the four groups add up to the units sent. */
  unitCount: number;
}

/** A line is in ok only when all its units are. Otherwise it is in every other group in which it has units. */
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
  const lines = saleLines.map(saleLine =>
    summarizeReturnLine(saleLine, returnLinesById.get(saleLine.id) ?? null),
  );
  return {
    ok: buildGroup(
      lines,
      'okQty',
      line => line.okQty === line.saleLine.quantity,
    ),
    damaged: buildGroup(lines, 'damagedQty', line => line.damagedQty > 0),
    missing: buildGroup(lines, 'missingQty', line => line.missingQty > 0),
    outstanding: buildGroup(
      lines,
      'outstandingQty',
      line => line.outstandingQty > 0,
    ),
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
  isInGroup: (line: ReturnSummaryLine) => boolean,
): ReturnGroup {
  const lines = allLines.filter(isInGroup);
  return {
    lines,
    lineCount: lines.length,
    unitCount: allLines.reduce((sum, line) => sum + line[quantityField], 0),
  };
}
