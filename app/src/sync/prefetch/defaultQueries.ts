import type { IsoMonth } from '@kulis/domain';

import type { ApiClient } from '../../api/ApiClient';
import type { ListQuery } from '../../api/pagedLists';
import type { RecordQuery } from '../../api/queryClient';
import { createCompanyProfileQuery } from '../../features/companyProfile/queries';
import {
  createFirmListQuery,
  createWarehouseListQuery,
} from '../../features/directory/queries';
import {
  createExpenseCategoriesQuery,
  createExpenseListQuery,
} from '../../features/expenses/queries';
import {
  createAwaitingInvoiceListQuery,
  createInvoiceListQuery,
} from '../../features/invoices/queries';
import { createPurchaseListQuery } from '../../features/purchases/queries';
import { createSaleListQuery } from '../../features/sales/queries';
import { createSummaryQuery } from '../../features/summary/queries';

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

/** Returns the queries of the screens and forms that only a manager can open. */
export function listManagerQueries(
  api: ApiClient,
  month: IsoMonth,
): PrefetchQuery[] {
  return [
    createSummaryQuery(api, month),
    createExpenseListQuery(api, month),
    createExpenseCategoriesQuery(api),
    createWarehouseListQuery(api),
    createFirmListQuery(api),
    createCompanyProfileQuery(api),
  ] as PrefetchQuery[];
}
