import type { QueryClient } from '@tanstack/react-query';

import {
  addMonths,
  DEFAULT_BUSINESS_TIME_ZONE,
  getBusinessDate,
  getMonth,
  MAX_PAGE_SIZE,
  type ReferenceData,
} from '@kulis/domain';

import {
  getListItems,
  type ListQuery,
  type PagedList,
} from '../api/pagedLists';
import { QUERY_ROOTS } from '../api/queryKeys';
import { createReferenceDataQuery } from '../api/referenceDataQuery';
import { createCompanyProfileQuery } from '../features/companyProfile/queries';
import {
  createFirmListQuery,
  createWarehouseListQuery,
} from '../features/directory/queries';
import {
  createExpenseCategoriesQuery,
  createExpenseListQuery,
} from '../features/expenses/queries';
import {
  createAwaitingInvoiceListQuery,
  createInvoiceListQuery,
  createUninvoicedSaleListQuery,
  createUnpaidInvoiceListQuery,
} from '../features/invoices/queries';
import { listRecentCoverPhotoKeys } from '../features/items/itemCache';
import { prefetchPhotoDetails } from '../features/photoViewer/photoDetails';
import {
  createPurchaseListQuery,
  getCachedPurchases,
} from '../features/purchases/queries';
import { listActiveNotePhotoKeys } from '../features/saleNotes/prefetch';
import {
  listActiveSalePhotoKeys,
  prefetchActiveSales,
  selectFirmIdsToPrefetch,
} from '../features/sales/prefetch';
import { createRecentProjectsQuery } from '../features/sales/projectQueries';
import { createSaleListQuery } from '../features/sales/queries';
import { createKnownItemsQuery } from '../features/suggestions/queries';
import {
  createSummaryQuery,
  createYearSummaryQuery,
} from '../features/summary/queries';
import type { PrefetchPlan, PrefetchRun } from '../sync/prefetch/PrefetchRun';

const KNOWN_ITEMS_MAX_AGE_MS = 60 * 60_000;
const LONG_LIST_MAX_AGE_MS = 60 * 60_000;

export const PREFETCH_PLAN: PrefetchPlan = { fetchQueries, listPhotoKeys };

async function fetchQueries(run: PrefetchRun): Promise<void> {
  const { api, store } = run.services;
  await run.fetchIfOlder(createReferenceDataQuery(api));
  await run.fetchIfOlder(createSaleListQuery(api, {}));
  await run.fetchIfOlder(createAwaitingInvoiceListQuery(api));
  await run.fetchIfOlder(createInvoiceListQuery(api));
  await run.fetchIfOlder(createPurchaseListQuery(api));
  const activeSales = await prefetchActiveSales(run);
  await run.fetchIfOlder(createRecentProjectsQuery(api));
  if (store.getState().session.user?.isManager) {
    await fetchManagerQueries(run);
  }
  for (const firmId of [undefined, ...selectFirmIdsToPrefetch(activeSales)]) {
    await run.fetchIfOlder(
      createKnownItemsQuery(api, firmId),
      KNOWN_ITEMS_MAX_AGE_MS,
    );
  }
  await prefetchPhotoDetails(run, listPhotoKeys(run.services.queryClient));
}

async function fetchManagerQueries(run: PrefetchRun): Promise<void> {
  const { api, queryClient } = run.services;
  const referenceData = queryClient.getQueryData<ReferenceData>([
    QUERY_ROOTS.referenceData,
  ]);
  const month = getMonth(
    getBusinessDate(
      new Date(),
      referenceData?.businessTimeZone ?? DEFAULT_BUSINESS_TIME_ZONE,
    ),
  );
  await run.fetchIfOlder(createSummaryQuery(api, month));
  await run.fetchIfOlder(createYearSummaryQuery(api, month));
  await run.fetchIfOlder(createExpenseListQuery(api, month));
  await run.fetchIfOlder(createExpenseListQuery(api, addMonths(month, -1)));
  await run.fetchIfOlder(createExpenseCategoriesQuery(api));
  await fetchCompleteList(run, createUninvoicedSaleListQuery(api));
  await fetchCompleteList(run, createUnpaidInvoiceListQuery(api));
  await run.fetchIfOlder(createWarehouseListQuery(api));
  await run.fetchIfOlder(createFirmListQuery(api));
  await run.fetchIfOlder(createCompanyProfileQuery(api));
}

/** A list of several requests is prefetched less often. Its screens still fetch it when they open. */
function fetchCompleteList<Item extends { id: string }>(
  run: PrefetchRun,
  query: ListQuery<Item>,
): Promise<void> {
  const list = run.services.queryClient.getQueryData<PagedList<Item>>(
    query.queryKey,
  );
  const isLong = getListItems(list).length > MAX_PAGE_SIZE;
  return run.fetchIfOlder(query, isLong ? LONG_LIST_MAX_AGE_MS : undefined);
}

function listPhotoKeys(queryClient: QueryClient): string[] {
  return [
    ...listActiveSalePhotoKeys(queryClient),
    ...listActiveNotePhotoKeys(queryClient),
    ...getCachedPurchases(queryClient).map(purchase => purchase.photoKey),
    ...listRecentCoverPhotoKeys(queryClient),
  ];
}
