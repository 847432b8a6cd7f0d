import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import {
  EMPTY_SALE_PARTS,
  type LocalSale,
} from '@kulis/app/src/features/sales/localSale';
import { applySaleWrites } from '@kulis/app/src/features/sales/pendingSale';
import { getSaleDetailKey } from '@kulis/app/src/features/sales/queries';
import { getAllCachedSales } from '@kulis/app/src/features/sales/saleListItems';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';

import type { InvoiceTarget } from '../invoiceForm';
import { getInvoiceSaleFields } from '../pendingInvoices';
import { createInvoiceListQuery } from '../queries';
import { useInvoices } from './useInvoiceLists';

/** Reads the lists too, because the detail of a listed sale can be outdated or not cached at all. */
export function useInvoiceTarget(saleId: string): {
  target: InvoiceTarget | null;
  /** Null while only the sale's invoice is cached. */
  sale: LocalSale | null;
  query: QueryStatus;
} {
  const { api, queryClient } = useUserServices();
  const user = useCurrentUser();
  const { writes, query } = useSale(saleId);
  const listedInvoice = useInvoices().invoices.find(
    invoice =>
      invoice.saleId === saleId &&
      !writes.some(
        ({ operation, entityId, failure }) =>
          failure &&
          entityId === invoice.id &&
          operation.type === 'createInvoice',
      ),
  );
  const cachedSale = getAllCachedSales(queryClient).get(saleId);
  const sale = applySaleWrites(
    cachedSale ? { ...EMPTY_SALE_PARTS, ...cachedSale } : null,
    writes,
    user,
  );
  const isDetailNewer =
    getUpdateTime(queryClient, getSaleDetailKey(saleId)) >
    getUpdateTime(queryClient, createInvoiceListQuery(api).queryKey);

  if (listedInvoice && !(sale?.invoice && isDetailNewer)) {
    return {
      target: { ...listedInvoice, invoice: listedInvoice },
      sale,
      query,
    };
  }
  if (!sale || (sale.status === 'Invoiced' && !sale.invoice)) {
    return { target: null, sale, query };
  }
  return {
    target: { ...getInvoiceSaleFields(sale), saleId, invoice: sale.invoice },
    sale,
    query,
  };
}

function getUpdateTime(queryClient: QueryClient, queryKey: QueryKey): number {
  return queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
}
