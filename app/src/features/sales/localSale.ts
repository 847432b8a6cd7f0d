import type {
  SaleDetail,
  SaleHeader,
  SaleState,
  SaleWithParts,
} from '@kulis/domain';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';

/** A sale with its pending writes applied. */
export type LocalSale = SaleWithParts;

export type SaleListItem = SaleState & { syncState: SyncState };

export const EMPTY_SALE_PARTS: Omit<SaleDetail, keyof SaleHeader> = {
  lines: [],
  returnCheck: null,
  invoice: null,
  parentSale: null,
  followUpSales: [],
};
