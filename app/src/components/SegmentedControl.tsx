import { Platform, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useColors,
} from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_RADIUS =
  Platform.OS === 'android' ? MIN_TARGET_SIZE / 2 : RADIUS.card;
const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            style={styles.segment}
            onPress={() => onChange(value)}
          >
            <View
              style={[
                styles.thumb,
                { backgroundColor: isSelected ? colors.accent : colors.fill },
              ]}
            >
              <Text
                variant="detailStrong"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.sm,
    borderRadius: TRACK_RADIUS,
  },
  segment: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: MIN_TARGET_SIZE,
    padding: THUMB_INSET,
    borderRadius: TRACK_RADIUS,
  },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: TRACK_RADIUS - THUMB_INSET,
  },
  label: { textAlign: 'center' },
});
