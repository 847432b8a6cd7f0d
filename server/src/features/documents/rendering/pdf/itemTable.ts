import { COLORS } from '../colors';
import type { DocumentLine } from '../documentData';
import type { FontWeight } from '../fonts';
import type { Labels } from '../labels';
import { formatLineDetails } from '../lineText';
import { buildPhoto, buildRule } from './graphics';
import {
  type Alignment,
  type Block,
  buildRow,
  buildSpacer,
  buildStack,
  type Column,
} from './layout';
import type { Section } from './pdfFile';
import { buildText, TEXT_STYLES } from './text';

const COLUMN_GAP = 10;
const CELL_PADDING = 5;
const GROUP_GAP = 10;
const LINE_PHOTO_SIZE = { width: 68, height: 52 };

export interface TableColumn<Row> {
  header: string;
  /** Absent for the column that takes the remaining width. */
  width?: number;
  headerAlignment?: Alignment;
  buildCell(row: Row): Block;
}

export interface RowGroup<Row> {
  /** Stays with the first row. */
  heading?: string;
  rows: Row[];
  /** Stays with the last row. */
  footer?: Block;
}

type ItemRow = Pick<
  DocumentLine,
  'lineNumber' | 'photoPath' | 'itemName' | 'isService' | 'note' | 'quantity'
>;

export const LINE_NUMBER_COLUMN: TableColumn<Pick<ItemRow, 'lineNumber'>> = {
  header: '#',
  width: 22,
  buildCell: line => buildText(String(line.lineNumber), TEXT_STYLES.detail),
};

export function buildNumberColumn<Row>(
  header: string,
  width: number,
  formatValue: (row: Row) => string,
  font: FontWeight = 'regular',
): TableColumn<Row> {
  return {
    header,
    width,
    headerAlignment: 'right',
    buildCell: row => buildText(formatValue(row), { font, alignment: 'right' }),
  };
}

export function buildPhotoColumn<Row>(
  header: string,
  size: { width: number; height: number },
  getPhotoPath: (row: Row) => string | null,
): TableColumn<Row> {
  return {
    header,
    width: size.width,
    headerAlignment: 'center',
    buildCell(row) {
      const photoPath = getPhotoPath(row);
      return photoPath
        ? buildPhoto(photoPath, size.height)
        : buildText('–', { ...TEXT_STYLES.detail, alignment: 'center' });
    },
  };
}

/** The line's name, with its note below. */
export function buildLineDescription(
  line: Pick<DocumentLine, 'itemName' | 'isService' | 'note'>,
  labels: Labels,
): Block {
  const name = buildText(line.itemName);
  const details = formatLineDetails(line, labels);
  return details
    ? buildStack([name, buildText(details, TEXT_STYLES.detail)], 1)
    : name;
}

/** The number, photo, name and quantity of a line. A sale without photos gets no photo column. */
export function listLineColumns(
  lines: ItemRow[],
  labels: Labels,
): TableColumn<ItemRow>[] {
  const photoColumn = buildPhotoColumn<ItemRow>(
    labels.photo,
    LINE_PHOTO_SIZE,
    line => line.photoPath,
  );
  return [
    LINE_NUMBER_COLUMN,
    ...(lines.some(line => line.photoPath) ? [photoColumn] : []),
    {
      header: labels.item,
      buildCell: line => buildLineDescription(line, labels),
    },
    buildNumberColumn(labels.quantity, 28, line => String(line.quantity)),
  ];
}

function buildTableRow(
  cells: Column[],
  ruleColor: string,
  footer = buildSpacer(0),
): Block {
  return buildStack([
    buildSpacer(CELL_PADDING),
    buildStack([buildRow(cells, COLUMN_GAP, 'middle'), footer], CELL_PADDING),
    buildSpacer(CELL_PADDING),
    buildRule(ruleColor),
  ]);
}

function buildGroupHeading(heading: string): Block {
  return buildStack([
    buildSpacer(GROUP_GAP),
    buildText(heading, { ...TEXT_STYLES.headline, color: COLORS.accent }),
    buildSpacer(CELL_PADDING),
    buildRule(),
  ]);
}

/** buildRowFooter gives a block of the table's width below a row's cells. */
export function buildItemTable<Row>(
  columns: TableColumn<Row>[],
  groups: RowGroup<Row>[],
  buildRowFooter?: (row: Row) => Block,
): Section {
  const headerCells = columns.map(({ header, width, headerAlignment }) => ({
    block: buildText(header, {
      ...TEXT_STYLES.caption,
      alignment: headerAlignment,
    }),
    width,
  }));
  const blocks = groups.flatMap(({ heading, rows, footer }) =>
    rows.map((row, index) => {
      const cells = columns.map(({ buildCell, width }) => ({
        block: buildCell(row),
        width,
      }));
      return buildStack([
        ...(heading && index === 0 ? [buildGroupHeading(heading)] : []),
        buildTableRow(cells, COLORS.border, buildRowFooter?.(row)),
        ...(footer && index === rows.length - 1 ? [footer] : []),
      ]);
    }),
  );
  return { header: buildTableRow(headerCells, COLORS.text), blocks };
}
