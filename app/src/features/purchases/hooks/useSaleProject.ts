import { useState } from 'react';

import {
  buildSaleListItems,
  getAllCachedSales,
} from '@kulis/app/src/features/sales/saleListItems';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';

import type { ProjectChoice } from '../purchaseForm';

/** Returns the project of the sale that the screen was opened from, which is therefore on this phone. */
export function useSaleProject(
  saleId: string | undefined,
): ProjectChoice | null {
  const { queryClient, writeQueue } = useUserServices();
  const user = useCurrentUser();
  const [sale] = useState(() => {
    if (!saleId) {
      return undefined;
    }
    const cachedSales = [...getAllCachedSales(queryClient).values()];
    return buildSaleListItems(
      cachedSales,
      writeQueue.getWrites(),
      queryClient,
      user,
    ).find(({ id }) => id === saleId);
  });
  return sale ? { ...sale, saleId: sale.id } : null;
}
