import type { QueryClient } from '@tanstack/react-query';

import type {
  ReturnCheck,
  ReturnLine,
  SaleDetail,
  SaleHeader,
  SaleLine,
  User,
} from '@kulis/domain';
import { createQueryClient } from '@kulis/app/src/api/queryClient';
import { QUERY_ROOTS } from '@kulis/app/src/api/queryKeys';

// In-memory records for unit tests of the app's rules. saleFactories creates real ones through the API.

export const TIMESTAMP = '2027-01-10T09:00:00.000Z';

export const STAFF_USER: User = {
  id: 'user-1',
  username: 'staff',
  displayName: 'Staff',
  isManager: false,
  active: true,
  mustChangePassword: false,
};

export function buildSaleLine(fields: Partial<SaleLine> = {}): SaleLine {
  return {
    id: 'line-1',
    saleId: 'sale-1',
    position: 0,
    itemName: 'Velvet cape',
    quantity: 2,
    unitPrice: '150.50',
    photoKey: null,
    suggestedNames: [],
    ...fields,
  };
}

export function buildSaleHeader(fields: Partial<SaleHeader> = {}): SaleHeader {
  return {
    id: 'sale-1',
    saleNumber: 1,
    version: 1,
    status: 'Draft',
    firmId: 'firm-1',
    firmName: 'Işık Film',
    warehouseId: 'warehouse-1',
    warehouseName: 'Main warehouse',
    projectName: 'Winter Tale',
    contactName: null,
    deliveryAddress: null,
    deliveryDate: '2027-02-01',
    returnDueDate: null,
    lineCount: 2,
    coverPhotoKey: null,
    quoteTotal: '400.99',
    approvedAmount: null,
    currency: 'TRY',
    parentSaleId: null,
    followUpKind: null,
    quoteSentAt: null,
    isQuoteOutdated: false,
    approvedAt: null,
    vatRate: null,
    dispatchedAt: null,
    returnedAt: null,
    createdBy: STAFF_USER.id,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildSale(fields: Partial<SaleDetail> = {}): SaleDetail {
  return {
    ...buildSaleHeader(),
    lines: [
      buildSaleLine(),
      buildSaleLine({
        id: 'line-2',
        position: 1,
        itemName: 'Oil lamp',
        quantity: 1,
        unitPrice: '99.99',
      }),
    ],
    returnCheck: null,
    invoice: null,
    parentSale: null,
    followUpSales: [],
    ...fields,
  };
}

/** Returns a check in which only line-1 is back. */
export function buildReturnCheck(
  lineFields: Partial<ReturnLine> = {},
): ReturnCheck {
  return {
    complete: false,
    checkedBy: STAFF_USER.id,
    checkedByName: STAFF_USER.displayName,
    checkedAt: TIMESTAMP,
    lines: [
      {
        saleLineId: 'line-1',
        returnedQty: 2,
        damagedQty: 0,
        missingQty: 0,
        condition: 'ok',
        note: null,
        photoKey: null,
        version: 1,
        ...lineFields,
      },
    ],
  };
}

/** Returns a query cache with these sale details and one page of the sales list. */
export function createSaleCache(
  sales: SaleDetail[],
  listedSales: SaleHeader[] = sales,
): QueryClient {
  const queryClient = createQueryClient();
  for (const sale of sales) {
    queryClient.setQueryData([QUERY_ROOTS.saleDetail, sale.id], sale);
  }
  queryClient.setQueryData([QUERY_ROOTS.saleList, {}], {
    pages: [{ items: listedSales, nextCursor: null }],
    pageParams: [null],
  });
  return queryClient;
}
