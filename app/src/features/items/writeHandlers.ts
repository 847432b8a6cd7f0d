import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  Item,
  ItemChanges,
  ItemDetail,
  ItemMergeInput,
} from '@kulis/domain';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type { WriteTarget } from '@kulis/app/src/sync/pendingWrite';
import {
  buildDeletionRequest,
  buildUpdateRequest,
  createRecordTarget,
  setUpdateExpectations,
  type WriteHandlers,
} from '@kulis/app/src/sync/writeHandler';

export type ItemOperation = { itemId: string } & (
  | { type: 'updateItem'; body: ItemChanges }
  // Also restores. A type of its own, so that it does not replace a rejected edit.
  | {
      type: 'retireItem';
      body: Pick<ItemChanges, 'isRetired' | 'expectedValues'>;
    }
  // itemId is the target, so that its later edits are sent after the merge.
  | {
      type: 'mergeItem';
      sourceItem: Pick<Item, 'id' | 'itemName' | 'aliases' | 'ownedQuantity'>;
      body: ItemMergeInput;
    }
  | { type: 'removeItemPhoto'; photoKey: string }
);

/** Screens read an item through getCachedItems, where this copy replaces the older ones. */
function storeItem(
  queryClient: QueryClient,
  _operation: ItemOperation,
  item: Item,
): void {
  queryClient.setQueryData([QUERY_ROOTS.editedItem, item.id], item);
  queryClient.removeQueries({
    queryKey: [QUERY_ROOTS.itemStocks],
    type: 'inactive',
  });
}

const itemHandler = {
  icon: 'view-grid-outline',
  getTarget: ({ itemId }: ItemOperation): WriteTarget =>
    createRecordTarget('item', itemId),
  storeResponse: storeItem,
  listAffectedQueryKeys: (): QueryKey[] => [
    [QUERY_ROOTS.itemList],
    [QUERY_ROOTS.itemDetail],
    [QUERY_ROOTS.itemStocks],
    [QUERY_ROOTS.knownItems],
  ],
} as const;

export const itemWriteHandlers: WriteHandlers<ItemOperation> = {
  updateItem: {
    ...itemHandler,
    labelKey: 'items:writes.updateItem',
    buildRequest: ({ itemId, body }) =>
      buildUpdateRequest(`/items/${itemId}`, body),
    getEditRoute: ({ itemId }) => ({ name: 'ItemForm', params: { itemId } }),
    setExpectedValues: setUpdateExpectations,
  },
  retireItem: {
    ...itemHandler,
    labelKey: 'items:writes.updateItem',
    buildRequest: ({ itemId, body }) =>
      buildUpdateRequest(`/items/${itemId}`, body),
  },
  mergeItem: {
    ...itemHandler,
    labelKey: 'items:writes.mergeItem',
    getTarget: ({ itemId, sourceItem }) => ({
      ...createRecordTarget('item', itemId, [sourceItem.id]),
      // A rejected merge must not block the target's edits or be replaced by another merge into it.
      entityId: `${sourceItem.id}/merge`,
    }),
    buildRequest: ({ sourceItem, body }) => ({
      method: 'POST',
      path: `/items/${sourceItem.id}/merge`,
      body,
    }),
    setExpectedValues: setUpdateExpectations,
  },
  removeItemPhoto: {
    ...itemHandler,
    labelKey: 'items:writes.removeItemPhoto',
    getTarget: ({ itemId, photoKey }) => ({
      ...createRecordTarget('item', itemId),
      entityId: `${itemId}/${photoKey}`,
    }),
    buildRequest: ({ itemId, photoKey }) =>
      buildDeletionRequest(`/items/${itemId}/photos/${photoKey}`),
    storeResponse(queryClient, operation, item: Item) {
      const queryKey = [QUERY_ROOTS.itemDetail, item.id];
      queryClient.setQueryData<ItemDetail | null>(
        queryKey,
        detail =>
          detail && {
            ...detail,
            photoKeys: detail.photoKeys.filter(
              key => key !== operation.photoKey,
            ),
          },
        // Its bookings are as old as before.
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
      );
      storeItem(queryClient, operation, item);
    },
  },
};
