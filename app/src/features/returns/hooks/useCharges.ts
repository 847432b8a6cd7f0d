import { useLinkedSaleQueries } from '@kulis/app/src/features/sales/hooks/useLinkedSaleQueries';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { readRentalCharges, type RentalCharges } from '../rentalCharges';

/** Fetches the rental's charges, and renders again when one of them changes. */
export function useCharges(rental: LocalSale): RentalCharges {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const rentalCharges = readRentalCharges(rental, writes, queryClient, user);
  useLinkedSaleQueries(rentalCharges.charges);
  return rentalCharges;
}
