import { APPROVED_STATUSES, type Expense, type IsoMonth } from '@kulis/domain';

import { buildMonthCondition } from '../../db/monthCondition';
import type { Database } from '../../db/pool';
import { EXPENSE_COLUMNS } from '../expenses/repository';
import {
  INVOICE_ITEM_COLUMNS,
  INVOICE_ITEM_SOURCE,
} from '../invoices/listRepository';
import { PAYMENTS_COLUMN } from '../invoices/paymentRepository';
import { SALE_HEADER_COLUMNS } from '../sales/repository';
import type { WorkbookInvoice, WorkbookSale } from './rendering/documentData';

/** Returns the sales that the summary of month counts. */
export async function selectMonthSales(
  database: Database,
  month: IsoMonth,
): Promise<WorkbookSale[]> {
  const { rows } = await database.query<WorkbookSale>(
    `SELECT ${SALE_HEADER_COLUMNS}, invoices.invoice_no AS "invoiceNo"
     FROM sales
     LEFT JOIN invoices ON invoices.id = sales.invoice_id
     WHERE ${buildMonthCondition('sales.delivery_date', '$1')}
       AND sales.status = ANY ($2)
     ORDER BY sales.delivery_date, sales.sale_number`,
    [`${month}-01`, APPROVED_STATUSES],
  );
  return rows;
}

export async function selectMonthInvoices(
  database: Database,
  month: IsoMonth,
): Promise<WorkbookInvoice[]> {
  const { rows } = await database.query<WorkbookInvoice>(
    `SELECT ${INVOICE_ITEM_COLUMNS}, ${PAYMENTS_COLUMN}, firms.tax_office AS "taxOffice", firms.tax_no AS "taxNo"
     FROM ${INVOICE_ITEM_SOURCE}
     JOIN firms ON firms.id = sales.firm_id
     WHERE ${buildMonthCondition('invoices.invoice_date', '$1')}
     ORDER BY invoices.invoice_date, invoices.invoice_no`,
    [`${month}-01`],
  );
  return rows;
}

export async function selectMonthExpenses(
  database: Database,
  month: IsoMonth,
): Promise<Expense[]> {
  const { rows } = await database.query<Expense>(
    `SELECT ${EXPENSE_COLUMNS}
     FROM expenses
     WHERE ${buildMonthCondition('date', '$1')}
     ORDER BY date, sequence_number`,
    [`${month}-01`],
  );
  return rows;
}
