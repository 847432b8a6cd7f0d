import type { CellObject, Row } from 'write-excel-file/node';

/** In unscaled points. Portrait A4 has 741 points between its margins, and fitToWidth scales the quote to at most 94%. */
const PAGE_HEIGHT = 785;
const EMPTY_ROW_HEIGHT = 15;

function sumRowHeights(rows: Row[]): number {
  return rows
    .map(row => row.map(cell => (cell as CellObject | null)?.height ?? 0))
    .map(cellHeights => Math.max(0, ...cellHeights) || EMPTY_ROW_HEIGHT)
    .reduce((sum, height) => sum + height, 0);
}

/**
 * Returns those of blockStartRowNumbers that start a printed page. A block extends to the start of the next, and is
 * split only if it is taller than a page. Row numbers are 1-based.
 */
export function calculatePageStartRowNumbers(
  rows: Row[],
  blockStartRowNumbers: number[],
  headerRowNumber: number,
): number[] {
  const headerHeight = sumRowHeights([rows[headerRowNumber - 1]]);
  const rowIndexes = blockStartRowNumbers.map(rowNumber => rowNumber - 1);
  const pageStartRowNumbers: number[] = [];
  let usedHeight = sumRowHeights(rows.slice(0, rowIndexes[0]));
  for (const [blockIndex, rowIndex] of rowIndexes.entries()) {
    const blockHeight = sumRowHeights(
      rows.slice(rowIndex, rowIndexes[blockIndex + 1]),
    );
    if (usedHeight + blockHeight > PAGE_HEIGHT) {
      pageStartRowNumbers.push(rowIndex + 1);
      usedHeight = headerHeight;
    }
    usedHeight += blockHeight;
  }
  return pageStartRowNumbers;
}
