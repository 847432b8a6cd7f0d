import type { QueryKey } from '@tanstack/react-query';

import type { Money, SaleStatus } from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { COMPANY_PROFILE_ID } from '@kulis/app/src/features/companyProfile/writeHandlers';
import type { ModalRoute } from '@kulis/app/src/navigation/modalRoutes';
import type { UserData } from '@kulis/app/src/store/userData';
import type {
  OperationOfType,
  PendingWrite,
  WriteFailure,
} from '@kulis/app/src/sync/pendingWrite';
import {
  buildCreationRequest,
  buildUpdateRequest,
  createRecordTarget,
  setDeletionExpectations,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';
import type { WriteChanges } from '@kulis/app/src/sync/writeQueueSlice';
import { planRemoval } from '@kulis/app/src/sync/writeRemoval';

import { createSaleStepTarget, type HeaderOperation } from './operations';
import { listSaleQueryKeys, storeSaleResponse } from './saleCache';
import { buildSaleDraftDeletions } from './saleDrafts';

type FormOperation = OperationOfType<'createSale' | 'updateSale'>;

const stepHandler = {
  icon: 'hanger',
  getTarget: createSaleStepTarget,
  storeResponse: storeSaleResponse,
  listAffectedQueryKeys: listSaleQueryKeys,
} as const;

const formHandler = {
  ...stepHandler,
  listAffectedQueryKeys: listFormQueryKeys,
  getEditRoute: ({ saleId }: FormOperation): ModalRoute => ({
    name: 'SaleForm',
    params: { saleId },
  }),
};

export const saleWriteHandlers: WriteHandlers<HeaderOperation> = {
  createSale: {
    ...formHandler,
    labelKey: 'sales:writes.createSale',
    getTarget: ({ saleId, body }) => ({
      ...createRecordTarget('sale', saleId, [
        body.firmId,
        body.warehouseId,
        body.followUp?.parentSaleId,
        ...(body.lines ?? []).map(line => line.photoKey),
      ]),
      isCreation: true,
      awaitedPartitionType:
        body.followUp?.kind === 'DamageCharge' ? 'sale' : undefined,
    }),
    buildRequest: ({ saleId, body }) =>
      buildCreationRequest('/sales', saleId, body),
    planRepair: planParentUnlinking,
  },
  updateSale: {
    ...formHandler,
    labelKey: 'sales:writes.updateSale',
    getTarget: ({ saleId, body }) =>
      createRecordTarget('sale', saleId, [body.firmId, body.warehouseId]),
    buildRequest: ({ saleId, body }) =>
      buildUpdateRequest(`/sales/${saleId}`, body),
    // The form leaves out the fields that an approval has locked.
    editableCodes: ['manager_required'],
    setExpectedValues: setUpdateExpectations,
  },
  deleteSale: {
    ...stepHandler,
    labelKey: 'sales:writes.deleteSale',
    buildRequest: ({ saleId, expectedValues }) => ({
      method: 'DELETE',
      path: `/sales/${saleId}`,
      query: {
        expectedLineCount: expectedValues?.lineCount?.toString(),
        expectedQuoteTotal: expectedValues?.quoteTotal?.toString(),
        expectedQuoteSent: expectedValues?.isQuoteSent?.toString(),
        expectedContentChecksum: expectedValues?.contentChecksum?.toString(),
      },
    }),
    setExpectedValues: setDeletionExpectations,
    planAfterResponse: planDeletedSaleCleanup,
  },
  markSent: {
    ...stepHandler,
    labelKey: 'sales:writes.markSent',
    buildRequest: ({ saleId, body }) => ({
      method: 'POST',
      path: `/sales/${saleId}/mark-sent`,
      body,
    }),
    setExpectedValues: (operation, { quoteTotal }) => ({
      ...operation,
      body: { expectedQuoteTotal: quoteTotal as Money },
    }),
  },
  saveApproval: {
    ...stepHandler,
    labelKey: 'sales:writes.saveApproval',
    // The approval fixes the VAT rate that the profile has at that moment.
    getTarget: operation =>
      createSaleStepTarget(operation, [COMPANY_PROFILE_ID]),
    buildRequest: ({ saleId, body }) => ({
      method: 'PUT',
      path: `/sales/${saleId}/approval`,
      body,
    }),
    getEditRoute: ({ saleId }) => ({
      name: 'ApprovalForm',
      params: { saleId },
    }),
  },
  dispatchSale: {
    ...stepHandler,
    labelKey: 'sales:writes.dispatchSale',
    buildRequest: ({ saleId, body = {} }) => ({
      method: 'POST',
      path: `/sales/${saleId}/dispatch`,
      body,
    }),
  },
  cancelSale: {
    ...stepHandler,
    labelKey: 'sales:writes.cancelSale',
    // The sale's prices are no longer last prices.
    listAffectedQueryKeys: operation => [
      ...listSaleQueryKeys(operation),
      [QUERY_ROOTS.knownItems],
    ],
    buildRequest: ({ saleId, body }) => ({
      method: 'POST',
      path: `/sales/${saleId}/cancel`,
      body,
    }),
    // wasDispatched answered a question about the earlier status. Without it, goods that are out stay out.
    setExpectedValues: (operation, { status }) => ({
      ...operation,
      body: { expectedStatus: status as SaleStatus },
    }),
  },
};

/** The form can create a firm, and a follow-up appears on its parent. */
function listFormQueryKeys(operation: FormOperation): QueryKey[] {
  const parentSaleId =
    operation.type === 'createSale' && operation.body.followUp?.parentSaleId;
  return [
    ...listSaleQueryKeys(operation),
    ...(parentSaleId ? listSaleQueryKeys({ saleId: parentSaleId }) : []),
    [QUERY_ROOTS.referenceData],
    [QUERY_ROOTS.firmList],
  ];
}

/** A follow-up whose parent sale has been deleted is saved without the link. */
function planParentUnlinking(
  write: PendingWrite<OperationOfType<'createSale'>>,
  failure: WriteFailure,
): WriteChanges | null {
  const { followUp, ...body } = write.operation.body;
  return followUp && failure.code === 'sale_not_found'
    ? { editedWrites: [{ ...write, operation: { ...write.operation, body } }] }
    : null;
}

/** A sale's drafts and failed writes outlive its queued deletion, because the server can reject it. */
function planDeletedSaleCleanup(
  deletion: PendingWrite,
  _response: unknown,
  userData: UserData,
): WriteChanges {
  const { partitionKey: saleId, sequenceNumber } = deletion;
  return planRemoval(
    userData,
    userData.writes.filter(
      write =>
        write.partitionKey === saleId && write.sequenceNumber < sequenceNumber,
    ),
    buildSaleDraftDeletions(userData.drafts, saleId),
  );
}
