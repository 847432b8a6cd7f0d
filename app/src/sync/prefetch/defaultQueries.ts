import type { ApiClient } from '../../api/ApiClient';
import type { ListQuery } from '../../api/pagedLists';
import type { RecordQuery } from '../../api/queryClient';
import {
  createAwaitingInvoiceListQuery,
  createInvoiceListQuery,
} from '../../features/invoices/queries';
import { createPurchaseListQuery } from '../../features/purchases/queries';
import { createSaleListQuery } from '../../features/sales/queries';

export type PrefetchQuery = RecordQuery<unknown> | ListQuery<unknown>;

/** Returns the queries that the user's tabs open with. */
export function listTabQueries(api: ApiClient): PrefetchQuery[] {
  return [
    createSaleListQuery(api, {}),
    createAwaitingInvoiceListQuery(api),
    createInvoiceListQuery(api),
    createPurchaseListQuery(api),
  ] as PrefetchQuery[];
}
