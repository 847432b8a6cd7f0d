import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from 'react-native-paper';

import { Text } from '@kulis/app/src/components';
import {
  RADIUS,
  SPACING,
  useColors,
  VIEWFINDER_COLORS,
} from '@kulis/app/src/theme';

import type { DocumentProgress } from '../hooks/useDocumentOpener';

/** Render it as the last child of ScreenLayout. It is no Modal, because iOS cannot open the share sheet while one closes. */
export function DocumentProgressOverlay({
  progress,
}: {
  progress: DocumentProgress;
}): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (progress === null) {
    return null;
  }
  const isPreparing = progress === 'preparing';
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        aria-live="polite"
        style={[styles.card, { backgroundColor: colors.card }]}
      >
        <Text variant="headline">
          {t(isPreparing ? 'transfer.preparing' : 'transfer.downloading')}
        </Text>
        <View style={styles.track}>
          <ProgressBar
            indeterminate={isPreparing}
            progress={isPreparing ? 0 : progress}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'center',
    padding: 40,
    backgroundColor: VIEWFINDER_COLORS.scrim,
  },
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.card },
  track: { height: 4 },
});
