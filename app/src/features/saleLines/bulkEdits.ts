import { v4 as generateUuid } from 'uuid';

import {
  type BulkLineEdit,
  listNumberedLines,
  type Money,
  restoreGroupOrder,
  type SaleLine,
} from '@kulis/domain';
import type { BulkLineOperation } from '@kulis/app/src/features/sales/operations';
import { getLineFields } from '@kulis/app/src/features/sales/pendingLines';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';
import { formatNameList } from '@kulis/app/src/utils/nameList';

import { getSeenValues } from './lineWrites';

export type BulkWrite = NewWrite<BulkLineOperation>;

/** In this file, `lines` are the selected lines of one sale, and there is at least one. */
function buildBulkWrite(
  type: BulkLineOperation['type'],
  lines: SaleLine[],
  body: BulkLineEdit,
  bulkEditId = generateUuid(),
): BulkWrite {
  return {
    subject: formatNameList(lines.map(line => line.itemName)),
    operation: { type, saleId: lines[0].saleId, bulkEditId, body },
  };
}

/** Returns the deletion, and the restoration that gives `lines` their numbers in allLines again. */
export function buildBulkDeletion(
  lines: SaleLine[],
  allLines: SaleLine[],
): { deletion: BulkWrite; restoration: BulkWrite } {
  const deletedLines = lines.map(line => ({
    saleLineId: line.id,
    expectedValues: getSeenValues(line),
  }));
  const deletion = buildBulkWrite('deleteSaleLines', lines, { deletedLines });
  const deletedIds = new Set(lines.map(line => line.id));
  const keptLines = allLines.filter(line => !deletedIds.has(line.id));
  // A deletion that would move a group leaves the lines in display order.
  const orderedLines =
    restoreGroupOrder(allLines, keptLines) === keptLines
      ? allLines
      : listNumberedLines(allLines).map(({ line }) => line);
  const restoredLines = orderedLines.flatMap((line, index) =>
    deletedIds.has(line.id)
      ? {
          saleLineId: line.id,
          index,
          line: { ...getLineFields(line), suggestedNames: line.suggestedNames },
        }
      : [],
  );
  const restoration = buildBulkWrite(
    'restoreSaleLines',
    lines,
    { restoredLines },
    deletion.operation.bulkEditId,
  );
  return { deletion, restoration };
}

export function buildRegrouping(
  lines: SaleLine[],
  groupName: string | null,
): BulkWrite {
  return buildBulkWrite('regroupSaleLines', lines, {
    updatedLines: lines.map(line => ({
      saleLineId: line.id,
      groupName,
      expectedValues: { groupName: line.groupName ?? null },
    })),
  });
}

/** unitPrices has the new price of each of `lines`. */
export function buildRepricing(
  lines: SaleLine[],
  unitPrices: Money[],
): BulkWrite {
  return buildBulkWrite('repriceSaleLines', lines, {
    updatedLines: lines.map((line, index) => ({
      saleLineId: line.id,
      unitPrice: unitPrices[index],
      expectedValues: { unitPrice: line.unitPrice },
    })),
  });
}
