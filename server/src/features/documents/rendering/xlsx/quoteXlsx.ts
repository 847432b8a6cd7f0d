import type { Row } from 'write-excel-file/node';

import { calculateLineTotal } from '@kulis/domain';

import type { DocumentLine, QuoteData } from '../documentData';
import { listSaleBlocks } from '../documentText';
import { readThumbnail } from '../imageFiles';
import { LABELS } from '../labels';
import {
  buildQuoteHeading,
  getQuoteTitle,
  listQuoteClosingBlocks,
  listQuoteTotals,
} from '../quoteText';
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
import { buildLetterhead, buildTextRows, listBlockCells } from './letterhead';
import { writeXlsx } from './xlsxFile';

const PHOTO_COLUMN_NUMBER = 2;
const PHOTO_COLUMN_WIDTH = 14;
const ITEM_COLUMN_WIDTH = 36;
/** A number, B photo, C item, D quantity, E unit price, F amount. */
const COLUMN_WIDTHS = [6, PHOTO_COLUMN_WIDTH, ITEM_COLUMN_WIDTH, 8, 17, 23];
const RIGHT_HALF_COLUMN_INDEX = 3;
const PHOTO_ROW_HEIGHT = 62;

function buildSaleRows(data: QuoteData): Row[] {
  const [customerCells, projectCells, deliveryCells = []] = listSaleBlocks(
    data,
  ).map(block => listBlockCells({ ...block, lines: [block.lines.join('\n')] }));
  return buildTextRows([
    {
      cells: [...customerCells, ...projectCells],
      columnWidths: COLUMN_WIDTHS.slice(0, RIGHT_HALF_COLUMN_INDEX),
    },
    {
      cells: deliveryCells.map(cell => ({ ...cell, align: 'right' })),
      columnWidths: COLUMN_WIDTHS.slice(RIGHT_HALF_COLUMN_INDEX),
    },
  ]);
}

function buildHeaderRow({ language }: QuoteData): Row {
  const labels = LABELS[language];
  return [
    ...['#', labels.photo, labels.item].map(label =>
      buildTextCell(label, HEADER_STYLE),
    ),
    ...[labels.quantity, labels.unitPrice, labels.amount].map(label =>
      buildTextCell(label, { ...HEADER_STYLE, align: 'right' }),
    ),
  ];
}

function buildLineRow(line: DocumentLine, rowNumber: number): Row {
  const cells = [
    buildIntegerCell(line.lineNumber, { ...DETAIL_STYLE, align: 'left' }),
    buildTextCell(null),
    buildTextCell(line.itemName),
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

function buildTotalRows(data: QuoteData, firstLineRowNumber: number): Row[] {
  const totalRowNumber = firstLineRowNumber + data.lines.length;
  // In the order of listQuoteTotals.
  const formulas = [
    `ROUND(SUM(F${firstLineRowNumber}:F${totalRowNumber - 1}),2)`,
    `ROUND(F${totalRowNumber}*${data.company.vatRate}/100,2)`,
    `F${totalRowNumber}+F${totalRowNumber + 1}`,
  ];
  return listQuoteTotals(data).map(({ label, amount }, index) => [
    ...spanColumns(
      buildTextCell(label, { ...TOTAL_STYLE, align: 'right' }),
      COLUMN_WIDTHS.length - 1,
    ),
    buildMoneyCell(amount, { ...TOTAL_STYLE, formula: formulas[index] }),
  ]);
}

function listPhotoImages(
  lines: DocumentLine[],
  firstLineRowNumber: number,
): SheetImage[] {
  return lines.flatMap(({ photoPath }, index) => {
    const thumbnail = photoPath && readThumbnail(photoPath);
    if (!thumbnail) {
      return [];
    }
    return fitImage(thumbnail, {
      anchor: { row: firstLineRowNumber + index, column: PHOTO_COLUMN_NUMBER },
      columnWidth: PHOTO_COLUMN_WIDTH,
      rowHeight: PHOTO_ROW_HEIGHT,
      align: 'center',
    });
  });
}

export async function renderQuoteXlsx(data: QuoteData): Promise<Uint8Array> {
  const heading = buildQuoteHeading(data);
  const letterhead = await buildLetterhead(
    data,
    heading,
    COLUMN_WIDTHS,
    RIGHT_HALF_COLUMN_INDEX,
  );
  const leadingRows = [
    ...letterhead.rows,
    ...buildSaleRows(data),
    [],
    buildHeaderRow(data),
  ];
  const firstLineRowNumber = leadingRows.length + 1;
  const closingCells = listQuoteClosingBlocks(data).flatMap(listBlockCells);
  const rows = [
    ...leadingRows,
    ...data.lines.map((line, index) =>
      buildLineRow(line, firstLineRowNumber + index),
    ),
    ...buildTotalRows(data, firstLineRowNumber),
    ...buildTextRows([{ cells: closingCells, columnWidths: COLUMN_WIDTHS }]),
  ];
  const photoImages = listPhotoImages(data.lines, firstLineRowNumber);
  return writeXlsx(
    [
      {
        name: getQuoteTitle(data),
        rows,
        columnWidths: COLUMN_WIDTHS,
        images: [...letterhead.images, ...photoImages],
        headerRowNumber: leadingRows.length,
        pageOrientation: 'portrait',
      },
    ],
    heading.reference,
    data.language,
  );
}
