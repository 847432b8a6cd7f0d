import type { Invoice, InvoiceListItem } from '@kulis/domain';
import { getCachedListItems } from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { getCachedSaleDetails } from '@kulis/app/src/features/sales/saleCache';
import {
  type DraftHandlers,
  getDraftFields,
} from '@kulis/app/src/storage/draftHandler';

export const invoiceDraftHandlers: DraftHandlers = {
  /** recordId is the invoice of a correction, or the sale of a new invoice. */
  invoiceForm([recordId], draft, queryClient) {
    const invoice = [
      ...getCachedListItems<InvoiceListItem>(
        queryClient,
        QUERY_ROOTS.invoiceList,
      ),
      ...getCachedSaleDetails(queryClient).flatMap(sale => sale.invoice ?? []),
    ].find(({ id }) => id === recordId);
    const { saleId = recordId, invoiceNo } = {
      ...invoice,
      ...getDraftFields<Invoice>(draft),
    };
    return {
      labelKey: 'invoices:invoice',
      route: { name: 'InvoiceForm', params: { saleId } },
      partitionKey: saleId,
      subject: invoiceNo,
    };
  },
};
