import {
  applyApproval,
  applyCancellation,
  applyDispatch,
  applyLineChange,
  applyLoadingList,
  applyMarkSent,
  applyNoteDeletion,
  applyReturnCheck,
  applySaleChanges,
  assertFirmChangeable,
  assertSaleDeletable,
  createDraftSale,
  createSaleNote,
  createSignature,
  foldName,
  indexReturnLines,
  RequestError,
  type ReturnCheckInput,
  type User,
  type WriteOrigin,
} from '@kulis/domain';
import type {
  OperationOfType,
  PendingWrite,
} from '@kulis/app/src/sync/pendingWrite';
import { upsertById } from '@kulis/app/src/utils/collections';

import { EMPTY_SALE_PARTS, type LocalSale } from './localSale';
import {
  isSaleWrite,
  type LineOperation,
  type SaleOperation,
} from './operations';
import {
  applyLineOperation,
  createInitialLines,
  isLineOperation,
  LineBatch,
} from './pendingLines';
import {
  applyInvoiceCorrection,
  applyInvoiceCreation,
  removeSaleInvoice,
} from './pendingSaleInvoice';

/**
 * Returns the sale as it will be once `writes`, the sale's partition, are sent; null if it will not exist.
 * A write that serverSale already contains has no second effect. A write that has failed or will be rejected has
 * no effect, except that a sale whose creation failed stays visible.
 */
export function applySaleWrites(
  serverSale: LocalSale | null,
  writes: PendingWrite[],
  user: User,
): LocalSale | null {
  let sale = serverSale;
  let lineBatch: LineBatch | null = null;
  for (const { operation, failure, createdAt } of writes.filter(isSaleWrite)) {
    if (operation.type === 'createSale') {
      sale ??= createLocalSale(operation, { user, now: new Date(createdAt) });
    } else if (!sale || failure) {
      continue;
    } else if (isLineOperation(operation)) {
      lineBatch ??= new LineBatch(sale);
      applyUnlessRejected(lineBatch, operation);
    } else {
      const origin = { user, now: new Date(createdAt) };
      sale = predictOperation(
        lineBatch?.buildSale() ?? sale,
        operation,
        origin,
      ).sale;
      lineBatch = null;
    }
  }
  sale = lineBatch?.buildSale() ?? sale;
  if (
    !sale ||
    sale.lines === serverSale?.lines ||
    sale.lines.length < sale.lineCount
  ) {
    return sale;
  }
  return {
    ...sale,
    coverPhotoKey: sale.lines.find(line => line.photoKey)?.photoKey ?? null,
  };
}

/** Returns the outcome of the operation on a server that has this copy of the sale. */
export function predictOperation(
  sale: LocalSale,
  operation: SaleOperation,
  origin: WriteOrigin,
): { sale: LocalSale | null; isAccepted: boolean } {
  try {
    return {
      sale: applySaleOperation(sale, operation, origin),
      isAccepted: true,
    };
  } catch (error) {
    if (error instanceof RequestError) {
      return { sale, isAccepted: false };
    }
    throw error;
  }
}

function applyUnlessRejected(
  lineBatch: LineBatch,
  operation: LineOperation,
): void {
  try {
    lineBatch.applyOperation(operation);
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
  }
}

export function createLocalSale(
  operation: OperationOfType<'createSale'>,
  origin: WriteOrigin,
): LocalSale {
  const { saleId, body, firmName, warehouseName } = operation;
  const draft = createDraftSale(
    saleId,
    body,
    { firmId: body.firmId ?? null, firmName, warehouseName },
    origin,
  );
  const lines = createInitialLines(operation);
  return {
    ...applyLineChange(draft, { addedLines: lines }),
    ...EMPTY_SALE_PARTS,
    lines,
  };
}

function applySaleOperation(
  sale: LocalSale,
  operation: SaleOperation,
  origin: WriteOrigin,
): LocalSale | null {
  switch (operation.type) {
    case 'createSale':
      return sale;
    case 'updateSale':
      return applyHeaderUpdate(sale, operation, origin);
    case 'savePricing':
    case 'saveDepositReturn':
      return applySaleChanges(sale, operation.body, origin);
    case 'renameProject':
      return applySaleChanges(
        sale,
        { projectName: operation.body.projectName },
        origin,
      );
    case 'deleteSale':
      assertSaleDeletable(sale, operation.expectedValues);
      return null;
    case 'markSent':
      return applyMarkSent(sale, operation.body, origin);
    case 'saveApproval':
      return applyApproval(sale, operation.body, origin);
    case 'dispatchSale':
      return applyDispatch(sale, operation.body ?? {}, origin);
    case 'cancelSale':
      return applyCancellation(sale, operation.body, origin);
    case 'addSaleNote': {
      const note = createSaleNote(operation.noteId, operation.body, origin);
      return { ...sale, notes: upsertById(sale.notes ?? [], note) };
    }
    case 'deleteSaleNote':
      return applyNoteDeletion(sale, operation.noteId, origin);
    case 'addSignature': {
      const { signatureId, body } = operation;
      const signature = createSignature(signatureId, body, origin);
      return {
        ...sale,
        signatures: upsertById(sale.signatures ?? [], signature),
      };
    }
    case 'saveLoadingList':
      return applyLoadingList(sale, operation.body, origin);
    case 'approveDirectly':
    case 'postponeSale':
    case 'extendSale':
      return operation.plan
        .filter(({ saleId }) => saleId === sale.id)
        .reduce(
          (result, part) => applySaleOperation(result, part, origin) ?? result,
          sale,
        );
    case 'saveReturnCheck':
      return containsReturnSave(sale, operation.body, origin.user)
        ? sale
        : applyReturnCheck(sale, operation.body, origin);
    case 'createInvoice':
      return applyInvoiceCreation(sale, operation, origin);
    case 'updateInvoice':
      return applyInvoiceCorrection(sale, operation, origin);
    case 'deleteInvoice':
      return removeSaleInvoice(sale, operation.invoiceId);
    default:
      return applyLineOperation(sale, operation);
  }
}

function applyHeaderUpdate(
  sale: LocalSale,
  { body, firmName, warehouseName }: OperationOfType<'updateSale'>,
  origin: WriteOrigin,
): LocalSale {
  const { firmId, newFirmName, ...changes } = body;
  const changesFirm = newFirmName
    ? foldName(newFirmName) !== foldName(sale.firmName)
    : firmId !== undefined;
  if (changesFirm && firmId !== sale.firmId) {
    assertFirmChangeable(sale.invoice);
  }
  return applySaleChanges(
    sale,
    {
      ...changes,
      ...(changesFirm && { firmId: firmId ?? null, firmName }),
      ...(changes.warehouseId && { warehouseName }),
    },
    origin,
  );
}

/** After a lost response, applying the save again would raise its lines' versions twice. */
function containsReturnSave(
  { returnCheck }: LocalSale,
  input: ReturnCheckInput,
  user: User,
): boolean {
  const storedLines = indexReturnLines(returnCheck);
  return (
    returnCheck?.checkedBy === user.id &&
    input.lines.every(
      line =>
        (storedLines.get(line.saleLineId)?.version ?? 0) > line.expectedVersion,
    )
  );
}
