import type { Query, QueryClient } from '@tanstack/react-query';

import {
  type Invoice,
  type InvoiceListItem,
  type InvoiceWriteResponse,
  listCoveredSaleIds,
  type MultiSaleResponse,
  type Payment,
  type SaleHeader,
  ZERO_MONEY,
} from '@kulis/domain';
import {
  getListItems,
  type PagedList,
  storeListItem,
} from '@kulis/app/src/api/pagedLists';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';
import type {
  InvoiceDeletion,
  InvoiceOperation,
} from '@kulis/app/src/features/sales/operations';
import {
  getCachedSale,
  getCachedSaleDetails,
  storeSaleResponse,
} from '@kulis/app/src/features/sales/saleCache';

import {
  getCoverageFields,
  listCoveredSales,
  listSourceInvoiceIds,
  omitSales,
  pickCoveredSale,
} from './coveredSales';

function listQueryInvoices({
  queryKey: [root],
  state,
}: Query): InvoiceListItem[] {
  if (root === QUERY_ROOTS.invoiceList) {
    return getListItems(state.data as PagedList<InvoiceListItem> | undefined);
  }
  return root === QUERY_ROOTS.invoiceDetail && state.data
    ? [state.data as InvoiceListItem]
    : [];
}

/** Staff keep the invoices that they fetched themselves, which have no payments. */
export function removeQueriesWithPayments(queryClient: QueryClient): void {
  queryClient.removeQueries({
    predicate: query =>
      listQueryInvoices(query).some(invoice => invoice.payments),
  });
}

function buildInvoiceItem(
  invoice: Invoice,
  headers: SaleHeader[],
): InvoiceListItem {
  const [{ firmId, firmName }] = headers;
  const sales = headers.map(header => ({
    ...pickCoveredSale(header),
    saleNumber: header.saleNumber,
    approvedAmount: header.approvedAmount ?? ZERO_MONEY,
  }));
  return {
    ...invoice,
    ...getCoverageFields(invoice.saleId, sales),
    firmId,
    firmName,
  };
}

/** Returns the invoices whose sales are all cached. A sale's copy of its invoice has no payments. */
function listSaleDetailInvoices(queryClient: QueryClient): InvoiceListItem[] {
  const salesById = new Map(
    getCachedSaleDetails(queryClient).map(sale => [sale.id, sale]),
  );
  return [...salesById.values()].flatMap(({ id, invoice }) => {
    if (invoice?.saleId !== id) {
      return [];
    }
    const sales = listCoveredSaleIds(invoice).map(saleId =>
      salesById.get(saleId),
    );
    return sales.every(sale => sale !== undefined)
      ? buildInvoiceItem(invoice, sales)
      : [];
  });
}

/** Returns the latest cached copy of every invoice on this phone, by id. */
export function getCachedInvoices(
  queryClient: QueryClient,
): Map<string, InvoiceListItem> {
  const fetchedCopies = queryClient
    .getQueryCache()
    .getAll()
    .sort((left, right) => left.state.dataUpdatedAt - right.state.dataUpdatedAt)
    .flatMap(listQueryInvoices);
  return new Map(
    [...listSaleDetailInvoices(queryClient), ...fetchedCopies].map(copy => [
      copy.id,
      copy,
    ]),
  );
}

/** invoice is null after a deletion. */
function storeInvoice(
  queryClient: QueryClient,
  invoiceId: string,
  invoice: InvoiceListItem | null,
): void {
  storeListItem(queryClient, QUERY_ROOTS.invoiceList, invoiceId, invoice);
  queryClient.setQueryData([QUERY_ROOTS.invoiceDetail, invoiceId], invoice);
}

export function storeInvoiceResponse(
  queryClient: QueryClient,
  operation: InvoiceOperation,
  { invoice, otherSales = [], ...header }: InvoiceWriteResponse,
): void {
  const isOldReplay =
    (getCachedSale(queryClient, header.id)?.version ?? 0) > header.version;
  if (isOldReplay) {
    return;
  }
  const cachedInvoices = getCachedInvoices(queryClient);
  const coveredSales = [
    header,
    ...otherSales.filter(sale => sale.invoiceId === invoice.id),
  ];
  const releasedSales = otherSales.filter(sale => !sale.invoiceId);
  // A sale of another invoice keeps its old version, so that it is fetched again with that invoice.
  for (const sale of [
    ...coveredSales.map(coveredSale => ({ ...coveredSale, invoice })),
    ...releasedSales,
  ]) {
    storeSaleResponse(queryClient, { ...operation, saleId: sale.id }, sale);
  }
  const initialPayments = operation.type === 'createInvoice' ? [] : undefined;
  storeInvoice(queryClient, invoice.id, {
    ...buildInvoiceItem(invoice, coveredSales),
    payments: cachedInvoices.get(invoice.id)?.payments ?? initialPayments,
  });
  for (const sourceInvoiceId of listSourceInvoiceIds(operation)) {
    const source = cachedInvoices.get(sourceInvoiceId);
    if (source) {
      const sales = omitSales(listCoveredSales(source), coveredSales);
      storeInvoice(
        queryClient,
        source.id,
        sales.length > 0
          ? { ...source, ...getCoverageFields(source.saleId, sales) }
          : null,
      );
    }
  }
}

export function storeInvoiceDeletion(
  queryClient: QueryClient,
  operation: InvoiceDeletion,
  { sales }: MultiSaleResponse,
): void {
  for (const sale of sales) {
    storeSaleResponse(queryClient, operation, sale);
  }
  storeInvoice(queryClient, operation.invoiceId, null);
}

export function updateCachedPayments(
  queryClient: QueryClient,
  invoiceId: string,
  update: (payments: Payment[]) => Payment[],
): void {
  const invoice = getCachedInvoices(queryClient).get(invoiceId);
  if (invoice?.payments) {
    storeInvoice(queryClient, invoiceId, {
      ...invoice,
      payments: update(invoice.payments),
    });
  }
}
