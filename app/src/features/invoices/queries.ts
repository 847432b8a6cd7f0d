import type {
  InvoiceListItem,
  InvoiceListQuery,
  SaleHeader,
} from '@kulis/domain';
import type { ApiClient } from '@kulis/app/src/api/ApiClient';
import { createCompleteListQuery } from '@kulis/app/src/api/completeLists';
import { createListQuery, type ListQuery } from '@kulis/app/src/api/pagedLists';
import type { RecordQuery } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

export type InvoiceFilters = Pick<InvoiceListQuery, 'firmId' | 'search'>;

export function createAwaitingInvoiceListQuery(
  api: ApiClient,
): ListQuery<SaleHeader> {
  return createListQuery(
    api,
    QUERY_ROOTS.awaitingInvoiceList,
    '/invoices/awaiting',
  );
}

/** Every sale that an invoice can cover. As one of the sale lists it receives the header of each write. */
export function createUninvoicedSaleListQuery(
  api: ApiClient,
): ListQuery<SaleHeader> {
  return createCompleteListQuery(
    api,
    QUERY_ROOTS.saleList,
    '/invoices/awaiting',
    { includeOnRent: 'true' },
  );
}

export function createInvoiceListQuery(
  api: ApiClient,
  filters: InvoiceFilters = {},
): ListQuery<InvoiceListItem> {
  return createListQuery(api, QUERY_ROOTS.invoiceList, '/invoices', filters);
}

export function createUnpaidInvoiceListQuery(
  api: ApiClient,
): ListQuery<InvoiceListItem> {
  return createCompleteListQuery(api, QUERY_ROOTS.invoiceList, '/invoices', {
    filter: 'unpaid',
  });
}

/** The data is null when the server has no such invoice. */
export function createInvoiceQuery(
  api: ApiClient,
  invoiceId: string | undefined,
): RecordQuery<InvoiceListItem | null> {
  return {
    queryKey: [QUERY_ROOTS.invoiceDetail, invoiceId],
    queryFn: () => api.findJson(`/invoices/${invoiceId}`),
  };
}
