import {
  buildReturnPhotos,
  listReturnPhotoKeys,
  type ReturnLine,
} from '@kulis/domain';
import type { DraftChanges } from '@kulis/app/src/storage/draftsSlice';

import { getCurrentLine, type LineState } from './lineStates';
import { buildLineDraftChange, buildUnlinkedPhoto } from './returnDrafts';
import { hasSameResult, isBlank, isChecked, recountLine } from './returnLines';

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

export function buildCheckIn(
  lineState: LineState,
  editedAtMs = Date.now(),
): DraftChanges {
  return buildUndoableEdit(
    lineState,
    recountLine(lineState.saleLine, getCurrentLine(lineState), {
      returnedQty: lineState.saleLine.quantity,
    }),
    editedAtMs,
  );
}

/** The lines share one edit time, by which Undo reverts them together. */
export function buildBulkCheckIn(lineStates: LineState[]): DraftChanges {
  const editedAtMs = Date.now();
  return joinChanges(
    lineStates.map(lineState => buildCheckIn(lineState, editedAtMs)),
  );
}

export function joinChanges(changes: DraftChanges[]): DraftChanges {
  return Object.fromEntries(changes.flatMap(Object.entries));
}

/** A photo of a line that has a short count could show any number of its other units, or none. */
export function needsPhotoCount(lineState: LineState): boolean {
  const { quantity } = lineState.saleLine;
  const { returnedQty = 0, missingQty = 0 } = getCurrentLine(lineState) ?? {};
  return quantity > 1 && returnedQty < quantity && returnedQty + missingQty > 0;
}

/** returnedQty is the line's new total. keptPhotoKeys are its earlier photos that stay. */
export function buildPhotoLink(
  lineState: LineState,
  photoKey: string,
  returnedQty: number,
  keptPhotoKeys: string[] = [],
): DraftChanges {
  const { saleLine } = lineState;
  const line = recountLine(saleLine, getCurrentLine(lineState), {
    returnedQty,
  });
  return buildUndoableEdit(lineState, {
    ...line,
    ...buildReturnPhotos([...keptPhotoKeys, photoKey]),
  });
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

/** Returns the lines of the latest undoable edit, if that was made at or after sinceMs. */
export function findLastUndoableLines(
  lineStates: LineState[],
  sinceMs: number,
): LineState[] {
  const undoableLines = lineStates.filter(canUndo);
  const getEditTime = ({ draft }: LineState): number =>
    draft?.undo?.editedAtMs ?? 0;
  const lastEditMs = undoableLines.reduce(
    (latestMs, lineState) => Math.max(latestMs, getEditTime(lineState)),
    sinceMs,
  );
  return undoableLines.filter(
    lineState => getEditTime(lineState) === lastEditMs,
  );
}

/** Reverts the line's last one-tap edit. A photo that it linked becomes unlinked again. */
export function buildUndo({ saleLine, draft }: LineState): DraftChanges {
  if (!draft?.undo) {
    return {};
  }
  const { previousDraft } = draft.undo;
  const previousKeys = listReturnPhotoKeys(
    previousDraft?.line ?? draft.baseLine,
  );
  const linkedKey = listReturnPhotoKeys(draft.line).find(
    photoKey => !previousKeys.includes(photoKey),
  );
  return {
    ...buildLineDraftChange(saleLine, previousDraft),
    ...(linkedKey && buildUnlinkedPhoto(saleLine.saleId, linkedKey)),
  };
}

function buildUndoableEdit(
  lineState: LineState,
  line: ReturnLine,
  editedAtMs = Date.now(),
): DraftChanges {
  return buildLineDraftChange(lineState.saleLine, {
    line,
    baseLine: getBaseLine(lineState),
    undo: { previousDraft: lineState.draft, editedAtMs },
  });
}

/** A draft hides the saved line, so a later change is still based on what the first one saw. */
function getBaseLine({ savedLine, draft }: LineState): ReturnLine | null {
  return draft ? draft.baseLine : savedLine;
}
