import { foldName } from '@kulis/domain';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { listFoldedNames, type LocalItem } from './localItem';
import type { ItemOperation } from './writeHandlers';

export function listPendingItemOperations(
  writes: PendingWrite[],
): ItemOperation[] {
  return writes
    .filter(write => write.partitionType === 'item' && !write.failure)
    .map(write => write.operation as ItemOperation);
}

/** Returns the item as it will be once the operation is sent. One that the item already contains has no second effect. */
export function applyItemOperation(
  item: LocalItem,
  operation: ItemOperation,
): LocalItem {
  switch (operation.type) {
    case 'updateItem':
    case 'retireItem': {
      const {
        itemName,
        ownedQuantity = null,
        isRetired,
      } = { ...item, ...operation.body };
      return addAliases(
        { ...item, itemName, ownedQuantity, isRetired },
        listFoldedNames(item),
      );
    }
    case 'mergeItem': {
      const { sourceItem } = operation;
      return {
        ...addAliases(item, listFoldedNames(sourceItem)),
        ownedQuantity: item.ownedQuantity ?? sourceItem.ownedQuantity,
      };
    }
    case 'removeItemPhoto':
      return item.coverPhotoKey === operation.photoKey
        ? { ...item, coverPhotoKey: null }
        : item;
  }
}

function addAliases(item: LocalItem, foldedNames: string[]): LocalItem {
  const aliases = new Set([...item.aliases, ...foldedNames]);
  aliases.delete(foldName(item.itemName));
  return { ...item, aliases: [...aliases] };
}
