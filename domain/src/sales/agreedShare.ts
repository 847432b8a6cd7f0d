import Big from 'big.js';

import {
  calculateQuoteTotal,
  type Money,
  type PricedLine,
  roundMoney,
  ZERO_MONEY,
} from '../common/money';
import { getAgreedAmount } from './quoteAmounts';
import type { SaleWithParts } from './sales';

/**
 * Returns the part of the sale's agreed amount that falls on `units`, for the agreed period or for dayCount days at
 * its daily price. In a sale without prices all units weigh the same.
 */
export function calculateAgreedShare(
  sale: SaleWithParts,
  units: PricedLine[],
  { dayCount, agreedDayCount } = { dayCount: 1, agreedDayCount: 1 },
): Money {
  // A sale without lines would divide by 0.
  if (units.length === 0) {
    return ZERO_MONEY;
  }
  const [part, whole] =
    sale.quoteTotal === ZERO_MONEY
      ? [sumQuantities(units), sumQuantities(sale.lines)]
      : [calculateQuoteTotal(units), sale.quoteTotal];
  return roundMoney(
    new Big(getAgreedAmount(sale))
      .times(part)
      .times(dayCount)
      .div(new Big(whole).times(agreedDayCount)),
  );
}

export function sumQuantities(lines: { quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}
