import { useMemo, useState } from 'react';

import { canEditLines, listNumberedLines, type SaleLine } from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

export interface LineSelection {
  /** Null outside selection mode. */
  selectedIds: Set<string> | null;
  /** The selected lines that the sale still has, in display order. */
  selectedLines: SaleLine[];
  /** Enters selection mode. Deselects `lines` when all of them are selected, and selects them otherwise. */
  toggleLines(lines: SaleLine[]): void;
  endSelection(): void;
}

export function useLineSelection(sale: LocalSale): LineSelection {
  const [storedIds, setStoredIds] = useState<Set<string> | null>(null);
  const selectedIds = canEditLines(sale.status) ? storedIds : null;
  const selectedLines = useMemo(
    () =>
      selectedIds
        ? listNumberedLines(sale.lines)
            .map(({ line }) => line)
            .filter(line => selectedIds.has(line.id))
        : [],
    [sale.lines, selectedIds],
  );
  return {
    selectedIds,
    selectedLines,
    toggleLines: lines =>
      setStoredIds(ids =>
        toggleIds(
          ids,
          lines.map(line => line.id),
        ),
      ),
    endSelection: () => setStoredIds(null),
  };
}

function toggleIds(
  selectedIds: Set<string> | null,
  toggledIds: string[],
): Set<string> {
  const ids = new Set(selectedIds);
  const areAllSelected = toggledIds.every(id => ids.has(id));
  for (const id of toggledIds) {
    if (areAllSelected) {
      ids.delete(id);
    } else {
      ids.add(id);
    }
  }
  return ids;
}
