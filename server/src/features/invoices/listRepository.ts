import { z } from 'zod';

import {
  type AwaitingListQuery,
  getAwaitingSinceTimestamp,
  type InvoiceListItem,
  type InvoiceListQuery,
  RequestError,
  type SaleHeader,
  type UnpaidInvoice,
  type User,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import { createValueBinder } from '../../db/queryValues';
import { SALE_HEADER_COLUMNS } from '../sales/repository';
import { buildPageIdQuery, type InvoiceSortKey } from './pageQuery';
import { PAYMENTS_COLUMN } from './paymentRepository';
import { INVOICE_COLUMNS } from './repository';

/** The SQL form of isUninvoiced. */
export const IS_UNINVOICED =
  "status IN ('Approved', 'OnRent', 'Returned') AND invoice_id IS NULL";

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

/** Oldest first. The filter and the order are those of the index sales_uninvoiced. */
export async function selectAwaitingSales(
  database: Database,
  { firmId, includeOnRent = false, limit }: AwaitingListQuery,
  after: AwaitingSortKey | undefined,
): Promise<SaleHeader[]> {
  const { rows } = await database.query<SaleHeader>(
    `SELECT ${SALE_HEADER_COLUMNS}
     FROM sales
     WHERE ${IS_UNINVOICED} AND ($4 OR status <> 'OnRent') AND ($5::uuid IS NULL OR firm_id = $5)
       AND ($1::timestamptz IS NULL OR (coalesce(returned_at, approved_at, created_at), sale_number) > ($1, $2))
     ORDER BY coalesce(returned_at, approved_at, created_at), sale_number
     LIMIT $3`,
    [after?.awaitingSince, after?.saleNumber, limit + 1, includeOnRent, firmId],
  );
  return rows;
}

/** Selects an InvoiceListItem without its payments from INVOICE_ITEM_SOURCE. */
export const INVOICE_ITEM_COLUMNS = `
  ${INVOICE_COLUMNS}, sales.sale_number AS "saleNumber", sales.project_name AS "projectName",
  sales.firm_id AS "firmId", (SELECT name FROM firms WHERE firms.id = sales.firm_id) AS "firmName",
  (SELECT sum(approved_amount) FROM sales WHERE invoice_id = invoices.id) AS "approvedAmount",
  (SELECT json_agg(json_build_object(
     'id', id, 'saleNumber', sale_number, 'status', status, 'projectName', project_name, 'deliveryDate', delivery_date,
     'approvedAmount', approved_amount::text, 'vatRate', vat_rate::text
   ) ORDER BY sale_number) FROM sales WHERE invoice_id = invoices.id) AS sales`;
export const INVOICE_ITEM_SOURCE =
  'invoices JOIN sales ON sales.id = invoices.sale_id';

function listColumnsFor({ isManager }: User): string {
  return isManager
    ? `${INVOICE_ITEM_COLUMNS}, ${PAYMENTS_COLUMN}`
    : INVOICE_ITEM_COLUMNS;
}

export async function getInvoiceItem(
  database: Database,
  invoiceId: string,
  user: User,
): Promise<InvoiceListItem> {
  const { rows } = await database.query<InvoiceListItem>(
    `SELECT ${listColumnsFor(user)} FROM ${INVOICE_ITEM_SOURCE} WHERE invoices.id = $1`,
    [invoiceId],
  );
  if (rows.length === 0) {
    throw new RequestError('not_found', `Invoice ${invoiceId} does not exist`);
  }
  return rows[0];
}

type InvoiceRow = InvoiceListItem & { sortKey: InvoiceSortKey };

/** Returns up to query.limit + 1 invoices, newest first. */
export async function selectInvoices(
  database: Database,
  query: InvoiceListQuery,
  after: InvoiceSortKey | undefined,
  user: User,
): Promise<InvoiceRow[]> {
  const values: unknown[] = [];
  const bindValue = createValueBinder(values);
  const idQuery = await buildPageIdQuery(database, query, after, bindValue);
  const { rows } = await database.query<InvoiceRow>(
    `SELECT ${listColumnsFor(user)},
       json_build_object('invoiceDate', invoice_date, 'foldedInvoiceNo', folded_invoice_no) AS "sortKey"
     FROM ${INVOICE_ITEM_SOURCE}
     WHERE invoices.id IN (${idQuery})
     ORDER BY invoice_date DESC, folded_invoice_no DESC
     LIMIT ${bindValue(query.limit + 1)}`,
    values,
  );
  return rows;
}

export async function selectUnpaidInvoices(
  database: Database,
): Promise<UnpaidInvoice[]> {
  const { rows } = await database.query<UnpaidInvoice>(
    `SELECT firms.id AS "firmId", firms.name AS "firmName", due_date AS "dueDate", unpaid_amount AS "unpaidAmount"
     FROM ${INVOICE_ITEM_SOURCE}
     JOIN firms ON firms.id = sales.firm_id
     WHERE unpaid_amount > 0`,
  );
  return rows;
}
