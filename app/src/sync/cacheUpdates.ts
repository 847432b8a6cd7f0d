import type { QueryClient } from '@tanstack/react-query';

import type {
  CompanyProfile,
  Firm,
  SaleWriteResponse,
  Warehouse,
} from '@kulis/domain';

import { removeListItem, upsertListItem } from '../api/pagedLists';
import { QUERY_ROOTS } from '../api/queryKeys';
import {
  storeReference,
  storeVatRate,
} from '../features/directory/referenceDataCache';
import { storeSaleResponse } from '../features/sales/saleCache';
import type { JsonOperation } from './operations';

/** Puts the response to a write into the cached queries that show its record. A deletion's response is null. */
export function storeResponse(
  queryClient: QueryClient,
  operation: JsonOperation,
  response: unknown,
): void {
  if ('saleId' in operation) {
    storeSaleResponse(
      queryClient,
      operation,
      response as SaleWriteResponse | null,
    );
  } else if ('purchaseId' in operation) {
    storeListItem(
      queryClient,
      QUERY_ROOTS.purchaseList,
      operation.purchaseId,
      response,
    );
  } else if ('expenseId' in operation) {
    storeListItem(
      queryClient,
      QUERY_ROOTS.expenseList,
      operation.expenseId,
      response,
    );
  } else if ('warehouseId' in operation) {
    storeListItem(
      queryClient,
      QUERY_ROOTS.warehouseList,
      operation.warehouseId,
      response,
    );
    storeReference(
      queryClient,
      'warehouses',
      operation.warehouseId,
      response as Warehouse | null,
    );
  } else if ('firmId' in operation) {
    storeListItem(
      queryClient,
      QUERY_ROOTS.firmList,
      operation.firmId,
      response,
    );
    storeReference(
      queryClient,
      'firms',
      operation.firmId,
      response as Firm | null,
    );
  } else {
    queryClient.setQueryData([QUERY_ROOTS.companyProfile], response);
    storeVatRate(queryClient, (response as CompanyProfile).vatRate);
  }
}

function storeListItem(
  queryClient: QueryClient,
  root: string,
  itemId: string,
  response: unknown,
): void {
  if (response) {
    upsertListItem(queryClient, root, response as { id: string });
  } else {
    removeListItem(queryClient, root, itemId);
  }
}
