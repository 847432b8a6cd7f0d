import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';

import type { SaleLine } from '@kulis/domain';
import { useLinkedSales } from '@kulis/app/src/features/sales/hooks/useLinkedSales';
import type { LocalLinkedSale } from '@kulis/app/src/features/sales/linkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { applySaleWrites } from '@kulis/app/src/features/sales/pendingSale';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

interface Charges {
  charges: LocalLinkedSale[];
  /** The lines of the charges that are on this phone. */
  chargedLines: SaleLine[];
  isEveryChargeLoaded: boolean;
}

/** Returns the sale's uncancelled charges for damage and loss, with their pending writes applied. */
export function useCharges(sale: LocalSale): Charges {
  const { api } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const charges = useLinkedSales(sale).followUpSales.filter(
    ({ followUpKind, status }) =>
      followUpKind === 'DamageCharge' && status !== 'Cancelled',
  );
  const results = useQueries({
    queries: charges.map(({ id, saleNumber }) => ({
      ...createSaleDetailQuery(api, id),
      enabled: saleNumber !== null,
    })),
    subscribed: useIsFocused(),
  });
  const details = charges.map(({ id }, index) =>
    applySaleWrites(
      results[index].data ?? null,
      writes.filter(write => write.partitionKey === id),
      user,
    ),
  );
  return {
    charges,
    chargedLines: details.flatMap(detail => detail?.lines ?? []),
    isEveryChargeLoaded: !details.includes(null),
  };
}
