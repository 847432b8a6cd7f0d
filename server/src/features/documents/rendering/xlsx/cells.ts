import type { CellObject, Row } from 'write-excel-file/node';

import type { IsoDate, Money } from '@kulis/domain';

import { COLORS } from '../colors';
import { getPrintableText } from '../printableText';
import { fitCellText } from './textFit';

type CellStyle = Omit<CellObject, 'value' | 'type'>;

const ROW_PADDING = 8;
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
    value: text === null ? undefined : getPrintableText(text),
    format: isTextFormatSafe ? '@' : undefined,
    wrap: true,
    // Viewers would align Arabic text to the right, away from its caption.
    align: 'left',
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

export function buildTableRow(
  cells: CellObject[],
  columnWidths: number[],
  minHeight = 0,
): CellObject[] {
  const fittedCells = cells.map((cell, index) =>
    fitCellText(cell, columnWidths[index]),
  );
  const textHeight = Math.max(...fittedCells.map(cell => cell.height));
  const height = Math.max(minHeight, textHeight + ROW_PADDING);
  return fittedCells.map(cell => Object.assign(cell, ROW_STYLE, { height }));
}
