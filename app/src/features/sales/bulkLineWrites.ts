import { applyBulkLineEdit, type SaleLine } from '@kulis/domain';
import {
  groupWrites,
  type Operation,
  type PendingWrite,
} from '@kulis/app/src/sync/pendingWrite';

import type { BulkLineOperation } from './operations';

export function isBulkLineOperation(
  operation: Operation,
): operation is BulkLineOperation {
  return 'bulkEditId' in operation;
}

/**
 * Replaces each bulk write with the equivalent write to each of its lines, for code that reasons about one line.
 * A deletion and its Undo cancel out.
 */
export function expandBulkWrites(writes: PendingWrite[]): PendingWrite[] {
  const bulkWrites = writes.filter(write =>
    isBulkLineOperation(write.operation),
  );
  if (bulkWrites.length === 0) {
    return writes;
  }
  const writesByEditId = groupWrites(bulkWrites, 'entityId');
  return writes.flatMap(write => {
    if (!isBulkLineOperation(write.operation)) {
      return write;
    }
    return writesByEditId.get(write.entityId)?.length === 1
      ? expandBulkWrite(write, write.operation)
      : [];
  });
}

function expandBulkWrite(
  write: PendingWrite,
  { saleId, body }: BulkLineOperation,
): PendingWrite[] {
  const { deletedLines = [], updatedLines = [], restoredLines = [] } = body;
  const operations = [
    ...deletedLines.map(entry => ({
      type: 'deleteSaleLine' as const,
      ...entry,
    })),
    ...updatedLines.map(({ saleLineId, ...changes }) => ({
      type: 'updateSaleLine' as const,
      saleLineId,
      body: changes,
    })),
    ...restoredLines.map(({ saleLineId, line }) => ({
      type: 'addSaleLine' as const,
      saleLineId,
      body: line,
    })),
  ];
  return operations.map(operation => ({
    ...write,
    entityId: operation.saleLineId,
    operation: { ...operation, saleId },
  }));
}

/** Applies an edit that the server has accepted, whatever the cached lines hold. */
export function applyAcceptedBulkEdit(
  lines: SaleLine[],
  { saleId, body }: BulkLineOperation,
): SaleLine[] {
  return applyBulkLineEdit(saleId, lines, {
    deletedLines: body.deletedLines?.map(entry => ({
      ...entry,
      expectedValues: {},
    })),
    updatedLines: body.updatedLines?.map(entry => ({
      ...entry,
      expectedValues: {},
    })),
    restoredLines: body.restoredLines,
  }).lines;
}
