import { useMemo } from 'react';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import type { SaleDetail } from '@kulis/domain';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { describeDrafts } from '@kulis/app/src/storage/draftHandler';
import { useAppSelector } from '@kulis/app/src/store/hooks';
import { selectUserDataIgnoringTyping } from '@kulis/app/src/store/userData';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { findBlockedWrites } from '@kulis/app/src/sync/writeOrder';
import {
  omitAttachedUploads,
  selectUnsentWrites,
} from '@kulis/app/src/sync/writeReferences';

import {
  findUneditableSale,
  listCandidateSaleIds,
  type UneditableSale,
} from '../uneditableSales';

/** Each unsent write is in uneditableSales, failedWrites or queuedWrites, except the failed upload of a failed write. */
interface SyncStatus {
  uneditableSales: UneditableSale[];
  failedWrites: PendingWrite[];
  queuedWrites: PendingWrite[];
  blockedWrites: Set<PendingWrite>;
}

export function useSyncStatus(): SyncStatus {
  const unsentWrites = useAppSelector(selectUnsentWrites);
  const uneditableSales = useUneditableSales();
  return useMemo(() => {
    const orphanedWrites = new Set<PendingWrite>(
      uneditableSales.flatMap(sale => sale.writes),
    );
    const writes = unsentWrites.filter(write => !orphanedWrites.has(write));
    return {
      uneditableSales,
      failedWrites: omitAttachedUploads(writes.filter(write => write.failure)),
      queuedWrites: writes.filter(write => !write.failure),
      blockedWrites: findBlockedWrites(unsentWrites),
    };
  }, [unsentWrites, uneditableSales]);
}

function useUneditableSales(): UneditableSale[] {
  const services = useUserServices();
  const { writes, drafts } = useAppSelector(selectUserDataIgnoringTyping);
  const saleIds = useMemo(
    () => listCandidateSaleIds(writes, describeDrafts(services, drafts)),
    [services, writes, drafts],
  );
  const cachedSales = useQueries({
    queries: saleIds.map(saleId => ({
      ...createSaleDetailQuery(services.api, saleId),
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
