import type { InvoiceListItem } from '@kulis/domain';
import type { LocalInvoice } from '@kulis/app/src/features/invoices/pendingInvoices';

export function buildInvoice(
  fields: Partial<InvoiceListItem> = {},
): InvoiceListItem & LocalInvoice {
  return {
    id: 'invoice-1',
    saleId: 'sale-1',
    invoiceNo: 'INV-1',
    invoiceDate: '2027-02-01',
    amount: '350.00',
    pdfKey: 'pdf-1',
    saleNumber: 1,
    firmName: 'Işık Film',
    projectName: 'Winter Tale',
    approvedAmount: '350.00',
    firmId: 'firm-1',
    sales: [
      {
        id: 'sale-1',
        saleNumber: 1,
        status: 'Invoiced',
        projectName: 'Winter Tale',
        approvedAmount: '350.00',
      },
    ],
    syncState: 'synced',
    ...fields,
  };
}
