import type { Pool } from 'pg';

import { foldName, type ItemSuggestion } from '@kulis/domain';

import { selectPurchasedItems } from './exampleRepository';
import { selectRentedItems } from './priceRepository';

/** Returns the rented items, followed by the purchased ones unless firmId is set. */
export async function listKnownItems(
  pool: Pool,
  firmId?: string,
): Promise<ItemSuggestion[]> {
  const rentedItems = await selectRentedItems(pool, firmId);
  if (firmId) {
    return rentedItems;
  }
  return removeDuplicateNames([
    ...rentedItems,
    ...(await selectPurchasedItems(pool)),
  ]);
}

/** Keeps the first item of each name. */
export function removeDuplicateNames<Item extends { itemName: string }>(
  items: Item[],
): Item[] {
  const itemsByName = new Map<string, Item>();
  for (const item of items) {
    const name = foldName(item.itemName);
    itemsByName.set(name, itemsByName.get(name) ?? item);
  }
  return [...itemsByName.values()];
}
