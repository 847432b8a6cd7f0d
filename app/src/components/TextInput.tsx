import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import type { ComponentProps, ReactElement } from 'react';

import { TEXT_VARIANTS, useColors } from '../theme';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const colors = useColors();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...TEXT_VARIANTS.body, minWidth: 0, padding: 0 },
});
