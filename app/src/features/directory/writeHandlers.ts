import type { QueryClient } from '@tanstack/react-query';

import type {
  Firm,
  FirmChanges,
  FirmInput,
  Warehouse,
  WarehouseChanges,
  WarehouseInput,
} from '@kulis/domain';
import { storeListItem } from '@kulis/app/src/api/pagedLists';
import { listAllQueryKeys, QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type { WriteTarget } from '@kulis/app/src/sync/pendingWrite';
import {
  buildCreationRequest,
  buildDeletionRequest,
  buildUpdateRequest,
  createRecordTarget,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

import {
  planExistingFirmUse,
  planExistingRecordUse,
  planRestoredRecordUse,
} from './existingRecords';
import { storeReference, storeReferenceMerge } from './referenceDataCache';

export type WarehouseOperation = { warehouseId: string } & (
  | { type: 'createWarehouse'; body: WarehouseInput }
  | { type: 'updateWarehouse'; body: WarehouseChanges }
  | { type: 'deleteWarehouse' }
);

export type FirmOperation = { firmId: string } & (
  | { type: 'createFirm'; body: FirmInput }
  | { type: 'updateFirm'; body: FirmChanges }
  | { type: 'deleteFirm' }
  // firmId is the target, so that its later edits are sent after the merge.
  | { type: 'mergeFirm'; sourceFirm: Firm }
);

const warehouseHandler = {
  icon: 'warehouse',
  getTarget: ({ type, warehouseId }: WarehouseOperation): WriteTarget => ({
    ...createRecordTarget('warehouse', warehouseId),
    isCreation: type === 'createWarehouse',
  }),
  storeResponse(
    queryClient: QueryClient,
    { warehouseId }: WarehouseOperation,
    warehouse: Warehouse | null,
  ): void {
    storeListItem(
      queryClient,
      QUERY_ROOTS.warehouseList,
      warehouseId,
      warehouse,
    );
    storeReference(queryClient, 'warehouses', warehouseId, warehouse);
  },
  listAffectedQueryKeys: listAllQueryKeys,
} as const;

function storeFirm(
  queryClient: QueryClient,
  firmId: string,
  firm: Firm | null,
): void {
  storeListItem(queryClient, QUERY_ROOTS.firmList, firmId, firm);
  storeReference(queryClient, 'firms', firmId, firm);
}

const firmHandler = {
  icon: 'domain',
  getTarget: ({ type, firmId }: FirmOperation): WriteTarget => ({
    ...createRecordTarget('firm', firmId),
    isCreation: type === 'createFirm',
  }),
  storeResponse(
    queryClient: QueryClient,
    { firmId }: FirmOperation,
    firm: Firm | null,
  ): void {
    // The response to an edit of a merged firm is that firm's target.
    if (firm?.id !== firmId) {
      storeFirm(queryClient, firmId, null);
    }
    if (firm) {
      storeFirm(queryClient, firm.id, firm);
    }
  },
  listAffectedQueryKeys: listAllQueryKeys,
} as const;

export const directoryWriteHandlers: WriteHandlers<
  WarehouseOperation | FirmOperation
> = {
  createWarehouse: {
    ...warehouseHandler,
    labelKey: 'directory:writes.createWarehouse',
    buildRequest: ({ warehouseId, body }) =>
      buildCreationRequest('/warehouses', warehouseId, body),
    getEditRoute: ({ warehouseId }) => ({
      name: 'WarehouseForm',
      params: { warehouseId },
    }),
    planAfterResponse: planRestoredRecordUse,
    planRepair: planExistingRecordUse,
  },
  updateWarehouse: {
    ...warehouseHandler,
    labelKey: 'directory:writes.updateWarehouse',
    buildRequest: ({ warehouseId, body }) =>
      buildUpdateRequest(`/warehouses/${warehouseId}`, body),
    getEditRoute: ({ warehouseId }) => ({
      name: 'WarehouseForm',
      params: { warehouseId },
    }),
    setExpectedValues: setUpdateExpectations,
  },
  deleteWarehouse: {
    ...warehouseHandler,
    labelKey: 'directory:writes.deleteWarehouse',
    buildRequest: ({ warehouseId }) =>
      buildDeletionRequest(`/warehouses/${warehouseId}`),
  },
  createFirm: {
    ...firmHandler,
    labelKey: 'directory:writes.createFirm',
    buildRequest: ({ firmId, body }) =>
      buildCreationRequest('/firms', firmId, body),
    getEditRoute: ({ firmId }) => ({ name: 'FirmForm', params: { firmId } }),
    planAfterResponse: planRestoredRecordUse,
    planRepair: planExistingFirmUse,
  },
  updateFirm: {
    ...firmHandler,
    labelKey: 'directory:writes.updateFirm',
    buildRequest: ({ firmId, body }) =>
      buildUpdateRequest(`/firms/${firmId}`, body),
    getEditRoute: ({ firmId }) => ({ name: 'FirmForm', params: { firmId } }),
    setExpectedValues: setUpdateExpectations,
  },
  mergeFirm: {
    ...firmHandler,
    labelKey: 'directory:writes.mergeFirm',
    getTarget: ({ firmId, sourceFirm }) =>
      createRecordTarget('firm', firmId, [sourceFirm.id]),
    buildRequest: ({ firmId, sourceFirm }) => ({
      method: 'POST',
      path: `/firms/${sourceFirm.id}/merge`,
      body: { targetFirmId: firmId },
    }),
    storeResponse(queryClient, operation, firm: Firm) {
      const { sourceFirm } = operation;
      storeListItem(queryClient, QUERY_ROOTS.firmList, sourceFirm.id, null);
      firmHandler.storeResponse(queryClient, operation, firm);
      storeReferenceMerge(queryClient, sourceFirm, firm.id);
    },
  },
  deleteFirm: {
    ...firmHandler,
    labelKey: 'directory:writes.deleteFirm',
    buildRequest: ({ firmId }) => buildDeletionRequest(`/firms/${firmId}`),
  },
};
