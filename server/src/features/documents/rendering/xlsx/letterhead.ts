import type { CellObject, Row } from 'write-excel-file/node';

import type { DocumentData } from '../documentData';
import {
  type DocumentHeading,
  listCompanyLines,
  type TextBlock,
} from '../documentText';
import { readLogo } from '../imageFiles';
import { buildTextCell, DETAIL_STYLE, spanColumns, TITLE_STYLE } from './cells';
import { fitImage, type SheetImage } from './images';
import { fitCellText } from './textFit';

const LOGO_ROW_HEIGHT = 46;

/** Text cells, one a row, that are each merged across the columns of columnWidths. */
interface TextColumn {
  cells: CellObject[];
  columnWidths: number[];
}

export function listBlockCells({
  caption,
  headline,
  lines,
}: TextBlock): CellObject[] {
  return [
    buildTextCell(null),
    buildTextCell(caption, {
      ...DETAIL_STYLE,
      fontWeight: 'bold',
      fontSize: 9,
    }),
    ...(headline ? [buildTextCell(headline, { fontWeight: 'bold' })] : []),
    ...lines.map(line => buildTextCell(line, DETAIL_STYLE)),
  ];
}

/** Sets textColumns side by side, in rows that are tall enough for their wrapped text. */
export function buildTextRows(textColumns: TextColumn[]): Row[] {
  const rowCount = Math.max(...textColumns.map(({ cells }) => cells.length));
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    textColumns.flatMap(({ cells, columnWidths }) => {
      const cell = cells[rowIndex] ?? buildTextCell(null);
      const mergedWidth = columnWidths.reduce((sum, width) => sum + width);
      return spanColumns(
        { ...fitCellText(cell, mergedWidth), alignVertical: 'top' },
        columnWidths.length,
      );
    }),
  );
}

/** The title and its fields on the left; the logo and the company from companyColumnIndex on. */
export async function buildLetterhead(
  data: DocumentData,
  { title, fields }: DocumentHeading,
  columnWidths: number[],
  companyColumnIndex: number,
): Promise<{ rows: Row[]; images: SheetImage[] }> {
  const { company, logoPath } = data;
  const fieldCells = fields.map(({ label, value }) =>
    buildTextCell(`${label}: ${value}`),
  );
  const companyCells = [
    buildTextCell(company.legalName, { fontWeight: 'bold', align: 'right' }),
    ...listCompanyLines(data).map(line =>
      buildTextCell(line, { ...DETAIL_STYLE, align: 'right' }),
    ),
  ];
  const rows = [
    spanColumns(
      buildTextCell(title, { ...TITLE_STYLE, height: LOGO_ROW_HEIGHT }),
      columnWidths.length - 1,
    ),
    ...buildTextRows([
      {
        cells: fieldCells,
        columnWidths: columnWidths.slice(0, companyColumnIndex),
      },
      {
        cells: companyCells,
        columnWidths: columnWidths.slice(companyColumnIndex),
      },
    ]),
  ];
  const logo = logoPath && (await readLogo(logoPath));
  if (!logo) {
    return { rows, images: [] };
  }
  const logoImage = fitImage(logo, {
    anchor: { row: 1, column: columnWidths.length },
    columnWidth: columnWidths[columnWidths.length - 1],
    rowHeight: LOGO_ROW_HEIGHT,
    align: 'right',
  });
  return { rows, images: [logoImage] };
}
