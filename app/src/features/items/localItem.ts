import type { Item, ItemSuggestion, LastPrice } from '@kulis/domain';
import { getFoldedName } from '@kulis/app/src/utils/foldCache';

/** saleNumber is null while the sale is only on this phone. */
export type LocalPrice = Omit<LastPrice, 'firmId' | 'saleNumber'> & {
  saleNumber: number | null;
};

type ServerField = 'id' | 'outstandingQuantity' | 'lastUsedAt';

/** What this phone knows of an item. One that it knows only from a line or a purchase has no id. */
export interface LocalItem
  extends
    Omit<Item, ServerField | 'lastPrice'>,
    Partial<Pick<Item, ServerField>> {
  lastPrice: LocalPrice | null;
}

type NamedItem = Pick<Item, 'itemName' | 'aliases'>;

export function createLocalItem(
  knownItem: Omit<ItemSuggestion, 'lastPrice'> & Pick<LocalItem, 'lastPrice'>,
): LocalItem {
  return {
    id: knownItem.itemId,
    itemName: knownItem.itemName,
    aliases: knownItem.aliases ?? [],
    ownedQuantity: knownItem.ownedQuantity ?? null,
    coverPhotoKey: knownItem.examplePhotoKey,
    lastPrice: knownItem.lastPrice,
    listPrice: knownItem.listPrice ?? null,
    replacementValue: knownItem.replacementValue ?? null,
    isRetired: false,
  };
}

/** Equals listItemNames(item), but is fast enough for thousands of items. */
export function listFoldedNames({ itemName, aliases }: NamedItem): string[] {
  return [getFoldedName(itemName), ...aliases];
}

/** Maps every folded name to its item. An item has more aliases than an outdated copy of one that it has absorbed. */
export function indexItemsByName<Entry extends NamedItem>(
  items: Entry[],
): Map<string, Entry> {
  const itemsByName = new Map(
    items.map(item => [getFoldedName(item.itemName), item]),
  );
  const aliasedItems = items
    .filter(item => item.aliases.length > 0)
    .sort((left, right) => left.aliases.length - right.aliases.length);
  for (const item of aliasedItems) {
    listFoldedNames(item).forEach(name => itemsByName.set(name, item));
  }
  return itemsByName;
}
