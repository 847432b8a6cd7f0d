import { MAX_LINES_PER_SALE } from '../common/limits';
import {
  calculateQuoteTotal,
  type PricedLine,
  subtractMoney,
  sumMoney,
} from '../common/money';
import { RequestError } from '../common/requestError';
import type { SaleState } from './sales';
import { canEditLines } from './saleStatus';
import { markQuoteOutdated } from './saleTransitions';

/** An edited line is in both lists, with its old and its new values. A new order has neither. */
export interface LineChange {
  removedLines?: PricedLine[];
  addedLines?: PricedLine[];
}

export function assertLinesEditable(sale: SaleState): void {
  if (!canEditLines(sale.status)) {
    throw new RequestError(
      'lines_locked',
      `Lines can be edited only in Draft and QuoteSent; status is ${sale.status}`,
    );
  }
}

export function assertLineCount(lineCount: number): void {
  if (lineCount > MAX_LINES_PER_SALE) {
    throw new RequestError(
      'too_many_lines',
      `A sale can have at most ${MAX_LINES_PER_SALE} lines`,
    );
  }
}

/** Returns the header after a change of its lines. It reads no other line, so a long sale costs no more. */
export function applyLineChange<Sale extends SaleState>(
  sale: Sale,
  { removedLines = [], addedLines = [] }: LineChange,
): Sale {
  assertLinesEditable(sale);
  const lineCount = sale.lineCount - removedLines.length + addedLines.length;
  assertLineCount(lineCount);
  const quoteTotal = subtractMoney(
    sumMoney([sale.quoteTotal, calculateQuoteTotal(addedLines)]),
    calculateQuoteTotal(removedLines),
  );
  return markQuoteOutdated({ ...sale, status: 'Draft', lineCount, quoteTotal });
}
