import type { ModalParams } from '@kulis/app/src/navigation/routeParams';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

export interface EditRoute {
  name: keyof ModalParams;
  params: object | undefined;
}

/** Returns the form that edits a failed write; null when there is none or no edit can make the write succeed. */
export function findEditRoute({
  id: failedWriteId,
  operation,
  failure,
}: PendingWrite): EditRoute | null {
  if (
    !failure ||
    ['not_found', 'sale_not_found', 'lines_locked'].includes(failure.code)
  ) {
    return null;
  }
  switch (operation.type) {
    case 'createSale':
    case 'updateSale':
      return createRoute('SaleForm', {
        failedWriteId,
        saleId: operation.saleId,
      });
    case 'addSaleLine':
    case 'updateSaleLine': {
      const { saleId, saleLineId } = operation;
      return createRoute('SaleLineForm', { failedWriteId, saleId, saleLineId });
    }
    case 'saveApproval':
      return createRoute('ApprovalForm', {
        failedWriteId,
        saleId: operation.saleId,
      });
    case 'saveReturnCheck':
      return createRoute('ReturnCheck', {
        failedWriteId,
        saleId: operation.saleId,
      });
    case 'createInvoice':
    case 'updateInvoice':
      return createRoute('InvoiceForm', {
        failedWriteId,
        saleId: operation.saleId,
      });
    case 'createPurchase':
    case 'updatePurchase':
      return createRoute('PurchaseForm', {
        failedWriteId,
        purchaseId: operation.purchaseId,
      });
    case 'createExpense':
    case 'updateExpense':
      return createRoute('ExpenseForm', {
        failedWriteId,
        expenseId: operation.expenseId,
      });
    case 'createWarehouse':
    case 'updateWarehouse':
      return createRoute('WarehouseForm', {
        failedWriteId,
        warehouseId: operation.warehouseId,
      });
    case 'createFirm':
    case 'updateFirm':
      return createRoute('FirmForm', {
        failedWriteId,
        firmId: operation.firmId,
      });
    case 'updateCompanyProfile':
      return createRoute('CompanyProfileForm', { failedWriteId });
    default:
      return null;
  }
}

function createRoute<Name extends keyof ModalParams>(
  name: Name,
  params: ModalParams[Name],
): EditRoute {
  return { name, params };
}
