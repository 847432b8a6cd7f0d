import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityStepper, Text } from '@kulis/app/src/components';
import { SPACING } from '@kulis/app/src/theme';

interface CountRange {
  min: number;
  max: number;
}

interface CountRowProps {
  /** The stepper's name for screen readers. */
  label: string;
  /** What a valid value means. */
  text: string;
  value: number;
  range: CountRange;
  onChange(value: number): void;
}

export function isInRange(value: number, { min, max }: CountRange): boolean {
  return value >= min && value <= max;
}

export function CountRow({
  text,
  range,
  ...stepperProps
}: CountRowProps): ReactElement {
  const { t } = useTranslation('returns');
  const isValid = isInRange(stepperProps.value, range);
  return (
    <View style={styles.row}>
      <Text
        aria-live="polite"
        variant="headline"
        color={isValid ? 'text' : 'danger'}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {isValid ? text : t('camera.countRange', { ...range })}
      </Text>
      <QuantityStepper {...range} {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
