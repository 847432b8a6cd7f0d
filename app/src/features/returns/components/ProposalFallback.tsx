import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@kulis/app/src/components';
import { useIsOnline } from '@kulis/app/src/store/hooks';
import { SPACING } from '@kulis/app/src/theme';

import { getCurrentLine, type LineState } from '../lineStates';
import { isChecked } from '../returnLines';

interface ProposalFallbackProps {
  isLoading: boolean;
  lineStates: LineState[];
  renderLine(lineState: LineState): ReactElement;
}

/** Lists the unchecked lines. It lists none while loading, because a proposal could replace one under the finger. */
export function ProposalFallback({
  isLoading,
  lineStates,
  renderLine,
}: ProposalFallbackProps): ReactElement {
  const { t } = useTranslation('returns');
  const failureKey = useIsOnline() ? 'camera.noProposal' : 'camera.offline';
  return (
    <View style={styles.fallback}>
      {isLoading && <ActivityIndicator />}
      <Text
        aria-live="polite"
        variant="detail"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
        style={[styles.message, isLoading && styles.centered]}
      >
        {t(isLoading ? 'camera.matching' : failureKey)}
      </Text>
      {!isLoading && (
        <FlashList
          data={lineStates.filter(state => !isChecked(getCurrentLine(state)))}
          keyExtractor={({ saleLine }) => saleLine.id}
          renderItem={({ item }) => renderLine(item)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, justifyContent: 'center' },
  message: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  centered: { textAlign: 'center' },
});
