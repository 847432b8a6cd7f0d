import { ACCOUNT_OPERATIONS } from './accountOperations';
import { DELIVERY_OPERATIONS } from './deliveryOperations';
import { DIRECTORY_OPERATIONS } from './directoryOperations';
import {
  DOCUMENT_OPERATIONS,
  MEDIA_OPERATIONS,
  SUGGESTION_OPERATIONS,
} from './fileOperations';
import { FINANCE_OPERATIONS } from './financeOperations';
import { HANDOVER_OPERATIONS } from './handoverOperations';
import { INVOICE_OPERATIONS } from './invoiceOperations';
import { ITEM_OPERATIONS } from './itemOperations';
import type { Operation } from './operation';
import { PROJECT_OPERATIONS } from './projectOperations';
import { PURCHASE_OPERATIONS } from './purchaseOperations';
import { SALE_OPERATIONS } from './saleOperations';

export const OPERATIONS_BY_TAG: Record<string, Operation[]> = {
  'Health and accounts': ACCOUNT_OPERATIONS,
  Sales: SALE_OPERATIONS,
  Deliveries: DELIVERY_OPERATIONS,
  Invoices: INVOICE_OPERATIONS,
  'Signatures and notes': HANDOVER_OPERATIONS,
  Documents: DOCUMENT_OPERATIONS,
  Media: MEDIA_OPERATIONS,
  Items: ITEM_OPERATIONS,
  Suggestions: SUGGESTION_OPERATIONS,
  Projects: PROJECT_OPERATIONS,
  'Project purchases': PURCHASE_OPERATIONS,
  'Expenses and summary': FINANCE_OPERATIONS,
  Directory: DIRECTORY_OPERATIONS,
};
