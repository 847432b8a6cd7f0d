import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '@kulis/app/src/components';
import { useErrorMessage } from '@kulis/app/src/i18n/useErrorMessage';
import { SPACING, useColors } from '@kulis/app/src/theme';

import { useUploadFailure } from '../hooks/useUploadFailure';

interface SuggestionFallbackProps {
  photoKey: string;
  isLoading: boolean;
}

/** Says why a photo has no suggestions. */
export function SuggestionFallback({
  photoKey,
  isLoading,
}: SuggestionFallbackProps): ReactElement {
  const { t } = useTranslation('suggestions');
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const uploadFailure = useUploadFailure(photoKey);
  if (uploadFailure) {
    return <Notice tone="red" message={getErrorMessage(uploadFailure)} />;
  }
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
