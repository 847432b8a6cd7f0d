import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatAmount, parseTypedAmount, ZERO_MONEY } from '@kulis/domain';

import { useLanguage } from '../i18n/useFormatters';
import { TextField, type TextFieldProps } from './TextField';

/** The form value is the typed text: fill it with formatAmount and parse it with createTypedAmountSchema. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const language = useLanguage();

  function formatText(text: string): string {
    const result = parseTypedAmount(text, language);
    return result.isValid ? formatAmount(result.amount, language) : text;
  }

  return (
    <TextField
      prefix="₺"
      keyboardType="decimal-pad"
      placeholder={formatAmount(ZERO_MONEY, language)}
      selectTextOnFocus
      formatText={formatText}
      {...props}
    />
  );
}
