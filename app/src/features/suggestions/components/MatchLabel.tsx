import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Text } from '@kulis/app/src/components';
import { SPACING, useColors } from '@kulis/app/src/theme';

const CONFIDENCE_STYLES = {
  likely: { icon: 'check-circle', color: 'success' },
  similar: { icon: 'help-circle-outline', color: 'warning' },
  unmatched: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

export type MatchConfidence = keyof typeof CONFIDENCE_STYLES;

/** States how well a photo matches what is proposed for it. */
export function MatchLabel({
  confidence,
}: {
  confidence: MatchConfidence;
}): ReactElement {
  const { t } = useTranslation('suggestions');
  const colors = useColors();
  const { icon, color } = CONFIDENCE_STYLES[confidence];
  return (
    <View style={styles.label}>
      <Icon name={icon} color={colors[color]} size={14} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {t(`confidence.${confidence}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
