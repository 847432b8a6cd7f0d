import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY, normalizeName } from '@kulis/domain';

import { FONTS, MIN_TARGET_SIZE, RADIUS, useColors } from '../theme';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface QuantityStepperProps {
  label: string;
  value: number;
  min?: number;
  max?: number;
  /** Typed text is not clamped, and gives NaN unless it is a whole number, so that validation can name the problem. */
  onChange(value: number): void;
}

export function QuantityStepper({
  label,
  value,
  min = 1,
  max = MAX_QUANTITY,
  onChange,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');

  function changeText(text: string): void {
    setTypedText(text);
    const digits = normalizeName(text);
    onChange(/^\d+$/.test(digits) ? Number(digits) : NaN);
  }

  function addStep(step: number): void {
    onChange(Math.min(Math.max((value || 0) + step, min), max));
  }

  return (
    <View style={[styles.stepper, { backgroundColor: colors.fill }]}>
      <IconButton
        icon="minus"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => addStep(-1)}
      />
      <TextInput
        aria-label={label}
        value={Number.isInteger(value) ? String(value) : typedText}
        onChangeText={changeText}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        maxLength={4}
        style={[
          styles.input,
          { width: MIN_TARGET_SIZE * Math.min(fontScale, 2) },
        ]}
      />
      <IconButton
        icon="plus"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => addStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.control,
  },
  input: {
    minHeight: MIN_TARGET_SIZE,
    fontFamily: FONTS.semiBold,
    textAlign: 'center',
  },
});
