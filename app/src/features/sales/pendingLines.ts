import {
  applyBulkLineEdit,
  applyLineChange,
  applyLineEdit,
  applyLineOrder,
  assertExpectedValues,
  assertGoodsAllowed,
  assertLineCount,
  assertLinesEditable,
  type BulkLineEdit,
  createSaleLine,
  getEnteredLineFields,
  restoreGroupOrder,
  type SaleLine,
  ZERO_MONEY,
} from '@kulis/domain';
import {
  getSyncState,
  groupWrites,
  type Operation,
  type OperationOfType,
  type PendingWrite,
  type SyncState,
} from '@kulis/app/src/sync/pendingWrite';

import { expandBulkWrites, isBulkLineOperation } from './bulkLineWrites';
import type { LocalSale } from './localSale';
import type { LineFields, LineOperation } from './operations';

/**
 * Applies consecutive line operations to a sale. The lines are copied and the header is calculated once for the
 * whole batch, so the cost is linear. Only a deletion from a group and a change of group read the other lines.
 */
export class LineBatch {
  /** In the order of the lines. */
  private linesById: Map<string, SaleLine>;
  private readonly removedLines: SaleLine[] = [];
  private readonly addedLines: SaleLine[] = [];
  private hasChanges = false;

  constructor(private readonly sale: LocalSale) {
    this.linesById = indexLines(sale.lines);
  }

  /** Throws the server's RequestError for a rejected operation, which leaves the batch unchanged. */
  applyOperation(operation: LineOperation): void {
    if (operation.type === 'reorderSaleLines') {
      return this.reorderLines(operation.body.saleLineIds);
    }
    if (isBulkLineOperation(operation)) {
      return this.editLines(operation.body);
    }
    const oldLine = this.linesById.get(operation.saleLineId);
    if (operation.type === 'addSaleLine' && !oldLine) {
      this.addLine(createAddedLine(operation, this.linesById.size));
    } else if (operation.type === 'updateSaleLine' && oldLine) {
      this.replaceLine(oldLine, applyLineEdit(oldLine, operation.body));
    } else if (operation.type === 'deleteSaleLine' && oldLine) {
      assertExpectedValues(oldLine, operation.expectedValues);
      this.removeLine(oldLine);
    }
  }

  /** Returns the original sale when no line has changed. */
  buildSale(): LocalSale {
    const { sale, removedLines, addedLines } = this;
    if (!this.hasChanges) {
      return sale;
    }
    return {
      ...applyLineChange(sale, { removedLines, addedLines }),
      lines: this.listLines(),
    };
  }

  private listLines(): SaleLine[] {
    return [...this.linesById.values()];
  }

  /** oldLines is null after an edit that cannot move a group. */
  private restoreOrder(oldLines: SaleLine[] | null): void {
    if (oldLines) {
      this.linesById = indexLines(
        restoreGroupOrder(oldLines, this.listLines()),
      );
    }
  }

  private assertLinesAddable(addedCount: number): void {
    const { sale, removedLines, addedLines } = this;
    assertLinesEditable(sale);
    assertLineCount(
      sale.lineCount - removedLines.length + addedLines.length + addedCount,
    );
  }

  private addLine(line: SaleLine): void {
    this.assertLinesAddable(1);
    assertGoodsAllowed(this.sale, [line]);
    this.linesById.set(line.id, line);
    this.addedLines.push(line);
    this.hasChanges = true;
  }

  private replaceLine(oldLine: SaleLine, line: SaleLine): void {
    if (line !== oldLine) {
      assertLinesEditable(this.sale);
      assertGoodsAllowed(this.sale, [line]);
      const oldLines =
        line.groupName === oldLine.groupName ? null : this.listLines();
      this.linesById.set(line.id, line);
      this.restoreOrder(oldLines);
      this.removedLines.push(oldLine);
      this.addedLines.push(line);
      this.hasChanges = true;
    }
  }

