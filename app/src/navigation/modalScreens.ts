// Each export is named after its route in ModalParams.

export { CompanyProfileFormScreen as CompanyProfileForm } from '../features/companyProfile/screens/CompanyProfileFormScreen';
export { FirmFormScreen as FirmForm } from '../features/directory/screens/FirmFormScreen';
export { WarehouseFormScreen as WarehouseForm } from '../features/directory/screens/WarehouseFormScreen';
export { ExpenseCopyScreen as ExpenseCopy } from '../features/expenses/screens/ExpenseCopyScreen';
export { ExpenseFormScreen as ExpenseForm } from '../features/expenses/screens/ExpenseFormScreen';
export { InvoiceFormScreen as InvoiceForm } from '../features/invoices/screens/InvoiceFormScreen';
export { PaymentFormScreen as PaymentForm } from '../features/invoices/screens/PaymentFormScreen';
export { PhotoSaleScreen as PhotoSale } from '../features/photoSale/screens/PhotoSaleScreen';
export { PhotoSearchScreen as PhotoSearch } from '../features/photoSearch/screens/PhotoSearchScreen';
export { PhotoViewerScreen as PhotoViewer } from '../features/photoViewer/screens/PhotoViewerScreen';
export { ProjectFormScreen as ProjectForm } from '../features/projects/screens/ProjectFormScreen';
export { PurchaseFormScreen as PurchaseForm } from '../features/purchases/screens/PurchaseFormScreen';
export { ReturnCameraScreen as ReturnCamera } from '../features/returns/screens/ReturnCameraScreen';
export { ReturnCheckScreen as ReturnCheck } from '../features/returns/screens/ReturnCheckScreen';
export { ReturnLineFormScreen as ReturnLineForm } from '../features/returns/screens/ReturnLineFormScreen';
export { ApprovalFormScreen as ApprovalForm } from '../features/saleDetail/screens/ApprovalFormScreen';
export { SaleFormScreen as SaleForm } from '../features/saleForm/screens/SaleFormScreen';
export { SaleLineFormScreen as SaleLineForm } from '../features/saleLines/screens/SaleLineFormScreen';
export { SaleNoteFormScreen as SaleNoteForm } from '../features/saleNotes/screens/SaleNoteFormScreen';
export { PricingFormScreen as PricingForm } from '../features/salePricing/screens/PricingFormScreen';
export { PasswordFormScreen as PasswordForm } from '../features/settings/screens/PasswordFormScreen';
export { HandoverScreen as Handover } from '../features/signatures/screens/HandoverScreen';
export { PendingChangesScreen as PendingChanges } from '../features/syncStatus/screens/PendingChangesScreen';
