import type { InvoiceListItem, SaleHeader } from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createListQuery, type ListQuery } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export function createAwaitingInvoiceListQuery(
  api: ApiClient,
): ListQuery<SaleHeader> {
  return createListQuery(
    api,
    QUERY_ROOTS.awaitingInvoiceList,
    '/invoices/awaiting',
  );
}

export function createInvoiceListQuery(
  api: ApiClient,
): ListQuery<InvoiceListItem> {
  return createListQuery(api, QUERY_ROOTS.invoiceList, '/invoices');
}
