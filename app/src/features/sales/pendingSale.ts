import {
  calculateQuoteTotal,
  canDispatch,
  canEditLines,
  canTransition,
  foldName,
  isReturnCheckComplete,
  resolveReturnLine,
  type ReturnCheckInput,
  type SaleStatus,
  type User,
  ZERO_MONEY,
} from '@kulis/domain';
import {
  hasFields,
  pickChangedFields,
} from '@kulis/app/src/forms/changedFields';
import type {
  OperationOfType,
  SaleOperation,
} from '@kulis/app/src/sync/operations';
import type { PendingWrite } from '@kulis/app/src/sync/pendingWrite';

import { EMPTY_SALE_PARTS, type LocalSale } from './localSale';
import { applyLineOperation } from './pendingLines';

interface WriteOrigin {
  author: User;
  createdAt: string;
}

/**
 * Returns the sale as it will be once `writes`, the sale's partition, are sent; null if it will not exist.
 * A write that serverSale already contains has no second effect. A failed write has no effect, except that
 * a sale whose creation failed stays visible.
 */
export function applySaleWrites(
  serverSale: LocalSale | null,
  writes: PendingWrite[],
  author: User,
): LocalSale | null {
  let sale = serverSale;
  for (const { operation, failure, createdAt } of writes) {
    if (operation.type === 'createSale') {
      sale ??= createLocalSale(operation, { author, createdAt });
    } else if (sale && !failure && 'saleId' in operation) {
      sale = applyOperation(sale, operation, { author, createdAt });
    }
  }
  if (!sale || sale.lines === serverSale?.lines) {
    return sale;
  }
  return {
    ...sale,
    lineCount: sale.lines.length,
    quoteTotal: calculateQuoteTotal(sale.lines),
    coverPhotoKey: sale.lines.find(line => line.photoKey)?.photoKey ?? null,
  };
}

function createLocalSale(
  operation: OperationOfType<'createSale'>,
  { author, createdAt }: WriteOrigin,
): LocalSale {
  const { body } = operation;
  return {
    ...EMPTY_SALE_PARTS,
    id: operation.saleId,
    saleNumber: null,
    version: 0,
    status: 'Draft',
    firmId: body.firmId ?? null,
    firmName: operation.firmName,
    warehouseId: body.warehouseId,
    warehouseName: operation.warehouseName,
    projectName: body.projectName,
    contactName: body.contactName ?? null,
    deliveryAddress: body.deliveryAddress ?? null,
    deliveryDate: body.deliveryDate,
    returnDueDate: body.returnDueDate ?? null,
    lines: applyLineOperation([], operation),
    lineCount: 0,
    coverPhotoKey: null,
    quoteTotal: ZERO_MONEY,
    approvedAmount: null,
    currency: 'TRY',
    parentSaleId: body.followUp?.parentSaleId ?? null,
    followUpKind: body.followUp?.kind ?? null,
    approvedAt: null,
    dispatchedAt: null,
    returnedAt: null,
    createdBy: author.id,
    createdAt,
    updatedAt: createdAt,
  };
}

function applyOperation(
  sale: LocalSale,
  operation: SaleOperation,
  origin: WriteOrigin,
): LocalSale | null {
  switch (operation.type) {
    case 'updateSale':
      return applySaleChanges(sale, operation);
    case 'deleteSale':
      return null;
    case 'markSent':
      return applyStatus(sale, 'QuoteSent');
    case 'saveApproval':
      return {
        ...applyStatus(sale, 'Approved'),
        approvedAmount: operation.body.approvedAmount,
        approvedAt: sale.approvedAt ?? origin.createdAt,
      };
    case 'dispatchSale':
      return canDispatch(sale)
        ? { ...applyStatus(sale, 'OnRent'), dispatchedAt: origin.createdAt }
        : sale;
    case 'cancelSale': {
      const hasNeverLeft =
        operation.body.wasDispatched === false && !sale.returnCheck;
      return {
        ...applyStatus(sale, 'Cancelled'),
        dispatchedAt: hasNeverLeft ? null : sale.dispatchedAt,
      };
    }
    case 'saveReturnCheck':
      return applyReturnCheck(sale, operation.body, origin);
    case 'createInvoice':
      return {
        ...applyStatus(sale, 'Invoiced'),
        invoice: {
          ...operation.body,
          id: operation.invoiceId,
          saleId: sale.id,
        },
      };
    case 'updateInvoice':
      return {
        ...sale,
        invoice: sale.invoice && { ...sale.invoice, ...operation.body },
      };
    default: {
      const lines = applyLineOperation(sale.lines, operation);
      return lines !== sale.lines && canEditLines(sale.status)
        ? { ...sale, lines, status: 'Draft' }
        : sale;
    }
  }
}

function applySaleChanges(
  sale: LocalSale,
  { body, firmName, warehouseName }: OperationOfType<'updateSale'>,
): LocalSale {
  const { firmId, newFirmName, ...fields } = body;
  const changesFirm = newFirmName
    ? foldName(newFirmName) !== foldName(sale.firmName)
    : firmId !== undefined;
  return {
    ...sale,
    ...fields,
    ...(changesFirm && { firmId: firmId ?? null, firmName }),
    ...(fields.warehouseId && { warehouseName }),
  };
}

function applyStatus(sale: LocalSale, status: SaleStatus): LocalSale {
  return canTransition(sale.status, status) ? { ...sale, status } : sale;
}

function applyReturnCheck(
  sale: LocalSale,
  input: ReturnCheckInput,
  { author, createdAt }: WriteOrigin,
): LocalSale {
  const storedLines = new Map(
    sale.returnCheck?.lines.map(line => [line.saleLineId, line]),
  );
  const inputLines = new Map(input.lines.map(line => [line.saleLineId, line]));
  const lines = sale.lines.flatMap(({ id, quantity }) => {
    const inputLine = inputLines.get(id);
    return inputLine
      ? resolveReturnLine(inputLine, quantity)
      : (storedLines.get(id) ?? []);
  });
  const isAlreadySaved =
    sale.returnCheck !== null &&
    lines.every(
      line =>
        !hasFields(
          pickChangedFields(storedLines.get(line.saleLineId) ?? {}, line),
        ),
    );
  if (isAlreadySaved) {
    return sale;
  }
  const complete =
    lines.length > 0 && isReturnCheckComplete(lines, sale.lines.length);
  const returnCheck = {
    complete,
    lines,
    checkedBy: author.id,
    checkedByName: author.displayName,
    checkedAt: createdAt,
  };
  return complete
    ? {
        ...applyStatus(sale, 'Returned'),
        returnCheck,
        returnedAt: sale.returnedAt ?? createdAt,
      }
    : { ...sale, returnCheck };
}
