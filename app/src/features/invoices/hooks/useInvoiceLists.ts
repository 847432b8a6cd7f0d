import { useMemo } from 'react';

import {
  type InvoiceListItem,
  isUninvoiced,
  type SaleHeader,
} from '@kulis/domain';
import type { ListQuery } from '@kulis/app/src/api/pagedLists';
import {
  type QueryStatus,
  useListQuery,
  useScreenQuery,
} from '@kulis/app/src/api/queryHooks';
import type { SaleListItem } from '@kulis/app/src/features/sales/localSale';
import { buildSaleListItems } from '@kulis/app/src/features/sales/saleListItems';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';

import { getCachedInvoices } from '../invoiceCache';
import {
  findMatchingInvoices,
  type LocalUnpaidInvoice,
  selectAwaitingSales,
  selectUnpaidInvoices,
} from '../invoiceLists';
import {
  applyInvoiceWrites,
  getWrittenInvoiceId,
  type LocalInvoice,
} from '../pendingInvoices';
import {
  createAwaitingInvoiceListQuery,
  createInvoiceListQuery,
  createInvoiceQuery,
  createUninvoicedSaleListQuery,
  createUnpaidInvoiceListQuery,
  type InvoiceFilters,
} from '../queries';

interface SaleList {
  sales: SaleListItem[];
  query: QueryStatus;
}

function useLocalSales(listQuery: ListQuery<SaleHeader>): SaleList {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const { items, query } = useListQuery(listQuery);
  const sales = useMemo(
    () => buildSaleListItems(items, writes, queryClient, user),
    [items, writes, queryClient, user],
  );
  return { sales, query };
}

export function useAwaitingSales(): SaleList {
  const { api } = useUserServices();
  const { sales, query } = useLocalSales(createAwaitingInvoiceListQuery(api));
  return { sales: useMemo(() => selectAwaitingSales(sales), [sales]), query };
}

/** Returns the awaiting and the uninvoiced OnRent sales of all firms. */
export function useUninvoicedSales(): SaleList {
  const { api } = useUserServices();
  const { sales, query } = useLocalSales(createUninvoicedSaleListQuery(api));
  return { sales: useMemo(() => sales.filter(isUninvoiced), [sales]), query };
}

/** Returns serverInvoices, and every other invoice that has pending writes, with those applied. The caller filters. */
function useLocalInvoices(serverInvoices: InvoiceListItem[]): LocalInvoice[] {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  return useMemo(() => {
    const writtenIds = writes.flatMap(
      write => getWrittenInvoiceId(write) ?? [],
    );
    if (writtenIds.length === 0) {
      return applyInvoiceWrites(serverInvoices, writes, []);
    }
    const cachedInvoices = getCachedInvoices(queryClient);
    return applyInvoiceWrites(
      [
        ...serverInvoices,
        ...writtenIds.flatMap(id => cachedInvoices.get(id) ?? []),
      ],
      writes,
      buildSaleListItems([], writes, queryClient, user),
    );
  }, [serverInvoices, writes, queryClient, user]);
}

/** Until the server answers a search or filter, and when it cannot, the invoices on this phone are searched. */
export function useInvoices({ firmId, search }: InvoiceFilters = {}): {
  invoices: LocalInvoice[];
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const { items, query } = useListQuery(
    createInvoiceListQuery(api, { firmId, search }),
  );
  const isUnanswered = Boolean(firmId ?? search) && query.data === undefined;
  const localInvoices = useLocalInvoices(
    useMemo(
      () =>
        isUnanswered ? [...getCachedInvoices(queryClient).values()] : items,
      [isUnanswered, items, queryClient],
    ),
  );
  const invoices = useMemo(
    () => findMatchingInvoices(localInvoices, { firmId, search }, items),
    [localInvoices, firmId, search, items],
  );
  return { invoices, query };
}

/** Returns the unpaid invoices of all firms, the earliest due first. Only managers can fetch them. */
export function useUnpaidInvoices(isEnabled = true): {
  invoices: LocalUnpaidInvoice[];
  query: QueryStatus;
} {
  const { api } = useUserServices();
  const { items, query } = useListQuery({
    ...createUnpaidInvoiceListQuery(api),
    enabled: isEnabled,
  });
  const localInvoices = useLocalInvoices(items);
  const invoices = useMemo(
    () => selectUnpaidInvoices(localInvoices),
    [localInvoices],
  );
  return { invoices, query };
}

/** invoice is null while it is not loaded, and when it does not exist. QueryFallback shows which. */
export function useInvoice(invoiceId: string | undefined): {
  invoice: LocalInvoice | null;
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const isCreationPending = usePendingWrites().some(
    write => write.isCreation && write.entityId === invoiceId,
  );
  const query = useScreenQuery({
    ...createInvoiceQuery(api, invoiceId),
    enabled: invoiceId !== undefined && !isCreationPending,
  });
  const copy =
    invoiceId && query.data !== null
      ? getCachedInvoices(queryClient).get(invoiceId)
      : undefined;
  const invoices = useLocalInvoices(
    useMemo(() => (copy ? [copy] : []), [copy]),
  );
  const invoice = invoices.find(({ id }) => id === invoiceId) ?? null;
  const isDeletionPending = copy !== undefined && !invoice;
  return {
    invoice,
    query: isDeletionPending ? { ...query, data: null } : query,
  };
}
