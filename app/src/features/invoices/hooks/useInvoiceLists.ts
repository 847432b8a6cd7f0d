import { useMemo } from 'react';

import { type QueryStatus, useListQuery } from '@kulis/app/src/api/queryHooks';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { buildSaleListItems } from '@kulis/app/src/features/sales/saleListItems';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { selectAwaitingSales } from '../invoiceLists';
import { applyInvoiceWrites, type LocalInvoice } from '../pendingInvoices';
import {
  createAwaitingInvoiceListQuery,
  createInvoiceListQuery,
} from '../queries';

export function useAwaitingSales(): {
  sales: SaleListItem[];
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const { items, query } = useListQuery(createAwaitingInvoiceListQuery(api));
  const sales = useMemo(
    () =>
      selectAwaitingSales(buildSaleListItems(items, writes, queryClient, user)),
    [items, writes, queryClient, user],
  );
  return { sales, query };
}

export function useInvoices(): {
  invoices: LocalInvoice[];
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const { items, query } = useListQuery(createInvoiceListQuery(api));
  const invoices = useMemo(() => {
    const pendingSales = buildSaleListItems([], writes, queryClient, user);
    return applyInvoiceWrites(items, writes, pendingSales);
  }, [items, writes, queryClient, user]);
  return { invoices, query };
}
