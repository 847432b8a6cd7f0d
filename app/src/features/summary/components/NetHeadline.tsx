import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareMoney, type Money, ZERO_MONEY } from '@kulis/domain';
import { Badge, Text } from '@kulis/app/src/components';
import { useFormatters } from '@kulis/app/src/i18n/useFormatters';
import { SPACING } from '@kulis/app/src/theme';

/** Gives the size that the other amounts have with 200% text. */
const MAX_AMOUNT_SCALE = 1.15;
/** The number of characters that fit one line of a 320 pt screen at that size. */
const MAX_DISPLAY_LENGTH = 13;

export function NetHeadline({ netAmount }: { netAmount: Money }): ReactElement {
  const { t } = useTranslation('summary');
  const label = t('net');
  const amountText = useFormatters().formatMoney(netAmount);
  const sign = compareMoney(netAmount, ZERO_MONEY);
  return (
    <View
      accessible
      aria-label={`${label}, ${amountText}`}
      style={styles.headline}
    >
      <View style={styles.labelLine}>
        <Text variant="detailStrong" color="secondaryText">
          {label}
        </Text>
        {sign > 0 && <Badge tone="green" label={t('profit')} />}
        {sign < 0 && <Badge tone="red" label={t('loss')} />}
      </View>
      <Text
        variant={amountText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        color={sign < 0 ? 'danger' : 'text'}
        maxFontSizeMultiplier={MAX_AMOUNT_SCALE}
      >
        {amountText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs, padding: SPACING.lg },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SPACING.xl,
  },
});
