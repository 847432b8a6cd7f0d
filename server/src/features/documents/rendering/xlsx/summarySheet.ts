import type { Row } from 'write-excel-file/node';

import type { WorkbookData } from '../documentData';
import { type DocumentHeading, formatNetLabel } from '../documentText';
import { LABELS } from '../labels';
import {
  buildMoneyCell,
  buildTableRow,
  buildTextCell,
  HEADER_STYLE,
  TOTAL_STYLE,
} from './cells';
import { buildLetterhead } from './letterhead';
import type { Worksheet } from './xlsxFile';

/** A name, B sales, C expenses, D net. */
const COLUMN_WIDTHS = [34, 24, 24, 24];
const COMPANY_COLUMN_INDEX = 2;

function buildHeaderRow(nameHeader: string, amountHeaders: string[]): Row {
  return [
    buildTextCell(nameHeader, HEADER_STYLE),
    ...amountHeaders.map(header =>
      buildTextCell(header, { ...HEADER_STYLE, align: 'right' }),
    ),
  ];
}

function buildWarehouseRows(
  data: WorkbookData,
  headerRowNumber: number,
): Row[] {
  const { warehouses, salesTotal, expenseTotal, netAmount } = data.summary;
  const labels = LABELS[data.language];
  const warehouseRows = warehouses.map((warehouse, index) => {
    const rowNumber = headerRowNumber + 1 + index;
    return [
      buildTextCell(warehouse.name),
      buildMoneyCell(warehouse.salesTotal),
      buildMoneyCell(warehouse.expenseTotal),
      buildMoneyCell(warehouse.netAmount, {
        formula: `B${rowNumber}-C${rowNumber}`,
      }),
    ];
  });
  // Each range starts at the header, so it is valid without a warehouse.
  const totalCells = Object.entries({
    B: salesTotal,
    C: expenseTotal,
    D: netAmount,
  }).map(([column, amount]) =>
    buildMoneyCell(amount, {
      ...TOTAL_STYLE,
      formula: `SUM(${column}${headerRowNumber}:${column}${headerRowNumber + warehouses.length})`,
    }),
  );
  return [
    buildHeaderRow(labels.warehouse, [
      formatNetLabel(labels.sales, data),
      labels.expenses,
      labels.net,
    ]),
    ...warehouseRows.map(cells => buildTableRow(cells, COLUMN_WIDTHS)),
    [buildTextCell(labels.total, TOTAL_STYLE), ...totalCells],
  ];
}

function buildTopFirmRows(data: WorkbookData): Row[] {
  const { topFirms } = data.summary;
  const labels = LABELS[data.language];
  if (topFirms.length === 0) {
    return [];
  }
  return [
    buildHeaderRow(labels.topFirms, [formatNetLabel(labels.sales, data)]),
    ...topFirms.map(firm =>
      buildTableRow(
        [buildTextCell(firm.name), buildMoneyCell(firm.salesTotal)],
        COLUMN_WIDTHS,
      ),
    ),
  ];
}

export async function buildSummarySheet(
  data: WorkbookData,
  heading: DocumentHeading,
): Promise<Worksheet> {
  const letterhead = await buildLetterhead(
    data,
    heading,
    COLUMN_WIDTHS,
    COMPANY_COLUMN_INDEX,
  );
  const leadingRows = [...letterhead.rows, []];
  const headerRowNumber = leadingRows.length + 1;
  return {
    name: LABELS[data.language].summary,
    rows: [
      ...leadingRows,
      ...buildWarehouseRows(data, headerRowNumber),
      [],
      ...buildTopFirmRows(data),
    ],
    columnWidths: COLUMN_WIDTHS,
    images: letterhead.images,
    headerRowNumber,
    pageOrientation: 'portrait',
  };
}
