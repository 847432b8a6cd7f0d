import {
  createSalePartTarget,
  type SignatureOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import {
  buildCreationRequest,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

export const signatureWriteHandlers: WriteHandlers<SignatureOperation> = {
  addSignature: {
    labelKey: 'signatures:signature',
    icon: 'draw-pen',
    // It references neither the lines nor their photos, so that their rejection cannot block it.
    getTarget: ({ saleId, signatureId }) => ({
      ...createSalePartTarget(saleId, signatureId),
      isCreation: true,
    }),
    buildRequest: ({ saleId, signatureId, body }) =>
      buildCreationRequest(`/sales/${saleId}/signatures`, signatureId, body),
    storeResponse: storeSaleResponse,
    listAffectedQueryKeys: listSaleQueryKeys,
  },
};
