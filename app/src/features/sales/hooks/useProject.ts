import { useMemo } from 'react';

import { isOutstanding } from '@kulis/domain';

import { type ProjectSales, useProjectSales } from './useProjectSales';
import {
  type SaleDetails,
  type SaleWithWrites,
  useSaleDetails,
} from './useSaleDetails';

export interface ProjectState
  extends ProjectSales, Omit<SaleDetails, 'details'> {
  /** The sales whose goods are out, the first delivery first. Identities are as stable as in SaleDetails. */
  openSales: SaleWithWrites[];
}

/** Returns the sales in the project of saleId, and the lines of those whose goods are out. */
export function useProject(saleId: string): ProjectState {
  const projectSales = useProjectSales(saleId);
  const { sales } = projectSales;
  const openHeaders = useMemo(
    () => sales.filter(isOutstanding).reverse(),
    [sales],
  );
  const { details, ...loadingState } = useSaleDetails(openHeaders);
  // A detail can be newer than its header.
  const openSales = useMemo(
    () => details.filter(({ sale }) => isOutstanding(sale)),
    [details],
  );
  return { ...projectSales, ...loadingState, openSales };
}
