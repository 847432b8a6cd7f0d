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

/** Returns the part of the sale's agreed amount that falls on `units`. In a sale without prices all units weigh the same. */
export function calculateAgreedShare(
  sale: SaleWithParts,
  units: PricedLine[],
): Money {
  const [part, whole] =
    sale.quoteTotal === ZERO_MONEY
      ? [sumQuantities(units), sumQuantities(sale.lines)]
      : [calculateQuoteTotal(units), sale.quoteTotal];
  return roundMoney(new Big(getAgreedAmount(sale)).times(part).div(whole));
}

export function sumQuantities(lines: { quantity: number }[]): number {
  return lines.reduce((sum, line) => sum + line.quantity, 0);
}
