import { z } from 'zod';

import {
  dateSchema,
  getAwaitingSinceTimestamp,
  type InvoiceListItem,
  type SaleHeader,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import { sortKeyTextSchema } from '../../http/pagination';
import { SALE_HEADER_COLUMNS } from '../sales/repository';
import { INVOICE_COLUMNS } from './repository';

export const awaitingSortKeySchema = z.object({
  awaitingSince: z.iso.datetime({ precision: 3 }).startsWith('20'),
  saleNumber: z.int32(),
});
type AwaitingSortKey = z.output<typeof awaitingSortKeySchema>;

export function getAwaitingSortKey(sale: SaleHeader): AwaitingSortKey {
  return {
    awaitingSince: getAwaitingSinceTimestamp(sale),
    saleNumber: sale.saleNumber,
  };
}

/** Oldest first. The filter and the order are those of the index sales_awaiting_invoice. */
export async function selectAwaitingSales(
  database: Database,
  after: AwaitingSortKey | undefined,
  rowCount: number,
): Promise<SaleHeader[]> {
  const { rows } = await database.query<SaleHeader>(
    `SELECT ${SALE_HEADER_COLUMNS}
     FROM sales
     WHERE status IN ('Approved', 'Returned')
       AND ($1::timestamptz IS NULL OR (coalesce(returned_at, approved_at, created_at), sale_number) > ($1, $2))
     ORDER BY coalesce(returned_at, approved_at, created_at), sale_number
     LIMIT $3`,
    [after?.awaitingSince, after?.saleNumber, rowCount],
  );
  return rows;
}

export const invoiceSortKeySchema = z.object({
  invoiceDate: dateSchema,
  foldedInvoiceNo: sortKeyTextSchema,
});
type InvoiceSortKey = z.output<typeof invoiceSortKeySchema>;

type InvoiceRow = InvoiceListItem & { sortKey: InvoiceSortKey };

/** Newest first. */
export async function selectInvoices(
  database: Database,
  after: InvoiceSortKey | undefined,
  rowCount: number,
): Promise<InvoiceRow[]> {
  const { rows } = await database.query<InvoiceRow>(
    `SELECT ${INVOICE_COLUMNS}, sales.sale_number AS "saleNumber",
       (SELECT name FROM firms WHERE firms.id = sales.firm_id) AS "firmName",
       sales.project_name AS "projectName", sales.approved_amount AS "approvedAmount",
       json_build_object('invoiceDate', invoice_date, 'foldedInvoiceNo', folded_invoice_no) AS "sortKey"
     FROM invoices
     JOIN sales ON sales.id = invoices.sale_id
     WHERE $1::date IS NULL OR (invoice_date, folded_invoice_no) < ($1, $2)
     ORDER BY invoice_date DESC, folded_invoice_no DESC
     LIMIT $3`,
    [after?.invoiceDate, after?.foldedInvoiceNo, rowCount],
  );
  return rows;
}
