import type { Pool } from 'pg';

import { foldName, type ItemSuggestion } from '@kulis/domain';

import { refreshItems } from '../items/refresh';
import { selectFirmItems, selectRecentItems } from './knownItemRepository';

export async function listKnownItems(
  pool: Pool,
  firmId?: string,
): Promise<ItemSuggestion[]> {
  await refreshItems(pool);
  return firmId ? selectFirmItems(pool, firmId) : selectRecentItems(pool);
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
