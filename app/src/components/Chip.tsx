import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import type { IconName } from './iconName';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  trailingIcon?: IconName;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  trailingIcon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const colors = useColors();
  const textColor = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.accent : colors.fill },
        ]}
      >
        <Text
          variant="detailStrong"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} color={colors[textColor]} size={18} />
        )}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 280,
    paddingVertical: 2,
    justifyContent: 'center',
    borderRadius: RADIUS.chip,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
