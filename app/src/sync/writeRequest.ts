import type { ApiRequest } from '../api/HttpClient';
import type { JsonOperation, SaleOperation } from './operations';

export function buildWriteRequest(operation: JsonOperation): ApiRequest {
  if ('saleId' in operation) {
    return buildSaleRequest(operation);
  }
  const body = 'body' in operation ? operation.body : undefined;
  switch (operation.type) {
    case 'createPurchase':
      return buildCreation('/project-purchases', operation.purchaseId, body);
    case 'updatePurchase':
    case 'deletePurchase':
      return buildChange(`/project-purchases/${operation.purchaseId}`, body);
    case 'createExpense':
      return buildCreation('/expenses', operation.expenseId, body);
    case 'updateExpense':
    case 'deleteExpense':
      return buildChange(`/expenses/${operation.expenseId}`, body);
    case 'createWarehouse':
      return buildCreation('/warehouses', operation.warehouseId, body);
    case 'updateWarehouse':
    case 'deleteWarehouse':
      return buildChange(`/warehouses/${operation.warehouseId}`, body);
    case 'createFirm':
      return buildCreation('/firms', operation.firmId, body);
    case 'updateFirm':
    case 'deleteFirm':
      return buildChange(`/firms/${operation.firmId}`, body);
    case 'updateCompanyProfile':
      return buildChange('/company-profile', body);
  }
}

function buildSaleRequest(operation: SaleOperation): ApiRequest {
  const salePath = `/sales/${operation.saleId}`;
  const body = 'body' in operation ? operation.body : undefined;
  switch (operation.type) {
    case 'createSale':
      return buildCreation('/sales', operation.saleId, body);
    case 'updateSale':
    case 'deleteSale':
      return buildChange(salePath, body);
    case 'addSaleLine':
      return buildCreation(`${salePath}/lines`, operation.saleLineId, body);
    case 'updateSaleLine':
    case 'deleteSaleLine':
      return buildChange(`${salePath}/lines/${operation.saleLineId}`, body);
    case 'reorderSaleLines':
      return { method: 'PUT', path: `${salePath}/line-order`, body };
    case 'markSent':
      return { method: 'POST', path: `${salePath}/mark-sent`, body };
    case 'saveApproval':
      return { method: 'PUT', path: `${salePath}/approval`, body };
    case 'dispatchSale':
      return { method: 'POST', path: `${salePath}/dispatch`, body: {} };
    case 'cancelSale':
      return { method: 'POST', path: `${salePath}/cancel`, body };
    case 'saveReturnCheck':
      return buildChange(`${salePath}/return-check`, body);
    case 'createInvoice':
      return buildCreation(`${salePath}/invoice`, operation.invoiceId, body);
    case 'updateInvoice':
      return buildChange(`${salePath}/invoice`, body);
  }
}

function buildCreation(
  path: string,
  id: string,
  body: object | undefined,
): ApiRequest {
  return { method: 'POST', path, body: { ...body, id } };
}

/** An update has a body; a deletion has none. */
function buildChange(path: string, body: object | undefined): ApiRequest {
  return { method: body ? 'PATCH' : 'DELETE', path, body };
}
