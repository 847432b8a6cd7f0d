import type { QueryClient } from '@tanstack/react-query';

import type { LinkedSale, SaleState, User } from '@kulis/domain';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { upsertById } from '@kulis/app/src/utils/collections';

import type { LocalSale } from './localSale';
import { getCachedSale } from './saleCache';
import { buildSaleListItems } from './saleListItems';

export type LocalLinkedSale = Pick<SaleState, keyof LinkedSale>;

export interface LinkedSales {
  parentSale: LocalLinkedSale | null;
  followUpSales: LocalLinkedSale[];
}

/** Returns the sale's parent and follow-ups with writes, the whole queue, applied. */
export function getLinkedSales(
  sale: LocalSale,
  writes: PendingWrite[],
  queryClient: QueryClient,
  author: User,
): LinkedSales {
  const pendingSales = buildSaleListItems([], writes, queryClient, author);
  const deletedSaleIds = writes
    .filter(
      ({ operation, failure }) => operation.type === 'deleteSale' && !failure,
    )
    .map(write => write.partitionKey);
  // A follow-up has no parentSale until it is first fetched.
  const cachedParent = sale.parentSaleId
    ? getCachedSale(queryClient, sale.parentSaleId)
    : null;
  return {
    parentSale:
      pendingSales.find(({ id }) => id === sale.parentSaleId) ??
      sale.parentSale ??
      cachedParent,
    followUpSales: pendingSales
      .filter(({ parentSaleId }) => parentSaleId === sale.id)
      .reduce<LocalLinkedSale[]>(upsertById, sale.followUpSales)
      .filter(({ id }) => !deletedSaleIds.includes(id)),
  };
}
