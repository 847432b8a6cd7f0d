import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ReactElement } from 'react';

import { TEXT_VARIANTS, type TextVariant, useColors } from '../theme';

export type TextColor =
  | 'text'
  | 'secondaryText'
  | 'accent'
  | 'onAccent'
  | 'danger'
  | 'success'
  | 'warning';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
