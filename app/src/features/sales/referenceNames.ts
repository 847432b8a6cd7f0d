import type { QueryClient } from '@tanstack/react-query';

import type { ReferenceData, SaleHeader } from '@kulis/domain';
import { getListItems, type PagedList } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type { Unsubscribe } from '@kulis/app/src/device/deviceServices';

import { getSaleDetailKey } from './queries';
import { getCachedSaleDetails } from './saleCache';

/**
 * A rename does not raise the versions of its sales, and closed sales are not fetched again after a merge.
 * So cached copies take their firm and the names from the reference data.
 */
export function trackReferenceNames(queryClient: QueryClient): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    const hasNewData =
      event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.queryKey[0] === QUERY_ROOTS.referenceData) {
      storeReferenceNames(queryClient, event.query.state.data);
    }
  });
}

function storeReferenceNames(
  queryClient: QueryClient,
  { firms, warehouses, mergedFirms = [] }: ReferenceData,
): void {
  const targetIdsById = new Map(
    mergedFirms.map(({ id, targetFirmId }) => [id, targetFirmId]),
  );
  const namesById = new Map(
    [...firms, ...warehouses].map(({ id, name }) => [id, name]),
  );

  /** Returns `sale` itself when its names are current. */
  function applyNames<Sale extends SaleHeader>(sale: Sale): Sale {
    const firmId = targetIdsById.get(sale.firmId) ?? sale.firmId;
    const firmName = namesById.get(firmId) ?? sale.firmName;
    const warehouseName = namesById.get(sale.warehouseId) ?? sale.warehouseName;
    return firmId === sale.firmId &&
      firmName === sale.firmName &&
      warehouseName === sale.warehouseName
      ? sale
      : { ...sale, firmId, firmName, warehouseName };
  }

  for (const sale of getCachedSaleDetails(queryClient)) {
    if (applyNames(sale) !== sale) {
      queryClient.setQueryData(getSaleDetailKey(sale.id), applyNames(sale));
    }
  }
  for (const root of [QUERY_ROOTS.saleList, QUERY_ROOTS.awaitingInvoiceList]) {
    queryClient.setQueriesData<PagedList<SaleHeader>>(
      { queryKey: [root] },
      list =>
        list && getListItems(list).some(sale => applyNames(sale) !== sale)
          ? {
              ...list,
              pages: list.pages.map(page => ({
                ...page,
                items: page.items.map(applyNames),
              })),
            }
          : undefined,
    );
  }
}
