import type { Invoice } from '@kulis/domain';
import type { ModalParams } from '@kulis/app/src/navigation/modalRoutes';
import {
  type DraftDescription,
  type DraftHandlers,
  getDraftFields,
} from '@kulis/app/src/storage/draftHandler';

import { getCachedInvoices } from './invoiceCache';

type FormParams = ModalParams['InvoiceForm'];

/** The key holds every parameter of the form, so that Pending changes opens it with the same sales ticked. */
export function getInvoiceDraftKey({
  saleId,
  invoiceId,
  sourceInvoiceId,
  additionalSaleIds = [],
}: FormParams): string {
  if (sourceInvoiceId) {
    return `invoiceMoveForm/${saleId}/${sourceInvoiceId}`;
  }
  return ['invoiceForm', invoiceId ?? saleId, ...additionalSaleIds].join('/');
}

function describeInvoiceDraft(
  params: FormParams,
  invoiceNo: string | undefined,
): DraftDescription {
  return {
    labelKey: 'invoices:invoice',
    route: { name: 'InvoiceForm', params },
    partitionKey: params.saleId,
    subject: invoiceNo,
  };
}

export const invoiceDraftHandlers: DraftHandlers = {
  /** recordId is the invoice of a correction, or the sale of a new invoice. */
  invoiceForm([recordId, ...additionalSaleIds], draft, queryClient) {
    const {
      id: invoiceId,
      saleId = recordId,
      invoiceNo,
    } = {
      ...getCachedInvoices(queryClient).get(recordId),
      ...getDraftFields<Invoice>(draft),
    };
    return describeInvoiceDraft(
      { saleId, invoiceId, additionalSaleIds },
      invoiceNo,
    );
  },
  invoiceMoveForm: ([saleId, sourceInvoiceId], draft) =>
    describeInvoiceDraft(
      { saleId, sourceInvoiceId },
      getDraftFields<Invoice>(draft).invoiceNo,
    ),
  paymentForm: ([invoiceId], _draft, queryClient) => ({
    labelKey: 'invoices:writes.addPayment',
    route: { name: 'PaymentForm', params: { invoiceId } },
    subject: getCachedInvoices(queryClient).get(invoiceId)?.invoiceNo,
  }),
};
