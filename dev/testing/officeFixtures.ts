import type { InvoiceListItem } from '@kulis/domain';
import type { LocalInvoice } from '@kulis/app/src/features/invoices/pendingInvoices';
import type { LocalPurchase } from '@kulis/app/src/features/purchases/pendingPurchases';

// In-memory records for unit tests of the app's rules. officeFactories creates real ones through the API.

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
    syncState: 'synced',
    ...fields,
  };
}

export function buildPurchase(
  fields: Partial<LocalPurchase> = {},
): LocalPurchase {
  return {
    id: 'purchase-1',
    saleId: null,
    projectName: 'Winter Tale',
    itemName: 'Brass lantern',
    quantity: 2,
    warehouseId: 'warehouse-1',
    warehouseName: 'Main warehouse',
    photoKey: 'photo-1',
    note: null,
    createdAt: '2027-01-10T09:00:00.000Z',
    syncState: 'synced',
    ...fields,
  };
}
