import { runInNewContext } from 'node:vm';

import type { CellValue, Worksheet } from 'exceljs';

const CELL_REFERENCE = /([A-Z])(\d+)(?::[A-Z](\d+))?/g;

function sumNumbers(values: CellValue[]): number {
  return values
    .filter(value => typeof value === 'number')
    .reduce((sum, value) => sum + value, 0);
}

/** The functions that a quote uses, in floating point like a spreadsheet's. */
const FUNCTIONS = {
  SUM: sumNumbers,
  SUMIF: (labels: CellValue[], label: string, values: CellValue[]): number =>
    sumNumbers(values.filter((_, index) => labels[index] === label)),
  /** Spreadsheets round a value's first 15 significant digits. */
  ROUND: (value: number, digitCount: number): number =>
    Math.round(Number((value * 10 ** digitCount).toPrecision(15))) /
    10 ** digitCount,
};

/** Replaces each formula with its value, ignoring the cached one. A formula may refer only to earlier cells. */
export function recalculateSheet(sheet: Worksheet): void {
  function resolveReference(
    _match: string,
    column: string,
    firstRow: string,
    lastRow?: string,
  ): string {
    const values = Array.from(
      { length: Number(lastRow ?? firstRow) - Number(firstRow) + 1 },
      (_, index) => sheet.getCell(`${column}${Number(firstRow) + index}`).value,
    );
    return JSON.stringify(lastRow ? values : values[0]);
  }

  sheet.eachRow(row =>
    row.eachCell(cell => {
      if (cell.formula) {
        cell.value = runInNewContext(
          cell.formula.replace(CELL_REFERENCE, resolveReference),
          FUNCTIONS,
        );
      }
    }),
  );
}
