import {
  canDeleteInvoice,
  hasInvoice,
  listCoveredSaleIds,
  pickInvoiceFields,
  type SaleState,
} from '@kulis/domain';
import type { QueryStatus } from '@kulis/app/src/api/queryHooks';
import { useSale } from '@kulis/app/src/features/sales/hooks/useSale';
import type { InvoiceOperation } from '@kulis/app/src/features/sales/operations';
import {
  buildSaleListItems,
  getAllCachedSales,
} from '@kulis/app/src/features/sales/saleListItems';
import { useFirstLoadedValue } from '@kulis/app/src/hooks/useFirstLoadedValue';
import type { ModalParams } from '@kulis/app/src/navigation/modalRoutes';
import {
  useCurrentUser,
  useUserServices,
} from '@kulis/app/src/services/contexts';
import { usePendingWrites } from '@kulis/app/src/store/hooks';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';
import { useFailedWrite } from '@kulis/app/src/sync/useFailedWrite';

import { omitSales, pickCoveredSale } from '../coveredSales';
import type { InvoiceTarget } from '../invoiceForm';
import type { LocalInvoice } from '../pendingInvoices';
import { useInvoice } from './useInvoiceLists';

/**
 * Decides once, when the sale has loaded, whether the form corrects an invoice or creates one. A form that opened for
 * a new invoice does not turn into the correction of one that appears meanwhile.
 */
export function useInvoiceTarget(params: ModalParams['InvoiceForm']): {
  target: InvoiceTarget | null;
  /** The rejected new invoice that covers the sale. The form replaces it. */
  failedCreation: PendingWrite<InvoiceOperation> | undefined;
  query: QueryStatus;
} {
  const { sale: detail, writes, query: saleQuery } = useSale(params.saleId);
  const rejectedInvoiceId = writes.find(
    ({ operation, failure }) => failure && operation.type === 'createInvoice',
  )?.entityId;
  const failedCreation = useFailedWrite(params.invoiceId ?? rejectedInvoiceId, [
    'createInvoice',
  ]);
  const { saleId } = failedCreation?.operation ?? params;
  const sourceInvoiceId =
    params.sourceInvoiceId ??
    failedCreation?.operation.body.expectedInvoiceIds?.[saleId];
  const [sale, ...additionalSales] = useCachedSales([
    saleId,
    ...(failedCreation ? [] : (params.additionalSaleIds ?? [])),
  ]);

  /** Returns null while that is unknown, and no invoiceId for a new invoice. */
  function findCorrectedInvoice(): { invoiceId?: string } | null {
    if (failedCreation || sourceInvoiceId) {
      return {};
    }
    const invoiceId =
      params.invoiceId ?? sale?.invoiceId ?? detail?.invoice?.id;
    return invoiceId || (sale && !hasInvoice(sale)) ? { invoiceId } : null;
  }

  const decision = useFirstLoadedValue(findCorrectedInvoice());
  const { invoice, query: invoiceQuery } = useInvoice(decision?.invoiceId);
  if (decision?.invoiceId) {
    return {
      target: invoice && getCorrectionTarget(invoice),
      failedCreation,
      query: invoiceQuery,
    };
  }
  const target =
    decision && sale
      ? {
          firmId: sale.firmId,
          firmName: sale.firmName,
          invoice: null,
          baseSales: [
            { ...pickCoveredSale(sale), invoiceId: sourceInvoiceId },
            ...additionalSales.flatMap(additionalSale =>
              additionalSale ? pickCoveredSale(additionalSale) : [],
            ),
          ],
        }
      : null;
  return { target, failedCreation, query: saleQuery };
}

/** Reads the lists too, because the detail of a listed sale can be outdated or not cached at all. */
function useCachedSales(saleIds: string[]): (SaleState | undefined)[] {
  const { queryClient } = useUserServices();
  const user = useCurrentUser();
  const writes = usePendingWrites();
  const cachedSales = getAllCachedSales(queryClient);
  const headers = saleIds.flatMap(id => cachedSales.get(id) ?? []);
  const sales = buildSaleListItems(headers, writes, queryClient, user);
  return [...new Set(saleIds)].map(id => sales.find(sale => sale.id === id));
}

function getCorrectionTarget(localInvoice: LocalInvoice): InvoiceTarget {
  const { id, saleId, firmId, firmName, sales } = localInvoice;
  const fields = pickInvoiceFields(localInvoice);
  const otherSales = omitSales(sales, [{ id: saleId }]);
  return {
    firmId,
    firmName,
    invoice: {
      ...fields,
      id,
      saleId,
      saleIds: listCoveredSaleIds(localInvoice),
    },
    baseSales: [...omitSales(sales, otherSales), ...otherSales],
    isDeletable: canDeleteInvoice(sales, localInvoice.payments),
  };
}
