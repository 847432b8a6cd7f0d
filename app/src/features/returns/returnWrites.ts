import type { ReturnOperation } from '@kulis/app/src/features/sales/operations';
import type { NewWrite } from '@kulis/app/src/sync/pendingWrite';
import { groupItems } from '@kulis/app/src/utils/collections';

import { listChangedLines, readLineStates } from './lineStates';
import {
  applyConflictChoices,
  type ConflictChoices,
  type RejectedSave,
  type ReturnConflict,
} from './rejectedSaves';
import type { Drafts } from './returnDrafts';
import type { ReturnScope } from './returnScope';

/** Returns one save for each sale that has changed lines. */
export function buildDraftWrites(
  scope: ReturnScope,
  drafts: Drafts,
): NewWrite<ReturnOperation>[] {
  const occurredAt = new Date().toISOString();
  const statesBySaleId = groupItems(
    readLineStates(scope, drafts),
    ({ saleLine }) => saleLine.saleId,
  );
  return scope.sales.flatMap(sale => {
    const lineStates = statesBySaleId.get(sale.id) ?? [];
    const lines = listChangedLines(lineStates);
    const operation: ReturnOperation = {
      type: 'saveReturnCheck',
      saleId: sale.id,
      body: { lines, occurredAt },
      baseLines: lineStates.flatMap(({ draft }) => draft?.baseLine ?? []),
    };
    return lines.length > 0 ? { subject: sale.projectName, operation } : [];
  });
}

/** Returns the save that replaces rejectedSave; null when the choices leave nothing to send. */
export function buildResolutionWrite(
  rejectedSave: RejectedSave,
  allConflicts: ReturnConflict[],
  choices: ConflictChoices,
): NewWrite<ReturnOperation> | null {
  const { saleId, subject, occurredAt } = rejectedSave;
  const conflicts = allConflicts.filter(
    ({ saleLine }) => saleLine.saleId === saleId,
  );
  const lines = applyConflictChoices(rejectedSave, conflicts, choices);
  if (lines.length === 0) {
    return null;
  }
  const baseLines = new Map(rejectedSave.baseLines);
  conflicts.forEach(({ remote }) => baseLines.set(remote.saleLineId, remote));
  return {
    subject,
    operation: {
      type: 'saveReturnCheck',
      saleId,
      body: { lines, occurredAt },
      baseLines: [...baseLines.values()],
    },
  };
}
