// Each export is named after its route in ModalParams.

export { SaleFormScreen as SaleForm } from '../features/sales/screens/SaleFormScreen';
export { PendingChangesScreen as PendingChanges } from '../features/syncStatus/screens/PendingChangesScreen';
