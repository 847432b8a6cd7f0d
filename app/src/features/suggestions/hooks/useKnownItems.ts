import { useMemo, useState } from 'react';

import { canEditLines, type User } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { getKnownSales } from '@kulis/app/src/features/items/knownSales';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import {
  buildSaleListItems,
  getAllCachedSales,
} from '@kulis/app/src/features/sales/saleListItems';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import type { UserServices } from '@kulis/app/src/services/userServices';

import {
  createKnownItem,
  type KnownItem,
  listSaleItems,
  mergeKnownItems,
} from '../knownItems';
import { createKnownItemsQuery } from '../queries';

/** Returns every item name that this phone knows: those of the sale, then its firm's, then the others. */
export function useKnownItems(sale: LocalSale): KnownItem[] {
  const services = useUserServices();
  const user = useCurrentUser();
  const [cancelledSaleNumbers] = useState(() =>
    findCancelledSaleNumbers(services, user),
  );
  const allServerItems = useServerItems(undefined, true, cancelledSaleNumbers);
  const firmServerItems = useServerItems(
    sale.firmId ?? undefined,
    sale.firmId !== null,
    cancelledSaleNumbers,
  );
  // Read once: the user cannot edit another sale while this one is open.
  const [localItems] = useState(() => {
    const otherSales = listEditableSales(services, user).filter(
      ({ id }) => id !== sale.id,
    );
    const firmSales = otherSales.filter(
      ({ firmName }) => firmName === sale.firmName,
    );
    return {
      firmItems: firmSales.flatMap(firmSale => listSaleItems(firmSale)),
      allItems: otherSales.flatMap(otherSale => listSaleItems(otherSale)),
    };
  });

  return useMemo(
    () =>
      mergeKnownItems(
        [
          ...listSaleItems(sale, { isFromOpenSale: true }),
          ...localItems.firmItems,
          ...firmServerItems,
          ...localItems.allItems,
          ...allServerItems,
        ],
        sale.firmName,
      ),
    [sale, localItems, firmServerItems, allServerItems],
  );
}

/** The cached response can be older than a cancellation, whose prices are then left out. */
function useServerItems(
  firmId: string | undefined,
  isEnabled: boolean,
  cancelledSaleNumbers: Set<number | null>,
): KnownItem[] {
  const { api } = useUserServices();
  const { data } = useScreenQuery({
    ...createKnownItemsQuery(api, firmId),
    enabled: isEnabled,
  });
  return useMemo(
    () =>
      (isEnabled && data ? data.items : []).map(item =>
        createKnownItem(
          item.lastPrice && cancelledSaleNumbers.has(item.lastPrice.saleNumber)
            ? { ...item, lastPrice: null }
            : item,
        ),
      ),
    [isEnabled, data, cancelledSaleNumbers],
  );
}

function findCancelledSaleNumbers(
  { queryClient, writeQueue }: UserServices,
  user: User,
): Set<number | null> {
  const sales = buildSaleListItems(
    [...getAllCachedSales(queryClient).values()],
    writeQueue.getWrites(),
    queryClient,
    user,
  );
  return new Set(
    sales
      .filter(sale => sale.status === 'Cancelled')
      .map(sale => sale.saleNumber),
  );
}

/** Returns the sales on this phone whose lines can be newer than the cached known items, last added first. */
function listEditableSales(
  { queryClient, writeQueue }: UserServices,
  user: User,
): LocalSale[] {
  return getKnownSales(queryClient, writeQueue.getWrites(), user)
    .sales.filter(sale => canEditLines(sale.status))
    .reverse();
}
