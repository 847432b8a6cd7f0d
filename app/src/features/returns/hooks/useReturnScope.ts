import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { isAddedSale, isOutstanding, type SaleState } from '@kulis/domain';
import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import { useProjectSales } from '@kulis/app/src/features/sales/hooks/useProjectSales';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import { useSaleDetails } from '@kulis/app/src/features/sales/hooks/useSaleDetails';
import type { ReturnParams } from '@kulis/app/src/navigation/modalRoutes';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { collectDraftSaleIds } from '../returnDrafts';
import { buildReturnScope, type ReturnScope } from '../returnScope';

interface ReturnScopeState {
  /** Null while there is no sale to list. QueryFallback shows why. */
  scope: ReturnScope | null;
  query: QueryStatus;
  /** How many deliveries a project-wide return leaves out, because their lines are not on this phone. */
  unloadedCount: number;
}

/** Returns the deliveries that are out, were out when the screen opened, or have unsent results; oldest first. */
function useOpenDeliveries(
  projectSales: SaleState[],
  includesDrafts: boolean,
): SaleState[] {
  const [openedAt] = useState(() => new Date().toISOString());
  return useAppSelector(({ drafts, writeQueue }) => {
    const unsentSaleIds = new Set([
      ...(includesDrafts ? collectDraftSaleIds(drafts) : []),
      ...writeQueue.writes
        .filter(
          write => write.failure && write.operation.type === 'saveReturnCheck',
        )
        .map(write => write.partitionKey),
    ]);
    return projectSales
      .filter(
        sale =>
          isOutstanding(sale) ||
          (sale.returnedAt !== null && sale.returnedAt >= openedAt) ||
          unsentSaleIds.has(sale.id),
      )
      .reverse();
  }, shallowEqual);
}

export function useReturnScope(params: ReturnParams): ReturnScopeState {
  const { saleId, isProjectWide = false } = params;
  const { sale, writes, query: saleQuery } = useSale(saleId);
  const { project, sales, query } = useProjectSales(saleId);
  const { details, unloadedCount, isLoading, fetchUnloaded } = useSaleDetails(
    useOpenDeliveries(sales, isProjectWide),
  );
  const isListLoading = query.isFetching && !query.data;
  const isProjectLoaded =
    details.length > 0 ||
    (project !== undefined && unloadedCount === 0 && !isListLoading);

  const scope = useMemo(() => {
    if (params.isProjectWide) {
      return isProjectLoaded ? buildReturnScope(params, details) : null;
    }
    // Added items are on the sale's handover note, so its return lists them too.
    const addedDetails = details.filter(
      other => isAddedSale(other.sale) && other.sale.parentSaleId === sale?.id,
    );
    const otherDetails = details.filter(
      other => other.sale.id !== sale?.id && !addedDetails.includes(other),
    );
    return (
      sale &&
      buildReturnScope(
        params,
        [{ sale, writes }, ...addedDetails],
        otherDetails,
      )
    );
  }, [params, sale, writes, details, isProjectLoaded]);

  const isSaleDeleted = !sale && saleQuery.data === null;
  if (!isProjectWide || isSaleDeleted) {
    return { scope, query: saleQuery, unloadedCount: 0 };
  }
  return {
    scope,
    query: {
      data: scope ?? undefined,
      error: query.error,
      isFetching: query.isFetching || isLoading,
      refetch: () => Promise.all([query.refetch(), fetchUnloaded()]),
    },
    unloadedCount,
  };
}
