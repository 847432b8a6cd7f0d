import { z } from 'zod';

import {
  getDispatchedQuantity,
  hasReturnResult,
  indexReturnLines,
  isValidLoadingCount,
  type LoadingCount,
  type SaleLine,
} from '@kulis/domain';
import type { LocalSale } from '@kulis/app/src/features/sales/localSale';

/** The dispatched quantities by line id. */
export type LoadingCounts = Record<string, number>;

export function listCountableLines(sale: LocalSale): SaleLine[] {
  const returnLines = indexReturnLines(sale.returnCheck);
  return sale.lines.filter(
    line => !line.isService && !hasReturnResult(returnLines.get(line.id)),
  );
}

export function getLoadingCounts(lines: SaleLine[]): LoadingCounts {
  return Object.fromEntries(
    lines.map(line => [line.id, getDispatchedQuantity(line)]),
  );
}

export function findInvalidLine(
  lines: SaleLine[],
  counts: LoadingCounts,
): SaleLine | undefined {
  // A draft stores the NaN of an empty field as null.
  return lines.find(line => !isValidLoadingCount(line, counts[line.id] ?? NaN));
}

export function createLoadingFormSchema(
  lines: SaleLine[],
): z.ZodType<LoadingCounts, LoadingCounts> {
  return z
    .custom<LoadingCounts>()
    .refine(counts => !findInvalidLine(lines, counts), { path: ['lines'] });
}

/** Leaves out the count of any other line, such as one that got a return result while the form was open. */
export function listLoadingCounts(
  lines: SaleLine[],
  counts: Partial<LoadingCounts>,
): LoadingCount[] {
  return lines.flatMap(({ id: saleLineId }) => {
    const dispatchedQuantity = counts[saleLineId];
    return dispatchedQuantity === undefined
      ? []
      : { saleLineId, dispatchedQuantity };
  });
}
