import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import type { ReactElement } from 'react';

import {
  MAX_CONTROL_FONT_SCALE,
  MIN_ROW_HEIGHT,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconName';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  icon?: IconName;
  /** A screen has at most one primary button. */
  variant?: 'primary' | 'secondary' | 'plain';
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading,
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const hasRoomForIcon =
    useWindowDimensions().fontScale < MAX_CONTROL_FONT_SCALE;
  const { foreground, background } = {
    primary: { foreground: colors.onAccent, background: colors.accent },
    secondary: colors.tones.accent,
    plain: { foreground: colors.accent, background: 'transparent' },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isLoading && <ActivityIndicator color={foreground} />}
      {icon && hasRoomForIcon && !isLoading && (
        <Icon name={icon} color={foreground} size={22} />
      )}
      <Text
        variant="headline"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
