import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { usePhotoDrafts } from '@kulis/app/src/features/sales/photoDrafts';
import { useToday } from '@kulis/app/src/hooks/useToday';
import { useCurrentUser } from '@kulis/app/src/services/contexts';

import type { SaleActionContext } from '../saleActions';

export function useSaleActionContext(sale: LocalSale): SaleActionContext {
  const { parentSale } = useLinkedSales(sale);
  const today = useToday();
  return {
    sale,
    isManager: useCurrentUser().isManager,
    photoDraftCount: usePhotoDrafts(sale.id).length,
    isDeliveryDue:
      sale.deliveryDate <= today || parentSale?.status === 'OnRent',
  };
}
