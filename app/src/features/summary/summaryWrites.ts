import { getMonth, type IsoMonth, SUMMARY_FIELDS } from '@kulis/domain';
import type { Operation } from '@kulis/app/src/sync/pendingWrite';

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
    case 'cancelSale':
      return true;
    default:
      return false;
  }
}

/** The workbook lists invoices as well. */
export function canChangeWorkbook(
  operation: Operation,
  month: IsoMonth,
): boolean {
  return (
    operation.type === 'createInvoice' ||
    operation.type === 'updateInvoice' ||
    canChangeSummary(operation, month)
  );
}
