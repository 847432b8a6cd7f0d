import type { ReturnLine } from '@kulis/domain';
import type { DraftChanges } from '@kulis/app/src/storage/draftsSlice';

import {
  buildLineDraftChange,
  buildUnlinkedPhoto,
  getCurrentLine,
  getUnlinkedPhotoKey,
  type LineState,
} from './returnDrafts';
import { hasSameResult, isChecked, recountLine } from './returnLines';

/** Leaves no draft when `line` says what is already saved. */
export function buildLineEdit(
  lineState: LineState,
  line: ReturnLine,
): DraftChanges {
  const { saleLine, savedLine } = lineState;
  const isUnchanged = savedLine
    ? hasSameResult(savedLine, line)
    : isBlank(line);
  return buildLineDraftChange(
    saleLine,
    isUnchanged ? null : { line, baseLine: getBaseLine(lineState) },
  );
}

export function buildCheckIn(lineState: LineState): DraftChanges {
  return buildUndoableEdit(
    lineState,
    recountLine(lineState.saleLine, getCurrentLine(lineState), {
      returnedQty: lineState.saleLine.quantity,
    }),
  );
}

/** A photo of a line that has a short count could show any number of its other units, or none. */
export function needsPhotoCount(lineState: LineState): boolean {
  const { quantity } = lineState.saleLine;
  const { returnedQty = 0, missingQty = 0 } = getCurrentLine(lineState) ?? {};
  return quantity > 1 && returnedQty < quantity && returnedQty + missingQty > 0;
}

/** returnedQty is the line's new total. */
export function buildPhotoLink(
  lineState: LineState,
  photoKey: string,
  returnedQty: number,
): DraftChanges {
  const { saleLine } = lineState;
  const line = recountLine(saleLine, getCurrentLine(lineState), {
    returnedQty,
  });
  return {
    ...buildUndoableEdit(lineState, { ...line, photoKey }),
    [getUnlinkedPhotoKey(saleLine.saleId, photoKey)]: null,
  };
}

/** Corrects the count of the line's last link. Undo still reverts the link itself. */
export function buildCountCorrection(
  { saleLine, draft }: LineState,
  returnedQty: number,
): DraftChanges {
  if (!draft) {
    return {};
  }
  // A full count no longer says what the remainder was.
  const shortLine =
    draft.line.returnedQty < saleLine.quantity
      ? draft.line
      : (draft.undo?.previousDraft?.line ?? draft.baseLine);
  const line = recountLine(saleLine, draft.line, {
    returnedQty,
    isRemainderMissing: Boolean(shortLine?.missingQty),
  });
  return buildLineDraftChange(saleLine, { ...draft, line });
}

/** Marks one returned unit as damaged. The line cannot be saved until it has a note. */
export function buildDamageMark(lineState: LineState): DraftChanges {
  const line = getCurrentLine(lineState);
  return line?.damagedQty === 0 && line.returnedQty > 0
    ? buildUndoableEdit(lineState, {
        ...line,
        condition: isChecked(line) ? 'damaged' : null,
        damagedQty: 1,
      })
    : {};
}

export function canUndo({ draft }: LineState): boolean {
  return draft?.undo !== undefined;
}

/** Returns the line with the latest undoable edit that was made at or after sinceMs. */
export function findLastUndoableLine(
  lineStates: LineState[],
  sinceMs: number,
): LineState | undefined {
  const getEditTime = ({ draft }: LineState): number =>
    draft?.undo?.editedAtMs ?? 0;
  return lineStates
    .filter(lineState => getEditTime(lineState) >= sinceMs)
    .sort((left, right) => getEditTime(right) - getEditTime(left))[0];
}

/** Reverts the line's last one-tap edit. A photo that it linked becomes unlinked again. */
export function buildUndo({ saleLine, draft }: LineState): DraftChanges {
  if (!draft?.undo) {
    return {};
  }
  const { photoKey } = draft.line;
  const { previousDraft } = draft.undo;
  const previousLine = previousDraft?.line ?? draft.baseLine;
  return {
    ...buildLineDraftChange(saleLine, previousDraft),
    ...(photoKey &&
      photoKey !== previousLine?.photoKey &&
      buildUnlinkedPhoto(saleLine.saleId, photoKey)),
  };
}

function buildUndoableEdit(
  lineState: LineState,
  line: ReturnLine,
): DraftChanges {
  return buildLineDraftChange(lineState.saleLine, {
    line,
    baseLine: getBaseLine(lineState),
    undo: { previousDraft: lineState.draft, editedAtMs: Date.now() },
  });
}

/** A draft hides the saved line, so a later change is still based on what the first one saw. */
function getBaseLine({ savedLine, draft }: LineState): ReturnLine | null {
  return draft ? draft.baseLine : savedLine;
}

function isBlank({
  condition,
  returnedQty,
  note,
  photoKey,
}: ReturnLine): boolean {
  return !condition && returnedQty === 0 && !note && !photoKey;
}
