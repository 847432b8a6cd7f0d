import type { CellObject } from 'write-excel-file/node';

import { calculateInvoiceBalance, type Money } from '@kulis/domain';

import type { WorkbookData, WorkbookInvoice } from '../documentData';
import { formatNetLabel } from '../documentText';
import { LABELS } from '../labels';
import { buildDateCell, buildIntegerCell, buildTextCell } from './cells';
import { buildListSheet } from './listSheet';
import type { Worksheet } from './xlsxFile';

/** An invoice that covers several sales is one row. */
export function buildInvoicesSheet(data: WorkbookData): Worksheet {
  const labels = LABELS[data.language];
  return buildListSheet(data, {
    name: labels.invoices,
    description: labels.invoicesScope,
    columns: [
      { header: labels.invoiceDate, width: 16 },
      { header: labels.invoiceNo, width: 20 },
      { header: labels.firm, width: 30 },
      { header: labels.taxOffice, width: 18 },
      { header: labels.taxNo, width: 16 },
      { header: labels.saleNumber, width: 16 },
      { header: labels.project, width: 30 },
    ],
    amountHeaders: [
      formatNetLabel(labels.invoiceAmount, data),
      ...labels.balanceHeaders,
    ],
    items: data.invoices.map(invoice => ({
      cells: buildCells(invoice),
      amounts: listAmounts(invoice),
    })),
  });
}

function buildCells(invoice: WorkbookInvoice): CellObject[] {
  const { sales } = invoice;
  return [
    buildDateCell(invoice.invoiceDate),
    buildTextCell(invoice.invoiceNo),
    buildTextCell(invoice.firmName),
    buildTextCell(invoice.taxOffice),
    buildTextCell(invoice.taxNo),
    sales.length > 1
      ? buildTextCell(sales.map(sale => sale.saleNumber).join(', '))
      : buildIntegerCell(invoice.saleNumber),
    buildTextCell([...new Set(sales.map(sale => sale.projectName))].join(', ')),
  ];
}

/** An invoice without a due date is not tracked, so its last three cells are empty instead of 0. */
function listAmounts(invoice: WorkbookInvoice): (Money | null)[] {
  const { vatAmount, grossAmount, paidAmount, closedAmount, unpaidAmount } =
    calculateInvoiceBalance(invoice);
  const trackedAmounts = invoice.dueDate
    ? [paidAmount, closedAmount, unpaidAmount]
    : [null, null, null];
  return [invoice.amount, vatAmount, grossAmount, ...trackedAmounts];
}
