import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import { useUserServices } from '@kulis/app/src/services/contexts';

import type { LocalLinkedSale } from '../linkedSales';
import { createSaleDetailQuery } from '../queries';

/** Fetches these sales into the cache, and renders again when one of them changes. */
export function useLinkedSaleQueries(sales: LocalLinkedSale[]): void {
  const { api } = useUserServices();
  useQueries({
    queries: sales.map(({ id, saleNumber }) => ({
      ...createSaleDetailQuery(api, id),
      enabled: saleNumber !== null,
      notifyOnChangeProps: ['data' as const],
    })),
    subscribed: useIsFocused(),
  });
}
