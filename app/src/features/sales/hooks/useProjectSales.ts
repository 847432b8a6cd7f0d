import { useMemo } from 'react';

import {
  compareDeliveries,
  isSameProject,
  type ProjectReference,
} from '@kulis/domain';
import {
  hasCurrentData,
  type QueryStatus,
  useListQuery,
} from '@kulis/app/src/api/queryHooks';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { findCachedProject } from '../localProjects';
import type { SaleListItem } from '../localSale';
import { createProjectSalesQuery } from '../projectQueries';
import { buildSaleListItems, getAllCachedSales } from '../saleListItems';
import { selectListedSales } from '../saleWrites';
import { useSale } from './useSale';

export interface ProjectSales {
  /** Undefined while the sale is not on this phone. */
  project: ProjectReference | undefined;
  /** With their pending writes, the latest delivery first. */
  sales: SaleListItem[];
  /** The sale's query until the project is known, then that of its sales. */
  query: QueryStatus;
}

/** Returns the sales in the project of saleId. Until the server answers, they are those on this phone. */
export function useProjectSales(saleId: string): ProjectSales {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const { sale, query: saleQuery } = useSale(saleId);
  const project = useMemo(
    () => sale ?? findCachedProject(saleId, writes, queryClient, user),
    [sale, saleId, writes, queryClient, user],
  );
  const { items, query } = useListQuery(
    createProjectSalesQuery(
      api,
      project?.firmId ?? null,
      project?.projectName ?? '',
    ),
  );
  const isListCurrent = hasCurrentData(query);

  const sales = useMemo(() => {
    const cachedSales = [...getAllCachedSales(queryClient).values()];
    const isInProject = (other: ProjectReference): boolean =>
      project !== undefined && isSameProject(project, other);
    const listedSales = isListCurrent
      ? selectListedSales(cachedSales, items, writes)
      : cachedSales;
    return buildSaleListItems(
      listedSales.filter(isInProject),
      writes,
      queryClient,
      user,
    )
      .filter(isInProject)
      .sort(compareDeliveries)
      .reverse();
  }, [project, items, isListCurrent, writes, queryClient, user]);

  // A colleague may have renamed the project, which only the sale's own query reveals.
  const refetch = (): Promise<unknown> =>
    Promise.all([saleQuery.refetch(), project?.firmId && query.refetch()]);
  const { data, error, isFetching } = project ? query : saleQuery;
  return { project, sales, query: { data, error, isFetching, refetch } };
}
