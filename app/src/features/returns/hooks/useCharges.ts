import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { readRentalCharges, type RentalCharges } from '../rentalCharges';

/** Fetches the rental's charges, and renders again when one of them changes. */
export function useCharges(rental: LocalSale): RentalCharges {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const rentalCharges = readRentalCharges(rental, writes, queryClient, user);
  useQueries({
    queries: rentalCharges.charges.map(({ id, saleNumber }) => ({
      ...createSaleDetailQuery(api, id),
      enabled: saleNumber !== null,
      notifyOnChangeProps: ['data' as const],
    })),
    subscribed: useIsFocused(),
  });
  return rentalCharges;
}
