import { weakMapMemoize } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';

import {
  type Availability,
  calculateAvailability,
  countUnitsByItem,
  type IsoDate,
  type User,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

import { getCachedItems } from './itemCache';
import {
  getKnownSales,
  getLocalBookings,
  mergeSaleRows,
  NEVER_FETCHED_MS,
} from './knownSales';
import { indexItemsByName, listFoldedNames } from './localItem';
import { listPendingItemOperations } from './pendingItems';
import type { ItemStocks } from './queries';

export type ItemAvailability = Availability & { ownedQuantity: number | null };

/** addedQuantity counts on top of the sale's lines. */
export type AvailabilityLookup = (
  itemName: string,
  addedQuantity: number,
) => ItemAvailability;

interface AvailabilitySources {
  /** The server's response for some of the names. */
  stocks: ItemStocks | undefined;
  queryClient: QueryClient;
  writes: PendingWrite[];
  user: User;
  today: IsoDate;
}

const indexStocks = weakMapMemoize((stocks: ItemStocks) =>
  indexItemsByName(stocks.items),
);
const countSaleUnits = weakMapMemoize((sale: LocalSale) =>
  countUnitsByItem(sale, getFoldedName),
);

/** Combines the server's bookings with this phone's sales and pending writes, for the dates of `sale`. */
export function createAvailabilityLookup(
  sale: LocalSale,
  { stocks, queryClient, writes, user, today }: AvailabilitySources,
): AvailabilityLookup {
  const knownSales = getKnownSales(queryClient, writes, user);
  const localBookings = getLocalBookings(knownSales);
  const { itemsByName } = getCachedItems(queryClient, writes);
  const editedItemIds = new Set<string | undefined>(
    listPendingItemOperations(writes).map(({ itemId }) => itemId),
  );

  return (itemName, addedQuantity) => {
    const foldedName = getFoldedName(itemName);
    const cachedItem = itemsByName.get(foldedName);
    // The response lacks a pending merge or owned quantity.
    const stock =
      stocks && !editedItemIds.has(cachedItem?.id)
        ? indexStocks(stocks).get(foldedName)
        : undefined;
    const item = stock ?? cachedItem;
    const names = item ? listFoldedNames(item) : [foldedName];
    const ownedQuantity = item?.ownedQuantity ?? null;
    const bookings = mergeSaleRows(
      stock?.bookings ?? [],
      names.flatMap(name => localBookings.get(name) ?? []),
      knownSales,
      stocks && stock ? stocks.requestedAtMs : NEVER_FETCHED_MS,
    );
    // The sale's own units matter only against an ownedQuantity, and counting them reads every line.
    const quantity =
      ownedQuantity === null
        ? 0
        : names.reduce(
            (sum, name) => sum + (countSaleUnits(sale).get(name) ?? 0),
            addedQuantity,
          );
    const { id: saleId, deliveryDate, returnDueDate } = sale;
    return {
      ...calculateAvailability(
        { ownedQuantity, bookings },
        { saleId, deliveryDate, returnDueDate, isOutstanding: false, quantity },
        today,
      ),
      ownedQuantity,
    };
  };
}
