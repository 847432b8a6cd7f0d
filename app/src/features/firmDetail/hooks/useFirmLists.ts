import { useMemo } from 'react';

import {
  compareDeliveries,
  type Firm,
  isOutstanding,
  isSameFirm,
  type SaleHeader,
} from '@kulis/domain';
import { createCompleteListQuery } from '@kulis/app/src/api/completeLists';
import {
  hasCurrentData,
  type QueryStatus,
  useListQuery,
} from '@kulis/app/src/api/queryHooks';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import { useReferenceData } from '@kulis/app/src/features/directory/hooks/useReferenceData';
import { resolveFirmId } from '@kulis/app/src/features/directory/mergedFirms';
import {
  useUninvoicedSales,
  useUnpaidInvoices,
} from '@kulis/app/src/features/invoices/hooks/useInvoiceLists';
import type { LocalUnpaidInvoice } from '@kulis/app/src/features/invoices/invoiceLists';
import { useFirmProjects } from '@kulis/app/src/features/sales/hooks/useFirmProjects';
import type { LocalProject } from '@kulis/app/src/features/sales/localProjects';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import {
  buildSaleListItems,
  getAllCachedSales,
} from '@kulis/app/src/features/sales/saleListItems';
import { selectListedSales } from '@kulis/app/src/features/sales/saleWrites';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

export const FIRM_LIST_NAMES = [
  'unpaid',
  'uninvoiced',
  'outstanding',
  'projects',
] as const;
export type FirmListName = (typeof FIRM_LIST_NAMES)[number];

interface FirmList<Item> {
  items: Item[];
  query: QueryStatus;
}

export interface FirmLists {
  unpaid: FirmList<LocalUnpaidInvoice>;
  uninvoiced: FirmList<SaleListItem>;
  outstanding: FirmList<SaleListItem>;
  projects: FirmList<{ id: string; project: LocalProject }>;
}

/** Returns the firm's records with the pending writes applied. Offline they come from the prefetched lists. */
export function useFirmLists(firm: Firm): FirmLists {
  const { referenceData } = useReferenceData();
  const reference = { firmId: firm.id, firmName: firm.name };
  const unpaid = useUnpaidInvoices();
  const uninvoiced = useUninvoicedSales();
  const outstanding = useOutstandingSales(firm.id);
  const { projects, query: projectQuery } = useFirmProjects(reference);

  function belongsToFirm({
    firmId,
    firmName,
  }: SaleListItem | LocalUnpaidInvoice): boolean {
    return isSameFirm(reference, {
      firmId: resolveFirmId(referenceData, firmId),
      firmName,
    });
  }

  return {
    unpaid: {
      items: unpaid.invoices.filter(belongsToFirm),
      query: unpaid.query,
    },
    uninvoiced: {
      items: uninvoiced.sales.filter(belongsToFirm).sort(compareDeliveries),
      query: uninvoiced.query,
    },
    outstanding: {
      items: outstanding.items.filter(belongsToFirm).sort(compareDeliveries),
      query: outstanding.query,
    },
    projects: {
      items: projects.map(project => ({ id: project.id, project })),
      query: projectQuery,
    },
  };
}

/** Until the server answers for firmId, the result has the cached sales of all firms. */
function useOutstandingSales(firmId: string): FirmList<SaleListItem> {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const { items: listedSales, query } = useListQuery(
    createCompleteListQuery<SaleHeader>(api, QUERY_ROOTS.saleList, '/sales', {
      firmId,
      filter: 'outstanding',
    }),
  );
  const isListCurrent = hasCurrentData(query);
  const items = useMemo(() => {
    const cachedSales = [...getAllCachedSales(queryClient).values()];
    const sales = isListCurrent
      ? selectListedSales(cachedSales, listedSales, writes)
      : cachedSales;
    return buildSaleListItems(sales, writes, queryClient, user).filter(
      isOutstanding,
    );
  }, [listedSales, isListCurrent, writes, queryClient, user]);
  return { items, query };
}
