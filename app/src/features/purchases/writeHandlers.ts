import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  Purchase,
  PurchaseChanges,
  PurchaseInput,
  RecordValues,
} from '@kulis/domain';
import { storeListItem } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type { ModalRoute } from '@kulis/app/src/navigation/modalRoutes';
import type {
  OperationOfType,
  WriteTarget,
} from '@kulis/app/src/sync/pendingWrite';
import {
  buildCreationRequest,
  buildDeletionRequest,
  buildUpdateRequest,
  createRecordTarget,
  setDeletionExpectations,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

/** warehouseName lets a pending row show what the server would join. */
export type PurchaseOperation = { purchaseId: string } & (
  | {
      type: 'createPurchase';
      body: PurchaseInput & { projectName: string };
      warehouseName: string;
    }
  | { type: 'updatePurchase'; body: PurchaseChanges; warehouseName: string }
  | { type: 'deletePurchase'; expectedValues?: RecordValues }
);
type FormOperation = OperationOfType<'createPurchase' | 'updatePurchase'>;

const purchaseHandler = {
  icon: 'package-variant',
  storeResponse,
  listAffectedQueryKeys,
} as const;

export const purchaseWriteHandlers: WriteHandlers<PurchaseOperation> = {
  createPurchase: {
    ...purchaseHandler,
    labelKey: 'purchases:writes.createPurchase',
    getTarget,
    buildRequest: ({ purchaseId, body }) =>
      buildCreationRequest('/project-purchases', purchaseId, body),
    getEditRoute,
  },
  updatePurchase: {
    ...purchaseHandler,
    labelKey: 'purchases:writes.updatePurchase',
    getTarget,
    buildRequest: ({ purchaseId, body }) =>
      buildUpdateRequest(`/project-purchases/${purchaseId}`, body),
    getEditRoute,
    setExpectedValues: setUpdateExpectations,
  },
  deletePurchase: {
    ...purchaseHandler,
    labelKey: 'purchases:writes.deletePurchase',
    getTarget: ({ purchaseId }) => createRecordTarget('purchase', purchaseId),
    buildRequest: ({ purchaseId, expectedValues }) =>
      buildDeletionRequest(`/project-purchases/${purchaseId}`, expectedValues),
    setExpectedValues: setDeletionExpectations,
  },
};

function getTarget({ type, purchaseId, body }: FormOperation): WriteTarget {
  return {
    ...createRecordTarget('purchase', purchaseId, [
      body.saleId,
      body.warehouseId,
      body.photoKey,
    ]),
    isCreation: type === 'createPurchase',
    requiresFile: true,
  };
}

function storeResponse(
  queryClient: QueryClient,
  { purchaseId }: PurchaseOperation,
  purchase: Purchase | null,
): void {
  storeListItem(queryClient, QUERY_ROOTS.purchaseList, purchaseId, purchase);
}

function listAffectedQueryKeys(): QueryKey[] {
  return [[QUERY_ROOTS.purchaseList]];
}

function getEditRoute({ purchaseId }: FormOperation): ModalRoute {
  return { name: 'PurchaseForm', params: { purchaseId } };
}
