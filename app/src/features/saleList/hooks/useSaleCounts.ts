import { useMemo } from 'react';

import { COUNTED_SALE_FILTERS, type SaleCounts } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { isSaleWrite } from '@kulis/app/src/features/sales/operations';
import { createSaleCountsQuery } from '@kulis/app/src/features/sales/queries';
import {
  buildSaleListItems,
  getAllCachedSales,
  matchesSaleFilters,
} from '@kulis/app/src/features/sales/saleListItems';
import { useToday } from '@kulis/app/src/hooks/useToday';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { useIsOnline, usePendingWrites } from '@kulis/app/src/store/hooks';

/** Offline, and while the server has not seen every write, the sales on this phone are counted. */
export function useSaleCounts(warehouseId: string | undefined): {
  counts: SaleCounts;
  refetch(): Promise<unknown>;
} {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const today = useToday();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useScreenQuery(
    createSaleCountsQuery(api, warehouseId, today),
  );

  const counts = useMemo(() => {
    const hasUnsentWrites = writes.some(
      write => isSaleWrite(write) && !write.failure,
    );
    if (data && isOnline && !error && !hasUnsentWrites) {
      return data;
    }
    const sales = buildSaleListItems(
      [...getAllCachedSales(queryClient).values()],
      writes,
      queryClient,
      user,
    );
    return Object.fromEntries(
      COUNTED_SALE_FILTERS.map(filter => [
        filter,
        sales.filter(sale =>
          matchesSaleFilters(sale, { warehouseId, filter }, today),
        ).length,
      ]),
    ) as SaleCounts;
  }, [data, isOnline, error, writes, queryClient, user, warehouseId, today]);

  return { counts, refetch };
}
