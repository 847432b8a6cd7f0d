import { listEditedLineIds, type RecordValues } from '@kulis/domain';
import type { ApiRequest } from '@kulis/app/src/api/HttpClient';
import { expandBulkWrites } from '@kulis/app/src/features/sales/bulkLineWrites';
import {
  type BulkLineOperation,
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
  WriteTarget,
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

const bulkHandler = {
  ...lineHandler,
  // The server skips a line that it lacks, so the edit must not overtake the creation of one of its lines.
  getTarget: ({
    saleId,
    bulkEditId,
    body,
  }: BulkLineOperation): WriteTarget => ({
    ...createSalePartTarget(
      saleId,
      bulkEditId,
      body.restoredLines?.map(({ line }) => line.photoKey),
    ),
    partIds: listEditedLineIds(body),
  }),
  buildRequest: ({ saleId, body }: BulkLineOperation): ApiRequest =>
    buildUpdateRequest(`/sales/${saleId}/lines`, body),
  setExpectedValues: setBulkExpectations,
};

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
  deleteSaleLines: {
    ...bulkHandler,
    labelKey: 'saleLines:writes.deleteSaleLines',
    planRepair: planUndoneDeletionRemoval,
  },
  restoreSaleLines: {
    ...bulkHandler,
    labelKey: 'saleLines:writes.restoreSaleLines',
  },
  regroupSaleLines: {
    ...bulkHandler,
    labelKey: 'saleLines:writes.regroupSaleLines',
  },
  repriceSaleLines: {
    ...bulkHandler,
    labelKey: 'saleLines:writes.repriceSaleLines',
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
  const isLineWrite = (write: PendingWrite): boolean =>
    write.entityId === addition.entityId;
  const lastWrite = expandBulkWrites(userData.writes)
    .filter(isLineWrite)
    .at(-1);
  return lastWrite?.operation.type === 'deleteSaleLine'
    ? planRemoval(userData, userData.writes.filter(isLineWrite), {})
    : null;
}

/** A rejected deletion that its author has undone since needs no decision. */
function planUndoneDeletionRemoval(
  deletion: PendingWrite,
  _failure: WriteFailure,
  userData: UserData,
): WriteChanges | null {
  const editWrites = userData.writes.filter(
    write => write.entityId === deletion.entityId,
  );
  return editWrites.length > 1 ? planRemoval(userData, editWrites, {}) : null;
}

/** `values` are those of the one line that values.saleLineId identifies. */
function setBulkExpectations<Op extends BulkLineOperation>(
  operation: Op,
  values: RecordValues,
): Op {
  const { body } = operation;
  function setExpectations<
    Entry extends { saleLineId: string; expectedValues?: RecordValues },
  >(entry: Entry): Entry {
    return entry.saleLineId === values.saleLineId
      ? setDeletionExpectations(entry, values)
      : entry;
  }
  return {
    ...operation,
    body: {
      ...body,
      deletedLines: body.deletedLines?.map(setExpectations),
      updatedLines: body.updatedLines?.map(setExpectations),
    },
  };
}
