import type { FieldErrorCode } from './fieldErrors';
import type { Language } from './language';
import { type Money, NUMBER_SEPARATORS, roundMoney } from './money';
import { foldName } from './text';

export type TypedAmountResult =
  | { isValid: true; amount: Money }
  | { isValid: false; errorCode: FieldErrorCode };

const CURRENCY_PREFIX = /^(₺|try|tl) ?/;
/** "1.250 TL" or "1.250-TL". */
const CURRENCY_SUFFIX = /(?: ?-)? ?(₺|try|t\.?l\.?|lira|türk lirasi)$/;
/** Dashes in place of the kuruş, as in "1.250,-". A dash without the separator could be a trailing minus sign. */
const DASH_SUFFIX = /[.,] ?-{1,2}(?= ?[₺a-z]|$)/;
/** Cheques and receipts enclose an amount in number signs: "#1.250,00# TL". */
const ENCLOSED_AMOUNT = /^#([^#]+)#(?=\D*$)/;
/** "1.250" or "1,250": one separator followed by exactly three digits. */
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;
const THREE_DECIMALS = /^\d*[.,]\d{3}$/;
const UNGROUPED = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Parses an amount as typed or pasted into a field shown in `language`. */
export function parseTypedAmount(
  text: string,
  language: Language,
): TypedAmountResult {
  const digits = foldName(text)
    .replace(ENCLOSED_AMOUNT, '$1')
    .replace(DASH_SUFFIX, '')
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .trim();
  if (digits === '') {
    return rejectAmount('required');
  }
  if (!/\d/.test(digits)) {
    return rejectAmount('invalid_amount');
  }
  if (digits.startsWith('-')) {
    return rejectAmount('negative_amount');
  }
  if (
    SINGLE_GROUP.exec(digits)?.[1] === NUMBER_SEPARATORS[language].thousands
  ) {
    return acceptAmount(digits);
  }
  if (THREE_DECIMALS.test(digits)) {
    return rejectAmount('ambiguous_amount');
  }

  const ungroupedMatch = UNGROUPED.exec(digits);
  if (ungroupedMatch) {
    const [, integerPart, fractionPart] = ungroupedMatch;
    return acceptAmount(integerPart, fractionPart);
  }
  const groupedMatch = GROUPED.exec(digits);
  if (groupedMatch) {
    const [, integerPart, thousandsSeparator, decimalSeparator, fractionPart] =
      groupedMatch;
    if (thousandsSeparator !== decimalSeparator) {
      return acceptAmount(integerPart, fractionPart);
    }
  }
  return rejectAmount('invalid_amount');
}

/** Parses "15", "%15" or "12,5 %" to a decimal string. Null for any other text, a sign included. */
export function parseTypedPercentage(text: string): string | null {
  const digits = foldName(text)
    .replace(/^% ?| ?%$/, '')
    .replace(',', '.');
  return /^\d{1,3}(\.\d{0,2})?$/.test(digits) ? roundMoney(digits) : null;
}

function acceptAmount(
  integerPart: string,
  fractionPart = '',
): TypedAmountResult {
  const integerDigits = integerPart.replace(/\D/g, '');
  return {
    isValid: true,
    amount: roundMoney(`${integerDigits || 0}.${fractionPart || 0}`),
  };
}

function rejectAmount(errorCode: FieldErrorCode): TypedAmountResult {
  return { isValid: false, errorCode };
}
