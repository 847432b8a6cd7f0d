import type { CellObject, Row } from 'write-excel-file/node';

import type { IsoDate, Money } from '@kulis/domain';

import { COLORS } from '../colors';

type CellStyle = Omit<CellObject, 'value' | 'type'>;

const TEXT_LINE_HEIGHT = 14;
const ROW_PADDING = 8;
/** Excel allows rows of 409 points. */
const MAX_TEXT_HEIGHT = 400;
/** Excel shows "###" for longer text in a cell that has the Text format. */
const MAX_TEXT_FORMAT_LENGTH = 255;

export const TITLE_STYLE: CellStyle = {
  fontSize: 18,
  fontWeight: 'bold',
  textColor: COLORS.accent,
  height: 30,
};
export const DETAIL_STYLE: CellStyle = { textColor: COLORS.secondaryText };
export const HEADER_STYLE: CellStyle = {
  fontWeight: 'bold',
  backgroundColor: COLORS.surface,
  bottomBorderStyle: 'thin',
  bottomBorderColor: COLORS.text,
  height: 22,
};
const ROW_STYLE: CellStyle = {
  bottomBorderStyle: 'thin',
  bottomBorderColor: COLORS.border,
};
export const TOTAL_STYLE: CellStyle = { fontWeight: 'bold', height: 22 };

/** The Text format keeps a value such as "=1+1" from becoming a formula when the cell is edited. */
export function buildTextCell(
  text: string | null,
  style: CellStyle = {},
): CellObject {
  const isTextFormatSafe = (text?.length ?? 0) <= MAX_TEXT_FORMAT_LENGTH;
  return {
    type: String,
    value: text ?? undefined,
    format: isTextFormatSafe ? '@' : undefined,
    wrap: true,
    alignVertical: 'center',
    ...style,
  };
}

export function buildIntegerCell(
  value: number,
  style: CellStyle = {},
): CellObject {
  return {
    type: Number,
    value,
    format: '0',
    alignVertical: 'center',
    ...style,
  };
}

/** With style.formula, amount is the cached value that previews show without recalculating. */
export function buildMoneyCell(
  amount: Money,
  style: CellStyle = {},
): CellObject {
  return {
    type: Number,
    value: Number(amount),
    format: '"₺"#,##0.00;[Red]"−₺"#,##0.00',
    alignVertical: 'center',
    ...style,
  };
}

export function buildDateCell(date: IsoDate): CellObject {
  return {
    type: Date,
    value: new Date(date),
    format: 'dd\\.mm\\.yyyy',
    alignVertical: 'center',
  };
}

export function spanColumns(cell: CellObject, columnCount: number): Row {
  return [
    { ...cell, columnSpan: columnCount },
    ...Array(columnCount - 1).fill(null),
  ];
}

/** Viewers do not reliably grow a row to fit wrapped text. columnWidth is in characters. */
export function estimateTextHeight(
  cell: CellObject,
  columnWidth: number,
): number {
  const lineCount = (typeof cell.value === 'string' ? cell.value : '')
    .split('\n')
    .reduce(
      (count, line) =>
        count + Math.max(1, Math.ceil(line.length / columnWidth)),
      0,
    );
  return Math.min(lineCount * TEXT_LINE_HEIGHT, MAX_TEXT_HEIGHT);
}

export function buildTableRow(
  cells: CellObject[],
  columnWidths: number[],
  minHeight = 0,
): Row {
  const textHeights = cells.map((cell, index) =>
    estimateTextHeight(cell, columnWidths[index]),
  );
  const height = Math.max(minHeight, Math.max(...textHeights) + ROW_PADDING);
  return cells.map(cell => ({ ...cell, ...ROW_STYLE, height }));
}
