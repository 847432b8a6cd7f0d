import { getMonth, type IsoMonth, SUMMARY_FIELDS } from '@kulis/domain';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';

/** The workbook also prints invoices, projects, the company profile, and the details of firms and warehouses. */
const WORKBOOK_OPERATION_TYPES: Operation['type'][] = [
  'createInvoice',
  'updateInvoice',
  'deleteInvoice',
  'addPayment',
  'deletePayment',
  'renameProject',
  'updateCompanyProfile',
  'updateFirm',
  'createWarehouse',
  'updateWarehouse',
  'deleteWarehouse',
];

/** Only a new expense is known to belong to one month. Any other match can change every month. */
export function canChangeSummary(
  operation: Operation,
  month: IsoMonth,
): boolean {
  switch (operation.type) {
    case 'createExpense':
      return getMonth(operation.body.date) === month;
    case 'updateSale':
      return [...SUMMARY_FIELDS, 'newFirmName'].some(
        field => field in operation.body,
      );
    case 'updateExpense':
    case 'deleteExpense':
    case 'saveApproval':
    case 'approveDirectly':
    case 'postponeSale':
    case 'extendSale':
    case 'cancelSale':
    case 'mergeFirm':
      return true;
    default:
      return false;
  }
}

export function canChangeWorkbook(
  operation: Operation,
  month: IsoMonth,
): boolean {
  return (
    WORKBOOK_OPERATION_TYPES.includes(operation.type) ||
    canChangeSummary(operation, month)
  );
}
