import {
  adjustReturnLine,
  hasFields,
  hasNoteOrPhoto,
  type ReturnLine,
  type ReturnLineIndex,
  type ReturnLineInput,
  type SaleLine,
  validateReturnLine,
} from '@kulis/domain';

import {
  type Drafts,
  findLineDrafts,
  getFormDraftKey,
  getLineDraftKey,
  type LineDraft,
} from './returnDrafts';
import {
  hasSameResult,
  isBlank,
  isChecked,
  toReturnLineInput,
} from './returnLines';
import type { ReturnScope } from './returnScope';

/** A sale line with its saved (or pending) result and its unsaved one. */
export interface LineState {
  /** Its quantity is the dispatched one. */
  saleLine: SaleLine;
  savedLine: ReturnLine | null;
  draft: LineDraft | null;
}

export function buildLineStates(
  saleLines: SaleLine[],
  savedLines: ReturnLineIndex,
  lineDrafts: LineDraft[],
): LineState[] {
  const draftsByLineId = new Map(
    lineDrafts.map(draft => [draft.line.saleLineId, draft]),
  );
  return saleLines.map(saleLine => ({
    saleLine,
    savedLine: savedLines.get(saleLine.id) ?? null,
    draft: draftsByLineId.get(saleLine.id) ?? null,
  }));
}

export function readLineStates(
  scope: ReturnScope,
  drafts: Drafts,
): LineState[] {
  return buildLineStates(
    scope.lines,
    scope.savedLines,
    findLineDrafts(drafts, ...scope.saleIds),
  );
}

/** A restored form keeps the saved line that it was first opened with, so a result saved since is a conflict. */
export function getFormLineState(
  saleLine: SaleLine,
  savedLines: ReturnLineIndex,
  drafts: Drafts,
): LineState {
  const { saleId, id } = saleLine;
  const [lineState] = buildLineStates(
    [saleLine],
    savedLines,
    findLineDrafts(drafts, saleId),
  );
  const formDraft = drafts[getFormDraftKey(saleId, id)];
  return formDraft
    ? { ...lineState, savedLine: formDraft.baseRecord as ReturnLine | null }
    : lineState;
}

/** A draft is stored as it was counted, and read against the present loading list. */
export function getCurrentLine({
  saleLine,
  savedLine,
  draft,
}: LineState): ReturnLine | null {
  return draft ? adjustReturnLine(draft.line, saleLine.quantity) : savedLine;
}

/** Returns whether nobody has entered a count, a note or a photo for the line. */
export function hasNoResult(
  { id, saleId }: SaleLine,
  savedLines: ReturnLineIndex,
  drafts: Drafts,
): boolean {
  const savedLine = savedLines.get(id);
  return (
    (!savedLine || isBlank(savedLine)) &&
    !(getLineDraftKey(saleId, id) in drafts) &&
    !(getFormDraftKey(saleId, id) in drafts)
  );
}

/**
 * A line that was marked damaged in the camera lacks its note. After a change of the loading list, more units can
 * be damaged than left, or a note or photo can belong to an item that never left.
 */
export function hasInvalidDraft({
  saleLine: { quantity },
  draft,
}: LineState): boolean {
  if (!draft) {
    return false;
  }
  return quantity === 0
    ? hasNoteOrPhoto(draft.line)
    : hasFields(
        validateReturnLine(adjustReturnLine(draft.line, quantity), quantity),
      );
}

/** Returns the first line that blocks Save: an invalid one, or one whose form was open when the app was killed. */
export function findUnfinishedLine(
  lineStates: LineState[],
  drafts: Drafts,
): SaleLine | undefined {
  return lineStates.find(lineState => {
    const { saleId, id } = lineState.saleLine;
    return hasInvalidDraft(lineState) || getFormDraftKey(saleId, id) in drafts;
  })?.saleLine;
}

/** Returns the lines that Save sends, in the order of the sale. */
export function listChangedLines(lineStates: LineState[]): ReturnLineInput[] {
  return lineStates.flatMap(({ saleLine, savedLine, draft }) =>
    draft && saleLine.quantity > 0
      ? toReturnLineInput(
          saleLine,
          adjustReturnLine(draft.line, saleLine.quantity),
          getExpectedVersion(draft.baseLine, savedLine),
        )
      : [],
  );
}

/**
 * Returns the version of the result that the user saw. baseLine.version is only a prediction when it came from
 * a pending write: the server may have stored that result under a later version, or another user's under this one.
 */
function getExpectedVersion(
  baseLine: ReturnLine | null,
  savedLine: ReturnLine | null,
): number {
  if (!baseLine || !savedLine) {
    return 0;
  }
  return hasSameResult(baseLine, savedLine)
    ? savedLine.version
    : Math.min(baseLine.version, savedLine.version - 1);
}

/** Counts lines. One with units still out is neither returned nor missing. */
export function countProgress(lineStates: LineState[]): {
  lineCount: number;
  returnedCount: number;
  missingCount: number;
} {
  const checkedLines = lineStates.map(getCurrentLine).filter(isChecked);
  const missingCount = checkedLines.filter(
    line => line?.condition === 'missing',
  ).length;
  return {
    lineCount: lineStates.length,
    returnedCount: checkedLines.length - missingCount,
    missingCount,
  };
}
