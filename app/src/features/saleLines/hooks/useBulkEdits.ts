import { useState } from 'react';

import { MAX_JSON_BYTES } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';
import { useAlerts } from '@kulis/app/src/hooks/useAlerts';
import { useWriteAction } from '@kulis/app/src/sync/useWriteAction';
import { countJsonBytes } from '@kulis/app/src/utils/jsonSize';

import { buildBulkDeletion, type BulkWrite } from '../bulkEdits';
import type { LineSelection } from './useLineSelection';

export interface BulkEdits {
  /** How many lines undoDeletion restores. */
  deletedLineCount: number;
  /** Ends selection mode. After an immediate rejection, it selects the lines again. */
  saveEdit(write: BulkWrite): void;
  deleteSelectedLines(): void;
  undoDeletion(): void;
}

export function useBulkEdits(
  sale: LocalSale,
  { selectedLines, toggleLines, endSelection }: LineSelection,
): BulkEdits {
  const submitWrite = useWriteAction();
  const { showError } = useAlerts();
  const [undoWrite, setUndoWrite] = useState<BulkWrite>();

  async function saveEdit(
    write: BulkWrite,
    restoration?: BulkWrite,
  ): Promise<void> {
    endSelection();
    setUndoWrite(restoration);
    if (!(await submitWrite(write))) {
      setUndoWrite(undoWrite);
      toggleLines(selectedLines);
    }
  }

  function deleteSelectedLines(): void {
    const { deletion, restoration } = buildBulkDeletion(
      selectedLines,
      sale.lines,
    );
    // The deletion asks for no confirmation, so its Undo must be possible.
    if (countJsonBytes(restoration.operation.body) > MAX_JSON_BYTES) {
      showError({ code: 'request_too_large' });
    } else {
      void saveEdit(deletion, restoration);
    }
  }

  async function undoDeletion(): Promise<void> {
    setUndoWrite(undefined);
    if (undoWrite && !(await submitWrite(undoWrite))) {
      setUndoWrite(undoWrite);
    }
  }

  // A deletion that is rejected later leaves its lines in the sale.
  const lineIds = new Set(undoWrite && sale.lines.map(line => line.id));
  const deletedLines = undoWrite?.operation.body.restoredLines?.filter(
    ({ saleLineId }) => !lineIds.has(saleLineId),
  );
  return {
    deletedLineCount: deletedLines?.length ?? 0,
    saveEdit,
    deleteSelectedLines,
    undoDeletion,
  };
}
