import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  compareSaleNumbers,
  type SaleLine,
  splitSearchTerms,
} from '@kulis/domain';
import type { CachedItems } from '@kulis/app/src/features/items/itemCache';
import {
  createLocalItem,
  listFoldedNames,
  type LocalItem,
} from '@kulis/app/src/features/items/localItem';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { listSaleItems } from '@kulis/app/src/features/suggestions/knownItems';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { groupItems } from '@kulis/app/src/utils/collections';
import { getFoldedName, getSearchText } from '@kulis/app/src/utils/foldCache';

type ItemEntry = [foldedName: string, item: LocalItem];

const listSaleEntries = weakMapMemoize((sale: LocalSale) =>
  listSaleItems(sale)
    .filter(item => !item.isService)
    .map((item): ItemEntry => [item.foldedName, createLocalItem(item)]),
);

function listPurchaseEntries({ operation }: PendingWrite): ItemEntry[] {
  if (operation.type !== 'createPurchase') {
    return [];
  }
  const { itemName, photoKey } = operation.body;
  return [
    [
      getFoldedName(itemName),
      createLocalItem({ itemName, examplePhotoKey: photoKey, lastPrice: null }),
    ],
  ];
}

/** Returns, by folded name, the items that these sales or the unsent purchases name and that cachedItems lacks. */
export function indexUncachedItems(
  sales: LocalSale[],
  writes: PendingWrite[],
  cachedItems: CachedItems,
): Map<string, LocalItem> {
  const itemsByName = new Map<string, LocalItem>();
  const entries = [
    ...[...sales]
      .sort(compareNewestFirst)
      .flatMap(sale => listSaleEntries(sale)),
    ...writes.flatMap(listPurchaseEntries),
  ];
  for (const [foldedName, item] of entries) {
    if (
      !cachedItems.itemsByName.has(foldedName) &&
      !itemsByName.has(foldedName)
    ) {
      itemsByName.set(foldedName, item);
    }
  }
  return itemsByName;
}

/** Returns the sales that have pending writes, each with only the lines that the server may lack. */
export function selectUnsentLines(
  sales: LocalSale[],
  writes: PendingWrite[],
): LocalSale[] {
  const writtenIds = new Set(
    writes.flatMap(write => [write.partitionKey, write.entityId]),
  );
  return sales
    .filter(sale => writtenIds.has(sale.id))
    .map(sale =>
      sale.saleNumber === null
        ? sale
        : {
            ...sale,
            lines: sale.lines.filter(line => writtenIds.has(line.id)),
          },
    );
}

export function compareNewestFirst(
  left: Pick<LocalSale, 'saleNumber'>,
  right: Pick<LocalSale, 'saleNumber'>,
): number {
  return compareSaleNumbers(right, left);
}

const getItemSearchText = weakMapMemoize(({ itemName, aliases }: LocalItem) =>
  [itemName, ...aliases].map(getSearchText).join(' '),
);

export function searchItems(items: LocalItem[], search: string): LocalItem[] {
  const terms = splitSearchTerms(search);
  return items.filter(item =>
    terms.every(term => getItemSearchText(item).includes(term)),
  );
}

const groupLinesByName = weakMapMemoize((lines: SaleLine[]) =>
  groupItems(
    lines.filter(line => !line.isService),
    line => getFoldedName(line.itemName),
  ),
);

/** Returns the sale's lines under any name of the item. */
export function listItemLines(sale: LocalSale, item: LocalItem): SaleLine[] {
  return listFoldedNames(item).flatMap(
    name => groupLinesByName(sale.lines).get(name) ?? [],
  );
}
