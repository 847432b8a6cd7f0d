import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { QuantityStepper, Text } from '../components';
import { SPACING } from '../theme';
import { FieldErrorText, type FieldProps } from './FieldFrame';
import { useScrollTarget } from './useScrollTarget';

export function QuantityField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  min,
  max,
}: FieldProps<Values, Output> & { min?: number; max?: number }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const viewRef = useScrollTarget(field.ref);
  return (
    <View ref={viewRef} style={styles.field}>
      <View style={styles.row}>
        <Text>{label}</Text>
        <QuantityStepper
          label={label}
          value={field.value}
          min={min}
          max={max}
          onChange={field.onChange}
        />
      </View>
      <FieldErrorText error={fieldState.error} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
