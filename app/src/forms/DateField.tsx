import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';
import { type FieldValues, useController } from 'react-hook-form';

import { formatDate, type IsoDate } from '@kulis/domain';

import { useToday } from '../hooks/useToday';
import { useLanguage } from '../i18n/useFormatters';
import { useDevice } from '../services/contexts';
import { useColors } from '../theme';
import type { FieldProps } from './FieldFrame';
import { PickerRow } from './PickerRow';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  minimumDate?: IsoDate;
  isOptional?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimumDate,
  isOptional,
}: DateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { DatePicker } = useDevice();
  const language = useLanguage();
  const colors = useColors();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const pickerDate: IsoDate = field.value || minimumDate || today;

  function togglePicker(): void {
    // The iOS calendar reports no change for the day that it already shows as selected.
    if (Platform.OS === 'ios' && !isOpen && !field.value) {
      field.onChange(pickerDate);
    }
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    field.onChange(null);
  }

  return (
    <View>
      <PickerRow
        ref={field.ref}
        label={label}
        icon="calendar-blank-outline"
        valueText={field.value && formatDate(field.value, language)}
        error={fieldState.error}
        onPress={togglePicker}
        onClear={isOptional ? clearDate : undefined}
      />
      {isOpen && (
        <DatePicker
          value={pickerDate}
          minimumDate={minimumDate}
          language={language}
          accentColor={colors.accent}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
