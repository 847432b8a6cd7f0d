// Each export is named after its route in ModalParams.

export { ApprovalFormScreen as ApprovalForm } from '../features/sales/screens/ApprovalFormScreen';
export { SaleFormScreen as SaleForm } from '../features/sales/screens/SaleFormScreen';
export { PendingChangesScreen as PendingChanges } from '../features/syncStatus/screens/PendingChangesScreen';
