import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { compareMoney, type Money, ZERO_MONEY } from '@kulis/domain';
import { Icon, Text, Touchable } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { SPACING, type Tone, useColors } from '@kulis/app/src/theme';

import { type BarExtent, calculateBarExtent } from '../barScale';

const BAR_HEIGHT = 8;

interface BarRowProps {
  label: string;
  amount: Money;
  /** Every amount that shares this bar's scale. */
  chartAmounts: Money[];
  /** A negative amount is red instead. */
  tone: Tone;
  details?: string[];
  onPress?(): void;
}

/** A labelled amount above its bar. Screen readers get the row as one element. */
export function BarRow({
  label,
  amount,
  chartAmounts,
  tone,
  details = [],
  onPress,
}: BarRowProps): ReactElement {
  const amountText = useFormatters().formatMoney(amount);
  const isNegative = compareMoney(amount, ZERO_MONEY) < 0;
  const rowProps = {
    'aria-label': [label, amountText, ...details].join(', '),
    style: styles.row,
  };
  const content = (
    <>
      <View style={styles.line}>
        <View style={styles.label}>
          <Text style={styles.shrinking}>{label}</Text>
          {onPress && <Icon name="chevron-right" size={20} />}
        </View>
        <Text
          variant="headline"
          color={isNegative ? 'danger' : 'text'}
          style={[styles.shrinking, styles.amount]}
        >
          {amountText}
        </Text>
      </View>
      <Bar
        extent={calculateBarExtent(amount, chartAmounts)}
        tone={isNegative ? 'red' : tone}
      />
      {details.length > 0 && (
        <View style={styles.line}>
          {details.map(detail => (
            <Text
              key={detail}
              variant="caption"
              color="secondaryText"
              style={styles.shrinking}
            >
              {detail}
            </Text>
          ))}
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable {...rowProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} accessible>
      {content}
    </View>
  );
}

function Bar({
  extent,
  tone,
}: {
  extent: BarExtent;
  tone: Tone;
}): ReactElement {
  const { start, length, axis } = extent;
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.fill }]}>
      {length > 0 && (
        <View
          style={[
            styles.bar,
            {
              left: `${start}%`,
              width: `${length}%`,
              backgroundColor: colors.tones[tone].foreground,
            },
          ]}
        />
      )}
      {axis > 0 && (
        <View
          style={[
            styles.axis,
            { left: `${axis}%`, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  amount: { marginLeft: 'auto' },
  track: { height: BAR_HEIGHT, borderRadius: 2 },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    minWidth: 3,
    borderRadius: 2,
  },
  axis: { position: 'absolute', top: -4, bottom: -4, width: 2, marginLeft: -1 },
});
