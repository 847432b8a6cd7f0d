import type { QueryClient } from '@tanstack/react-query';

import type { MultiSaleResponse } from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import {
  createSaleStepTarget,
  type ProjectOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import {
  buildUpdateRequest,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

export const projectWriteHandlers: WriteHandlers<ProjectOperation> = {
  renameProject: {
    labelKey: 'projects:rename.write',
    icon: 'movie-open-outline',
    getTarget: operation => ({
      ...createSaleStepTarget(operation),
      otherPartitionKeys: operation.otherSaleIds,
      // A sale that an earlier write creates under the old name must be renamed too.
      awaitedPartitionType: 'sale',
    }),
    buildRequest: ({ saleId, body }) =>
      buildUpdateRequest(`/sales/${saleId}/project`, body),
    storeResponse,
    listAffectedQueryKeys: operation => [
      ...listSaleQueryKeys(operation),
      [QUERY_ROOTS.saleHistory],
    ],
    getEditRoute: ({ saleId }) => ({ name: 'ProjectForm', params: { saleId } }),
    setExpectedValues: setUpdateExpectations,
  },
};

function storeResponse(
  queryClient: QueryClient,
  operation: ProjectOperation,
  { sales }: MultiSaleResponse,
): void {
  for (const sale of sales) {
    storeSaleResponse(queryClient, { ...operation, saleId: sale.id }, sale);
  }
}
