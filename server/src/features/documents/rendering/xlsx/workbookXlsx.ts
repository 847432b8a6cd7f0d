import { formatDate, formatMonth, getWorkbookTitle } from '@kulis/domain';

import type { WorkbookData } from '../documentData';
import { formatNetLabel } from '../documentText';
import { LABELS } from '../labels';
import { buildDateCell, buildIntegerCell, buildTextCell } from './cells';
import { buildInvoicesSheet } from './invoicesSheet';
import { buildListSheet } from './listSheet';
import { buildSummarySheet } from './summarySheet';
import { type Worksheet, writeXlsx } from './xlsxFile';

function buildSalesSheet(data: WorkbookData): Worksheet {
  const labels = LABELS[data.language];
  return buildListSheet(data, {
    name: labels.sales,
    description: labels.salesScope,
    columns: [
      { header: labels.deliveryDate, width: 16 },
      { header: labels.saleNumber, width: 12 },
      { header: labels.firm, width: 30 },
      { header: labels.project, width: 30 },
      { header: labels.warehouse, width: 20 },
      { header: labels.status, width: 14 },
      { header: labels.invoiceNo, width: 20 },
    ],
    amountHeaders: [formatNetLabel(labels.approvedAmount, data)],
    items: data.sales.map(sale => ({
      cells: [
        buildDateCell(sale.deliveryDate),
        buildIntegerCell(sale.saleNumber),
        buildTextCell(sale.firmName),
        buildTextCell(sale.projectName),
        buildTextCell(sale.warehouseName),
        buildTextCell(labels.statuses[sale.status]),
        buildTextCell(sale.invoiceNo),
      ],
      amounts: [sale.approvedAmount],
    })),
  });
}

function buildExpensesSheet(data: WorkbookData): Worksheet {
  const labels = LABELS[data.language];
  return buildListSheet(data, {
    name: labels.expenses,
    description: labels.expensesScope,
    columns: [
      { header: labels.date, width: 16 },
      { header: labels.warehouse, width: 24 },
      { header: labels.category, width: 30 },
      { header: labels.note, width: 72 },
    ],
    amountHeaders: [labels.amount],
    items: data.expenses.map(expense => ({
      cells: [
        buildDateCell(expense.date),
        buildTextCell(expense.warehouseName),
        buildTextCell(expense.category),
        buildTextCell(expense.note),
      ],
      amounts: [expense.amount],
    })),
  });
}

export async function renderWorkbookXlsx(
  data: WorkbookData,
): Promise<Uint8Array> {
  const { summary, issueDate, language } = data;
  const title = `${getWorkbookTitle(language)} · ${formatMonth(summary.month, language)}`;
  const fields = [
    { label: LABELS[language].date, value: formatDate(issueDate, language) },
  ];
  const sheets = [
    await buildSummarySheet(data, { title, reference: title, fields }),
    buildSalesSheet(data),
    buildInvoicesSheet(data),
    buildExpensesSheet(data),
  ];
  return writeXlsx(sheets, title, language);
}
