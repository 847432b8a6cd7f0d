import type { Row } from 'write-excel-file/node';

import {
  calculateLineTotal,
  calculateQuoteTotal,
  type Money,
} from '@kulis/domain';

import { COLORS } from '../colors';
import type { DocumentLine, QuoteData } from '../documentData';
import { readThumbnail } from '../imageFiles';
import { LABELS, type Labels } from '../labels';
import { formatLineDetails, listRowGroups } from '../lineText';
import { listQuoteTotals, type QuoteTotal } from '../quoteText';
import {
  buildIntegerCell,
  buildMoneyCell,
  buildTableRow,
  buildTextCell,
  DETAIL_STYLE,
  HEADER_STYLE,
  spanColumns,
  TOTAL_STYLE,
} from './cells';
import { fitImage, type SheetImage } from './images';

const PHOTO_COLUMN_NUMBER = 2;
const PHOTO_COLUMN_WIDTH = 14;
const ITEM_COLUMN_WIDTH = 36;
/** A number, B photo, C item, D quantity, E unit price, F amount. */
export const COLUMN_WIDTHS = [
  6,
  PHOTO_COLUMN_WIDTH,
  ITEM_COLUMN_WIDTH,
  8,
  17,
  23,
];
const TABLE_WIDTH = COLUMN_WIDTHS.reduce((sum, width) => sum + width);
const PHOTO_ROW_HEIGHT = 62;

function buildHeaderRow(labels: Labels): Row {
  return [
    ...['#', labels.photo, labels.item].map(label =>
      buildTextCell(label, HEADER_STYLE),
    ),
    ...[labels.quantity, labels.unitPrice, labels.amount].map(label =>
      buildTextCell(label, { ...HEADER_STYLE, align: 'right' }),
    ),
  ];
}

function buildHeadingRow(heading: string): Row {
  const [cell] = buildTableRow(
    [buildTextCell(heading, { fontWeight: 'bold', textColor: COLORS.accent })],
    [TABLE_WIDTH],
  );
  return spanColumns(cell, COLUMN_WIDTHS.length);
}

function buildLineRow(
  line: DocumentLine,
  rowNumber: number,
  labels: Labels,
): Row {
  const details = formatLineDetails(line, labels);
  const cells = [
    buildIntegerCell(line.lineNumber, { ...DETAIL_STYLE, align: 'left' }),
    buildTextCell(null),
    buildTextCell(details ? `${line.itemName}\n${details}` : line.itemName),
    buildIntegerCell(line.quantity),
    buildMoneyCell(line.unitPrice),
    buildMoneyCell(calculateLineTotal(line), {
      formula: `ROUND(D${rowNumber}*E${rowNumber},2)`,
    }),
  ];
  return buildTableRow(
    cells,
    COLUMN_WIDTHS,
    line.photoPath ? PHOTO_ROW_HEIGHT : 0,
  );
}

function listPhotoImages(
  { photoPath }: DocumentLine,
  rowNumber: number,
): SheetImage[] {
  const thumbnail = photoPath && readThumbnail(photoPath);
  if (!thumbnail) {
    return [];
  }
  return [
    fitImage(thumbnail, {
      anchor: { row: rowNumber, column: PHOTO_COLUMN_NUMBER },
      columnWidth: PHOTO_COLUMN_WIDTH,
      rowHeight: PHOTO_ROW_HEIGHT,
      align: 'center',
    }),
  ];
}

function buildTotalRow(
  label: string,
  amount: Money,
  formula: string | undefined,
): Row {
  return [
    ...spanColumns(
      buildTextCell(label, { ...TOTAL_STYLE, align: 'right' }),
      COLUMN_WIDTHS.length - 1,
    ),
    buildMoneyCell(amount, { ...TOTAL_STYLE, formula }),
  ];
}

/** With a label, only the rows that have it are added. */
function buildSumFormula(
  firstRowNumber: number,
  lastRowNumber: number,
  label?: string,
): string {
  const amounts = `F${firstRowNumber}:F${lastRowNumber}`;
  return label
    ? `ROUND(SUMIF(A${firstRowNumber}:A${lastRowNumber},"${label}",${amounts}),2)`
    : `ROUND(SUM(${amounts}),2)`;
}

function buildTotalRows(
  data: QuoteData,
  sumFormula: string,
  firstRowNumber: number,
): Row[] {
  return listQuoteTotals(data).map(({ kind, label, amount }, index) => {
    const cellAbove = `F${firstRowNumber + index - 1}`;
    const sumOfTwoAbove = `F${firstRowNumber + index - 2}+${cellAbove}`;
    const formulas: Record<QuoteTotal['kind'], string | undefined> = {
      total: sumFormula,
      // A constant, so that an edited quantity or price carries through to the grand total.
      adjustment: undefined,
      agreedAmount: `ROUND(${sumOfTwoAbove},2)`,
      vat: `ROUND(${cellAbove}*${data.company.vatRate}/100,2)`,
      grandTotal: sumOfTwoAbove,
    };
    return buildTotalRow(label, amount, formulas[kind]);
  });
}

interface QuoteTable {
  /** From the table's header to the last total. */
  rows: Row[];
  images: SheetImage[];
  /** The first row of each line, which is its group's heading if it opens the group. */
  blockStartRowNumbers: number[];
}

export function buildQuoteTable(
  data: QuoteData,
  headerRowNumber: number,
): QuoteTable {
  const labels = LABELS[data.language];
  const groups = listRowGroups(data.lines, labels);
  const rows = [buildHeaderRow(labels)];
  const images: SheetImage[] = [];
  const blockStartRowNumbers: number[] = [];
  const getNextRowNumber = (): number => headerRowNumber + rows.length;

  for (const { heading, rows: lines } of groups) {
    blockStartRowNumbers.push(getNextRowNumber());
    if (heading) {
      rows.push(buildHeadingRow(heading));
    }
    const firstRowNumber = getNextRowNumber();
    for (const line of lines) {
      if (line !== lines[0]) {
        blockStartRowNumbers.push(getNextRowNumber());
      }
      images.push(...listPhotoImages(line, getNextRowNumber()));
      rows.push(buildLineRow(line, getNextRowNumber(), labels));
    }
    if (heading) {
      const formula = buildSumFormula(firstRowNumber, getNextRowNumber() - 1);
      rows.push(
        buildTotalRow(labels.subtotal, calculateQuoteTotal(lines), formula),
      );
    }
  }
  const hasSubtotals = groups.some(group => group.heading);
  const sumFormula = buildSumFormula(
    headerRowNumber + 1,
    getNextRowNumber() - 1,
    hasSubtotals ? labels.subtotal : undefined,
  );
  if (hasSubtotals) {
    rows.push([]);
  }
  rows.push(...buildTotalRows(data, sumFormula, getNextRowNumber()));
  return { rows, images, blockStartRowNumbers };
}
