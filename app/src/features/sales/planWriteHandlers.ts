import type { QueryClient } from '@tanstack/react-query';

import type { MultiSaleResponse } from '@kulis/domain';
import { COMPANY_PROFILE_ID } from '@kulis/app/src/features/companyProfile/writeHandlers';
import type {
  OperationOfType,
  PendingWrite,
} from '@kulis/app/src/sync/pendingWrite';
import {
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

import {
  createSaleStepTarget,
  isSaleWrite,
  type PlanOperation,
} from './operations';
import { listSaleQueryKeys, storeSaleResponse } from './saleCache';
import { resetCachedSaleVersion } from './saleVersions';
import { isAttachmentOperation } from './saleWrites';

const ROUTES: Record<PlanOperation['type'], string> = {
  approveDirectly: 'direct-approval',
  postponeSale: 'postponement',
  extendSale: 'extension',
};

const planHandler = {
  getTarget: (operation: PlanOperation) => ({
    // An approval fixes the VAT rate that the profile has at that moment.
    ...createSaleStepTarget(operation, [COMPANY_PROFILE_ID]),
    otherPartitionKeys: operation.plan.map(({ saleId }) => saleId),
    otherCreatedIds: operation.plan
      .filter(({ type }) => type === 'createSale')
      .map(({ saleId }) => saleId),
  }),
  buildRequest: ({ type, saleId, body }: PlanOperation) =>
    ({
      method: 'POST',
      path: `/sales/${saleId}/${ROUTES[type]}`,
      body,
    }) as const,
  storeResponse: storePlanResponse,
  listAffectedQueryKeys: (operation: PlanOperation) =>
    [operation, ...operation.plan].flatMap(listSaleQueryKeys),
};

export const planWriteHandlers: WriteHandlers<PlanOperation> = {
  approveDirectly: {
    ...planHandler,
    labelKey: 'sales:writes.saveApproval',
    icon: 'check-decagram-outline',
  },
  postponeSale: {
    ...planHandler,
    labelKey: 'rescheduling:postponement.title',
    icon: 'calendar-arrow-right',
    listEditsAfterDiscard: moveAttachmentsToOriginals,
    getEditRoute: ({ saleId }) => ({
      name: 'PostponementForm',
      params: { saleId },
    }),
    setExpectedValues: setUpdateExpectations,
  },
  extendSale: {
    ...planHandler,
    labelKey: 'sales:followUpKind.Extension',
    icon: 'calendar-plus',
    getEditRoute: ({ saleId }) => ({
      name: 'ExtensionForm',
      params: { saleId },
    }),
    // The form saves a request instead.
    editableCodes: ['manager_required'],
    setExpectedValues: setUpdateExpectations,
  },
};

/** The copies will never exist, so their notes and signatures go to the sales and lines that they were copied from. */
function moveAttachmentsToOriginals(
  { operation }: PendingWrite<OperationOfType<'postponeSale'>>,
  writes: PendingWrite[],
): PendingWrite[] {
  const originalIds = new Map(
    Object.entries(operation.body.copyIds ?? {}).map(([originalId, copyId]) => [
      copyId,
      originalId,
    ]),
  );
  return writes
    .filter(isSaleWrite)
    .filter(
      write =>
        originalIds.has(write.partitionKey) &&
        isAttachmentOperation(write.operation),
    )
    .map(write => ({
      ...write,
      operation: JSON.parse(
        JSON.stringify(write.operation),
        (_field, value) => originalIds.get(value) ?? value,
      ),
    }));
}

function storePlanResponse(
  queryClient: QueryClient,
  operation: PlanOperation,
  { sales }: MultiSaleResponse,
): void {
  for (const header of sales) {
    const creation = operation.plan.find(
      ({ type, saleId }) => type === 'createSale' && saleId === header.id,
    );
    storeSaleResponse(queryClient, creation ?? operation, header);
    if (creation) {
      // The server planned from its own data, so the sale's lines can differ from those of `creation`.
      resetCachedSaleVersion(queryClient, header.id);
    }
  }
}
