import { useMemo, useState } from 'react';

import { canEditLines, type User } from '@kulis/domain';
import { useScreenQuery } from '@kulis/app/src/api/queryHooks';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { isSaleWrite } from '@kulis/app/src/features/sales/operations';
import { applySaleWrites } from '@kulis/app/src/features/sales/pendingSale';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import {
  buildSaleListItems,
  getAllCachedSales,
} from '@kulis/app/src/features/sales/saleListItems';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import type { UserServices } from '@kulis/app/src/services/userServices';
import { groupWrites } from '@kulis/app/src/sync/pendingWrite';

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
  const writesBySaleId = groupWrites(
    writeQueue.getWrites().filter(isSaleWrite),
    'partitionKey',
  );
  const cachedSaleIds = queryClient
    .getQueriesData({ queryKey: [QUERY_ROOTS.saleDetail] })
    .map(([[, saleId]]) => saleId as string);
  return [...new Set([...cachedSaleIds, ...writesBySaleId.keys()])]
    .flatMap(
      saleId =>
        applySaleWrites(
          getCachedSale(queryClient, saleId),
          writesBySaleId.get(saleId) ?? [],
          user,
        ) ?? [],
    )
    .filter(sale => canEditLines(sale.status))
    .reverse();
}
