import type { QueryFilters } from '@tanstack/react-query';

import { QUERY_ROOTS } from '../api/queryKeys';
import type { JsonOperation } from './operations';

const PER_SALE_ROOTS: unknown[] = [
  QUERY_ROOTS.saleDetail,
  QUERY_ROOTS.saleHistory,
];

const SALE_ROOTS: unknown[] = [
  QUERY_ROOTS.saleList,
  QUERY_ROOTS.awaitingInvoiceList,
  QUERY_ROOTS.invoiceList,
  QUERY_ROOTS.purchaseList,
  QUERY_ROOTS.summary,
];

const EXPENSE_ROOTS: unknown[] = [
  QUERY_ROOTS.expenseList,
  QUERY_ROOTS.expenseCategories,
  QUERY_ROOTS.summary,
];

const FIRM_ROOTS: unknown[] = [QUERY_ROOTS.referenceData, QUERY_ROOTS.firmList];

/** Matches the queries whose server data the operation can change. */
export function getAffectedQueryFilter(operation: JsonOperation): QueryFilters {
  return {
    predicate: ({ queryKey: [root, id] }) =>
      isQueryAffected(operation, root, id),
  };
}

function isQueryAffected(
  operation: JsonOperation,
  root: unknown,
  id: unknown,
): boolean {
  if ('saleId' in operation) {
    if (PER_SALE_ROOTS.includes(root)) {
      return (
        id === operation.saleId ||
        (operation.type === 'createSale' &&
          id === operation.body.followUp?.parentSaleId)
      );
    }
    const canCreateFirm =
      operation.type === 'createSale' || operation.type === 'updateSale';
    return (
      SALE_ROOTS.includes(root) || (canCreateFirm && FIRM_ROOTS.includes(root))
    );
  }
  if ('purchaseId' in operation) {
    return root === QUERY_ROOTS.purchaseList;
  }
  if ('expenseId' in operation) {
    return EXPENSE_ROOTS.includes(root);
  }
  // The names of firms and warehouses, and the VAT rate, appear in most responses.
  return typeof root === 'string' && root in QUERY_ROOTS;
}
