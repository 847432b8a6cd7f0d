import type { InvoiceListItem, IsoDate } from '@kulis/domain';

import type { Database } from '../../db/pool';
import {
  INVOICE_ITEM_COLUMNS,
  INVOICE_ITEM_SOURCE,
  IS_UNINVOICED,
} from '../invoices/listRepository';
import { PAYMENTS_COLUMN } from '../invoices/paymentRepository';
import type { StatementSale } from './rendering/documentData';

/** Returns the firm's tracked invoices, oldest first, except those that were settled before startDate. */
export async function selectStatementInvoices(
  database: Database,
  firmId: string,
  startDate: IsoDate,
): Promise<InvoiceListItem[]> {
  const { rows } = await database.query<InvoiceListItem>(
    `SELECT ${INVOICE_ITEM_COLUMNS}, ${PAYMENTS_COLUMN}
     FROM ${INVOICE_ITEM_SOURCE}
     WHERE sales.firm_id = $1 AND due_date IS NOT NULL
       AND (unpaid_amount > 0 OR invoice_date >= $2
         OR (SELECT max(date) FROM invoice_payments WHERE invoice_id = invoices.id) >= $2)
     ORDER BY invoice_date, folded_invoice_no`,
    [firmId, startDate],
  );
  return rows;
}

export async function selectUninvoicedSales(
  database: Database,
  firmId: string,
): Promise<StatementSale[]> {
  const { rows } = await database.query<StatementSale>(
    `SELECT sale_number AS "saleNumber", project_name AS "projectName", follow_up_kind AS "followUpKind",
       delivery_date AS "deliveryDate", approved_amount AS "approvedAmount"
     FROM sales
     WHERE firm_id = $1 AND ${IS_UNINVOICED}
     ORDER BY delivery_date, sale_number`,
    [firmId],
  );
  return rows;
}
