import {
  type CompanyProfileOperation,
  companyProfileWriteHandlers,
} from '../features/companyProfile/writeHandlers';
import {
  directoryWriteHandlers,
  type FirmOperation,
  type WarehouseOperation,
} from '../features/directory/writeHandlers';
import {
  type ExpenseOperation,
  expenseWriteHandlers,
} from '../features/expenses/writeHandlers';
import {
  invoiceWriteHandlers,
  type PaymentOperation,
} from '../features/invoices/writeHandlers';
import {
  type ItemOperation,
  itemWriteHandlers,
} from '../features/items/writeHandlers';
import { loadingListWriteHandlers } from '../features/loadingList/writeHandlers';
import { projectWriteHandlers } from '../features/projects/writeHandlers';
import {
  type PurchaseOperation,
  purchaseWriteHandlers,
} from '../features/purchases/writeHandlers';
import { returnWriteHandlers } from '../features/returns/writeHandlers';
import { lineWriteHandlers } from '../features/saleLines/writeHandlers';
import { noteWriteHandlers } from '../features/saleNotes/writeHandlers';
import { pricingWriteHandlers } from '../features/salePricing/writeHandlers';
import type { SaleOperation } from '../features/sales/operations';
import { planWriteHandlers } from '../features/sales/planWriteHandlers';
import { saleWriteHandlers } from '../features/sales/writeHandlers';
import { signatureWriteHandlers } from '../features/signatures/writeHandlers';
import type { WriteHandlers } from '../sync/writeHandler';

export type JsonOperation =
  | SaleOperation
  | PaymentOperation
  | ItemOperation
  | PurchaseOperation
  | ExpenseOperation
  | WarehouseOperation
  | FirmOperation
  | CompanyProfileOperation;

/** An operation type without a handler fails tsc here. */
export const WRITE_HANDLERS: WriteHandlers = {
  ...saleWriteHandlers,
  ...pricingWriteHandlers,
  ...lineWriteHandlers,
  ...noteWriteHandlers,
  ...signatureWriteHandlers,
  ...planWriteHandlers,
  ...loadingListWriteHandlers,
  ...returnWriteHandlers,
  ...invoiceWriteHandlers,
  ...projectWriteHandlers,
  ...itemWriteHandlers,
  ...purchaseWriteHandlers,
  ...expenseWriteHandlers,
  ...directoryWriteHandlers,
  ...companyProfileWriteHandlers,
};
