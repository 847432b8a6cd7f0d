// Each export is named after its route in TabStackParams.

export { ItemDetailScreen as ItemDetail } from '../features/catalog/screens/ItemDetailScreen';
export { ItemListScreen as ItemList } from '../features/catalog/screens/ItemListScreen';
export { FirmListScreen as FirmList } from '../features/directory/screens/FirmListScreen';
export { WarehouseListScreen as WarehouseList } from '../features/directory/screens/WarehouseListScreen';
export { QuoteFilesScreen as QuoteFiles } from '../features/documents/screens/QuoteFilesScreen';
export { ExpenseListScreen as ExpenseList } from '../features/expenses/screens/ExpenseListScreen';
export { FirmDetailScreen as FirmDetail } from '../features/firmDetail/screens/FirmDetailScreen';
export { InvoiceDetailScreen as InvoiceDetail } from '../features/invoices/screens/InvoiceDetailScreen';
export { InvoiceListScreen as InvoiceList } from '../features/invoices/screens/InvoiceListScreen';
export { ProjectScreen as Project } from '../features/projects/screens/ProjectScreen';
export { PurchaseListScreen as PurchaseList } from '../features/purchases/screens/PurchaseListScreen';
export { ReturnListScreen as ReturnList } from '../features/returns/screens/ReturnListScreen';
export { SaleDetailScreen as SaleDetail } from '../features/saleDetail/screens/SaleDetailScreen';
export { SaleHistoryScreen as SaleHistory } from '../features/saleHistory/screens/SaleHistoryScreen';
export { SaleLinesScreen as SaleLines } from '../features/saleLines/screens/SaleLinesScreen';
export { SaleListScreen as SaleList } from '../features/saleList/screens/SaleListScreen';
export { SaleNotesScreen as SaleNotes } from '../features/saleNotes/screens/SaleNotesScreen';
export { SettingsScreen as Settings } from '../features/settings/screens/SettingsScreen';
export { SummaryScreen as Summary } from '../features/summary/screens/SummaryScreen';
