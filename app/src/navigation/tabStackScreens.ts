// Each export is named after its route in TabStackParams.

export { SaleListScreen as SaleList } from '../features/sales/screens/SaleListScreen';
