import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { SaleLine } from '@kulis/domain';
import { useUserServices } from '@kulis/app/src/services/contexts';
import { useAppSelector } from '@kulis/app/src/store/hooks';

import { getCurrentLine, readLineStates } from '../lineStates';
import { type Drafts, listChangedLineIds } from '../returnDrafts';
import { isChecked, matchesLineSearch } from '../returnLines';
import type { ReturnScope } from '../returnScope';

interface ShownLines {
  /** A line outside scope.listedLines is shown while it has a draft, and by a search. */
  shownLines: SaleLine[];
  shownListedLines: SaleLine[];
  /** Whether the filter "Still out" is on. */
  isFiltered: boolean;
  toggleFilter(): void;
}

function collectCheckedIds(scope: ReturnScope, drafts: Drafts): Set<string> {
  return new Set(
    readLineStates(scope, drafts)
      .filter(lineState => isChecked(getCurrentLine(lineState)))
      .map(({ saleLine }) => saleLine.id),
  );
}

export function useShownLines(scope: ReturnScope, search: string): ShownLines {
  const { store } = useUserServices();
  const listedIds = useMemo(
    () => new Set(scope.listedLines.map(line => line.id)),
    [scope],
  );
  const unlistedDraftIds = useAppSelector(
    ({ drafts }) =>
      listChangedLineIds(drafts, ...scope.saleIds).filter(
        id => !listedIds.has(id),
      ),
    shallowEqual,
  );
  // A snapshot from when the filter was turned on, so that a line stays in place after it is checked in.
  // A project starts without its saved results, because many of its lines came back weeks ago.
  const [hiddenIds, setHiddenIds] = useState(() =>
    scope.params.isProjectWide ? collectCheckedIds(scope, {}) : null,
  );

  const lines = useMemo(() => {
    const draftIds = new Set(unlistedDraftIds);
    // A search hides the filter's chip, so it covers every line.
    const shownLines = scope.lines.filter(line =>
      search
        ? (line.quantity > 0 || draftIds.has(line.id)) &&
          matchesLineSearch(line, search)
        : (listedIds.has(line.id) && !hiddenIds?.has(line.id)) ||
          draftIds.has(line.id),
    );
    return {
      shownLines,
      shownListedLines: shownLines.filter(line => listedIds.has(line.id)),
    };
  }, [scope, search, listedIds, hiddenIds, unlistedDraftIds]);

  return {
    ...lines,
    isFiltered: hiddenIds !== null,
    toggleFilter: () =>
      setHiddenIds(
        hiddenIds ? null : collectCheckedIds(scope, store.getState().drafts),
      ),
  };
}
