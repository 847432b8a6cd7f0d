import {
  createSalePartTarget,
  type InvoiceOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  listSaleQueryKeys,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';
import type { ModalRoute } from '@kulis/app/src/navigation/modalRoutes';
import type { WriteTarget } from '@kulis/app/src/sync/pendingWrite';
import {
  buildCreationRequest,
  buildUpdateRequest,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

const invoiceHandler = {
  icon: 'file-document-outline',
  getTarget,
  storeResponse: storeSaleResponse,
  listAffectedQueryKeys: listSaleQueryKeys,
  getEditRoute: ({ saleId }: InvoiceOperation): ModalRoute => ({
    name: 'InvoiceForm',
    params: { saleId },
  }),
} as const;

export const invoiceWriteHandlers: WriteHandlers<InvoiceOperation> = {
  createInvoice: {
    ...invoiceHandler,
    labelKey: 'invoices:writes.createInvoice',
    buildRequest: ({ saleId, invoiceId, body }) =>
      buildCreationRequest(`/sales/${saleId}/invoice`, invoiceId, body),
  },
  updateInvoice: {
    ...invoiceHandler,
    labelKey: 'invoices:writes.updateInvoice',
    buildRequest: ({ saleId, body }) =>
      buildUpdateRequest(`/sales/${saleId}/invoice`, body),
    setExpectedValues: setUpdateExpectations,
  },
};

function getTarget({
  type,
  saleId,
  invoiceId,
  body,
}: InvoiceOperation): WriteTarget {
  return {
    ...createSalePartTarget(saleId, invoiceId, [body.pdfKey]),
    isCreation: type === 'createInvoice',
    requiresFile: true,
  };
}
