/** Replaces the item that has newItem's id, or appends newItem. */
export function upsertById<Item extends { id: string }>(
  items: Item[],
  newItem: Item,
): Item[] {
  const isListed = items.some(item => item.id === newItem.id);
  return isListed
    ? items.map(item => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}

export function removeById<Item extends { id: string }>(
  items: Item[],
  itemId: string,
): Item[] {
  return items.filter(item => item.id !== itemId);
}

/** Keeps the order of the items, and orders the groups by their first item. */
export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
