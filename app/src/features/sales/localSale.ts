import type { SaleDetail, SaleHeader } from '@kulis/domain';
import type { SyncState } from '@kulis/app/src/sync/pendingWrite';

/** The server assigns these, so they are null while a new sale or a new firm is only on this phone. */
interface ServerAssignedFields {
  saleNumber: number | null;
  firmId: string | null;
}

/** A sale's header with its pending writes applied. */
export type LocalSaleHeader = Omit<SaleHeader, keyof ServerAssignedFields> &
  ServerAssignedFields;

/** A sale with its pending writes applied. */
export type LocalSale = Omit<SaleDetail, keyof ServerAssignedFields> &
  ServerAssignedFields;

export type SaleListItem = LocalSaleHeader & { syncState: SyncState };

export const EMPTY_SALE_PARTS: Omit<SaleDetail, keyof SaleHeader> = {
  lines: [],
  returnCheck: null,
  invoice: null,
  parentSale: null,
  followUpSales: [],
};
