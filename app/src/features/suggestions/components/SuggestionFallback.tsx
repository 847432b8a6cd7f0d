import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@kulis/app/src/components';
import { SPACING, useColors } from '@kulis/app/src/theme';

export function SuggestionFallback({
  isLoading,
}: {
  isLoading: boolean;
}): ReactElement {
  const { t } = useTranslation('suggestions');
  const colors = useColors();
  return (
    <View style={styles.fallback}>
      {isLoading && <ActivityIndicator color={colors.secondaryText} />}
      <Text
        aria-live="polite"
        variant="detail"
        color="secondaryText"
        style={styles.message}
      >
        {t(isLoading ? 'loading' : 'noSuggestion')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  message: { flexShrink: 1, textAlign: 'center' },
});
