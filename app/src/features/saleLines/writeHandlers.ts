import {
  createSalePartTarget,
  createSaleStepTarget,
  type LineOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import type { ModalRoute } from '@kulis/app/src/navigation/modalRoutes';
import type { UserData } from '@kulis/app/src/store/userData';
import type {
  OperationOfType,
  PendingWrite,
  WriteFailure,
} from '@kulis/app/src/sync/pendingWrite';
import {
  buildCreationRequest,
  buildDeletionRequest,
  buildUpdateRequest,
  setDeletionExpectations,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';
import type { WriteChanges } from '@kulis/app/src/sync/writeQueueSlice';
import { planRemoval } from '@kulis/app/src/sync/writeRemoval';

const lineHandler = {
  icon: 'hanger',
  storeResponse: storeSaleResponse,
  listAffectedQueryKeys: listSaleQueryKeys,
} as const;

export const lineWriteHandlers: WriteHandlers<LineOperation> = {
  addSaleLine: {
    ...lineHandler,
    labelKey: 'saleLines:writes.addSaleLine',
    getTarget: ({ saleId, saleLineId, body }) => ({
      ...createSalePartTarget(saleId, saleLineId, [body.photoKey]),
      isCreation: true,
    }),
    buildRequest: ({ saleId, saleLineId, body }) =>
      buildCreationRequest(`/sales/${saleId}/lines`, saleLineId, body),
    getEditRoute,
    planRepair: planUndoneLineRemoval,
  },
  updateSaleLine: {
    ...lineHandler,
    labelKey: 'saleLines:writes.updateSaleLine',
    getTarget: ({ saleId, saleLineId, body }) =>
      createSalePartTarget(saleId, saleLineId, [body.photoKey]),
    buildRequest: ({ saleId, saleLineId, body }) =>
      buildUpdateRequest(`/sales/${saleId}/lines/${saleLineId}`, body),
    getEditRoute,
    // The form adds a deleted line again.
    editableCodes: ['not_found'],
    setExpectedValues: setUpdateExpectations,
  },
  deleteSaleLine: {
    ...lineHandler,
    labelKey: 'saleLines:writes.deleteSaleLine',
    getTarget: ({ saleId, saleLineId }) =>
      createSalePartTarget(saleId, saleLineId),
    buildRequest: ({ saleId, saleLineId, expectedValues }) =>
      buildDeletionRequest(
        `/sales/${saleId}/lines/${saleLineId}`,
        expectedValues,
      ),
    setExpectedValues: setDeletionExpectations,
  },
  reorderSaleLines: {
    ...lineHandler,
    labelKey: 'saleLines:writes.reorderSaleLines',
    getTarget: createSaleStepTarget,
    buildRequest: ({ saleId, body }) => ({
      method: 'PUT',
      path: `/sales/${saleId}/line-order`,
      body,
    }),
  },
};

function getEditRoute({
  saleId,
  saleLineId,
}: OperationOfType<'addSaleLine' | 'updateSaleLine'>): ModalRoute {
  return { name: 'SaleLineForm', params: { saleId, saleLineId } };
}

/** A rejected line that its author has deleted since needs no decision. */
function planUndoneLineRemoval(
  addition: PendingWrite,
  _failure: WriteFailure,
  userData: UserData,
): WriteChanges | null {
  const lineWrites = userData.writes.filter(
    write => write.entityId === addition.entityId,
  );
  return lineWrites.at(-1)?.operation.type === 'deleteSaleLine'
    ? planRemoval(userData, lineWrites, {})
    : null;
}
