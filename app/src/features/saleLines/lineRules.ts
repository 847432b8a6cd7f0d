import {
  canEditLines,
  type ErrorBody,
  MAX_LINES_PER_SALE,
  type SaleDetail,
  type SaleHeader,
  type SaleLine,
  ZERO_MONEY,
} from '@kulis/domain';

type Rejection = Pick<ErrorBody, 'code'>;

export function isUnpriced(line: Pick<SaleLine, 'unitPrice'>): boolean {
  return line.unitPrice === ZERO_MONEY;
}

/** Returns the unpriced lines while their prices can still be entered. */
export function listLinesToPrice(
  sale: Pick<SaleDetail, 'status' | 'lines'>,
): SaleLine[] {
  return canEditLines(sale.status) ? sale.lines.filter(isUnpriced) : [];
}

/** Returns the error with which the server would reject any change to the lines; null if it would accept one. */
export function getEditRejection(
  sale: Pick<SaleHeader, 'status'>,
): Rejection | null {
  return canEditLines(sale.status) ? null : { code: 'lines_locked' };
}

/** Returns the error with which the server would reject one more line; null if it would accept it. */
export function getAdditionRejection(
  sale: Pick<SaleHeader, 'status' | 'lineCount'>,
): Rejection | null {
  const isFull = sale.lineCount >= MAX_LINES_PER_SALE;
  return getEditRejection(sale) ?? (isFull ? { code: 'too_many_lines' } : null);
}

/** A service is not a piece. */
export function countUnits(lines: SaleLine[]): number {
  return lines.reduce(
    (sum, line) => sum + (line.isService ? 0 : line.quantity),
    0,
  );
}
