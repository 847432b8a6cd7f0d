import type { FieldErrors } from '../common/fieldErrors';
import { createValidationError, RequestError } from '../common/requestError';
import {
  getDispatchedQuantity,
  listDispatchedLines,
} from '../sales/dispatchedLines';
import type { SaleLine } from '../sales/saleLines';
import type { SaleDetail, SaleState } from '../sales/sales';
import { getStatusAfterReturn } from '../sales/saleStatus';
import type { WriteOrigin } from '../sales/saleTransitions';
import { getStepTime } from '../sales/stepTime';
import {
  hasNoteOrPhoto,
  isReturnCheckComplete,
  isReturnConflict,
  mergeReturnLine,
  resolveReturnLine,
  validateReturnLine,
} from './returnRules';
import type {
  ReturnCheck,
  ReturnCheckInput,
  ReturnLine,
  ReturnLineInput,
} from './returns';

/** Return lines by saleLineId. */
export type ReturnLineIndex = Map<string, ReturnLine>;

export function indexReturnLines(
  returnCheck: ReturnCheck | null | undefined,
): ReturnLineIndex {
  return new Map(returnCheck?.lines.map(line => [line.saleLineId, line]));
}

export function applyReturnCheck<
  Sale extends SaleState & Pick<SaleDetail, 'lines' | 'returnCheck'>,
>(
  sale: Sale,
  input: ReturnCheckInput,
  { user, now }: WriteOrigin,
): Sale & { returnCheck: ReturnCheck } {
  if (!sale.dispatchedAt) {
    throw new RequestError(
      'not_dispatched',
      `Sale ${sale.id} has not been dispatched`,
    );
  }
  const lines = mergeReturnLines(sale, input.lines);
  const complete = isReturnCheckComplete(
    lines,
    listDispatchedLines(sale.lines).length,
  );
  const checkedAt = getStepTime(sale, input.occurredAt, now);
  return {
    ...sale,
    status: complete ? getStatusAfterReturn(sale) : sale.status,
    returnedAt: complete ? (sale.returnedAt ?? checkedAt) : null,
    returnCheck: {
      complete,
      checkedBy: user.id,
      checkedByName: user.displayName,
      checkedAt,
      lines,
    },
  };
}

/** Returns every line of the check after the save, in the order of the sale. */
function mergeReturnLines(
  sale: Pick<SaleDetail, 'lines' | 'returnCheck'>,
  inputs: ReturnLineInput[],
): ReturnLine[] {
  const lines = indexReturnLines(sale.returnCheck);
  const incomingLines = resolveIncomingLines(
    new Map(sale.lines.map(line => [line.id, line])),
    inputs.map(input => fillOmittedFields(input, lines.get(input.saleLineId))),
  );
  assertNoConflicts(incomingLines, lines);
  for (const line of incomingLines) {
    lines.set(
      line.saleLineId,
      mergeReturnLine(line, lines.get(line.saleLineId)),
    );
  }
  return sale.lines.flatMap(({ id }) => lines.get(id) ?? []);
}

/** As in every PATCH, an omitted note or photo field stays unchanged and null clears it. */
function fillOmittedFields(
  input: ReturnLineInput,
  storedLine: ReturnLine | undefined,
): ReturnLineInput {
  const { note, photoKey, additionalPhotoKeys } = storedLine ?? {};
  return { note, photoKey, additionalPhotoKeys, ...input };
}

function resolveIncomingLines(
  saleLines: Map<string, SaleLine>,
  inputs: ReturnLineInput[],
): ReturnLine[] {
  const lines: ReturnLine[] = [];
  const errorsByLine: FieldErrors[] = [];
  for (const input of inputs) {
    const saleLine = saleLines.get(input.saleLineId);
    const sentQuantity = saleLine ? getDispatchedQuantity(saleLine) : 0;
    const line = resolveReturnLine(input, sentQuantity);
    if (sentQuantity > 0) {
      lines.push(line);
      errorsByLine.push(validateReturnLine(line, sentQuantity));
    } else if (
      saleLine &&
      input.seenDispatchedQuantity &&
      !hasNoteOrPhoto(line)
    ) {
      // The item was taken off the loading list after it was counted, and its result has nothing else to keep.
      errorsByLine.push({});
    } else {
      errorsByLine.push({ saleLineId: 'unknown_reference' });
    }
  }
  assertNoLineErrors(errorsByLine);
  return lines;
}

/** errorsByLine has one entry per line of the request. */
function assertNoLineErrors(errorsByLine: FieldErrors[]): void {
  const entries = errorsByLine.flatMap((fieldErrors, index) =>
    Object.entries(fieldErrors).map(([field, code]) => [
      `lines.${index}.${field}`,
      code,
    ]),
  );
  if (entries.length > 0) {
    throw createValidationError(Object.fromEntries(entries));
  }
}

function assertNoConflicts(
  incomingLines: ReturnLine[],
  storedLines: Map<string, ReturnLine>,
): void {
  const conflictingLines = incomingLines.flatMap(line => {
    const storedLine = storedLines.get(line.saleLineId);
    return storedLine && isReturnConflict(line, storedLine) ? [storedLine] : [];
  });
  if (conflictingLines.length > 0) {
    throw new RequestError(
      'return_conflict',
      `expectedVersion is stale for ${conflictingLines.length} return line(s)`,
      { conflictingLines },
    );
  }
}
