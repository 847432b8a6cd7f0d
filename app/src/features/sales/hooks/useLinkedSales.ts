import { useMemo } from 'react';

import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { getLinkedSales, type LinkedSales } from '../linkedSales';
import type { LocalSale } from '../localSale';

export function useLinkedSales(sale: LocalSale): LinkedSales {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  return useMemo(
    () => getLinkedSales(sale, writes, queryClient, user),
    [sale, writes, queryClient, user],
  );
}
