import { z } from 'zod';

import {
  createErrorParameters,
  haveDistinctLineIds,
  idSchema,
  occurredAtSchema,
} from '../common/fields';
import { MAX_LINES_PER_SALE, MAX_QUANTITY } from '../common/limits';
import { createValidationError, RequestError } from '../common/requestError';
import type { ReturnLine } from '../returns/returns';
import {
  applyReturnCheck,
  indexReturnLines,
} from '../returns/returnTransitions';
import { getDispatchedQuantity } from './dispatchedLines';
import type { SaleLine } from './saleLines';
import type { SaleWithParts } from './sales';
import type { WriteOrigin } from './saleTransitions';
import { applyDispatch } from './statusTransitions';

const loadingCountSchema = z.object({
  saleLineId: idSchema,
  dispatchedQuantity: z
    .int(createErrorParameters('invalid_dispatched_quantity'))
    .min(0)
    .max(MAX_QUANTITY),
  expectedDispatchedQuantity: z.int().optional(),
});
export type LoadingCount = z.output<typeof loadingCountSchema>;

export const loadingListInputSchema = z.object({
  occurredAt: occurredAtSchema,
  lines: z
    .array(loadingCountSchema)
    .max(MAX_LINES_PER_SALE, 'too_many_lines')
    .refine(haveDistinctLineIds, 'duplicate'),
});
export type LoadingListInput = z.output<typeof loadingListInputSchema>;

export function isValidLoadingCount(line: SaleLine, count: number): boolean {
  return count >= 0 && count <= (line.isService ? 0 : line.quantity);
}

/** Returns how many approved units of the line stay in the warehouse. */
export function getUndispatchedQuantity(line: SaleLine): number {
  return line.isService ? 0 : line.quantity - getDispatchedQuantity(line);
}

/** A result locks the line's count. A return line that was reset to "all still out" is none. */
export function hasReturnResult(returnLine: ReturnLine | undefined): boolean {
  return Boolean(returnLine?.condition || returnLine?.returnedQty);
}

export function setDispatchedQuantities(
  lines: SaleLine[],
  counts: LoadingCount[],
): SaleLine[] {
  const countsByLineId = new Map(
    counts.map(count => [count.saleLineId, count.dispatchedQuantity]),
  );
  return lines.map(line => {
    const dispatchedQuantity = countsByLineId.get(line.id);
    return dispatchedQuantity === undefined
      ? line
      : { ...line, dispatchedQuantity };
  });
}

/** A line whose count does not change keeps its identity. */
export function applyLoadingList<Sale extends SaleWithParts>(
  sale: Sale,
  input: LoadingListInput,
  origin: WriteOrigin,
): Sale {
  // Throws unless the goods have left or can leave.
  applyDispatch(sale, {}, origin);
  const counts = selectChangedCounts(sale.lines, input.lines);
  if (counts.length === 0) {
    return sale;
  }
  assertCountsEditable(sale, counts);
  const lines = setDispatchedQuantities(sale.lines, counts);
  // No return check could ever end such a rental.
  if (lines.every(line => getDispatchedQuantity(line) === 0)) {
    throw new RequestError(
      'nothing_dispatched',
      'At least one line needs a dispatchedQuantity above 0; cancel or postpone the sale instead',
    );
  }
  const undispatchedUnitCount = lines.reduce(
    (sum, line) => sum + getUndispatchedQuantity(line),
    0,
  );
  const loadedSale = { ...sale, lines, undispatchedUnitCount };
  if (!sale.returnCheck) {
    return loadedSale;
  }
  // Leaving out the last open line completes the return check, and adding a line reopens it.
  const { occurredAt } = input;
  const checkedSale = applyReturnCheck(
    loadedSale,
    { lines: [], occurredAt },
    origin,
  );
  return checkedSale.returnCheck.complete === sale.returnCheck.complete
    ? loadedSale
    : checkedSale;
}

type ChangedCount = LoadingCount & { storedQuantity: number };

function selectChangedCounts(
  lines: SaleLine[],
  counts: LoadingCount[],
): ChangedCount[] {
  const linesById = new Map(lines.map(line => [line.id, line]));
  return counts
    .map((count, index) => {
      const line = linesById.get(count.saleLineId);
      if (!line) {
        throw createValidationError({
          [`lines.${index}.saleLineId`]: 'unknown_reference',
        });
      }
      if (!isValidLoadingCount(line, count.dispatchedQuantity)) {
        throw createValidationError({
          [`lines.${index}.dispatchedQuantity`]: 'invalid_dispatched_quantity',
        });
      }
      return { ...count, storedQuantity: getDispatchedQuantity(line) };
    })
    .filter(count => count.dispatchedQuantity !== count.storedQuantity);
}

function assertCountsEditable(
  sale: SaleWithParts,
  counts: ChangedCount[],
): void {
  const returnLines = indexReturnLines(sale.returnCheck);
  const lockedCount = counts.find(count =>
    hasReturnResult(returnLines.get(count.saleLineId)),
  );
  if (lockedCount) {
    throw new RequestError(
      'line_has_return_result',
      `Line ${lockedCount.saleLineId} has a return result, so its dispatchedQuantity is locked`,
    );
  }
  const staleCounts = counts.filter(
    ({ storedQuantity, expectedDispatchedQuantity = storedQuantity }) =>
      expectedDispatchedQuantity !== storedQuantity,
  );
  if (staleCounts.length > 0) {
    const currentValues = Object.fromEntries(
      staleCounts.map(count => [count.saleLineId, count.storedQuantity]),
    );
    throw new RequestError(
      'loading_list_conflict',
      `expectedDispatchedQuantity is stale for ${staleCounts.length} line(s)`,
      { currentValues },
    );
  }
}
