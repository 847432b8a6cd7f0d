import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, RADIUS, useColors } from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconName';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'onPress'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: string;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  style,
  onPress,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      onPress={() => onPress()}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
