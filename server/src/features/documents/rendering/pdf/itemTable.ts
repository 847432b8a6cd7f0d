import type {
  Alignment,
  Content,
  ContentCanvas,
  ContentImage,
  ContentStack,
  ContentText,
  CustomTableLayout,
  TableCell,
} from 'pdfmake/interfaces';

import { COLORS } from '../colors';
import type { DocumentLine } from '../documentData';
import type { Labels } from '../labels';
import { CONTENT_WIDTH } from './pdfFile';

const COLUMN_GAP = 10;
const CELL_PADDING = 5;
const LINE_PHOTO_SIZE: PhotoSize = [68, 52];

type PhotoSize = [width: number, height: number];
type CellContent = ContentText | ContentImage | ContentStack | ContentCanvas;

export interface TableColumn<Row> {
  header: string;
  /** Absent for the one column that takes the remaining width. */
  width?: number;
  alignment?: Alignment;
  buildCell(row: Row, rowIndex: number): CellContent;
}

/** Scales the photo to fit size without cropping it. */
export function buildPhotoCell(
  photoPath: string | null,
  size: PhotoSize,
): CellContent {
  return photoPath
    ? { image: photoPath, fit: size }
    : { text: '–', color: COLORS.secondaryText };
}

/** The number, photo, name and quantity of a line. A sale without photos gets no photo column. */
export function listLineColumns(
  lines: DocumentLine[],
  labels: Labels,
): TableColumn<DocumentLine>[] {
  const photoColumn: TableColumn<DocumentLine> = {
    header: labels.photo,
    width: LINE_PHOTO_SIZE[0],
    alignment: 'center',
    buildCell: line => buildPhotoCell(line.photoPath, LINE_PHOTO_SIZE),
  };
  return [
    {
      header: '#',
      width: 22,
      buildCell: (_line, index) => ({
        text: String(index + 1),
        color: COLORS.secondaryText,
      }),
    },
    ...(lines.some(line => line.photoPath) ? [photoColumn] : []),
    { header: labels.item, buildCell: line => ({ text: line.itemName }) },
    {
      header: labels.quantity,
      width: 28,
      alignment: 'right',
      buildCell: line => ({ text: String(line.quantity) }),
    },
  ];
}

function calculateWidths(columns: { width?: number }[]): number[] {
  const usedWidth = columns.reduce(
    (sum, column) => sum + (column.width ?? 0),
    COLUMN_GAP * (columns.length - 1),
  );
  return columns.map(column => column.width ?? CONTENT_WIDTH - usedWidth);
}

const ROW_LAYOUT: CustomTableLayout = {
  vLineWidth: () => 0,
  hLineWidth: lineIndex => (lineIndex === 0 ? 0 : 0.5),
  hLineColor: () => COLORS.border,
  paddingLeft: columnIndex => (columnIndex === 0 ? 0 : COLUMN_GAP),
  paddingRight: () => 0,
  paddingTop: () => CELL_PADDING,
  paddingBottom: () => CELL_PADDING,
};

/**
 * Repeats the header on every page and splits no row. The last row and closingContent share one cell, so
 * totals and signatures never stand alone on a page. rows must not be empty.
 */
export function buildItemTable<Row>(
  columns: TableColumn<Row>[],
  rows: Row[],
  closingContent: Content = [],
): Content {
  const headerRow = columns.map(({ header, alignment }): TableCell => ({
    text: header,
    style: 'caption',
    alignment,
  }));
  const itemRows = rows.map((row, rowIndex) =>
    columns.map((column): TableCell => ({
      ...column.buildCell(row, rowIndex),
      alignment: column.alignment,
      verticalAlignment: 'middle',
    })),
  );
  const lastItemTable = {
    layout: ROW_LAYOUT,
    table: { widths: calculateWidths(columns), body: itemRows.slice(-1) },
  };
  const closingRow = [
    { colSpan: columns.length, stack: [lastItemTable, closingContent] },
    ...columns.slice(1).map(() => ''),
  ];
  return {
    layout: {
      ...ROW_LAYOUT,
      hLineWidth: lineIndex =>
        lineIndex === 0 || lineIndex > rows.length ? 0 : 0.5,
      hLineColor: lineIndex => (lineIndex === 1 ? COLORS.text : COLORS.border),
      paddingTop: rowIndex => (rowIndex === rows.length ? 0 : CELL_PADDING),
    },
    table: {
      widths: calculateWidths(columns),
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [headerRow, ...itemRows.slice(0, -1), closingRow],
    },
  };
}
