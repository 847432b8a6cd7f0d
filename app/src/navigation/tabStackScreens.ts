// Each export is named after its route in TabStackParams.

export { SaleDetailScreen as SaleDetail } from '../features/sales/screens/SaleDetailScreen';
export { SaleListScreen as SaleList } from '../features/sales/screens/SaleListScreen';
