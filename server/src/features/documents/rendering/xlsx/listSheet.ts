import type { CellObject } from 'write-excel-file/node';
import { getCellAddress } from 'write-excel-file/utility';

import { formatMonth, type Money, sumMoney } from '@kulis/domain';

import type { WorkbookData } from '../documentData';
import { omitNulls } from '../documentText';
import { LABELS } from '../labels';
import {
  buildMoneyCell,
  buildTableRow,
  buildTextCell,
  DETAIL_STYLE,
  HEADER_STYLE,
  spanColumns,
  TITLE_STYLE,
  TOTAL_STYLE,
} from './cells';
import { buildTextRows } from './letterhead';
import type { Worksheet } from './xlsxFile';

const HEADER_ROW_NUMBER = 4;
const MIN_AMOUNT_COLUMN_WIDTH = 18;
/** Leaves room for a header's filter button. */
const HEADER_PADDING = 7;

interface ListSheet {
  name: string;
  description: string;
  columns: { header: string; width: number }[];
  amountHeaders: string[];
  /** cells has one entry for each of columns, and amounts for each of amountHeaders. */
  items: { cells: CellObject[]; amounts: (Money | null)[] }[];
}

/** SUBTOTAL follows the sheet's filter. The range starts at the header, so it is valid for an empty list. */
function buildTotalFormula(columnIndex: number, itemCount: number): string {
  const headerRowIndex = HEADER_ROW_NUMBER - 1;
  const firstAddress = getCellAddress(headerRowIndex, columnIndex);
  const lastAddress = getCellAddress(headerRowIndex + itemCount, columnIndex);
  return `SUBTOTAL(9,${firstAddress}:${lastAddress})`;
}

/** A filterable list whose last columns are amounts with totals. */
export function buildListSheet(
  { summary, company, language }: WorkbookData,
  list: ListSheet,
): Worksheet {
  const { name, items, columns, amountHeaders } = list;
  const columnWidths = [
    ...columns.map(column => column.width),
    ...amountHeaders.map(header =>
      Math.max(header.length + HEADER_PADDING, MIN_AMOUNT_COLUMN_WIDTH),
    ),
  ];
  const columnCount = columnWidths.length;
  const title = `${name} · ${formatMonth(summary.month, language)}`;
  const subtitle = omitNulls([company.legalName, list.description]).join(' · ');
  const headerRow = [
    ...columns.map(column => buildTextCell(column.header, HEADER_STYLE)),
    ...amountHeaders.map(header =>
      buildTextCell(header, { ...HEADER_STYLE, align: 'right', indent: 2 }),
    ),
  ];
  const itemRows = items.map(({ cells, amounts }) => {
    const leftAlignedCells = cells.map((cell): CellObject => ({
      ...cell,
      align: 'left',
    }));
    const amountCells = amounts.map(amount =>
      amount ? buildMoneyCell(amount) : buildTextCell(null),
    );
    return buildTableRow([...leftAlignedCells, ...amountCells], columnWidths);
  });
  const totalRow = [
    ...spanColumns(
      buildTextCell(LABELS[language].total, TOTAL_STYLE),
      columns.length,
    ),
    ...amountHeaders.map((_header, index) =>
      buildMoneyCell(
        sumMoney(items.flatMap(item => item.amounts[index] ?? [])),
        {
          ...TOTAL_STYLE,
          formula: buildTotalFormula(columns.length + index, items.length),
        },
      ),
    ),
  ];
  return {
    name,
    rows: [
      spanColumns(buildTextCell(title, TITLE_STYLE), columnCount),
      ...buildTextRows([
        { cells: [buildTextCell(subtitle, DETAIL_STYLE)], columnWidths },
      ]),
      [],
      headerRow,
      ...itemRows,
      // An empty row keeps the total out of the range that is sorted and filtered.
      [],
      totalRow,
    ],
    columnWidths,
    headerRowNumber: HEADER_ROW_NUMBER,
    stickyRowsCount: HEADER_ROW_NUMBER,
    autoFilter: {
      from: { row: HEADER_ROW_NUMBER, column: 1 },
      to: { row: HEADER_ROW_NUMBER + items.length, column: columnCount },
    },
    pageOrientation: 'landscape',
  };
}
