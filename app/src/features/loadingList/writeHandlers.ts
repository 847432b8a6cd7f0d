import {
  createSaleStepTarget,
  type LoadingListOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import type { WriteHandlers } from '@kulis/app/src/sync/writeHandler';

export const loadingListWriteHandlers: WriteHandlers<LoadingListOperation> = {
  saveLoadingList: {
    labelKey: 'loadingList:title',
    icon: 'dolly',
    getTarget: createSaleStepTarget,
    buildRequest: ({ saleId, body }) => ({
      method: 'PUT',
      path: `/sales/${saleId}/dispatched-quantities`,
      body,
    }),
    storeResponse: storeSaleResponse,
    listAffectedQueryKeys: listSaleQueryKeys,
    getEditRoute: ({ saleId }) => ({ name: 'LoadingList', params: { saleId } }),
    setExpectedValues(operation, countsByLineId) {
      const lines = operation.body.lines.map(line => ({
        ...line,
        expectedDispatchedQuantity: countsByLineId[line.saleLineId] as number,
      }));
      return { ...operation, body: { ...operation.body, lines } };
    },
  },
};