  private removeLine(line: SaleLine): void {
    assertLinesEditable(this.sale);
    const oldLines = line.groupName ? this.listLines() : null;
    this.linesById.delete(line.id);
    this.restoreOrder(oldLines);
    this.removedLines.push(line);
    this.hasChanges = true;
  }

  private editLines(edit: BulkLineEdit): void {
    const { lines, removedLines, addedLines } = applyBulkLineEdit(
      this.sale.id,
      this.listLines(),
      edit,
    );
    if (removedLines.length + addedLines.length > 0) {
      this.assertLinesAddable(addedLines.length - removedLines.length);
      assertGoodsAllowed(this.sale, addedLines);
      this.linesById = indexLines(lines);
      this.removedLines.push(...removedLines);
      this.addedLines.push(...addedLines);
      this.hasChanges = true;
    }
  }

  private reorderLines(saleLineIds: string[]): void {
    const lines = this.listLines();
    const orderedLines = applyLineOrder(lines, saleLineIds);
    if (orderedLines.some((line, index) => line !== lines[index])) {
      assertLinesEditable(this.sale);
      this.linesById = indexLines(orderedLines);
      this.hasChanges = true;
    }
  }
}

export function applyLineOperation(
  sale: LocalSale,
  operation: LineOperation,
): LocalSale {
  const lineBatch = new LineBatch(sale);
  lineBatch.applyOperation(operation);
  return lineBatch.buildSale();
}

function indexLines(lines: SaleLine[]): Map<string, SaleLine> {
  return new Map(lines.map(line => [line.id, line]));
}

export function createInitialLines({
  saleId,
  body,
}: OperationOfType<'createSale'>): SaleLine[] {
  return (body.lines ?? []).map((line, index) =>
    createSaleLine(saleId, line, index),
  );
}

export interface LineItem {
  id: string;
  line: SaleLine;
  syncState: SyncState;
}

/** Returns the rows for a sale's lines, followed by the lines whose creation failed. */
export function buildLineItems(
  lines: SaleLine[],
  writes: PendingWrite[],
): LineItem[] {
  const writesByEntity = groupWrites(expandBulkWrites(writes), 'entityId');
  const lineIds = new Set(lines.map(line => line.id));
  const failedLines = writes.flatMap(({ operation, failure, entityId }) =>
    failure && operation.type === 'addSaleLine' && !lineIds.has(entityId)
      ? createAddedLine(operation, lines.length)
      : [],
  );
  return [...lines, ...failedLines].map(line => ({
    id: line.id,
    line,
    syncState: getSyncState(writesByEntity.get(line.id) ?? []),
  }));
}

function createAddedLine(
  { saleId, saleLineId, body }: OperationOfType<'addSaleLine'>,
  position: number,
): SaleLine {
  return createSaleLine(saleId, { ...body, id: saleLineId }, position);
}

export type LineFormWrite = PendingWrite<
  OperationOfType<'addSaleLine' | 'updateSaleLine'>
>;

/** Returns the whole line that the write's author saved. knownLine completes an update that lacks `fields`. */
export function getWrittenLine(
  { operation, subject }: LineFormWrite,
  knownLine?: LineFields,
): LineFields {
  return getLineFields({
    itemName: subject,
    quantity: 1,
    unitPrice: ZERO_MONEY,
    photoKey: null,
    ...knownLine,
    ...(operation.type === 'updateSaleLine' && operation.fields),
    ...operation.body,
  });
}

export function getLineFields(line: LineFields): LineFields {
  return {
    ...getEnteredLineFields(line),
    chargedSaleLineId: line.chargedSaleLineId,
    chargedCondition: line.chargedCondition,
  };
}

export function isLineOperation(
  operation: Operation,
): operation is LineOperation {
  return (
    operation.type === 'addSaleLine' ||
    operation.type === 'updateSaleLine' ||
    operation.type === 'deleteSaleLine' ||
    operation.type === 'reorderSaleLines' ||
    isBulkLineOperation(operation)
  );
}

export function isLineFormWrite(write: PendingWrite): write is LineFormWrite {
  return (
    write.operation.type === 'addSaleLine' ||
    write.operation.type === 'updateSaleLine'
  );
}
