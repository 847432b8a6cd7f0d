import { useMemo } from 'react';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { SaleDetail } from '@kulis/domain';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector, usePendingWrites } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import {
  omitAttachedUploads,
  selectUnsentWrites,
} from '@kulis/app/src/sync/unsentWork';
import { findBlockedWrites } from '@kulis/app/src/sync/writeOrder';

import {
  findUneditableSale,
  listCandidateSaleIds,
  type UneditableSale,
} from '../uneditableSales';

/** Each unsent write is in uneditableSales, failedWrites or waitingWrites, except the failed upload of a failed write. */
export interface SyncStatus {
  uneditableSales: UneditableSale[];
  failedWrites: PendingWrite[];
  waitingWrites: PendingWrite[];
  blockedWrites: Set<PendingWrite>;
}

export function useSyncStatus(): SyncStatus {
  const unsentWrites = useAppSelector(selectUnsentWrites);
  const uneditableSales = useUneditableSales();
  return useMemo(() => {
    const orphanedWrites = new Set(
      uneditableSales.flatMap(sale => sale.writes),
    );
    const writes = unsentWrites.filter(write => !orphanedWrites.has(write));
    return {
      uneditableSales,
      failedWrites: omitAttachedUploads(writes.filter(write => write.failure)),
      waitingWrites: writes.filter(write => !write.failure),
      blockedWrites: findBlockedWrites(unsentWrites),
    };
  }, [unsentWrites, uneditableSales]);
}

function useUneditableSales(): UneditableSale[] {
  const { api } = useUserServices();
  const writes = usePendingWrites();
  const drafts = useAppSelector(state => state.drafts);
  const saleIds = useMemo(
    () => listCandidateSaleIds({ writes, drafts }),
    [writes, drafts],
  );
  const cachedSales = useQueries({
    queries: saleIds.map(saleId => ({
      ...createSaleDetailQuery(api, saleId),
      enabled: false,
    })),
    combine: listQueryData,
  });
  return useMemo(
    () =>
      saleIds.flatMap(
        (saleId, index) =>
          findUneditableSale({ writes, drafts }, saleId, cachedSales[index]) ??
          [],
      ),
    [saleIds, writes, drafts, cachedSales],
  );
}

function listQueryData(
  queries: UseQueryResult<SaleDetail | null>[],
): (SaleDetail | null | undefined)[] {
  return queries.map(query => query.data);
}
