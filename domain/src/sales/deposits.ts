import {
  applyRecordChanges,
  assertExpectedValues,
} from '../common/recordChanges';
import { createValidationError } from '../common/requestError';
import type { SaleChanges } from './saleInputs';
import type { SaleState } from './sales';
import { hasGoods, isAddedSale, isOutstanding } from './saleStatus';

/** Added items are signed for on their parent's handover note, so the parent's deposit covers them. */
export function canHaveDeposit(sale: SaleState): boolean {
  return hasGoods(sale) && !isAddedSale(sale);
}

/** Whether the company still holds a deposit although the return is complete or the sale ended without one. */
export function isDepositDue(sale: SaleState): boolean {
  const hasEnded =
    sale.returnedAt !== null ||
    (sale.status === 'Cancelled' && sale.approvedAt !== null);
  return (
    Boolean(sale.depositAmount) &&
    !sale.depositReturnedDate &&
    hasEnded &&
    !isOutstanding(sale)
  );
}

/** Applies the deposit's fields of changes. Returns sale itself when nothing changes. */
export function applyDeposit<Sale extends SaleState>(
  sale: Sale,
  {
    depositAmount = sale.depositAmount,
    depositReturnedDate = depositAmount ? sale.depositReturnedDate : null,
    expectedValues = {},
  }: Pick<
    SaleChanges,
    'depositAmount' | 'depositReturnedDate' | 'expectedValues'
  >,
): Sale {
  const changes = { depositAmount, depositReturnedDate, expectedValues };
  const changedSale = applyRecordChanges(sale, changes);
  if (changedSale === sale) {
    return sale;
  }
  // A new depositReturnedDate alone also depends on the amount that its author saw.
  assertExpectedValues(sale, { depositAmount: expectedValues.depositAmount });
  if (depositReturnedDate && !depositAmount) {
    throw createValidationError({ depositAmount: 'required' });
  }
  return changedSale;
}
