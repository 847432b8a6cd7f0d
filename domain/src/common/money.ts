import Big from 'big.js';

import type { Language } from './language';

/** A decimal string in Turkish lira with two places, such as "400.99". */
export type Money = string;

export const ZERO_MONEY: Money = '0.00';

export const NUMBER_SEPARATORS: Record<
  Language,
  { thousands: string; decimal: string }
> = {
  en: { thousands: ',', decimal: '.' },
  tr: { thousands: '.', decimal: ',' },
};

export interface PricedLine {
  quantity: number;
  unitPrice: Money;
}

export function roundMoney(value: Big.BigSource): Money {
  return new Big(value).toFixed(2, Big.roundHalfUp);
}

export function sumMoney(amounts: Money[]): Money {
  return roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)),
  );
}

export function subtractMoney(minuend: Money, subtrahend: Money): Money {
  return roundMoney(new Big(minuend).minus(subtrahend));
}

/** Returns -1, 0 or 1. */
export function compareMoney(left: Money, right: Money): number {
  return new Big(left).cmp(right);
}

export function calculateLineTotal(line: PricedLine): Money {
  return roundMoney(new Big(line.unitPrice).times(line.quantity));
}

export function calculateQuoteTotal(lines: PricedLine[]): Money {
  return sumMoney(lines.map(calculateLineTotal));
}

/** vatRate is a percentage as a decimal string, such as "20.00". */
export function calculateVat(
  netTotal: Money,
  vatRate: string,
): { vatAmount: Money; grandTotal: Money } {
  const vatAmount = roundMoney(new Big(netTotal).times(vatRate).div(100));
  return { vatAmount, grandTotal: sumMoney([netTotal, vatAmount]) };
}

/** percentage is a decimal string; a negative one raises the amount. */
export function applyDiscount(amount: Money, percentage: string): Money {
  return roundMoney(new Big(100).minus(percentage).times(amount).div(100));
}

/** Rounds to two places. Null unless discountedAmount is at least that much below amount. */
export function calculateDiscountPercentage(
  amount: Money,
  discountedAmount: Money,
): string | null {
  const discount = new Big(amount).minus(discountedAmount);
  if (discount.lte(0)) {
    return null;
  }
  const percentage = roundMoney(discount.times(100).div(amount));
  return percentage === ZERO_MONEY ? null : percentage;
}

// Hermes' Intl.NumberFormat coerces a string to a double, so the digits are grouped as text.
export function formatAmount(amount: Money, language: Language): string {
  const { thousands, decimal } = NUMBER_SEPARATORS[language];
  const [integerDigits, fractionDigits] = roundMoney(amount).split('.');
  return (
    integerDigits.replace(/\B(?=(\d{3})+$)/g, thousands) +
    decimal +
    fractionDigits
  );
}

export function formatMoney(amount: Money, language: Language): string {
  const digits = formatAmount(amount, language);
  return digits.startsWith('-') ? `−₺${digits.slice(1)}` : `₺${digits}`;
}

/** Returns a percentage without its sign or trailing zeros, such as "20" or "18,5". */
export function formatVatRate(vatRate: string, language: Language): string {
  return new Big(vatRate)
    .toString()
    .replace('.', NUMBER_SEPARATORS[language].decimal);
}
