import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ReactElement } from 'react';

import { useColors } from '../theme';
import { useIsTapGuarded } from './TapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with each platform's press feedback: a ripple on Android, dimming on iOS. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const colors = useColors();
  const isGuarded = useIsTapGuarded();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
      disabled={pressableProps.disabled || isGuarded}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
  pressed: { opacity: 0.55 },
  disabled: { opacity: 0.4 },
});
