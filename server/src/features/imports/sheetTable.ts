import type { Row, Sheet } from 'read-excel-file/node';

import { foldName, normalizeName, normalizeNote } from '@kulis/domain';

import { type Column, HeadingMatcher, type TableFormat } from './headings';

// These three are matched against foldName's result.
const BLANK_MARKER = /^([-_.?*\s]*|yok|n\/a|none|null)$/;
const TOTAL_LABEL =
  /^(genel |ara |nakli |grand |sub)?(toplam|yek[uüû]n|total)\W*(\d+( \S+)?)?$/;
const FOOTNOTE =
  /^(\* |(not|notlar|notes?|kaynak|source|hazirlayan|düzenleyen|prepared by|(rapor )?tarihi?) ?:)/;

export interface TableCell {
  heading: string;
  value: NonNullable<Row[number]>;
}

export interface RowLocation {
  sheetName: string;
  /** As a spreadsheet program shows it. */
  rowNumber: number;
}

export interface TableRow<Field extends string> extends RowLocation {
  /** For each field, the first filled cell among its columns. */
  cells: Partial<Record<Field, TableCell>>;
  /** The text of a total or a footnote, which is not a record. */
  footerText: string | null;
}

export interface SheetTable<Field extends string> {
  sheetName: string;
  /** Empty when the sheet holds no table. */
  columns: Column<Field>[];
  ignoredHeadings: string[];
  rows: TableRow<Field>[];
}

export function readSheetTable<Field extends string>(
  { sheet: sheetName, data }: Sheet,
  format: TableFormat<Field>,
): SheetTable<Field> {
  const matcher = new HeadingMatcher(format);
  const headingRowIndex = matcher.findHeadingRowIndex(data);
  if (headingRowIndex < 0) {
    return { sheetName, columns: [], ignoredHeadings: [], rows: [] };
  }
  const headingRow = data[headingRowIndex];
  const firstColumns = matcher.findColumns(headingRow);
  const rows: TableRow<Field>[] = [];
  let columns = firstColumns;
  for (let index = headingRowIndex + 1; index < data.length; index++) {
    const row = data[index];
    const repeatedColumns = findRepeatedColumns(matcher, row, columns);
    const cells = readCells(row, columns, format);
    if (repeatedColumns) {
      columns = repeatedColumns;
    } else if (Object.keys(cells).length > 0) {
      const footerText = findFooterText(row);
      rows.push({ sheetName, rowNumber: index + 1, cells, footerText });
    }
  }
  const ignoredHeadings = headingRow
    .filter(
      (cell, index) =>
        cell !== null && !firstColumns.some(column => column.index === index),
    )
    .map(cell => normalizeName(String(cell)));
  return { sheetName, columns: firstColumns, ignoredHeadings, rows };
}

/** Headings return on each printed page and above a further table, possibly in another order. */
function findRepeatedColumns<Field extends string>(
  matcher: HeadingMatcher<Field>,
  row: Row,
  currentColumns: Column<Field>[],
): Column<Field>[] | null {
  const [{ index: nameIndex }] = currentColumns;
  if (!matcher.findColumn(row[nameIndex], nameIndex)) {
    return null;
  }
  const columns = matcher.findColumns(row);
  return columns.length >= Math.min(2, currentColumns.length) ? columns : null;
}

function readCells<Field extends string>(
  row: Row,
  columns: Column<Field>[],
  { isZeroBlank }: TableFormat<Field>,
): TableRow<Field>['cells'] {
  const cells: TableRow<Field>['cells'] = {};
  for (const { field, index, heading } of columns) {
    const value = cleanCell(row[index]);
    if (value !== null && !(isZeroBlank && value === 0)) {
      cells[field] ??= { heading, value };
    }
  }
  return cells;
}

/** A leading apostrophe is how people mark a number as text. */
function cleanCell(cell: Row[number]): Row[number] {
  if (typeof cell !== 'string') {
    return cell;
  }
  return BLANK_MARKER.test(foldName(cell))
    ? null
    : normalizeNote(cell).replace(/^'(?=[+\d])/, '');
}

function findFooterText(row: Row): string | null {
  const firstText = row.find(cell => typeof cell === 'string') ?? '';
  const foldedText = foldName(firstText);
  const isFootnote =
    FOOTNOTE.test(foldedText) && row.filter(cell => cell !== null).length === 1;
  return TOTAL_LABEL.test(foldedText) || isFootnote ? firstText : null;
}
