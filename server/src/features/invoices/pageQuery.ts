import { z } from 'zod';

import {
  dateSchema,
  type InvoiceListQuery,
  listInvoiceNumberTerms,
  parseSaleSearch,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import type { ValueBinder } from '../../db/queryValues';
import { buildLikePattern } from '../../db/search';
import { sortKeyTextSchema } from '../../http/pagination';
import {
  buildSearchCondition,
  type SearchCondition,
  type SearchedText,
} from '../sales/searchConditions';

const IS_INVOICED = 'invoice_id IS NOT NULL';
/** Project and contact, without the items. The index is sales_invoice_search. */
const SALE_TEXT: SearchedText = {
  expression: "' ' || search_text",
  indexPredicate: IS_INVOICED,
};

export const invoiceSortKeySchema = z.object({
  invoiceDate: dateSchema,
  foldedInvoiceNo: sortKeyTextSchema,
});
export type InvoiceSortKey = z.output<typeof invoiceSortKeySchema>;

/**
 * Returns a query for ids that include those of the page. No index serves an OR across two tables, so a search
 * selects one page of invoices by their sales and one by their numbers.
 */
export async function buildPageIdQuery(
  database: Database,
  query: InvoiceListQuery,
  after: InvoiceSortKey | undefined,
  bindValue: ValueBinder,
): Promise<string> {
  const { firmId, search } = query;
  if (!search) {
    return firmId
      ? buildSalePageQuery(
          { sql: 'true', isRare: false },
          query,
          after,
          bindValue,
        )
      : buildInvoicePageQuery('true', query, after, bindValue);
  }
  const saleCondition = await buildSearchCondition(
    database,
    parseSaleSearch(search),
    bindValue,
    SALE_TEXT,
  );
  const numberCondition = listInvoiceNumberTerms(search)
    .map(term => `search_text LIKE ${bindValue(buildLikePattern(term))}`)
    .join(' AND ');
  const salePage = buildSalePageQuery(saleCondition, query, after, bindValue);
  const numberPage = buildInvoicePageQuery(
    numberCondition || 'false',
    query,
    after,
    bindValue,
  );
  return `(${salePage}) UNION ALL (${numberPage})`;
}

function buildSalePageQuery(
  search: SearchCondition,
  { firmId, filter, limit }: InvoiceListQuery,
  after: InvoiceSortKey | undefined,
  bindValue: ValueBinder,
): string {
  const conditions = [
    IS_INVOICED,
    search.sql,
    firmId && `firm_id = ${bindValue(firmId)}`,
    filter === 'unpaid' &&
      'invoice_id IN (SELECT id FROM invoices WHERE unpaid_amount > 0)',
    after &&
      `(invoice_sort_date, invoice_sort_no) < ${bindSortKey(after, bindValue)}`,
  ];
  // No index serves the order "invoice_sort_date + 0", so PostgreSQL finds a rare term through the trigram index.
  const sortDate = search.isRare
    ? 'invoice_sort_date + 0'
    : 'invoice_sort_date';
  return `SELECT DISTINCT ON (${sortDate}, invoice_sort_no) invoice_id
    FROM sales
    WHERE ${conditions.filter(Boolean).join(' AND ')}
    ORDER BY ${sortDate} DESC, invoice_sort_no DESC
    LIMIT ${bindValue(limit + 1)}`;
}

function buildInvoicePageQuery(
  condition: string,
  { firmId, filter, limit }: InvoiceListQuery,
  after: InvoiceSortKey | undefined,
  bindValue: ValueBinder,
): string {
  const conditions = [
    condition,
    firmId &&
      `sale_id IN (SELECT id FROM sales WHERE firm_id = ${bindValue(firmId)})`,
    filter === 'unpaid' && 'unpaid_amount > 0',
    after &&
      `(invoice_date, folded_invoice_no) < ${bindSortKey(after, bindValue)}`,
  ];
  return `SELECT id
    FROM invoices
    WHERE ${conditions.filter(Boolean).join(' AND ')}
    ORDER BY invoice_date DESC, folded_invoice_no DESC
    LIMIT ${bindValue(limit + 1)}`;
}

function bindSortKey(
  { invoiceDate, foldedInvoiceNo }: InvoiceSortKey,
  bindValue: ValueBinder,
): string {
  return `(${bindValue(invoiceDate)}, ${bindValue(foldedInvoiceNo)})`;
}
