import {
  canEditLines,
  type ErrorBody,
  MAX_LINES_PER_SALE,
  type SaleDetail,
  type SaleHeader,
  type SaleLine,
  ZERO_MONEY,
} from '@kulis/domain';

type Refusal = Pick<ErrorBody, 'code'>;

export function isUnpriced(line: Pick<SaleLine, 'unitPrice'>): boolean {
  return line.unitPrice === ZERO_MONEY;
}

/** Returns the unpriced lines while their prices can still be entered. */
export function listLinesToPrice(
  sale: Pick<SaleDetail, 'status' | 'lines'>,
): SaleLine[] {
  return canEditLines(sale.status) ? sale.lines.filter(isUnpriced) : [];
}

/** Returns the error with which the server would refuse any change to the lines; null if it would accept one. */
export function getEditRefusal(
  sale: Pick<SaleHeader, 'status'>,
): Refusal | null {
  return canEditLines(sale.status) ? null : { code: 'lines_locked' };
}

/** Returns the error with which the server would refuse one more line; null if it would accept it. */
export function getAdditionRefusal(
  sale: Pick<SaleHeader, 'status' | 'lineCount'>,
): Refusal | null {
  const isFull = sale.lineCount >= MAX_LINES_PER_SALE;
  return getEditRefusal(sale) ?? (isFull ? { code: 'too_many_lines' } : null);
}
