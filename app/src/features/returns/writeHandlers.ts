import { listReturnPhotoKeys } from '@kulis/domain';
import {
  createSaleStepTarget,
  type ReturnOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import {
  buildUpdateRequest,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';
import { findDependentWrites } from '@kulis/app/src/sync/writeOrder';

export const returnWriteHandlers: WriteHandlers<ReturnOperation> = {
  saveReturnCheck: {
    labelKey: 'returns:check.title',
    icon: 'clipboard-check-outline',
    getTarget: operation =>
      createSaleStepTarget(
        operation,
        operation.body.lines.flatMap(line => [
          line.saleLineId,
          ...listReturnPhotoKeys(line),
        ]),
      ),
    buildRequest: ({ saleId, body }) =>
      buildUpdateRequest(`/sales/${saleId}/return-check`, body),
    storeResponse: storeSaleResponse,
    listAffectedQueryKeys: listSaleQueryKeys,
    getEditRoute: ({ saleId }) => ({ name: 'ReturnCheck', params: { saleId } }),
    listEditsAfterDiscard: revertExpectedVersions,
  },
};

/** Later saves of a return line count on the discarded one, and would otherwise overwrite a colleague's result. */
function revertExpectedVersions(
  discardedWrite: PendingWrite<ReturnOperation>,
  writes: PendingWrite[],
): PendingWrite[] {
  const lineIds = new Set(
    discardedWrite.operation.body.lines.map(line => line.saleLineId),
  );
  return findDependentWrites(writes, [discardedWrite]).map(write => {
    const operation = write.operation as ReturnOperation;
    const lines = operation.body.lines.map(line =>
      lineIds.has(line.saleLineId)
        ? { ...line, expectedVersion: Math.max(line.expectedVersion - 1, 0) }
        : line,
    );
    return {
      ...write,
      operation: { ...operation, body: { ...operation.body, lines } },
    };
  });
}
