import { useLinkedSaleQueries } from '@kulis/app/src/features/sales/hooks/useLinkedSaleQueries';
import {
  getLinkedSales,
  type LocalLinkedSale,
} from '@kulis/app/src/features/sales/linkedSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { readLocalSale } from '../rentalCharges';

interface Addition {
  link: LocalLinkedSale;
  /** Null while it is not on this phone. */
  sale: LocalSale | null;
}

/** Returns the rental's Added items sales at any depth, and fetches them. */
export function useAddedSales(rental: LocalSale): LocalSale[] {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();

  function listAdditions(parentSale: LocalSale): Addition[] {
    return getLinkedSales(parentSale, writes, queryClient, user)
      .followUpSales.filter(link => link.followUpKind === 'AddItems')
      .flatMap(link => {
        const sale = readLocalSale(link.id, writes, queryClient, user);
        return [{ link, sale }, ...(sale ? listAdditions(sale) : [])];
      });
  }

  const additions = listAdditions(rental);
  useLinkedSaleQueries(additions.map(({ link }) => link));
  return additions.flatMap(({ sale }) => sale ?? []);
}
