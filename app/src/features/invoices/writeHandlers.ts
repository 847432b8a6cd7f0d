import type { QueryClient } from '@tanstack/react-query';

import type { Payment, PaymentInput } from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import {
  createSalePartTarget,
  type InvoiceDeletion,
  type InvoiceOperation,
} from '@kulis/app/src/features/sales/operations';
import { getSaleDetailKey } from '@kulis/app/src/features/sales/queries';
import { listSaleQueryKeys } from '@kulis/app/src/features/sales/saleCache';
import type { WriteTarget } from '@kulis/app/src/sync/pendingWrite';
import {
  buildCreationRequest,
  buildDeletionRequest,
  buildUpdateRequest,
  createRecordTarget,
  setDeletionExpectations,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';
import { removeById, upsertById } from '@kulis/app/src/utils/collections';

import { listSourceInvoiceIds } from './coveredSales';
import {
  storeInvoiceDeletion,
  storeInvoiceResponse,
  updateCachedPayments,
} from './invoiceCache';

export type PaymentOperation = {
  invoiceId: string;
  paymentId: string;
} & ({ type: 'addPayment'; body: PaymentInput } | { type: 'deletePayment' });

const INVOICE_QUERY_KEYS = [
  [QUERY_ROOTS.invoiceList],
  [QUERY_ROOTS.invoiceDetail],
];

const invoiceHandler = {
  icon: 'file-document-outline',
  getTarget: getInvoiceTarget,
  storeResponse: storeInvoiceResponse,
  listAffectedQueryKeys: ({
    saleId,
    otherSaleIds = [],
  }: InvoiceOperation | InvoiceDeletion) => [
    ...listSaleQueryKeys({ saleId }),
    ...otherSaleIds.map(getSaleDetailKey),
    [QUERY_ROOTS.saleHistory],
    ...INVOICE_QUERY_KEYS,
  ],
} as const;

const paymentHandler = {
  icon: 'cash-check',
  getTarget: getPaymentTarget,
  storeResponse: storePaymentResponse,
  listAffectedQueryKeys: () => INVOICE_QUERY_KEYS,
} as const;

export const invoiceWriteHandlers: WriteHandlers<
  InvoiceOperation | InvoiceDeletion | PaymentOperation
> = {
  createInvoice: {
    ...invoiceHandler,
    labelKey: 'invoices:writes.createInvoice',
    buildRequest: ({ saleId, invoiceId, body }) =>
      buildCreationRequest(`/sales/${saleId}/invoice`, invoiceId, body),
    getEditRoute: ({ saleId }) => ({ name: 'InvoiceForm', params: { saleId } }),
  },
  updateInvoice: {
    ...invoiceHandler,
    labelKey: 'invoices:writes.updateInvoice',
    buildRequest: ({ saleId, body }) =>
      buildUpdateRequest(`/sales/${saleId}/invoice`, body),
    getEditRoute: ({ saleId, invoiceId }) => ({
      name: 'InvoiceForm',
      params: { saleId, invoiceId },
    }),
    setExpectedValues: setUpdateExpectations,
  },
  deleteInvoice: {
    ...invoiceHandler,
    labelKey: 'invoices:writes.deleteInvoice',
    getTarget: ({ saleId, invoiceId, otherSaleIds }) => ({
      ...createSalePartTarget(saleId, invoiceId),
      otherPartitionKeys: [...otherSaleIds, invoiceId],
    }),
    buildRequest: ({ invoiceId, expectedValues }) =>
      buildDeletionRequest(`/invoices/${invoiceId}`, expectedValues),
    storeResponse: storeInvoiceDeletion,
    setExpectedValues: setDeletionExpectations,
  },
  addPayment: {
    ...paymentHandler,
    labelKey: 'invoices:writes.addPayment',
    buildRequest: ({ invoiceId, paymentId, body }) =>
      buildCreationRequest(`/invoices/${invoiceId}/payments`, paymentId, body),
    getEditRoute: ({ invoiceId, paymentId }) => ({
      name: 'PaymentForm',
      params: { invoiceId, paymentId },
    }),
    setExpectedValues: setUpdateExpectations,
  },
  deletePayment: {
    ...paymentHandler,
    labelKey: 'invoices:writes.deletePayment',
    buildRequest: ({ invoiceId, paymentId }) =>
      buildDeletionRequest(`/invoices/${invoiceId}/payments/${paymentId}`),
  },
};

/** The write is ordered among those of every covered sale, and among the payments of every invoice that it changes. */
function getInvoiceTarget(operation: InvoiceOperation): WriteTarget {
  const { saleId, invoiceId, otherSaleIds = [], body } = operation;

  return {
    ...createSalePartTarget(saleId, invoiceId, [body.pdfKey, ...otherSaleIds]),
    otherPartitionKeys: [
      ...otherSaleIds,
      invoiceId,
      ...listSourceInvoiceIds(operation),
    ],
    isCreation: operation.type === 'createInvoice',
    requiresFile: true,
  };
}

function getPaymentTarget({
  type,
  invoiceId,
  paymentId,
}: PaymentOperation): WriteTarget {
  return {
    ...createRecordTarget('invoice', invoiceId, [invoiceId]),
    entityId: paymentId,
    isCreation: type === 'addPayment',
  };
}

function storePaymentResponse(
  queryClient: QueryClient,
  { invoiceId, paymentId }: PaymentOperation,
  payment: Payment | null,
): void {
  updateCachedPayments(queryClient, invoiceId, payments =>
    payment ? upsertById(payments, payment) : removeById(payments, paymentId),
  );
}
