import type { Operation, OperationType, SaleOperation } from './operations';
import type { WriteTarget } from './pendingWrite';

const CREATION_TYPES: OperationType[] = [
  'uploadPhoto',
  'uploadPdf',
  'createSale',
  'addSaleLine',
  'createInvoice',
  'createPurchase',
  'createExpense',
  'createWarehouse',
  'createFirm',
];

/** The fields of a request body, at any depth, that hold the id of another record. */
const REFERENCE_FIELDS = [
  'saleId',
  'parentSaleId',
  'saleLineId',
  'firmId',
  'warehouseId',
  'photoKey',
  'pdfKey',
  'logoKey',
];

export function isCreation(operation: Operation): boolean {
  return CREATION_TYPES.includes(operation.type);
}

/** A purchase cannot be saved without its photo, nor an invoice without its PDF. */
export function requiresFile(operation: Operation): boolean {
  return 'purchaseId' in operation || 'invoiceId' in operation;
}

export function getWriteTarget(operation: Operation): WriteTarget {
  const partitionKey = getPartitionKey(operation);
  const entityId =
    'saleId' in operation ? getSaleEntityId(operation) : partitionKey;
  const bodyReferences =
    'body' in operation ? collectReferencedIds(operation.body) : [];
  const referencedIds =
    entityId === partitionKey
      ? bodyReferences
      : [partitionKey, ...bodyReferences];
  return { entityId, partitionKey, referencedIds };
}

function getPartitionKey(operation: Operation): string {
  if ('saleId' in operation) {
    return operation.saleId;
  }
  if ('mediaKey' in operation) {
    return operation.mediaKey;
  }
  if ('purchaseId' in operation) {
    return operation.purchaseId;
  }
  if ('expenseId' in operation) {
    return operation.expenseId;
  }
  if ('warehouseId' in operation) {
    return operation.warehouseId;
  }
  return 'firmId' in operation ? operation.firmId : 'companyProfile';
}

function getSaleEntityId(operation: SaleOperation): string {
  if ('saleLineId' in operation) {
    return operation.saleLineId;
  }
  if ('invoiceId' in operation) {
    return operation.invoiceId;
  }
  if (
    operation.type === 'saveReturnCheck' ||
    operation.type === 'reorderSaleLines'
  ) {
    return `${operation.saleId}/${operation.type}`;
  }
  return operation.saleId;
}

function collectReferencedIds(body: object): string[] {
  return Object.entries(body).flatMap(([field, value]) => {
    if (typeof value === 'string') {
      return REFERENCE_FIELDS.includes(field) ? [value] : [];
    }
    return value && typeof value === 'object'
      ? collectReferencedIds(value)
      : [];
  });
}
