import type { FieldErrorCode } from './fieldErrors';
import type { Language } from './language';
import { type Money, NUMBER_SEPARATORS, roundMoney } from './money';
import { normalizeName } from './text';

export type TypedAmountResult =
  | { isValid: true; amount: Money }
  | { isValid: false; errorCode: FieldErrorCode };

const CURRENCY_AFFIX = /^(₺|TRY|TL)|(₺|TRY|TL\.?)$/gi;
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
  const digits = normalizeName(text).replace(CURRENCY_AFFIX, '').trim();
  if (digits === '') {
    return rejectAmount('required');
  }
  if (!/\d/.test(digits)) {
    return rejectAmount('invalid_amount');
  }
  if (/^[-−]/.test(digits)) {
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
