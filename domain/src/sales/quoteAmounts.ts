import {
  calculateVat,
  compareMoney,
  type Money,
  subtractMoney,
} from '../common/money';
import type { SaleState } from './sales';

type PricedSale = Pick<
  SaleState,
  'quoteTotal' | 'offeredAmount' | 'approvedAmount'
>;

export interface PriceAdjustment {
  kind: 'discount' | 'surcharge';
  /** Negative for a discount. */
  amount: Money;
}

export interface QuoteAmounts {
  quoteTotal: Money;
  /** Null when agreedAmount equals quoteTotal. */
  adjustment: PriceAdjustment | null;
  agreedAmount: Money;
  vat: { vatRate: string; vatAmount: Money; grandTotal: Money } | null;
}

/** Returns what the customer pays, excluding VAT. */
export function getAgreedAmount(sale: PricedSale): Money {
  return sale.approvedAmount ?? sale.offeredAmount ?? sale.quoteTotal;
}

export function calculateAdjustment(
  quoteTotal: Money,
  agreedAmount: Money,
): PriceAdjustment | null {
  const comparison = compareMoney(agreedAmount, quoteTotal);
  if (comparison === 0) {
    return null;
  }
  return {
    kind: comparison < 0 ? 'discount' : 'surcharge',
    amount: subtractMoney(agreedAmount, quoteTotal),
  };
}

/** The figures of the sale's screen and of its quote in both formats. */
export function calculateQuoteAmounts(
  sale: PricedSale,
  vatRate: string | null,
): QuoteAmounts {
  const agreedAmount = getAgreedAmount(sale);
  return {
    quoteTotal: sale.quoteTotal,
    adjustment: calculateAdjustment(sale.quoteTotal, agreedAmount),
    agreedAmount,
    vat:
      vatRate === null
        ? null
        : { vatRate, ...calculateVat(agreedAmount, vatRate) },
  };
}
